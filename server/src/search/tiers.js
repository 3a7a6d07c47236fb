import { allOf, anyOf, exactly, startingWith } from './tsquery';
import { isUnspaced } from './words';

const NAMED_FIELDS = [
  'title',
  'actor',
  'artist',
  'album',
  'other',
  'genre',
  'mood',
  'year',
];

/** The fields of the index that a field chip looks in. */
export const fieldsUnder = chip =>
  chip === 'all' ? [...NAMED_FIELDS, 'description'] : [chip];

/** Under All, "2" should not list every recent year, nor "a" every plot. */
function startingWithUnlessBrief(kind, field, word) {
  const isBrief = word.length < 4 && !isUnspaced(word);
  const mustBeWhole = isBrief && (field === 'year' || field === 'description');
  return (mustBeWhole ? exactly : startingWith)(kind, field, word);
}

/** Each chunk must stand in one of the fields: joined, in parts or corrected. */
function everyChunk(kind, chunks, fields, match) {
  const inFields = (word, how) =>
    anyOf(fields.map(field => how(kind, field, word)));
  function variantsOf({ joined, parts, isWhole, corrections = [] }) {
    const how = isWhole ? exactly : match;
    const inParts = parts.map(part =>
      inFields(part, isUnspaced(part) ? match : how),
    );
    return [
      allOf(inParts),
      ...(parts.length > 1 ? [inFields(joined, how)] : []),
      ...corrections.map(word => inFields(word, exactly)),
    ];
  }
  return allOf(chunks.map(chunk => anyOf(variantsOf(chunk))));
}

/** The ways in which an item of one kind can match, as tsqueries, best first. */
export function tiersOf(kind, { whole, chunks }, chip) {
  const isTitle = exactly(kind, 'wholeTitle', whole);
  const startsTitle = startingWith(kind, 'wholeTitle', whole);
  const looksInTitle = ['all', 'title', kind].includes(chip);
  if (chunks.length === 0) {
    return looksInTitle ? [isTitle] : [];
  }

  const inFields = (fields, match) => everyChunk(kind, chunks, fields, match);
  const titleTiers = [
    isTitle,
    allOf([startsTitle, inFields(['title'], exactly)]),
    anyOf([startsTitle, inFields(['title'], exactly)]),
    inFields(['title'], startingWith),
  ];
  if (chip === 'all') {
    return [
      ...titleTiers,
      inFields(NAMED_FIELDS, exactly),
      inFields(NAMED_FIELDS, startingWithUnlessBrief),
      inFields(fieldsUnder(chip), startingWithUnlessBrief),
    ];
  }
  return looksInTitle
    ? titleTiers
    : [inFields([chip], exactly), inFields([chip], startingWith)];
}
