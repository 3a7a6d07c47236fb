import {
  searchAmong,
  splitByMatch,
  withRecentSearch,
} from '../../../src/components/search/searchRules';

const matchesIn = (text, query) =>
  splitByMatch(text, query)
    .filter(part => part.isMatch)
    .map(part => part.text);

test.each([
  ['Café Nocturne', 'CAFE', ['Café']],
  ['The Keeper’s Lamp', 'keepers la', ['Keeper’s', 'Lamp']],
  ['Harbour Lights', '(.*', []],
])('in %p, a search for %p highlights %p', (text, query, words) => {
  expect(matchesIn(text, query)).toEqual(words);
});

describe('with no server to ask', () => {
  const titlesFound = (items, query) =>
    searchAmong(items, { query, field: 'all' })
      .flatMap(group => group.items)
      .map(item => item.title);

  test.each([
    ['sondre', 'Søndre'],
    ['strasse', 'Straße'],
    ['spiderman', 'Spider-Man'],
    ['spider man', 'Spider-Man'],
    ['keepers', 'The Keeper’s Lamp'],
  ])('a search for %p finds %p', (query, title) => {
    const items = [{ title }, { title: 'Harbour Lights' }];
    expect(titlesFound(items, query)).toEqual([title]);
  });

  test('the end of one genre and the start of the next make no word', () => {
    const items = [{ title: 'Up', genres: ['Drama', 'Comedy'] }];
    expect(titlesFound(items, 'mac')).toEqual([]);
  });
});

test('highlighting loses none of the text', () => {
  const title = '“Up”, and up again…';
  expect(
    splitByMatch(title, 'up')
      .map(part => part.text)
      .join(''),
  ).toBe(title);
});

test('a repeated search moves to the top', () => {
  expect(withRecentSearch(['noon', 'dusk'], 'Dusk')).toEqual(['Dusk', 'noon']);
});

test('the eleventh search pushes out the oldest', () => {
  expect(withRecentSearch([...'abcdefghij'], 'z')).toEqual([...'zabcdefghi']);
});
