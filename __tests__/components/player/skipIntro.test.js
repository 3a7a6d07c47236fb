import { isInIntro } from '../../../src/components/player/skipIntro';

test.each([
  [19.9, false],
  [20, true],
  [64, true],
  [64.95, false],
  [65, false],
])(
  'at %d s of an intro from 20 to 65, Skip Intro showing is %s',
  (positionSec, isShown) => {
    expect(isInIntro({ introStartSec: 20, introEndSec: 65 }, positionSec)).toBe(
      isShown,
    );
  },
);

test('an intro may start with the episode', () => {
  expect(isInIntro({ introStartSec: 0, introEndSec: 30 }, 0)).toBe(true);
});

test('half a range is no intro', () => {
  expect(isInIntro({ introStartSec: null, introEndSec: 30 }, 5)).toBe(false);
});
