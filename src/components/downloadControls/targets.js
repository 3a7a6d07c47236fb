/**
 * A target is what a Download button downloads: `{ title, itemIds,
 * findItems(services), playlist? }`. `itemIds` are the ids that are known
 * without asking the server.
 */
import { fetchItem } from '../../api/items';
import { lookUpItems } from '../../api/playlists';
import { isDownloadable } from '../../lib/downloadGroups';

export const itemsTarget = (title, items) => ({
  title,
  itemIds: items.map(item => item.id),
  findItems: () => items,
});

export function itemTarget(item) {
  if (item.kind === 'album' && !item.children) {
    const findItems = async ({ client }) =>
      (await fetchItem(client, item.id)).children;
    return { title: item.title, itemIds: [], findItems };
  }
  return itemsTarget(
    item.title,
    item.kind === 'album' ? item.children : [item],
  );
}

/** Missing entries are left out, and so are live ones, which have no file. */
export function playlistTarget({ id, name, itemIds, liveIds, unavailable }) {
  const leftOutIds = new Set([...unavailable.map(item => item.id), ...liveIds]);
  const wantedIds = [...new Set(itemIds)].filter(
    itemId => !leftOutIds.has(itemId),
  );
  return {
    title: name,
    itemIds: wantedIds,
    playlist: { id, name, itemIds },
    findItems: async ({ client }) =>
      (await lookUpItems(client, wantedIds)).filter(isDownloadable),
  };
}
