import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../../contract/wording/formatText';
import { useStore } from '../../../hooks/useStore';
import { describeNext, fractionAired } from '../../../lib/channelSlots';
import { space } from '../../../theme/tokens';
import { formatTimeOfDay } from '../../../utils/formatDate';
import { ChannelLogo } from '../../guide/ChannelLogo';
import { Badge } from '../../ui/Badge';
import { ProgressBar } from '../../ui/ProgressBar';
import { Txt } from '../../ui/Txt';

function SlotProgress({ player, slot, originMs }) {
  const positionSec = useStore(player.playhead, now =>
    Math.floor(now.positionSec),
  );
  return (
    <>
      <Txt variant="caption" compact>
        {formatTimeOfDay(slot.start)}
      </Txt>
      <View style={styles.fill}>
        <ProgressBar
          label="Programme"
          fraction={fractionAired(slot, originMs + positionSec * 1000)}
        />
      </View>
      <Txt variant="caption" compact>
        {formatTimeOfDay(slot.end)}
      </Txt>
    </>
  );
}

/** What a channel has in place of a seek bar. */
export function NowAndNext({ player, tuner }) {
  const { channel, slot, coming, originMs, isLive } = useStore(tuner);
  return (
    <View style={styles.block}>
      <View style={styles.row}>
        <ChannelLogo channel={channel} />
        <View style={styles.fill}>
          <Txt variant="itemName" numberOfLines={1} compact>
            {joinFacts(channel.number, channel.name)}
          </Txt>
          {coming.length > 0 && (
            <Txt variant="supporting" numberOfLines={1} compact>
              {describeNext(coming[0])}
            </Txt>
          )}
        </View>
        <View>
          <Badge
            label={isLive ? 'Live' : 'Behind live'}
            tone={isLive ? 'brand' : 'wash'}
          />
        </View>
      </View>
      <View style={styles.row}>
        {slot && (
          <SlotProgress player={player} slot={slot} originMs={originMs} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs, paddingHorizontal: space.md },
  row: {
    minHeight: space.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  fill: { flex: 1 },
});
