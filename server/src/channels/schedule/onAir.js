import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { usesClock } from '../../../../contract/channels';
import { isPause, slotAt, slotsOf } from './runs';

// What is on, and still a next one for a viewer who joins as it ends.
export const SLOTS_ON_AIR = 3;

/** Every run holds a slot, but with a clock some hold only bumpers or a pause. */
export const runsOnAirOf = channel => (usesClock(channel) ? 12 : SLOTS_ON_AIR);

/** The slot at `fromMs`, the first few that have an item, and the next programme to start. */
export function slotsOnAir(runs, fromMs) {
  const first = (limit, wanted) => slotsOf(runs, { fromMs, limit, wanted });
  const slots = [
    slotAt(runs, fromMs),
    ...first(SLOTS_ON_AIR, entry => !isPause(entry)),
    first(2, entry => !entry.isFiller).find(slot => slot.startMs > fromMs),
  ];
  return sortBy(uniqBy(slots.filter(Boolean), 'startMs'), 'startMs');
}
