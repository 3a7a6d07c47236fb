import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { documentedRoutes } from '../access/support/routes';
import { callTo, send } from '../access/support/walk';
import { readFolder } from '../imports/support/importing';
import { writePlex } from '../imports/support/writePlex';
import { addSource, findItem } from '../support/library';
import { makeClip } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { OWNER_PIN, startTestServer } from '../support/testServer';
import {
  allowTap,
  bodyOf,
  createCode,
  findDevice,
  join,
  MINUTE_MS,
} from './support';

let server;
let owner;
let kid;
let film;

const addProfile = async fields =>
  (await owner.post('/profiles', fields).expect(201)).body;

before(async () => {
  server = await startTestServer({ enriches: false });
  ({ owner } = server);
  kid = await addProfile({ name: 'Kit' });
  const movies = scratchFolder();
  await makeClip(path.join(movies, 'Harbour (2019).mp4'));
  await addSource(owner, 'movies', movies);
  film = await findItem(owner, 'movie', 'Harbour');
});
after(() => server.stop());

const tiedTo = (...profiles) => ({ profileIds: profiles.map(({ id }) => id) });

async function joinWith(choices, deviceName) {
  return join(server, (await createCode(owner, choices)).code, deviceName);
}

async function namesSeenBy(phone) {
  const profiles = await bodyOf(phone.get('/profiles'));
  return profiles.map(profile => profile.name);
}

async function retie(deviceName, changes) {
  const { id } = await findDevice(server, deviceName);
  await owner.patch(`/devices/${id}`, changes).expect(200);
}

describe('a tied invitation', () => {
  test('ties the device that uses its code', async () => {
    assert.deepEqual(await namesSeenBy(await joinWith(tiedTo(kid))), ['Kit']);
  });

  test('ties the device that taps', async () => {
    await allowTap(owner);
    await createCode(owner, tiedTo(kid));
    assert.deepEqual(await namesSeenBy(await join(server)), ['Kit']);
  });

  test('ties a tap that comes after its code has run out', async () => {
    await createCode(owner, tiedTo(kid));
    server.clock.advance(5 * MINUTE_MS);
    await allowTap(owner);
    server.clock.advance(6 * MINUTE_MS);
    assert.deepEqual(await namesSeenBy(await join(server)), ['Kit']);
  });

  test("ties the device that follows a week's link", async () => {
    const phone = await joinWith({ ...tiedTo(kid), isForAway: true });
    assert.deepEqual(await namesSeenBy(phone), ['Kit']);
  });

  test('can be tied after its code was given out', async () => {
    const { id, code } = await createCode(owner);
    await owner.patch(`/pairing-codes/${id}`, tiedTo(kid)).expect(200);
    assert.deepEqual(await namesSeenBy(await join(server, code)), ['Kit']);
  });

  test('needs at least one profile, and only ones that exist', async () => {
    await owner.post('/pairing-codes', tiedTo()).expect(400);
    await owner
      .post('/pairing-codes', tiedTo({ id: randomUUID() }))
      .expect(422);
  });
});

describe('a tied device', () => {
  test('opens no other profile, even with its PIN', async () => {
    const tablet = await joinWith(tiedTo(kid));
    await tablet
      .post(`/profiles/${owner.profile.id}/session`, { pin: OWNER_PIN })
      .expect(404);
  });

  test('cannot lock another profile by guessing its PIN', async () => {
    const teen = await addProfile({ name: 'Teen', pin: '1111' });
    const tablet = await joinWith(tiedTo(kid));
    for (let guess = 0; guess < 6; guess += 1) {
      await tablet.post(`/profiles/${teen.id}/session`, { pin: '0000' });
    }
    await server.openProfile(await server.pairPhone(), teen, '1111');
  });

  test('is told that it is tied', async () => {
    const tablet = await joinWith(tiedTo(kid));
    assert.equal((await bodyOf(tablet.get('/server'))).isTied, true);
    assert.equal((await bodyOf(owner.get('/server'))).isTied, false);
  });
});

describe('once the last profile of a tied device is deleted,', () => {
  let tablet;
  before(async () => {
    const guest = await addProfile({ name: 'Guest' });
    tablet = await joinWith(tiedTo(guest), 'Spare tablet');
    await owner.delete(`/profiles/${guest.id}`).expect(204);
  });

  test('it sees no profile', async () => {
    assert.deepEqual(await namesSeenBy(tablet), []);
  });

  test('it cannot make a first profile', async () => {
    await tablet.post('/profiles', { name: 'Me', pin: '1234' }).expect(403);
  });

  test('the owner sees that it has none', async () => {
    assert.deepEqual((await findDevice(server, 'Spare tablet')).profileIds, []);
  });
});

describe('an owner on a tied device', () => {
  let phone;
  let routes;
  before(async () => {
    const tied = await joinWith(tiedTo(owner.profile));
    phone = await server.openProfile(tied, owner.profile, OWNER_PIN);
    routes = await documentedRoutes(server);
  });

  test('is answered about another profile as about one that never was, on every route', async () => {
    const namingProfiles = routes.filter(
      route =>
        route.path.startsWith('/profiles/') ||
        route.body?.properties?.profileId,
    );
    async function answersAbout(id) {
      const calls = namingProfiles.map(route => callTo(route, { id }));
      const answers = await send(server, phone, calls);
      return answers.map(({ status, text }) => `${status} ${text}`);
    }
    assert.ok(namingProfiles.length >= 5);
    assert.deepEqual(
      await answersAbout(kid.id),
      await answersAbout(randomUUID()),
    );
  });

  test('can neither invite devices nor see or change them', async () => {
    const calls = routes
      .filter(route => /^\/(devices|pairing-)/.test(route.path))
      .map(route => callTo(route));
    const answers = await send(server, phone, calls);
    assert.deepEqual([...new Set(answers.map(({ status }) => status))], [403]);
  });

  test('cannot add a profile', async () => {
    await phone.post('/profiles', { name: 'Another' }).expect(403);
  });

  async function runImportWith(choices) {
    const accounts = [{ id: '1', name: 'Ada' }];
    const folder = writePlex(scratchFolder(), { accounts });
    const { id } = await readFolder(phone, folder);
    return (await phone.post(`/imports/${id}/run`, choices)).status;
  }

  test('cannot add a profile through an import', async () => {
    const newProfiles = { 1: { name: 'Another' } };
    assert.equal(await runImportWith({ newProfiles }), 403);
  });

  test('cannot import history into another profile', async () => {
    assert.equal(await runImportWith({ profiles: { 1: kid.id } }), 404);
  });
});

describe('a device that is tied later', () => {
  let sam;
  let filmUrl;
  before(async () => {
    const profile = await addProfile({ name: 'Sam' });
    sam = await server.openProfile(await server.pairPhone('Shared'), profile);
    filmUrl = (await sam.post(`/playback/${film.id}`)).body.url;
    await server.stranger.get(filmUrl).expect(200);
    await retie('Shared', tiedTo(kid));
  });

  test('loses the profile that was open', async () => {
    await sam.get('/home').expect(403);
  });

  test("loses that profile's signed addresses", async () => {
    await server.stranger.get(filmUrl).expect(403);
  });

  const handIn = ({ id }) =>
    sam.put(`/profiles/${id}/progress`, {
      type: 'watched',
      itemId: film.id,
      updatedAt: new Date(),
    });

  test('still hands in the progress that it had not sent', async () => {
    await handIn(sam.profile).expect(204);
    const phone = await server.openProfile(await joinWith(), sam.profile);
    const { progress } = await bodyOf(phone.get(`/items/${film.id}`));
    assert.equal(progress.finished, true);
  });

  test('hands in nothing for a profile that it never opened', async () => {
    await handIn(owner.profile).expect(403);
  });

  test('stays tied when it is renamed', async () => {
    await retie('Shared', { name: 'Shared' });
    assert.deepEqual(await namesSeenBy(sam), ['Kit']);
  });
});

test('the owner can let a tied device see every profile', async () => {
  const tablet = await joinWith(tiedTo(kid), 'Outgrown');
  await retie('Outgrown', { profileIds: null });
  assert.deepEqual(await namesSeenBy(tablet), await namesSeenBy(owner));
});

test('the owner cannot tie the phone in their hand', async () => {
  const { id } = await findDevice(server, "Owner's phone");
  await owner.patch(`/devices/${id}`, tiedTo(kid)).expect(409);
});
