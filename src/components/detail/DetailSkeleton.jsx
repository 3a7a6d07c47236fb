import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../theme/tokens';
import { Loading } from '../ui/Loading';
import { SkeletonBlock, SkeletonGroup } from '../ui/Skeleton';
import { useBackdropHeight } from './Backdrop';

export function DetailSkeleton() {
  return (
    <Loading>
      <SkeletonGroup>
        <SkeletonBlock width="100%" height={useBackdropHeight()} radius={0} />
        <View style={styles.lines}>
          <SkeletonBlock width="70%" height={34} />
          <SkeletonBlock width="45%" height={16} />
          <SkeletonBlock
            width="100%"
            height={layout.controlHeight}
            radius={radius.pill}
          />
          <SkeletonBlock width="100%" height={120} />
        </View>
      </SkeletonGroup>
    </Loading>
  );
}

const styles = StyleSheet.create({
  lines: {
    gap: space.md,
    paddingTop: layout.controlHeight,
    paddingHorizontal: layout.pageEdge,
  },
});
