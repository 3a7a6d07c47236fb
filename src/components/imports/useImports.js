import { isImportBusy } from '../../../contract/wording/describeImport';
import { fetchImports } from '../../api/imports';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useServerView } from '../../hooks/useServerView';

export const IMPORTS_KEY = 'imports';

const WHILE_BUSY_MS = 1000;
const AFTER_FAILURE_MS = 10_000;

/** The server's imports, as a view that follows their progress. */
export function useImports() {
  const view = useServerView(IMPORTS_KEY, (client, signal) =>
    fetchImports(client, { signal }),
  );
  useRefreshEvery(view.error ? AFTER_FAILURE_MS : WHILE_BUSY_MS, {
    prefix: IMPORTS_KEY,
    isWanted: Boolean(view.data?.some(isImportBusy)),
  });
  return view;
}
