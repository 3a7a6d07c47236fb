import { FlashList } from '@shopify/flash-list';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout } from '../../../theme/tokens';
import { gridOf } from '../../media/shapes';
import { TileLine } from '../../media/TileLine';
import { TileSkeleton } from '../../media/TileSkeleton';
import { ViewStates } from '../../ui/ViewStates';
import { keepEditing } from '../useOwnerEditing';
import { PickTile } from './PickTile';

/** A sheet is narrower than a tablet's page, and has narrower edges than any page. */
function useSheetGrid() {
  const { width, fontScale } = useWindowDimensions();
  const { sheetMaxWidth, pageEdge, sheetEdge } = layout;
  return gridOf('poster', {
    width: Math.min(width, sheetMaxWidth) + 2 * (pageEdge - sheetEdge),
    fontScale,
  });
}

/** The posters of `titles`, a view from `useTitles`. It fills the rest of its sheet. */
export function PickGrid({ titles, limits, empty, onToggle }) {
  const { columns, tileWidth } = useSheetGrid();
  const items = titles.data?.items;
  const lines = useMemo(() => chunk(items, columns), [items, columns]);

  const renderLine = ({ item: line }) => (
    <TileLine style={styles.line}>
      {line.map((title, column) => (
        <PickTile
          key={column}
          title={title}
          limits={limits}
          width={tileWidth}
          onToggle={onToggle}
        />
      ))}
    </TileLine>
  );
  const skeleton = times(3, line => (
    <TileLine key={line} style={styles.line}>
      {times(columns, column => (
        <TileSkeleton key={column} shape="poster" width={tileWidth} />
      ))}
    </TileLine>
  ));

  return (
    <View style={styles.rest}>
      <ViewStates
        view={titles}
        skeleton={skeleton}
        isEmpty={({ total }) => total === 0}
        empty={empty}
      >
        {({ key }) => (
          <FlashList
            key={key}
            data={lines}
            extraData={limits}
            renderItem={renderLine}
            onEndReached={titles.loadMore}
            onEndReachedThreshold={2}
            onScrollBeginDrag={keepEditing}
            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
          />
        )}
      </ViewStates>
    </View>
  );
}

const styles = StyleSheet.create({
  rest: { flex: 1, overflow: 'hidden' },
  line: { paddingHorizontal: layout.sheetEdge },
});
