import { foldName } from '../text';
import {
  EPISODE_WORDS,
  readAirDate,
  readMarker,
  readRange,
  readShortMarker,
} from './episodeMarkers';
import {
  HAN_NUMBER,
  NUMBER_WORDS,
  numberOf,
  numberOfLetter,
} from './numberWords';
import { beforeTags } from './releaseTags';
import { readLetteredSeason, readSeasonFolder } from './seasonFolders';
import { isPlausibleYear, toWords } from './titles';

const END = '(?=v\\d|[a-d]?(?![\\p{L}\\d]))';
const pattern = source => new RegExp(source, 'iu');

// Ways to write a number with no season, from the surest to the loosest.
const LONE_NUMBERS = [
  { find: pattern(`^(\\d{1,4})${END}`), needsSeries: true },
  {
    find: pattern(
      `(?<![\\p{L}\\d])(?:${EPISODE_WORDS})[ ._#-]*(\\d{1,4})(?:${END}|(?=e\\d))`,
    ),
    isAbsolute: true,
  },
  {
    find: pattern('[第제]? ?(\\d{1,4})[ ._]*(?:[話话集화회]|серия|bölüm|rész)'),
    isAbsolute: true,
  },
  { find: pattern(`第(${HAN_NUMBER})[話话集回]`), isAbsolute: true },
  { find: pattern(`(?:[ _][-–][ _]|#)(\\d{1,4})${END}`), isAbsolute: true },
  {
    find: pattern(
      `(?:^[ ._]*|[-–][ _])(?:ova|oad|sp|special)[ ._]*(\\d{1,2})${END}`,
    ),
    isSpecial: true,
  },
  { find: pattern('(?:part[ ._]?)?(?<!\\d)(\\d{1,2})[ ._]?of[ ._]?\\d+') },
  {
    find: pattern(`(?<!\\p{L})(?:part|pt|chapter|teil)[ ._]*(\\d{1,2})${END}`),
  },
  { find: pattern(`(?<=[ ._[-])(\\d{2,4}|\\d(?=$| - ))${END}`) },
  {
    find: pattern(
      `^[ ._-]*(?:part|episode|chapter)[ ._](${NUMBER_WORDS})(?!\\p{L})`,
    ),
  },
];
// Behind a title, "01-02" is two episodes and "1.02" is one.
const SEASON_DASH_EPISODE =
  /^(?:[ ._[(-]+(?=\d\d?\.|\d-))?(\d{1,2})[-._](\d\d)(?!\d|-?bit)/;
const LETTERED_MARKER = /\b([A-Z])(\d\d)\b/;
const SPECIAL_OF_SEASON =
  /(?<![a-z\d])s(?:eason[ ._])?(\d{1,2})[ ._-]+(?=(?:[a-z]+[ ._])?special(?![a-z]|.edition|.* - (?:(?:ep?|episode)\.? ?)?\d))/i;
const LEADING_GROUP = /^\[[^\]]*\][ ._]*/;
const SHORT_DATE = /(?<!\d)(\d\d)([._-])(\d\d)\2(\d\d)(?!\d)/;

/**
 * "21.03.09" could be any of three days, so none of it numbers the episode.
 * "04-05-06" is three episodes. Blanking keeps the other positions.
 */
const blankShortDate = name =>
  name.replace(SHORT_DATE, (date, first, mark, second, third) =>
    mark === '-' && second - first === 1 && third - second === 1
      ? date
      : '_'.repeat(date.length),
  );

/** How much of the name's start is the series' title, digits and all. */
function lengthOfTitleIn(name, seriesTitle) {
  const wanted = foldName(seriesTitle);
  for (const word of name.matchAll(/[\p{L}\p{M}\p{N}]+/gu)) {
    const length = word.index + word[0].length;
    if (foldName(name.slice(0, length)) === wanted) {
      return length < name.length ? length : 0;
    }
  }
  return 0;
}

/** "407" is the seventh of season 4, unless the series is counted through. */
function splitNumber(number, { season, isAbsolute }) {
  const hundreds = Math.floor(number / 100);
  const isRunTogether =
    hundreds > 0 &&
    number % 100 > 0 &&
    (season === null ? !isAbsolute : season === hundreds);
  return isRunTogether
    ? { season: hundreds, episode: number % 100 }
    : { season, episode: number };
}

function readLoneNumber(
  name,
  { seriesTitle, season, isCountedThrough, isLettered },
) {
  const group = LEADING_GROUP.exec(name)?.[0] ?? '';
  const start =
    group.length + lengthOfTitleIn(name.slice(group.length), seriesTitle);
  // "2005" in season 20 is an episode. Blanking a year keeps the other positions.
  const isYear = number =>
    isPlausibleYear(number) && Math.floor(number / 100) !== season;
  const text = blankShortDate(beforeTags(name.slice(start))).replace(
    /(?<!\d)\d{4}(?!\d)/g,
    digits => (isYear(Number(digits)) ? '____' : digits),
  );
  // Where only the name can tell the series, a leading number is part of it.
  const mayBeTitle = !seriesTitle && season === null && / - \d/.test(text);
  for (const { find, isAbsolute, isSpecial, needsSeries } of LONE_NUMBERS) {
    const match = find.exec(text);
    if (match && !(needsSeries && mayBeTitle)) {
      const before = name.slice(0, start + match.index);
      const stated =
        readLetteredSeason(before, { isLettered }) ?? readSeasonFolder(before);
      const known = isSpecial ? 0 : stated?.season ?? season;
      const count = numberOf(match[1]);
      const number = isCountedThrough
        ? { season: known, episode: count }
        : splitNumber(count, {
            season: known,
            isAbsolute: isAbsolute || group,
          });
      const range = readRange(
        count,
        name.slice(before.length + match[0].length),
      );
      return {
        before: stated?.before ?? before,
        ...range,
        ...number,
        episodeEnd:
          range.episodeEnd && number.episode + range.episodeEnd - count,
        isPlainCount: number.episode === count,
      };
    }
  }
  return null;
}

/** In "Season 1/02 - June 6, 1944" the date is the title. */
function readLikelyAirDate(name, known) {
  const dated = readAirDate(name);
  const isTitle =
    dated &&
    known.season !== null &&
    known.season !== dated.season &&
    readLoneNumber(dated.before, known);
  return isTitle ? null : dated;
}

/** "M04" in the folder "Series M". */
function readLetteredMarker(name, { season }) {
  const match = LETTERED_MARKER.exec(name);
  return match && numberOfLetter(match[1]) === season
    ? {
        before: name.slice(0, match.index),
        season,
        ...readRange(
          Number(match[2]),
          name.slice(match.index + match[0].length),
        ),
      }
    : null;
}

/** "S03 Winter Special" has no number, so its title keeps the season. */
function readSpecialOfSeason(name) {
  const match = SPECIAL_OF_SEASON.exec(name);
  if (!match) {
    return null;
  }
  const rest = name.slice(match.index + match[0].length);
  return {
    before: name.slice(0, match.index),
    season: 0,
    episode: null,
    after: `Season ${Number(match[1])} ${toWords(rest)}`,
  };
}

function readLikelyShortMarker(name, { seriesTitle, season }) {
  const marker = readShortMarker(seriesTitle) ? null : readShortMarker(name);
  return season === null || marker?.season === season ? marker : null;
}

function readSeasonDashEpisode(wholeName, { seriesTitle, season }) {
  const before = wholeName.slice(0, lengthOfTitleIn(wholeName, seriesTitle));
  const name = wholeName.slice(before.length);
  const match = SEASON_DASH_EPISODE.exec(blankShortDate(name));
  const agrees =
    match &&
    (season === null ? match[1].length === 1 : season === Number(match[1]));
  return agrees
    ? {
        before,
        season: Number(match[1]),
        ...readRange(Number(match[2]), name.slice(match[0].length)),
      }
    : null;
}

/**
 * An episode's numbers, and the text `before` and `after` them, or null. `known`
 * is what the folders say: `{ seriesTitle, season }`, with `readName`'s context.
 */
export function readEpisodeNumbers(name, known) {
  return (
    readMarker(name) ??
    readLikelyAirDate(name, known) ??
    readSpecialOfSeason(name) ??
    readLikelyShortMarker(name, known) ??
    readSeasonDashEpisode(name, known) ??
    readLoneNumber(name, known) ??
    readLetteredMarker(name, known)
  );
}
