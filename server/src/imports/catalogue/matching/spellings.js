import uniq from 'lodash/uniq';

const NUMBERS = [
  '1 2 3 4 5 6 7 8 9 10 11 12 13',
  'i ii iii iv v vi vii viii ix x xi xii xiii',
  'one two three four five six seven eight nine ten eleven twelve thirteen',
].map(words => words.split(' '));

const SAME_WORDS = [
  ['part', 'pt'],
  ['volume', 'vol'],
  ['episode', 'ep'],
  ['versus', 'vs', 'v'],
  ['doctor', 'dr'],
  ['mister', 'mr'],
  ['saint', 'st'],
];

// A name that is full of numbers and short words could otherwise have thousands.
const MOST_SPELLINGS = 200;

const anyOf = words =>
  new RegExp(`(?<![\\p{L}\\d])(?:${words.join('|')})(?![\\p{L}\\d'])`, 'gu');

const A_NUMBER = anyOf(NUMBERS.flat());
const LAST_NUMBER = new RegExp(`(?: part)? (${A_NUMBER.source})$`, 'u');

const placeOf = number => Math.max(...NUMBERS.map(all => all.indexOf(number)));

const withOtherNumbers = title =>
  NUMBERS.map(all => title.replace(A_NUMBER, number => all[placeOf(number)]));

const withOrWithoutPart = title =>
  [' $1', ' part $1'].map(ending => title.replace(LAST_NUMBER, ending));

function withOtherWordsFor(words) {
  const pattern = anyOf(words);
  return title => words.map(word => title.replace(pattern, word));
}

/** "Marée, La" and "Tide, The: Part Two" are written so for sorting. */
const withArticleFirst = title => [
  title.replace(/^(.+), (\p{L}{1,3}'?)$/u, '$2 $1'),
  title.replace(/^(.+) (the|an?)$/, '$2 $1'),
  title.replace(/^(.+?), the\b/, 'the $1'),
];

function withOtherArticles(title) {
  const bare = title.replace(/^(?:the|an?) /, '');
  return bare === title
    ? ['the', 'a', 'an'].map(article => `${article} ${title}`)
    : [bare];
}

/** "Möwe" has the key "mowe", but a file name may spell it "Moewe". */
const withUmlauts = title => [title.replace(/([aou])e/g, '$1')];

/** "James' Boat" and "James Boat" may both be "James's Boat". */
const withFullPossessive = title => [title.replace(/s'? /, "s's ")];

const RESPELLINGS = [
  withArticleFirst,
  withOtherArticles,
  ...SAME_WORDS.map(withOtherWordsFor),
  withOrWithoutPart,
  withOtherNumbers,
  withUmlauts,
  withFullPossessive,
];

/** Some names leave out an "&" or a "the", which may have stood between any two words. */
const withWordPutBack = title =>
  [...title.matchAll(/ /g)].flatMap(({ index }) =>
    ['and', 'the'].map(
      word => `${title.slice(0, index)} ${word}${title.slice(index)}`,
    ),
  );

/** Ways in which the catalogue may write the same title, in lower case. */
export function spellingsOf(title) {
  const given = title.toLowerCase();
  let spellings = [given];
  for (const respell of RESPELLINGS) {
    spellings = uniq([...spellings, ...spellings.flatMap(respell)]).slice(
      0,
      MOST_SPELLINGS,
    );
  }
  return [...spellings, ...[given, `the ${given}`].flatMap(withWordPutBack)];
}
