import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import { withoutMarkup } from '../../../reading/nfo/markup';
import { yearIn } from '../../../reading/text';
import { addressOf, fileKeyOf } from './addresses';
import { readArt } from './pictures';
import { namesIn, timeOf } from './values';

const FIRST_WITH_RELEASE_DATES = 74;
// Kodi gives this artist to every song that names none.
const MISSING_ARTIST = 1;

/** Kodi 18 has only the year of a release, and notes in UTC when a song was played. */
const columnsOf = version =>
  version < FIRST_WITH_RELEASE_DATES
    ? { released: 'iYear', lastPlayed: "lastplayed || 'Z'" }
    : { released: 'strReleaseDate', lastPlayed: 'lastplayed' };

const detailsOf = record => ({
  row: record.row,
  title: record.title,
  year: yearIn(record.released),
  description: withoutMarkup(record.description),
  genres: namesIn(record.genres),
  moods: namesIn(record.moods),
  score: record.score,
});

function readArtists(db, picturesOf) {
  const artists = db.all(`
    select 'artist/' || idArtist as row, strArtist as title, strGenres as genres,
      strMoods as moods, strBiography as description, strMusicBrainzArtistID as id
    from artist where idArtist <> ${MISSING_ARTIST}`);
  return artists.map(artist => ({
    kind: 'artist',
    ...detailsOf(artist),
    key: `artist ${artist.title} ${artist.id}`,
    pictures: picturesOf(artist.row),
  }));
}

function readSongs(db, { released, lastPlayed }) {
  const songs = db.all(`
    select 'song/' || idSong as row, idSong, idAlbum, strPath as folder,
      strFileName as fileName, strTitle as title, ${released} as released,
      strGenres as genres, mood as moods, rating as score, dateAdded, iTimesPlayed,
      ${lastPlayed} as lastPlayed, iStartOffset > 0 or iEndOffset > 0 as isPartOfFile
    from song join path using (idPath)`);
  return songs.map(song => {
    const address = addressOf(song);
    const addedAt = timeOf(song.dateAdded);
    return Object.assign(song, { address, addedAt, key: fileKeyOf(address) });
  });
}

/** The albums by their ids. Kodi files an artist's singles under one with no title. */
function readAlbums(db, { released }, songs, picturesOf) {
  const songsOf = groupBy(songs, 'idAlbum');
  const albums = db.all(`
    select 'album/' || idAlbum as row, idAlbum, strAlbum as title, strGenres as genres,
      ${released} as released, strMoods as moods, strReview as description,
      strLabel as label, fRating as score
    from album where strAlbum <> ''`);
  const albumOf = (album, itsSongs) => ({
    kind: 'album',
    ...detailsOf(album),
    key: `album ${min(itsSongs.map(song => song.key))}`,
    studios: namesIn(album.label),
    addedAt: min(itsSongs.map(song => song.addedAt)),
    pictures: picturesOf(album.row),
  });
  return new Map(
    albums
      .filter(({ idAlbum }) => songsOf[idAlbum])
      .map(album => [album.idAlbum, albumOf(album, songsOf[album.idAlbum])]),
  );
}

/** A cue sheet cuts a file into songs, none of which describes the whole file. */
const trackOf = (song, album, composers = []) => ({
  kind: 'track',
  ...(song.isPartOfFile ? { row: song.row } : detailsOf(song)),
  key: song.key,
  parentKey: album?.key,
  addresses: [song.address],
  addedAt: song.addedAt,
  people: composers.map(({ name }) => ({ name, role: 'composer' })),
});

/** `{ items, plays }` of a music database. */
export function readMusic(db, version, cachedPicture) {
  const picturesOf = readArt(db, cachedPicture);
  const columns = columnsOf(version);
  const songs = readSongs(db, columns);
  const albums = readAlbums(db, columns, songs, picturesOf);
  const composers = db.all(`
    select idSong, strArtist as name from song_artist join role using (idRole)
    where strRole like 'composer' order by iOrder`);
  const composersOf = groupBy(composers, 'idSong');
  return {
    items: [
      ...readArtists(db, picturesOf),
      ...albums.values(),
      ...songs.map(song =>
        trackOf(song, albums.get(song.idAlbum), composersOf[song.idSong]),
      ),
    ],
    plays: songs
      .filter(song => song.iTimesPlayed > 0)
      .map(({ address, lastPlayed }) => ({
        address,
        isWatched: true,
        playedAt: timeOf(lastPlayed),
      })),
  };
}
