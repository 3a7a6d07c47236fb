import { formatBytes } from '../../contract/wording/formatBytes';
import {
  formatCount,
  formatEpisode,
  initialOf,
  keepUnitsWhole,
} from '../../contract/wording/formatText';
import { formatDay } from '../../src/utils/formatDate';
import { formatClock, formatDuration } from '../../src/utils/formatDuration';

test.each([
  [7.9, '0:07'],
  [1200, '20:00'],
  [6729, '1:52:09'],
  [-3, '0:00'],
  [NaN, '0:00'],
])('a clock shows %p seconds as %s', (seconds, text) => {
  expect(formatClock(seconds)).toBe(text);
});

test.each([
  [45, '45 s'],
  [59.7, '1 min'],
  [3590, '1 h'],
  [6720, '1 h 52 min'],
  [null, ''],
])('a running time of %p seconds reads %p', (seconds, text) => {
  expect(formatDuration(seconds)).toBe(text);
});

test.each([
  [0, '0 B'],
  [412e6, '412 MB'],
  [999.8e6, '1 GB'],
  [1.24e9, '1.2 GB'],
])('%p bytes read %s', (bytes, text) => {
  expect(formatBytes(bytes)).toBe(text);
});

test.each([
  [2, 4, 'S2 E4'],
  [0, 3, 'Special 3'],
  [null, 112, 'E112'],
  [2020, null, ''],
])('season %p, episode %p reads %p', (season, episode, text) => {
  expect(formatEpisode({ season, episode })).toBe(text);
});

test('a count of episodes stays on one line', () => {
  expect(keepUnitsWhole('3 episodes')).toBe('3\u00a0episodes');
});

test('a number stays on one line with its unit', () => {
  expect(keepUnitsWhole('2 seasons · 42 min')).toBe(
    '2 seasons\u00a0· 42\u00a0min',
  );
});

test('an episode that is named by its day reads as that date', () => {
  const dated = { season: 2021, episode: 309, airedAt: '2021-03-09T00:00:00' };

  expect(formatEpisode(dated)).toBe('9 Mar 2021');
});

test.each([
  ['(500) Nights', '5'],
  ['élan', 'É'],
  ['東京物語', '東'],
  ['…', ''],
])('the initial of %s is %p', (name, initial) => {
  expect(initialOf(name)).toBe(initial);
});

test.each([
  ['2027-01-06T23:59', 'Yesterday'],
  ['2027-01-07T23:59', 'Today'],
  ['2027-01-05T12:00', '5 Jan 2027'],
])('just after midnight on 7 January, %s reads %s', (time, text) => {
  expect(formatDay(time, '2027-01-07T00:05')).toBe(text);
});

test('a large count is grouped in thousands', () => {
  expect(formatCount(100000, 'movie')).toBe('100,000 movies');
});
