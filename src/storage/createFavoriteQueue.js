import { SECOND_TAP_MS } from '../../contract/progressRules';
import { isHiddenFrom } from '../api/downloads';
import { saveFavorite } from '../api/favorites';
import { createTurns } from '../utils/createTurns';

const VALUE_NAME = 'queuedFavorites';

/** The unsent change to an item's favorite: true, false, or undefined if there is none. */
export const queuedFavoriteOf = (profileValues, itemId) =>
  profileValues[VALUE_NAME]?.[itemId]?.isFavorite;

/** Saves the open profile's favorites, and keeps those made offline until they can be sent. */
export function createFavoriteQueue({ session, client, profileValues }) {
  const inTurn = createTurns();
  const read = () => profileValues.get()[VALUE_NAME] ?? {};
  const removals = new Map();

  session.onReset(() => removals.clear());

  /** A favorite that was removed a moment ago gets its date back, and so its place. */
  function dateFor(itemId) {
    const { favoritedAt, atMs } = removals.get(itemId) ?? {};
    return favoritedAt && Date.now() - atMs < SECOND_TAP_MS
      ? favoritedAt
      : new Date(session.serverNow()).toISOString();
  }

  function drop(itemId, entry) {
    const { [itemId]: queued, ...others } = read();
    if (queued === entry) {
      profileValues.set(VALUE_NAME, others);
    }
  }

  /** An entry that was replaced, or whose profile has closed, is no longer in `read()`. */
  const send = (itemId, entry) =>
    inTurn(async () => {
      if (read()[itemId] === entry) {
        await saveFavorite(client, itemId, entry);
        drop(itemId, entry);
      }
    });

  /**
   * Rejects only if the server refuses. With no answer, the change is sent later.
   * `favoritedAt` is the item's field of that name, as it was before the change.
   */
  async function save(itemId, isFavorite, favoritedAt) {
    if (!isFavorite && favoritedAt) {
      removals.set(itemId, { favoritedAt, atMs: Date.now() });
    }
    const entry = { isFavorite, createdAt: dateFor(itemId) };
    profileValues.set(VALUE_NAME, { ...read(), [itemId]: entry });
    try {
      await send(itemId, entry);
    } catch (error) {
      if (error.status) {
        drop(itemId, entry);
        throw error;
      }
    }
  }

  /** A change to an item that is only hidden from the profile stays queued. */
  async function dropIfGone(itemId, entry) {
    if (!(await isHiddenFrom(client, session.owner().profileId, itemId))) {
      drop(itemId, entry);
    }
  }

  const sync = () =>
    Promise.allSettled(
      Object.entries(read()).map(([itemId, entry]) =>
        send(itemId, entry).catch(
          error => error.status === 404 && dropIfGone(itemId, entry),
        ),
      ),
    );

  return { save, sync };
}
