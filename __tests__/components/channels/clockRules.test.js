import {
  NEW_BLOCK,
  withoutBlockAt,
} from '../../../src/components/channels/editor/clock/blockEdits';
import {
  endsNextDay,
  formatTime,
  startingAt,
} from '../../../src/components/channels/editor/clock/blockTimes';
import { describeDays } from '../../../src/components/channels/editor/clock/describeClock';
import { weekRowsOf } from '../../../src/components/channels/editor/clock/weekRows';

const block = (days, from, to) => ({ ...NEW_BLOCK, days, from, to });

const hoursByDay = (...blocks) =>
  weekRowsOf(blocks).map(pieces =>
    pieces.map(({ fromMin, toMin }) => `${fromMin / 60}-${toMin / 60}`).join(),
  );

test('a block that crosses midnight is drawn on both days', () => {
  expect(hoursByDay(block([5], '22:00', '02:00'))).toEqual([
    '',
    '',
    '',
    '',
    '22-24',
    '0-2',
    '',
  ]);
});

test('Sunday night’s block ends on Monday’s bar', () => {
  expect(hoursByDay(block([7], '23:00', '06:30'))).toEqual([
    '0-6.5',
    '',
    '',
    '',
    '',
    '',
    '23-24',
  ]);
});

test('a block that ends at midnight leaves the next day clear', () => {
  const evening = block([1], '20:00', '00:00');
  expect(hoursByDay(evening)).toEqual(['20-24', '', '', '', '', '', '']);
  expect(endsNextDay(evening)).toBe(false);
});

test('an earlier start leaves the end where it is', () => {
  expect(startingAt(block([1], '18:00', '20:00'), '07:00').to).toBe('20:00');
});

test('a start that passes the end takes the end along', () => {
  expect(startingAt(block([1], '18:00', '20:00'), '23:00').to).toBe('01:00');
});

test('a night that now starts after midnight keeps its end', () => {
  expect(startingAt(block([1], '23:00', '06:00'), '01:00').to).toBe('06:00');
});

test('the end of the day is written as midnight', () => {
  expect(formatTime('24:00')).toBe(formatTime('00:00'));
});

test.each([
  [[6], 'Saturdays'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('the days %j are called %s', (days, words) => {
  expect(describeDays(days)).toBe(words);
});

test('when the last block goes, the usual mix plays again', () => {
  const channel = { blocks: [NEW_BLOCK], playsOnlyBlocks: true };
  expect(withoutBlockAt(channel, 0)).toEqual({
    blocks: [],
    playsOnlyBlocks: false,
  });
});
