import { gridOf } from './shapes';
import { usePageSize } from './usePageSize';

/** The `{ columns, tileWidth }` of a grid of one shape that spans the page. */
export function useGrid(shape) {
  return gridOf(shape, usePageSize());
}
