import isEqual from 'lodash/isEqual';
import { USUAL } from './rounds';

// A plan is what the schedule's functions know of a channel:
//   usual      the mix that plays outside the blocks, or null if it is off the air then
//   blocks     the mixes that have times
//   mixes      every mix that keeps its place, on the air or not
//   programmes each item of those mixes, once
//   filler     the pool of bumpers
//   timeZone, startEveryMinutes, nowMs, and a `seed` for what is left to chance
//
// A mix is `{ id, pool, order, series }`. Its pool is its items in sequence, each
// `{ id, kind, parentId, lengthMs, isRecent?, isHandPicked? }`.

/** A mix has the id of its block, or else `USUAL`. */
export const mixesOf = channel => [
  { ...channel, id: USUAL, isOffAir: channel.playsOnlyBlocks },
  ...channel.blocks,
];

export const isOnAir = mix => !mix.isOffAir;

const startIdsOf = mix =>
  mix?.order === 'sequential'
    ? mix.series.map(series => series.startWithId).filter(Boolean)
    : [];

/** What an edit changes in the place that a mix has reached. */
function changesTo(mix, before) {
  const earlierIds = startIdsOf(before);
  return {
    // What a shuffle has played would leave holes in a series.
    startsAfresh: mix.order === 'sequential' && before?.order !== mix.order,
    startWithIds: startIdsOf(mix).filter(id => !earlierIds.includes(id)),
  };
}

/**
 * The plan for a `channel`, which was `before` until now if this is an edit. `pools` has
 * a pool for each mix that is on the air, by its id, and one under `filler`.
 */
export function planOf(channel, { pools, nowMs, seed, before }) {
  const earlier = before ? mixesOf(before) : [];
  const mixes = mixesOf(channel).map(mix => ({
    ...mix,
    ...changesTo(
      mix,
      earlier.find(({ id }) => id === mix.id),
    ),
    pool: pools[mix.id] ?? [],
  }));
  const [usual, ...blocks] = mixes;
  const { isParked, timeZone, startEveryMinutes } = channel;
  return {
    usual: isParked || usual.isOffAir ? null : usual,
    blocks: isParked ? [] : blocks,
    mixes,
    programmes: pools.programmes ?? [],
    filler: pools.filler ?? [],
    timeZone,
    startEveryMinutes,
    nowMs,
    seed,
  };
}

/** Whether a channel that should be playing has no programme left at all. */
export const hasNothingToPlay = ({ usual, blocks, mixes }) =>
  (usual !== null || blocks.length > 0) &&
  mixes.every(mix => mix.pool.length === 0);

const hasSameRules = (one, other) => isEqual(one.rules, other.rules);
const hasSameStart = (one, other) =>
  one.from === other.from && isEqual(one.days, other.days);

// The ways to recognise a block, with the surest first.
const LIKENESSES = [
  (one, other) => hasSameRules(one, other) && hasSameStart(one, other),
  hasSameRules,
  hasSameStart,
];

/**
 * Gives each block an id, under which it keeps its place. One that comes without takes
 * that of an `earlier` block with the same rules or start, or else one from `newId()`.
 */
export function withBlockIds(blocks, earlier, newId) {
  const ids = blocks
    .map(block => block.id)
    .map((id, at, given) => (given.indexOf(id) === at ? id : undefined));
  for (const isAlike of LIKENESSES) {
    blocks.forEach((block, at) => {
      const isItsOwn = other =>
        !ids.includes(other.id) && isAlike(block, other);
      ids[at] ??= earlier.find(isItsOwn)?.id;
    });
  }
  return blocks.map((block, at) => ({ ...block, id: ids[at] ?? newId() }));
}
