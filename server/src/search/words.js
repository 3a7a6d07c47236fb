import { foldText } from '../../../contract/foldText';

const UNSPACED_RUN =
  /([\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+)/u;
const LETTER_RUNS = /[\p{L}\p{N}\p{M}]+/gu;
const SYMBOLS = /[\p{P}\p{S}]/gu;
const MAX_WORD_LENGTH = 60;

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

/** Every word that a text can be found by. */
export const wordsOf = text =>
  chunksOf(text).flatMap(({ parts, joined }) =>
    parts.length > 1 && !isUnspaced(joined) ? [...parts, joined] : parts,
  );

/** A whole name as one word. A name such as "÷" keeps its symbols. */
export function squash(name) {
  const folded = foldText(name);
  return shorten(
    (folded.match(LETTER_RUNS) ?? folded.match(SYMBOLS) ?? []).join(''),
  );
}

export const withoutArticle = title =>
  title.replace(/^\s*(the|an?)\s+(?=\S)/i, '');
