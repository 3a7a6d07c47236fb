import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { SkeletonBlock, SkeletonGroup } from '../ui/Skeleton';
import { heightOf, shapes } from './shapes';

/** Holds a tile's place while its item loads. */
export function TileSkeleton({ shape, width }) {
  return (
    <SkeletonGroup style={styles.stack}>
      <SkeletonBlock
        width={width}
        height={heightOf(shape, width)}
        radius={shapes[shape].radius}
      />
      <SkeletonBlock width={width * 0.75} height={14} />
      <SkeletonBlock width={width * 0.4} height={12} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
