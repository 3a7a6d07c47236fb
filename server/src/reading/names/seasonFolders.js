import { isPlausibleYear } from './titles';

export const SEASON_WORDS =
  'seasons?|series|staffel|saison|temporada|stagione|seizoen|sezon|sezona|säsong|sæson|sesong|kausi|évad|s[ée]rie|řada|сезон|σεζόν|シーズン|시즌';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' ',
);
const SPECIALS = /^(?:specials?|sp[ée]ciaux|especiales|speciali|ovas?|sp)$/i;
const START = '(?:^|(?<=[ ._[(-]))';
const PATTERNS = [
  `${START}(?:${SEASON_WORDS})[ ._#-]*(\\d{1,4}|${NUMBER_WORDS.join(
    '|',
  )})(?![a-z\\d])`,
  `${START}(\\d{1,2})(?:st|nd|rd|th|[ªºa]|-?й)?[ ._-]*(?:${SEASON_WORDS})(?![a-z])`,
  `${START}s(\\d{1,2}|\\d{4})(?![a-df-z\\d])`,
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
    const season =
      match &&
      (NUMBER_WORDS.indexOf(match[1].toLowerCase()) + 1 || Number(match[1]));
    if (match && (season < 100 || isPlausibleYear(season))) {
      return { season, before: name.slice(0, match.index) };
    }
  }
  return null;
}
