import { mayHaveArrived } from '../api/ApiError';
import { fetchPlaylist, savePlaylist } from '../api/playlists';
import { createStore } from '../utils/createStore';
import { createTurns } from '../utils/createTurns';
import { createPlaythrough } from './createPlaythrough';

const CONFLICT = 409;
const MAX_REPLAYS = 3;

/** The start of the key of every view that shows playlists. */
export const PLAYLIST_VIEWS = 'playlist';

export const playlistViewKey = id => `${PLAYLIST_VIEWS}:${id}`;

const isSame = (one, other) =>
  one.name === other.name && one.itemIds.join() === other.itemIds.join();

/** What to show of a playlist, from the last one `loaded` and this phone's `draft`. */
export function shownPlaylistOf(loaded, draft) {
  const isAhead =
    loaded &&
    draft?.saved &&
    (draft.edits.length > 0 || draft.outdated.includes(loaded.updatedAt));
  return isAhead
    ? draft.edits.reduce((playlist, edit) => edit(playlist), draft.saved)
    : loaded;
}

/**
 * Saves edits to playlists, one after another. `drafts` holds `{ saved, edits,
 * outdated }` by playlist id: the playlist as the server last gave it, the
 * edits that are still on their way, and the `updatedAt` of each version that
 * this phone has replaced.
 */
export function createPlaylists({ session, client, views, music, video }) {
  const drafts = createStore({});
  const inTurn = createTurns();
  // By playlist id, the `{ base, sent }` of a save that got no answer.
  const unanswered = new Map();

  session.onReset(() => {
    drafts.set({});
    unanswered.clear();
  });

  const draftOf = id => drafts.get()[id] ?? { edits: [], outdated: [] };

  function updateDraft(id, fields) {
    drafts.set(all => ({ ...all, [id]: { ...draftOf(id), ...fields } }));
  }

  /**
   * Saves an edit. If the playlist has changed on the server, the edit is made
   * again on the new list. On a retry, that change may be the first try itself,
   * and then nothing is left to do.
   */
  async function save(base, edit, { isSecondTry, replaysLeft = MAX_REPLAYS }) {
    const sent = edit(base);
    try {
      return await savePlaylist(client, sent);
    } catch (error) {
      if (mayHaveArrived(error)) {
        unanswered.set(base.id, { base, sent });
      }
      if (error.status !== CONFLICT || replaysLeft === 0) {
        throw error;
      }
      const fresh = await fetchPlaylist(client, base.id);
      return isSecondTry && isSame(fresh, sent)
        ? fresh
        : save(fresh, edit, { replaysLeft: replaysLeft - 1 });
    }
  }

  /**
   * If an edit repeats one that got no answer, returns the playlist that the
   * first try was made on.
   */
  function takeBaseOfFirstTry(id, edit) {
    const { base, sent } = unanswered.get(id) ?? {};
    unanswered.delete(id);
    return base && isSame(edit(base), sent) ? base : null;
  }

  async function send(id, edit, owner) {
    let { saved, outdated } = draftOf(id);
    try {
      const firstBase = takeBaseOfFirstTry(id, edit);
      const base = firstBase ?? saved ?? (await fetchPlaylist(client, id));
      saved = await save(base, edit, { isSecondTry: Boolean(firstBase) });
      outdated = [...outdated, base.updatedAt];
      views.write(playlistViewKey(id), saved, owner);
    } finally {
      const edits = draftOf(id).edits.filter(other => other !== edit);
      updateDraft(id, { saved, edits, outdated });
      if (edits.length === 0) {
        views.invalidate(PLAYLIST_VIEWS);
      }
    }
  }

  /**
   * Shows an edit of playlistEdits.js at once. If saving fails, it is taken
   * back and this rejects. Pass `isOnPurpose` for a deliberate repeat, which
   * must not count as a retry.
   */
  function change(id, edit, { isOnPurpose = false } = {}) {
    const { saved, edits } = draftOf(id);
    const owner = session.owner();
    if (isOnPurpose) {
      unanswered.delete(id);
    }
    updateDraft(id, {
      saved: edits.length > 0 ? saved : views.read(playlistViewKey(id)),
      edits: [...edits, edit],
    });
    return inTurn(() => send(id, edit, owner));
  }

  const playthrough = createPlaythrough({ session, music, video });
  return { drafts, change, playthrough };
}
