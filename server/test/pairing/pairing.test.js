import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { ed25519 } from '@noble/curves/ed25519.js';
import { proofText } from '../../../contract/pairing';
import { describeCaller } from '../../src/http/caller';
import { startNewServer, startTestServer } from '../support/testServer';

const ELEVEN_MINUTES_MS = 11 * 60_000;

const pair = (server, code) =>
  server.stranger.post('/pair', { deviceName: 'Phone', code });

describe('a new server', () => {
  let server;
  before(async () => (server = await startNewServer()));
  after(() => server.stop());

  it('pairs one phone with a tap, and only one', async () => {
    const answers = await Promise.all([
      pair(server),
      pair(server),
      pair(server),
    ]);
    assert.deepEqual(
      answers.map(answer => answer.status).sort(),
      [201, 403, 403],
    );
  });

  it('stays closed after a restart, once it has paired', async () => {
    await server.pairPhone();
    await server.restart();
    await pair(server).expect(403);
  });
});

describe('a server with an owner', () => {
  let server;
  before(async () => (server = await startTestServer()));
  after(() => server.stop());

  const invite = () => server.owner.post('/pairing-window').expect(201);
  const newCode = async () =>
    (await server.owner.post('/pairing-codes')).body.code;

  it('pairs by tap after the owner chooses to add a device', async () => {
    await invite();
    await pair(server).expect(201);
  });

  it('stops pairing by tap after ten minutes', async () => {
    await invite();
    server.clock.advance(ELEVEN_MINUTES_MS);
    await pair(server).expect(403);
  });

  it('wants a code from a caller behind a proxy', async () => {
    await invite();
    await pair(server).set('X-Forwarded-For', '203.0.113.9').expect(403);
  });

  it('wants a code when it was reached by a public name', async () => {
    await invite();
    await pair(server).set('Host', 'rebound.example.com').expect(403);
  });

  it("refuses another site's page, even with a code", async () => {
    const code = await newCode();
    await pair(server, code).set('Origin', 'https://example.com').expect(403);
  });

  it('takes a code typed in lower case', async () => {
    const code = await newCode();
    await pair(server, code.toLowerCase()).expect(201);
  });

  it('gives codes that vary in every place', async () => {
    const codes = await Promise.all(Array.from({ length: 40 }, newCode));
    const varieties = [...codes[0]].map(
      (_, place) => new Set(codes.map(code => code[place])).size,
    );
    assert.ok(Math.min(...varieties) > 8);
  });

  it('lets one of several racing phones use a code', async () => {
    const code = await newCode();
    const answers = await Promise.all([1, 2, 3].map(() => pair(server, code)));
    assert.deepEqual(
      answers.map(answer => answer.status).sort(),
      [201, 403, 403],
    );
  });

  it('refuses a code after ten minutes', async () => {
    const code = await newCode();
    server.clock.advance(ELEVEN_MINUTES_MS);
    await pair(server, code).expect(403);
  });

  it('checks ten guesses from outside, however many arrive at once', async () => {
    const guess = () => pair(server, '000000').set('Via', '1.1 proxy');
    const answers = await Promise.all(Array.from({ length: 25 }, guess));
    assert.equal(answers.filter(answer => answer.status === 403).length, 10);
    assert.equal(answers.filter(answer => answer.status === 429).length, 15);
  });

  it('proves that it holds the key that a phone pinned', async () => {
    const { body: paired } = await pair(server, await newCode());
    const { body: proof } = await server.stranger.post('/server/proof', {
      nonce: 'abc',
    });
    const isValid = ed25519.verify(
      Buffer.from(proof.signature, 'hex'),
      Buffer.from(proofText('abc')),
      Buffer.from(paired.server.publicKey, 'hex'),
    );
    assert.equal(isValid, true);
  });

  it('tells a stranger only its id, name, edition and time', async () => {
    const { body } = await server.stranger.get('/server').expect(200);
    assert.deepEqual(Object.keys(body), ['id', 'name', 'edition', 'now']);
  });

  it('refuses a token after its phone has signed out', async () => {
    const phone = await server.pairPhone();
    await phone.delete('/pair').expect(204);
    await phone.get('/profiles').expect(401);
  });

  it('lets the owner sign out a lost phone', async () => {
    const lost = await server.pairPhone('Lost phone');
    const { body: devices } = await server.owner.get('/devices');
    const { id } = devices.find(device => device.name === 'Lost phone');
    await server.owner.delete(`/devices/${id}`).expect(204);
    await lost.get('/profiles').expect(401);
  });
});

describe('where a caller is', () => {
  const from = (remoteAddress, hostname) =>
    describeCaller({ headers: {}, hostname, socket: { remoteAddress } });

  it('is at home on a private address', () => {
    assert.equal(from('::ffff:192.168.1.20', 'den.local').isAtHome, true);
  });

  it('is away on a public address', () => {
    assert.equal(from('93.184.216.34', '192.168.1.2').isAtHome, false);
  });
});
