import { StyleSheet, View } from 'react-native';
import { initialOf } from '../../../contract/wording/formatText';
import { avatarFills } from '../../theme/avatarFills';
import { OverMedia } from '../../theme/ThemeProvider';
import { Artwork } from '../media/Artwork';
import { Txt } from '../ui/Txt';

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

/** A channel's own picture, or a monogram on a colour, both made from its name. */
export function ChannelLogo({ channel, size = 40 }) {
  const { name, number, artworkUrl } = channel;
  if (artworkUrl) {
    return <Artwork item={channel} shape="square" width={size} />;
  }
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: fillOf(name),
  };
  return (
    <View aria-hidden style={[styles.tile, tile]}>
      <OverMedia>
        <Txt
          variant="badge"
          allowFontScaling={false}
          style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
        >
          {monogramOf(name) || number}
        </Txt>
      </OverMedia>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
