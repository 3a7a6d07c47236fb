import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import { PHONE_TIME } from '../../../contract/progressRules';
import {
  channelServer,
  DAY_MS,
  film,
  HOUR_MS,
} from '../channels/channelServer';

const home = channelServer();
const nowMs = () => home.server.clock.now().getTime();
const forgetSpans = () => home.db.run(sql`delete from clock_spans`);
const bootIn1970 = () => home.switchOffFor(HOUR_MS - nowMs());

beforeEach(async () => {
  await forgetSpans();
  await home.switchOffFor(Date.now() - nowMs());
});

/** Plays a film at the right time, and looks at History after the clock has gone wrong. */
async function assertDateSurvives(putClockWrong) {
  const [oars] = await home.seed(film('Oars'));
  const { updatedAt } = await home.playTo(oars, 100);
  const rightMs = nowMs();
  await putClockWrong();
  const { body } = await home.owner.get('/history').set(PHONE_TIME, rightMs);
  assert.equal(body.items[0].playedAt, updatedAt);
}

describe('a date that was right stays as it is', () => {
  test('when the computer boots in 1970', () => assertDateSurvives(bootIn1970));

  test('when it boots in 1970 again, as it did just after the upgrade', async () => {
    await forgetSpans();
    await bootIn1970();
    await home.switchOffFor(Date.now() - nowMs());
    await assertDateSurvives(() => home.switchOffFor(2 * HOUR_MS - nowMs()));
  });

  test('when it boots a week behind, having been off for a month', async () => {
    await home.switchOffFor(30 * DAY_MS);
    await assertDateSurvives(() => home.switchOffFor(-7 * DAY_MS));
  });

  test('when it takes local time for UTC, having been off overnight', async () => {
    await home.switchOffFor(20 * HOUR_MS);
    await assertDateSurvives(() => home.switchOffFor(-8 * HOUR_MS));
  });

  test('when the clock steps back half a minute just after a start', async () => {
    await home.switchOffFor(20 * HOUR_MS);
    await assertDateSurvives(() => home.server.clock.advance(-30_000));
  });

  test('when a database with no spans is first opened a week behind', () =>
    assertDateSurvives(async () => {
      await forgetSpans();
      await home.switchOffFor(-7 * DAY_MS);
    }));
});
