import { useEffect } from 'react';
import { fetchSources } from '../../api/sources';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';

export const SOURCES_KEY = 'sources';

const WHILE_SCANNING_MS = 1000;
const AT_REST_MS = 10_000;

/** The server's sources as a view that follows their scans. */
export function useSources() {
  const { views } = useServices();
  const view = useServerView(SOURCES_KEY, (client, signal) =>
    fetchSources(client, { signal }),
  );
  const { data, error } = view;

  useEffect(() => {
    const isScanning = !error && data?.some(({ scan }) => scan.isIndexing);
    const timer = setTimeout(
      () => views.invalidate(SOURCES_KEY),
      isScanning ? WHILE_SCANNING_MS : AT_REST_MS,
    );
    return () => clearTimeout(timer);
  }, [data, error, views]);

  return view;
}
