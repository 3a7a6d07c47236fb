import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { maxFontScale } from '../../theme/type';
import { ItemRow } from '../media/ItemRow';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { heightOf } from '../media/shapes';
import { Tile } from '../media/Tile';
import { TileSkeleton } from '../media/TileSkeleton';

const TILE_WORDS_HEIGHT = 60;

/**
 * One line of the Library's grid. An item that has not arrived is undefined,
 * and the line is as tall without it as with it, so that nothing shifts.
 */
export function GridLine({ items, shape, tileWidth }) {
  const fontScale = Math.min(
    useWindowDimensions().fontScale,
    maxFontScale.content,
  );
  const minHeight =
    heightOf(shape, tileWidth) + TILE_WORDS_HEIGHT * fontScale + space.md;

  return (
    <View style={[styles.tiles, { minHeight }]}>
      {items.map((item, column) =>
        item ? (
          <Tile key={column} item={item} shape={shape} width={tileWidth} />
        ) : (
          <TileSkeleton key={column} shape={shape} width={tileWidth} />
        ),
      )}
    </View>
  );
}

/** One line of the Library's list, which keeps its button clear of the scrubber. */
export function ListLine({ items: [item], shape, hasScrubber }) {
  return item ? (
    <ItemRow item={item} style={hasScrubber && styles.besideScrubber} />
  ) : (
    <ItemRowSkeleton shape={shape} />
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: layout.tileGap,
    paddingHorizontal: layout.pageEdge,
  },
  besideScrubber: { paddingRight: space.huge },
});
