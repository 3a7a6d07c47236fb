import { useMemo } from 'react';
import { fetchPlaylist } from '../../api/playlists';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import {
  playlistViewKey,
  shownPlaylistOf,
} from '../../playlists/createPlaylists';

/** The view of one playlist, whose data includes the edits still being saved. */
export function usePlaylist(id) {
  const { playlists } = useServices();
  const draft = useStore(playlists.drafts, drafts => drafts[id]);
  const view = useServerView(playlistViewKey(id), (client, signal) =>
    fetchPlaylist(client, id, { signal }),
  );
  const data = useMemo(
    () => shownPlaylistOf(view.data, draft),
    [view.data, draft],
  );
  return { ...view, data };
}
