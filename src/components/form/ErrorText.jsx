import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTextScale } from '../../hooks/useTextScale';
import { iconSize, space } from '../../theme/tokens';
import { textStyles } from '../../theme/type';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';

/** A field's or a form's error, spoken when it appears. Nothing without a `message`. */
export function ErrorText({ message, style }) {
  const lineHeight = textStyles.supporting.lineHeight * useTextScale();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.icon, { height: lineHeight }]}>
        <Icon icon={CircleAlert} size={iconSize.small} color="negative" />
      </View>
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
  icon: { justifyContent: 'center' },
  message: { flexShrink: 1 },
});
