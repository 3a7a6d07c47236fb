import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, beforeEach, test } from 'node:test';
import { createPhone } from '../support/phone';
import { OWNER_PIN, startTestServer } from '../support/testServer';

let server;

before(async () => {
  server = await startTestServer();
});
// Setting a PIN ends its lockout.
beforeEach(() =>
  server.owner
    .patch(`/profiles/${server.owner.profile.id}`, { pin: OWNER_PIN })
    .expect(200),
);
after(() => server.stop());

async function addProfile(fields) {
  const { body } = await server.owner
    .post('/profiles', { name: 'Other', ...fields })
    .expect(201);
  return body;
}

const childsTablet = () => server.addViewer({ name: 'Child', ageLimit: 7 });

const open = (phone, profile, pin) =>
  phone.post(`/profiles/${profile.id}/session`, { pin });

const [cartoons, films] = [randomUUID(), randomUUID()];

for (const [way, last, next] of [
  ['age', { ageLimit: 7 }, { ageLimit: 12, sourceIds: [cartoons] }],
  ['unrated items', { ageLimit: 12 }, { ageLimit: 7, allowUnrated: true }],
  ['sources', { sourceIds: [cartoons] }, { ageLimit: 0, sourceIds: [films] }],
]) {
  test(`a profile that is looser only in ${way} does not open with a tap`, async () => {
    const tablet = await server.addViewer(last);
    await open(tablet, await addProfile(next)).expect(403);
  });
}

test('a profile with the same limits opens with a tap', async () => {
  const twin = await addProfile({ ageLimit: 7 });
  await open(await childsTablet(), twin).expect(200);
});

test("a less limited profile with a PIN takes its own, and not an owner's", async () => {
  const tablet = await childsTablet();
  const teen = await addProfile({ pin: '1357' });
  await open(tablet, teen, OWNER_PIN).expect(403);
  await open(tablet, teen, '1357').expect(200);
});

test('closing the profile and restarting the server do not free the device', async () => {
  const tablet = await childsTablet();
  await tablet.delete('/session').expect(204);
  await server.restart();
  await open(tablet, await addProfile()).expect(403);
});

test("a second owner's PIN does as well as the first's", async () => {
  const partner = await addProfile({ isOwner: true, pin: '9753' });
  await open(await childsTablet(), await addProfile(), '9753').expect(200);
  await server.owner.delete(`/profiles/${partner.id}`).expect(204);
});

test("an owner's PIN works on a tablet that lists no owner", async () => {
  const [young, older] = [
    await addProfile({ ageLimit: 7 }),
    await addProfile({ ageLimit: 12 }),
  ];
  const invitation = await server.owner.post('/pairing-codes', {
    profileIds: [young.id, older.id],
  });
  const { body } = await server.stranger.post('/pair', {
    deviceName: 'Tablet',
    code: invitation.body.code,
  });
  const tablet = await server.openProfile(createPhone(server.url, body), young);
  await open(tablet, server.owner.profile, OWNER_PIN).expect(404);
  await open(tablet, older).expect(403);
  await open(tablet, older, OWNER_PIN).expect(200);
});

test("every way of trying an owner's PIN counts toward one lockout", async () => {
  const tablet = await childsTablet();
  const guest = await addProfile();
  await open(tablet, guest, '0000').expect(403);
  await open(tablet, await addProfile(), '0001').expect(403);
  await open(tablet, server.owner.profile, '0002').expect(403);
  await tablet.post('/locks/owners-pin', { pin: '0003' }).expect(403);
  await tablet.post('/locks/owners-pin', { pin: '0004' }).expect(403);
  await open(tablet, guest, OWNER_PIN).expect(429);
});

test('taps with no PIN never lock an owner out', async () => {
  const tablet = await childsTablet();
  const guest = await addProfile();
  for (let tap = 0; tap < 6; tap += 1) {
    await open(tablet, guest).expect(403);
  }
  await open(tablet, guest, OWNER_PIN).expect(200);
});

test('two profiles with the same PIN do not show that they share it', async () => {
  const one = await addProfile({ pin: '1357' });
  const other = await addProfile({ pin: '1357' });
  assert.notEqual(one.lockId, other.lockId);
});
