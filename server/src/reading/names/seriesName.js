import { foldName, isSameName } from '../text';
import { readAirDate, readMarker } from './episodeMarkers';
import { isDiscFolder, isGroupingFolder } from './folderNames';
import { hasReleaseTag } from './releaseTags';
import { readLetteredSeason, readSeasonFolder } from './seasonFolders';
import { readTitle, toWords } from './titles';

const WHOLE_RUN =
  /(?:^|[ ._-]+)[[(]?(?:the[ ._])?complete(?:[ ._](?:series|collection)|[ ._-]*$|(?=[ ._]\d))/i;
const SEVERAL_SEASONS = /\d ?(?:[-–,+& ]|to) ?s?\d{1,2}(?!\d)/i;
const EPISODE_RANGE = / [[(]?0+1 ?[-~] ?\d+[\])]?/;
const BRACKETS_ONLY = /^(?:\[[^\]]*\]|[\W_])*$/;
const EPISODE_FOLDER = /^(?:episode|ep|e)[ ._]*\d+/i;
const NUMBERED_FOLDER = /^(\p{L}+ )?(\d{1,2}|(?<! )(?:19|20)\d\d)$/u;
const KIND_OF_SPECIALS = / specials$/i;
const STORY_ARC = /\b(?:arc|saga)\b/i;
const YEARS_ON_AIR = / ((?:19|20)\d\d) ?[-–] ?(?:19|20)\d\d(?!\d)/;
const RUNS_INTO_YEAR = /[^ ,–-][ ._]$|\p{L}$/u;
// "[Group][Title][08][1080p]"
const TITLE_IN_BRACKETS = /^\[[^\]]*\] ?\[([^\]]+)\][ [-]*$/;

/** The series that the text before a season or an episode names, or null. */
function readSeriesTitle(text) {
  const name = text
    .replace(TITLE_IN_BRACKETS, '$1')
    .replace(YEARS_ON_AIR, ' ($1)')
    .replace(WHOLE_RUN, '')
    .replace(EPISODE_RANGE, '')
    .replace(/[ _[(-]+$/, '');
  const isEmpty =
    !toWords(name) || (BRACKETS_ONLY.test(name) && !/[^\p{ASCII}]/u.test(name));
  if (isEmpty) {
    return null;
  }
  const series = readTitle(name);
  const beforeYear = name.slice(0, name.lastIndexOf(series.year));
  return {
    ...series,
    mayEndInNumber: series.year !== null && RUNS_INTO_YEAR.test(beforeYear),
  };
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

/** "24" is no season where it holds "S01E01". Few series have a one-digit name. */
const rulesOutSeason = (marker, season) =>
  season >= 10 &&
  season < 100 &&
  marker?.season > 0 &&
  Math.abs(marker.season - season) > 1;

/** "2", "2021" or "Day 2", unless the file shows that folder to be its series. */
function readNumberedSeason(name, { above, stem }) {
  const [, word, number] = NUMBERED_FOLDER.exec(name) ?? [];
  if (!number) {
    return null;
  }
  const marker = readMarker(stem);
  const byFile = readSeriesTitle(marker?.before ?? '');
  if (!byFile && rulesOutSeason(marker, Number(number))) {
    return null;
  }
  const isSeason = word
    ? isSameName(byFile?.title, readTitle(above).title)
    : !isSameName(byFile?.title, name);
  return isSeason ? { season: Number(number), before: '' } : null;
}

/** "Flood Arc", where that is no season and its files name only the series above. */
const isStoryArc = (name, { above, stem }) =>
  STORY_ARC.test(name) &&
  !readSeasonFolder(name) &&
  !STORY_ARC.test(stem) &&
  foldName(stem).includes(foldName(above));

/** A name that is a season's only where it stands just below a series. */
function readLikelySeason(folders, stem, context) {
  const [above, name] = folders.slice(-2);
  if (!name || isGroupingFolder(above)) {
    return null;
  }
  if (KIND_OF_SPECIALS.test(name)) {
    return { season: 0, before: '' };
  }
  if (isStoryArc(name, { above, stem })) {
    return { season: null, before: '', storyArc: foldName(name) };
  }
  return (
    readLetteredSeason(name, context) ??
    readNumberedSeason(name, { above, stem })
  );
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
 * `{ outer, inner, season, storyArc, byFolder, byPack }`. The last two are the
 * series as the last outer folder and as a season pack name it.
 */
export function readSeriesFolders(folders, stem = '', context = {}) {
  const readings = folders.map(readInnerFolder);
  const likely = readLikelySeason(folders, stem, context);
  if (likely) {
    readings[folders.length - 1] = likely;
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
    storyArc: likely?.storyArc,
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
  if (!other || isSameName(other.title, byFolder.title)) {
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

/**
 * "Moon 1999" is named so, unless another of its names leaves the number out or
 * brackets it. Cutting a title short is worse than showing a year in it.
 */
function endsInNumber(named, others) {
  const setsYearApart = other =>
    isSameName(other?.title, named.title) && !other.mayEndInNumber;
  return named.mayEndInNumber && !others.some(setsYearApart);
}

/** With no year to tell namesakes apart, the folders above them do. */
function toSeries(named, { folder, above = [], others = [] }) {
  const { title, year, databaseId } = named;
  const distinction = year ?? above.join('/').normalize('NFC');
  return {
    ...(endsInNumber(named, others)
      ? { title: `${title} ${year}`, year: null }
      : { title, year }),
    folder,
    matchKey: [foldName(title), distinction, databaseId]
      .filter(Boolean)
      .join('|'),
  };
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
    return toSeries(byFolder, {
      folder: outer.join('/'),
      above,
      others: [byPack, byFile],
    });
  }
  if (byPack) {
    return toSeries(byPack, {
      folder: [...outer, inner[0]].join('/'),
      others: [byFile],
    });
  }
  const isWholeSource = outer.length === 0 && (inner.length > 0 || !isShared);
  return toSeries(byFile ?? { title: 'Unknown Series', year: null }, {
    folder: isWholeSource ? '' : null,
  });
}
