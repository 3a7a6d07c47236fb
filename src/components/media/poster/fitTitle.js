import { measureWords } from '../../../utils/measureWords';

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
  const words = measureWords(title);
  const setting = SETTINGS.find(each => fits(words, each)) ?? SETTINGS.at(-1);
  return setting.size * lineWidth;
}
