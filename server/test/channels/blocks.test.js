import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import range from 'lodash/range';
import { titlesOf } from '../support/seedItems';
import {
  channelServer,
  DAY_MS,
  EVERY_DAY,
  film,
  MONDAY_NOON,
} from './channelServer';

const home = channelServer();

const FILMS = { kinds: ['movie'] };
const CARTOONS = {
  days: [6],
  from: '07:00',
  to: '11:00',
  rules: { kinds: ['episode'] },
  order: 'sequential',
};
const SATURDAY = '2030-01-12';

beforeEach(async () => {
  home.setTime(MONDAY_NOON);
  await home.seed(film('Alder', { durationSec: 6000 }));
  await home.seedSeries({ title: 'Ferry', seasons: { 1: 40 } });
});

const save = fields =>
  home.save({ rules: FILMS, timeZone: 'UTC', blocks: [CARTOONS], ...fields });

const slotsOn = (channel, day, from, to) =>
  home.guideOf(channel, { from: `${day}T${from}:00Z`, to: `${day}T${to}:00Z` });

const episodes = (first, last) =>
  range(first, last + 1).map(episode => `S1E${episode}`);

/** When each showing of a channel's blocks begins in the coming week. */
async function blockStartsOn(channel) {
  const slots = await home.guideOf(channel, { to: home.inDays(7) });
  return slots
    .filter((slot, at) => slot.blockId && !slots[at - 1]?.blockId)
    .map(slot => slot.start.slice(0, 16));
}

test('a block plays in its hours, in its own order', async () => {
  const slots = await slotsOn(await save(), SATURDAY, '07:00', '11:00');
  assert.deepEqual(titlesOf(slots), episodes(1, 8));
});

test('a block plays only on its days', async () => {
  assert.deepEqual(await blockStartsOn(await save()), [`${SATURDAY}T07:00`]);
});

test('no film is cut for a block, and a pause takes the gap before it', async () => {
  const [last, pause] = (
    await slotsOn(await save(), SATURDAY, '04:00', '07:00')
  ).slice(-2);
  assert.deepEqual(
    [
      Date.parse(last.end) - Date.parse(last.start),
      pause.isFiller,
      pause.itemId,
    ],
    [6_000_000, true, null],
  );
});

test('a series keeps its place from one Saturday to the next', async () => {
  const channel = await save();
  home.server.clock.advance(7 * DAY_MS);
  const slots = await slotsOn(channel, '2030-01-19', '07:00', '11:00');
  assert.deepEqual(titlesOf(slots), episodes(9, 16));
});

test('a block that is sent back with its id keeps its place at a new hour', async () => {
  const channel = await save();
  home.server.clock.advance(7 * DAY_MS);
  const blocks = [{ ...channel.blocks[0], from: '09:00', to: '10:00' }];
  await home.change(channel, { blocks });
  const slots = await slotsOn(channel, '2030-01-19', '09:00', '10:00');
  assert.deepEqual(titlesOf(slots), episodes(9, 10));
});

test('a block can cross midnight, and the end of the week', async () => {
  const blocks = [{ ...CARTOONS, days: [7], from: '23:00', to: '01:00' }];
  const slots = await home.guideOf(await save({ blocks }), {
    from: '2030-01-13T23:00:00Z',
    to: '2030-01-14T01:00:00Z',
  });
  assert.deepEqual(titlesOf(slots), episodes(1, 4));
});

test('a block of one film hands back to the usual programme', async () => {
  const friday = { days: [5], from: '20:00', to: '23:00', playsOne: true };
  const channel = await save({
    rules: CARTOONS.rules,
    blocks: [{ ...friday, rules: FILMS }],
  });
  const slots = await slotsOn(channel, '2030-01-11', '20:00', '22:00');
  assert.deepEqual(
    slots.map(slot => [slot.kind, slot.start.slice(11, 16)]),
    [
      ['movie', '20:00'],
      ['episode', '21:40'],
    ],
  );
});

test('off the air, a channel says so and gives what comes after', async () => {
  const night = { days: EVERY_DAY, from: '01:00', to: '06:00', isOffAir: true };
  await save({ blocks: [night] });
  home.setTime('2030-01-08T03:00:00Z');
  const [{ isOffAir, slots }] = (await home.read('/channels')).items;
  assert.deepEqual(
    [isOffAir, slots[0].start, slots[0].item.title],
    [true, '2030-01-08T06:00:00.000Z', 'Alder'],
  );
});

test('a channel that plays only its blocks has nothing else on', async () => {
  const channel = await save({ playsOnlyBlocks: true });
  assert.deepEqual(await home.titlesOn(channel), episodes(1, 8));
});

const SEVEN_ON_SATURDAY = {
  'America/Los_Angeles': '2030-01-12T15:00',
  'Asia/Kathmandu': '2030-01-12T01:15',
  'Pacific/Kiritimati': '2030-01-11T17:00',
  'Etc/GMT+12': '2030-01-12T19:00',
  'europe/paris': '2030-01-12T06:00',
};

for (const [timeZone, start] of Object.entries(SEVEN_ON_SATURDAY)) {
  test(`a block starts by the clock in ${timeZone}`, async () => {
    assert.deepEqual(await blockStartsOn(await save({ timeZone })), [start]);
  });
}

const CLOCK_CHANGES = {
  forward: ['2030-03-25', ['2030-03-30T07:00', '2030-03-31T06:00']],
  back: ['2030-10-21', ['2030-10-26T06:00', '2030-10-27T07:00']],
};

for (const [way, [monday, starts]] of Object.entries(CLOCK_CHANGES)) {
  test(`a block starts at seven on both sides of the night when the clocks go ${way}`, async () => {
    home.setTime(`${monday}T12:00:00Z`);
    const blocks = [{ ...CARTOONS, days: [6, 7] }];
    const channel = await save({ blocks, timeZone: 'Europe/London' });
    assert.deepEqual(await blockStartsOn(channel), starts);
  });
}

test("a channel with blocks and no time zone takes the server's", async () => {
  const { timeZone } = await save({ timeZone: undefined });
  assert.equal(timeZone, Intl.DateTimeFormat().resolvedOptions().timeZone);
});

test("programmes start on the hour of the channel's own time zone", async () => {
  const channel = await save({
    blocks: [],
    startEveryMinutes: 60,
    timeZone: 'Asia/Kolkata',
  });
  const slots = await home.guideOf(channel, { from: home.inDays(1) });
  const minutes = slots
    .filter(slot => !slot.isFiller)
    .map(slot => slot.start.slice(14));
  assert.deepEqual([...new Set(minutes)], ['30:00.000Z']);
});

async function saveWithBumpers() {
  const [{ sourceId }] = await home.seed(
    film('Ident', { kind: 'homevideo', durationSec: 60 }),
  );
  const filler = { folders: [{ sourceId, path: '' }] };
  return save({ blocks: [], startEveryMinutes: 15, filler });
}

test('bumpers fill the time until the next mark', async () => {
  const slots = await slotsOn(
    await saveWithBumpers(),
    SATURDAY,
    '00:00',
    '06:00',
  );
  const at = slots.findIndex(slot => !slot.isFiller);
  assert.deepEqual(
    slots.slice(at + 1, at + 7).map(slot => [slot.title, slot.isFiller]),
    [...Array(5).fill(['Ident', true]), ['Alder', undefined]],
  );
});

test('bumpers have no cells in the guide', async () => {
  await saveWithBumpers();
  const [{ slots }] = (await home.read('/channels/guide')).items;
  const titles = titlesOf(slots.filter(slot => slot.itemId));
  assert.deepEqual([...new Set(titles)], ['Alder']);
});
