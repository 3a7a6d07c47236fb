import fs from 'node:fs';
import path from 'node:path';
import differenceBy from 'lodash/differenceBy';
import maxBy from 'lodash/maxBy';
import { isGone, reasonFor } from '../../../core/locationErrors';
import { importProblem } from '../../importProblem';
import { FILES } from '../store/layout';

// Browsers number a second download, each in a place of its own.
const COPY_MARK = / ?\(\d+\)|[-_ .]\d+|(?: -)? copy/g;
const ENDING = /(\.tsv|\.gz|\.txt)+$/;
const UNFINISHED_ENDING = /\.(crdownload|download|opdownload|part|partial)$/;

function isNamedAfter(file, entry) {
  const name = entry.toLowerCase().replace(COPY_MARK, '');
  return ENDING.test(name) && name.replace(ENDING, '') === file.name;
}

const isPartOf = (file, entry) =>
  UNFINISHED_ENDING.test(entry) &&
  isNamedAfter(file, entry.replace(UNFINISHED_ENDING, ''));

export const isCatalogueEntry = entry =>
  FILES.some(file => isNamedAfter(file, entry) || isPartOf(file, entry));

/** Some programs unpack a file into a folder of its name, where it may be "data.tsv". */
function copiesAt(file, place) {
  const stats = fs.statSync(place);
  if (stats.isDirectory()) {
    return fs
      .readdirSync(place)
      .filter(entry => entry === 'data.tsv' || isNamedAfter(file, entry))
      .flatMap(entry => copiesAt(file, path.join(place, entry)));
  }
  return stats.isFile() ? [{ place, stats }] : [];
}

function newestCopy(file, folder, entries) {
  const copies = entries
    .filter(entry => isNamedAfter(file, entry))
    .flatMap(entry => copiesAt(file, path.join(folder, entry)));
  if (copies.length === 0) {
    return [];
  }
  const { place, stats } = maxBy(copies, 'stats.mtimeMs');
  return {
    name: file.name,
    path: place,
    size: stats.size,
    revision: `${stats.size} ${stats.mtimeMs}`,
  };
}

/**
 * A file that is on its way must not be taken for one that is not wanted. Firefox
 * holds its place with an empty file, and other browsers add an ending to its name.
 */
function requireFinished(entries, found) {
  const lacking = differenceBy(FILES, found, 'name');
  const unfinished =
    found.find(file => file.size === 0)?.path ??
    entries.find(entry => lacking.some(file => isPartOf(file, entry)));
  if (unfinished) {
    throw importProblem(
      `"${unfinished}" has not finished downloading. Wait for it or delete it, and try again.`,
    );
  }
}

function entriesOf(folder) {
  try {
    return fs.readdirSync(folder);
  } catch (error) {
    if (isGone(error)) {
      return [];
    }
    throw error;
  }
}

/** `{ name, path, size, revision }` of each of IMDb's files that a folder has. */
export function findCatalogueFiles(folder) {
  try {
    const entries = entriesOf(folder);
    const found = FILES.flatMap(file => newestCopy(file, folder, entries));
    requireFinished(entries, found);
    return found;
  } catch (error) {
    throw error.syscall
      ? importProblem(`Can't read "${error.path}". ${reasonFor(error)}`)
      : error;
  }
}
