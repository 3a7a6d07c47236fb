import { withDayHeadings } from '../../../src/components/history/historyDays';

const onThePhone = (day, hour, minute) => new Date(2026, 5, day, hour, minute);

test("history is cut into days at the phone's midnight", () => {
  const entries = Object.entries({
    morning: onThePhone(10, 8, 0),
    pastMidnight: onThePhone(10, 0, 5),
    beforeMidnight: onThePhone(9, 23, 55),
    older: onThePhone(2, 12, 0),
  }).map(([id, time]) => ({ id, playedAt: time.toISOString() }));

  const lines = withDayHeadings(entries, onThePhone(10, 9, 0));
  expect(lines.map(line => line.heading ?? line.id)).toEqual([
    'Today',
    'morning',
    'pastMidnight',
    'Yesterday',
    'beforeMidnight',
    '2 Jun 2026',
    'older',
  ]);
});
