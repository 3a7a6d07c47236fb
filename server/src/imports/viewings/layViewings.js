import compact from 'lodash/compact';
import difference from 'lodash/difference';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { progressAfter } from '../../../../contract/progressAfter';

// A profile's progress in an item is its own progress, with the viewings of every
// import laid over it. They count as acts that were done offline, so the later one wins.

const played = (at, fields) => ({
  type: 'played',
  updatedAt: new Date(at),
  ...fields,
});

const actsOf = ({ watchedAt, place }) =>
  compact([
    watchedAt && played(watchedAt, { positionSec: 0, finished: true }),
    place &&
      played(place.at, { positionSec: place.positionSec, finished: false }),
  ]);

/** Laying a viewing a second time changes nothing. */
export const withViewings = (progress, viewings, nowMs) =>
  sortBy(viewings.flatMap(actsOf), 'updatedAt').reduce(
    (laid, act) => progressAfter(laid, act, nowMs),
    progress,
  );

const playsOf = viewings => uniq(viewings.flatMap(viewing => viewing.plays));

const favoritedAtOf = viewings =>
  min(compact(viewings.map(viewing => viewing.favoritedAt))) ?? null;

/**
 * How History and Favorites differ between two lists of viewings. Only this is
 * written, so what the viewer has removed here is not brought a second time.
 */
export const listChanges = (before, after) => ({
  addedPlays: difference(playsOf(after), playsOf(before)),
  removedPlays: difference(playsOf(before), playsOf(after)),
  favoritedBefore: favoritedAtOf(before),
  favoritedAfter: favoritedAtOf(after),
});
