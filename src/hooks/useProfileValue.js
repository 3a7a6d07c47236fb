import { useCallback } from 'react';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** `[value, set]` for a choice that this phone stores for the open profile. */
export function useProfileValue(name, initial) {
  const { profileValues } = useServices();
  const value = useStore(profileValues, all => all[name]);
  const set = useCallback(
    next => profileValues.set(name, next),
    [profileValues, name],
  );
  return [value === undefined ? initial : value, set];
}
