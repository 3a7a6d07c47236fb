import { folderOf, nameOf } from '../../src/locations/paths';
import { findSidecars } from '../../src/reading/findSidecars';
import { readName } from '../../src/reading/readName';

/** The sidecars of `path` in a source that holds just it and `others`. */
export function sidecarsAmong(sourceType, path, others) {
  const listFolder = folder =>
    [...new Set([path, ...others])]
      .filter(each => folderOf(each) === folder)
      .map(each => ({ name: nameOf(each), size: 1, modifiedMs: 1 }));
  return findSidecars(sourceType, path, listFolder);
}

/** What each path says, given that the others are beside it. */
export const namesAmong = (sourceType, paths) =>
  paths.map(path =>
    readName(sourceType, path, sidecarsAmong(sourceType, path, paths).context),
  );

export const countDistinct = (list, field) =>
  new Set(list.map(entry => entry[field])).size;
