import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { groupsOf, namesWhatPlays } from '../../../../contract/channelRules';
import { isOnAir, mixesOf } from './plan';

const FILLER = 'filler';

/** `{ id, groups, order }` for each pool that a channel draws on. */
export const poolRulesOf = channel => [
  ...mixesOf(channel)
    .filter(isOnAir)
    .map(mix => ({ id: mix.id, groups: groupsOf(mix), order: mix.order })),
  ...(channel.filler ? [{ id: FILLER, groups: [channel.filler] }] : []),
];

/** What was picked by hand comes first, as it was picked. An album stays together. */
function withPicksFirst(pool, groups, playlists) {
  const pickedIds = groups.flatMap(rules => [
    ...rules.itemIds,
    ...rules.playlistIds.flatMap(id => playlists[id] ?? []),
  ]);
  if (pickedIds.length === 0) {
    return pool;
  }
  const places = new Map([...new Set(pickedIds)].map((id, at) => [id, at]));
  const placeOf = item => places.get(item.id) ?? places.get(item.parentId);
  const [rest, picked] = partition(pool, item => placeOf(item) === undefined);
  return sortBy(picked, placeOf)
    .map(item => ({ ...item, isHandPicked: true }))
    .concat(rest);
}

/** JavaScript's operators for bits stop at 32, and a channel can have more pools than that. */
function hasMark(at) {
  const bit = 2 ** at;
  return item => Math.floor(item.marks / bit) % 2 === 1;
}

/** A test of an item for each pool. A folder of bumpers is no part of "everything", unless a mix has nothing else. */
function testsOf(channel, items, absentItems) {
  const tests = poolRulesOf(channel).map((_, at) => hasMark(at));
  if (!channel.filler || !namesWhatPlays(channel.filler)) {
    return tests;
  }
  const isBumper = tests.at(-1);
  return tests.map(isMatched => {
    const isProgramme = item => isMatched(item) && !isBumper(item);
    const hasOthers = items.some(isProgramme) || absentItems.some(isProgramme);
    return hasOthers ? isProgramme : isMatched;
  });
}

/**
 * Sorts `items` into a channel's pools, by their ids, and gives all but the filler as
 * `programmes` too. An item's `marks` has a bit for each of `poolRulesOf(channel)` that
 * matches it. `playlists` has the item ids of those that the rules name, and `absentItems`
 * are the matches that can't play now.
 */
export function poolsOf(channel, items, playlists, absentItems = []) {
  const tests = testsOf(channel, items, absentItems);
  const pools = poolRulesOf(channel).map(({ id, groups, order }, at) => {
    const pool = items.filter(tests[at]);
    const isInOrder = order === 'sequential';
    return [id, isInOrder ? withPicksFirst(pool, groups, playlists) : pool];
  });
  const ofMixes = channel.filler ? tests.slice(0, -1) : tests;
  return {
    ...Object.fromEntries(pools),
    programmes: items.filter(item => ofMixes.some(test => test(item))),
  };
}
