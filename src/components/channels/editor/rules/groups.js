import isEqual from 'lodash/isEqual';
import {
  groupsOf,
  LIST_RULES,
  MATCHING_ALL,
  namesWhatPlays,
} from '../../../../../contract/channelRules';
import { MAX_GROUPS } from '../../../../../contract/channels';
import { aboutKind } from '../../../../../contract/kinds';

export const hasRules = rules =>
  LIST_RULES.some(rule => rules[rule].length > 0) ||
  rules.yearFrom !== null ||
  rules.yearTo !== null;

export const hasRoomIn = groups => groups.length < MAX_GROUPS;

/**
 * The groups with `rules` in the place `at`, which may be just past the end. A
 * group with no rules is dropped, since it would add or leave out everything.
 */
export const withGroupAt = (groups, at, rules) => [
  ...groups.slice(0, at),
  ...(hasRules(rules) ? [rules] : []),
  ...groups.slice(at + 1),
];

/** The place of the group that has only this rule, or else the place for a new one. */
export function placeForRule(groups, rule) {
  const at = groups.findIndex(rules =>
    isEqual({ ...rules, [rule]: [] }, MATCHING_ALL),
  );
  return at === -1 ? groups.length : at;
}

export const seriesIdsIn = mix => [
  ...new Set(groupsOf(mix).flatMap(rules => rules.seriesIds)),
];

/** A mix's changed fields once it has these groups. A series that goes takes its settings along. */
export function mixWithGroups(mix, [rules, ...also]) {
  const remaining = seriesIdsIn({ rules, also });
  const goneIds = seriesIdsIn(mix).filter(id => !remaining.includes(id));
  const series = mix.series.filter(({ id }) => !goneIds.includes(id));
  return { rules, also, series };
}

const isEpisode = kind => aboutKind(kind).isEpisode;
const withoutSeries = rules => ({ ...rules, seriesIds: [] });

/**
 * A series holds only episodes, so a group with Friends and the kind Movies can't
 * play both. Whoever chose those means "Friends plus movies".
 */
function meansBoth(rules) {
  const { seriesIds, kinds } = rules;
  if (seriesIds.length === 0 || kinds.length === 0) {
    return false;
  }
  return namesWhatPlays(withoutSeries(rules))
    ? !kinds.some(isEpisode)
    : !kinds.every(isEpisode);
}

/** Genres, years and the like stay with the kinds. Who has seen what counts for both. */
function splitGroup(rules) {
  const { seriesIds, seenBy, unseenBy } = rules;
  const kinds = rules.kinds.filter(kind => !isEpisode(kind));
  return [
    { ...withoutSeries(rules), kinds },
    { ...MATCHING_ALL, seriesIds, seenBy, unseenBy },
  ];
}

/**
 * If one of a mix's groups asks for series and for other kinds: their `seriesIds`
 * and `kinds`, and the `changes` with which the mix plays both. Otherwise null.
 */
export function findClash(mix) {
  const groups = groupsOf(mix);
  const clashing = groups.find(meansBoth);
  if (!clashing || !hasRoomIn(mix.also)) {
    return null;
  }
  const parts = splitGroup(clashing);
  const split = groups.flatMap(rules => (rules === clashing ? parts : [rules]));
  return {
    seriesIds: clashing.seriesIds,
    kinds: parts[0].kinds,
    changes: mixWithGroups(mix, split),
  };
}
