import {
  HAN_NUMBER,
  NUMBER_WORDS,
  numberOf,
  numberOfLetter,
  ORDINALS,
  withPlainDigits,
} from './numberWords';
import { isPlausibleYear } from './titles';

export const SEASON_WORDS =
  'seasons?|series|staffel|saison|temporada|stagione|seizoen|sezon|sezona|säsong|sæson|sesong|kausi|évad|s[ée]rie|řada|сезон|σεζόν|シーズン|시즌|musim|mùa|الموسم|فصل|עונה';

const SPECIALS = /^(?:specials?|sp[ée]ciaux|especiales|speciali|ovas?|sp)$/i;
const START = '(?:^|(?<=[ ._[(-]))';
const PATTERNS = [
  `${START}(?:${SEASON_WORDS})[ ._#-]*(\\d{1,4}|${NUMBER_WORDS})(?![a-z\\d])`,
  `${START}(\\d{1,2})(?:st|nd|rd|th|[ªºa]|-?й)?[ ._-]*(?:${SEASON_WORDS})(?![a-z])`,
  `${START}s(\\d{1,2}|\\d{4})(?![a-df-z\\d])`,
  `^(?:book|livre|libro|buch|volume|vol)[ ._]+(\\d{1,2}|${NUMBER_WORDS})(?![a-z\\d])`,
  `${START}(${ORDINALS})[ ._](?:season|series)(?![a-z])`,
  `第 ?(\\d{1,2}|${HAN_NUMBER}) ?[季期]`,
].map(pattern => new RegExp(pattern, 'i'));

/**
 * `{ season, before }` of a name such as "Season 2", "2. Staffel" or
 * "Some.Series.S02.1080p", or null. `before` may name the series.
 */
export function readSeasonFolder(rawName) {
  const name = withPlainDigits(rawName.normalize('NFC'));
  if (SPECIALS.test(name)) {
    return { season: 0, before: '' };
  }
  for (const pattern of PATTERNS) {
    const match = pattern.exec(name);
    const season = match && numberOf(match[1]);
    if (match && (season < 100 || isPlausibleYear(season))) {
      return { season, before: name.slice(0, match.index) };
    }
  }
  return null;
}

const LETTERED =
  /(?:^|[ ._])(?:series|season)[ ._]([a-z])(?=[ ._]*(?:$|[-–([])|[ ._]+ep)/i;

/** Whether a name has a season's letter that is no Roman number. */
export const hasSeasonLetter = name =>
  /[^ivx]/i.test(LETTERED.exec(name)?.[1] ?? '');

/** "Series C" is the third, and beside lettered seasons "Series I" is the ninth. */
export function readLetteredSeason(name, { isLettered }) {
  const match = LETTERED.exec(name);
  if (!match || !(isLettered || hasSeasonLetter(name))) {
    return null;
  }
  return {
    season: numberOfLetter(match[1]),
    before: name.slice(0, match.index),
  };
}
