import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { LOGO_FILLS, SYMBOL_LOOK } from '../../../contract/logos';
import { initialOf } from '../../../contract/wording/formatText';
import { useArtworkAddress } from '../../hooks/useArtworkAddress';
import { avatarFills } from '../../theme/avatarFills';
import { OverMedia } from '../../theme/ThemeProvider';
import { WHITE } from '../../theme/themes';
import { Artwork } from '../media/Artwork';
import { Gradient } from '../ui/Gradient';
import { Icon } from '../ui/Icon';
import { Txt } from '../ui/Txt';
import { logoGlyphs } from './logoGlyphs';

// An uploaded logo may be white or black on nothing, and both show on this.
const PICTURE_FILL = '#8a8078';
const SHEEN = [
  { color: WHITE, opacity: SYMBOL_LOOK.sheenOpacity },
  { color: WHITE, opacity: 0 },
];
const FILLS = Object.values(avatarFills);

/** "Saturday cartoons" gives SC. Small words count only where there are no others. */
function monogramOf(name) {
  const words = name.split(/\s+/).filter(initialOf);
  const mainWords = words.filter(
    word => !/^([a-z]{1,3}|The|A|\d+s)$/.test(word),
  );
  return (mainWords.length > 0 ? mainWords : words)
    .slice(0, 2)
    .map(initialOf)
    .join('');
}

function fillOf(name) {
  const sum = [...name].reduce(
    (total, letter) => total + letter.codePointAt(0),
    0,
  );
  return FILLS[sum % FILLS.length];
}

function Tile({ size, fill, children }) {
  const shape = {
    width: size,
    height: size,
    borderRadius: size * SYMBOL_LOOK.cornerShare,
    backgroundColor: fill,
  };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      <OverMedia>{children}</OverMedia>
    </View>
  );
}

function Monogram({ channel: { name, number }, size }) {
  const letters = monogramOf(name) || number;
  return (
    <Tile size={size} fill={fillOf(name)}>
      {letters ? (
        <Txt
          variant="badge"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {letters}
        </Txt>
      ) : (
        <Icon icon={logoGlyphs.tv} size={size * SYMBOL_LOOK.share} />
      )}
    </Tile>
  );
}

function Picture({ channel, size }) {
  const address = useArtworkAddress(channel.logoUrl, size);
  const [failedAddress, setFailedAddress] = useState(null);
  if (!address || address === failedAddress) {
    return <Monogram channel={channel} size={size} />;
  }
  return (
    <Tile size={size} fill={PICTURE_FILL}>
      <Image
        key={address}
        testID="channel-logo-picture"
        source={{ uri: address }}
        accessibilityIgnoresInvertColors
        onError={() => setFailedAddress(address)}
        style={StyleSheet.absoluteFill}
      />
    </Tile>
  );
}

/**
 * A channel's symbol or picture, or else a monogram made from its name. A symbol
 * is drawn here, so it shows offline. One that a newer server has comes as a picture.
 */
export function ChannelLogo({ channel, size = 40 }) {
  const { logo, logoUrl, artworkUrl } = channel;
  const glyph = logoGlyphs[logo?.symbol];
  const fill = LOGO_FILLS[logo?.color];
  if (glyph && fill) {
    return (
      <Tile size={size} fill={fill}>
        <Gradient direction="diagonal" stops={SHEEN} />
        <Icon
          icon={glyph}
          size={size * SYMBOL_LOOK.share}
          strokeWidth={SYMBOL_LOOK.strokeWidth}
        />
      </Tile>
    );
  }
  if (logoUrl) {
    return <Picture channel={channel} size={size} />;
  }
  return artworkUrl ? (
    <Artwork item={channel} shape="square" width={size} />
  ) : (
    <Monogram channel={channel} size={size} />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
