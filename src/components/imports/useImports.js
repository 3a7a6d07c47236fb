import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { isImportBusy } from '../../../contract/wording/describeImport';
import { fetchImports } from '../../api/imports';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';

export const IMPORTS_KEY = 'imports';

const WHILE_BUSY_MS = 1000;
const AFTER_FAILURE_MS = 10_000;

/** A text that changes whenever a run starts, ends or is taken back. */
const stampOfRuns = imports =>
  imports
    .filter(({ startedAt }) => startedAt)
    .map(({ id, state, doneAt }) => `${id} ${state} ${doneAt}`)
    .join();

/**
 * The server's imports, as a view that follows their progress while its screen is
 * in front. A run may change anything in the library, so it reloads every view.
 */
export function useImports() {
  const { views } = useServices();
  const view = useServerView(
    IMPORTS_KEY,
    (client, signal) => fetchImports(client, { signal }),
    { enabled: useIsFocused() },
  );
  useRefreshEvery(view.error ? AFTER_FAILURE_MS : WHILE_BUSY_MS, {
    prefix: IMPORTS_KEY,
    isWanted: Boolean(view.data?.some(isImportBusy)),
  });

  const stamp = view.data && stampOfRuns(view.data);
  const lastStamp = useRef(stamp);
  useEffect(() => {
    if (lastStamp.current !== undefined && lastStamp.current !== stamp) {
      views.invalidate();
    }
    lastStamp.current = stamp;
  }, [stamp, views]);

  return view;
}
