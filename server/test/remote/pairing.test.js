import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import { after, before, test } from 'node:test';
import axios from 'axios';
import countBy from 'lodash/countBy';
import { createKeyCheck } from '../../../src/api/proof';
import { createPhone } from '../support/phone';
import { goAway, startLocalRelay } from '../support/relay';
import { startTestServer } from '../support/testServer';

const deviceName = 'Far phone';
let server;
let relay;
let away;

before(async () => {
  server = await startTestServer();
  relay = await startLocalRelay();
  away = await goAway(server, relay.url);
});
after(() => Promise.all([server.stop(), relay.stop()]));

const newCode = async () =>
  (await server.owner.post('/pairing-codes')).body.code;
const find = code => createPhone(relay.url).post('/find-home', { code });
const pair = code => away.stranger.post('/pair', { deviceName, code });

async function forgetEarlierTries() {
  await server.restart();
  away = await goAway(server, relay.url);
}

test('through the relay a tap never pairs, even while it would at home', async () => {
  await server.owner.post('/pairing-window').expect(201);
  await pair(undefined).expect(403);
  await server.stranger.post('/pair', { deviceName }).expect(201);
});

test("the relay's address and a code are enough to pair, once", async () => {
  const code = await newCode();
  await find(code).expect(200, { remoteId: away.remoteId });
  await pair(code).expect(201);
  await find(code).expect(403);
});

test('the relay finds no home for a code that has run out', async () => {
  const code = await newCode();
  server.clock.advance(11 * 60_000);
  await find(code).expect(403);
});

test("the console's link pairs a phone that is away", async () => {
  const { body } = await server.desk.post('/invitations');
  const { searchParams } = new URL(body.link);
  assert.equal(searchParams.get('address'), away.remoteUrl);
  await pair(searchParams.get('code')).expect(201);
});

async function proves(route) {
  const http = axios.create({ proxy: false });
  const { publicKey } = (await server.owner.get('/server')).body;
  const keyHolderAt = createKeyCheck({ http, randomBytes });
  return (await keyHolderAt(route, { publicKey })) !== null;
}

test('a proof fetched through the relay cannot vouch for a home address', async () => {
  assert.equal(await proves({ link: 'remote', base: away.remoteUrl }), true);
  assert.equal(await proves({ link: 'home', base: away.remoteUrl }), false);
});

test('a proof holds at the address where a phone paired, and not for one who passes it on', async t => {
  const { port } = new URL(server.url);
  const middle = net.createServer(phone =>
    pipeline(phone, net.connect(port, '127.0.0.1'), phone, () => {}),
  );
  await once(middle.listen(0, '127.0.0.1'), 'listening');
  t.after(() => middle.close());
  const code = await newCode();
  const { body } = await server.stranger.post('/pair', { deviceName, code });

  const provesAt = base => proves({ link: 'home', base, isDirect: true });
  assert.equal(await provesAt(body.reachedAt), true);
  assert.equal(
    await provesAt(`http://127.0.0.1:${middle.address().port}/`),
    false,
  );
});

test('guesses at the relay and at the server share ten tries, also in parallel', async () => {
  await forgetEarlierTries();
  const code = await newCode();
  const guesses = await Promise.all(
    Array.from({ length: 16 }, (_, n) => (n % 2 ? find : pair)('000000')),
  );
  assert.deepEqual(countBy(guesses, 'status'), { 403: 10, 429: 6 });
  await find(code).expect(429);
  await pair(code).expect(429);
});

test('guesses from away do not lock out a phone at home', async () => {
  const code = await newCode();
  await Promise.all(Array.from({ length: 11 }, () => find('000000')));
  await server.stranger.post('/pair', { deviceName, code }).expect(201);
});
