/**
 * What a Download button stands for: `{ title, itemIds, findItems(services),
 * playlist? }`. The ids are those known without asking the server.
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

/** It leaves out the entries that are missing, and those such as stations that are no file. */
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
