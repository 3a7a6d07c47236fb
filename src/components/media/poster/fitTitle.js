export const MAX_TITLE_LINES = 4;

// From the largest to the smallest. A size is a share of the line's width.
const SETTINGS = [
  { size: 0.28, lines: 1 },
  { size: 0.23, lines: 2 },
  { size: 0.195, lines: 2 },
  { size: 0.17, lines: 3 },
  { size: 0.148, lines: 3 },
  { size: 0.125, lines: MAX_TITLE_LINES },
];

// Widths in ems, near enough to the typeface's. Measuring would draw each tile twice.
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
  width: [...word.trim()].reduce((sum, each) => sum + widthOfLetter(each), 0),
  gap: word === word.trim() ? 0 : SPACE_WIDTH,
});

function fits(words, { size, lines }) {
  const lineWidth = 1 / size;
  let lineCount = 1;
  let used = 0;
  for (const { width, gap } of words) {
    if (used + width > lineWidth) {
      lineCount += 1;
      used = 0;
    }
    used += width + gap;
  }
  return lineCount <= lines && words.every(({ width }) => width <= lineWidth);
}

/** The largest font size at which a title takes few lines of `lineWidth`, and breaks no word. */
export function fitTitle(title, lineWidth) {
  const words = title.match(UNBROKEN).map(measure);
  const setting = SETTINGS.find(each => fits(words, each)) ?? SETTINGS.at(-1);
  return setting.size * lineWidth;
}
