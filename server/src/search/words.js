import { foldText } from '../../../contract/foldText';

const UNSPACED_RUN =
  /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;
const LETTER_RUNS = /[\p{L}\p{N}\p{M}]+/gu;
const SYMBOLS = /[\p{P}\p{S}]/gu;
const MAX_WORD_LENGTH = 60;
const PLAIN_WORD = new RegExp(`^[a-z\\d]{1,${MAX_WORD_LENGTH}}$`);
const PLAIN_NAME = /^[a-z\d ]+$/;

export const FILLERS = ['the', 'a', 'an', 'and', 'of'];

const shorten = word =>
  word.length > MAX_WORD_LENGTH
    ? [...word].slice(0, MAX_WORD_LENGTH).join('')
    : word;

export const isUnspaced = word => UNSPACED_RUN.test(word);

/** Each character with the next one, so that a search can begin anywhere. */
function pairsOf(run) {
  const characters = [...run];
  return characters.map(
    (character, at) => character + (characters[at + 1] ?? ''),
  );
}

function splitByScript(run) {
  if (!isUnspaced(run)) {
    return shorten(run);
  }
  return run
    .split(UNSPACED_RUN)
    .filter(Boolean)
    .flatMap(piece => (isUnspaced(piece) ? pairsOf(piece) : shorten(piece)));
}

/** "spider-man" has the `parts` "spider" and "man", which `joined` are "spiderman". */
function readChunk(chunk) {
  const runs = chunk.match(LETTER_RUNS) ?? [];
  return { parts: runs.flatMap(splitByScript), joined: shorten(runs.join('')) };
}

/** What stands between a text's spaces, as `[{ parts, joined }]`. */
export const chunksOf = text =>
  foldText(text)
    .split(/\s+/)
    .map(readChunk)
    .filter(chunk => chunk.joined);

function wordsOfChunk(chunk) {
  const { parts, joined } = readChunk(chunk);
  return parts.length > 1 && !isUnspaced(joined) ? [...parts, joined] : parts;
}

/** Every word that a text can be found by. Most are plain, and a library has millions. */
export function wordsOf(text) {
  const words = [];
  for (const chunk of foldText(text).split(/\s+/)) {
    if (PLAIN_WORD.test(chunk)) {
      words.push(chunk);
    } else {
      words.push(...wordsOfChunk(chunk));
    }
  }
  return words;
}

/** A whole name as one word. A name such as "÷" keeps its symbols. */
export function squash(name) {
  const folded = foldText(name);
  if (PLAIN_NAME.test(folded)) {
    return shorten(folded.replaceAll(' ', ''));
  }
  return shorten(
    (folded.match(LETTER_RUNS) ?? folded.match(SYMBOLS) ?? []).join(''),
  );
}

export const withoutArticle = title =>
  title.replace(/^\s*(the|an?)\s+(?=\S)/i, '');
