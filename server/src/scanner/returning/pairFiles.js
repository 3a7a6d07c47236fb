import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { groupBySign } from '../../core/groupBySign';
import { nameOf } from '../../core/paths';

const lastSteps = (path, count) => path.split('/').slice(-count);

// From the surest sign that two files are one to the least sure. A cloud folder's
// file has no hash of its content, so it is known by its name, size and date.
const SIGNS = [
  file => [file.partialHash, file.fullPath],
  file => [file.partialHash, file.path],
  file => [file.partialHash, lastSteps(file.fullPath, 3)],
  file => [file.partialHash, lastSteps(file.fullPath, 2)],
  file => [nameOf(file.path), file.size, file.modifiedMs],
  file => [file.partialHash, nameOf(file.path)],
  file => [file.partialHash],
  file => [file.workKey],
  file => [file.fullPath],
];

/**
 * `{ old, arrival }` for each item of a removed source that has arrived again,
 * as one of its files from each side. A sign that several files share says nothing.
 */
export function pairFiles(oldFiles, arrivals) {
  const pairs = [];
  const pairedIds = new Set();
  const isFree = file => !pairedIds.has(file.itemId);
  for (const signOf of SIGNS) {
    const waiting = groupBySign(oldFiles.filter(isFree), signOf);
    const arrived = groupBySign(arrivals.filter(isFree), signOf);
    for (const [sign, [arrival, ...alike]] of Object.entries(arrived)) {
      const [old, ...others] = waiting[sign] ?? [];
      const isSure = old && alike.length + others.length === 0;
      if (isSure && isFree(old) && isFree(arrival)) {
        pairs.push({ old, arrival });
        pairedIds.add(old.itemId).add(arrival.itemId);
      }
    }
  }
  // Where a copy is what was removed, the original stays as it is.
  return pairs.filter(({ old, arrival }) => arrival.foundAt > old.foundAt);
}

/** `{ oldId, newId }` of the series and albums whose children stayed together. */
export function pairParents(pairs) {
  const links = uniqBy(
    pairs
      .map(({ old, arrival }) => ({
        oldId: old.parentId,
        newId: arrival.parentId,
      }))
      .filter(({ oldId, newId }) => oldId && newId),
    ({ oldId, newId }) => oldId + newId,
  );
  const [byOld, byNew] = [groupBy(links, 'oldId'), groupBy(links, 'newId')];
  return links.filter(
    ({ oldId, newId }) => byOld[oldId].length + byNew[newId].length === 2,
  );
}
