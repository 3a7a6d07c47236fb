import { fetchArtistsOf } from '../../api/music';
import { useServerView } from '../../hooks/useServerView';

/** The artists on a track or an album. The list is empty until they have loaded. */
export function useArtistsOf({ id }) {
  const { data } = useServerView(`artists:${id}`, (client, signal) =>
    fetchArtistsOf(client, id, { signal }),
  );
  return data?.items ?? [];
}
