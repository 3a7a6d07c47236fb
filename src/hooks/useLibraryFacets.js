import { fetchLibraryFacets } from '../api/library';
import { useServerView } from './useServerView';

/** The genres and years that a kind offers, and where each letter of a selection starts. */
export function useLibraryFacets(selection) {
  return useServerView(
    `library:facets:${JSON.stringify(selection)}`,
    (client, signal) => fetchLibraryFacets(client, selection, { signal }),
  );
}
