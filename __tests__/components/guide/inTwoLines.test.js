import { inTwoLines } from '../../../src/components/guide/inTwoLines';

test('a title that fits stays on one line', () => {
  expect(inTwoLines('Night Ferry', 10)).toEqual(['Night Ferry']);
});

test('a longer title parts between two words', () => {
  expect(inTwoLines('The Old Mill by the River', 4.5)).toEqual([
    'The Old',
    'Mill by the River',
  ]);
});

test('a first word that is too wide is never parted', () => {
  expect(inTwoLines('Extraordinary Gardens', 4)).toEqual([
    'Extraordinary Gardens',
  ]);
});

test('Japanese parts between two characters', () => {
  expect(inTwoLines('千と千尋の神隠し', 4.5)).toEqual(['千と千尋', 'の神隠し']);
});
