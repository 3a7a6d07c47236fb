import dayjs from 'dayjs';
import { JOIN_NEXT_UNDER_MS } from '../../contract/channels';
import { formatEpisode, joinFacts } from '../../contract/wording/formatText';
import { clamp } from '../utils/clamp';
import {
  formatDate,
  formatTimeOfDay,
  formatWeekday,
} from '../utils/formatDate';

const DAYS_IN_WEEK = 7;

export const msLeftOf = (slot, atMs) => dayjs(slot.end).diff(atMs);

export const msUntil = (slot, atMs) => dayjs(slot.start).diff(atMs);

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

/** A listed channel's slots without its bumpers. */
export const programmesOf = ({ slots = [], upNext }) =>
  [...slots, upNext].filter(slot => slot && !slot.isFiller);

/** The programme that is on a listed channel, or null during a bumper or a pause. */
export const programmeOn = (channel, atMs) =>
  programmesOf(channel).find(slot => isOnAir(slot, atMs)) ?? null;

/** The next programme to start on a listed channel, or null if it names none. */
export const programmeAfter = (channel, atMs) =>
  programmesOf(channel).find(slot => msInto(slot, atMs) < 0) ?? null;

/** A channel that was listed as off the air stays so until its first slot starts. */
export const isOffAirAt = ({ isOffAir, slots = [] }, atMs) =>
  Boolean(isOffAir) && slots.every(slot => msInto(slot, atMs) < 0);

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

/** "tomorrow", "Saturday" or a date, and null for today. */
function dayOf(time, nowMs) {
  const today = dayjs(nowMs).startOf('day');
  const days = dayjs(time).startOf('day').diff(today, 'day');
  if (days <= 1) {
    return days === 1 ? 'tomorrow' : null;
  }
  return days < DAYS_IN_WEEK ? formatWeekday(time) : formatDate(time);
}

/** "at 8:00 PM", "tomorrow at 7:00 AM" or "on Saturday at 7:00 AM". */
export function describeStart({ start }, nowMs) {
  const day = dayOf(start, nowMs);
  const at = `at ${formatTimeOfDay(start)}`;
  if (!day) {
    return at;
  }
  return day === 'tomorrow' ? `${day} ${at}` : `on ${day} ${at}`;
}

/** "until 8:00 PM" or "until Saturday at 7:00 AM". */
export function describeUntil(end, nowMs) {
  const day = dayOf(end, nowMs);
  const time = formatTimeOfDay(end);
  return day ? `until ${day} at ${time}` : `until ${time}`;
}

export const describeOffAir = (nextSlot, nowMs) =>
  `Off air ${describeUntil(nextSlot.start, nowMs)}`;

/** "Next at 9:00 PM · Night Ferry · S2 E4". Given `nowMs`, it names any other day. */
export function describeNext(slot, nowMs = slot.start) {
  const { title, caption } = describeSlot(slot);
  return joinFacts(`Next ${describeStart(slot, nowMs)}`, title, caption);
}
