import { fetchSources } from '../../api/sources';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useServerView } from '../../hooks/useServerView';

export const SOURCES_KEY = 'sources';

const WHILE_SCANNING_MS = 1000;
const AT_REST_MS = 10_000;

/** The server's sources as a view that follows their scans. */
export function useSources() {
  const view = useServerView(SOURCES_KEY, (client, signal) =>
    fetchSources(client, { signal }),
  );
  const isScanning =
    !view.error && view.data?.some(({ scan }) => scan.isIndexing);
  useRefreshEvery(isScanning ? WHILE_SCANNING_MS : AT_REST_MS, {
    prefix: SOURCES_KEY,
  });
  return view;
}
