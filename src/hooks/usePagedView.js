import { useRef, useState } from 'react';
import { useServerView } from './useServerView';
import { useServices } from './useServices';

const NO_ITEMS = [];
const MOST_STORED_ITEMS = 600;

// The library can change between two pages, and then an item comes twice.
function joinPages(list, page) {
  const seen = new Set(list.items.map(item => item.id));
  const added = page.items.filter(item => !item.id || !seen.has(item.id));
  return { ...list, ...page, items: [...list.items, ...added] };
}

/**
 * `useServerView` for a list that comes in pages from
 * `loadPage(client, { cursor, signal })`. It adds `items`, `total`, `hasMore`,
 * `isLoadingMore` and `loadMore`.
 */
export function usePagedView(key, loadPage, options) {
  const { client } = useServices();
  const [isLoadingMore, setIsLoadingMore] = useState(false);
  const growingKey = useRef(null);

  async function addPage(list, signal) {
    const cursor = list.nextCursor;
    return cursor
      ? joinPages(list, await loadPage(client, { cursor, signal }))
      : list;
  }

  // A refresh loads as many pages as are shown, so that the list keeps its
  // scroll position.
  async function loadAsFarAsShown(_client, signal, shown) {
    let list = await loadPage(client, { cursor: undefined, signal });
    while (list.nextCursor && list.items.length < shown?.items.length) {
      list = await addPage(list, signal);
    }
    return list;
  }

  const { extend, ...view } = useServerView(key, loadAsFarAsShown, options);
  const items = view.data?.items ?? NO_ITEMS;
  const hasMore = Boolean(view.data?.nextCursor);

  async function loadMore() {
    if (hasMore && growingKey.current !== key) {
      growingKey.current = key;
      setIsLoadingMore(true);
      await extend(addPage, { shouldStore: items.length < MOST_STORED_ITEMS });
      growingKey.current = null;
      setIsLoadingMore(false);
    }
  }

  const total = view.data?.total ?? 0;
  return { ...view, items, total, hasMore, isLoadingMore, loadMore };
}
