import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { aboutKind } from '../../../contract/kinds';
import { useOpenItem } from '../../hooks/useOpenItem';
import { layout } from '../../theme/tokens';
import { railHeightOf, shapes } from '../media/shapes';
import { usePageSize } from '../media/usePageSize';
import { SectionHeading } from '../ui/SectionHeading';
import { Tile } from './Tile';

/**
 * A titled row of tiles that scrolls sideways. Without a `shape`, each tile has
 * the shape of its kind, and all share one height. `nameOf(item)`,
 * `captionOf(item)` and `onPressItem(item)` replace a tile's own name, caption
 * and tap.
 */
export function Rail({
  title,
  action,
  items,
  shape,
  place,
  nameOf,
  captionOf,
  onPressItem,
  style,
}) {
  const page = usePageSize();
  const { openItem } = useOpenItem();
  const open = useCallback(item => openItem(item, items), [items, openItem]);
  const shapeOf = item => shape ?? aboutKind(item.kind).shape;
  const height = railHeightOf(items.map(shapeOf), page);

  const renderTile = ({ item }) => (
    <Tile
      item={item}
      shape={shapeOf(item)}
      width={Math.round(height * shapes[shapeOf(item)].ratio)}
      name={nameOf?.(item)}
      caption={captionOf?.(item)}
      place={place}
      onPress={onPressItem ?? open}
    />
  );

  return (
    <View style={style}>
      {Boolean(title) && <SectionHeading title={title} action={action} />}
      <FlatList
        horizontal
        aria-label={title}
        data={items}
        renderItem={renderTile}
        initialNumToRender={Math.ceil(
          page.width / (height * shapes.poster.ratio),
        )}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tiles}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { gap: layout.tileGap, paddingHorizontal: layout.pageEdge },
});
