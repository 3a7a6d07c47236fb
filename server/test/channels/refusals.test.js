import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import times from 'lodash/times';
import { NO_BLOCKS, NO_FILLER, NO_MATCHES } from '../../../contract/channels';
import { channelServer, EVERY_DAY, film } from './channelServer';

const home = channelServer();

beforeEach(() => home.seed(film('Alder', { genres: ['Drama'] })));

const WESTERNS = { genres: ['Western'] };
const block = fields => ({ days: [6], from: '07:00', to: '11:00', ...fields });
const unknownIds = count => times(count, () => randomUUID());

const REASONS = {
  'blocks that overlap': [
    {
      blocks: [
        block({ name: 'Cartoons' }),
        block({ from: '10:00', to: '12:00' }),
      ],
    },
    'On Saturday, “Cartoons” overlaps the block from 10:00 to 12:00.',
  ],
  "a Sunday night's block that runs into Monday's": [
    {
      blocks: [
        block({ name: 'Early', days: [1], from: '01:00' }),
        block({ name: 'Late', days: [7], from: '22:00', to: '02:00' }),
      ],
    },
    'On Monday, “Late” overlaps “Early”.',
  ],
  'a block that matches nothing': [
    { blocks: [block({ name: 'Cowboys', rules: WESTERNS })] },
    'No items match the rules of “Cowboys”.',
  ],
  'filler that matches nothing': [{ filler: WESTERNS }, NO_FILLER],
  'everything left out': [{ without: [{ genres: ['Drama'] }] }, NO_MATCHES],
  'a ceiling that nothing is under': [{ maxAge: 7 }, NO_MATCHES],
  'only blocks, and none that plays': [
    { playsOnlyBlocks: true, blocks: [block({ isOffAir: true })] },
    NO_BLOCKS,
  ],
  'a starting episode that is not among what plays': [
    {
      order: 'sequential',
      series: [{ id: randomUUID(), startWithId: randomUUID() }],
    },
    'The episode that a series starts from is not among what plays. Choose another.',
  ],
  'too many choices in all': [
    { also: times(6, () => ({ itemIds: unknownIds(2000) })) },
    "A channel's rules can hold 10000 choices in all.",
  ],
};

for (const [what, [fields, reason]] of Object.entries(REASONS)) {
  test(`a channel with ${what} is refused, and its preview gives the same reason`, async () => {
    const { problem, slots } = await home.preview(fields);
    assert.deepEqual(
      [await home.refusalOf(fields), problem, slots],
      [reason, reason, []],
    );
  });
}

test('a block may begin as another ends', async () => {
  const blocks = [block(), block({ from: '11:00', to: '24:00' })];
  assert.equal((await home.save({ blocks })).blocks.length, 2);
});

test('a refused edit leaves the channel and its guide as they were', async () => {
  const channel = await home.save();
  const path = `/channels/${channel.id}`;
  const window = { from: home.inDays(0), to: home.inDays(7) };
  const state = async () => [
    await home.read(path),
    await home.guideOf(channel, window),
  ];
  const before = await state();
  await home.owner.patch(path, { name: 'New', filler: WESTERNS }).expect(422);
  assert.deepEqual(await state(), before);
});

const BAD_INPUT = {
  'an unknown time zone': { timeZone: 'Mars/Olympus' },
  'an offset for a time zone': { timeZone: '+05:30' },
  'an empty time zone': { timeZone: '' },
  'a time zone with a NUL': { timeZone: 'Europe/London\0' },
  'a time zone that is a number': { timeZone: 1 },
  'a NUL in its name': { name: 'Por\0ch' },
  "a NUL in a block's name": { blocks: [block({ name: 'Car\0toons' })] },
  "a NUL in a person's name": { also: [{ people: ['Tom\0'] }] },
  'a NUL in a collection that is left out': {
    without: [{ collections: ['\0'] }],
  },
  'a block on no day': { blocks: [block({ days: [] })] },
  'a block on day 0': { blocks: [block({ days: [0] })] },
  'a block from 7:00': { blocks: [block({ from: '7:00' })] },
  'a block from 24:00': { blocks: [block({ from: '24:00' })] },
  'a block that is null': { blocks: [null] },
  'starts every 20 minutes': { startEveryMinutes: 20 },
  'a ceiling below nought': { maxAge: -1 },
  'five episodes in a row': { series: [{ id: randomUUID(), inARow: 5 }] },
  'the number 0': { number: 0 },
  'the number 10000': { number: 10_000 },
  'a playlist whose id is no id': { rules: { playlistIds: ['first'] } },
  '11 further groups': { also: times(11, () => ({})) },
  '51 blocks': { blocks: times(51, () => block()) },
  '2001 profiles in a rule': { rules: { seenBy: unknownIds(2001) } },
};

for (const [what, fields] of Object.entries(BAD_INPUT)) {
  test(`a channel with ${what} is a bad request, and nothing is stored`, async () => {
    await home.refusalOf(fields, 400);
    assert.equal((await home.read('/channels')).total, 0);
  });
}

test('a search for choices with a NUL is a bad request', async () => {
  await home.owner.get('/channels/choices?rule=people&q=a%00').expect(400);
});

test('a channel can use all the blocks and groups that there is room for', async () => {
  const groups = times(10, no => ({ genres: ['Drama'], people: [`P${no}`] }));
  const blocks = times(50, no => {
    const hour = String(Math.floor(no / 7) * 2).padStart(2, '0');
    const days = [EVERY_DAY[no % 7]];
    return { days, from: `${hour}:00`, to: `${hour}:30`, also: groups };
  });
  const fields = { blocks, also: groups, without: groups };
  assert.deepEqual(await home.titlesWith(fields), ['Alder']);
});

test('a channel can hold all the choices that there is room for', async () => {
  const folders = unknownIds(2000).map(sourceId => ({ sourceId, path: 'A' }));
  const titles = await home.titlesWith({
    rules: { unseenBy: unknownIds(2000) },
    also: [{ folders }, { people: unknownIds(2000) }],
    without: [{ folders }, { seenBy: unknownIds(2000) }],
  });
  assert.deepEqual(titles, ['Alder']);
});
