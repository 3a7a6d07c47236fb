import compact from 'lodash/compact';
import { withDashes } from './values';

const seriesKeysOf = ({ providerIds: { custom, tvdb, imdb } }) =>
  compact([custom, tvdb, imdb]);

function episodeKeysOf({ parentNumber, number }, series) {
  if (!series || parentNumber === null || number === null) {
    return [];
  }
  const ending = [parentNumber, number]
    .map(each => String(each).padStart(3, '0'))
    .join('');
  const keys = seriesKeysOf(series);
  return (keys.length > 0 ? keys : [withDashes(series.id)]).map(
    key => key + ending,
  );
}

function sharedKeysOf(entry, entryWith) {
  switch (entry.kind) {
    case 'movie':
      return [entry.providerIds.tmdb, entry.providerIds.imdb];
    case 'series':
      return seriesKeysOf(entry);
    case 'episode':
      return episodeKeysOf(entry, entryWith.get(entry.holderId));
    default:
      return [entry.storedKey];
  }
}

/**
 * Jellyfin saves what a user did under several keys, so that it outlives a replaced
 * file. Their rows can come to differ, and then the one with the earliest key counts.
 * This gives the keys of each entry in that order, by the entry's id.
 */
export function userDataKeysOf(entries) {
  const entryWith = new Map(entries.map(entry => [entry.id, entry]));
  return new Map(
    entries.map(entry => [
      entry.id,
      compact([...sharedKeysOf(entry, entryWith), withDashes(entry.id)]),
    ]),
  );
}
