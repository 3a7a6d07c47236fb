import { test } from 'node:test';
import { prepareServer } from '../support/testServer';
import { MINUTE_MS, pair } from './support';

async function newServer(t) {
  const server = await prepareServer();
  t.after(() => server.stop());
  await server.switchOn();
  return server;
}

test('a new server closes ten minutes after its first start', async t => {
  const server = await newServer(t);
  server.clock.advance(11 * MINUTE_MS);
  await pair(server).expect(403);
});

test('a reboot does not open a server that nothing has paired with', async t => {
  const server = await newServer(t);
  await server.restart();
  await pair(server).expect(403);
});
