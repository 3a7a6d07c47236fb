import { foldText } from '../../../contract/foldText';
import { inLinesOf } from '../../utils/inLinesOf';

const RECENT_SEARCH_COUNT = 10;
const LINES_BESIDE_OTHERS = 4;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;
const APOSTROPHES = /['’]/g;
const PUNCTUATION = /[^\p{L}\p{N}\p{M}\s]/gu;

export const FIRST_RESULT_COUNT = 20;

export const SEARCH_FIELDS = [
  { value: 'all', label: 'All', prompt: 'Search your library' },
  { value: 'title', label: 'Title', prompt: 'Search by title' },
  { value: 'actor', label: 'Actor', prompt: 'Search by actor' },
  { value: 'artist', label: 'Artist', prompt: 'Search by artist' },
  { value: 'album', label: 'Album', prompt: 'Search by album' },
  { value: 'genre', label: 'Genre', prompt: 'A genre, such as comedy' },
  { value: 'year', label: 'Year', prompt: 'A year, such as 1994' },
  { value: 'mood', label: 'Mood', prompt: 'Search by mood' },
];

// The items on the phone have no cast or moods to search.
const TEXTS_OF_FIELD = {
  all: ['title', 'seriesTitle', 'artist', 'album', 'genres', 'year'],
  title: ['title', 'seriesTitle'],
  artist: ['artist'],
  album: ['album'],
  genre: ['genres'],
  year: ['year'],
};

const fold = text => foldText(text).replace(APOSTROPHES, '');

const wordsOf = text => fold(text).match(WORD) ?? [];

/** Punctuation is left out, so that "spiderman" finds "Spider-Man". */
function searchableTextOf(item, names) {
  const text = names.flatMap(name => item[name]).join(' ');
  return foldText(text).replace(PUNCTUATION, '');
}

/** The groups that a search finds among `items`, with no server to ask. */
export function searchAmong(items, { query, field }) {
  const queryWords = wordsOf(query);
  const names = TEXTS_OF_FIELD[field] ?? [];
  const found = items.filter(item => {
    const text = searchableTextOf(item, names);
    return (
      queryWords.length > 0 && queryWords.every(word => text.includes(word))
    );
  });
  return [...new Set(found.map(item => item.kind))].map(kind => ({
    kind,
    items: found.filter(item => item.kind === kind),
    isUnfolded: true,
  }));
}

/** The latest searches with `query` put first, and no search listed twice. */
export function withRecentSearch(searches, query) {
  const others = searches.filter(other => fold(other) !== fold(query));
  return [query, ...others].slice(0, RECENT_SEARCH_COUNT);
}

/**
 * Cuts `text` into `{ text, isMatch }` parts. A word matches when it starts
 * with one of the query's, whatever its case, accents and apostrophes.
 */
export function splitByMatch(text, query) {
  const queryWords = wordsOf(query);
  const parts = [];
  let position = 0;

  for (const { 0: word, index } of text.matchAll(WORD)) {
    if (queryWords.some(queryWord => fold(word).startsWith(queryWord))) {
      parts.push(
        { text: text.slice(position, index), isMatch: false },
        { text: word, isMatch: true },
      );
      position = index + word.length;
    }
  }
  parts.push({ text: text.slice(position), isMatch: false });
  return parts.filter(part => part.text !== '');
}

/**
 * Results as the lines of one list: for each `group` a heading, then its best
 * `items`, `perLine` at a time. A group that is alone or unfolded is shown whole.
 */
export function resultLinesOf(groups, perLine) {
  return groups.flatMap(group => {
    const { kind, items, isUnfolded } = group;
    const isWhole = isUnfolded || groups.length === 1;
    const shown = isWhole
      ? items
      : items.slice(0, LINES_BESIDE_OTHERS * perLine);
    const hasMore =
      shown.length < items.length || items.length >= FIRST_RESULT_COUNT;
    return [
      { type: 'heading', key: kind, group, canUnfold: hasMore && !isUnfolded },
      ...inLinesOf(perLine, shown).map(line => ({
        type: 'results',
        key: `${kind}:${line[0].id}`,
        group,
        items: line,
      })),
    ];
  });
}
