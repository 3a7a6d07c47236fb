import { foldName } from '../text';
import { isPlausibleYear } from './titles';

const DISC =
  /(?:^|[ ._,-]+|\s*[[(])(?:cd|dis[ck]|disque)[ ._#-]*(\d{1,2})(?!\d)(?: ?(?:of|\/) ?\d+)?(?:[\])]?$|\s*[-:.([].*$)/i;
const FORMAT_NOTE =
  /\s*[[({][^[\](){}]*\b(?:flac|mp3|aac|alac|ogg|opus|web|vinyl|lossless|v0|320|\d+ ?kbps|(?:16|24)[ -]?(?:bit|44|48|96))\b[^[\](){}]*[\])}]/gi;
const YEAR_NOTE =
  /^[[(](\d{4})[\])][ -]*|^(\d{4})(?: [-–]|\.) |\s*[[(](\d{4})[\])]| [-–] (\d{4})(?= [-–] |$)/;
const GROUPING =
  /^(?:my )?(?:music|albums?|singles|eps|live|compilations|soundtracks|downloads|unsorted|misc|flac|mp3s?|lossless)$/i;
const DISC_AND_TRACK = /^(\d{1,2})[-.](\d{2})(?:[ ._-]+|$)/;
// A number is a track's when padded or set apart: "7 Bridges" is a title.
const TRACK =
  /^(?:track[ _]?(?=\d))?(?:(0\d{1,2})(?:[ ._)-]+|$)|(\d{1,3})(?: ?[.)_-](?!\d)[ _-]*|$))/i;
const LOOSE_TRACK = /^(\d{1,3}) +/;
const DASH = / [-–] /;

const spaced = name =>
  (name.includes(' ') ? name : name.replaceAll('_', ' ')).normalize('NFC');

/** `{ name, discNo }` of an album's name that may end in "(Disc 2)". */
export function takeDisc(text) {
  const match = DISC.exec(text);
  return match
    ? { name: text.slice(0, match.index), discNo: Number(match[1]) }
    : { name: text, discNo: null };
}

function readAlbumFolder(folderName, folderArtist) {
  const name = takeDisc(spaced(folderName).replace(FORMAT_NOTE, '')).name;
  const [note, ...years] = YEAR_NOTE.exec(name) ?? [];
  const year = Number(years.find(Boolean));
  const hasYear = isPlausibleYear(year) && note !== name;
  const text = (hasYear ? name.replace(note, '') : name).trim();
  const [first, ...others] = text.split(DASH);
  const namesArtist =
    others.length > 0 &&
    (!folderArtist || foldName(first) === foldName(folderArtist));
  return {
    album: namesArtist ? others.join(' - ') : text,
    artist: folderArtist ?? (namesArtist ? first : null),
    year: hasYear ? year : null,
  };
}

/**
 * What a track's folders say:
 * `{ album, artist, year, discNo, albumFolder, albumPlace, artistFolder }`.
 * `albumPlace` is the same for every disc of a set.
 */
export function readMusicFolders(folders) {
  const disc = takeDisc(folders.at(-1) ?? '');
  const isDiscFolder =
    disc.discNo !== null &&
    (!disc.name ||
      foldName(folders.at(-2) ?? '').includes(foldName(disc.name)));
  const albumPath = isDiscFolder ? folders.slice(0, -1) : folders;
  const above = albumPath.slice(0, -1);
  const artistAt = above.findLastIndex(name => !GROUPING.test(name));
  const artist = artistAt < 0 ? null : spaced(above[artistAt]);
  const albumName = albumPath.at(-1);
  return {
    ...(albumName
      ? readAlbumFolder(albumName, artist)
      : { album: null, artist: null, year: null }),
    discNo: disc.discNo,
    albumFolder: albumPath.join('/'),
    albumPlace: [...above, takeDisc(albumName ?? '').name]
      .join('/')
      .normalize('NFC'),
    artistFolder: artistAt < 0 ? null : above.slice(0, artistAt + 1).join('/'),
  };
}

function takeNumbers(name, isInAlbum) {
  const both = DISC_AND_TRACK.exec(name);
  if (both) {
    const [, discNo, trackNo] = both.map(Number);
    return { discNo, trackNo, rest: name.slice(both[0].length) };
  }
  const match = TRACK.exec(name) ?? (isInAlbum ? LOOSE_TRACK.exec(name) : null);
  return {
    discNo: null,
    trackNo: match ? Number(match[1] ?? match[2]) : null,
    rest: name.slice(match?.[0].length ?? 0),
  };
}

function readTrackFile(stem, byFolder) {
  const pieces = stem.split(DASH);
  const numberAt = pieces.findIndex(piece => /^\d{1,2}$/.test(piece));
  if (numberAt > 0 && numberAt < pieces.length - 1) {
    return {
      artist: pieces[0] === byFolder.album ? null : pieces[0],
      trackNo: Number(pieces[numberAt]),
      title: pieces.slice(numberAt + 1).join(' - '),
    };
  }
  const { discNo, trackNo, rest } = takeNumbers(stem, byFolder.album !== null);
  const [first, ...others] = rest.split(DASH);
  const hasOneArtist = byFolder.artist && !isVariousArtists(byFolder.artist);
  const namesArtist =
    others.length > 0 &&
    (!hasOneArtist || foldName(first).startsWith(foldName(byFolder.artist)));
  return {
    artist: namesArtist ? first : null,
    discNo,
    trackNo,
    title: (namesArtist ? others.join(' - ') : rest) || `Track ${trackNo}`,
  };
}

export const isVariousArtists = name =>
  /^(?:various(?: artists?)?|v\.?a\.?)$/i.test(name);

/** The track that a split path names. Its tags, where it has any, come first. */
export function readTrackName({ folders, stem }) {
  const byFolder = readMusicFolders(folders);
  const byFile = readTrackFile(spaced(stem), byFolder);
  return {
    ...byFolder,
    kind: 'track',
    title: byFile.title,
    folderArtist: byFolder.artist,
    folderDiscNo: byFolder.discNo,
    artist: byFile.artist ?? byFolder.artist,
    discNo: byFile.discNo ?? byFolder.discNo,
    trackNo: byFile.trackNo,
  };
}
