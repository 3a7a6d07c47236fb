import {
  PixelRatio,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { layout, space } from '../../theme/tokens';
import { maxFontScale } from '../../theme/type';
import { ItemRow } from '../media/ItemRow';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { heightOf } from '../media/shapes';
import { Tile } from '../media/Tile';
import { TileSkeleton } from '../media/TileSkeleton';

const TILE_WORDS_HEIGHT = 60;
const ROW_WORDS_HEIGHT = 80;

function useLineHeight({ fixed, words }) {
  const { fontScale } = useWindowDimensions();
  const scale = Math.min(Math.max(fontScale, 1), maxFontScale.content);
  return PixelRatio.roundToNearestPixel(fixed + words * scale);
}

/** One line of the Library's grid. An item that has not arrived is undefined. */
export function GridLine({ items, shape, tileWidth }) {
  const height = useLineHeight({
    fixed: heightOf(shape, tileWidth) + space.md,
    words: TILE_WORDS_HEIGHT,
  });
  return (
    <View style={[styles.tiles, { height }]}>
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
  const height = useLineHeight({ fixed: space.xxs, words: ROW_WORDS_HEIGHT });
  return (
    <View style={[styles.row, { height }]}>
      {item ? (
        <ItemRow item={item} style={hasScrubber && styles.besideScrubber} />
      ) : (
        <ItemRowSkeleton shape={shape} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {
    flexDirection: 'row',
    gap: layout.tileGap,
    paddingHorizontal: layout.pageEdge,
    overflow: 'hidden',
  },
  row: { justifyContent: 'center' },
  besideScrubber: { paddingRight: layout.minTarget },
});
