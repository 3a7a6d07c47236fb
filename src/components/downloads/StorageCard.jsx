import { StyleSheet, View } from 'react-native';
import { formatBytes } from '../../../contract/wording/formatBytes';
import { layout, space } from '../../theme/tokens';
import { useFreeBytes } from '../downloadControls/useFreeBytes';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';

const SMALLEST_SEEN_SHARE = 0.02;

/** The room that the profile's downloads take, against the room that is left. */
export function StorageCard({ usedBytes }) {
  const freeBytes = useFreeBytes();
  const share = usedBytes / (usedBytes + (freeBytes ?? Infinity));
  return (
    <Card accessible style={styles.card}>
      <View style={styles.figures}>
        <Txt variant="headingSmall">{formatBytes(usedBytes)} used</Txt>
        {freeBytes !== null && (
          <Txt variant="supporting" color="textMuted">
            {formatBytes(freeBytes)} free
          </Txt>
        )}
      </View>
      <ProgressBar
        height={8}
        fraction={usedBytes && Math.max(share, SMALLEST_SEEN_SHARE)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, marginHorizontal: layout.pageEdge },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
