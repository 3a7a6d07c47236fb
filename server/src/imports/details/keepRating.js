import pick from 'lodash/pick';
import { OLDEST_CHILD_AGE, RATING } from '../../reading/ageRatings';

/**
 * The `details` of a title, with its `earlier` rating if the other server has lost that.
 * A daily run could otherwise show it to a child who may see what is unrated. A rating
 * for children does go once that server has found the file to be another work.
 */
export function keepRating(details, earlier) {
  if (!earlier || 'minAge' in details) {
    return details;
  }
  const isAnotherWork = details.title && details.title !== earlier.title;
  return isAnotherWork && earlier.minAge <= OLDEST_CHILD_AGE
    ? details
    : { ...details, ...pick(earlier, RATING) };
}
