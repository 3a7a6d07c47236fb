import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { layout, space } from '../../theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Txt } from './Txt';

/** Says what went wrong, beside a Retry pill. It goes above any cached content. */
export function RetryRow({ message, onRetry, style }) {
  useAnnouncement(message);
  return (
    <Card style={[styles.row, style]}>
      <Icon icon={CircleAlert} color="negative" />
      <Txt role="alert" variant="supporting" style={styles.message}>
        {message}
      </Txt>
      <Button
        variant="outlined"
        label="Retry"
        onPress={onRetry}
        style={styles.retry}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.md,
    padding: space.md,
    paddingLeft: space.lg,
  },
  message: { flexGrow: 1, flexBasis: 110 },
  retry: { minHeight: layout.minTarget },
});
