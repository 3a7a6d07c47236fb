import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import chunk from 'lodash/chunk';
import times from 'lodash/times';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import sql from 'sql-template-tag';
import { clearLibrary, titlesOf } from '../support/seedItems';
import { waitFor } from '../support/waitFor';
import { channelServer, DAY_MS, film, HOUR_MS } from './channelServer';

const home = channelServer();

const timesOf = slots => slots.map(({ start, end }) => [start, end]);
const isBackToBack = slots =>
  slots.slice(1).every((slot, at) => slot.start === slots[at].end);

test('the guide gives every slot that touches the next 24 hours, unclipped', async () => {
  await home.seed(film('Alder'), film('Birch'));
  const channel = await home.addChannel();
  home.server.clock.advance(HOUR_MS);
  const slots = await home.guideOf(channel);
  assert.equal(slots[0].start, channel.scheduleEpoch);
  assert.equal(slots.length, 13);
});

test('a guide that would end before it starts is refused', async () => {
  await home.seed(film('Alder'));
  const { id } = await home.addChannel();
  await home.owner
    .get(`/channels/${id}/guide`)
    .query({ to: home.inDays(-1) })
    .expect(400);
});

for (const order of ['shuffle', 'sequential']) {
  test(`day after day and across a restart, ${order} plays all before any repeat`, async () => {
    await home.seed(...times(80, at => film(`Film ${at}`)));
    const channel = await home.addChannel({}, order);
    const seen = [];
    for (const day of times(10)) {
      seen.push(...(await home.guideOf(channel, { to: home.inDays(7) })));
      home.server.clock.advance(DAY_MS);
      if (day === 4) {
        await home.switchOffFor(0);
      }
    }
    const slots = uniqBy(seen, slot => slot.start + slot.itemId);
    assert.ok(isBackToBack(slots));
    assert.deepEqual(
      chunk(titlesOf(slots), 80).map(round => uniq(round).length),
      [80, 80, 33],
    );
  });
}

test('a server that was off for a year has a week laid out again, unasked', async () => {
  await home.seed(film('Alder'));
  await home.addChannel();
  await home.switchOffFor(365 * DAY_MS);
  const nextWeekMs = Date.parse(home.inDays(7));
  assert.ok(
    await waitFor(() =>
      home.db.one(sql`select from channel_runs where end_ms > ${nextWeekMs}`),
    ),
  );
});

test('editing a channel keeps what is on now', async () => {
  const [alder, birch] = await home.seed(film('Alder'), film('Birch'));
  const channel = await home.addChannel({ itemIds: [alder.id] });
  const [onNow] = await home.guideOf(channel);
  await home.owner
    .put(`/channels/${channel.id}`, {
      ...channel,
      rules: { itemIds: [birch.id] },
    })
    .expect(200);
  const [first, ...rest] = await home.guideOf(channel);
  assert.deepEqual(first, onNow);
  assert.deepEqual(uniq(titlesOf(rest)), ['Birch']);
});

test('saving a channel again brings in what has arrived since', async () => {
  await home.seed(film('Alder'));
  const channel = await home.addChannel();
  await home.seed(film('Birch'));
  await home.owner.put(`/channels/${channel.id}`, channel).expect(200);
  const [, next] = await home.guideOf(channel);
  assert.equal(next.title, 'Birch');
});

for (const [edit, changes, status] of [
  ['a new name', { name: 'Late show' }, 200],
  ['a refused edit', { rules: { kinds: ['photo'] } }, 422],
]) {
  test(`${edit} leaves the guide as it was`, async () => {
    await home.seed(...times(20, at => film(`Film ${at}`)));
    const channel = await home.addChannel({}, 'shuffle');
    const before = await home.guideOf(channel);
    await home.owner
      .put(`/channels/${channel.id}`, { ...channel, ...changes })
      .expect(status);
    assert.deepEqual(await home.guideOf(channel), before);
  });
}

test('a missing film is replaced in its coming slots, and no time moves', async () => {
  const [alder] = await home.seed(
    film('Alder'),
    film('Birch', { durationSec: 3600 }),
  );
  const channel = await home.addChannel();
  const window = { from: channel.scheduleEpoch };
  const before = await home.guideOf(channel, window);
  home.server.clock.advance(3.5 * HOUR_MS);
  await home.db.run(
    sql`update items set missing = true where id = ${alder.id}`,
  );
  const after = await home.guideOf(channel, window);
  assert.deepEqual(timesOf(after), timesOf(before));
  assert.equal(titlesOf(after).lastIndexOf('Alder'), 0);
});

test('a channel carries on when one of its sources is removed', async () => {
  const [{ sourceId }] = await home.seed(film('Alder'));
  await home.seed(film('Birch'));
  const channel = await home.addChannel();
  const before = await home.guideOf(channel);
  await home.owner.delete(`/sources/${sourceId}`).expect(204);
  const after = await home.guideOf(channel);
  assert.deepEqual(timesOf(after), timesOf(before));
  assert.deepEqual(uniq(titlesOf(after)), ['Birch']);
});

describe('while a drive is away', () => {
  const unplug = ({ sourceId }) =>
    home.db.run(
      sql`update sources set state = 'offline' where id = ${sourceId}`,
    );

  test('its films give way for the next hours, and keep their later slots', async () => {
    const [alder] = await home.seed(film('Alder'));
    await home.seed(film('Birch'));
    const channel = await home.addChannel();
    const before = await home.guideOf(channel);
    await unplug(alder);
    const after = await home.guideOf(channel);
    assert.deepEqual(timesOf(after), timesOf(before));
    assert.deepEqual(titlesOf(after.slice(0, 2)), ['Birch', 'Birch']);
    assert.deepEqual(after.slice(2), before.slice(2));
  });

  test('a channel that has nothing elsewhere keeps its guide', async () => {
    const [alder] = await home.seed(film('Alder'), film('Birch'));
    const channel = await home.addChannel();
    const before = await home.guideOf(channel);
    await unplug(alder);
    assert.deepEqual(await home.guideOf(channel), before);
  });
});

test('a channel with nothing left is off the air until something matches again', async () => {
  await home.seed(film('Alder'));
  const channel = await home.addChannel();
  await clearLibrary(home.db);
  assert.deepEqual(await home.guideOf(channel), []);
  await home.seed(film('Birch'));
  assert.deepEqual(uniq(titlesOf(await home.guideOf(channel))), ['Birch']);
});

test('the list gives each channel its number, and what is on now and next', async () => {
  await home.seed(film('Alder'), film('Birch'));
  await home.addChannel();
  const {
    items: [{ number, slots }],
  } = await home.read('/channels');
  assert.deepEqual(
    [number, slots[0].item.title, slots[1].item.title],
    [1, 'Alder', 'Birch'],
  );
});

test('the grid comes in pages of channels', async () => {
  await home.seed(film('Alder'));
  await Promise.all(times(3, () => home.addChannel()));
  const first = await home.read('/channels/guide', { limit: 2 });
  const last = await home.read('/channels/guide', { cursor: first.nextCursor });
  assert.deepEqual(
    [first, last].map(page => page.items.map(row => row.number)),
    [[1, 2], [3]],
  );
});

test('a day of three-second clips is a group an hour in the grid', async () => {
  await home.seed(...times(2, at => film(`Clip ${at}`, { durationSec: 3 })));
  await home.addChannel();
  const {
    items: [{ slots }],
  } = await home.read('/channels/guide');
  assert.ok(isBackToBack(slots));
  assert.ok(slots.length >= 24 && slots.length <= 26);
});

test('up and down go round the dial, past a deleted channel', async () => {
  await home.seed(film('Alder'));
  const channels = [];
  while (channels.length < 4) {
    channels.push(await home.addChannel());
  }
  await home.owner.delete(`/channels/${channels[1].id}`).expect(204);
  const { up, down } = await home.read(`/channels/${channels[0].id}/airing`);
  assert.deepEqual([up.number, down.number], [3, 4]);
});
