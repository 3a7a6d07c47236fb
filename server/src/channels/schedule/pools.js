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

/**
 * Sorts `items` into a channel's pools, by their ids. An item's `marks` has a '1' at the
 * place of each of `poolRulesOf(channel)` that matches it. `playlists` has the item ids
 * of those that the rules name.
 */
export function poolsOf(channel, items, playlists) {
  const poolRules = poolRulesOf(channel);
  // A folder of bumpers is no part of "everything", unless a mix has nothing else.
  const hasOwnFiller = channel.filler && namesWhatPlays(channel.filler);
  const isProgramme = item => item.marks.at(-1) === '0';

  function poolOf({ groups, order }, at) {
    const matched = items.filter(item => item.marks[at] === '1');
    const programmes = hasOwnFiller ? matched.filter(isProgramme) : [];
    const pool = programmes.length > 0 ? programmes : matched;
    return order === 'sequential'
      ? withPicksFirst(pool, groups, playlists)
      : pool;
  }

  return Object.fromEntries(
    poolRules.map((rules, at) => [rules.id, poolOf(rules, at)]),
  );
}
