import Copy from 'lucide-react-native/icons/copy';
import { Share, StyleSheet, View } from 'react-native';
import { showToast } from '../../stores/toasts';
import { space } from '../../theme/tokens';
import { Labelled } from '../form/Labelled';
import { IconButton } from '../ui/IconButton';
import { Txt } from '../ui/Txt';

// The phone's share sheet offers Copy, and ways to send it to a computer.
const share = remoteId =>
  Share.share({ message: remoteId }).catch(() =>
    showToast({ message: "Couldn't share it. Press and hold it to copy it." }),
  );

/** The name by which a relay lists this server. */
export function RemoteId({ remoteId }) {
  return (
    <Labelled
      label="Remote ID"
      hint="Add this to the relay's RELAY_HOMES first, or it turns your server away."
    >
      <View style={styles.row}>
        <Txt variant="supporting" selectable style={styles.id}>
          {remoteId}
        </Txt>
        <IconButton
          icon={Copy}
          label="Copy or share the remote ID"
          onPress={() => share(remoteId)}
        />
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  id: { flex: 1 },
});
