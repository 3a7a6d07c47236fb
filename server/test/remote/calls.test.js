import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, before, beforeEach, test } from 'node:test';
import { addSource, findItem } from '../support/library';
import { inspect, makeClip, makeMedia } from '../support/media';
import { goAway, startLocalRelay } from '../support/relay';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const film = path.join(scratchFolder(), 'Far Shore.mp4');
let server;
let relay;
let away;
let item;

before(async () => {
  await makeClip(film);
  // Padded past all that the sockets on the way can hold.
  await fs.appendFile(film, Array(40).fill(randomBytes(1e6)));
  server = await startTestServer({ enriches: false });
  relay = await startLocalRelay();
  await addSource(server.owner, 'movies', path.dirname(film));
  item = await findItem(server.owner, 'movie', 'Far Shore');
});
beforeEach(async () => (away = await goAway(server, relay.url)));
after(() => Promise.all([server.stop(), relay.stop()]));

async function downloadUrl() {
  const { body } = await away.owner.post(`/downloads/${item.id}`, {
    quality: 'original',
  });
  return away.remoteUrl + body.url;
}

test('a call with no token is refused as it is at home', async () => {
  await away.stranger.get('/home').expect(401);
});

test('a change made from away shows at home', async () => {
  await away.owner.put(`/favorites/${item.id}`).expect(204);
  const { body } = await server.owner.get(`/items/${item.id}`);
  assert.equal(body.isFavorite, true);
});

test('a range of the original arrives by way of its redirect', async () => {
  const response = await fetch(
    `${away.remoteUrl}stream/${item.id}?quality=original`,
    { headers: { ...away.owner.headers, Range: 'bytes=100-199' } },
  );
  assert.equal(response.status, 206);
  assert.match(response.headers.get('content-range'), /^bytes 100-199\//);
  const expected = (await fs.readFile(film)).subarray(100, 200);
  assert.deepEqual(await buffer(response.body), expected);
});

test('a player that sends no headers reads HLS through the relay', async () => {
  const { body } = await away.owner.post(`/playback/${item.id}`, {
    device: { containers: ['webm'] },
  });
  assert.match(body.url, /\.m3u8$/);
  const { streams } = await inspect(away.remoteUrl + body.url);
  assert.deepEqual(streams.map(stream => stream.codec_name).sort(), [
    'aac',
    'h264',
  ]);
});

test('a download arrives whole', async () => {
  const response = await fetch(await downloadUrl());
  assert.ok((await fs.readFile(film)).equals(await buffer(response.body)));
});

test('a picture uploaded from away becomes the poster', async () => {
  const file = path.join(scratchFolder(), 'poster.png');
  await makeMedia(file, '-f lavfi -i testsrc2=s=400x600 -frames:v 1');
  const posterUrl = async () =>
    (await away.owner.get(`/items/${item.id}`)).body.artworkUrl;
  const earlier = await posterUrl();
  await fetch(`${away.remoteUrl}items/${item.id}/artwork/primary`, {
    method: 'PUT',
    headers: { ...away.owner.headers, 'Content-Type': 'image/png' },
    body: await fs.readFile(file),
  });
  assert.notEqual(await posterUrl(), earlier);
  assert.equal((await fetch(away.remoteUrl + (await posterUrl()))).status, 200);
});

test("a body past the server's limit gets the server's refusal", async () => {
  await away.owner.patch('/server', { name: 'x'.repeat(3e6) }).expect(413);
});

test('an upload that the server will not read gets its refusal', async () => {
  const url = `${away.remoteUrl}items/${item.id}/artwork/primary`;
  const response = await fetch(url, { method: 'PUT', body: randomBytes(5e6) });
  assert.equal(response.status, 401);
});

test('turning remote access off cuts a download that is under way', async () => {
  const [download] = await once(http.get(await downloadUrl()), 'response');
  const ending = once(download, 'end');
  await server.owner.patch('/server', { remoteAccess: false }).expect(200);
  download.resume();
  await assert.rejects(ending, { code: 'ECONNRESET' });
});
