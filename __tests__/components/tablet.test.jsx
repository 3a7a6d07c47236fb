import {
  gridOf,
  railHeightOf,
  railWidthOf,
  rowColumnsOf,
} from '../../src/components/media/shapes';
import { placeSheet } from '../../src/overlays/placeSheet';

const NO_INSETS = { top: 0, right: 0, bottom: 0 };

test.each([
  [390, 1, 3],
  [390, 2, 2],
  [320, 1, 2],
  [1024, 1, 6],
])(
  'a screen %p wide with text at %p× has %p columns of posters',
  (width, fontScale, columns) => {
    expect(gridOf('poster', { width, fontScale }).columns).toBe(columns);
  },
);

test.each([
  [430, 1, 1],
  [820, 1, 2],
  [820, 2, 1],
  [1180, 1, 3],
])(
  'a screen %p wide with text at %p× has %p columns of rows',
  (width, fontScale, columns) => {
    expect(rowColumnsOf({ width, fontScale })).toBe(columns);
  },
);

test("large text widens a rail's posters", () => {
  const widthAt = fontScale => railWidthOf('poster', { width: 360, fontScale });
  expect(widthAt(2)).toBeGreaterThan(widthAt(1));
});

test('a still among posters fits on a small phone', () => {
  const height = railHeightOf(['poster', 'still'], {
    width: 320,
    fontScale: 1,
  });
  expect((height * 16) / 9).toBe(256);
});

test.each([
  ['a phone', { isTablet: false }, true],
  ['a tablet', { isTablet: true }, false],
  ["a tablet's player", { isTablet: true, overMedia: true }, true],
])(
  'whether a sheet keeps to the side of %s that is turned',
  (_, where, isAtSide) => {
    const screen = { width: 900, height: 600 };
    const place = placeSheet({ screen, insets: NO_INSETS, ...where });
    expect(place.isSidePanel).toBe(isAtSide);
  },
);
