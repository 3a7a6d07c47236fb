import {
  factsOf,
  playWordOf,
  spokenPhraseOf,
  tileCaptionOf,
} from '../../src/lib/describeItem';

const episode = {
  kind: 'episode',
  title: 'Low Tide',
  seriesTitle: 'Signal Hill',
  season: 2,
  episode: 4,
  durationSec: 1500,
  progress: { positionSec: 420, finished: false },
};

test('a started episode says which it is and how much is left', () => {
  expect(tileCaptionOf(episode, { isWide: true })).toBe('S2 E4 · 18 min left');
});

test('a finished episode shows its whole length again', () => {
  const progress = { positionSec: 1450, finished: true };
  expect(factsOf({ ...episode, progress })).toBe(
    'Signal Hill · S2 E4 · 25 min',
  );
});

test('an episode is spoken without abbreviations', () => {
  expect(spokenPhraseOf(episode, { isWatched: false })).toBe(
    'Low Tide, Signal Hill, season 2, episode 4, 18 minutes left',
  );
});

test('facts that nobody knows are left out', () => {
  expect(
    factsOf({ kind: 'movie', title: 'tape 3', year: null, durationSec: null }),
  ).toBe('');
});

test('what was opened and closed at once offers Play, since it starts over', () => {
  const progress = { positionSec: 3, finished: false };
  expect(playWordOf({ ...episode, progress })).toBe('Play');
});
