import Aperture from 'lucide-react-native/icons/aperture';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchClips } from '../../api/studio';
import { usePagedView } from '../../hooks/usePagedView';
import { useProfileValue } from '../../hooks/useProfileValue';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { layout, space } from '../../theme/tokens';
import { formatDay, formatWeekday } from '../../utils/formatDate';
import { Tile } from '../items/Tile';
import { NoMatches } from '../library/NoMatches';
import { UnlessHidden } from '../library/UnlessHidden';
import { useAddFolderAction } from '../library/useAddFolderAction';
import { GridSkeleton, TileLine } from '../media/TileLine';
import { useGrid } from '../media/useGrid';
import { TabListPage } from '../tabs/TabListPage';
import { EmptyState } from '../ui/EmptyState';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';
import { clipCaptionOf, WHILE_DEVELOPING_MS } from './clipFacts';
import { ClipFilters } from './ClipFilters';
import { linesByDay } from './shootingDays';

const NO_FILTERS = {};

const keyOf = line => line.key;
const typeOf = line => (line.day ? 'day' : 'clips');

function DayHeading({ day }) {
  return (
    <View style={styles.day}>
      <Txt role="heading" variant="headingMedium">
        {formatDay(day)}
      </Txt>
      <Txt variant="supporting" color="textMuted">
        {formatWeekday(day)}
      </Txt>
    </View>
  );
}

function ClipLine({ clips, tileWidth }) {
  return (
    <TileLine>
      {clips.map((clip, column) => (
        <Tile
          key={column}
          item={clip}
          width={tileWidth}
          caption={clipCaptionOf(clip)}
        />
      ))}
    </TileLine>
  );
}

function NoClips({ isFiltered, onClear }) {
  const addFolder = useAddFolderAction();

  return isFiltered ? (
    <NoMatches plural="clips" onClear={onClear} />
  ) : (
    <UnlessHidden kind="rawClip">
      <EmptyState
        icon={Aperture}
        title="No clips yet"
        hint="Add the folder that your cards are copied to, as Camera clips."
        action={addFolder}
      />
    </UnlessHidden>
  );
}

/** Camera clips by shooting day, the latest first. */
export function ClipsByDay({ header }) {
  const [filters, setFilters] = useProfileValue('clipFilters', NO_FILTERS);
  const { camera, format } = filters;
  const key = `library:clips:${JSON.stringify([camera, format])}`;
  const view = usePagedView(key, (client, page) =>
    fetchClips(client, { ...filters, ...page }),
  );
  const { columns, tileWidth } = useGrid('still');
  const lines = useMemo(
    () => linesByDay(view.items, columns),
    [view.items, columns],
  );
  useRefreshEvery(WHILE_DEVELOPING_MS, {
    prefix: key,
    isWanted: !view.error && Boolean(view.data?.isDeveloping),
  });

  const renderLine = ({ item: line }) =>
    line.day ? (
      <DayHeading day={line.day} />
    ) : (
      <ClipLine clips={line.clips} tileWidth={tileWidth} />
    );

  return (
    <TabListPage
      header={
        <>
          {header}
          <ClipFilters view={view} filters={filters} onChange={setFilters} />
          <ViewStates view={view} skeleton={<GridSkeleton shape="still" />} />
        </>
      }
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      onEndReached={view.loadMore}
      onRefresh={view.refresh}
      ListEmptyComponent={
        view.data && (
          <NoClips
            isFiltered={Boolean(camera || format)}
            onClear={() => setFilters(NO_FILTERS)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingHorizontal: layout.pageEdge,
    paddingTop: space.xxs,
    paddingBottom: space.md,
  },
});
