import {
  isWorthMeasuring,
  nextQuality,
  rungFor,
} from '../../../src/playback/video/autoQuality';

const MBIT = 1_000_000;
const rungs = [
  { quality: 'original', bitrate: 21 * MBIT },
  { quality: '1080p', bitrate: 8 * MBIT },
  { quality: '720p', bitrate: 4 * MBIT },
  { quality: '480p', bitrate: 1.5 * MBIT },
];

const light = [{ quality: 'original', bitrate: MBIT }, ...rungs.slice(1)];

const after = (quality, mbit, isStalled = false) =>
  nextQuality({ rungs, quality, bitsPerSec: mbit * MBIT, isStalled });

test.each([
  [30, 'original'],
  [29.9, '1080p'],
  [11.4, '720p'],
  [5.7, '480p'],
  [0.2, '480p'],
])('a link of %d Mbit/s carries %s', (mbit, quality) => {
  expect(rungFor(rungs, mbit * MBIT).quality).toBe(quality);
});

test('an original that is lighter than every rung stays on a slow link', () => {
  expect(rungFor(light, 0.2 * MBIT).quality).toBe('original');
});

test('no data is spent on measuring where no link would change the rung', () => {
  expect(isWorthMeasuring(light, 'original')).toBe(false);
  expect(isWorthMeasuring(light, '720p')).toBe(true);
});

test('each measurement moves it to the best rung that the link carries', () => {
  expect(after('original', 7)).toBe('720p');
  expect(after('480p', 15)).toBe('1080p');
});

test('a stalled picture steps down, and never up', () => {
  expect(after('1080p', 2, true)).toBe('480p');
  expect(after('720p', 90, true)).toBe('720p');
});
