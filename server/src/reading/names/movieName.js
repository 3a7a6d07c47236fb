import { foldName } from '../text';
import { findExtrasFolder, readExtraSuffix } from './extras';
import { discNumberOf, isDiscFolder, isGroupingFolder } from './folderNames';
import { readTitle, toWords } from './titles';
import { labelOf, takePart } from './versions';

const SEVERAL_FILMS =
  /(?<!^the |^)\b(?:collection|trilogy|duology|quadrilogy|anthology|box.?set|filmography)\b|\d{4} ?[-–] ?\d{4}(?![pi])/i;
// What rippers and downloaders call a file when its folder has the real name.
const NAMELESS =
  /^(?:|movie|film|video|main|feature|\d{3,4}[pi]|(?:title|[a-z]\d)?[ _]?t?\d\d(?<=\D\d\d)|\d{5}|vts_\d\d_\d|(?=(?:[a-z]*\d+[a-z]){3})[a-z\d]{16,})$/i;
const GROUP_PREFIXED = /^[a-z\d]+-[a-z\d._-]+$/;
const DVD_PIECE = /^(vts_\d\d)_(\d)$/i;
// A ripper numbers each of a disc's titles so.
export const RIPPED_TITLE = /_t\d\d(?=$|\.mkv$)/;

/** With no year to tell namesakes apart, only files in one folder are one film. */
function matchKeyOf({ title, year, databaseId }, folder) {
  const distinction = year ?? `in:${folder.normalize('NFC')}`;
  return [foldName(title), distinction, databaseId].filter(Boolean).join('|');
}

const haveOneTitle = (named, other) =>
  other !== null && foldName(named.title) === foldName(other.title);

function readMovieFolder(folders) {
  const depth = folders.findLastIndex(name => !isDiscFolder(name)) + 1;
  const name = folders[depth - 1];
  const isOneFilm =
    name && !SEVERAL_FILMS.test(name) && !isGroupingFolder(name);
  return {
    folder: folders.slice(0, depth).join('/'),
    byFolder: isOneFilm ? readTitle(name) : null,
  };
}

/** `whole` is the name without its part number, which a film's parts share. */
function readMovieFile(rawStem) {
  const stem = rawStem.normalize('NFC');
  const named = readTitle(stem.replace(RIPPED_TITLE, ''));
  const dvd = DVD_PIECE.exec(stem);
  if (dvd) {
    return { ...named, partNo: Number(dvd[2]), whole: dvd[1] };
  }
  const late = takePart(named.year ? named.rest : '', { isPastTitle: true });
  if (late.partNo) {
    const whole = [named.title, named.edition, late.remainder].join('|');
    return { ...named, rest: late.remainder, partNo: late.partNo, whole };
  }
  const { partNo, remainder } = takePart(stem, { isPastTitle: false });
  return {
    ...(partNo ? readTitle(remainder) : named),
    partNo,
    whole: remainder,
  };
}

function isNamedByFolder({ byFile, byFolder, stem, isShared }) {
  const folderTitle = foldName(byFolder.title);
  const fileTitle = foldName(byFile.title);
  if (NAMELESS.test(stem) || NAMELESS.test(byFile.whole)) {
    return true;
  }
  const isAbbreviated = GROUP_PREFIXED.test(stem) && !isShared;
  if (!byFile.year) {
    const isBetterNamed = byFolder.isFormal || (byFolder.year && isAbbreviated);
    return fileTitle === folderTitle || (isBetterNamed && !isShared);
  }
  return byFile.year === byFolder.year
    ? fileTitle === folderTitle || isAbbreviated
    : `${fileTitle}${byFile.year}` === folderTitle;
}

function readMovie({ folders, stem, extension }, { isShared }) {
  const { folder, byFolder } = readMovieFolder(folders);
  const byFile = readMovieFile(stem);
  const named =
    byFolder && isNamedByFolder({ byFile, byFolder, stem, isShared })
      ? byFolder
      : byFile;
  const discNo = folders.map(discNumberOf).findLast(Boolean);
  const isDiscOfFilm = discNo && named === byFolder;
  return {
    kind: 'movie',
    title: named.title,
    year: named.year,
    matchKey: matchKeyOf(named, folder),
    folder,
    hasOwnFolder:
      named === byFolder || (!isShared && haveOneTitle(named, byFolder)),
    partNo: byFile.partNo ?? (isDiscOfFilm ? discNo : 1),
    label: labelOf(byFile.rest || named.rest, byFile.edition ?? named.edition),
    versionKey:
      isDiscOfFilm && !DVD_PIECE.test(stem)
        ? `${folder}/.${extension}`
        : `${folders.join('/')}/${byFile.whole}.${extension}`,
  };
}

const extraOfMovie = (movie, title) => ({
  kind: 'extra',
  title,
  year: null,
  extraOf: movie.title,
  owner: { kind: 'movie', matchKey: movie.matchKey, folder: movie.folder },
});

const movieOwning = folders => readMovie({ folders, stem: '' }, {});

function readSuffixedExtra({ folders, stem }, { isShared }) {
  const suffix = readExtraSuffix(stem);
  if (!suffix) {
    return null;
  }
  const { byFolder } = readMovieFolder(folders);
  const subject = readTitle(suffix.subject);
  if (byFolder && (!suffix.subject || haveOneTitle(subject, byFolder))) {
    return extraOfMovie(
      readMovie({ folders, stem: suffix.subject }, {}),
      suffix.title,
    );
  }
  if (haveOneTitle(readTitle(stem), byFolder)) {
    return null;
  }
  const isFolders =
    byFolder?.isFormal || (byFolder && suffix.isKodiForm && !subject.year);
  if (isFolders && !isShared) {
    const title = toWords(
      (suffix.isKodiForm ? suffix.subject : stem).normalize('NFC'),
    );
    return extraOfMovie(movieOwning(folders), title);
  }
  return suffix.isKodiForm || subject.year
    ? extraOfMovie(
        readMovie({ folders, stem: suffix.subject }, { isShared }),
        suffix.title,
      )
    : null;
}

/** The movie, or the extra of a movie, that a split path names. */
export function readMovieName(parts, context) {
  const extrasAt = findExtrasFolder(
    parts.folders,
    folder => context.isBelowMovie || readTitle(folder).isFormal,
  );
  if (extrasAt >= 0) {
    const movie = movieOwning(parts.folders.slice(0, extrasAt));
    return extraOfMovie(movie, toWords(parts.stem.normalize('NFC')));
  }
  const name = readSuffixedExtra(parts, context) ?? readMovie(parts, context);
  const isSideTitle =
    context.mainTitle &&
    name.kind === 'movie' &&
    name.versionKey !== context.mainTitle;
  return isSideTitle ? extraOfMovie(name, parts.stem) : name;
}
