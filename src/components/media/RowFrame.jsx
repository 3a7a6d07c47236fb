import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { IconButton } from '../ui/IconButton';

/** A row that spans the page, ended by `trailing` or by the item's "more" button. */
export function RowFrame({ item, onMore, trailing, style, children }) {
  const moreButton = onMore && (
    <IconButton
      icon={EllipsisVertical}
      color="textHint"
      label={`More for ${item.title}`}
      onPress={onMore}
    />
  );
  return (
    <View style={[styles.row, style]}>
      {children}
      {trailing ?? moreButton}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: layout.pageEdge,
    paddingRight: space.sm,
  },
});
