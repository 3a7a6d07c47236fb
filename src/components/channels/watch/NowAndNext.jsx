import { StyleSheet, View } from 'react-native';
import { joinFacts } from '../../../../contract/wording/formatText';
import { useServices } from '../../../hooks/useServices';
import { useStore } from '../../../hooks/useStore';
import { fractionAired } from '../../../lib/channelSlots';
import { space } from '../../../theme/tokens';
import { formatTimeOfDay } from '../../../utils/formatDate';
import { ChannelLogo } from '../../guide/ChannelLogo';
import { useIsNarrow } from '../../player/useIsNarrow';
import { Badge } from '../../ui/Badge';
import { ProgressBar } from '../../ui/ProgressBar';
import { Txt } from '../../ui/Txt';
import { nextLineOf } from './wording';

function SlotProgress({ player, slot, originMs }) {
  const positionSec = useStore(player.playhead, now =>
    Math.floor(now.positionSec),
  );
  return (
    <>
      <Txt variant="caption" numberOfLines={1} compact>
        {formatTimeOfDay(slot.start)}
      </Txt>
      <View style={styles.fill}>
        <ProgressBar
          label="Programme"
          fraction={fractionAired(slot, originMs + positionSec * 1000)}
        />
      </View>
      <Txt variant="caption" numberOfLines={1} compact>
        {formatTimeOfDay(slot.end)}
      </Txt>
    </>
  );
}

/**
 * What a channel has in place of a seek bar. The `actions` stand beside the
 * programme's progress, or under it on a narrow screen.
 */
export function NowAndNext({ player, tuner, actions }) {
  const tuned = useStore(tuner);
  const { channel, slot, originMs, isLive } = tuned;
  const nextLine = nextLineOf(tuned, useServices().session.serverNow());
  const isNarrow = useIsNarrow();
  return (
    <>
      <View style={styles.block}>
        <View style={styles.row}>
          <ChannelLogo channel={channel} />
          <View style={styles.fill}>
            <Txt variant="itemName" numberOfLines={1} compact>
              {joinFacts(channel.number, channel.name)}
            </Txt>
            {nextLine && (
              <Txt variant="supporting" numberOfLines={1} compact>
                {nextLine}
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
          {slot && !slot.isFiller && (
            <SlotProgress player={player} slot={slot} originMs={originMs} />
          )}
          {!isNarrow && actions}
        </View>
      </View>
      {isNarrow && actions}
    </>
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
