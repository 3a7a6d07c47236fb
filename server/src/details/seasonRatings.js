import { isLaxer, strictestRating } from '../reading/ageRatings';
import { foldersDownTo } from './folderEdits';

// The owner's rating of a series or album wins over every folder's. So a season's
// or a disc's folder gives a stricter one to each of its items as their own.

export const isRatedBelow = (parent, { folder, edits }) =>
  'minAge' in edits &&
  'minAge' in (parent?.edits ?? {}) &&
  !foldersDownTo(parent.folder).includes(folder);

/** The correction that a child of `parent` gets from these folders, which may be empty. */
export function seasonRatingOf(parent, folders) {
  const stricter = folders
    .filter(folder => isRatedBelow(parent, folder))
    .map(({ edits }) => edits)
    .filter(edits => isLaxer(parent.edits, edits));
  return stricter.length > 0 ? strictestRating(stricter) : {};
}
