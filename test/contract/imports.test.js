import assert from 'node:assert/strict';
import { afterEach, before, test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  let plex;
  before(async () => {
    await home.addFiles();
    plex = home.addPlex();
  });
  afterEach(async () => {
    for (const { id } of await home.owner.ask('GET /imports')) {
      await home.owner.ask(`DELETE /imports/${id}`);
    }
  });

  test('a film with nothing but a name counts as without details', async () => {
    assert.deepEqual(await home.owner.ask('GET /missing-details'), {
      movieCount: 1,
      seriesCount: 0,
    });
  });

  test("a server's data folder is known by its product", async () => {
    const [place] = await home.owner.ask(
      `GET /import-places?path=${encodeURIComponent(plex.path)}`,
    );
    assert.equal(place.product, 'plex');
  });

  test('a folder that the server lacks is refused', async () => {
    const body = { path: '/no/such/folder' };
    assert.equal(await home.owner.statusOf('POST /imports', body), 422);
  });

  test('a preview has its counts, its accounts and what did not match', async () => {
    const { id, matchedCount, unmatchedCount, accounts } = await plex.read();
    const { items } = await home.owner.ask(`GET /imports/${id}/unmatched`);
    assert.deepEqual([matchedCount, unmatchedCount], [1, 1]);
    assert.deepEqual(accounts, [
      {
        id: '1',
        name: 'Ada',
        profileId: null,
        watchedCount: 1,
        resumeCount: 0,
        favoriteCount: 0,
        playlistCount: 0,
      },
    ]);
    assert.deepEqual(items, [
      {
        kind: 'movie',
        title: 'Gone',
        path: '/data/Gone.mkv',
        reason: 'noFile',
      },
    ]);
  });

  test('a run gives an account its new profile, with the age limit', async () => {
    const { id } = await plex.read();
    const newProfiles = { 1: { name: 'Ada', ageLimit: 7 } };
    await home.owner.ask(`POST /imports/${id}/run`, { newProfiles });
    const { state, accounts } = await plex.untilSettled();
    const profiles = await home.owner.ask('GET /profiles');
    const added = profiles.find(each => each.id === accounts[0].profileId);
    assert.deepEqual([state, added.name, added.ageLimit], ['done', 'Ada', 7]);
  });

  test('an import can be set to repeat every day', async () => {
    const { id } = await plex.read();
    await home.owner.ask(`PATCH /imports/${id}`, { repeatsDaily: true });
    assert.equal((await plex.untilSettled()).repeatsDaily, true);
  });
});
