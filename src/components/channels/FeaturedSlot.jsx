import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useTextScale';
import { describeSlot, fractionAired } from '../../lib/channelSlots';
import { opacity, space } from '../../theme/tokens';
import { Artwork } from '../media/Artwork';
import { usePageWidth } from '../media/usePageWidth';
import { useRowColumns } from '../media/useRowColumns';
import { Badge } from '../ui/Badge';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';

/** The programme on a channel's card. One that has yet to start is drawn more quietly. */
export function FeaturedSlot({ slot, heading, isOn, nowMs }) {
  const cardWidth = usePageWidth() / useRowColumns();
  const hasLargeText = useHasLargeText();
  const { title, caption } = describeSlot(slot);
  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <View style={!isOn && styles.faded}>
          <Artwork
            item={slot.item}
            shape="still"
            width={Math.round(cardWidth / 3)}
          />
        </View>
      )}
      <View style={styles.words}>
        <Txt variant="overline" color={isOn ? 'brand' : 'textMuted'}>
          {heading}
        </Txt>
        <View style={styles.title}>
          <Txt
            variant="itemName"
            numberOfLines={caption ? 1 : 2}
            style={styles.name}
          >
            {title}
          </Txt>
          {slot.isNew && <Badge label="New" />}
        </View>
        {caption !== '' && (
          <Txt variant="supporting" color="textMuted" numberOfLines={1}>
            {caption}
          </Txt>
        )}
        {isOn && (
          <ProgressBar
            fraction={fractionAired(slot, nowMs)}
            style={styles.bar}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  faded: { opacity: opacity.pressed },
  words: { flex: 1, gap: space.hair },
  title: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
  bar: { marginTop: space.xs },
});
