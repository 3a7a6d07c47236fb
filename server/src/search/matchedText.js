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
  if (matchAt === -1) {
    return undefined;
  }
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
  const names = fieldsUnder(chip)
    .filter(field => field !== 'description')
    .flatMap(field => texts[field])
    .filter(text => text && text !== item.title)
    .map(text => ({ text, count: chunksFoundIn(text, chunks).length }));
  const best = maxBy(names, 'count');
  if (best?.count > 0) {
    return best.text;
  }
  const [description] = texts.description;
  return chip === 'all' && description
    ? excerptOf(description, chunks)
    : undefined;
}
