import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cleanProse } from '../../src/reading/text';

for (const [what, given, stored] of [
  ['has its accents joined to their letters', 'A cafe\u0301', 'A caf\u00e9'],
  ['loses its spare spaces', ' Fog  lifts\u00a0late ', 'Fog lifts late'],
  ['loses a NUL', 'Fog\0 lifts', 'Fog lifts'],
  ['has half a symbol replaced', 'Fog \ud83c', 'Fog \ufffd'],
  ['keeps its paragraphs', 'Fog \r\n\r\n\r\nlifts', 'Fog\n\nlifts'],
]) {
  test(`a description ${what}`, () => {
    assert.equal(cleanProse(given), stored);
  });
}
