import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Tile } from './Tile';
import { useGrid } from './useGrid';

/** A short grid of tiles that spans a scrolling page. A long one needs a list. */
export function TileGrid({ items, shape = 'poster', captionOf, onPressItem }) {
  const { tileWidth } = useGrid(shape);
  return (
    <View style={styles.grid}>
      {items.map(item => (
        <Tile
          key={item.id}
          item={item}
          shape={shape}
          width={tileWidth}
          caption={captionOf?.(item)}
          onPress={onPressItem}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: layout.tileGap,
    rowGap: space.xl,
    paddingHorizontal: layout.pageEdge,
  },
});
