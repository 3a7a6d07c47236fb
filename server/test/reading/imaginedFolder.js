import uniq from 'lodash/uniq';
import { folderOf, nameOf } from '../../src/core/paths';
import { findSidecars } from '../../src/reading/findSidecars';
import { readName } from '../../src/reading/readName';

const foldersAbove = path =>
  path.includes('/') ? [folderOf(path), ...foldersAbove(folderOf(path))] : [];

/** The sidecars of `path` in a source that holds just it and `others`. */
export function sidecarsAmong(sourceType, path, others) {
  const paths = uniq([path, ...others]);
  const folders = uniq(paths.flatMap(foldersAbove));
  const namesIn = (folder, candidates) =>
    candidates.filter(each => folderOf(each) === folder).map(nameOf);
  const listFolder = folder => ({
    files: namesIn(folder, paths).map(name => ({
      name,
      size: 1,
      modifiedMs: 1,
    })),
    folders: namesIn(folder, folders),
  });
  return findSidecars(sourceType, path, listFolder);
}

/** What each path says, given that the others are beside it. */
export const namesAmong = (sourceType, paths) =>
  paths.map(path =>
    readName(sourceType, path, sidecarsAmong(sourceType, path, paths).context),
  );

export const countDistinct = (list, field) =>
  new Set(list.map(entry => entry[field])).size;
