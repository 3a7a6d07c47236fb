import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { space } from '../../theme/tokens';
import { QrCode } from '../ui/QrCode';
import { Txt } from '../ui/Txt';

const QR_CODE_SIZE = 196;
// On a short phone the QR code shrinks, to keep the six characters in view.
const QR_SHARE_OF_HEIGHT = 0.21;

/** An invitation's link as a QR code, over its `code` if that is one to type. */
export function InvitationCode({ link, code, caption }) {
  const { height } = useWindowDimensions();
  const size = Math.min(QR_CODE_SIZE, height * QR_SHARE_OF_HEIGHT);
  return (
    <View style={styles.middle}>
      <QrCode text={link} label="QR code for pairing" size={size} />
      <View style={styles.words}>
        {code && (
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
        )}
        <Txt variant="supporting" color="textMuted" align="center" selectable>
          {caption}
        </Txt>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', gap: space.md, paddingVertical: space.md },
  words: { alignSelf: 'stretch', alignItems: 'center', gap: space.xxs },
  code: { letterSpacing: space.xs },
});
