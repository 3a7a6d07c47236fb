import { fetchSubscriptions } from '../../api/subscriptions';
import { useRefreshEvery } from '../../hooks/useRefreshEvery';
import { useServerView } from '../../hooks/useServerView';

const KEY = 'subscriptions';
const WHILE_REFRESHING_MS = 1500;

const isRefreshing = subscription => subscription.isRefreshing;

/** The household's subscriptions, as a view that follows their refreshes. */
export function useSubscriptions() {
  const view = useServerView(KEY, (client, signal) =>
    fetchSubscriptions(client, { signal }),
  );
  useRefreshEvery(WHILE_REFRESHING_MS, {
    prefix: KEY,
    isWanted: !view.error && Boolean(view.data?.items.some(isRefreshing)),
  });

  return view;
}
