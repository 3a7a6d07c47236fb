/**
 * What a Download button stands for: `{ title, itemIds, findItems(services),
 * playlist? }`. The ids are those known without asking the server.
 */
import { fetchItem } from '../../api/items';
import { lookUpItems } from '../../api/playlists';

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

export function playlistTarget({ id, name, itemIds, unavailable = [] }) {
  const goneIds = new Set(unavailable.map(item => item.id));
  const presentIds = [...new Set(itemIds)].filter(
    itemId => !goneIds.has(itemId),
  );
  return {
    title: name,
    itemIds: presentIds,
    playlist: { id, name, itemIds },
    findItems: ({ client }) => lookUpItems(client, presentIds),
  };
}
