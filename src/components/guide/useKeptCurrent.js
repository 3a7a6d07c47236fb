import { useEffect } from 'react';
import { useRefreshOnReturn } from '../../hooks/useRefreshOnReturn';
import { useServices } from '../../hooks/useServices';

const RETRY_EVERY_MS = 15_000;

/** Reloads a view of the schedule on returning to it, and while it `isStale`. */
export function useKeptCurrent(key, { isStale, nowMs }) {
  const { views } = useServices();
  const tryNo = Math.floor(nowMs / RETRY_EVERY_MS);
  useRefreshOnReturn(key);
  useEffect(() => {
    if (isStale) {
      views.invalidate(key);
    }
  }, [isStale, key, tryNo, views]);
}
