import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';

/** Follows the part of `platform.cast.current()` that `select` picks. */
export function useCast(select) {
  const { cast } = useServices().platform;
  return useStore({ get: cast.current, subscribe: cast.subscribe }, select);
}
