import { layout } from '../../theme/tokens';
import { usePageWidth } from '../media/usePageWidth';

/**
 * The padding that narrows a page's content to a readable column on a tablet.
 * It is padding so that a finger in the margins still scrolls the page.
 */
export function useColumn() {
  const spare = Math.max(0, usePageWidth() - layout.columnMaxWidth);
  return { paddingHorizontal: Math.floor(spare / 2) };
}
