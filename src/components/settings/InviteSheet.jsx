import { Share, StyleSheet, useWindowDimensions, View } from 'react-native';
import { isReachableFromAway, pairingLink } from '../../../contract/pairing';
import { inviteDevice } from '../../api/pairing';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { typedFormOf } from '../../lib/serverAddress';
import { showToast } from '../../overlays/toasts';
import { space } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Dots } from '../ui/Dots';
import { QrCode } from '../ui/QrCode';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';

const QR_CODE_SIZE = 196;
// On a short phone the QR code shrinks, to keep the six characters in view.
const QR_SHARE_OF_HEIGHT = 0.21;

const share = link =>
  Share.share({ message: link }).catch(() =>
    showToast({ message: "Couldn't share the link. Use the code instead." }),
  );

function Invitation({ link, code, whereToType }) {
  const { height } = useWindowDimensions();
  const size = Math.min(QR_CODE_SIZE, height * QR_SHARE_OF_HEIGHT);
  return (
    <View style={styles.middle}>
      <QrCode text={link} label="QR code for pairing" size={size} />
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
        {whereToType}
      </Txt>
    </View>
  );
}

export function InviteSheet() {
  const { pairing } = useServices();
  const { server } = useSession();
  const view = useServerView(
    'invitation',
    client => pairing.refreshServer().then(() => inviteDevice(client)),
    { keep: false },
  );
  const [address, whereToType] = isReachableFromAway(server)
    ? [server.remoteUrl, `From anywhere: ${typedFormOf(server.relayUrl)}`]
    : [server.homeUrl, `At home only: ${typedFormOf(server.homeUrl)}`];
  const link = view.data && pairingLink({ address, code: view.data.code });

  return (
    <Sheet
      title="Add a device"
      subtitle="For ten minutes, a phone can scan this, type the code, or tap in on your Wi-Fi."
      footer={
        link && <Button label="Share as a link" onPress={() => share(link)} />
      }
    >
      <ViewStates
        view={view}
        skeleton={<Dots decorative style={styles.wait} />}
        padded
      >
        {({ code }) => (
          <Invitation link={link} code={code} whereToType={whereToType} />
        )}
      </ViewStates>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  wait: { minHeight: QR_CODE_SIZE },
  middle: { alignItems: 'center', gap: space.xxs, paddingVertical: space.md },
  code: { marginTop: space.md, letterSpacing: space.xs },
});
