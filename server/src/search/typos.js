const UNFINISHED_FROM_LENGTH = 6;

/**
 * How to look up the words that are one typo away from `word`: LIKE `patterns`
 * for a wrong, extra, dropped or swapped letter. One typo leaves either the
 * word's `start` or its `end` as it was, and an index finds those.
 */
export function typosOf(word) {
  const letters = [...word];
  const from = (start, end) => letters.slice(start, end).join('');
  const typos = letters.flatMap((letter, at) => [
    `${from(0, at)}_${from(at + 1)}`,
    `${from(0, at)}${from(at + 1)}`,
    `${from(0, at)}_${from(at)}`,
    `${from(0, at)}${from(at + 1, at + 2)}${letter}${from(at + 2)}`,
  ]);
  const rest = letters.length >= UNFINISHED_FROM_LENGTH ? '%' : '';
  const middle = Math.floor(letters.length / 2);
  return {
    patterns: typos.map(typo => typo + rest),
    start: from(0, middle),
    end: from(middle + 1),
  };
}
