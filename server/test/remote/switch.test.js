import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { after, before, beforeEach, test } from 'node:test';
import {
  goAway,
  remoteIdOfServer,
  startRelayProcess,
  startTestRelay,
} from '../support/relay';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';
import { startCable } from './cable';

let server;

before(
  async () => (server = await startTestServer({ relayHeartbeatMs: 3000 })),
);
beforeEach(() => change({ remoteAccess: false, relayUrl: null }).expect(200));
after(() => server.stop());

const change = changes => server.owner.patch('/server', changes);
const described = async () => (await server.owner.get('/server')).body;
const untilBack = away =>
  waitFor(async () => (await away.owner.get('/home')).status === 200);

async function refusalOf(relayUrl) {
  const { body } = await change({ remoteAccess: true, relayUrl }).expect(422);
  return body.message;
}

async function startWebsite(t, statusCode) {
  const site = http.createServer((_, response) =>
    response.writeHead(statusCode).end(),
  );
  await once(site.listen(0, '127.0.0.1'), 'listening');
  t.after(() => site.close());
  return `127.0.0.1:${site.address().port}`;
}

test('naming a relay does not turn remote access on', async t => {
  const cable = await startCable(t, await startTestRelay(t));
  const { body } = await change({ relayUrl: `${cable.url}/` }).expect(200);
  assert.equal(body.relayUrl, cable.url);
  assert.deepEqual([body.remoteId, body.remoteUrl], [null, null]);
  assert.equal(cable.connectionCount, 0);
});

test('paired phones learn the remote address, and strangers do not', async t => {
  const relay = await startTestRelay(t);
  const away = await goAway(server, relay.url);
  const { remoteId, remoteUrl } = await described();
  assert.equal(remoteUrl, `${relay.url}/h/${remoteId}/`);
  const { body } = await away.stranger.get('/server').expect(200);
  assert.deepEqual(Object.keys(body), ['id', 'name', 'edition', 'now']);
});

test('the id that the owner reads before the first try is the one to list', async t => {
  const { ownRemoteId } = await described();
  const relay = await startTestRelay(t, { listedHomes: [ownRemoteId] });
  await change({ remoteAccess: true, relayUrl: relay.url }).expect(200);
});

test('a server that is turned away says what to add to the relay', async t => {
  const { ownRemoteId } = await described();
  const relay = await startTestRelay(t, { listedHomes: undefined });
  assert.match(
    await refusalOf(relay.url),
    new RegExp(`Add ${ownRemoteId} to its RELAY_HOMES`),
  );
});

test('turning it on with no relay says that one is needed', async () => {
  assert.match(await refusalOf(undefined), /needs a relay/);
});

// Remote access stays off in these two, so their addresses are never dialled.
test('a public relay without HTTPS is refused by its address alone', async () => {
  for (const host of ['relay.example', '203.0.113.9:7350', '[2001:db8::1]']) {
    await change({ relayUrl: `http://${host}` }).expect(422, /must use HTTPS/);
  }
});

test('an address with no scheme is taken as HTTPS', async () => {
  const { body } = await change({ relayUrl: ' relay.example ' }).expect(200);
  assert.equal(body.relayUrl, 'https://relay.example');
});

test('what is no address is refused', async () => {
  for (const relayUrl of [
    '',
    'my relay',
    'ftp://relay',
    'https://me:pw@relay',
  ]) {
    await change({ relayUrl }).expect(400, /Enter an address such as/);
  }
});

test('a relay that is not running is named, and nothing is changed', async () => {
  const relay = await startRelayProcess();
  await relay.switchOff();
  const changes = { name: 'Attic', remoteAccess: true, relayUrl: relay.url };
  await change(changes).expect(422, /Can't reach 127.0.0.1:\d+/);
  const { name, remoteAccess, relayUrl } = await described();
  assert.notEqual(name, 'Attic');
  assert.deepEqual([remoteAccess, relayUrl], [false, null]);
});

test('a website is told from a relay', async t => {
  const host = await startWebsite(t, 200);
  assert.match(await refusalOf(`http://${host}`), /not as a Porchlight relay/);
});

test('a proxy with no relay behind it is named', async t => {
  const host = await startWebsite(t, 502);
  assert.match(await refusalOf(`http://${host}`), /behind it isn't running/);
});

test('HTTPS to a port without TLS is named', async t => {
  const host = await startWebsite(t, 200);
  assert.match(await refusalOf(host), /doesn't answer over HTTPS/);
});

test("a relay that takes the server but not phones' calls fails the test", async t => {
  const listedHomes = [await remoteIdOfServer(server)];
  const relay = await startTestRelay(t, { listedHomes });
  const cable = await startCable(t, relay, { maxConnections: 1 });
  assert.match(await refusalOf(cable.url), /test call through it didn't come/);
});

test('a new relay that fails the test leaves the old one in use', async t => {
  const away = await goAway(server, (await startTestRelay(t)).url);
  await refusalOf(`http://${await startWebsite(t, 404)}`);
  await away.owner.get('/home').expect(200);
});

test('moving to another relay closes the way through the old one', async t => {
  const old = await goAway(server, (await startTestRelay(t)).url);
  const next = await goAway(server, (await startTestRelay(t)).url);
  await next.owner.get('/home').expect(200);
  await old.owner.get('/home').expect(503);
});

test('turning it off closes the way at once', async t => {
  const away = await goAway(server, (await startTestRelay(t)).url);
  await change({ remoteAccess: false }).expect(200);
  await away.owner.get('/home').expect(503);
});

test('an owner who turns it off from away still gets the answer', async t => {
  const away = await goAway(server, (await startTestRelay(t)).url);
  const { body } = await away.owner.patch('/server', { remoteAccess: false });
  assert.equal(body.remoteUrl, null);
});

test('off and on again keeps the address that phones know', async t => {
  const away = await goAway(server, (await startTestRelay(t)).url);
  await change({ remoteAccess: false }).expect(200);
  await change({ remoteAccess: true }).expect(200);
  await away.owner.get('/home').expect(200);
});

test('the server says that its relay has died, and returns when it does', async t => {
  const relay = await startRelayProcess({
    RELAY_HOMES: await remoteIdOfServer(server),
  });
  t.after(() => relay.switchOff());
  const away = await goAway(server, relay.url);
  await relay.switchOff('SIGKILL');
  await waitFor(async () =>
    /Can't reach/.test((await described()).relayProblem),
  );
  await relay.switchOn();
  await untilBack(away);
  assert.equal((await described()).relayProblem, null);
});

test('a link that dies in silence is noticed and dialled again', async t => {
  const cable = await startCable(t, await startTestRelay(t));
  const away = await goAway(server, cable.url);
  const { connectionCount } = cable;
  cable.swallowOpenConnections();
  await waitFor(() => cable.connectionCount > connectionCount);
  await waitFor(async () => !(await described()).relayProblem);
  await away.owner.get('/home').expect(200);
});

test('a server that restarts is back at the same remote address', async t => {
  const away = await goAway(server, (await startTestRelay(t)).url);
  await server.restart();
  assert.ok(await untilBack(away));
});
