import Play from 'lucide-react-native/icons/play';
import { joinFacts } from '../../../contract/wording/formatText';
import { isOnAir } from '../../lib/channelSlots';
import { formatTimeOfDay } from '../../utils/formatDate';
import { MenuRow } from '../ui/MenuRow';
import { Sheet } from '../ui/Sheet';
import { SheetNote } from '../ui/SheetNote';
import { slotsToList } from './guideSlots';
import { useSlotClock } from './useSlotClock';

const MAX_ROWS = 60;

function SlotRow({ slot, nowMs, onOpen }) {
  const isOn = isOnAir(slot, nowMs);
  const when = isOn ? 'On now' : formatTimeOfDay(slot.start);
  return (
    <MenuRow
      icon={isOn && Play}
      iconFilled
      label={slot.title}
      reason={joinFacts(when, slot.isNew && 'New', slot.caption)}
      onPress={() => onOpen(slot, nowMs)}
    />
  );
}

/** A sheet's rows for slots that have a `title` and a `caption`. Each goes as it ends. */
export function SlotRows({ slots, onOpen }) {
  const nowMs = useSlotClock(slots);
  const listed = slotsToList(slots, nowMs);
  return (
    <>
      {listed.slice(0, MAX_ROWS).map(slot => (
        <SlotRow key={slot.start} slot={slot} nowMs={nowMs} onOpen={onOpen} />
      ))}
      {listed.length > MAX_ROWS && (
        <SheetNote>{`And ${listed.length - MAX_ROWS} more.`}</SheetNote>
      )}
    </>
  );
}

/** The short programmes that share a cell of the guide. */
export function SlotsSheet({ slots, onOpen, ...sheetProps }) {
  return (
    <Sheet {...sheetProps}>
      <SlotRows slots={slots} onOpen={onOpen} />
    </Sheet>
  );
}
