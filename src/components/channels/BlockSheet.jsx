import { fetchChannelGuide } from '../../api/channels';
import { useServerView } from '../../hooks/useServerView';
import { describeSlot, timesOf } from '../../lib/channelSlots';
import { MenuRow } from '../../overlays/MenuRow';
import { formatTimeOfDay } from '../../utils/formatDate';
import { joinFacts } from '../../utils/formatText';
import { Sheet } from '../ui/Sheet';
import { Txt } from '../ui/Txt';
import { ViewStates } from '../ui/ViewStates';

const MAX_ROWS = 60;

function SlotRow({ slot, onOpen }) {
  const { title, caption } = describeSlot(slot);
  return (
    <MenuRow
      label={title}
      reason={joinFacts(formatTimeOfDay(slot.start), caption)}
      onPress={() => onOpen(slot)}
    />
  );
}

/** The short items that the guide shows as one block. */
export function BlockSheet({ channel, block, onOpen }) {
  const { start: from, end: to, count } = block;
  const guide = useServerView(
    `channels:block:${channel.id}:${from}`,
    (client, signal) =>
      fetchChannelGuide(client, channel.id, { from, to, signal }),
    { keep: false },
  );

  return (
    <Sheet title={channel.name} subtitle={timesOf(block)}>
      <ViewStates view={guide} padded>
        {({ slots }) =>
          slots
            .slice(0, MAX_ROWS)
            .map(slot => (
              <SlotRow key={slot.start} slot={slot} onOpen={onOpen} />
            ))
        }
      </ViewStates>
      {guide.data && count > MAX_ROWS && (
        <Txt variant="supporting" color="textMuted">
          {`and ${count - MAX_ROWS} more`}
        </Txt>
      )}
    </Sheet>
  );
}
