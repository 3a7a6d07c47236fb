import { fetchArtistsOf } from '../../api/music';
import { useServerView } from '../../hooks/useServerView';

/** The artists on a track or an album, which are none until they are known. */
export function useArtistsOf({ id }) {
  const { data } = useServerView(`artists:${id}`, (client, signal) =>
    fetchArtistsOf(client, id, { signal }),
  );
  return data?.items ?? [];
}
