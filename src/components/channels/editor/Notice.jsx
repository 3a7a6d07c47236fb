import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme/ThemeProvider';
import { radius, space } from '../../../theme/tokens';
import { Button } from '../../ui/Button';
import { Txt } from '../../ui/Txt';

/** Something to know before saving, with an `action` (`{ label, onPress }`) that mends it. */
export function Notice({ title, message, action }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.notice, { backgroundColor: colors.brandWash }]}>
      <Txt variant="itemName">{title}</Txt>
      {Boolean(message) && (
        <Txt variant="supporting" color="textMuted">
          {message}
        </Txt>
      )}
      {action && (
        <Button variant="outlined" {...action} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.hair, padding: space.lg, borderRadius: radius.panel },
  action: { alignSelf: 'flex-start', marginTop: space.sm },
});
