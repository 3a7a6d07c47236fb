import { aboutKind, WORK_KINDS } from '../../../contract/kinds';
import { folderOf } from '../core/paths';
import { isUnspaced, squash, withoutArticle, wordsOf } from './words';

const MAX_TEXT_LENGTH = 4000;
// A tsvector holds 1 MB at most.
const MAX_TERMS = 3000;

/** Each field's letter in the index. The capitals hold whole names, not words. */
const CODES = {
  title: 't',
  actor: 'a',
  artist: 'r',
  album: 'l',
  genre: 'g',
  mood: 'm',
  year: 'y',
  other: 'o',
  description: 'd',
  wholeTitle: 'T',
  person: 'P',
  collection: 'C',
  folder: 'F',
};

/**
 * A term of the index, such as "movie:t:harbour". With the kind and the field in
 * front, looking for a movie's title never reads through the tracks.
 */
export const termOf = (kind, field, word) => `${kind}:${CODES[field]}:${word}`;

const isActor = person => person.role === 'actor';
const nameOf = person => person.name;
const titlesOf = item => [item.title, item.originalTitle].filter(Boolean);

/** The texts that an item has in each field. Some may be null. */
export function textsOf(item) {
  const titleIf = kind => (item.kind === kind ? item.title : null);
  return {
    title: titlesOf(item),
    actor: item.people.filter(isActor).map(nameOf),
    artist: [...item.artists, item.artist, titleIf('artist')],
    album: [item.album, titleIf('album')],
    genre: item.genres,
    mood: item.moods,
    year: [item.year && String(item.year)],
    other: [
      ...item.people.filter(person => !isActor(person)).map(nameOf),
      item.seriesTitle,
      item.collection,
      ...item.studios,
      aboutKind(item.kind).isShot ? item.folder : null,
    ],
    description: [item.description],
  };
}

const wholeNamesOf = item => ({
  wholeTitle: titlesOf(item).flatMap(title => [title, withoutArticle(title)]),
  person: [...item.people.map(nameOf), ...item.artists],
  collection: [item.collection],
  folder:
    item.folder && WORK_KINDS.includes(item.kind)
      ? [item.folder, folderOf(item.folder)]
      : [],
});

/** Whether a typo in this word is worth correcting. */
export const isCorrectable = word => /^\D{4,}$/.test(word) && !isUnspaced(word);

/** An item's `terms` for the index, and the `spellings` that correct typos. */
export function entryOf(item) {
  const terms = [];
  const spellings = [];
  function addTerms(field, words) {
    const start = termOf(item.kind, field, '');
    new Set(words).forEach(word => terms.push(start + word));
  }
  for (const [field, names] of Object.entries(wholeNamesOf(item))) {
    addTerms(field, names.filter(Boolean).map(squash));
  }
  for (const [field, texts] of Object.entries(textsOf(item))) {
    const words = texts
      .filter(Boolean)
      .flatMap(text => wordsOf(text.slice(0, MAX_TEXT_LENGTH)))
      .slice(0, MAX_TERMS);
    addTerms(field, words);
    if (field !== 'description') {
      spellings.push(...words.filter(isCorrectable));
    }
  }
  return { id: item.id, terms: terms.slice(0, MAX_TERMS), spellings };
}
