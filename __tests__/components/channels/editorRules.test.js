import { MATCHING_ALL } from '../../../contract/channelRules';
import { MAX_GROUPS } from '../../../contract/channels';
import { withWholeParts } from '../../../src/components/channels/editor/channelForm';
import {
  describeGroup,
  describeLeftOut,
  describeMix,
} from '../../../src/components/channels/editor/describeRules';
import { createLabels } from '../../../src/components/channels/editor/labels';
import {
  describeHidden,
  describeDayAndTime,
} from '../../../src/components/channels/editor/preview/describePreview';
import {
  findClash,
  mixWithGroups,
  placeForRule,
  withGroupAt,
} from '../../../src/components/channels/editor/rules/groups';
import { withSettings } from '../../../src/components/channels/editor/rules/seriesSettings';

const group = rules => ({ ...MATCHING_ALL, ...rules });
const mixOf = (rules, fields) => ({
  rules: group(rules),
  also: [],
  series: [],
  ...fields,
});

const labels = createLabels({
  names: { friends: 'Friends', ben: 'Ben', shelf: 'Movies' },
});
const FRIENDS = { seriesIds: ['friends'] };
const NINETIES = { kinds: ['movie'], yearFrom: 1990, yearTo: 1999 };
const HORROR = group({ genres: ['Horror'] });
const FOLDER = { sourceId: 'shelf', path: 'Pixar' };

describe('a series together with other kinds', () => {
  test('becomes two groups, and the years stay with the movies', () => {
    const { changes } = findClash(mixOf({ ...FRIENDS, ...NINETIES }));
    expect(changes).toMatchObject({
      rules: group(NINETIES),
      also: [group(FRIENDS)],
    });
  });

  test('does not bring in every other series when Episodes is chosen too', () => {
    const mix = mixOf({ ...FRIENDS, kinds: ['episode', 'movie'] });
    expect(findClash(mix).changes.rules.kinds).toEqual(['movie']);
  });

  test('stays free of spoilers in both groups', () => {
    const mix = mixOf({ ...FRIENDS, kinds: ['movie'], seenBy: ['ben'] });
    const { rules, also } = findClash(mix).changes;
    expect([rules.seenBy, also[0].seenBy]).toEqual([['ben'], ['ben']]);
  });

  test('is noticed in an added group too', () => {
    const also = [group({ ...FRIENDS, kinds: ['movie'] })];
    expect(findClash(mixOf(HORROR, { also })).changes.also).toEqual([
      group({ kinds: ['movie'] }),
      group(FRIENDS),
    ]);
  });

  test('is left alone when a folder can supply the other kinds', () => {
    const rules = {
      ...FRIENDS,
      folders: [FOLDER],
      kinds: ['episode', 'movie'],
    };
    expect(findClash(mixOf(rules))).toBeNull();
  });

  test('is left alone when there is no room for another group', () => {
    const also = Array(MAX_GROUPS).fill(HORROR);
    expect(findClash(mixOf({ ...FRIENDS, ...NINETIES }, { also }))).toBeNull();
  });
});

test('a series with only the kind Episodes raises no question', () => {
  expect(findClash(mixOf({ ...FRIENDS, kinds: ['episode'] }))).toBeNull();
});

test('a group that loses its last rule goes, rather than matching everything', () => {
  expect(withGroupAt([HORROR, group(FRIENDS)], 0, MATCHING_ALL)).toEqual([
    group(FRIENDS),
  ]);
});

test('a genre to leave out joins the other genres, but not a narrower group', () => {
  const oldHorror = { ...HORROR, yearTo: 1979 };
  expect(placeForRule([oldHorror, HORROR], 'genres')).toBe(1);
  expect(placeForRule([oldHorror], 'genres')).toBe(1);
});

test('a series that is removed takes only its own settings along', () => {
  const series = [
    { id: 'friends', startWithId: 'pilot', inARow: 1 },
    { id: 'matched by genre', startWithId: null, inARow: 2 },
  ];
  const mix = mixOf(FRIENDS, { series });
  expect(mixWithGroups(mix, [HORROR]).series).toEqual([series[1]]);
});

test('a series that is set back to the usual is no longer listed', () => {
  const series = withSettings([], 'friends', { inARow: 2 });
  expect(withSettings(series, 'friends', { inARow: 1 })).toEqual([]);
});

test('a change to one rule of the filler is sent with its other rules', () => {
  const filler = group({ folders: [FOLDER], genres: ['Comedy'] });
  const changes = { filler: { genres: ['Comedy'] } };
  expect(withWholeParts(changes, { filler })).toEqual({ filler });
});

test.each([
  [{}, 'The whole library'],
  [NINETIES, 'Movies · 1990 to 1999'],
  [{ ...FRIENDS, seenBy: ['ben'] }, 'Friends · Seen by Ben'],
  [
    { folders: [FOLDER], unseenBy: ['ben'] },
    'Movies/Pixar · Not yet seen by Ben',
  ],
  [{ moods: ['Cosy'], people: ['Meg Ryan'] }, 'Cosy · With Meg Ryan'],
  [{ genres: ['A', 'B', 'C', 'D', 'E'] }, 'A, B, C and 2 more'],
  [{ playlistIds: ['deleted'] }, 'No longer there'],
])('the rules %j read as "%s"', (rules, words) => {
  expect(describeGroup(group(rules), labels)).toBe(words);
});

test('groups that add up are joined by "plus"', () => {
  const mix = mixOf(NINETIES, { also: [group(FRIENDS)] });
  expect(describeMix(mix, labels)).toBe('Movies · 1990 to 1999, plus Friends');
});

test('the strictest age limit shows in the summary of what is left out', () => {
  expect(describeLeftOut({ without: [HORROR], maxAge: 0 }, labels)).toBe(
    'Horror · Age limit: little ones',
  );
});

test('profiles that are shut out by one title share a sentence', () => {
  const hidden = ['Ada', 'Ben', 'Pip'].map(name => ({
    name,
    because: 'Se7en',
  }));
  expect(describeHidden(hidden)).toBe(
    'Hidden from Ada, Ben and Pip, because of Se7en',
  );
});

test('a programme on another day is previewed with its weekday', () => {
  const monday = new Date(2027, 0, 11, 12);
  const friday = new Date(2027, 0, 15, 20);
  expect(describeDayAndTime({ start: friday }, monday)).toMatch(/^Friday /);
});
