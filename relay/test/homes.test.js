import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { startTestRelay } from '../../server/test/support/relay';
import { waitFor } from '../../server/test/support/waitFor';
import { remoteIdOf, TUNNEL_PATH } from '../protocol';
import { claimWith, connectHome, newKeys, saying } from './standInHome';

const ABNORMAL_CLOSURE = 1006;

const textAt = async url => (await fetch(url)).text();

test('each of several homes gets its own calls', async t => {
  const relay = await startTestRelay(t);
  const den = await connectHome(relay, { api: saying('Den') });
  const cabin = await connectHome(relay, { api: saying('Cabin') });
  assert.equal(await textAt(den.url), 'Den');
  assert.equal(await textAt(cabin.url), 'Cabin');
});

test('a home that is away gets a plain 503', async t => {
  const relay = await startTestRelay(t);
  const home = await connectHome(relay);
  home.leave();
  const response = await fetch(`${home.url}server`);
  assert.equal(response.status, 503);
  assert.match((await response.json()).message, /isn't connected to the relay/);
});

test("knowing a home's public key is not enough to take its remoteId", async t => {
  const relay = await startTestRelay(t);
  const keys = newKeys();
  const home = await connectHome(relay, { keys, api: saying('Den') });
  const signOwn = claimWith(newKeys(), relay.url);
  const other = await connectHome(relay, {
    claim: question => ({ ...signOwn(question), key: keys.publicKey }),
  });
  assert.match(other.problem, /didn't accept this server's key/);
  assert.equal(await textAt(home.url), 'Den');
});

test('a claim from an earlier connection is refused', async t => {
  const relay = await startTestRelay(t);
  const keys = newKeys();
  const { heard } = await connectHome(relay, { keys });
  const earlier = claimWith(keys, relay.url)(heard[0]);
  const other = await connectHome(relay, { claim: () => earlier });
  assert.match(other.problem, /didn't accept this server's key/);
});

for (const publicUrl of ['https://relay.example', undefined]) {
  test(`a fresh claim made for another relay is refused, with RELAY_URL ${publicUrl}`, async t => {
    const relay = await startTestRelay(t, { publicUrl });
    const claim = claimWith(newKeys(), 'https://other.example');
    const { problem } = await connectHome(relay, { claim });
    assert.match(problem, /doesn't know itself by this address/);
  });
}

test('behind a proxy, a claim made for the public address is taken', async t => {
  const relay = await startTestRelay(t, {
    publicUrl: 'https://relay.example/',
  });
  const keys = newKeys();
  const claim = claimWith(keys, 'https://relay.example');
  const home = await connectHome(relay, { keys, claim });
  assert.equal(await textAt(home.url), 'Hello');
});

test('a home that dials again replaces its old connection', async t => {
  const relay = await startTestRelay(t, { maxHomes: 1 });
  const keys = newKeys();
  const before = await connectHome(relay, { keys, api: saying('Old') });
  await connectHome(relay, { keys, api: saying('New') });
  await waitFor(() => before.problem);
  assert.equal(await textAt(before.url), 'New');
});

test('a full relay says so to one more home', async t => {
  const relay = await startTestRelay(t, { maxHomes: 1 });
  await connectHome(relay);
  assert.match((await connectHome(relay)).problem, /no room for another home/);
});

test('a relay that lists its homes tells any other what to add', async t => {
  const keys = newKeys();
  const listedHomes = [remoteIdOf(keys.publicKey)];
  const relay = await startTestRelay(t, { listedHomes });
  const listed = await connectHome(relay, { keys });
  const other = await connectHome(relay);
  assert.equal(listed.problem, undefined);
  assert.ok(other.problem.includes(`Add ${other.remoteId} to its RELAY_HOMES`));
});

test('a connection that has fallen silent is dropped', async t => {
  const relay = await startTestRelay(t, { heartbeatMs: 50 });
  const socket = new WebSocket(relay.url + TUNNEL_PATH, { autoPong: false });
  const [closeCode] = await once(socket, 'close');
  assert.equal(closeCode, ABNORMAL_CLOSURE);
});

test('a connection that speaks something else leaves the other homes alone', async t => {
  const relay = await startTestRelay(t);
  const home = await connectHome(relay);
  const socket = new WebSocket(relay.url + TUNNEL_PATH);
  await once(socket, 'open');
  socket.send('Good evening, is this the chat?');
  await once(socket, 'close');
  assert.equal(await textAt(home.url), 'Hello');
});
