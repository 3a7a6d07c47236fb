import unionBy from 'lodash/unionBy';
import { useServices } from '../../../hooks/useServices';
import { useOwnerView } from '../useOwnerView';

/**
 * The grid's titles as a view, with `loadMore`. Only new `filters` load it afresh, so
 * that a title stays under the finger when its tick changes. The data names them.
 */
export function useTitles(limits, filters) {
  const { profiles } = useServices();
  const key = JSON.stringify(filters);
  const loadPage = (cursor, signal) =>
    profiles.previewTitles({ ...limits, ...filters, cursor }, { signal });
  const view = useOwnerView(key, async signal => ({
    ...(await loadPage(undefined, signal)),
    key,
  }));

  async function addPage(list, signal) {
    const page = await loadPage(list.nextCursor, signal);
    return { ...list, ...page, items: unionBy(list.items, page.items, 'id') };
  }
  const loadMore = () => view.data?.nextCursor && view.extend(addPage);

  // With titles on screen, what failed was a later page.
  return { ...view, loadMore, refresh: view.data ? loadMore : view.refresh };
}
