import { fetchItem } from '../api/items';
import { lookUpItems } from '../api/playlists';

/** An item in full from the server, or else from one profile's `downloads`. */
export async function fetchItemOrDownload(
  { client, downloads },
  itemId,
  options,
) {
  if (!downloads?.canPlay(itemId)) {
    return fetchItem(client, itemId, options);
  }
  try {
    const item = await fetchItem(client, itemId, options);
    downloads.noteItem(item);
    return item;
  } catch (error) {
    // It may have left the library, or it may now be past the profile's limits.
    if (error.status === 404) {
      await downloads.review();
    }
    const kept = !error.isCancelled && downloads.itemOf(itemId);
    if (!kept) {
      throw error;
    }
    return kept;
  }
}

/** List items from the server, or else those of them that are downloaded. */
export async function lookUpItemsOrDownloads(
  { client, downloads },
  itemIds,
  options,
) {
  try {
    return await lookUpItems(client, itemIds, options);
  } catch (error) {
    const kept = downloads?.itemsOf(itemIds) ?? [];
    if (error.isCancelled || kept.length === 0) {
      throw error;
    }
    return kept;
  }
}
