import { removalQuestion } from '../../../contract/wording/describeRemoval';
import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { describeError } from '../../api/ApiError';
import {
  refreshSubscription,
  removeSubscription,
} from '../../api/subscriptions';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { confirm } from '../ui/confirm';
import { refreshOutcomeOf } from './describeSubscription';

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

    async remove({ id, type, title }) {
      if (await confirm(removalQuestion(title, ABOUT_TYPE[type].name))) {
        await removeSubscription(client, id)
          .then(() => `${title} removed`, describeError)
          .then(announce);
      }
    },
  };
}
