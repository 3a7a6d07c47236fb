import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { GuideGrid } from './GuideGrid';
import { GuideList } from './GuideList';

/**
 * A programme guide that fills its parent: a grid, or lists for a screen reader.
 * It fetches nothing.
 *
 * - `rows`: `[{ id, number, name, slots: [{ start, end, title, caption? }] }]`.
 * - `span`: from `guideSpan`. `nowMs`: where the now line stands.
 * - `onPressRow(row)`, `onPressSlot(row, slot)`, and `onEndReached()`, which
 *   should add the next page to `rows`.
 */
export function Guide(props) {
  const hasScreenReader = useStore(useServices().platform.screenReader);
  return hasScreenReader ? <GuideList {...props} /> : <GuideGrid {...props} />;
}
