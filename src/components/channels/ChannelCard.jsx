import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Moon from 'lucide-react-native/icons/moon';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { joinSpoken } from '../../../contract/wording/formatText';
import { useSession } from '../../hooks/useSession';
import { useHasLargeText } from '../../hooks/useTextScale';
import { describeSlot } from '../../lib/channelSlots';
import { iconSize, layout, space } from '../../theme/tokens';
import { ChannelLogo } from '../guide/ChannelLogo';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { Txt } from '../ui/Txt';
import { describeCard } from './describeCard';
import { FeaturedSlot } from './FeaturedSlot';
import { useOwnerActions } from './useOwnerActions';

/** With large text the name stands under the logo, where it has the card's whole width. */
function Identity({ channel, isBesideButtons }) {
  const isStacked = useHasLargeText();
  return (
    <View
      style={
        isStacked
          ? styles.stack
          : [styles.row, isBesideButtons && styles.besideButtons]
      }
    >
      <ChannelLogo channel={channel} />
      <View style={[styles.words, !isStacked && styles.rest]}>
        <Txt variant="overline" color="textHint">
          {`Channel ${channel.number}`}
        </Txt>
        <Txt variant="headingSmall" numberOfLines={2}>
          {channel.name}
        </Txt>
      </View>
    </View>
  );
}

function OwnerButtons({ channel, disabled }) {
  const { edit, openMenu } = useOwnerActions(channel);
  return (
    <View style={styles.buttons}>
      <IconButton
        icon={Pencil}
        color="textMuted"
        label={`Edit ${channel.name}`}
        disabled={disabled}
        onPress={edit}
      />
      <IconButton
        icon={EllipsisVertical}
        color="textMuted"
        label={`More for ${channel.name}`}
        disabled={disabled}
        onPress={openMenu}
      />
    </View>
  );
}

function spokenOf({ slot, heading, isOn }) {
  const { title } = describeSlot(slot);
  const words = isOn ? [`now ${title}`] : [heading, title];
  return joinSpoken(...words, slot.isNew && 'New');
}

/** A channel with what is on now and next. A tap joins it. */
export function ChannelCard({ channel, nowMs }) {
  const { navigate } = useNavigation();
  const { profile, link } = useSession();
  const { notice, footnote, isNextNew, ...featured } = describeCard(
    channel,
    nowMs,
  );
  const label = joinSpoken(
    channel.name,
    `Channel ${channel.number}`,
    notice,
    featured.slot && spokenOf(featured),
    footnote,
    isNextNew && 'New',
  );

  return (
    <Card style={styles.card}>
      <Press
        feedback="card"
        label={label}
        disabled={link === 'offline'}
        onPress={() => navigate('WatchChannel', { channel })}
        style={styles.body}
      >
        <Identity channel={channel} isBesideButtons={profile?.isOwner} />
        {notice && (
          <View style={styles.line}>
            <Icon icon={Moon} size={iconSize.small} color="textMuted" />
            <Txt variant="supporting" color="textMuted" style={styles.rest}>
              {notice}
            </Txt>
          </View>
        )}
        {featured.slot && <FeaturedSlot {...featured} nowMs={nowMs} />}
        {footnote && (
          <View style={styles.line}>
            <Txt
              variant="supporting"
              color="textMuted"
              numberOfLines={1}
              style={styles.next}
            >
              {footnote}
            </Txt>
            {isNextNew && <Badge label="New" />}
          </View>
        )}
      </Press>
      {profile?.isOwner && (
        <OwnerButtons channel={channel} disabled={link === 'offline'} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { gap: space.md, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  stack: { gap: space.sm },
  words: { gap: space.hair },
  rest: { flex: 1 },
  besideButtons: { marginRight: 2 * layout.minTarget - space.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  next: { flexShrink: 1 },
  buttons: {
    position: 'absolute',
    top: space.md,
    right: space.xxs,
    flexDirection: 'row',
  },
});
