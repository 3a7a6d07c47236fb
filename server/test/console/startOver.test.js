import assert from 'node:assert/strict';
import { afterEach, beforeEach, describe, test } from 'node:test';
import {
  allowTap,
  bodyOf,
  createCode,
  DAY_MS,
  join,
  pair,
} from '../pairing/support';
import { scratchFolder } from '../support/scratch';
import { startNewServer } from '../support/testServer';

let server;
let desk;
let intruder;

async function becomeOwner(phone, name) {
  const { body } = await phone
    .post('/profiles', { name, pin: '1357' })
    .expect(201);
  return server.openProfile(phone, body, '1357');
}

beforeEach(async () => {
  server = await startNewServer();
  ({ desk } = server);
  intruder = await becomeOwner(await join(server, undefined, 'Pixel 7'), 'Mal');
});
afterEach(() => server.stop());

const overview = () => bodyOf(server.desk.get('/overview'));
const startOver = typedWord => desk.post('/start-over', { typedWord });

test('the console names who came in first, also after a restart', async () => {
  await server.restart();
  assert.equal((await overview()).firstArrival.deviceName, 'Pixel 7');
});

test('the console stops asking about a phone that it has vouched for', async () => {
  await desk.delete('/first-arrival').expect(204);
  await allowTap(intruder);
  await pair(server).expect(201);
  assert.equal((await overview()).firstArrival, null);
});

test('starting over shuts out the stranger, and every invitation of theirs', async () => {
  const { code } = await createCode(intruder, { isForAway: true });
  await allowTap(intruder);
  await startOver().expect(204);
  await intruder.get('/profiles').expect(401);
  await pair(server, code).expect(403);
  await pair(server).expect(403);
});

test('after starting over, the phone that the console invites makes the owner', async () => {
  await startOver().expect(204);
  await desk.post('/invitations').expect(201);
  await becomeOwner(await join(server), 'Robin');
  const { profiles } = await overview();
  assert.deepEqual(
    profiles.map(({ name, isOwner }) => [name, isOwner]),
    [['Robin', true]],
  );
});

test('starting over forgets a relay that the stranger chose', async () => {
  await intruder.patch('/server', { relayUrl: server.url }).expect(200);
  await startOver().expect(204);
  assert.equal((await overview()).server.relayUrl, null);
});

test('starting over keeps the folders', async () => {
  await desk
    .post('/sources', { type: 'movies', path: scratchFolder() })
    .expect(201);
  await startOver().expect(204);
  assert.equal((await bodyOf(desk.get('/sources'))).length, 1);
});

describe('once a profile has history,', () => {
  let playlistPath;
  beforeEach(async () => {
    const { body } = await intruder
      .post('/playlists', { name: 'Evening', itemIds: [] })
      .expect(201);
    playlistPath = `/playlists/${body.id}`;
  });

  test('a click alone erases nothing', async () => {
    await startOver().expect(409);
    await intruder.get(playlistPath).expect(200);
  });

  test('a typed word starts over on the first day', async () => {
    await startOver('Erase').expect(204);
    assert.deepEqual((await overview()).profiles, []);
  });

  test('nothing starts over after the first day', async () => {
    server.clock.advance(DAY_MS);
    await startOver('erase').expect(409);
    await intruder.get(playlistPath).expect(200);
  });
});
