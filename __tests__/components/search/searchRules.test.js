import {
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
