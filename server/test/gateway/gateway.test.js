import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { FetcherService } from '../../src/fetching/fetcher.service';
import { targetOf } from '../../src/fetching/targets';
import { hlsInputArgs } from '../../src/ffmpeg/inputArgs';
import { GatewayService } from '../../src/gateway/gateway.service';
import { rewritePlaylist } from '../../src/gateway/rewritePlaylist';
import { inspect, makeClip } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startSite, typedAtHome } from '../support/site';

const gateway = new GatewayService(
  new FetcherService({ fetchTimeoutMs: 10_000 }),
);
let site;
let neighbour;
let clip;

before(async () => {
  await gateway.onModuleInit();
  [site, neighbour] = await Promise.all([startSite(), startSite()]);
  clip = await makeClip(path.join(scratchFolder(), 'clip.ts'), {
    durationSec: 1,
  });
  site.serve('/clip.ts', await fs.readFile(clip));
  neighbour.serve('/clip.ts', await fs.readFile(clip));
});
after(() => {
  gateway.onModuleDestroy();
  [site, neighbour].forEach(each => each.stop());
});

const playlistOf = segmentUrl =>
  `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${segmentUrl}\n#EXT-X-ENDLIST\n`;

const behindId3Tag = text => `ID3\x04\0\0\0\0\0\x0a${'\0'.repeat(10)}${text}`;

const inputForPlaylistOf = (segmentUrl, options) =>
  inputFor(playlistOf(segmentUrl), options);

function inputFor(playlist, options) {
  const sourceUrl = `${site.serve('/list.m3u8', playlist)}?password=hunter2`;
  return gateway.addressOfStream(targetOf(typedAtHome({ sourceUrl })), {
    signal: new AbortController().signal,
    onPlaylist() {},
    onFailure() {},
    ...options,
  });
}

test('ffmpeg plays HLS through the gateway', async () => {
  const { streams } = await inspect(inputForPlaylistOf('clip.ts'));
  assert.deepEqual(
    streams.map(stream => stream.codec_name),
    ['h264', 'aac'],
  );
});

test('ffmpeg is never shown a password', async () => {
  const input = inputForPlaylistOf('clip.ts?password=hunter2');
  assert.doesNotMatch(input + (await (await fetch(input)).text()), /hunter2/);
});

test("a playlist can't send ffmpeg to another device at home", async () => {
  const failures = [];
  const onFailure = error => failures.push(error.message);
  await assert.rejects(
    inspect(inputForPlaylistOf(`${neighbour.url}/clip.ts`, { onFailure })),
  );
  assert.match(failures[0], /another device on the home network/);
  assert.deepEqual(neighbour.requests, []);
});

test("a playlist behind an ID3 tag can't send ffmpeg there either", async () => {
  const hidden = behindId3Tag(playlistOf(`${neighbour.url}/clip.ts`));
  await assert.rejects(inspect(inputFor(hidden)));
  assert.deepEqual(neighbour.requests, []);
});

test("a playlist dressed as a segment can't send ffmpeg there either", async () => {
  site.serve(
    '/hidden.ts',
    behindId3Tag(playlistOf(`${neighbour.url}/clip.ts`)),
  );
  await assert.rejects(inspect(inputForPlaylistOf('hidden.ts')));
  assert.deepEqual(neighbour.requests, []);
});

test("ffmpeg does not go through the computer's proxy", async () => {
  const env = { ...process.env, http_proxy: neighbour.url, no_proxy: '' };
  const args = hlsInputArgs(inputForPlaylistOf('clip.ts'));
  await promisify(execFile)('ffprobe', args, { env });
  assert.deepEqual(neighbour.requests, []);
});

test("a playlist can't send ffmpeg to a file", async () => {
  await assert.rejects(inspect(inputForPlaylistOf(`file://${clip}`)));
});

test('an address that the gateway did not give out leads nowhere', async () => {
  const { status } = await fetch(
    new URL('/guess/media.ts', inputForPlaylistOf('clip.ts')),
  );
  assert.equal(status, 404);
});

test("a stream's addresses lead nowhere once it has ended", async () => {
  const ended = new AbortController();
  const input = inputForPlaylistOf('clip.ts', { signal: ended.signal });
  ended.abort();
  assert.equal((await fetch(input)).status, 404);
});

test('a playlist with more addresses than can be remembered is refused', async () => {
  const { status } = await fetch(inputFor(`#EXTM3U${'\na'.repeat(20_001)}`));
  assert.equal(status, 422);
});

test('every address in a playlist is replaced, however it is written', () => {
  const playlist =
    '#EXTM3U\r#EXT-X-KEY:URI=key,IV=1\r\n#EXT-X-MAP:URI="a,b"\n#EXTINF:1,\0one';
  assert.equal(
    rewritePlaylist(playlist, address => `<${address}>`),
    '#EXTM3U\n#EXT-X-KEY:URI="<key>",IV=1\n#EXT-X-MAP:URI="<a,b>"\n#EXTINF:1,\n<one>\n',
  );
});

test('a line so long that ffmpeg would cut its address short is left out', () => {
  const playlist = `#EXTM3U\n#EXT-X-KEY:NOTE=${'é'.repeat(2030)},URI="key"`;
  assert.equal(
    rewritePlaylist(playlist, address => address),
    '#EXTM3U\n',
  );
});
