import assert from 'node:assert/strict';
import { after, before, beforeEach, test } from 'node:test';
import { createPhone } from '../support/phone';
import { goAway, startLocalRelay } from '../support/relay';
import { startTestServer } from '../support/testServer';
import {
  allowTap,
  bodyOf,
  createCode,
  DAY_MS,
  MINUTE_MS,
  pair,
} from './support';

const WEEK_MS = 7 * DAY_MS;

let server;
let owner;
let relay;

before(async () => {
  server = await startTestServer();
  ({ owner } = server);
  relay = await startLocalRelay();
});
after(() => Promise.all([server.stop(), relay.stop()]));
beforeEach(() => server.clock.advance(WEEK_MS));

const createLink = () =>
  createCode(owner, { isForAway: true, label: 'Grandma' });
const listOpen = () => bodyOf(owner.get('/pairing-codes'));

test("a week's link has a code of 32 characters", async () => {
  assert.match((await createLink()).code, /^[2-9A-Z]{32}$/);
});

test('it works until the week is over, also after a restart', async () => {
  const { code } = await createLink();
  server.clock.advance(WEEK_MS - MINUTE_MS);
  await server.restart();
  await pair(server, code).expect(201);
});

test('it is refused once the week is over', async () => {
  const { code } = await createLink();
  server.clock.advance(WEEK_MS);
  await pair(server, code).expect(403);
});

test('it opens no tap window at home', async () => {
  await createLink();
  await pair(server).expect(403);
});

test('a tap at home does not use it up', async () => {
  const { code } = await createLink();
  await allowTap(owner);
  await pair(server).expect(201);
  await pair(server, code).expect(201);
});

test('using it leaves an invitation at home open', async () => {
  await allowTap(owner);
  await pair(server, (await createLink()).code).expect(201);
  await pair(server).expect(201);
});

test('it lets in one of several phones that race through the relay', async () => {
  const away = await goAway(server, relay.url);
  const { code } = await createLink();
  const answers = await Promise.all([1, 2, 3].map(() => pair(away, code)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 403, 403]);
});

test('many links do not keep the relay from finding a ten-minute code', async () => {
  const { remoteId } = await goAway(server, relay.url);
  await Promise.all(Array.from({ length: 6 }, createLink));
  const { code } = await createCode(owner);
  await createPhone(relay.url)
    .post('/find-home', { code })
    .expect(200, { remoteId });
});

test("strangers' wrong codes do not lock it out", async () => {
  const away = await goAway(server, relay.url);
  await Promise.all(Array.from({ length: 10 }, () => pair(away, '000000')));
  await pair(away, '000000').expect(429);
  await pair(away, (await createLink()).code).expect(201);
});

test('a link that was cut short says so', async () => {
  const { code } = await createLink();
  const { body } = await pair(server, code.slice(0, 20)).expect(400);
  assert.match(body.message, /use the whole of it/);
});

test('the owner sees it listed by name, without its code', async () => {
  const { code, ...link } = await createLink();
  assert.deepEqual(await listOpen(), [{ ...link, label: 'Grandma' }]);
  await pair(server, code).expect(201);
  assert.deepEqual(await listOpen(), []);
});

test('the owner can withdraw it', async () => {
  const { id, code } = await createLink();
  await owner.delete(`/pairing-codes/${id}`).expect(204);
  await pair(server, code).expect(403);
});

test('withdrawing it too late names the phone that has joined', async () => {
  const { id, code } = await createLink();
  await pair(server, code, 'Pixel 9').expect(201);
  const { body } = await owner.delete(`/pairing-codes/${id}`).expect(409);
  assert.match(body.message, /^Pixel 9 has already joined/);
});
