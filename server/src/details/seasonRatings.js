import { isLaxer, strictestRating } from '../reading/ageRatings';
import { foldersDownTo } from './folderEdits';

// The owner's rating of a series or album wins over every folder's. For a stricter
// rating of a season's or a disc's folder to count, each item in it gets that rating
// as its own correction.

/** Whether both are rated by the owner, and the folder holds only a part of `parent`. */
export const ratesPartOf = (parent, { folder, edits }) =>
  'minAge' in edits &&
  'minAge' in (parent?.edits ?? {}) &&
  !foldersDownTo(parent.folder).includes(folder);

/** The correction that a child of `parent` gets from these folders, which may be empty. */
export function seasonRatingOf(parent, folders) {
  const stricter = folders
    .filter(folder => ratesPartOf(parent, folder))
    .map(({ edits }) => edits)
    .filter(edits => isLaxer(parent.edits, edits));
  return stricter.length > 0 ? strictestRating(stricter) : {};
}
