import dayjs from 'dayjs';
import { JOIN_NEXT_UNDER_MS } from '../../contract/channels';
import { formatEpisode, joinFacts } from '../../contract/wording/formatText';
import { clamp } from '../utils/clamp';
import { formatTimeOfDay } from '../utils/formatDate';

export const msLeftOf = (slot, atMs) => dayjs(slot.end).diff(atMs);

const msInto = (slot, atMs) => dayjs(atMs).diff(slot.start);

export const isOnAir = (slot, atMs) =>
  msInto(slot, atMs) >= 0 && msLeftOf(slot, atMs) > 0;

export const isNearlyOver = (slot, atMs) =>
  msLeftOf(slot, atMs) < JOIN_NEXT_UNDER_MS;

export const fractionAired = (slot, atMs) =>
  clamp(msInto(slot, atMs) / msInto(slot, slot.end), 0, 1);

/** The slots that have yet to end. */
export const slotsFrom = (slots, atMs) =>
  slots.filter(slot => msLeftOf(slot, atMs) > 0);

/**
 * Where a viewer joins a channel: `{ slot, offsetSec, coming }`, with the slots
 * that follow, or null if nothing is on.
 */
export function joinPoint(slots, nowMs) {
  const left = slotsFrom(slots, nowMs);
  const takesNext = left.length > 1 && isNearlyOver(left[0], nowMs);
  const [slot, ...coming] = takesNext ? left.slice(1) : left;
  if (!slot) {
    return null;
  }
  // An item that is shorter than its slot repeats.
  const intoSec = Math.max(0, msInto(slot, nowMs) / 1000);
  return { slot, coming, offsetSec: intoSec % slot.item.durationSec };
}

/** A slot's `{ title, caption }`. As in a television guide, the series leads. */
export function describeSlot(slot) {
  const title = slot.seriesTitle ?? slot.title;
  const caption = slot.count
    ? `and ${slot.count - 1} more`
    : joinFacts(
        formatEpisode(slot),
        slot.seriesTitle && slot.title,
        slot.artist,
      );
  return { title, caption };
}

export const withDescription = slot => ({ ...slot, ...describeSlot(slot) });

/** "8:30 PM to 9:00 PM". */
export const timesOf = ({ start, end }) =>
  `${formatTimeOfDay(start)} to ${formatTimeOfDay(end)}`;

/** "Next at 9:00 PM · Night Ferry · S2 E4 · Slack Water". */
export function describeNext(slot) {
  const { title, caption } = describeSlot(slot);
  return joinFacts(`Next at ${formatTimeOfDay(slot.start)}`, title, caption);
}
