import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import range from 'lodash/range';
import { titlesOf } from '../support/seedItems';
import { channelServer, film, HOUR_MS, MONDAY_NOON } from './channelServer';

const home = channelServer();

const FILMS = { kinds: ['movie'] };
const CARTOONS = {
  days: [6],
  from: '07:00',
  to: '11:00',
  rules: { kinds: ['episode'] },
};

beforeEach(async () => {
  home.setTime(MONDAY_NOON);
  await home.seed(...range(10, 30).map(no => film(`Film ${no}`)));
  await home.seedSeries({ title: 'Ferry', seasons: { 1: 20 } });
});

const put = ({ id }, fields) =>
  home.owner.put(`/channels/${id}`, fields).expect(200);

const programmesOn = async channel =>
  (await home.guideOf(channel, { to: home.inDays(7) })).filter(
    slot => !slot.isFiller,
  );

/** A channel that is in the middle of its third film. */
async function runningChannel(order) {
  const channel = await home.save({ rules: FILMS, order });
  home.server.clock.advance(5 * HOUR_MS);
  return channel;
}

for (const order of ['shuffle', 'sequential']) {
  const fields = { name: 'Porch TV', order, seed: 7 };

  test(`in ${order} order, a new channel plays what its preview showed`, async () => {
    const { slots } = await home.preview(fields);
    const channel = await home.save(fields);
    assert.deepEqual(await home.firstTitlesOn(channel, 5), titlesOf(slots));
  });

  test(`in ${order} order, a block plays what its preview showed`, async () => {
    const blocks = [{ ...CARTOONS, order }];
    const whole = { ...fields, rules: FILMS, blocks, timeZone: 'UTC' };
    const [{ slots }] = (await home.preview(whole)).blocks;
    const saved = await programmesOn(await home.save(whole));
    const timesAndTitles = list => list.map(slot => [slot.start, slot.title]);
    assert.deepEqual(
      timesAndTitles(saved.filter(slot => slot.blockId).slice(0, 3)),
      timesAndTitles(slots),
    );
  });

  for (const orderBefore of ['shuffle', 'sequential']) {
    test(`an edit from ${orderBefore} to ${order} order plays what its preview showed`, async () => {
      const channel = await runningChannel(orderBefore);
      const { slots } = await home.preview({
        ...fields,
        channelId: channel.id,
      });
      await put(channel, fields);
      assert.deepEqual((await programmesOn(channel)).slice(0, 5), slots);
    });
  }
}

test('the preview of a new name is the guide as it stands', async () => {
  const channel = await runningChannel('shuffle');
  const edit = { ...channel, name: 'Renamed', channelId: channel.id };
  const { slots } = await home.preview(edit);
  assert.deepEqual((await programmesOn(channel)).slice(0, 5), slots);
});

test('a preview changes nothing', async () => {
  const channel = await runningChannel('shuffle');
  const window = { from: home.inDays(0), to: home.inDays(7) };
  const shown = await home.guideOf(channel, window);
  await home.preview({ channelId: channel.id });
  assert.deepEqual(await home.guideOf(channel, window), shown);
});

test('a preview counts each block and the filler', async () => {
  await home.seed(film('Ident', { kind: 'homevideo', durationSec: 60 }));
  const { itemCount, blocks, fillerCount } = await home.preview({
    rules: FILMS,
    blocks: [CARTOONS],
    filler: { kinds: ['homevideo'] },
  });
  assert.deepEqual([itemCount, blocks[0].itemCount, fillerCount], [40, 20, 1]);
});

test('a preview counts the films that fit between no two blocks', async () => {
  const daily = { ...CARTOONS, days: range(1, 8), from: '07:00', to: '06:00' };
  const { tooLongCount } = await home.preview({ blocks: [daily] });
  assert.equal(tooLongCount, 20);
});
