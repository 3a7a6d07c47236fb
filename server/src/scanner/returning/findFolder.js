import path from 'node:path';
import takeWhile from 'lodash/takeWhile';
import { folderOf } from '../../core/paths';

const stepsOf = folder => (folder ? folder.split('/') : []);

export const isUnder = (top, place) =>
  top === '' || `${place}/`.startsWith(`${top}/`);

export const fullPathOf = ({ root }, place) =>
  place ? `${root}/${place}` : root;

/** A file that went from "a/b/c" to "x/c" shows that the folder "a/b" is now "x". */
function newStepsOf(folder, { old, arrival }) {
  const depth = stepsOf(folder).length;
  const before = stepsOf(folderOf(old.path));
  const after = stepsOf(folderOf(arrival.path));
  while (before.length > depth && before.pop() === after.at(-1)) {
    after.pop();
  }
  return after;
}

const sharedSteps = (some, others) =>
  takeWhile(some, (step, at) => step === others[at]);

/**
 * The folder of `source` that a `folder` of the source `removed` has become, or
 * null. It goes by the `pairs` of files that were in it, or else by its place on
 * the disk. A folder above the source's own becomes its top.
 */
export function findFolder(folder, pairs, { removed, source }) {
  if (pairs.length > 0) {
    return pairs
      .map(pair => newStepsOf(folder, pair))
      .reduce(sharedSteps)
      .join('/');
  }
  const fullPath = fullPathOf(removed, folder);
  if (isUnder(source.root, fullPath)) {
    return path.posix.relative(`${source.root}/`, fullPath);
  }
  return isUnder(fullPath, source.root) ? '' : null;
}
