import { joinFacts } from '../../../contract/wording/formatText';
import { formatTimeOfDay } from '../../utils/formatDate';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';

/** A sheet's rows for slots that have a `title` and a `caption`. */
export function SlotRows({ slots, onOpen }) {
  return slots.map(slot => (
    <MenuRow
      key={slot.start}
      label={slot.title}
      reason={joinFacts(formatTimeOfDay(slot.start), slot.caption)}
      onPress={() => onOpen(slot)}
    />
  ));
}

/** The short programmes that share a cell of the guide. */
export function SlotsSheet({ slots, onOpen, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <SlotRows slots={slots} onOpen={onOpen} />
    </Sheet>
  );
}
