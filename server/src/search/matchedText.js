import maxBy from 'lodash/maxBy';
import truncate from 'lodash/truncate';
import { textsOf } from './terms';
import { fieldsUnder } from './tiers';
import { wordsOf } from './words';

const EXCERPT_LENGTH = 90;
const WORDS_BEFORE_MATCH = 3;

function chunksFoundIn(text, chunks) {
  const words = wordsOf(text);
  const has = start => words.some(word => word.startsWith(start));
  return chunks.filter(
    ({ joined, parts, corrections = [] }) =>
      has(joined) || parts.every(has) || corrections.some(has),
  );
}

function excerptOf(description, chunks) {
  const words = description.split(/\s+/);
  const matchAt = words.findIndex(
    word => chunksFoundIn(word, chunks).length > 0,
  );
  const start = Math.max(0, matchAt - WORDS_BEFORE_MATCH);
  const excerpt = truncate(words.slice(start).join(' '), {
    length: EXCERPT_LENGTH,
    separator: ' ',
    omission: '…',
  });
  return start > 0 ? `…${excerpt}` : excerpt;
}

/** The name, genre or words that brought an item up, unless its title did. */
export function matchedText(item, { chunks }, chip) {
  const isTitleEnough =
    ['all', 'title', item.kind].includes(chip) &&
    chunksFoundIn(item.title, chunks).length === chunks.length;
  if (isTitleEnough) {
    return undefined;
  }
  const texts = textsOf(item);
  const matches = fieldsUnder(chip)
    .filter(field => field !== 'title')
    .flatMap(field => texts[field].filter(Boolean))
    .map(text => ({ text, count: chunksFoundIn(text, chunks).length }))
    .filter(({ count }) => count > 0);
  const best = maxBy(matches, 'count')?.text;
  return best && texts.description.includes(best)
    ? excerptOf(best, chunks)
    : best;
}
