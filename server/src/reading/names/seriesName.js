import { foldName } from '../text';
import { readAirDate, readMarker } from './episodeMarkers';
import { isDiscFolder, isGroupingFolder } from './folderNames';
import { hasReleaseTag } from './releaseTags';
import { readSeasonFolder } from './seasonFolders';
import { readTitle, toWords } from './titles';

const WHOLE_RUN =
  /[ ._-]+[[(]?(?:the[ ._])?complete(?:[ ._](?:series|collection)|[ ._-]*$|(?=[ ._]\d))/i;
const SEVERAL_SEASONS = /\d ?(?:[-–,+& ]|to) ?s?\d{1,2}(?!\d)/i;
const EPISODE_RANGE = / [[(]?0+1 ?[-~] ?\d+[\])]?/;
const BRACKETS_ONLY = /^(?:\[[^\]]*\]|[\W_])*$/;
const EPISODE_FOLDER = /^(?:episode|ep|e)[ ._]*\d+/i;

/** The series that the text before a season or an episode names, or null. */
function readSeriesTitle(text) {
  const name = text
    .replace(WHOLE_RUN, '')
    .replace(EPISODE_RANGE, '')
    .replace(/[ _[(-]+$/, '');
  const isEmpty =
    !toWords(name) || (BRACKETS_ONLY.test(name) && !/[^\p{ASCII}]/u.test(name));
  return isEmpty ? null : readTitle(name);
}

function readInnerFolder(name) {
  if (isDiscFolder(name) || EPISODE_FOLDER.test(name)) {
    return { season: null, before: '' };
  }
  const composed = name.normalize('NFC');
  return (
    readMarker(composed) ?? readSeasonFolder(name) ?? readAirDate(composed)
  );
}

/** "2" or "2021" below a series is a season, unless the file names it as the series. */
function readNumberedSeason(folders, stem) {
  const name = folders.at(-1);
  const isSeason =
    /^(?:\d{1,2}|(?:19|20)\d\d)$/.test(name) &&
    folders.length > 1 &&
    !isGroupingFolder(folders.at(-2)) &&
    toWords(readMarker(stem)?.before ?? '') !== name;
  return isSeason ? { season: Number(name), before: '' } : null;
}

/** "5 Seasons" is a series when it holds "Season 1". "Seasons 1-5" is a pack. */
const holdsAnotherSeason = (name, reading, below) =>
  Number.isInteger(below?.season) &&
  below.season > 0 &&
  below.season !== reading.season &&
  !SEVERAL_SEASONS.test(name) &&
  !hasReleaseTag(name);

/**
 * Splits an episode's folders where seasons, discs and releases begin:
 * `{ outer, inner, season, byFolder, byPack }`. The last two are the series as
 * the last outer folder and as a season pack name it.
 */
export function readSeriesFolders(folders, stem = '') {
  const readings = folders.map(readInnerFolder);
  if (folders.length > 0) {
    readings[folders.length - 1] ??= readNumberedSeason(folders, stem);
  }
  const firstInner = readings.findIndex(
    (reading, index) =>
      reading &&
      (index > 0 || reading.season !== null || folders.length === 1) &&
      (reading.season === null ||
        !holdsAnotherSeason(folders[index], reading, readings[index + 1])),
  );
  const depth = firstInner < 0 ? folders.length : firstInner;
  const inner = readings.slice(depth).filter(Boolean);
  const name = folders[depth - 1];
  return {
    outer: folders.slice(0, depth),
    inner: folders.slice(depth),
    season: inner.findLast(({ season }) => season !== null)?.season ?? null,
    byFolder: name ? readSeriesTitle(name) : null,
    byPack: inner.length > 0 ? readSeriesTitle(inner[0].before) : null,
  };
}

/** Whether one title is the other, the other with more to it, or its initials. */
function areRelated(folderTitle, otherTitle) {
  const [folder, other] = [folderTitle, otherTitle].map(foldName);
  const initials = foldName(folderTitle.replace(/(\S)\S*/g, '$1'));
  const holds = (long, short) => short.length > 3 && long.includes(short);
  return (
    [folder, initials].includes(other) ||
    holds(folder, other) ||
    holds(other, folder)
  );
}

function isSeriesFolder({ outer, inner, byFolder, byPack }, byFile, isShared) {
  const other = byPack ?? byFile;
  const holdsPlainSeasons = inner.length > 0 && !byPack;
  if (!other || foldName(other.title) === foldName(byFolder.title)) {
    return true;
  }
  if (isGroupingFolder(outer.at(-1))) {
    return false;
  }
  if (holdsPlainSeasons || byFolder.isFormal) {
    return true;
  }
  return byPack ? areRelated(byFolder.title, byPack.title) : !isShared;
}

/** With no year to tell namesakes apart, the folders above them do. */
function toSeries({ title, year, databaseId }, { folder, above }) {
  const distinction = year ?? above.join('/').normalize('NFC');
  return {
    title,
    year,
    folder,
    matchKey: [foldName(title), distinction, databaseId]
      .filter(Boolean)
      .join('|'),
  };
}

/**
 * A folder "Moon 1999" is named so, unless its files leave the number out or
 * bracket it. Cutting a title short is worse than showing a year in it.
 */
function endsInNumber(folderName, { title, year }, textBefore) {
  const whole = `${title} ${year}`;
  const isYearInFile =
    foldName(textBefore) === foldName(title) ||
    textBefore.includes(`(${year})`);
  return folderName.normalize('NFC') === whole && !isYearInFile;
}

/**
 * `{ title, year, matchKey, folder }` of the series, from its folders and the
 * text before the episode's number. A loose episode's `folder` is null.
 */
export function chooseSeries(layout, textBefore, { isShared }) {
  const { outer, inner, byFolder, byPack } = layout;
  const byFile = readSeriesTitle(textBefore);
  if (byFolder && isSeriesFolder(layout, byFile, isShared)) {
    const above = outer
      .slice(0, -1)
      .filter(name => !isGroupingFolder(name) && !isDiscFolder(name));
    const series = toSeries(byFolder, { folder: outer.join('/'), above });
    return endsInNumber(outer.at(-1), series, textBefore)
      ? { ...series, title: `${series.title} ${series.year}`, year: null }
      : series;
  }
  if (byPack) {
    return toSeries(byPack, {
      folder: [...outer, inner[0]].join('/'),
      above: [],
    });
  }
  const isWholeSource = outer.length === 0 && (inner.length > 0 || !isShared);
  return toSeries(byFile ?? { title: 'Unknown Series', year: null }, {
    folder: isWholeSource ? '' : null,
    above: [],
  });
}
