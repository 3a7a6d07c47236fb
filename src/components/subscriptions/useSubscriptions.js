import { useEffect } from 'react';
import { fetchSubscriptions } from '../../api/subscriptions';
import { useServerView } from '../../hooks/useServerView';
import { useServices } from '../../hooks/useServices';

const KEY = 'subscriptions';
const WHILE_REFRESHING_MS = 1500;

/** The household's subscriptions, as a view that follows their refreshes. */
export function useSubscriptions() {
  const { views } = useServices();
  const view = useServerView(KEY, (client, signal) =>
    fetchSubscriptions(client, { signal }),
  );
  const isFollowing =
    !view.error && view.data?.items.some(each => each.isRefreshing);

  useEffect(() => {
    const timer =
      isFollowing &&
      setInterval(() => views.invalidate(KEY), WHILE_REFRESHING_MS);
    return () => clearInterval(timer);
  }, [isFollowing, views]);

  return view;
}
