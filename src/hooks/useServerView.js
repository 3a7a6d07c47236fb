import { useEffect, useMemo, useRef } from 'react';
import { createServerView } from '../storage/createServerView';
import { useServices } from './useServices';
import { useStore } from './useStore';

/**
 * Shows the stored answer for `key` on the first frame, and loads a fresh one
 * with `load(client, signal)`. A failed load keeps the data and sets `error`.
 * `key` must name everything that `load` depends on. With `keep: false`, the
 * answer is not stored.
 *
 * `isLoading` means that there is nothing to show yet. `setData(next)` changes
 * what is shown, for an optimistic write, and takes a value or a function of
 * the current one.
 */
export function useServerView(key, load, { enabled = true, keep = true } = {}) {
  const { client, session, views } = useServices();
  const latestLoad = useRef(load);
  useEffect(() => {
    latestLoad.current = load;
  });

  const view = useMemo(
    () =>
      createServerView({
        session,
        views,
        key,
        keep,
        load: (signal, shown) => latestLoad.current(client, signal, shown),
      }),
    [client, session, views, key, keep],
  );
  useEffect(() => (enabled ? view.start() : undefined), [view, enabled]);

  const { data, error } = useStore(view);
  return {
    data,
    error,
    isLoading: enabled && data === undefined && !error,
    refresh: view.refresh,
    setData: view.setData,
    extend: view.extend,
  };
}
