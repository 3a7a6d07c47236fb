import { PixelRatio, StyleSheet, View } from 'react-native';
import { useTextScale } from '../../hooks/useTextScale';
import { layout, space } from '../../theme/tokens';
import { ItemRow } from '../items/ItemRow';
import { Tile } from '../items/Tile';
import { ItemRowSkeleton } from '../media/ItemRowSkeleton';
import { RowGrid } from '../media/RowGrid';
import { heightOf } from '../media/shapes';
import { TileLine } from '../media/TileLine';
import { TileSkeleton } from '../media/TileSkeleton';

const TILE_WORDS_HEIGHT = 60;
const ROW_WORDS_HEIGHT = 80;

function useLineHeight({ fixed, words }) {
  return PixelRatio.roundToNearestPixel(fixed + words * useTextScale());
}

/** One line of the Library's grid. An item that has not arrived is undefined. */
export function GridLine({ items, shape, tileWidth, onOpen }) {
  const height = useLineHeight({
    fixed: heightOf(shape, tileWidth) + space.md,
    words: TILE_WORDS_HEIGHT,
  });
  return (
    <TileLine style={[styles.tiles, { height }]}>
      {items.map((item, column) =>
        item ? (
          <Tile
            key={column}
            item={item}
            shape={shape}
            width={tileWidth}
            onPress={onOpen}
          />
        ) : (
          <TileSkeleton key={column} shape={shape} width={tileWidth} />
        ),
      )}
    </TileLine>
  );
}

/** One line of the Library's list, which keeps its button clear of the scrubber. */
export function ListLine({ items, shape, hasScrubber, onOpen }) {
  const height = useLineHeight({ fixed: space.xxs, words: ROW_WORDS_HEIGHT });
  const style = hasScrubber && styles.besideScrubber;
  return (
    <View style={[styles.row, { height }]}>
      <RowGrid>
        {items.map((item, column) =>
          item ? (
            <ItemRow key={column} item={item} style={style} onPress={onOpen} />
          ) : (
            <ItemRowSkeleton key={column} shape={shape} />
          ),
        )}
      </RowGrid>
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { paddingBottom: 0, overflow: 'hidden' },
  row: { justifyContent: 'center' },
  besideScrubber: { paddingRight: layout.minTarget },
});
