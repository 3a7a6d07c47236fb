import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { joinFacts, joinSpoken } from '../../../contract/wording/formatText';
import { useSession } from '../../hooks/useSession';
import { useHasLargeText } from '../../hooks/useTextScale';
import {
  describeNext,
  describeSlot,
  fractionAired,
  msLeftOf,
  slotsFrom,
} from '../../lib/channelSlots';
import { space } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { ChannelLogo } from '../guide/ChannelLogo';
import { Artwork } from '../media/Artwork';
import { usePageWidth } from '../media/usePageWidth';
import { useRowColumns } from '../media/useRowColumns';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';

function OnNow({ slot, nowMs }) {
  const cardWidth = usePageWidth() / useRowColumns();
  const hasLargeText = useHasLargeText();
  const { title, caption } = describeSlot(slot);
  const timeLeft = formatDuration(Math.max(60, msLeftOf(slot, nowMs) / 1000));
  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <Artwork
          item={slot.item}
          shape="still"
          width={Math.round(cardWidth / 3)}
        />
      )}
      <View style={styles.words}>
        <Txt variant="overline" color="brand">
          {joinFacts('Now', `${timeLeft} left`)}
        </Txt>
        <Txt variant="itemName" numberOfLines={caption ? 1 : 2}>
          {title}
        </Txt>
        {caption !== '' && (
          <Txt variant="supporting" color="textMuted" numberOfLines={1}>
            {caption}
          </Txt>
        )}
        <ProgressBar fraction={fractionAired(slot, nowMs)} style={styles.bar} />
      </View>
    </View>
  );
}

function footnoteOf({ slots }, nowMs) {
  const [current, next] = slotsFrom(slots, nowMs);
  if (current) {
    return next && describeNext(next);
  }
  // If every slot has ended, they came from an old stored answer.
  return slots.length > 0
    ? 'Waiting for the schedule.'
    : 'Nothing is on right now.';
}

/** A channel with what is on now and next. A tap joins it. */
export function ChannelCard({ channel, nowMs }) {
  const { navigate } = useNavigation();
  const { profile, link } = useSession();
  const [current] = slotsFrom(channel.slots, nowMs);
  const number = `Channel ${channel.number}`;
  const footnote = footnoteOf(channel, nowMs);
  const spokenNow = current && `now ${describeSlot(current).title}`;

  return (
    <Card style={styles.card}>
      <Press
        feedback="card"
        label={joinSpoken(channel.name, number, spokenNow, footnote)}
        disabled={link === 'offline'}
        onPress={() => navigate('WatchChannel', { channel })}
        style={styles.body}
      >
        <View style={[styles.row, profile?.isOwner && styles.besideEdit]}>
          <ChannelLogo channel={channel} />
          <View style={styles.words}>
            <Txt variant="overline" color="textHint">
              {number}
            </Txt>
            <Txt variant="headingSmall" numberOfLines={2}>
              {channel.name}
            </Txt>
          </View>
        </View>
        {current && <OnNow slot={current} nowMs={nowMs} />}
        {footnote && (
          <Txt variant="supporting" color="textMuted" numberOfLines={1}>
            {footnote}
          </Txt>
        )}
      </Press>
      {profile?.isOwner && (
        <View style={styles.edit}>
          <IconButton
            icon={Pencil}
            color="textMuted"
            label={`Edit ${channel.name}`}
            disabled={link === 'offline'}
            onPress={() => navigate('ChannelEditor', { channelId: channel.id })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  body: { gap: space.md, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.hair },
  bar: { marginTop: space.xs },
  besideEdit: { marginRight: space.huge },
  edit: { position: 'absolute', top: space.md, right: space.xs },
});
