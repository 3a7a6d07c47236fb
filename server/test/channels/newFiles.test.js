import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range';
import sql from 'sql-template-tag';
import { channelServer, DAY_MS, film, HOUR_MS } from './channelServer';
import { upgradeFrom } from './upgradeFrom';

const home = channelServer();

// So many films take more than a week to go round.
const seedFilms = () =>
  home.seed(...range(100, 220).map(no => film(`Film ${no}`)));

const daysAhead = days => ({ from: home.inDays(0), to: home.inDays(days) });

async function addAnHourLater(title) {
  home.server.clock.advance(HOUR_MS);
  const [item] = await home.seed(film(title));
  return item;
}

for (const order of ['shuffle', 'sequential']) {
  test(`in ${order} order, a new film airs within two days, marked as new`, async () => {
    await seedFilms();
    const channel = await home.save({ order });
    await home.runHourlyJob();
    await addAnHourLater('Aspen');
    await home.runHourlyJob();
    const slots = await home.guideOf(channel, daysAhead(2));
    assert.deepEqual(
      slots.filter(slot => slot.isNew).map(slot => slot.title),
      ['Aspen'],
    );
  });

  test(`in ${order} order, a new film leaves the next 24 hours as shown`, async () => {
    await seedFilms();
    const channel = await home.save({ order });
    await addAnHourLater('Aspen');
    const window = daysAhead(1);
    const shown = await home.guideOf(channel, window);
    await home.runHourlyJob();
    assert.deepEqual(await home.guideOf(channel, window), shown);
  });
}

test('a new film is marked only the first time that it airs', async () => {
  await home.seed(film('Alder'));
  const channel = await home.save();
  const { id } = await addAnHourLater('Zebra');
  const [first, ...repeats] = (
    await home.guideOf(channel, daysAhead(7))
  ).filter(slot => slot.itemId === id);
  assert.deepEqual(
    [first.isNew, repeats.length > 0, repeats.some(slot => slot.isNew)],
    [true, true, false],
  );
});

test('a new film that the rules do not match changes nothing in the week', async () => {
  await seedFilms();
  const rules = { kinds: ['movie'] };
  const channel = await home.save({ rules, order: 'shuffle' });
  const window = daysAhead(7);
  const shown = await home.guideOf(channel, window);
  await home.seed(film('Song', { kind: 'track' }));
  await home.runHourlyJob();
  assert.deepEqual(await home.guideOf(channel, window), shown);
});

test('an episode joins the reruns once it has been seen', async () => {
  const [first, second] = (await home.seedSeries({ title: 'Ferry' })).episodes;
  await home.markWatched(first, home.owner);
  const channel = await home.save({
    rules: { seenBy: [home.owner.profile.id] },
  });
  await home.runHourlyJob();
  await home.markWatched(second, home.owner);
  assert.deepEqual(await home.titlesOn(channel), ['S1E1', 'S1E2']);
});

/** Leaves the one channel as a version without blocks would have stored it. */
async function upgrade() {
  await upgradeFrom(home.server, '032_quicker_compression', db =>
    db.run(sql`update items set folder = null`),
  );
  home.db = home.server.db;
  await home.runHourlyJob();
}

test('a channel that an earlier version stored keeps its guide', async () => {
  await seedFilms();
  const channel = await home.save({ order: 'shuffle' });
  const window = daysAhead(7);
  const shown = await home.guideOf(channel, window);
  await upgrade();
  assert.deepEqual(await home.guideOf(channel, window), shown);
});

test('a channel that an earlier version stored keeps its place in a long series', async () => {
  const seasons = { 1: 1500 };
  await home.seedSeries({ title: 'Ferry', seasons });
  const channel = await home.save();
  // By then its first runs are forgotten, and only the stored round knows of them.
  for (const days of [7, 7]) {
    home.server.clock.advance(days * DAY_MS);
    await home.runHourlyJob();
  }
  await upgrade();
  home.server.clock.advance(7 * DAY_MS);
  const numbers = (await home.guideOf(channel, daysAhead(7))).map(
    slot => slot.episode,
  );
  const first = 21 * 48 + 1;
  assert.deepEqual(numbers, range(first, first + numbers.length));
});
