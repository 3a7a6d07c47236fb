import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { WebSocketServer } from 'ws';
import { askAboutCode } from '../../../relay/blindMatch';
import { isSigned } from '../../../relay/claims';
import { claimText, TOPICS } from '../../../relay/protocol';
import { Tunnel } from '../../../relay/tunnel';
import { openTunnel } from '../../src/remote/openTunnel';
import { RelayRequestsService } from '../../src/remote/relayRequests.service';
import { startTestServer } from '../support/testServer';

// The tests hold the relay's end of a tunnel to the real server.
let server;
let listener;
let relayUrl;
let tunnel;

before(async () => {
  server = await startTestServer();
  listener = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  await once(listener, 'listening');
  relayUrl = `http://127.0.0.1:${listener.address().port}`;
  openTunnel(
    { relayUrl, requests: server.app.get(RelayRequestsService) },
    { onWelcome() {}, onEnd() {} },
  );
  tunnel = new Tunnel((await once(listener, 'connection'))[0]);
});
after(() => {
  listener.clients.forEach(socket => socket.terminate());
  listener.close();
  return server.stop();
});

async function statusOf(headers, body) {
  const call = tunnel.call(TOPICS.api, headers, { endStream: !body });
  const [answer] = await once(call.end(body).resume(), 'response');
  return answer[':status'];
}

const deviceCount = async () =>
  (await server.owner.get('/devices')).body.length;

test('a relay gets a claim for its own address, whichever it asks for', async () => {
  const origin = 'https://other.example';
  const claim = await tunnel.ask(TOPICS.claim, { nonce: 'n', origin });
  assert.equal(isSigned({ ...claim, origin: relayUrl }, 'n'), true);
  assert.equal(isSigned({ ...claim, origin }, 'n'), false);
});

test('the public proof route cannot be made to sign a claim', async () => {
  const key = (await server.owner.get('/server')).body.publicKey;
  const text = claimText(relayUrl, 'n');
  for (const nonce of ['n', text, text.replace(/^.*?:/, '')]) {
    const { body } = await server.stranger.post('/server/proof', { nonce });
    assert.equal(isSigned({ ...body, key, origin: relayUrl }, 'n'), false);
  }
});

test('no header makes a relayed call count as at home', async () => {
  await server.owner.post('/pairing-window').expect(201);
  const request = {
    ':method': 'POST',
    ':path': '/pair',
    'content-type': 'application/json',
    via: '',
  };
  assert.equal(await statusOf(request, '{"deviceName":"Far"}'), 403);
});

test('a body is never read as a second request from home', async () => {
  await server.owner.post('/pairing-window').expect(201);
  const countBefore = await deviceCount();
  const json = '{"deviceName":"Far"}';
  const body = `POST /pair HTTP/1.1\r\nHost: localhost\r\nContent-Type: application/json\r\nContent-Length: ${json.length}\r\n\r\n${json}`;
  assert.equal(await statusOf({ ':path': '/server' }, body), 200);
  assert.equal(await deviceCount(), countBefore);
});

test('no path leads to the console', async () => {
  for (const path of [
    '/',
    '/api/overview',
    `/${server.consoleUrl}/api/overview`,
    `//${new URL(server.consoleUrl).host}/api/overview`,
  ]) {
    assert.equal(await statusOf({ ':path': path }), 404, path);
  }
});

test('a relay that asks about codes by itself has ten guesses too', async () => {
  await server.owner.post('/pairing-codes').expect(201);
  const { question } = askAboutCode('000000');
  const answers = await Promise.all(
    Array.from({ length: 12 }, () => tunnel.ask(TOPICS.codes, question)),
  );
  const tags = answers.flatMap(answer => answer.tags ?? []);
  assert.equal(new Set(tags).size, 10);
});
