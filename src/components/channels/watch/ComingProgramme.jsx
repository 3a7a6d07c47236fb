import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { aboutKind } from '../../../../contract/kinds';
import { joinSpoken } from '../../../../contract/wording/formatText';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { describeSlot } from '../../../lib/channelSlots';
import { layout, space } from '../../../theme/tokens';
import { Artwork } from '../../media/Artwork';
import { heightOf } from '../../media/shapes';
import { Badge } from '../../ui/Badge';
import { Txt } from '../../ui/Txt';

const MAX_PICTURE_WIDTH = 420;
const PICTURE_SHARE_WHEN_WIDE = 0.34;

function Picture({ item, width }) {
  return aboutKind(item.kind).shape === 'square' ? (
    <Artwork item={item} width={heightOf('still', width)} />
  ) : (
    <Artwork item={item} shape="still" width={width} />
  );
}

/** A programme's picture, with a `heading` and its titles under it or beside it. */
export function ComingProgramme({ slot, heading }) {
  const { width, height } = useWindowDimensions();
  const { title, caption } = describeSlot(slot);
  const isWide = width > height;
  const align = isWide ? undefined : 'center';
  const room = isWide
    ? width * PICTURE_SHARE_WHEN_WIDE
    : width - 2 * layout.pageEdge;
  useAnnouncement(joinSpoken(heading, title, caption));

  return (
    <View style={[styles.block, isWide && styles.sideBySide]}>
      <Picture item={slot.item} width={Math.min(room, MAX_PICTURE_WIDTH)} />
      <View style={[styles.words, !isWide && styles.centred]}>
        <Txt role="heading" variant="headingLarge" align={align} compact>
          {heading}
        </Txt>
        <Txt variant="headingSmall" color="brand" align={align}>
          {title}
        </Txt>
        {Boolean(caption) && (
          <Txt variant="supporting" color="textMuted" align={align}>
            {caption}
          </Txt>
        )}
        {slot.isNew && <Badge label="New" tone="brand" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', justifyContent: 'center', gap: space.xl },
  sideBySide: { flexDirection: 'row' },
  words: { flexShrink: 1, alignItems: 'flex-start', gap: space.xs },
  centred: { alignItems: 'center' },
});
