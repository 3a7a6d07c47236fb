import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  const invite = choices => home.owner.ask('POST /pairing-codes', choices);
  const tryToPair = code =>
    home.stranger.statusOf('POST /pair', { deviceName: 'Guest', code });

  async function addTiedViewer(name) {
    const viewer = await home.addViewer(name);
    const devices = await home.owner.ask('GET /devices');
    const { id } = devices.find(device => device.lastProfileName === name);
    await home.owner.ask(`PATCH /devices/${id}`, {
      profileIds: [viewer.profile.id],
    });
    return viewer;
  }

  test('a tap uses up the newest code, which then names the phone', async () => {
    const { id } = await invite();
    await home.owner.ask('POST /pairing-window');
    await tryToPair();
    const { state, deviceName } = await home.owner.ask(
      `GET /pairing-codes/${id}`,
    );
    assert.deepEqual([state, deviceName], ['used', 'Guest']);
  });

  test("a week's link is listed until it is withdrawn", async () => {
    const { code, ...link } = await invite({ isForAway: true, label: 'Nan' });
    assert.deepEqual(await home.owner.ask('GET /pairing-codes'), [link]);
    await home.owner.ask(`DELETE /pairing-codes/${link.id}`);
    assert.equal(await tryToPair(code), 403);
  });

  test('a phone learns as it pairs that its invitation was tied', async () => {
    const { code } = await invite({ profileIds: [home.owner.profile.id] });
    const { server } = await home.stranger.ask('POST /pair', {
      deviceName: 'Guest',
      code,
    });
    assert.equal(server.isTied, true);
  });

  test('a tied phone lists only its own profiles', async () => {
    const profiles = await (await addTiedViewer('Kit')).ask('GET /profiles');
    assert.deepEqual(
      profiles.map(({ name }) => name),
      ['Kit'],
    );
  });

  test('a tied phone finds no other profile to open', async () => {
    const phone = await addTiedViewer('Ash');
    assert.equal(
      await phone.statusOf(`POST /profiles/${home.owner.profile.id}/session`),
      404,
    );
  });
});
