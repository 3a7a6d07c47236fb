import { rowColumnsOf } from './shapes';
import { usePageSize } from './usePageSize';

/** How many rows or cards stand side by side across the page: one on a phone. */
export function useRowColumns() {
  return rowColumnsOf(usePageSize());
}
