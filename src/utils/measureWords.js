// Widths in ems, near enough to the typeface's. Measuring on screen would draw each text twice.
const WIDTHS = [
  [/\p{M}/u, 0],
  [/[ijlI.,:;'’!]/, 0.27],
  [/[frt()-]/, 0.4],
  [/[mwMWжмфшщыю]/, 0.88],
  [/\p{Lu}|&/u, 0.7],
  [/[\u2e80-\u{10ffff}]/u, 1.05],
];
const USUAL_WIDTH = 0.58;
const SPACE_WIDTH = 0.25;

// A line can break after a space or a hyphen, and after any Chinese or Japanese character.
const UNBROKEN = /[\u2e80-\u9fff]\s*|[^\s\u2e80-\u9fff-]*-?\s*/gu;

const widthOfLetter = letter =>
  WIDTHS.find(([pattern]) => pattern.test(letter))?.[1] ?? USUAL_WIDTH;

const measure = word => ({
  word,
  width: [...word.trim()].reduce((sum, each) => sum + widthOfLetter(each), 0),
  gap: word === word.trim() ? 0 : SPACE_WIDTH,
});

/** A text's words, each with its `width` and the `gap` after it, in ems. */
export const measureWords = text => text.match(UNBROKEN).map(measure);
