import { timesOf } from '../../lib/channelSlots';
import { asListed } from '../guide/guideSlots';
import { SlotRows } from '../guide/SlotsSheet';
import { useGroupMembers } from '../guide/useGroupMembers';
import { Sheet } from '../ui/Sheet';
import { ViewStates } from '../ui/ViewStates';

/** Lists the short items that the guide shows as one group. */
export function ShortItemsSheet({ channel, group, onOpen }) {
  const members = useGroupMembers(channel, group);
  return (
    <Sheet title={channel.name} subtitle={timesOf(group)}>
      <ViewStates view={members} padded>
        {({ slots }) => (
          <SlotRows slots={slots.map(asListed)} onOpen={onOpen} />
        )}
      </ViewStates>
    </Sheet>
  );
}
