import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { iconSize, space } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

/** A field's or a form's error, spoken when it appears. Nothing without a `message`. */
export function ErrorText({ message, style }) {
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.row, style]}>
      <Icon
        icon={CircleAlert}
        size={iconSize.small}
        color="negative"
        style={styles.icon}
      />
      <Txt
        role="alert"
        variant="supporting"
        color="negative"
        style={styles.message}
      >
        {message}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  icon: { marginTop: space.hair },
  message: { flexShrink: 1 },
});
