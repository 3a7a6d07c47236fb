import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import { GuideGrid } from './GuideGrid';
import { GuideList } from './GuideList';

/**
 * A programme guide that fills its parent: a grid, or lists for a screen reader.
 * It fetches only what `useLiveRow` needs to name what is on in a group.
 *
 * - `rows`: `[{ id, number, name, slots: [{ start, end, title, caption? }] }]`.
 *   A slot may be `isNew`, a gap (`isFiller`), or a group of `count` short items.
 * - `span`: from `guideSpan` or `daySpan`. `nowMs`: where the now line stands.
 * - `onBackToNow()`: what the Now pill does in a span that is not today's.
 * - `onPressRow(row)`, `onPressSlot(row, slot, nowMs)`, and `onEndReached()`,
 *   which should add the next page to `rows`.
 */
export function Guide(props) {
  const hasScreenReader = useStore(useServices().platform.screenReader);
  return hasScreenReader ? <GuideList {...props} /> : <GuideGrid {...props} />;
}
