import Aperture from 'lucide-react-native/icons/aperture';
import ListFilter from 'lucide-react-native/icons/list-filter';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchClips } from '../../api/studio';
import { usePagedView } from '../../hooks/usePagedView';
import { useProfileValue } from '../../hooks/useProfileValue';
import { useSession } from '../../hooks/useSession';
import { clipCaptionOf } from '../../lib/clipFacts';
import { linesByDay } from '../../lib/shootingDays';
import { layout, space } from '../../theme/tokens';
import { formatDay, formatWeekday } from '../../utils/formatDate';
import { GridLine } from '../library/LibraryLine';
import { Tile } from '../media/Tile';
import { useGrid } from '../media/useGrid';
import { TabListPage } from '../nav/TabListPage';
import { EmptyState } from '../ui/EmptyState';
import { Txt } from '../ui/Txt';
import { ViewError } from '../ui/ViewError';
import { ClipFilters } from './ClipFilters';
import { useFollowDeveloping } from './useFollowDeveloping';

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
    <View style={styles.tiles}>
      {clips.map((clip, column) => (
        <Tile
          key={column}
          item={clip}
          width={tileWidth}
          caption={clipCaptionOf(clip)}
        />
      ))}
    </View>
  );
}

function NoClips({ isFiltered, onClear }) {
  const navigation = useNavigation();
  const { profile } = useSession();
  const addFolder = {
    label: 'Add a folder',
    onPress: () => navigation.navigate('Sources'),
  };

  return isFiltered ? (
    <EmptyState
      icon={ListFilter}
      title="No clips match"
      hint="Take a filter away to see more."
      action={{ label: 'Clear filters', onPress: onClear }}
    />
  ) : (
    <EmptyState
      icon={Aperture}
      title="No clips yet"
      hint="Add the folder that your cards are copied to, as Camera clips."
      action={profile?.isOwner ? addFolder : undefined}
    />
  );
}

/** Camera clips by shooting day, the latest first. */
export function StudioSegment({ header }) {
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
  useFollowDeveloping(key, !view.error && view.data?.isDeveloping);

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
          <ClipFilters
            list={view.data}
            filters={filters}
            onChange={setFilters}
          />
          <ViewError view={view} />
          {view.isLoading && (
            <GridLine
              items={Array.from({ length: columns })}
              shape="still"
              tileWidth={tileWidth}
            />
          )}
        </>
      }
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      maintainVisibleContentPosition={{ disabled: true }}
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
  tiles: {
    flexDirection: 'row',
    gap: layout.tileGap,
    paddingHorizontal: layout.pageEdge,
    paddingBottom: space.xl,
  },
});
