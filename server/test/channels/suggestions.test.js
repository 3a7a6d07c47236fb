import assert from 'node:assert/strict';
import { test } from 'node:test';
import uniq from 'lodash/uniq';
import { channelServer, film } from './channelServer';

const home = channelServer();

// Tokyo's clocks never change, so no week there is a special one.
const timeZone = 'Asia/Tokyo';
const IN_TOKYO = new Intl.DateTimeFormat('en-GB', {
  timeZone,
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

const offers = (query = { timeZone }) =>
  home.read('/channels/suggestions', query);
const namesOffered = async query =>
  (await offers(query)).map(offer => offer.name);
const offerNamed = async name =>
  (await offers()).find(offer => offer.name === name);

/** Adds an offer, and gives its programmes of a week, each with a time `at` such as "Sat 07:00". */
async function weekOf(name) {
  const { body } = await home.owner
    .post('/channels', await offerNamed(name))
    .expect(201);
  const slots = await home.guideOf(body, { to: home.inDays(7) });
  return slots
    .filter(slot => slot.itemId)
    .map(slot => ({ ...slot, at: IN_TOKYO.format(new Date(slot.start)) }));
}

function setClockToMonday() {
  const { clock } = home.server;
  const monday = new Date(clock.now());
  monday.setUTCDate(monday.getUTCDate() + 8 - monday.getUTCDay());
  monday.setUTCHours(0, 0, 0, 0);
  clock.advance(monday - clock.now());
}

const seedCartoon = (title = 'Otto', minAge = 0) =>
  home.seedSeries({ title, genres: ['Animation', 'Comedy'], minAge });
const seedSitcom = (title = 'Flat Pack', minAge = 8) =>
  home.seedSeries({ title, genres: ['Comedy'], minAge });
const seedFilms = (minAge = 0) =>
  home.seed(film('Alder', { minAge }), film('Birch', { minAge }));
const seedAll = () => Promise.all([seedCartoon(), seedSitcom(), seedFilms()]);

test('every ready-made channel can be posted as it is', async () => {
  await seedAll();
  const all = await offers();
  assert.deepEqual(
    all.filter(offer => offer.blocks).map(offer => offer.name),
    [
      'Saturday cartoons',
      'Friday film night',
      'Weeknight sitcoms',
      'Family week',
    ],
  );
  for (const offer of all) {
    await home.owner.post('/channels', offer).expect(201);
  }
});

test('a phone that names no time zone is offered no channel with a clock', async () => {
  await seedAll();
  assert.deepEqual(
    (await offers({})).filter(offer => offer.blocks),
    [],
  );
});

test('a time zone that does not exist is refused', async () => {
  await home.owner
    .get('/channels/suggestions')
    .query({ timeZone: 'Narnia/Lantern' })
    .expect(400);
});

test('Saturday cartoons play from 7 to 11 on Saturday, and at no other time', async () => {
  setClockToMonday();
  await seedCartoon();
  assert.deepEqual(
    (await weekOf('Saturday cartoons')).map(slot => slot.at),
    ['07', '08', '09', '10'].flatMap(hour => [
      `Sat ${hour}:00`,
      `Sat ${hour}:30`,
    ]),
  );
});

test('Saturday cartoons leave out cartoons for grown-ups', async () => {
  await Promise.all([seedCartoon(), seedCartoon('Archer', 17)]);
  const slots = await weekOf('Saturday cartoons');
  assert.deepEqual(uniq(slots.map(slot => slot.seriesTitle)), ['Otto']);
});

test('Saturday cartoons are not offered where every cartoon is for grown-ups', async () => {
  await seedCartoon('Archer', 17);
  assert.ok(!(await namesOffered()).includes('Saturday cartoons'));
});

test('Friday film night plays one film a week, at 8', async () => {
  setClockToMonday();
  await seedFilms();
  assert.deepEqual(
    (await weekOf('Friday film night')).map(slot => slot.at),
    ['Fri 20:00'],
  );
});

test('weeknight sitcoms play in order on the half hour', async () => {
  setClockToMonday();
  await seedSitcom();
  const slots = await weekOf('Weeknight sitcoms');
  assert.deepEqual(
    slots.slice(0, 5).map(slot => `${slot.at} ${slot.title}`),
    [
      'Mon 18:00 S1E1',
      'Mon 18:30 S1E2',
      'Mon 19:00 S1E3',
      'Mon 19:30 S1E1',
      'Tue 18:00 S1E2',
    ],
  );
});

test('a cartoon is not taken for a sitcom', async () => {
  await seedCartoon();
  assert.ok(!(await namesOffered()).includes('Weeknight sitcoms'));
});

test('the family week has no block that its age limit would leave empty', async () => {
  await Promise.all([seedCartoon(), seedSitcom('Veep', 17), seedFilms()]);
  const { blocks } = await offerNamed('Family week');
  assert.deepEqual(
    blocks.filter(block => !block.isOffAir).map(block => block.name),
    ['Cartoons', 'Friday’s film'],
  );
});

test('reruns play only what the owner has seen', async () => {
  const [alder, birch] = await home.seed(
    film('Alder'),
    film('Birch'),
    film('Cedar'),
  );
  await Promise.all([alder, birch].map(seen => home.playTo(seen, 7200)));
  const slots = await weekOf('Reruns');
  assert.deepEqual(uniq(slots.map(slot => slot.title)).sort(), [
    'Alder',
    'Birch',
  ]);
});

test('the time zones come with the names that people know them by', async () => {
  const zones = await home.read('/channels/time-zones');
  assert.equal(
    zones.find(zone => zone.id === 'America/New_York').name,
    'Eastern Time',
  );
});
