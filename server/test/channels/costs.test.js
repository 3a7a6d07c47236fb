import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { OPTION_NAMES } from '../../../contract/channels';
import { PoolsRepository } from '../../src/channels/pools.repository';
import { channelServer, DAY_MS, film, MONDAY_NOON } from './channelServer';

const home = channelServer();

let alder;
beforeEach(async () => {
  home.setTime(MONDAY_NOON);
  [alder] = await home.seed(film('Alder'), film('Birch'));
});

/** How many times `work()` has the whole library read for some channel. */
async function libraryReadsOf(context, work) {
  const [stamps, items] = ['stampOf', 'itemsOf'].map(
    method => context.mock.method(PoolsRepository.prototype, method).mock,
  );
  await work();
  return stamps.callCount() + items.callCount();
}

test("the list stays small by leaving out a channel's options", async () => {
  await home.save({ rules: { kinds: ['movie'] }, startEveryMinutes: 30 });
  const [listed] = (await home.read('/channels')).items;
  assert.deepEqual(
    [OPTION_NAMES.filter(name => name in listed), listed.rules],
    [
      [],
      {
        kinds: ['movie'],
        genres: [],
        seriesIds: [],
        folders: [],
        itemIds: [],
        yearFrom: null,
        yearTo: null,
      },
    ],
  );
});

test('an hour in which the library did not change reads it for no channel', async context => {
  await home.save();
  await home.runHourlyJob();
  assert.equal(await libraryReadsOf(context, home.runHourlyJob), 0);
});

test('watching something concerns only the channels that go by who has seen what', async context => {
  await home.save();
  await home.save({ without: [{ seenBy: [home.child.profile.id] }] });
  await home.runHourlyJob();
  await home.markWatched(alder, home.owner);
  assert.equal(await libraryReadsOf(context, home.runHourlyJob), 1);
});

const loseEveryFile = () => home.db.run(sql`update items set missing = true`);

const TROUBLES = {
  'whose files have all gone': loseEveryFile,
  'that has run out': async () => {
    await loseEveryFile();
    home.server.clock.advance(9 * DAY_MS);
  },
  'whose only drive is away': () =>
    home.db.run(sql`update sources set state = 'offline'`),
};

for (const [what, cause] of Object.entries(TROUBLES)) {
  test(`listing a channel ${what} does not read the library each time`, async context => {
    await home.save();
    await cause();
    await home.runHourlyJob();
    const list = () => home.read('/channels');
    await list();
    assert.equal(await libraryReadsOf(context, list), 0);
  });
}
