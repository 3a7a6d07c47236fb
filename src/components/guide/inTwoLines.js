import { measureWords } from '../../utils/measureWords';

const textOf = words =>
  words
    .map(({ word }) => word)
    .join('')
    .trim();

/**
 * Parts a text between two words, into a line of at most `lineEms` and the rest.
 * It stays one line if all of it fits, or if not even its first word does.
 */
export function inTwoLines(text, lineEms) {
  const words = measureWords(text);
  let usedEms = 0;
  let count = 0;
  while (count < words.length && usedEms + words[count].width <= lineEms) {
    usedEms += words[count].width + words[count].gap;
    count += 1;
  }
  return [words.slice(0, count), words.slice(count)]
    .map(textOf)
    .filter(Boolean);
}
