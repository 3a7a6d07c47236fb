import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import {
  describeNext,
  describeSlot,
  fractionAired,
  msLeftOf,
  slotsFrom,
} from '../../lib/channelSlots';
import { layout, space } from '../../theme/tokens';
import { formatDuration } from '../../utils/formatDuration';
import { joinFacts, joinSpoken } from '../../utils/formatText';
import { Artwork } from '../media/Artwork';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Press } from '../ui/Press';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';
import { ChannelLogo } from './ChannelLogo';

const OFF_AIR = 'Nothing is on right now.';
const MAX_STILL_WIDTH = 192;

function OnNow({ slot, nowMs }) {
  const { width } = useWindowDimensions();
  const { title, caption } = describeSlot(slot);
  const timeLeft = formatDuration(msLeftOf(slot, nowMs) / 1000);
  return (
    <View style={styles.row}>
      <Artwork
        item={slot.item}
        shape="still"
        width={Math.min(MAX_STILL_WIDTH, Math.round(width / 3))}
      />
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

/** A channel with what is on now and next. A tap joins it. */
export function ChannelCard({ channel, nowMs }) {
  const { navigate } = useNavigation();
  const { profile, link } = useSession();
  const [current, next] = slotsFrom(channel.slots, nowMs);
  const number = `Channel ${channel.number}`;
  const footnote = current ? next && describeNext(next) : OFF_AIR;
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
            onPress={() => navigate('ChannelEditor', { channelId: channel.id })}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: layout.pageEdge, marginBottom: layout.tileGap },
  body: { gap: space.md, padding: space.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.hair },
  bar: { marginTop: space.xs },
  besideEdit: { marginRight: space.huge },
  edit: { position: 'absolute', top: space.md, right: space.xs },
});
