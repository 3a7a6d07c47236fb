import { useCallback } from 'react';
import { useServices } from './useServices';
import { useStore } from './useStore';

/** `[value, set]` for one of this phone's settings. */
export function useSetting(name) {
  const { settings } = useServices();
  const value = useStore(settings, all => all[name]);
  const set = useCallback(next => settings.set(name, next), [settings, name]);
  return [value, set];
}
