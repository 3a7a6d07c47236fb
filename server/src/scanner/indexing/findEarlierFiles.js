import groupBy from 'lodash/groupBy';
import { nameOf } from '../../core/paths';
import { describedDetails } from '../../details/layDetails';

// Where several vanished files had the same content, the surest sign decides.
const SIGNS_OF_A_MOVE = [
  file => file.matchKey,
  file => [nameOf(file.path), file.modifiedMs],
  file => nameOf(file.path),
  file => [file.season, file.episode, file.trackNo, file.modifiedMs],
  file => [file.season, file.episode, file.trackNo],
  () => '',
];

/** A reading in the shape of a known file, so that the two can be compared. */
const asFile = ({ item, file, partialHash }) => ({
  ...describedDetails(item),
  ...file,
  matchKey: item.matchKey,
  partialHash,
});

/**
 * Maps each reading to the known file that it was before, if any. That is the file
 * with the same content and path, or else one with the same content that has moved, or
 * else the file that it replaces at its path.
 */
export function findEarlierFiles(readings, knownFiles) {
  const earlierOf = new Map();
  const unmatched = new Set(knownFiles);

  function matchBy(signOf) {
    const waiting = new Map(Object.entries(groupBy([...unmatched], signOf)));
    for (const reading of unmatched.size > 0 ? readings : []) {
      const earlier =
        !earlierOf.has(reading) &&
        waiting.get(signOf(asFile(reading)))?.shift();
      if (earlier) {
        earlierOf.set(reading, earlier);
        unmatched.delete(earlier);
      }
    }
  }

  matchBy(file => `${file.partialHash} ${file.path}`);
  for (const signOf of SIGNS_OF_A_MOVE) {
    matchBy(file => `${file.partialHash} ${signOf(file)}`);
  }
  matchBy(file => file.path);
  return earlierOf;
}
