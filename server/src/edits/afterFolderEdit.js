import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { ratesPartOf, seasonRatingOf } from '../details/seasonRatings';
import { RATING } from '../reading/ageRatings';

/**
 * An item's corrections, once a folder that it lies in has changed from `before` to
 * `after`. It loses the `overruled` fields, and a season's rating is handed down anew.
 */
export function afterFolderEdit(item, { before, after, overruled }) {
  const wasHandedDown =
    ratesPartOf(item.parent, before) &&
    item.edits.ageRating === before.edits.ageRating;
  const own = wasHandedDown ? omit(item.edits, RATING) : item.edits;
  return {
    edits: { ...seasonRatingOf(item.parent, [after]), ...omit(own, overruled) },
    carriedEdits: omit(item.carriedEdits, overruled),
  };
}

/**
 * A series may lie in two folders. Where one of them overrules the series' corrections,
 * an episode in the other carries them, since nothing else would keep its rating.
 */
export const keepParentEdits = ({ carriedEdits, parent }, { overruled }) => ({
  carriedEdits: { ...carriedEdits, ...pick(parent.edits, overruled) },
});
