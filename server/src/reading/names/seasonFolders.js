import { isPlausibleYear } from './titles';

export const SEASON_WORDS =
  'seasons?|series|staffel|saison|temporada|stagione|seizoen|sezon|sezona|säsong|sæson|sesong|kausi|évad|s[ée]rie|řada|сезон|σεζόν|シーズン|시즌';

const SPELLED = 'one|two|three|four|five|six|seven|eight|nine|ten';
const ROMAN = 'i|ii|iii|iv|v|vi|vii|viii|ix|x|xi|xii';

// "Series I Love" has no number in it.
export const NUMBER_WORDS = `${SPELLED}|(?!i[ '][a-z])(?:${ROMAN})`;

/** The number that "4", "four" or "IV" stands for. */
export const numberOf = text =>
  [SPELLED, ROMAN]
    .map(words => words.split('|').indexOf(text.toLowerCase()) + 1)
    .find(Boolean) ?? Number(text);

const SPECIALS = /^(?:specials?|sp[ée]ciaux|especiales|speciali|ovas?|sp)$/i;
const START = '(?:^|(?<=[ ._[(-]))';
const PATTERNS = [
  `${START}(?:${SEASON_WORDS})[ ._#-]*(\\d{1,4}|${NUMBER_WORDS})(?![a-z\\d])`,
  `${START}(\\d{1,2})(?:st|nd|rd|th|[ªºa]|-?й)?[ ._-]*(?:${SEASON_WORDS})(?![a-z])`,
  `${START}s(\\d{1,2}|\\d{4})(?![a-df-z\\d])`,
  `^(?:book|volume|vol)[ ._]+(\\d{1,2}|${NUMBER_WORDS})(?![a-z\\d])`,
  '第 ?(\\d{1,2}) ?[季期]',
].map(pattern => new RegExp(pattern, 'i'));

/**
 * `{ season, before }` of a name such as "Season 2", "2. Staffel" or
 * "Some.Series.S02.1080p", or null. `before` may name the series.
 */
export function readSeasonFolder(rawName) {
  const name = rawName.normalize('NFC');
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
