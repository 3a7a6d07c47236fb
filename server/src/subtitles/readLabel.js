import { stemOf } from '../reading/paths';
import { languageOfWord, languageTag } from './languages';

const FORCED = /^(forced|foreign|forc[eé]s?|forzados?|forzati|erzwungen)$/i;
const SDH = /^(sdh|cc|hoh|hearing|impaired)$/i;
const SAYS_NOTHING = /^(default|full|subs?|subtitles?|track|srt|und|\d+)$/i;
const NOT_FORCED = /\b(non?|not)[ _-]forced\b/gi;
const REGION_OR_SCRIPT = /^([a-z]{2}|419|han[st]|latn|cyrl)$/i;
const SUBTAG_BY_WORD = new Map([
  ['simplified', 'Hans'],
  ['traditional', 'Hant'],
  ['brazil', 'BR'],
  ['brasil', 'BR'],
]);

const wordsOf = text =>
  text.normalize('NFC').match(/[\p{L}\p{M}\p{N}'’&]+/gu) ?? [];

const isHi = word => word.toLowerCase() === 'hi';

/** "hi" is Hindi alone, and "hearing impaired" beside another language. */
function spellOutHi(words) {
  const last = words.findLastIndex(isHi);
  const hasOtherLanguage = words.some(
    (word, at) => at !== last && languageOfWord(word),
  );
  return last >= 0 && hasOtherLanguage ? words.with(last, 'sdh') : words;
}

function withSubtag(lang, word = '') {
  const subtag = SUBTAG_BY_WORD.get(word.toLowerCase()) ?? word;
  return REGION_OR_SCRIPT.test(subtag)
    ? languageTag(`${lang}-${subtag}`)
    : null;
}

/** The last language named wins, since a title such as "It" comes before it. */
function takeLanguage(words) {
  let found = { lang: null, rest: words };
  for (let at = 0; at < words.length; at++) {
    const lang = languageOfWord(words[at]);
    const regional = lang && withSubtag(lang, words[at + 1]);
    if (regional) {
      found = { lang: regional, rest: words.toSpliced(at, 2) };
      at += 1;
    } else if (lang && found.lang?.startsWith(lang)) {
      found.rest = found.rest.filter(word => word !== words[at]);
    } else if (lang) {
      found = { lang, rest: words.toSpliced(at, 1) };
    }
  }
  return found;
}

function readWords(given) {
  const words = spellOutHi(given);
  const { lang, rest } = takeLanguage(
    words.filter(word => !FORCED.test(word) && !SDH.test(word)),
  );
  return {
    lang,
    isForced: words.some(word => FORCED.test(word)),
    isSdh: words.some(word => SDH.test(word)),
    note: rest.filter(word => !SAYS_NOTHING.test(word)).join(' '),
  };
}

/** `{ lang, isForced, isSdh, note }`, from what a file's name adds to the video's. */
export function readFileLabel(subtitlePath, videoPath) {
  const videoWords = wordsOf(stemOf(videoPath).toLowerCase());
  const words = wordsOf(stemOf(subtitlePath).replace(NOT_FORCED, ''));
  const firstOwn = words.findIndex(
    (word, at) => word.toLowerCase() !== videoWords[at],
  );
  return readWords(firstOwn < 0 ? [] : words.slice(firstOwn));
}

/** The same for a probed stream, from its language, its flags and its title. */
export function readStreamLabel(stream) {
  const title = stream.title ?? '';
  const plainTitle = title.replace(NOT_FORCED, '');
  const words = wordsOf(plainTitle);
  // A title is prose, in which "to" and "for" are no language codes.
  const named = words
    .filter(word => word.length > 3)
    .map(languageOfWord)
    .find(Boolean);
  const base = languageTag(stream.lang) ?? named ?? null;
  const variety = words.find(word => SUBTAG_BY_WORD.has(word.toLowerCase()));
  const isSdhMark = word => SDH.test(word) || (word === 'HI' && base !== 'hi');
  const isSaidAlready = word =>
    word === variety ||
    isSdhMark(word) ||
    FORCED.test(word) ||
    SAYS_NOTHING.test(word) ||
    languageOfWord(word) === base?.split('-')[0];
  return {
    lang: (base && withSubtag(base, variety)) ?? base,
    isForced:
      plainTitle === title &&
      (stream.isForced || words.some(word => FORCED.test(word))),
    isSdh: stream.isSdh || words.some(isSdhMark),
    note: words.filter(word => !isSaidAlready(word)).join(' '),
  };
}
