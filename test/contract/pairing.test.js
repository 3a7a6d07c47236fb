import { ed25519 } from '@noble/curves/ed25519.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { proofText } from '../../contract/pairing';
import { onBothServers } from './servers';

onBothServers(home => {
  const tryToPair = code =>
    home.stranger.statusOf('POST /pair', { deviceName: 'Guest', code });

  test('a stranger learns only the name, the edition and the time', async () => {
    const server = await home.stranger.ask('GET /server');
    assert.deepEqual(Object.keys(server).sort(), [
      'edition',
      'id',
      'name',
      'now',
    ]);
  });

  test('a paired phone learns that there is no remote address yet', async () => {
    assert.equal((await home.owner.ask('GET /server')).remoteUrl, null);
  });

  test('the proof is signed with the key that pairing gave', async () => {
    const nonce = '0123456789abcdef';
    const { signature } = await home.stranger.ask('POST /server/proof', {
      nonce,
    });
    const isGenuine = ed25519.verify(
      Buffer.from(signature, 'hex'),
      Buffer.from(proofText(nonce)),
      Buffer.from(home.firstPairing.server.publicKey, 'hex'),
    );
    assert.equal(isGenuine, true);
  });

  test('a second phone needs a code', async () => {
    assert.equal(await tryToPair(), 403);
  });

  test('a code works once, in any case', async () => {
    const { code } = await home.owner.ask('POST /pairing-codes');
    assert.ok((await tryToPair(code.toLowerCase())) < 300);
    assert.equal(await tryToPair(code), 403);
  });

  test('the owner can let one phone in with a tap', async () => {
    await home.owner.ask('POST /pairing-window');
    assert.ok((await tryToPair()) < 300);
    assert.equal(await tryToPair(), 403);
  });

  test('a phone that signed out gets 401', async () => {
    const phone = await home.pairPhone();
    await phone.ask('DELETE /pair');
    assert.equal(await phone.statusOf('GET /profiles'), 401);
  });

  test('a phone that the owner signed out gets 401', async () => {
    const phone = await home.pairPhone();
    const devices = await home.owner.ask('GET /devices');
    for (const { id } of devices.filter(device => !device.isCurrent)) {
      await home.owner.ask(`DELETE /devices/${id}`);
    }
    assert.equal(await phone.statusOf('GET /profiles'), 401);
  });
});
