import { folderOf, nameOf } from '../../locations/paths';
import { artistsIn } from '../artistCredits';
import { isVariousArtists, takeDisc } from '../names/trackName';
import { embeddedPicture, filePicture } from '../pictures';
import { foldName } from '../text';
import { describeArtists } from './describeArtists';
import { audioHeaderOf, nfoIn } from './readers';
import { toItem } from './toItem';

const VARIOUS_ARTISTS = 'Various Artists';
const TRACKS_A_DISC = 10_000;

const isSameName = (one, other) =>
  Boolean(one && other) && foldName(one) === foldName(other);

/** `{ artist, artists }`: the credit as shown, and each artist in it. */
function credit(credits, { tags, name }) {
  if (credits.length === 1 && isVariousArtists(credits[0])) {
    return { artist: VARIOUS_ARTISTS, artists: [] };
  }
  const known = [...tags.albumCredits, name.folderArtist].filter(Boolean);
  return {
    artist: credits.join(', '),
    artists: artistsIn(credits, { known, slashMayDivide: tags.slashMayDivide }),
  };
}

const firstStated = (...lists) =>
  lists.map(list => list.filter(Boolean)).find(list => list.length > 0) ?? [];

function creditTrack(track) {
  const { tags, name } = track;
  const shown = credit(
    firstStated(tags.credits, tags.albumCredits, [name.artist]),
    track,
  );
  return tags.listedArtists.length > 0
    ? { ...shown, artists: credit(tags.listedArtists, track).artists }
    : shown;
}

/** Where nothing names the album's artist, the scanner has its tracks decide. */
function creditAlbum(track, nfo) {
  const { tags, name } = track;
  const credits = firstStated(
    tags.albumCredits,
    [nfo.artist],
    [tags.isCompilation && VARIOUS_ARTISTS],
    [tags.credits.length === 0 && name.folderArtist],
  );
  return credit(credits, track);
}

const isFolderOf = (album, name) =>
  foldName(nameOf(name.albumFolder)).includes(foldName(album));

/**
 * One name in one folder is one album. The album's artist tells namesakes apart
 * in a folder of loose tracks, and gathers an album filed under each guest.
 */
function albumKeyOf(title, artist, { tags, name }) {
  const isUnderGuest =
    artist &&
    isSameName(name.folderArtist, tags.credits[0]) &&
    !isSameName(name.folderArtist, artist);
  const place = isUnderGuest
    ? name.albumPlace.replace(`${name.folderArtist}/`, () => `${artist}/`)
    : name.albumPlace;
  const owner = isFolderOf(title, name) ? '' : foldName(artist);
  return [foldName(title), place, owner].join('|');
}

async function describeAlbum(reading, track, artwork) {
  const { tags, name, albumTitle } = track;
  const found = await nfoIn(reading.sidecars.nfos, 'album', reading);
  const isAboutAlbum =
    !found.title ||
    isSameName(found.title, albumTitle) ||
    isFolderOf(albumTitle, name);
  const nfo = isAboutAlbum ? found : {};
  const { artist, artists } = creditAlbum(track, nfo);
  const own = {
    kind: 'album',
    matchKey: albumKeyOf(albumTitle, artist, track),
    artist,
    artists,
    folder: name.albumFolder,
    artwork,
  };
  const { genres, moods } = tags;
  return toItem(own, nfo, {
    title: albumTitle,
    year: tags.year ?? name.year,
    genres,
    moods,
  });
}

async function readTrack(reading) {
  const { name, sidecars } = reading;
  const header = await audioHeaderOf(reading, {
    skipCovers: Boolean(sidecars.cover),
  });
  if (header.warning) {
    reading.warnings.push({ path: reading.file.path, message: header.warning });
  }
  const tagged = takeDisc(header.tags.album ?? '');
  const albumTitle = tagged.name || name.album || header.tags.album;
  // The picture in a folder of loose tracks is not every album's cover.
  const isLoose =
    sidecars.cover && !(albumTitle && isFolderOf(albumTitle, name));
  const { cover } = isLoose ? await audioHeaderOf(reading) : header;
  return {
    ...header,
    name,
    cover,
    albumTitle,
    // Rippers tag each disc of a set as the first of its own.
    discNo:
      tagged.discNo ??
      name.folderDiscNo ??
      header.tags.discNo ??
      name.discNo ??
      1,
    trackNo: header.tags.trackNo ?? name.trackNo,
  };
}

export async function describeTrack(reading) {
  const { name, file, sidecars } = reading;
  const track = await readTrack(reading);
  const { tags, discNo, trackNo, durationSec } = track;
  const order = discNo * TRACKS_A_DISC + trackNo;
  const artwork = {
    primary:
      embeddedPicture(file, track.cover, order) ?? filePicture(sidecars.cover),
  };
  const album = track.albumTitle
    ? await describeAlbum(reading, track, artwork)
    : null;
  const title = tags.title ?? name.title;
  const { artist, artists } = creditTrack(track);
  // With no number, two tracks of one title may be two recordings.
  const place = trackNo
    ? `${discNo}.${trackNo}`
    : file.path.normalize('NFC').replace(/\.\w+$/, '');
  const own = {
    kind: 'track',
    matchKey: [album?.matchKey, place, foldName(title), foldName(artist)].join(
      '|',
    ),
    title,
    artist,
    artists,
    album: album?.title,
    people: tags.composers.map(composer => ({
      name: composer,
      role: 'composer',
    })),
    discNo,
    trackNo,
    durationSec,
    folder: folderOf(file.path),
    artwork,
  };
  const { year, genres, moods } = album ?? {};
  const item = toItem(own, tags, { year, genres, moods });
  return {
    item,
    parent: album,
    artists: await describeArtists(reading, item, album),
  };
}
