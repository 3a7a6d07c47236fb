import { timecodeAt } from '../../contract/timecode';

const NTSC = 30000 / 1001;

test.each([
  ['counts frames from the start', '10:00:00:00', 25, 61.2, '10:01:01:05'],
  [
    'runs slow at 23.976, as cameras do',
    '00:00:00:00',
    23.976,
    600.61,
    '00:10:00:00',
  ],
  ['goes on past midnight', '23:59:59:23', 24, 1 / 24, '00:00:00:00'],
  [
    'skips two numbers at a minute',
    '01:00:59;29',
    29.97,
    1 / NTSC,
    '01:01:00;02',
  ],
  [
    'skips none at a tenth minute',
    '01:09:59;29',
    29.97,
    1 / NTSC,
    '01:10:00;00',
  ],
  [
    'skips four numbers at 59.94',
    '00:00:59;59',
    59.94,
    0.5 / NTSC,
    '00:01:00;04',
  ],
  [
    'keeps up with the clock when drop-frame',
    '00:00:00;00',
    29.97,
    3600,
    '01:00:00;00',
  ],
])('timecode %s', (_, timecode, frameRate, positionSec, shown) => {
  expect(timecodeAt({ timecode, frameRate }, positionSec)).toBe(shown);
});

test('a video with no timecode shows none', () => {
  expect(timecodeAt({ frameRate: 24 }, 5)).toBeNull();
});
