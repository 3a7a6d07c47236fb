import { groupsOf, PLAY_FROM_RULES } from '../../../../contract/channelRules';
import { aboutKind } from '../../../../contract/kinds';
import { describeAgeLimit } from '../../../../contract/wording/describeLimits';
import { joinFacts } from '../../../../contract/wording/formatText';

const MOST_NAMED = 3;

export const RULE_TITLES = {
  seriesIds: 'Series',
  folders: 'Folders',
  itemIds: 'Single items',
  playlistIds: 'Playlists',
  collections: 'Collections',
  genres: 'Genres',
  moods: 'Moods',
  people: 'People',
  seenBy: 'Seen by',
  unseenBy: 'Not yet seen by',
};

export const headingOfKind = kind =>
  kind === 'track' ? 'Music' : aboutKind(kind).heading;

/** "Alien, Heat, Se7en and 4 more". */
function listNames(names) {
  const moreCount = names.length - MOST_NAMED;
  return moreCount > 1
    ? `${names.slice(0, MOST_NAMED).join(', ')} and ${moreCount} more`
    : names.join(', ');
}

/** What a group has chosen for the rules in `ruleNames`. */
export const describeChoices = (rules, ruleNames, labels) =>
  listNames(
    ruleNames.flatMap(rule => rules[rule].map(value => labels.of(rule, value))),
  );

export const describeKinds = ({ kinds }) => kinds.map(headingOfKind).join(', ');

export function describeYears({ yearFrom, yearTo }) {
  if (yearFrom === null) {
    return yearTo === null ? '' : `Up to ${yearTo}`;
  }
  return yearTo === null ? `From ${yearFrom}` : `${yearFrom} to ${yearTo}`;
}

/** "Movies · Comedy · 1990 to 1999 · Seen by Ben". */
export function describeGroup(rules, labels) {
  const chosen = (...ruleNames) => describeChoices(rules, ruleNames, labels);
  const after = (lead, rule) => chosen(rule) && `${lead} ${chosen(rule)}`;
  const facts = joinFacts(
    chosen(...PLAY_FROM_RULES),
    describeKinds(rules),
    chosen('genres'),
    chosen('moods'),
    describeYears(rules),
    after('With', 'people'),
    after(RULE_TITLES.seenBy, 'seenBy'),
    after(RULE_TITLES.unseenBy, 'unseenBy'),
  );
  return facts || 'The whole library';
}

/** "Movies · 1990 to 1999, plus Friends". */
export const describeMix = (mix, labels) =>
  groupsOf(mix)
    .map(rules => describeGroup(rules, labels))
    .join(', plus ');

/** "Horror; Se7en · Age limit: up to age 12". */
export function describeLeftOut({ without, maxAge }, labels) {
  const facts = joinFacts(
    without.map(rules => describeGroup(rules, labels)).join('; '),
    maxAge !== null && `Age limit: ${describeAgeLimit(maxAge).toLowerCase()}`,
  );
  return facts || 'Nothing';
}

/** The question and its reason for what `findClash` found. */
export function describeClash(clash, labels) {
  const series = describeChoices(clash, ['seriesIds'], labels);
  const kinds = describeKinds(clash).toLowerCase();
  return {
    title: `${series} plus ${kinds}?`,
    message:
      'A series has only episodes. To play both, it moves to “Also play”.',
    confirmLabel: 'Play both',
  };
}

export const describeInARow = count =>
  count > 2 ? `${count} in a row` : 'Two in a row';
