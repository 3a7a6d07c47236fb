import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { SkeletonBlock, SkeletonGroup } from '../ui/Skeleton';
import { heightOf, shapes } from './shapes';

/** Holds the place of `count` item rows while they load. */
export function ItemRowSkeleton({ shape = 'poster', count = 1 }) {
  const { rowWidth, radius } = shapes[shape];
  return Array.from({ length: count }, (_, index) => (
    <SkeletonGroup key={index} style={styles.row}>
      <SkeletonBlock
        width={rowWidth}
        height={heightOf(shape, rowWidth)}
        radius={radius}
      />
      <View style={styles.words}>
        <SkeletonBlock width="65%" height={16} />
        <SkeletonBlock width="35%" height={12} />
      </View>
    </SkeletonGroup>
  ));
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: layout.pageEdge,
    paddingVertical: space.xs,
  },
  words: { flex: 1, gap: space.sm },
});
