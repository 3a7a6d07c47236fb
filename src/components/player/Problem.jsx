import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStore } from '../../hooks/useStore';
import { useHasLargeText } from '../../hooks/useTextScale';
import { BLACK, withOpacity } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Says why a video can't play, and offers the two ways on, which never scroll away. */
export function Problem({ player, onClose }) {
  const problem = useStore(player.state, now => now.problem);
  const hasLargeText = useHasLargeText();
  useAnnouncement(problem);
  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <ScrollView
        role="alert"
        alwaysBounceVertical={false}
        style={styles.words}
      >
        <EmptyState
          icon={hasLargeText ? undefined : CircleAlert}
          title="This video can't play"
          hint={problem}
          style={styles.message}
        />
      </ScrollView>
      <View style={styles.actions}>
        <Button label="Close" variant="outlined" onPress={onClose} />
        <Button label="Try again" onPress={player.retry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    justifyContent: 'center',
    gap: space.xl,
    paddingVertical: 48,
    backgroundColor: withOpacity(BLACK, 0.85),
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
