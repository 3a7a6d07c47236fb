import querystring from 'node:querystring';
import {
  beforeEdition,
  beforeTags,
  hasReleaseTag,
  startsWithTag,
} from './releaseTags';

const FIRST_FILM_YEAR = 1888;

const DATABASE_ID = /\s*[[{(](imdb|tmdb|tvdb|anidb)(?:id)?[-= ](\w+)[\]})]/gi;
const EDITION = /\s*[[{]edition-([^\]}]+)[\]}]/i;
const SITE = /^www\.[\w-]+\.\w+[ ._]*-[ ._]*/i;
// Brackets with only a sequel number or a year behind them are the title.
const GROUP =
  /^(?:[[【](?!\d{4}[\]】])[^\]】]*[\]】][ ._-]*)+(?=[^[( ._-])(?!\d?[ .]*\(|(?:\d[ .])?\d{4}(?:$|\.))/;
const BRACKETED_YEAR =
  /[[({（](?:[^[\]()]*, ?|(?:[A-Z][^\s[\]()]* )+(?!.*\(\d{4}\)))?(\d{4})(?:(?: ?[-–] ?(?:\d{4})?)?[\])}）]|(?=[, ][^[(]*[\])]))/g;
const BARE_YEAR = /(?<=[ ._,-])(\d{4})(?=$|[ ._,[({-])/g;
// As in "Tram1970", but not a camera's "GOPR2019" or the date in "Tape2019-05-02".
const JOINED_YEAR =
  /^([\p{L} ._']+\p{Ll})(\d{4})(?=$|[ ._,[({-](?!\d\d(?!\d)))/u;
const LEADING_YEAR = /^[[(](\d{4})[\])][ ._-]*(?=\S)/;
const LEADS_INTO_YEAR = /(?:^|[ ._])(?:of|in|since|until|the|year)[ _]?$/i;
const REISSUE =
  /^[ ._](?:19|20)\d\d[ ._](?:remaster|restoration|re-?release)\b/i;
// As in "R.S.V.P.", "Club 2.0", "Quill.0", "10.11.62" and "Pell.com".
const KEPT_DOTS =
  /((?<!\p{L})(?:\p{Lu}\.)+\p{Lu}(?:\.|$)|(?<![^.])\d\.\d$|^[\d.]+\d$|[^.]+\.(?:0|com)$)/u;
// "02 - " orders a collection, where a title and its year follow.
const PLACE_IN_COLLECTION = /^(?:0\d+(?: [-–]|\.) )+(?=\D.*\b\d{4}\b)/;
const FIRST_LETTERS =
  /^[a-z]|(?<= )(?!(?:an?|and|at|for|in|of|on|the|to) )[a-z]/g;
const EARLIER_EXTENSION = /\.(?:avi|mkv|mp4|m4v|mov|mpe?g|wmv|flv|dvdmedia)$/;

export const isPlausibleYear = year =>
  year >= FIRST_FILM_YEAR && year <= new Date().getFullYear() + 2;

/** The ids in a name, such as "imdb-tt0000417" and "tmdb-775". */
export const databaseIdsIn = name =>
  [...name.matchAll(DATABASE_ID)].map(([, database, id]) =>
    `${database}-${id}`.toLowerCase(),
  );

function dotsToSpaces(text) {
  const isKept = index => index % 2 === 1;
  return text
    .split(KEPT_DOTS)
    .map((piece, index) =>
      isKept(index)
        ? `${piece.replace(/\p{Lu}$/u, '$&.')} `
        : piece.replaceAll('.', ' '),
    )
    .join('');
}

/** A piece of a file name as words, whatever stood between them. */
export function toWords(text) {
  const trimmed = text
    .replaceAll('_', ' ')
    .replace(/^(?:[\s,:\])–—-]|\.(?!\.\.))+|[\s,:[(–—-]+$/g, '');
  const spaced = /\s/.test(trimmed) ? trimmed : dotsToSpaces(trimmed);
  return spaced.replace(/\s+/g, ' ').replace(/^[ -]+|[ -]+$/g, '');
}

/** A release such as "the.long.mile" lost its capitals along with its spaces. */
function toCapitalizedWords(text) {
  const words = toWords(text);
  return /^[a-z\d'-]+(?:\.[a-z\d'-]+)+\.?$/.test(text)
    ? words.replace(FIRST_LETTERS, letter => letter.toUpperCase())
    : words;
}

function toTitle(head, wholeName) {
  const words = toCapitalizedWords(head);
  const isSlug =
    !/[\s_.]/.test(wholeName) &&
    /[a-z]{3}/.test(words) &&
    (head !== wholeName || !/[A-Z]/.test(head)) &&
    /^[^ ]+-[^ ]+-[^ ]+$|^[a-z]{3,}-[a-z]{4,}$/.test(words);
  return (isSlug ? words.replaceAll('-', ' ') : words).replace(
    /^(.+), (The|An?)$/,
    '$2 $1',
  );
}

const yearsIn = (name, pattern) =>
  [...name.matchAll(pattern)]
    .filter(match => match.index > 0 && isPlausibleYear(Number(match[1])))
    .map(match => ({
      head: name.slice(0, match.index).replace(/\.$/, ''),
      year: Number(match[1]),
      rest: name.slice(match.index + match[0].length),
    }));

/** A number after "Summer of" belongs to the title. */
const endsInLeadIn = head => LEADS_INTO_YEAR.test(head);

function splitAtBareYear(name) {
  const isRelease = hasReleaseTag(name);
  const candidates = yearsIn(name, BARE_YEAR).filter(
    ({ head }, index, all) =>
      !endsInLeadIn(head) || (isRelease && index === all.length - 1),
  );
  const endsTitle = ({ rest }) =>
    /^\s*(?:$|[[({]|[-–] (?!\d{4}\b))/.test(rest) ||
    startsWithTag(rest) ||
    REISSUE.test(rest);
  const isSceneStyle = isRelease || !name.includes(' ');
  return (
    candidates.find(endsTitle) ?? (isSceneStyle ? candidates.at(-1) : undefined)
  );
}

function splitAtJoinedYear(name) {
  const [both, head, year] = JOINED_YEAR.exec(name) ?? [];
  return isPlausibleYear(year) && !endsInLeadIn(head)
    ? {
        head,
        year: Number(year),
        rest: name.slice(both.length),
        isYearJoined: true,
      }
    : undefined;
}

function splitAtTags(name) {
  const [prefix, digits] = LEADING_YEAR.exec(name) ?? [];
  const year = Number(digits);
  const text = isPlausibleYear(year) ? name.slice(prefix.length) : name;
  const head = beforeTags(text);
  return {
    head,
    year: isPlausibleYear(year) ? year : null,
    rest: text.slice(head.length),
  };
}

/** A download may be named as its address was, with "%20" or "+" for a space. */
function unescaped(name) {
  const isEscaped = !name.includes(' ') && /%20|\w\+\w+\+[\w(]/.test(name);
  return isEscaped ? querystring.unescape(name.replaceAll('+', ' ')) : name;
}

/**
 * What the name of a file or folder says:
 * `{ title, year, isYearJoined, rest, edition, databaseId, isFormal }`. `rest` is
 * what follows the title and year. A formal name has its year in brackets or before
 * release tags, as "Films 2020" has not.
 */
export function readTitle(rawName) {
  const given = unescaped(rawName).normalize('NFC');
  const [id = null] = databaseIdsIn(given);
  const name = given
    .replace(DATABASE_ID, '')
    .replace(EDITION, '')
    .replace(EARLIER_EXTENSION, '')
    .replace(PLACE_IN_COLLECTION, '')
    .replace(SITE, '')
    .replace(GROUP, '');

  const [bracketed] = yearsIn(name, BRACKETED_YEAR);
  const {
    head,
    year,
    rest,
    isYearJoined = false,
  } = bracketed ??
  splitAtBareYear(name) ??
  splitAtJoinedYear(name) ??
  splitAtTags(name);
  const untagged = hasReleaseTag(head) ? beforeTags(head) : beforeEdition(head);
  return {
    title: toTitle(untagged, name) || toWords(given) || given,
    year,
    isYearJoined,
    rest: head.slice(untagged.length) + rest,
    edition: EDITION.exec(given)?.[1] ?? null,
    databaseId: id,
    isFormal: Boolean(bracketed || id || (year && hasReleaseTag(rest))),
  };
}
