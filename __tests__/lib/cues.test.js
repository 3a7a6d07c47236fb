import { cueTextAt } from '../../src/lib/cues';

const cues = [
  { startSec: 1, endSec: 9, text: 'CLOSED', isTop: true },
  { startSec: 2, endSec: 5, text: 'Hello?' },
  { startSec: 4, endSec: 6, text: 'In here.' },
];

test('a line shows from its start until its end', () => {
  expect([1.9, 2, 6].map(atSec => cueTextAt(cues, atSec))).toEqual([
    '',
    'Hello?',
    '',
  ]);
});

test('lines that overlap show together', () => {
  expect(cueTextAt(cues, 4.5)).toBe('Hello?\nIn here.');
});

test('a sign at the top keeps apart from the speech', () => {
  expect(cueTextAt(cues, 4.5, { isTop: true })).toBe('CLOSED');
});
