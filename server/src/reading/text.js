import uniqBy from 'lodash/uniqBy';

const CONTROL_CHARACTERS = /[^\P{Cc}\t\n]|\ufeff/gu;
const WORDS_AND_SINGLE_SPACES = /^[^\s\p{Cc}\p{Cs}]+(?: [^\s\p{Cc}\p{Cs}]+)*$/u;
const MAX_LINE_CHARS = 300;
const MAX_PROSE_CHARS = 10_000;

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const storable = (value, maxChars) =>
  String(value ?? '')
    .trim()
    .slice(0, maxChars)
    .toWellFormed()
    .replace(/\r\n?/g, '\n')
    .replace(CONTROL_CHARACTERS, '')
    .normalize('NFC');

// Most texts need no tidying, and a guide or another server's library has a million.
const isTidy = (value, maxChars) =>
  typeof value === 'string' &&
  value.length <= maxChars &&
  WORDS_AND_SINGLE_SPACES.test(value);

/** A title or a name as it is stored, or null for an empty one. */
export function cleanLine(value) {
  if (isTidy(value, MAX_LINE_CHARS)) {
    return value.normalize('NFC');
  }
  return value
    ? storable(value, MAX_LINE_CHARS).replace(/\s+/g, ' ').trim() || null
    : null;
}

/** A description as it is stored, with its paragraphs, or null. */
export function cleanProse(value) {
  if (isTidy(value, MAX_PROSE_CHARS)) {
    return value.normalize('NFC');
  }
  const prose = storable(value, MAX_PROSE_CHARS)
    .replace(/[^\S\n]{2,}|[^\S\n ]/g, ' ')
    .replace(/ ?\n ?/g, '\n')
    .replace(/\n{3,}/g, '\n\n');
  return prose.trim() || null;
}

/**
 * What is left of a name without case, spacing, punctuation and the accents on
 * Latin letters. In other scripts a mark makes another word, so it stays.
 */
export function foldName(name) {
  const folded = name
    .normalize('NFKD')
    .toLowerCase()
    .replace(/(?<=[a-z])\p{M}+/gu, '')
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{M}\p{N}+]/gu, '');
  return folded || name.normalize('NFC').trim();
}

export const isSameName = (one, other) =>
  Boolean(one && other) && foldName(one) === foldName(other);

/** The cleaned names, without empty ones and other spellings of earlier ones. */
export const distinctNames = names =>
  uniqBy(names.map(cleanLine).filter(Boolean), foldName);

/** The first four-digit year in a date or a tag, or null. */
export function yearIn(value) {
  const match = /(?<!\d)(1[89]|20)\d\d/.exec(value ?? '');
  return match ? Number(match[0]) : null;
}
