import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { OWNER_PIN, startTestServer } from '../support/testServer';
import {
  allowTap,
  bodyOf,
  createCode,
  DAY_MS,
  findDevice,
  MINUTE_MS,
  pair,
} from './support';

let server;
let owner;

before(async () => {
  server = await startTestServer();
  ({ owner } = server);
});
after(() => server.stop());
// Earlier codes run out, and a restart forgets the wrong ones that were tried.
beforeEach(() => {
  server.clock.advance(11 * MINUTE_MS);
  return server.restart();
});

const look = ({ id }) => bodyOf(owner.get(`/pairing-codes/${id}`));

test('a tap ends the code that was asked for after the window', async () => {
  await allowTap(owner);
  const { code } = await createCode(owner);
  await pair(server).expect(201);
  await pair(server, code).expect(403);
});

test('a tap ends the code that was asked for before the window', async () => {
  const { code } = await createCode(owner);
  await allowTap(owner);
  await pair(server).expect(201);
  await pair(server, code).expect(403);
});

test('a code ends the window', async () => {
  await allowTap(owner);
  await pair(server, (await createCode(owner)).code).expect(201);
  await pair(server).expect(403);
});

test('a tap leaves an older code to the one who was given it', async () => {
  const older = await createCode(owner);
  const newer = await createCode(owner);
  await allowTap(owner);
  await pair(server).expect(201);
  await pair(server, newer.code).expect(403);
  await pair(server, older.code).expect(201);
});

test('of a tap and a code that race, one gets in', async () => {
  for (let round = 0; round < 8; round += 1) {
    await allowTap(owner);
    const { code } = await createCode(owner);
    const ways = round % 2 ? [code, undefined] : [undefined, code];
    const answers = await Promise.all(ways.map(way => pair(server, way)));
    assert.deepEqual(answers.map(answer => answer.status).sort(), [201, 403]);
  }
});

test('a wrong code leaves the window open', async () => {
  await allowTap(owner);
  await pair(server, '000000').expect(403);
  await pair(server).expect(201);
});

test('an invitation names the phone that came in by its tap', async () => {
  const invitation = await createCode(owner);
  await allowTap(owner);
  assert.equal((await look(invitation)).state, 'open');
  await pair(server, undefined, "Kit's tablet").expect(201);
  const { state, deviceName } = await look(invitation);
  assert.deepEqual([state, deviceName], ['used', "Kit's tablet"]);
});

test('an invitation says that it has run out', async () => {
  const invitation = await createCode(owner);
  server.clock.advance(11 * MINUTE_MS);
  assert.equal((await look(invitation)).state, 'ended');
});

test('a used code stays used once its phone has signed out', async () => {
  const { code } = await createCode(owner);
  await pair(server, code, 'Guest').expect(201);
  const { id } = await findDevice(server, 'Guest');
  await owner.delete(`/devices/${id}`).expect(204);
  await pair(server, code).expect(403);
});

test('withdrawing an invitation ends its code and its tap', async () => {
  const { id, code } = await createCode(owner);
  await allowTap(owner);
  await owner.delete(`/pairing-codes/${id}`).expect(204);
  await pair(server).expect(403);
  await pair(server, code).expect(403);
});

test('signing out a lost phone withdraws the invitation that it made', async () => {
  const phone = await server.pairPhone('Lost');
  const lost = await server.openProfile(phone, owner.profile, OWNER_PIN);
  const { code } = await createCode(lost);
  await allowTap(lost);
  const { id } = await findDevice(server, 'Lost');
  await owner.delete(`/devices/${id}`).expect(204);
  await pair(server).expect(403);
  await pair(server, code).expect(403);
});

test('an invitation made while the clock was ahead ends when it is put right', async () => {
  server.clock.advance(30 * DAY_MS);
  const { code } = await createCode(owner);
  await allowTap(owner);
  server.clock.advance(-30 * DAY_MS);
  await pair(server).expect(403);
  await pair(server, code).expect(403);
});
