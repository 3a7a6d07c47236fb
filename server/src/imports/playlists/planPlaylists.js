import chunk from 'lodash/chunk';
import {
  MAX_PLAYLIST_ENTRIES,
  PLAYLIST_KINDS,
} from '../../../../contract/playlists';

/**
 * Each playlist as `{ key, name, itemIds }`, without the entries that did not match.
 * One that is left empty is not brought, and one that is too long comes in parts.
 */
export const planPlaylists = (playlists, oursOfKey) =>
  playlists.flatMap(({ key, name, itemKeys }) => {
    const ids = itemKeys
      .map(itemKey => oursOfKey(itemKey)[0])
      .filter(item => PLAYLIST_KINDS.includes(item?.kind))
      .map(item => item.id);
    return chunk(ids, MAX_PLAYLIST_ENTRIES).map((itemIds, n) =>
      n === 0
        ? { key, name, itemIds }
        : { key: `${key}/${n}`, name: `${name} (${n + 1})`, itemIds },
    );
  });
