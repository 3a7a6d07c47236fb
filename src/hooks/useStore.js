import { useSyncExternalStore } from 'react';

const whole = value => value;

/**
 * Follows a store, or the part that `select` picks. `select` must return a
 * primitive or something the store holds, never a newly built object.
 */
export function useStore(store, select = whole) {
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
