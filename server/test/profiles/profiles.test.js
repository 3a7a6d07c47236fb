import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { createPhone } from '../support/phone';
import {
  OWNER_PIN,
  startNewServer,
  startTestServer,
} from '../support/testServer';

describe('the first profile', () => {
  let server;
  let phone;
  before(async () => {
    server = await startNewServer();
    phone = await server.pairPhone();
  });
  after(() => server.stop());

  it('needs a PIN', async () => {
    const { body } = await phone.post('/profiles', { name: 'Ada' }).expect(400);
    assert.match(body.message, /needs a PIN/);
  });

  it('is the one owner, even when two are sent at once', async () => {
    const create = name => phone.post('/profiles', { name, pin: '1111' });
    await Promise.all([create('Ada'), create('Bo')]);
    const { body } = await phone.get('/profiles');
    assert.deepEqual(
      body.map(profile => profile.isOwner),
      [true],
    );
  });
});

describe('profiles', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.stop());

  const tryPin = (phone, pin) =>
    phone.post(`/profiles/${phone.profile.id}/session`, { pin });
  const guessWrong = (phone, times) =>
    Promise.all(Array.from({ length: times }, () => tryPin(phone, '0000')));

  async function lockedOutViewer() {
    const viewer = await server.addViewer({ pin: '2468' });
    await guessWrong(viewer, 5);
    return viewer;
  }

  it('are listed without their hashes', async () => {
    const { body, text } = await server.owner.get('/profiles').expect(200);
    assert.equal(body[0].hasPin, true);
    assert.doesNotMatch(text, /hash|scrypt/i);
  });

  it('cannot be used by naming one that the device has not opened', async () => {
    const { token } = await server.addViewer();
    const pretender = createPhone(server.url, {
      token,
      profile: server.owner.profile,
    });
    await pretender.post('/pairing-codes').expect(403);
  });

  it('close when the device opens another', async () => {
    const viewer = await server.addViewer();
    const asOwner = await server.openProfile(
      viewer,
      server.owner.profile,
      OWNER_PIN,
    );
    await server.openProfile(viewer, viewer.profile);
    await asOwner.post('/pairing-codes').expect(403);
  });

  it('close when the device asks', async () => {
    const phone = await server.pairPhone();
    const asOwner = await server.openProfile(
      phone,
      server.owner.profile,
      OWNER_PIN,
    );
    await asOwner.delete('/session').expect(204);
    await asOwner.post('/pairing-codes').expect(403);
  });

  it('cannot be added by a viewer', async () => {
    const viewer = await server.addViewer();
    await viewer.post('/profiles', { name: 'Friend' }).expect(403);
  });

  it('keep their PIN when renamed', async () => {
    const { profile } = await server.addViewer({ pin: '2468' });
    const { body } = await server.owner.patch(`/profiles/${profile.id}`, {
      name: 'Cy',
    });
    assert.deepEqual([body.name, body.hasPin], ['Cy', true]);
  });

  it('keep their last owner from being deleted', async () => {
    await server.owner
      .delete(`/profiles/${server.owner.profile.id}`)
      .expect(409);
  });

  it('keep their last owner from stepping down', async () => {
    const address = `/profiles/${server.owner.profile.id}`;
    await server.owner.patch(address, { isOwner: false }).expect(409);
  });

  it('check five guesses, however many arrive at once', async () => {
    const viewer = await server.addViewer({ pin: '2468' });
    const answers = await guessWrong(viewer, 20);
    assert.equal(answers.filter(answer => answer.status === 403).length, 5);
    assert.equal(answers.filter(answer => answer.status === 429).length, 15);
  });

  it('stay locked on another device and after a restart', async () => {
    const { profile } = await lockedOutViewer();
    await server.restart();
    const other = await server.pairPhone();
    await other
      .post(`/profiles/${profile.id}/session`, { pin: '2468' })
      .expect(429);
  });

  it('open again when the lockout has passed', async () => {
    const viewer = await lockedOutViewer();
    server.clock.advance(61_000);
    await tryPin(viewer, '2468').expect(200);
  });

  it('lock for longer with each further wrong PIN', async () => {
    const viewer = await lockedOutViewer();
    server.clock.advance(61_000);
    await guessWrong(viewer, 1);
    const { body } = await tryPin(viewer, '2468').expect(429);
    assert.match(body.message, /2 minutes/);
  });

  it('open with a PIN that the owner has reset during a lockout', async () => {
    const viewer = await lockedOutViewer();
    await server.owner.patch(`/profiles/${viewer.profile.id}`, { pin: '1357' });
    await tryPin(viewer, '1357').expect(200);
  });
});
