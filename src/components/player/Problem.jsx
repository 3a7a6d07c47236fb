import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStore } from '../../hooks/useStore';
import { BLACK, withOpacity } from '../../theme/themes';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

/** Says why a video can't play, and offers the two ways on. */
export function Problem({ player, onClose }) {
  const problem = useStore(player.state, now => now.problem);
  useAnnouncement(problem);
  return (
    <ScrollView
      style={[StyleSheet.absoluteFill, styles.scrim]}
      contentContainerStyle={styles.content}
    >
      <View role="alert">
        <EmptyState
          icon={CircleAlert}
          title="This video can't play"
          hint={problem}
          style={styles.message}
        />
      </View>
      <View style={styles.actions}>
        <Button label="Close" variant="outlined" onPress={onClose} />
        <Button label="Try again" onPress={player.retry} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: withOpacity(BLACK, 0.85) },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: space.huge,
  },
  message: { paddingTop: 0, paddingBottom: space.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.md,
  },
});
