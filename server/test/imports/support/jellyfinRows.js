// The rows that are alike in Jellyfin's two layouts.
import {
  entriesOf,
  hexIdOf,
  ITEM_COLUMNS,
  itemColumnsOf,
} from './jellyfinAndEmby';

const TYPE_OF_KIND = {
  movie: 'Entities.Movies.Movie',
  homeVideo: 'Entities.Video',
  musicVideo: 'Entities.MusicVideo',
  series: 'Entities.TV.Series',
  season: 'Entities.TV.Season',
  episode: 'Entities.TV.Episode',
  artist: 'Entities.Audio.MusicArtist',
  album: 'Entities.Audio.MusicAlbum',
  track: 'Entities.Audio.Audio',
  folder: 'Entities.Folder',
  person: 'Entities.Person',
  collection: 'Entities.Movies.BoxSet',
  playlist: 'Playlists.Playlist',
};

export const USERS_SCHEMA = `
  create table Users (Id text primary key, InternalId int, Username text);
  create table __EFMigrationsHistory (MigrationId text primary key);`;

export const JELLYFIN_COLUMNS = `${ITEM_COLUMNS}, ForcedSortName text, Album text,
  Genres text, Studios text, DateCreated text,
  ParentId, SeasonId, SeriesId, OwnerId, PrimaryVersionId`;

export const guidOf = key =>
  hexIdOf(key)
    .match(/^(.{8})(.{4})(.{4})(.{4})(.{12})$/)
    .slice(1)
    .join('-');

export const timeOf = ms =>
  ms ? new Date(ms).toISOString().replace('T', ' ').replace('Z', '0000') : null;

export function writeUsers(insert, { accounts = [] }) {
  accounts.forEach(({ id, name }, n) =>
    insert('Users', {
      Id: guidOf(id).toUpperCase(),
      InternalId: n + 1,
      Username: name,
    }),
  );
}

/** Each further file of an item is a video of its own, which the item owns. */
export const jellyfinEntriesOf = library =>
  entriesOf(library).flatMap(entry => [
    entry,
    ...(entry.paths ?? []).slice(1).map(file => ({
      key: file,
      kind: 'homeVideo',
      paths: [file],
      ownerKey: entry.key,
    })),
  ]);

/** `storedIdOf(key)` gives an id as the layout stores it. */
export function jellyfinColumnsOf(entry, storedIdOf) {
  const idOf = key => key && storedIdOf(key);
  return {
    ...itemColumnsOf(entry),
    Type: `MediaBrowser.Controller.${TYPE_OF_KIND[entry.kind]}`,
    SortName: entry.title?.toLowerCase(),
    ForcedSortName: entry.sortAs,
    Genres: entry.genres?.join('|'),
    Studios: entry.studios?.join('|'),
    DateCreated: timeOf(entry.addedAt),
    ParentId: idOf(entry.parentKey),
    SeasonId: idOf(entry.seriesKey && entry.parentKey),
    SeriesId: idOf(entry.seriesKey),
    OwnerId: idOf(entry.ownerKey),
  };
}

export const ownerDataOf = ({ accountId }) => ({
  OwnerUserId: accountId ? hexIdOf(accountId) : '0'.repeat(32),
  Shares: [],
});
