import { Share, StyleSheet, View } from 'react-native';
import { pairingLink } from '../../../contract/pairing';
import { inviteDevice } from '../../api/pairing';
import { useServerView } from '../../hooks/useServerView';
import { useSession } from '../../hooks/useSession';
import { showToast } from '../../overlays/toasts';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Dots } from '../ui/Dots';
import { RetryRow } from '../ui/RetryRow';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';

function Invitation({ address, code }) {
  const share = () =>
    Share.share({ message: pairingLink({ address, code }) }).catch(() =>
      showToast({ message: "Couldn't share the link. Use the code instead." }),
    );

  return (
    <>
      <View style={styles.middle}>
        <Txt
          variant="displayLarge"
          color="brand"
          selectable
          compact
          aria-label={[...code].join(' ')}
          style={styles.code}
        >
          {code}
        </Txt>
        <Txt variant="supporting" color="textMuted" align="center" selectable>
          {address}
        </Txt>
      </View>
      <Button label="Share as a link" onPress={share} />
    </>
  );
}

export function InviteSheet() {
  const { server } = useSession();
  const { data, error, isLoading, refresh } = useServerView(
    'invitation',
    inviteDevice,
    { keep: false },
  );

  return (
    <Sheet
      title="Add a device"
      subtitle="In the next ten minutes, a phone on your Wi-Fi can join with a tap. If it asks for a code, enter this one."
    >
      {isLoading && <Dots style={styles.middle} />}
      {error && <RetryRow message={error.message} onRetry={refresh} />}
      {data && (
        <Invitation
          address={server.remoteUrl ?? server.homeUrl}
          code={data.code}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: space.xxs, paddingVertical: space.xxl },
  code: { letterSpacing: space.xs },
});
