import { describeError } from '../../api/ApiError';
import {
  refreshSubscription,
  removeSubscription,
} from '../../api/subscriptions';
import { useServices } from '../../hooks/useServices';
import {
  refreshOutcomeOf,
  removalQuestion,
} from '../../lib/describeSubscription';
import { confirm } from '../../overlays/confirm';
import { showToast } from '../../overlays/toasts';

/** What the owner can do with a subscription, and `announce(message)` for any change. */
export function useSubscriptionActions() {
  const { client, views } = useServices();

  function announce(message) {
    showToast({ message });
    return views.invalidate();
  }

  return {
    announce,

    refresh: ({ id }) =>
      refreshSubscription(client, id)
        .then(refreshOutcomeOf, describeError)
        .then(announce),

    async remove(subscription) {
      if (await confirm(removalQuestion(subscription))) {
        await removeSubscription(client, subscription.id)
          .then(() => `${subscription.title} removed`, describeError)
          .then(announce);
      }
    },
  };
}
