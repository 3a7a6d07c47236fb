import { StyleSheet } from 'react-native';
import { joinFacts } from '../../../contract/wording/formatText';
import { fetchProgrammes } from '../../api/live';
import { useServerView } from '../../hooks/useServerView';
import { timesOf } from '../../lib/channelSlots';
import { space } from '../../theme/tokens';
import { ChannelLogo } from '../guide/ChannelLogo';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';

/** What the guide says of one programme. */
export function ProgrammeSheet({ channel, slot }) {
  const { start: from, end: to } = slot;
  const view = useServerView(
    `programme:${channel.id}:${from}`,
    (client, signal) =>
      fetchProgrammes(client, channel.id, { from, to, signal }),
    { keep: false },
  );

  return (
    <Sheet
      title={slot.title}
      subtitle={joinFacts(channel.name, timesOf(slot))}
      leading={<ChannelLogo channel={channel} />}
    >
      {slot.caption && (
        <Txt variant="itemName" style={styles.episode}>
          {slot.caption}
        </Txt>
      )}
      <ViewStates view={view} padded>
        {({ slots }) => (
          <Txt color="textMuted">
            {slots[0]?.description ??
              'The guide says no more about this programme.'}
          </Txt>
        )}
      </ViewStates>
    </Sheet>
  );
}

const styles = StyleSheet.create({ episode: { marginBottom: space.xxs } });
