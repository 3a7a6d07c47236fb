import { NO_LIMITS } from '../../contract/profiles';
import {
  canBeTicked,
  describeSeen,
  remarkOn,
  toggled,
} from '../../src/components/profiles/picks/pickRules';

const SIX = { ...NO_LIMITS, ageLimit: 6 };
const TICKED_UNRATED = { isAllowed: true, upToAge: 0 };
const UNTICKED = { isAllowed: false, upToAge: 0 };

const seriesRated = (minAge, more) => ({
  id: 'otters',
  kind: 'series',
  minAge,
  minAges: [minAge],
  pick: null,
  ...more,
});

test('two taps on a title leave nothing to save', () => {
  const title = seriesRated(null);
  expect(toggled(title, toggled(title, SIX))).toEqual(SIX);
});

test.each([
  ['tick', seriesRated(0, { pick: TICKED_UNRATED })],
  ['untick', seriesRated(13, { pick: UNTICKED })],
])('two taps keep a saved %s that the age limit agrees with', (_, title) => {
  expect(toggled(title, toggled(title, SIX))).toEqual(SIX);
});

test('a title whose saved tick is taken away stays hidden, whatever rating comes later', () => {
  const title = seriesRated(null, { pick: TICKED_UNRATED });
  expect(toggled(title, SIX).newPicks).toEqual([
    { itemId: 'otters', ...UNTICKED },
  ]);
});

test('ticking a title that was unticked leaves it to the age limit again', () => {
  const title = seriesRated(0, { pick: UNTICKED });
  expect(toggled(title, SIX).newPicks).toEqual([
    { itemId: 'otters', isAllowed: null },
  ]);
});

test('a title that was rated since its tick is ticked again at its new rating', () => {
  const title = seriesRated(8, { pick: TICKED_UNRATED });
  expect(toggled(title, SIX).newPicks).toEqual([
    { itemId: 'otters', isAllowed: true, upToAge: 8 },
  ]);
});

test('unticking an unrated series also hides its episodes that are rated for her', () => {
  const title = seriesRated(null, { minAges: [0, null], pick: TICKED_UNRATED });
  expect(toggled(title, SIX).newPicks[0].isAllowed).toBe(false);
});

test('a title whose NFO file cannot be read cannot be ticked', () => {
  expect(canBeTicked(seriesRated(99), SIX)).toBe(false);
});

test.each([
  ['Some episodes are hidden', seriesRated(0, { minAges: [0, 14] })],
  ['Some episodes are shown', seriesRated(null, { minAges: [0, null] })],
  ['Rated since you ticked it', seriesRated(17, { pick: TICKED_UNRATED })],
])('a tile says "%s" where its tick would mislead', (remark, title) => {
  expect(remarkOn(title, SIX)).toBe(remark);
});

test('the count leaves out series where the library has none', () => {
  const counts = {
    movies: { seenCount: 0, total: 148 },
    series: { seenCount: 0, total: 0 },
  };
  expect(describeSeen('Mia', counts)).toBe('Mia will see 0 of 148 movies.');
});
