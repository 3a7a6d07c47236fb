import memoize from 'lodash/memoize';
import { writeDatabase } from '../sqlite';
import { clockTimeOf, COMMON_TABLES, listOf, splitAddress } from './columns';

const KODI_18 = 72;
const COMPOSER = 2;

const schemaOf = released => `${COMMON_TABLES}
  create table path (idPath integer primary key, strPath text);
  create table artist (idArtist integer primary key, strArtist text, strGenres text,
    strMoods text, strBiography text, strMusicBrainzArtistID text);
  create table album (idAlbum integer primary key, strAlbum text, strGenres text,
    strMoods text, strReview text, strLabel text, fRating float, ${released});
  create table song (idSong integer primary key, idAlbum integer, idPath integer,
    strFileName text, strTitle text, strGenres text, mood text, rating float,
    iTimesPlayed integer, lastplayed text, dateAdded text, ${released},
    iStartOffset integer default 0, iEndOffset integer default 0);
  create table role (idRole integer primary key, strRole text);
  create table song_artist (idSong integer, idRole integer, iOrder integer,
    strArtist text);`;

const utcTimeOf = ms =>
  ms && new Date(ms).toISOString().slice(0, 19).replace('T', ' ');

function writeArtist(item, { insert, writeArt }) {
  const id = insert('artist', {
    strArtist: item.title,
    strGenres: listOf(item.genres),
    strMoods: listOf(item.moods),
    strBiography: item.description,
  });
  const { primary: thumb, backdrop: fanart } = item.pictures ?? {};
  writeArt(insert, 'artist', id, { thumb, fanart });
  return id;
}

function writeAlbum(item, { insert, writeArt, released }) {
  const id = insert('album', {
    strAlbum: item.title,
    strGenres: listOf(item.genres),
    strMoods: listOf(item.moods),
    strReview: item.description,
    strLabel: listOf(item.studios),
    fRating: item.score,
    [released]: item.year,
  });
  writeArt(insert, 'album', id, { thumb: item.pictures?.primary });
  return id;
}

function writeSong(item, writer) {
  const { insert, released, playTimeOf, pathIdOf, viewingOf, idOf } = writer;
  const [folder, strFileName] = splitAddress(item.paths[0]);
  const { isWatched, playedAt } = viewingOf[item.key] ?? {};
  const idSong = insert('song', {
    idAlbum: idOf[item.parentKey],
    idPath: pathIdOf(folder),
    strFileName,
    strTitle: item.title,
    strGenres: listOf(item.genres),
    mood: listOf(item.moods),
    rating: item.score,
    iTimesPlayed: isWatched ? 1 : 0,
    lastplayed: playTimeOf(playedAt),
    dateAdded: clockTimeOf(item.addedAt),
    [released]: item.year,
  });
  item.people?.forEach(({ name: strArtist }, iOrder) =>
    insert('song_artist', { idSong, idRole: COMPOSER, iOrder, strArtist }),
  );
  return idSong;
}

const WRITERS = { artist: writeArtist, album: writeAlbum, track: writeSong };

export const isMusic = item => item.kind in WRITERS;

/** Gives the items' ids by their keys. */
export function writeMusic(file, { version, items, viewingOf, writeArt }) {
  const idOf = {};
  const era =
    version === KODI_18
      ? { released: 'iYear', playTimeOf: utcTimeOf }
      : { released: 'strReleaseDate', playTimeOf: clockTimeOf };
  writeDatabase(file, schemaOf(era.released), insert => {
    insert('version', { idVersion: version });
    insert('artist', { strArtist: '[Missing Tag]' });
    insert('role', { idRole: COMPOSER, strRole: 'Composer' });
    const pathIdOf = memoize(strPath => insert('path', { strPath }));
    const writer = { ...era, insert, writeArt, pathIdOf, viewingOf, idOf };
    for (const item of items) {
      idOf[item.key] = WRITERS[item.kind](item, writer);
    }
  });
  return idOf;
}
