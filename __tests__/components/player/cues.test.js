import { cueRunsAt, lastChangeSec } from '../../../src/components/player/cues';

const cues = [
  { startSec: 1, endSec: 9, text: 'CLOSED', isTop: true },
  { startSec: 2, endSec: 5, text: 'Hello?' },
  { startSec: 4, endSec: 6, text: 'In here.' },
];

const cueTextAt = (...moment) =>
  cueRunsAt(...moment)
    .map(run => run.text)
    .join('');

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

test('the screen changes only when a line comes or goes', () => {
  const moments = [2, 3.9, 4, 5.5, 20];
  expect(moments.map(atSec => lastChangeSec(cues, atSec))).toEqual([
    2, 2, 4, 5, 9,
  ]);
});
