import assert from 'node:assert/strict';
import { test } from 'node:test';
import { send } from '../access/support/walk';
import { goAway, startTestRelay } from '../support/relay';
import { startTestServer } from '../support/testServer';
import { damagedCalls } from './support/damagedCalls';
import { unclearAmong } from './support/tryRoutes';

const CODE = { type: 'object', properties: { code: { type: 'string' } } };
const ROUTES = [
  { method: 'GET', path: '/{name}' },
  { method: 'POST', path: '/find-home', body: CODE },
  { method: 'GET', path: '/h/{remoteId}/{name}' },
  { method: 'POST', path: '/h/{remoteId}/pair', body: CODE },
];

test('the relay answers a damaged path or body clearly, and carries on', async t => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const relay = await startTestRelay(t);
  const { remoteId, owner } = await goAway(server, relay.url);
  await owner.post('/pairing-codes').expect(201);

  const calls = ROUTES.flatMap(route =>
    damagedCalls({ ...route, query: [] }, { id: remoteId }),
  );
  assert.deepEqual(unclearAmong(await send(relay, {}, calls)), []);
  await owner.get('/home').expect(200);
});
