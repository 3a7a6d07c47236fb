import { useCallback, useState } from 'react';
import { useServerView } from './useServerView';
import { useSettled } from './useSettled';

const PAGE_SIZE = 120;
const SCROLL_PAUSE_MS = 60;

const pageNumberOf = index => Math.floor(index / PAGE_SIZE);

function usePage({ name, paramsAt, fetchPage }, number, options) {
  const params = { ...paramsAt(number * PAGE_SIZE), limit: PAGE_SIZE };
  const view = useServerView(
    `${name}:${JSON.stringify(params)}`,
    (client, signal) => fetchPage(client, params, { signal }),
    options,
  );
  return { ...view, number };
}

function useNearbyPage(list, number, total) {
  const enabled = number > 0 && number * PAGE_SIZE < total;
  return usePage(list, number, { enabled, keep: false });
}

/**
 * Gives the items of a long list by index, and loads only the pages that are
 * needed: the first page, which is also stored, and the three pages round the
 * index last given to `lookAt`. `itemAt(index)` is undefined until that page
 * has arrived.
 *
 * `list` is `{ name, paramsAt(index), fetchPage(client, params, { signal }) }`.
 */
export function usePageWindow(list, startIndex = 0) {
  const [numberInView, setNumberInView] = useState(pageNumberOf(startIndex));
  const centre = useSettled(numberInView, SCROLL_PAUSE_MS);
  const firstPage = usePage(list, 0);
  const total = firstPage.data?.total ?? 0;

  // Hooks can't come and go, so page n always uses hook n % 3 of the three below.
  // A page thus keeps its hook while it is nearby, and scrolling on loads only
  // the new page.
  const nearby = [centre - 1, centre, centre + 1].sort(
    (a, b) => ((a + 3) % 3) - ((b + 3) % 3),
  );
  const pages = [
    firstPage,
    useNearbyPage(list, nearby[0], total),
    useNearbyPage(list, nearby[1], total),
    useNearbyPage(list, nearby[2], total),
  ];
  const pageAt = number => pages.find(page => page.number === number);

  return {
    total,
    firstPage,
    pageInView: pageAt(centre),
    itemAt: index =>
      pageAt(pageNumberOf(index))?.data?.items[index % PAGE_SIZE],
    lookAt: useCallback(index => setNumberInView(pageNumberOf(index)), []),
  };
}
