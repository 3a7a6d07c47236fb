import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import times from 'lodash/times';
import { MAX_SELECTION_LENGTH } from '../../../contract/music';
import { seedItems, titlesOf } from '../support/seedItems';
import { startTestServer } from '../support/testServer';

const TRACK_COUNT = MAX_SELECTION_LENGTH + 200;
let server;

before(async () => {
  server = await startTestServer();
  await seedItems(
    server.db,
    times(TRACK_COUNT, no => ({ kind: 'track', title: `Drone ${no}` })),
  );
});
after(() => server.stop());

const shuffle = async () =>
  titlesOf((await server.owner.get('/music/shuffle').expect(200)).body.items);

test('a shuffle of a large library is full, and holds no track twice', async () => {
  assert.equal(new Set(await shuffle()).size, MAX_SELECTION_LENGTH);
});

test('shuffles of a large library reach every track between them', async () => {
  const shuffles = await Promise.all(times(15, shuffle));
  assert.equal(new Set(shuffles.flat()).size, TRACK_COUNT);
});
