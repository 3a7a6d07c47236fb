import { StyleSheet, View } from 'react-native';
import { layout, space } from '../../theme/tokens';
import { Skeleton } from '../ui/Skeleton';
import { railWidthOf } from './shapes';
import { TileSkeleton } from './TileSkeleton';
import { usePageSize } from './usePageSize';

/** Holds a rail's place while its items load. */
export function RailSkeleton({ shape }) {
  const page = usePageSize();
  const width = railWidthOf(shape, page);
  return (
    <View style={styles.rail}>
      <Skeleton width={180} height={24} />
      <View style={styles.tiles}>
        {Array.from({ length: Math.ceil(page.width / width) }, (_, index) => (
          <TileSkeleton key={index} shape={shape} width={width} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: space.lg, paddingLeft: layout.pageEdge, overflow: 'hidden' },
  tiles: { flexDirection: 'row', gap: layout.tileGap },
});
