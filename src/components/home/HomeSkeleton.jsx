import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '../../hooks/useIsTablet';
import { layout, radius } from '../../theme/tokens';
import { RailSkeleton } from '../media/RailSkeleton';
import { Skeleton } from '../ui/Skeleton';
import { FEATURE_HEIGHT } from './FeatureCard';

export function HomeSkeleton() {
  const height = FEATURE_HEIGHT[useIsTablet() ? 'tablet' : 'phone'];
  return (
    <View style={styles.sections}>
      <Skeleton height={height} radius={radius.feature} style={styles.card} />
      <RailSkeleton shape="still" />
      <RailSkeleton shape="poster" />
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: layout.sectionGap },
  card: { marginHorizontal: layout.pageEdge },
});
