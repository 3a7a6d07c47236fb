import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { titlesOf } from '../support/seedItems';
import { channelServer, DAY_MS, film, MONDAY_NOON } from './channelServer';

const home = channelServer();

let alder;
beforeEach(async () => {
  home.setTime(MONDAY_NOON);
  [alder] = await home.seed(film('Alder'));
});

const unplug = ({ sourceId }) =>
  home.db.run(sql`update sources set state = 'offline' where id = ${sourceId}`);

const lose = ({ id }) =>
  home.db.run(sql`update items set missing = true where id = ${id}`);

const seedFerry = () =>
  home.seedSeries({ title: 'Ferry', seasons: { 1: 200 } });

/** A channel whose only film went ten days ago, so that its schedule has run out. */
async function darkChannel(rules) {
  const channel = await home.save({ rules });
  await lose(alder);
  home.server.clock.advance(10 * DAY_MS);
  await home.runHourlyJob();
  return channel;
}

test('a channel that ran out starts a new series at its first episode', async () => {
  const channel = await darkChannel();
  await seedFerry();
  const [{ title, isNew }] = await home.guideOf(channel);
  assert.deepEqual([title, isNew], ['S1E1', true]);
});

test('a channel that ran out and is edited starts from the chosen episode', async () => {
  const { id, episodes } = await seedFerry();
  const channel = await darkChannel({ kinds: ['movie'] });
  await home.change(channel, {
    rules: { kinds: ['episode'] },
    series: [{ id, startWithId: episodes[4].id }],
  });
  assert.deepEqual(await home.firstTitlesOn(channel, 2), ['S1E5', 'S1E6']);
});

test('the days when a channel had run out are shown as off air', async () => {
  const channel = await darkChannel();
  await seedFerry();
  const yesterday = { from: home.inDays(-1), to: home.inDays(-0.5) };
  const slots = await home.guideOf(channel, yesterday);
  assert.deepEqual(titlesOf(slots), ['Off air']);
});

/** A channel of films, with a block on Saturday whose files are on another drive. */
async function channelWithBlock(fields) {
  await seedFerry();
  const rules = { kinds: ['episode'] };
  return home.save({
    rules: { kinds: ['movie'] },
    timeZone: 'UTC',
    blocks: [{ days: [6], from: '07:00', to: '11:00', rules }],
    ...fields,
  });
}

test('a film that had no stand-in gets its slot back when its file returns', async () => {
  const channel = await channelWithBlock();
  await lose(alder);
  await home.runHourlyJob();
  await home.db.run(sql`update items set missing = false`);
  await home.runHourlyJob();
  assert.equal((await home.guideOf(channel))[0].title, 'Alder');
});

test('a new film takes the empty slots of one that is now left out', async () => {
  const channel = await channelWithBlock({ without: [{ genres: ['Horror'] }] });
  await home.correct(alder, { genres: ['Horror'] });
  await home.runHourlyJob();
  await home.seed(film('Birch'));
  await home.runHourlyJob();
  assert.equal((await home.guideOf(channel))[0].title, 'Birch');
});

test("a film whose drive is away keeps its slot if only a block's files are elsewhere", async () => {
  const channel = await channelWithBlock();
  await unplug(alder);
  assert.equal((await home.guideOf(channel))[0].title, 'Alder');
});

test('a second drive that goes away is covered too', async () => {
  const [birch] = await home.seed(film('Birch'));
  const [cedar] = await home.seed(film('Cedar'));
  const channel = await home.save();
  await unplug(alder);
  const [{ itemId }] = await home.guideOf(channel);
  const [standIn, last] = itemId === birch.id ? [birch, cedar] : [cedar, birch];
  await unplug(standIn);
  assert.equal((await home.guideOf(channel))[0].title, last.title);
});

const ABSENCES = { 'whose drive is away': unplug, 'that has gone': lose };

for (const [what, takeAway] of Object.entries(ABSENCES)) {
  test(`a bumper does not stand in for a film ${what}`, async () => {
    const [ident] = await home.seed(
      film('Ident', { kind: 'homevideo', durationSec: 10 }),
    );
    const channel = await home.save({ filler: { itemIds: [ident.id] } });
    await takeAway(alder);
    const slots = await home.guideOf(channel);
    assert.deepEqual(
      slots.filter(slot => slot.itemId === ident.id && !slot.isFiller),
      [],
    );
  });
}
