import groupBy from 'lodash/groupBy';
import uniqBy from 'lodash/uniqBy';
import { isSameName } from '../../../reading/text';
import { ancestryOf } from '../jellyfinAndEmby/ancestry';
import { ITEM_COLUMNS, unpackList } from '../jellyfinAndEmby/columns';
import { idOf, msOf } from './values';

const ENTITIES = 'MediaBrowser.Controller.Entities';

export const PERSON = `${ENTITIES}.Person`;
export const COLLECTION = `${ENTITIES}.Movies.BoxSet`;
export const PLAYLIST = 'MediaBrowser.Controller.Playlists.Playlist';

const KIND_OF_TYPE = {
  [`${ENTITIES}.Movies.Movie`]: 'movie',
  [`${ENTITIES}.Video`]: 'movie',
  [`${ENTITIES}.MusicVideo`]: 'movie',
  [`${ENTITIES}.TV.Series`]: 'series',
  [`${ENTITIES}.TV.Season`]: 'season',
  [`${ENTITIES}.TV.Episode`]: 'episode',
  [`${ENTITIES}.Audio.MusicArtist`]: 'artist',
  [`${ENTITIES}.Audio.MusicAlbum`]: 'album',
  [`${ENTITIES}.Audio.Audio`]: 'track',
  [`${ENTITIES}.Folder`]: 'folder',
  [COLLECTION]: 'folder',
};

/**
 * An album there is a folder, which may have a folder for each disc. One that holds
 * tracks of several albums is named after one of them, and the rest are not on it.
 */
function putOnAlbums(entries) {
  const entryWith = new Map(entries.map(entry => [entry.id, entry]));
  const tracksIn = groupBy(
    entries.filter(({ kind }) => kind === 'track'),
    track =>
      ancestryOf(track, entryWith).find(({ kind }) => kind === 'album')?.id,
  );
  for (const album of entries.filter(({ kind }) => kind === 'album')) {
    const tracks = tracksIn[album.id] ?? [];
    const isMixed = uniqBy(tracks, 'albumTag').length > 1;
    for (const track of tracks) {
      if (!isMixed || isSameName(track.albumTag, album.title)) {
        track.holderId = album.id;
      }
    }
  }
}

/**
 * The entries in either layout's table of items, without trailers and other extras.
 * `table` is `{ name, id }`, and `restOf(id)` gives what the layouts keep differently.
 */
export function readEntries(db, table, restOf) {
  const rows = db.all(
    `select ${table.id} as id, ${ITEM_COLUMNS}, Type as kind,
      ForcedSortName as sortAs, Album as albumTag, ParentId as parentId,
      SeasonId as seasonId, SeriesId as holderId, OwnerId as ownerId,
      PrimaryVersionId is not null as isVersion,
      Genres as genres, Studios as studios, DateCreated as addedAt
    from ${table.name}
    where Type in (select value from json_each(?)) and ExtraType is null`,
    JSON.stringify(Object.keys(KIND_OF_TYPE)),
  );
  const entries = rows.map(row =>
    Object.assign(row, restOf(idOf(row.id)), {
      id: idOf(row.id),
      kind: KIND_OF_TYPE[row.kind],
      parentId: idOf(row.seasonId) ?? idOf(row.parentId),
      holderId: idOf(row.holderId),
      ownerId: idOf(row.ownerId),
      genres: unpackList(row.genres),
      studios: unpackList(row.studios),
      addedAt: msOf(row.addedAt),
    }),
  );
  putOnAlbums(entries);
  return entries;
}
