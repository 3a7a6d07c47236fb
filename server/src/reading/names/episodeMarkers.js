import { findDate } from './dates';
import { SEASON_WORDS } from './seasonFolders';
import { isPlausibleYear } from './titles';

export const EPISODE_WORDS =
  '[ée]pisode|episodio|episódio|folge|cap[ií]tulo|cap|aflevering|afl|odcinek|avsnitt|jakso|puntata|bölüm|серия|серія|эпизод|επεισόδιο|tập|ตอนที่|الحلقة|قسمت|פרק|ep|e';

const FIRST_BROADCAST_YEAR = 1930;
const MAX_EPISODES_IN_FILE = 30;

const MARKERS = [
  /s(\d{1,4})e(\d{1,4})(?!\d)/i,
  /(?<![a-z\d])se?(\d{1,4})[ ._-]{0,3}(?:x?ep?|x|f|episode|folge)[ ._]?(\d{1,4})(?!\d)(?<![ ._-]x26[45])/i,
  /(?<![a-z\d])t(\d{1,2})[ ._-]?ep?(\d{1,3})(?!\d)/i,
  /\[cap\.(\d{1,2})(\d\d)\]/i,
  new RegExp(
    `(?<![a-z])(?:${SEASON_WORDS})[ ._-]*(\\d{1,4})[ ._,-]*(?:${EPISODE_WORDS})s?[ ._-]*(\\d{1,4})(?!\\d)`,
    'i',
  ),
  /(?<![a-z\d])(?<![257]\.)(\d{1,2}|\d{4})[x×](\d{2,3})(?!\d)/i,
  /(?<![a-z\d])(\d{1,2})[x×](\d\d)(?!\d)/i,
];
// "4x4" is more often a word, so this counts only where nothing else does.
const SHORT_MARKER = /(?<![a-z\d])(\d{1,2})x(\d)(?![a-z\d])/i;

// A marked number, as in "-E05", or a bare one that no title follows, as in "-05".
const FURTHER_EPISODE =
  /^(?:[ ._+&-]*(?:s\d{1,4}[ ._]?e|\d{1,4}x|ep?)|-?x(?!26[45])|(?:[-+&]| & | and )(?![1-9]\d* [a-z]))(\d{1,4})(?![\dpik]|-?bit|d\b|st|nd|rd|th)/i;
const NEXT_EPISODE = /^[-+&](\d{2,4})(?= )/;
const REVISION = /^v\d(?![a-z\d])/i;
const TOTAL = /^ of \d+(?=$| [-–[(])/;
// "S01E05a" and "S01E05.5" are episodes of their own beside "S01E05".
const SUBDIVISION = /^(?:[a-d]|\.5(?=$|[ [(]))(?![a-z\d])/i;
// A recorder puts the time after the day.
const TIME_OF_DAY = /^[ _-]+\d\d([ _.-]?)\d\d\1\d\d(?![a-z\d])/i;

function findFurther(last, text) {
  const marked = FURTHER_EPISODE.exec(text);
  const match = marked ?? NEXT_EPISODE.exec(text);
  const step = Number(match?.[1]) - last;
  return step > 0 && step <= (marked ? MAX_EPISODES_IN_FILE : 1) ? match : null;
}

/** Reads on from an episode's number, through a range or a chain of others. */
export function readRange(episode, following) {
  let last = episode;
  let after = following.replace(REVISION, '').replace(TOTAL, '');
  for (let match; (match = findFurther(last, after)); ) {
    last = Number(match[1]);
    after = after.slice(match[0].length);
  }
  const [subdivision = ''] = SUBDIVISION.exec(after) ?? [];
  return {
    episode,
    episodeEnd: last > episode ? last : null,
    subdivision,
    after: after.slice(subdivision.length),
  };
}

const isSeason = number =>
  number < 100 || (number >= FIRST_BROADCAST_YEAR && isPlausibleYear(number));

function readFirst(patterns, name) {
  for (const pattern of patterns) {
    const match = pattern.exec(name);
    if (match && isSeason(Number(match[1]))) {
      const following = name.slice(match.index + match[0].length);
      return {
        before: name.slice(0, match.index),
        season: Number(match[1]),
        ...readRange(Number(match[2]), following),
      };
    }
  }
  return null;
}

/**
 * `{ before, season, episode, episodeEnd, subdivision, after }` of a name that
 * states both its season and its episode, or null.
 */
export const readMarker = name => readFirst(MARKERS, name);

export const readShortMarker = name => readFirst([SHORT_MARKER], name);

/** A dated episode: its season is the year, and its number month x 100 + day. */
export function readAirDate(name) {
  const { date, before, after } = findDate(name) ?? {};
  if (!date) {
    return null;
  }
  const [time = ''] = TIME_OF_DAY.exec(after) ?? [];
  return {
    before,
    season: date.getFullYear(),
    episode: (date.getMonth() + 1) * 100 + date.getDate(),
    subdivision: time,
    after: after.slice(time.length),
    airedOn: date,
  };
}
