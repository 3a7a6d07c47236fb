import { layout, radius } from '../../theme/tokens';
import { LARGE_TEXT_FROM_SCALE } from '../../theme/type';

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
const LARGE_TILE_SCALE = 1.4;
const WIDEST_TILE_SHARE = 0.8;

export function heightOf(shape, width) {
  return Math.round(width / shapes[shape].ratio);
}

const tileScaleOf = pageWidth =>
  pageWidth >= layout.tabletFromWidth ? LARGE_TILE_SCALE : 1;

/** Large text takes a column away. */
function columnsOf(span, minWidth, fontScale) {
  const fitting = Math.floor(span / minWidth);
  return Math.max(
    1,
    fontScale >= LARGE_TEXT_FROM_SCALE ? fitting - 1 : fitting,
  );
}

/**
 * A tile's width in a rail. It is widened to hold a word of large text, and
 * narrowed where need be so that the next tile peeks in.
 */
export function railWidthOf(shape, { width, fontScale }) {
  const { pageEdge, tileGap } = layout;
  const scale =
    fontScale >= LARGE_TEXT_FROM_SCALE ? LARGE_TILE_SCALE : tileScaleOf(width);
  const railWidth = Math.round(
    Math.min(shapes[shape].railWidth * scale, width * WIDEST_TILE_SHARE),
  );
  const span = width - pageEdge;
  const fitting = span / (railWidth + tileGap);
  const whole = Math.round(fitting);
  const endsNearGap = whole > 1 && Math.abs(fitting - whole) < PEEK_SHARE;
  return endsNearGap
    ? Math.round(span / (whole + PEEK_SHARE) - tileGap)
    : railWidth;
}

/** The height that a rail's tiles share: the tallest one's, while the widest still fits the page. */
export function railHeightOf(tileShapes, page) {
  const heights = tileShapes.map(shape =>
    heightOf(shape, railWidthOf(shape, page)),
  );
  const limits = tileShapes.map(shape =>
    heightOf(shape, page.width * WIDEST_TILE_SHARE),
  );
  return Math.min(Math.max(...heights), ...limits);
}

/** The `{ columns, tileWidth }` of a grid. */
export function gridOf(shape, { width, fontScale }) {
  const { pageEdge, tileGap } = layout;
  const span = width - 2 * pageEdge + tileGap;
  const minWidth = shapes[shape].minGridWidth * tileScaleOf(width);
  const columns = columnsOf(span, minWidth + tileGap, fontScale);
  return { columns, tileWidth: Math.floor(span / columns - tileGap) };
}

export function rowColumnsOf({ width, fontScale }) {
  return columnsOf(width, layout.rowMinWidth, fontScale);
}
