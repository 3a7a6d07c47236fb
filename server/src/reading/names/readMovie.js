import { foldName, isSameName } from '../text';
import { discNumberOf, isDiscFolder, isGroupingFolder } from './folderNames';
import { listedTitleOf, readMovieTitle } from './movieHabits';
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

export const haveOneTitle = (named, other) =>
  isSameName(named.title, other?.title);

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

/** `whole` is the name without its part number, which a film's parts share. */
function readMovieFile(rawStem, context) {
  const stem = rawStem.normalize('NFC');
  const named = readMovieTitle(stem.replace(RIPPED_TITLE, ''), context);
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
  if (!byFile.year) {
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
  const byFile = readMovieFile(stem, context);
  const { folder, byFolder } = readMovieFolder(folders, {
    isNumbered: context.isNumbered || addsOnlyANumber(folders.at(-1), byFile),
  });
  const named =
    byFolder && isNamedByFolder({ byFile, byFolder, stem, isShared })
      ? byFolder
      : byFile;
  const discNo = folders.map(discNumberOf).findLast(Boolean);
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
    versionKey:
      isDiscOfFilm && !DVD_PIECE.test(stem)
        ? `${folder}/.${extension}`
        : `${folders.join('/')}/${byFile.whole}.${extension}`,
  };
}
