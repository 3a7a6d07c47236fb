import { isVariousArtists } from '../artistCredits';
import { foldName, isSameName } from '../text';
import { DASH, readMusicFolders, spaced } from './musicFolders';
import { numberOfLetter } from './numberWords';

const DISC_AND_TRACK = /^(?:cd ?)?(\d{1,2})[-.](\d{2})(?:[ ._-]+|$)/i;
// A number is a track's when padded or set apart: "7 Bridges" is a title.
const TRACK =
  /^(?:track[ _]?(?=\d))?(?:(0\d{1,2})(?:[ ._)-]+|$)|(\d{1,3})(?: ?[.)_-](?!\d)[ _-]*|$))/i;
const BRACKETED_TRACK = /^[[(](\d{1,2})[\])][ ._-]*/;
// A record's sides play in turn, as discs do.
const SIDE_AND_TRACK = /^([A-F])0?([1-9])[ ._-]+/;
const DISC_IN_HUNDREDS = /^([1-9])([0-3]\d)[ ._-]+/;
const LOOSE_TRACK = /^(\d{1,3}) +/;
// Traders of concert tapes end a name with "d2t03".
const TRADED_TRACK = /^.*\d[ ._-]?d(\d)t(\d\d)(?:[ ._-]+|$)/i;
// "02-artist-song_name-group"
const RELEASED_TRACK = /^(\d+)[-_]([^ -]+)-([^ -]+)(?:-[a-z\d]+)?$/i;
// Bandcamp's "Artist - Album - 02 Song Name"
const BOUGHT_TRACK = /^(?!\d+ - )(.+?) - (.+) - (\d\d) (?![-–] )(.+)$/;
// Lidarr's "Artist_Album_02_Song Name", which may also have dashes
const MANAGED_TRACK = /^(.+?(?: - |_).+?)(?: - |_)([A-F]?[\d-]+(?: - |_).+)$/;

function withoutFolderNames(stem, { artist, album }) {
  const [, names, rest] = MANAGED_TRACK.exec(stem) ?? [];
  return isSameName(names, [artist, album].join(' ')) ? rest : stem;
}

function takeNumbers(name, { isInAlbum, hasDiscsInHundreds }) {
  const both =
    DISC_AND_TRACK.exec(name) ||
    TRADED_TRACK.exec(name) ||
    (hasDiscsInHundreds && DISC_IN_HUNDREDS.exec(name)) ||
    (isInAlbum && SIDE_AND_TRACK.exec(name));
  if (both) {
    const [numbers, disc, track] = both;
    return {
      discNo: /\d/.test(disc) ? Number(disc) : numberOfLetter(disc),
      trackNo: Number(track),
      rest: name.slice(numbers.length),
    };
  }
  const match =
    TRACK.exec(name) ??
    BRACKETED_TRACK.exec(name) ??
    (isInAlbum ? LOOSE_TRACK.exec(name) : null);
  return {
    discNo: null,
    trackNo: match ? Number(match[1] ?? match[2]) : null,
    rest: name.slice(match?.[0].length ?? 0),
  };
}

function readTrackFile(rawStem, byFolder, context) {
  const stem = byFolder.isRelease
    ? spaced(rawStem.replace(RELEASED_TRACK, '$1_$2_-_$3'))
    : spaced(withoutFolderNames(rawStem, byFolder));
  const [, artist, album, number, title] = BOUGHT_TRACK.exec(stem) ?? [];
  if (isSameName(album, byFolder.album)) {
    return { artist, trackNo: Number(number), title };
  }
  const pieces = stem.split(DASH);
  const numberAt = pieces.findIndex(piece => /^\d{1,2}$/.test(piece));
  if (numberAt > 0 && numberAt < pieces.length - 1) {
    return {
      artist: pieces[0] === byFolder.album ? null : pieces[0],
      trackNo: Number(pieces[numberAt]),
      title: pieces.slice(numberAt + 1).join(' - '),
    };
  }
  const { discNo, trackNo, rest } = takeNumbers(stem, {
    ...context,
    isInAlbum: byFolder.album !== null,
  });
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

/** "203" is the third track of disc 2, where a whole folder is numbered so. */
export const countsDiscsInHundreds = stems =>
  stems.length > 1 && stems.every(stem => DISC_IN_HUNDREDS.test(stem));

/** The track that a split path names. Its tags, where it has any, come first. */
export function readTrackName({ folders, stem }, context) {
  const byFolder = readMusicFolders(folders, context);
  const byFile = readTrackFile(stem, byFolder, context);
  return {
    ...byFolder,
    kind: 'track',
    title: byFile.title,
    folderArtist: byFolder.artist,
    folderDiscNo: byFolder.discNo,
    artist: isSameName(byFile.artist, byFolder.artist)
      ? byFolder.artist
      : byFile.artist ?? byFolder.artist,
    discNo: byFile.discNo ?? byFolder.discNo,
    trackNo: byFile.trackNo,
  };
}
