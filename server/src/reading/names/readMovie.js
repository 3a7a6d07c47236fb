import { foldName, isSameName } from '../text';
import { MOST_DVD_PIECES, readDvdPiece, readRippedTitle } from './discTitles';
import { discNumberOf, isDiscFolder, isGroupingFolder } from './folderNames';
import { listedTitleOf, readMovieTitle } from './movieHabits';
import { labelOf, takePart } from './versions';

const SEVERAL_FILMS =
  /(?<!^the |^)\b(?:collection|trilogy|duology|quadrilogy|anthology|box.?set|filmography)\b|\d{4} ?[-–] ?\d{4}(?![pi])/i;
// What rippers and downloaders call a file when its folder has the real name.
const NAMELESS =
  /^(?:|movie|film|video|main|feature|\d{3,4}[pi]|(?:title|[a-z]\d)?[ _]?t?\d\d(?<=\D\d\d)|\d{5}|vts_\d\d_\d|(?=(?:[a-z]*\d+[a-z]){3})[a-z\d]{16,})$/i;
const GROUP_PREFIXED = /^[a-z\d]+-[a-z\d._-]+$/;

/** With no year to tell namesakes apart, only files in one folder are one film. */
function matchKeyOf({ title, year, databaseId }, folder) {
  const distinction = year ?? `in:${folder.normalize('NFC')}`;
  return [foldName(title), distinction, databaseId].filter(Boolean).join('|');
}

export const haveOneTitle = (named, other) =>
  isSameName(named.title, other?.title);

const discNumberIn = folders => folders.map(discNumberOf).findLast(Boolean);

/** As the folder "1994 - Copper Mile" does to the file "Copper Mile". */
const addsOnlyANumber = (name = '', { title }) =>
  /^\d/.test(name) && isSameName(name.replace(/^\d+/, ''), title);

/** `{ folder, byFolder }`: a film's folder above its discs, and what that names. */
export function readMovieFolder(folders, context) {
  const depth = folders.findLastIndex(name => !isDiscFolder(name)) + 1;
  const name = folders[depth - 1];
  const isOneFilm =
    name && !SEVERAL_FILMS.test(name) && !isGroupingFolder(name);
  return {
    folder: folders.slice(0, depth).join('/'),
    byFolder: isOneFilm ? readMovieTitle(name, context) : null,
  };
}

/** In the folder "Tram (1970)", "Tram Part 1" and "Tram Part 2" are one film. */
function isPartOfFolder(stem, folders, context) {
  const { remainder } = takePart(stem, { isPastTitle: true });
  const { byFolder } = readMovieFolder(folders, context);
  return Boolean(byFolder?.isFormal) && isSameName(remainder, byFolder.title);
}

/** `whole` is the name without its part number, which a film's parts share. */
function readMovieFile(rawStem, folders, context) {
  const stem = rawStem.normalize('NFC');
  const named = readMovieTitle(
    readRippedTitle(stem)?.discName || stem,
    context,
  );
  const dvd = readDvdPiece(stem);
  if (dvd) {
    const discsBefore = (discNumberIn(folders) ?? 1) - 1;
    const partNo = discsBefore * MOST_DVD_PIECES + dvd.pieceNo;
    return { ...named, partNo, whole: `VTS ${dvd.titleNo}` };
  }
  const late = takePart(named.year ? named.rest : '', { isPastTitle: true });
  if (late.partNo) {
    const whole = [named.title, named.edition, late.remainder].join('|');
    return { ...named, rest: late.remainder, partNo: late.partNo, whole };
  }
  const { partNo, remainder } = takePart(stem, {
    isPastTitle: context.isInParts && isPartOfFolder(stem, folders, context),
  });
  return {
    ...(partNo ? readMovieTitle(remainder, context) : named),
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
  if (!byFile.year || (byFile.isYearJoined && byFolder.isFormal && !isShared)) {
    const isBetterNamed = byFolder.isFormal || (byFolder.year && isAbbreviated);
    // iTunes puts a track number before a film's name.
    const bareTitle = isShared ? fileTitle : fileTitle.replace(/^0\d/, '');
    return (
      [fileTitle, bareTitle].includes(folderTitle) ||
      (isBetterNamed && !isShared)
    );
  }
  return byFile.year === byFolder.year
    ? fileTitle === folderTitle || isAbbreviated
    : `${fileTitle}${byFile.year}` === folderTitle;
}

/** A split path as a film's own file, named by it or by its folder. */
export function readMovie({ folders, stem, extension }, context) {
  const { isShared } = context;
  const byFile = readMovieFile(stem, folders, context);
  const { folder, byFolder } = readMovieFolder(folders, {
    isNumbered: context.isNumbered || addsOnlyANumber(folders.at(-1), byFile),
  });
  const named =
    byFolder && isNamedByFolder({ byFile, byFolder, stem, isShared })
      ? byFolder
      : byFile;
  const discNo = discNumberIn(folders);
  const isDiscOfFilm = discNo && named === byFolder;
  return {
    kind: 'movie',
    title: listedTitleOf(named, context),
    year: named.year,
    matchKey: matchKeyOf(named, folder),
    folder,
    hasOwnFolder:
      named === byFolder || (!isShared && haveOneTitle(named, byFolder)),
    partNo: byFile.partNo ?? (isDiscOfFilm ? discNo : 1),
    label: labelOf(byFile.rest || named.rest, byFile.edition ?? named.edition),
    discTitle: byFile.whole,
    versionKey: isDiscOfFilm
      ? `${folder}/.${extension}`
      : `${folders.join('/')}/${byFile.whole}.${extension}`,
  };
}
