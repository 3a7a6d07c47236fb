import { fetchPlaylist, savePlaylist } from '../api/playlists';
import { createStore } from '../lib/createStore';
import { createTurns } from '../lib/createTurns';
import { createPlaythrough } from './createPlaythrough';

const CONFLICT = 409;
const MAX_REPLAYS = 3;

/** The start of the key of every view that shows playlists. */
export const PLAYLIST_VIEWS = 'playlist';

export const playlistViewKey = id => `${PLAYLIST_VIEWS}:${id}`;

/** Saves an edit. If another phone got there first, it is made again on that phone's list. */
async function saveEdit(client, playlist, edit, replaysLeft = MAX_REPLAYS) {
  try {
    return await savePlaylist(client, edit(playlist));
  } catch (error) {
    if (error.status !== CONFLICT || replaysLeft === 0) {
      throw error;
    }
    const fresh = await fetchPlaylist(client, playlist.id);
    return saveEdit(client, fresh, edit, replaysLeft - 1);
  }
}

/** What to show of a playlist, from the last one `loaded` and this phone's `draft`. */
export function shownPlaylistOf(loaded, draft) {
  const isAhead =
    loaded &&
    draft?.saved &&
    (draft.edits.length > 0 || draft.saved.updatedAt > loaded.updatedAt);
  return isAhead
    ? draft.edits.reduce((playlist, edit) => edit(playlist), draft.saved)
    : loaded;
}

/**
 * `services.playlists`. Edits are saved one after another. `drafts` holds
 * `{ saved, edits }` by playlist id: the playlist as the server last gave it,
 * and the edits that are still on their way.
 */
export function createPlaylists(services) {
  const { client, session, views } = services;
  const drafts = createStore({});
  const inTurn = createTurns();

  session.onReset(() => drafts.set({}));

  const draftOf = id => drafts.get()[id] ?? { edits: [] };

  function updateDraft(id, fields) {
    drafts.set(all => ({ ...all, [id]: { ...draftOf(id), ...fields } }));
  }

  async function send(id, edit, owner) {
    let { saved } = draftOf(id);
    try {
      saved = await saveEdit(
        client,
        saved ?? (await fetchPlaylist(client, id)),
        edit,
      );
      views.write(playlistViewKey(id), saved, owner);
    } finally {
      const edits = draftOf(id).edits.filter(other => other !== edit);
      updateDraft(id, { saved, edits });
      if (edits.length === 0) {
        views.invalidate(PLAYLIST_VIEWS);
      }
    }
  }

  /** Shows an edit of lib/playlistEdits.js at once. If saving fails, it is taken back and this rejects. */
  function change(id, edit) {
    const { saved, edits } = draftOf(id);
    const owner = session.owner();
    updateDraft(id, {
      saved: edits.length > 0 ? saved : views.read(playlistViewKey(id)),
      edits: [...edits, edit],
    });
    return inTurn(() => send(id, edit, owner));
  }

  return { drafts, change, playthrough: createPlaythrough(services) };
}
