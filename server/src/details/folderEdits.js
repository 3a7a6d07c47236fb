import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import { folderOf } from '../core/paths';

// A corrected folder is `{ sourceId, folder, edits }`, and a list of them runs from
// the outermost to the innermost. An artist has no folder.

/** "a/b" gives "", "a" and "a/b". */
export const foldersDownTo = folder =>
  folder ? [...foldersDownTo(folderOf(folder)), folder] : [''];

export const editsOfFolders = folders =>
  Object.assign({}, ...folders.map(({ edits }) => edits));

/**
 * An item that moves keeps what the folders that it leaves gave it, except for the
 * fields that a folder which it enters corrects too.
 */
export function carriedAfterMove(carriedEdits, foldersBefore, foldersAfter) {
  const left = editsOfFolders(difference(foldersBefore, foldersAfter));
  const entered = editsOfFolders(difference(foldersAfter, foldersBefore));
  return omit({ ...left, ...carriedEdits }, Object.keys(entered));
}

/** An item stops carrying corrections once its folders give it all of them. */
export function withoutNeedlessCarrying({ folders, carriedEdits }) {
  const given = editsOfFolders(folders);
  const isNeedless = isEqual({ ...given, ...carriedEdits }, given);
  return { carriedEdits: isNeedless ? {} : carriedEdits };
}

/** A move from "Late/Wolves" to "Night/Wolves" suggests that "Late" is now "Night". */
export function likelyNewName(folder, from, to) {
  if (from.sourceId !== to.sourceId || !to.folder) {
    return null;
  }
  const below = from.folder.slice(folder.length);
  return to.folder.endsWith(below)
    ? to.folder.slice(0, to.folder.length - below.length)
    : null;
}
