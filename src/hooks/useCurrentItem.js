import { useMemo } from 'react';
import { isActOn } from '../lib/viewingActs';
import { useServices } from './useServices';
import { useStore } from './useStore';

/**
 * An item from a view, updated with what was watched or marked on this phone
 * and not yet sent.
 */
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
