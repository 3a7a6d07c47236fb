import { z } from 'zod';
import { folderInSource, id } from './fields';
import { kindsWhere } from './kinds';

export const CHANNEL_KINDS = kindsWhere(kind => kind.playsInChannels);
const FILE_KINDS = kindsWhere(kind => kind.playsInChannels && kind.hasFiles);

// A rule may also name photos or RAW clips, and then matches none.
const RULE_KINDS = kindsWhere(kind => kind.playsInChannels || kind.isShot);

const MAX_CHOICES = 2000;
const YEAR_HINT = 'Enter a year, such as 1994.';

const listOf = choice =>
  z
    .array(choice)
    .max(MAX_CHOICES, `Choose at most ${MAX_CHOICES} of each.`)
    .nullable()
    .transform(list => list ?? []);

const label = z.string().trim().max(200);
const year = z.int(YEAR_HINT).min(0, YEAR_HINT).max(9999, YEAR_HINT).nullable();
const folder = z.object({ sourceId: id, path: folderInSource });

/** What these rules name adds up. With none of them, a group starts from the whole library. */
const PLAY_FROM = {
  seriesIds: listOf(id),
  folders: listOf(folder),
  itemIds: listOf(id),
  playlistIds: listOf(id),
  collections: listOf(label),
};

/** Each of these narrows it. `seenBy` and `unseenBy` hold the ids of profiles. */
const NARROW_BY = {
  kinds: listOf(z.enum(RULE_KINDS)),
  genres: listOf(label),
  moods: listOf(label),
  people: listOf(label),
  seenBy: listOf(id),
  unseenBy: listOf(id),
};

export const PLAY_FROM_RULES = Object.keys(PLAY_FROM);
export const LIST_RULES = [...PLAY_FROM_RULES, ...Object.keys(NARROW_BY)];

export const MATCHING_ALL = {
  ...Object.fromEntries(LIST_RULES.map(rule => [rule, []])),
  yearFrom: null,
  yearTo: null,
};

export const someRules = z
  .object({ ...PLAY_FROM, ...NARROW_BY, yearFrom: year, yearTo: year })
  .partial();

/** A group of rules, in which one that is left out matches everything. */
export const ruleGroup = someRules.transform(rules => ({
  ...MATCHING_ALL,
  ...rules,
}));

export const namesWhatPlays = rules =>
  PLAY_FROM_RULES.some(rule => rules[rule].length > 0);

/** Subscriptions need the internet, so they play only where a rule names them. */
export function kindsPlayedBy({ kinds, seriesIds, itemIds, playlistIds }) {
  if (kinds.length > 0) {
    return kinds;
  }
  const namesItems = seriesIds.length + itemIds.length + playlistIds.length > 0;
  return namesItems ? CHANNEL_KINDS : FILE_KINDS;
}

/** The groups of a mix, which is a channel's usual programme or one of its blocks. */
export const groupsOf = ({ rules, also }) => [rules, ...also];

/** The mixes that a channel takes programmes from. */
export const mixesOnAir = channel => [
  ...(channel.playsOnlyBlocks ? [] : [channel]),
  ...channel.blocks.filter(block => !block.isOffAir),
];

/** Every group that a channel plays from, its filler included. */
export const groupsOnAir = channel => [
  ...mixesOnAir(channel).flatMap(groupsOf),
  ...(channel.filler ? [channel.filler] : []),
];

/** Every group that a channel holds, whether or not anything plays from it. */
export const allGroupsOf = channel => [
  ...[channel, ...channel.blocks].flatMap(groupsOf),
  ...channel.without,
  ...(channel.filler ? [channel.filler] : []),
];

const withMixes = (channel, change) => ({
  ...change(channel),
  blocks: channel.blocks.map(change),
});

/** The channel with `change(rules)` in place of each of its groups. */
export const withGroups = (channel, change) => ({
  ...withMixes(channel, mix => ({
    ...mix,
    rules: change(mix.rules),
    also: mix.also.map(change),
  })),
  without: channel.without.map(change),
  filler: channel.filler && change(channel.filler),
});

/** The id of each item that a channel names. */
export const itemIdsIn = channel => [
  ...allGroupsOf(channel).flatMap(rules => [
    ...rules.seriesIds,
    ...rules.itemIds,
  ]),
  ...[channel, ...channel.blocks]
    .flatMap(mix => mix.series)
    .flatMap(series => [series.id, series.startWithId].filter(Boolean)),
];

/** The same, and the id of each source, playlist and profile that it names. */
export const idsIn = channel => [
  ...itemIdsIn(channel),
  ...allGroupsOf(channel).flatMap(rules => [
    ...rules.folders.map(({ sourceId }) => sourceId),
    ...rules.playlistIds,
    ...rules.seenBy,
    ...rules.unseenBy,
  ]),
];

/** The channel with `swap(id)` in place of each item's id. */
export function withItemIds(channel, swap) {
  const swapAll = ids => [...new Set(ids.map(swap))];
  const withRules = withGroups(channel, rules => ({
    ...rules,
    seriesIds: swapAll(rules.seriesIds),
    itemIds: swapAll(rules.itemIds),
  }));
  return withMixes(withRules, mix => ({
    ...mix,
    series: mix.series.map(series => ({
      ...series,
      id: swap(series.id),
      startWithId: series.startWithId && swap(series.startWithId),
    })),
  }));
}
