import { fetchChannelGuide } from '../../api/channels';
import { useServerView } from '../../hooks/useServerView';
import { timesOf, withDescription } from '../../lib/channelSlots';
import { SlotRows } from '../guide/SlotsSheet';
import { Sheet } from '../ui/Sheet';
import { SheetNote } from '../ui/SheetNote';
import { ViewStates } from '../ui/ViewStates';

const MAX_ROWS = 60;

/** Lists the short items that the guide shows as one block. */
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
        {({ slots }) => (
          <SlotRows
            slots={slots.slice(0, MAX_ROWS).map(withDescription)}
            onOpen={onOpen}
          />
        )}
      </ViewStates>
      {guide.data && count > MAX_ROWS && (
        <SheetNote>{`And ${count - MAX_ROWS} more.`}</SheetNote>
      )}
    </Sheet>
  );
}
