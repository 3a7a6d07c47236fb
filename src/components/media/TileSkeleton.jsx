import { StyleSheet, View } from 'react-native';
import { space } from '../../theme/tokens';
import { Skeleton } from '../ui/Skeleton';
import { heightOf, shapes } from './shapes';

/** Holds a tile's place while its item loads. */
export function TileSkeleton({ shape, width = shapes[shape].railWidth }) {
  return (
    <View style={styles.stack}>
      <Skeleton
        width={width}
        height={heightOf(shape, width)}
        radius={shapes[shape].radius}
      />
      <Skeleton width={width * 0.75} height={14} />
      <Skeleton width={width * 0.4} height={12} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
});
