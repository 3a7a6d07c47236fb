import dayjs from 'dayjs';
import {
  describeUntil,
  isOnAir,
  slotsFrom,
  timesOf,
  withDescription,
} from '../../lib/channelSlots';
import { formatTimeOfDay } from '../../utils/formatDate';

/** A gap has nothing to open, but while it is on, it tunes in. */
export const canOpen = (slot, nowMs) => !slot.isFiller || isOnAir(slot, nowMs);

/** "until 8:00 PM", or "until Saturday at 7:00 AM" for a gap that is seen on an earlier day. */
export function untilOf(gap, nowMs, shownFromMs = nowMs) {
  const seenMs = Math.max(dayjs(gap.start).valueOf(), nowMs, shownFromMs);
  return dayjs(gap.end).isSame(seenMs, 'day')
    ? `until ${formatTimeOfDay(gap.end)}`
    : describeUntil(gap.end, nowMs);
}

/** "11:00 PM until tomorrow at 6:00 AM". */
const describeGap = (gap, nowMs) =>
  isOnAir(gap, nowMs)
    ? untilOf(gap, nowMs)
    : `${formatTimeOfDay(gap.start)} ${untilOf(gap, nowMs)}`;

/** What a list says under a slot's title. */
export const factsOf = (slot, nowMs) => [
  slot.isNew && 'New',
  slot.caption,
  slot.isOffAir ? describeGap(slot, nowMs) : timesOf(slot),
];

/** The slots that a sheet lists: only what is still to end, once they have begun. */
export function slotsToList(slots, nowMs) {
  const left = slotsFrom(slots, nowMs);
  return (left.length > 0 ? left : slots).filter(slot => canOpen(slot, nowMs));
}

/** A slot with its `title` and `caption`. A bumper is only ever a break. */
export const asListed = slot =>
  slot.isFiller && !slot.isOffAir
    ? { ...slot, title: 'Break', caption: '' }
    : withDescription(slot);
