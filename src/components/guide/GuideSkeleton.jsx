import { StyleSheet, View } from 'react-native';
import { layout, radius, space } from '../../theme/tokens';
import { SkeletonBlock, SkeletonGroup } from '../ui/Skeleton';

const ROW_HEIGHT = 60;
// How each row's width is shared among its cells.
const ROWS = [
  [3, 2],
  [1, 2, 2],
  [4, 1],
  [2, 3],
  [2, 1, 2],
  [3, 2],
];

const Block = ({ style }) => (
  <View style={style}>
    <SkeletonBlock height={ROW_HEIGHT} radius={radius.tile} />
  </View>
);

export function GuideSkeleton() {
  return (
    <SkeletonGroup style={styles.rows}>
      {ROWS.map((shares, rowNo) => (
        <View key={rowNo} style={styles.row}>
          <Block style={styles.channel} />
          {shares.map((flex, cellNo) => (
            <Block key={cellNo} style={{ flex }} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  rows: {
    gap: space.xxs,
    paddingTop: layout.controlHeight,
    paddingHorizontal: layout.pageEdge,
  },
  row: { flexDirection: 'row', gap: space.xxs },
  channel: { width: ROW_HEIGHT },
});
