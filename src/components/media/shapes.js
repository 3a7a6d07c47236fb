import { layout, radius } from '../../theme/tokens';

/** `railWidth` is a tile's width in a rail; `minGridWidth` sets a grid's columns. */
export const shapes = {
  poster: {
    ratio: 2 / 3,
    radius: radius.tile,
    railWidth: 112,
    rowWidth: 48,
    minGridWidth: 96,
  },
  still: {
    ratio: 16 / 9,
    radius: radius.tile,
    railWidth: 256,
    rowWidth: 104,
    minGridWidth: 132,
  },
  square: {
    ratio: 1,
    radius: radius.tile,
    railWidth: 112,
    rowWidth: 52,
    minGridWidth: 132,
  },
  circle: {
    ratio: 1,
    radius: radius.pill,
    railWidth: 84,
    rowWidth: 52,
    minGridWidth: 96,
  },
};

const PEEK_SHARE = 0.2;
const TABLET_TILE_SCALE = 1.4;
const LARGE_TEXT_FROM_SCALE = 1.4;

export function heightOf(shape, width) {
  return Math.round(width / shapes[shape].ratio);
}

/** A tile's width in a rail, narrowed where need be so that the next tile peeks in. */
export function railWidthOf(shape, screenWidth) {
  const { pageEdge, tileGap } = layout;
  const { railWidth } = shapes[shape];
  const span = screenWidth - pageEdge;
  const fitting = span / (railWidth + tileGap);
  const whole = Math.round(fitting);
  const endsNearGap = whole > 1 && Math.abs(fitting - whole) < PEEK_SHARE;
  return endsNearGap
    ? Math.round(span / (whole + PEEK_SHARE) - tileGap)
    : railWidth;
}

/** The `{ columns, tileWidth }` of a grid. Large text takes a column away. */
export function gridOf(shape, { width, fontScale }) {
  const { pageEdge, tileGap } = layout;
  const span = width - 2 * pageEdge + tileGap;
  const minWidth =
    shapes[shape].minGridWidth *
    (width >= layout.tabletFromWidth ? TABLET_TILE_SCALE : 1);
  const fitting = Math.floor(span / (minWidth + tileGap));
  const columns = Math.max(
    1,
    fontScale >= LARGE_TEXT_FROM_SCALE ? fitting - 1 : fitting,
  );
  return { columns, tileWidth: Math.floor(span / columns - tileGap) };
}
