import { ScrollView, StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useTextScale';
import { BLACK, withOpacity } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/**
 * A message in place of the player's controls. Close and its `action`
 * (`{ label, onPress }`) never scroll away.
 */
export function Interruption({ icon, title, hint, action, onClose }) {
  const hasLargeText = useHasLargeText();
  useAnnouncement(joinSpoken(title, hint));
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView
        role="alert"
        alwaysBounceVertical={false}
        style={styles.words}
      >
        <EmptyState
          icon={hasLargeText ? undefined : icon}
          title={title}
          hint={hint}
          style={styles.message}
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Close" variant="outlined" onPress={onClose} />
        <Button {...action} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: 48,
    backgroundColor: withOpacity(BLACK, 0.92),
  },
  words: { flexGrow: 0 },
  message: { paddingVertical: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
  },
});
