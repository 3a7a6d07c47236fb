import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import { History } from './history';
import { Picker } from './picker';
import { restFor } from './shuffled';
import { MINUTE_MS } from './time';

// A week of short clips has too many slots to store, so a few rounds of them play in a loop.

const LOOPED_UNDER_MS = 2 * MINUTE_MS;
// A loop holds a tenth of what it plays, within these counts.
const LOOP_SIZE = { least: 50, most: 1000 };

/**
 * The parts of a round, each of which is put in order by itself. A shuffle keeps
 * the third that it played last at the end, so that nothing comes back early.
 */
function partsOf({ mix: { pool, order }, round }) {
  if (order !== 'shuffle') {
    return [pool];
  }
  const latestFirst = sortBy(pool, item => round.log.playsSince(item.id));
  const rest = restFor(pool);
  return [latestFirst.slice(rest), latestFirst.slice(0, rest)];
}

/**
 * The items of some whole rounds, to play in a loop for `roomMs` after `picker` has ended
 * a round. There are none if it is not worth it. `turnMsOf(item)` is the time that one takes.
 */
export function itemsToLoop(picker, { roomMs, turnMsOf, random }) {
  const { mix } = picker;
  const meanMs = meanBy(mix.pool, turnMsOf);
  const playCount = roomMs / meanMs;
  const size = clamp(playCount / 10, LOOP_SIZE.least, LOOP_SIZE.most);
  const roundCount = Math.ceil(size / mix.pool.length);
  if (meanMs >= LOOPED_UNDER_MS || playCount < roundCount * mix.pool.length) {
    return [];
  }
  const pickers = partsOf(picker).map(
    pool => new Picker({ ...mix, pool }, new History(), random),
  );
  const roundOf = part => part.mix.pool.map(() => part.take(() => true).item);
  return times(roundCount, () => pickers.map(roundOf)).flat(2);
}
