import { foldName, isSameName } from '../text';
import { NUMBER_WORDS, numberOf, numberOfLetter } from './numberWords';
import { isPlausibleYear } from './titles';

const DISC =
  /(?:^|[ ._,-]+|\s*[[(])(?:cd|dis[ck]|disque|диск)[ ._#-]*(\d{1,2})(?!\d)(?: ?(?:of|\/) ?\d+)?(?:[\])]?$|\s*[-:.([].*$)/i;
// These may end an album's title, so they count only as a folder's whole name.
const MEDIUM = new RegExp(
  `^(?:dis[ck]|digital media|(?:\\d+ )?vinyl|cassette|side|(?:enhanced |sa)?cd) (?:(\\d\\d?|${NUMBER_WORDS})|([a-f]))$`,
  'i',
);
const CATALOGUE_NOTE = / \{[^{}]*\}/g;
const FORMAT_NOTE =
  /\s*[[({][^[\](){}]*\b(?:flac|mp3|aac|alac|ogg|opus|web|vinyl|lossless|v0|320|\d+ ?kbps|(?:16|24)[ -]?(?:bit|44|48|96))\b[^[\](){}]*[\])}]/gi;
const YEAR_NOTE =
  /^[[(](\d{4})(?:[.-]\d\d){0,2}[\])][ -]*|^(\d{4})(?: [-–] |\. |-(?=\p{L}))|\s*[[(](\d{4})[\])]| [-–] (\d{4})(?= [-–] |$)/u;
// With only a space behind it, a year may begin the title.
const BARE_YEAR = /^(\d{4}) (?=\p{L})/u;
const FORMAT_FOLDER = /^(?:flac|mp3s?|lossless)$/i;
const KIND_FOLDER =
  /^(?:my |studio |live )?(?:music|albums?|singles|eps|live|compilations|soundtracks|downloads|unsorted|misc|alben|альбомы|синглы|сборники)$/i;
export const DASH = / [-–] /;
const DISCOGRAPHY =
  /[ -]+[[(]?(?:discograph(?:y|ie)|discograf[ií]a|дискография).*/i;
// "Artist-Album_Name-WEB-1997-GROUP"
const RELEASE = /^([^ -]+)-([^ -]+)-(?:[^ ]+-)?((?:19|20)\d\d)-\w+$/;

const isGrouping = name => KIND_FOLDER.test(name) || FORMAT_FOLDER.test(name);

export const spaced = name =>
  (name.includes(' ') ? name : name.replaceAll('_', ' ')).normalize('NFC');

/** `{ name, discNo }` of an album's name that may end in "(Disc 2)". */
export function takeDisc(text) {
  const match = DISC.exec(text);
  return match
    ? { name: text.slice(0, match.index), discNo: Number(match[1]) }
    : { name: text, discNo: null };
}

function takeFolderDisc(folderName) {
  const [isMedium, number, letter] = MEDIUM.exec(folderName) ?? [];
  return isMedium
    ? { name: '', discNo: letter ? numberOfLetter(letter) : numberOf(number) }
    : takeDisc(folderName);
}

/** The one album among several whose name starts with a year, if there is one. */
export function findAlbumTitledByYear(folderNames) {
  const albums = folderNames.filter(name => !isGrouping(name));
  const dated = albums.filter(name => /^\W?\d{4}/.test(name));
  return albums.length > 1 && dated.length === 1 ? dated[0] : undefined;
}

function readAlbumFolder(folderName, folderArtist, { isTitledByYear }) {
  const release = RELEASE.exec(folderName);
  if (release) {
    const [, artist, album, year] = release.map(spaced);
    return { album, artist, year: Number(year), isRelease: true };
  }
  const { name } = takeDisc(
    spaced(folderName).replace(FORMAT_NOTE, '').replace(CATALOGUE_NOTE, ''),
  );
  const [note, ...years] =
    YEAR_NOTE.exec(name) ??
    (isTitledByYear ? null : BARE_YEAR.exec(name)) ??
    [];
  const year = Number(years.find(Boolean));
  const hasYear = isPlausibleYear(year) && note !== name;
  const text = (hasYear ? name.replace(note, '') : name).trim();
  const [first, ...others] = text.split(DASH);
  const namesArtist =
    others.length > 0 && (!folderArtist || isSameName(first, folderArtist));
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
export function readMusicFolders(folders, context = {}) {
  const disc = takeFolderDisc(folders.at(-1) ?? '');
  const isDiscFolder =
    disc.discNo !== null &&
    (!disc.name ||
      foldName(folders.at(-2) ?? '').includes(foldName(disc.name)));
  const isFormatOfAlbum =
    folders.length > 2 && FORMAT_FOLDER.test(folders.at(-1));
  const albumPath =
    isDiscFolder || isFormatOfAlbum ? folders.slice(0, -1) : folders;
  const above = albumPath.slice(0, -1);
  const artistAt = above.findLastIndex(name => !isGrouping(name));
  const artist =
    artistAt < 0 ? null : spaced(above[artistAt]).replace(DISCOGRAPHY, '');
  const albumName = albumPath.at(-1);
  const isAlbum = albumName && (artist || !isGrouping(albumName));
  return {
    ...(isAlbum
      ? readAlbumFolder(albumName, artist, context)
      : { album: null, artist: null, year: null }),
    discNo: disc.discNo,
    albumFolder: albumPath.join('/'),
    albumPlace: [...above, takeDisc(albumName ?? '').name]
      .join('/')
      .normalize('NFC'),
    artistFolder: artistAt < 0 ? null : above.slice(0, artistAt + 1).join('/'),
  };
}
