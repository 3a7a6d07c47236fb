import assert from 'node:assert/strict';
import { test } from 'node:test';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {
  DAY_MS,
  episodes,
  films,
  MONDAY_MS,
  programmesOf,
  scheduleFor,
} from './support/plans';

const CLIPS = episodes('a', 3, 3 / 60);

const entriesOf = channel =>
  sumBy(scheduleFor(channel).runs, run => run.entries.length);

const TEN_BLOCKS = times(10, at => ({
  from: `${10 + at}:00`,
  to: `${10 + at}:30`,
  pool: CLIPS,
}));

test('a lone three-second clip repeats in slots of five minutes', () => {
  const schedule = scheduleFor({ pool: CLIPS.slice(0, 1) });
  assert.equal(
    programmesOf(schedule, { toMs: MONDAY_MS + DAY_MS }).length,
    288,
  );
});

for (const [what, channel, most] of [
  ['a few three-second clips', { pool: CLIPS, order: 'shuffle' }, 3000],
  [
    '100,000 songs',
    { pool: episodes('a', 100_000, 4), order: 'shuffle' },
    3000,
  ],
  ['clips in ten daily blocks', { pool: CLIPS, blocks: TEN_BLOCKS }, 20_000],
  [
    'clips between longer bumpers in ten daily blocks',
    { pool: CLIPS, blocks: TEN_BLOCKS, bumpers: films('b', 5, 0.25) },
    30_000,
  ],
  [
    'three-second bumpers that fill most of each hour',
    { pool: films('f', 9, 5), bumpers: CLIPS, startEveryMinutes: 60 },
    7000,
  ],
]) {
  test(`a week of ${what} is stored in at most ${most} entries`, () => {
    assert.ok(entriesOf(channel) <= most);
  });
}
