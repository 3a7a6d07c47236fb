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

// A narrower phone keeps this one's columns, or one line of posters would fill its sheet.
const SMALL_PHONE_WIDTH = 360;

function useSheetGrid() {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { sheetMaxWidth, sheetEdge, tileGap } = layout;
  const width = Math.min(windowWidth, sheetMaxWidth);
  const { columns } = gridOf('poster', {
    width: Math.max(width, SMALL_PHONE_WIDTH),
    fontScale,
  });
  const span = width - 2 * sheetEdge + tileGap;
  return { columns, tileWidth: Math.floor(span / columns - tileGap) };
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
