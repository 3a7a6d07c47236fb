import {
  describeOffAir,
  describeStart,
  isOffAirAt,
  programmeAfter,
  programmeOn,
} from '../../src/lib/channelSlots';
import { formatTimeOfDay } from '../../src/utils/formatDate';

// The 6th of January 2027 is a Wednesday.
const at = (hour, minute = 0, day = 6) =>
  new Date(2027, 0, day, hour, minute).getTime();

const slot = (title, start, end, isFiller) => ({ title, start, end, isFiller });
const NEWS = slot('News', at(19), at(19, 40));
const BUMPER = slot('Ident', at(19, 40), at(19, 41), true);
const FILM = slot('Film', at(20), at(22));
const CHANNEL = { slots: [NEWS, BUMPER], upNext: FILM };

test.each([
  ['a programme', at(19, 10), NEWS, FILM],
  ['a bumper', at(19, 40), null, FILM],
  ['a pause', at(19, 50), null, FILM],
  ['the last one listed', at(20), FILM, null],
])('during %s, only programmes are on and next', (_, atMs, on, next) => {
  expect(programmeOn(CHANNEL, atMs)).toBe(on);
  expect(programmeAfter(CHANNEL, atMs)).toBe(next);
});

test('a channel is off the air only until its first slot starts', () => {
  const channel = { isOffAir: true, slots: [FILM] };
  expect(isOffAirAt(channel, at(19))).toBe(true);
  expect(isOffAirAt(channel, at(20))).toBe(false);
});

test.each([
  [6, 'at', 'until'],
  [7, 'tomorrow at', 'until tomorrow at'],
  [9, 'on Saturday at', 'until Saturday at'],
  [13, 'on 13 Jan 2027 at', 'until 13 Jan 2027 at'],
])('seen from the 6th, a start on the %dth is "%s"', (day, starts, until) => {
  const start = at(20, 0, day);
  const time = formatTimeOfDay(start);
  expect(describeStart({ start }, at(19))).toBe(`${starts} ${time}`);
  expect(describeOffAir({ start }, at(19))).toBe(`Off air ${until} ${time}`);
});
