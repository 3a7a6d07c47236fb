import { rgbaToThumbHash } from 'thumbhash';
import { fitTitle } from '../../../src/components/media/poster/fitTitle';
import {
  groundOf,
  scrimOf,
} from '../../../src/components/media/poster/posterColors';

const sizeOf = title => fitTitle(title, 100);

const scrimOver = colour =>
  scrimOf(
    {},
    Buffer.from(rgbaToThumbHash(1, 1, [...colour, 255])).toString('base64'),
  );

test('a short title is set larger than a long one', () => {
  expect(sizeOf('Ash')).toBeGreaterThan(sizeOf('The Keeper of Skerry Point'));
});

test('a long word is set smaller rather than broken', () => {
  expect(sizeOf('Thunderstorms')).toBeLessThan(sizeOf('Thunder storms'));
});

test('a Japanese title breaks between its characters, and so stays large', () => {
  expect(sizeOf('灯台守と冬の長い夜')).toBeGreaterThan(15);
});

test('a title that cannot fit is still large enough to read', () => {
  expect(sizeOf('Fog '.repeat(60))).toBeGreaterThan(12);
});

test('the scrim over a white frame is dark', () => {
  expect(scrimOver([255, 255, 255])).toMatch(/^rgb\(4\d, 4\d, 4\d\)$/);
});

test("the scrim takes the frame's hue", () => {
  expect(scrimOver([0, 0, 255])).toBe('rgb(0, 0, 48)');
});

test("an episode with no picture has its series' colour", () => {
  const episode = { title: 'Arrival', seriesTitle: 'Signal Hill' };
  expect(groundOf(episode)).toBe(groundOf({ title: 'Signal Hill' }));
});
