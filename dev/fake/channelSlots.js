import { presentItem } from './present';

// A channel's table holds slots in order. One with no `item` is a pause, and so is a gap.

export const TABLE_MS = 26 * 60 * 60_000;
const SLOTS_ON_AIR = 3;
const SHORT_BREAK_MS = 11 * 60_000;

const isoOf = ms => new Date(ms).toISOString();

/** One slot of `item`. Its `flags` are such as `isFiller` and `isNew`. */
export function slotOf(item, startMs, flags = {}) {
  const { id: itemId, title, seriesTitle, season, episode } = item;
  return {
    itemId,
    title,
    seriesTitle,
    season,
    episode,
    start: isoOf(startMs),
    end: isoOf(startMs + item.durationSec * 1000),
    item,
    ...flags,
  };
}

export const pauseOf = (startMs, endMs, { isOffAir } = {}) => ({
  itemId: null,
  title: isOffAir ? 'Off air' : 'Break',
  start: isoOf(startMs),
  end: isoOf(endMs),
  isFiller: true,
  isOffAir,
});

/** A table of slots that plays `items` in turn from `fromMs`, for a good day. */
export function slotsPlaying(items, fromMs) {
  const slots = [];
  for (let atMs = fromMs; items.length > 0 && atMs < fromMs + TABLE_MS; ) {
    slots.push(slotOf(items[slots.length % items.length], atMs));
    atMs = Date.parse(slots.at(-1).end);
  }
  return slots;
}

export const asListed = ({ item, ...slot }) => ({ ...slot, kind: item?.kind });

const withPauses = slots =>
  slots.flatMap((slot, at) => {
    const lastEnd = slots[at - 1]?.end ?? slot.start;
    return lastEnd < slot.start
      ? [pauseOf(Date.parse(lastEnd), Date.parse(slot.start)), slot]
      : [slot];
  });

const slotsFrom = (slots, from) =>
  slots.filter(({ end }) => new Date(end) > new Date(from));

/** Every slot that touches a window, pauses too. */
export const slotsBetween = ({ slots }, from, to) =>
  slotsFrom(withPauses(slots), from)
    .filter(({ start }) => new Date(start) < new Date(to))
    .map(asListed);

const isBreak = slot => slot?.isFiller && !slot.isOffAir;
const isShort = ({ start, end }) =>
  Date.parse(end) - Date.parse(start) < SHORT_BREAK_MS;

function joinWhere(slots, belong) {
  const joined = [];
  for (const slot of slots) {
    const isJoined = joined.length > 0 && belong(joined.at(-1), slot);
    joined.push(isJoined ? { ...joined.pop(), end: slot.end } : slot);
  }
  return joined;
}

/** Bumpers have no cells, and a short break counts with the cell before it. */
export function cellsOf(slots) {
  const asPause = ({ start, end }) =>
    pauseOf(Date.parse(start), Date.parse(end));
  const breaks = joinWhere(
    slots.map(slot => (isBreak(slot) ? asPause(slot) : slot)),
    (last, slot) => isBreak(last) && isBreak(slot),
  );
  return joinWhere(breaks, (_, slot) => isBreak(slot) && isShort(slot));
}

/** A channel's `slots`, `upNext` and `isOffAir` at the time `from`. */
export function onAirOf(state, profile, channel, from) {
  const coming = channel.isParked ? [] : slotsFrom(channel.slots, from);
  const playing = coming.filter(slot => slot.item);
  const hasBegun = slot => new Date(slot.start) <= new Date(from);
  const next = playing.find(slot => !slot.isFiller && !hasBegun(slot));
  const present = slot => ({
    ...asListed(slot),
    item: presentItem(state, profile, slot.item),
  });
  return {
    slots: playing.slice(0, SLOTS_ON_AIR).map(present),
    upNext: playing.indexOf(next) >= SLOTS_ON_AIR ? present(next) : undefined,
    isOffAir: channel.isParked || coming.find(hasBegun)?.isOffAir,
  };
}
