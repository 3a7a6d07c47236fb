import uniq from 'lodash/uniq';
import { nameOf } from '../../core/paths';
import { databaseIdsIn } from '../../reading/names/titles';

/**
 * The ids, such as "imdb-tt0000417", in the names of a film or series of ours. Its
 * folder's count only if the folder gave it its name, since one may hold several films.
 */
export function namedIdsOf({ matchKey, folder, paths }) {
  const inFolder = databaseIdsIn(nameOf(folder ?? ''));
  const isOwnFolder = inFolder.some(id => matchKey?.endsWith(`|${id}`));
  return uniq([
    ...paths.flatMap(path => databaseIdsIn(nameOf(path))),
    ...(isOwnFolder ? inFolder : []),
  ]);
}

const databaseOf = id => id.split('-')[0];

/** Whether some database has one id in the first list, and another in the second. */
export const contradict = (ids, otherIds) =>
  ids.some(
    id =>
      !otherIds.includes(id) &&
      otherIds.some(other => databaseOf(other) === databaseOf(id)),
  );
