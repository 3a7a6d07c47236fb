import { isOnAir, slotsFrom } from '../lib/channelSlots';

export const NO_LISTING = 'No programme information';

/** `{ slot, coming }`. A provider's guide has gaps, in which `slot` is null. */
export function nowAndNext(slots, nowMs) {
  const left = slotsFrom(slots, nowMs);
  const slot = left.find(one => isOnAir(one, nowMs)) ?? null;
  return { slot, coming: left.filter(one => one !== slot) };
}

/** A channel that the guide does not know still gets a cell to tap. */
export function guideRowOf(channel, { fromMs, toMs }) {
  const wholeSpan = {
    start: fromMs,
    end: toMs,
    title: channel.name,
    caption: NO_LISTING,
  };
  return channel.slots.length > 0
    ? channel
    : { ...channel, slots: [wholeSpan] };
}

/** A lineup is `{ group }`, `{ favorites: true }`, or `{}` for every channel, with any `sort`. */
export const nameOfLineup = ({ group, favorites }) =>
  group ?? (favorites ? 'Favorites' : 'All channels');
