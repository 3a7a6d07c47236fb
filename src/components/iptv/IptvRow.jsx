import { StyleSheet } from 'react-native';
import { joinFacts, joinSpoken } from '../../../contract/wording/formatText';
import { describeNext, fractionAired } from '../../lib/channelSlots';
import { NO_LISTING, nowAndNext } from '../../live/listings';
import { space } from '../../theme/tokens';
import { ItemRow } from '../items/ItemRow';
import { ProgressBar } from '../ui/ProgressBar';
import { Txt } from '../ui/Txt';

const LOGO_WIDTH = 60;

export function IptvRow({ channel, nowMs, onPress }) {
  const { slot, coming } = nowAndNext(channel.slots, nowMs);
  const next = coming[0] && describeNext(coming[0]);
  const spoken = joinSpoken(slot && `now ${slot.title}`, next);

  return (
    <ItemRow
      item={{ ...channel, caption: spoken }}
      artworkWidth={LOGO_WIDTH}
      name={joinFacts(channel.number, channel.name)}
      caption={slot?.title ?? NO_LISTING}
      onPress={onPress}
      style={styles.row}
    >
      {slot && (
        <ProgressBar fraction={fractionAired(slot, nowMs)} style={styles.bar} />
      )}
      {next && (
        <Txt variant="caption" color="textHint" numberOfLines={1}>
          {next}
        </Txt>
      )}
    </ItemRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xxs },
  bar: { marginVertical: space.xxs },
});
