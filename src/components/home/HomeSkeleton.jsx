import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../theme/tokens';
import { TileSkeleton } from '../media/TileSkeleton';
import { Skeleton } from '../ui/Skeleton';

const TILES_IN_RAIL = 4;

export function HomeSkeleton() {
  return (
    <View style={styles.sections}>
      <Skeleton height={212} radius={radius.feature} />
      {['still', 'poster'].map(shape => (
        <View key={shape} style={styles.rail}>
          <Skeleton width={180} height={24} />
          <View style={styles.tiles}>
            {Array.from({ length: TILES_IN_RAIL }, (_, index) => (
              <TileSkeleton key={index} shape={shape} />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: {
    gap: layout.sectionGap,
    paddingHorizontal: layout.pageEdge,
    overflow: 'hidden',
  },
  rail: { gap: space.lg },
  tiles: { flexDirection: 'row', gap: layout.tileGap },
});
