import { useMemo } from 'react';
import { isActOn } from '../lib/viewingActs';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** An item from a view, with the tick and the place that it has got offline since. */
export function useCurrentItem(item) {
  const { progress } = useServices();
  const lastActAt = useStore(
    progress.waiting,
    acts => acts.findLast(act => isActOn(item, act))?.updatedAt,
  );
  return useMemo(
    () => (lastActAt ? progress.withUnsent(item) : item),
    [item, lastActAt, progress],
  );
}
