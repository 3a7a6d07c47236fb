import dayjs from 'dayjs';
import { formatCount, joinFacts } from '../../../contract/wording/formatText';
import { ABOUT_TYPE } from '../../../contract/wording/subscriptionTypes';
import { formatDate, formatTimeOfDay } from '../../utils/formatDate';

function freshnessOf({ isRefreshing, refreshedAt }) {
  if (isRefreshing) {
    return 'Refreshing';
  }
  if (!refreshedAt) {
    return 'Never refreshed';
  }
  return dayjs().isSame(refreshedAt, 'day')
    ? `Refreshed ${formatTimeOfDay(refreshedAt)}`
    : `Refreshed ${formatDate(refreshedAt)}`;
}

/** "212 episodes · Refreshed 8:30 PM". */
export function subscriptionFactsOf(subscription) {
  const { holds } = ABOUT_TYPE[subscription.type];
  const { itemCount } = subscription;
  return joinFacts(
    holds && itemCount > 0 && formatCount(itemCount, holds),
    // On a narrow phone it moves to the next line whole.
    freshnessOf(subscription).replace(/ /g, '\u00a0'),
  );
}

export const refreshOutcomeOf = ({ title, error, isRefreshing }) =>
  error ?? `${title} is ${isRefreshing ? 'still refreshing' : 'up to date'}`;

/** "12 podcasts added · 3 already here". */
export const importSummaryOf = ({ added, alreadyThere, skipped }) =>
  joinFacts(
    `${formatCount(added, 'podcast')} added`,
    alreadyThere > 0 && `${alreadyThere} already here`,
    skipped.length > 0 &&
      `No usable address for ${
        skipped.length === 1 ? skipped[0] : skipped.length
      }`,
  );
