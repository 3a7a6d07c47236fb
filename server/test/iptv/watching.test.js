import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import chunk from 'lodash/chunk';
import { FfmpegService } from '../../src/ffmpeg/ffmpeg.service';
import {
  H264_AAC,
  hlsOf,
  m3uOf,
  onAir,
  PICTURE_AND_TONE,
  recording,
} from '../live/sources';
import { openHls } from '../streaming/support/hls';
import { subscribingHousehold } from '../subscriptions/support/household';
import { inspect, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { waitFor } from '../support/waitFor';

const home = subscribingHousehold(() => ({ fetchTimeoutMs: 300_000 }));
const COPIED = ['copy', 'h264', 'aac'];
const PACKET_BYTES = 188;
let broadcast;

before(async () => {
  broadcast = await recording('channel.ts', PICTURE_AND_TONE, H264_AAC);
});

/** Subscribes to a playlist of one channel, and gives that channel. */
async function channelAt(url) {
  const name = crypto.randomUUID();
  const playlist = m3uOf([[name, url, `group-title="${name}"`]]);
  await home.subscribe('iptv', home.site.serve(`/${name}`, playlist));
  return (await home.get(`/iptv/channels?group=${name}`)).items[0];
}

const watch = async ({ id }, request, phone = home.owner) =>
  (await phone.post(`/playback/${id}`, request).expect(200)).body;

const leave = ({ sessionId }, phone = home.owner) =>
  phone.delete(`/playback/sessions/${sessionId}`).expect(204);

const refusalOf = async ({ id }) =>
  (await home.owner.post(`/playback/${id}`).expect(422)).body.message;

async function whatPlays({ method, url }) {
  const hls = await openHls(home.addressOf(url));
  const { streams } = await inspect(await hls.save());
  return [method, ...streams.map(stream => stream.codec_name)];
}

test('an MPEG-TS channel is copied, not converted', async () => {
  const stream = await watch(
    await channelAt(home.site.serve('/one.ts', onAir(broadcast))),
  );
  assert.deepEqual(await whatPlays(stream), COPIED);
});

test('a copied channel takes one run of ffmpeg', async t => {
  const channel = await channelAt(home.site.serve('/run.ts', onAir(broadcast)));
  const { mock } = t.mock.method(home.server.app.get(FfmpegService), 'start');
  await watch(channel);
  const programs = mock.calls.map(call => call.result.child.spawnfile);
  assert.deepEqual(programs, ['ffmpeg', 'ffprobe']);
});

test('a channel that is joined between keyframes plays', async () => {
  const source = onAir(broadcast.subarray(50 * PACKET_BYTES));
  const channel = await channelAt(home.site.serve('/midway.ts', source));
  assert.deepEqual(await whatPlays(await watch(channel)), COPIED);
});

test('a picture that a channel announces and never sends is left out', async () => {
  const packets = chunk(broadcast, PACKET_BYTES).map(bytes =>
    Buffer.from(bytes),
  );
  const isPicture = packet => (packet.readUInt16BE(1) & 0x1fff) === 0x100;
  const source = onAir(Buffer.concat(packets.filter(one => !isPicture(one))));
  const channel = await channelAt(home.site.serve('/blind.ts', source));
  assert.deepEqual(await whatPlays(await watch(channel)), ['copy', 'aac']);
});

for (const [what, options, device, expected] of [
  [
    'MPEG-2 is converted',
    '-c:v mpeg2video -r 25 -c:a mp2',
    {},
    ['transcode', 'h264', 'aac'],
  ],
  ['Dolby sound alone is converted', `${H264_AAC} -c:a ac3 -ac 6`, {}, COPIED],
  ['MP2 sound alone is converted', `${H264_AAC} -c:a mp2`, {}, COPIED],
  ['a silent picture plays', `${H264_AAC} -an`, {}, ['copy', 'h264']],
  ['sound alone plays', '-vn -c:a mp2', {}, ['transcode', 'aac']],
  [
    'HEVC is copied for a phone that plays it',
    '-c:v libx265 -preset ultrafast -x265-params keyint=10:log-level=none -c:a aac',
    { video: [{ codec: 'hevc' }] },
    ['copy', 'hevc', 'aac'],
  ],
]) {
  test(`on a channel, ${what}`, async () => {
    const source = onAir(
      await recording('other.ts', PICTURE_AND_TONE, options),
    );
    const stream = await watch(
      await channelAt(home.site.serve('/other.ts', source)),
      { device },
    );
    assert.deepEqual(await whatPlays(stream), expected);
  });
}

test("an encrypted HLS channel plays, with the playlist's headers on every request", async () => {
  const key = crypto.randomBytes(16);
  const cipher = crypto.createCipheriv('aes-128-cbc', key, Buffer.alloc(16));
  home.site.serve('/hls/key', key);
  home.site.serve(
    '/hls/part',
    Buffer.concat([cipher.update(broadcast), cipher.final()]),
  );
  home.site.serve(
    '/hls/media',
    hlsOf('#EXT-X-KEY:METHOD=AES-128,URI="key"', '#EXTINF:20,', 'part'),
  );
  const master = home.site.serve(
    '/hls/master',
    '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nmedia',
  );
  const stream = await watch(await channelAt(`${master}|User-Agent=Box%201`));
  assert.deepEqual(await whatPlays(stream), COPIED);
  const agents = home.site.requests
    .filter(request => request.path.startsWith('/hls/'))
    .map(request => request.headers['user-agent']);
  assert.deepEqual(new Set(agents), new Set(['Box 1']));
});

test('an HLS channel whose sound is in a playlist of its own has both', async () => {
  home.site.serve(
    '/apart/v.ts',
    await recording('v.ts', PICTURE_AND_TONE, H264_AAC, '-an'),
  );
  home.site.serve(
    '/apart/a.ts',
    await recording('a.ts', PICTURE_AND_TONE, '-vn -c:a aac'),
  );
  home.site.serve('/apart/v.m3u8', hlsOf('#EXTINF:20,', 'v.ts'));
  home.site.serve('/apart/a.m3u8', hlsOf('#EXTINF:20,', 'a.ts'));
  const master = [
    '#EXTM3U',
    '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="English",URI="a.m3u8"',
    '#EXT-X-STREAM-INF:BANDWIDTH=1,AUDIO="sound"\nv.m3u8',
  ].join('\n');
  const stream = await watch(
    await channelAt(home.site.serve('/apart/master', master)),
  );
  assert.deepEqual(await whatPlays(stream), COPIED);
});

test('viewers at different qualities share one connection, which ends with the last', async () => {
  const source = onAir(broadcast);
  const channel = await channelAt(home.site.serve('/shared.ts', source));
  const viewer = await home.server.addViewer();
  const [original, small] = await Promise.all([
    watch(channel),
    watch(channel, { quality: '480p' }, viewer),
  ]);
  await leave(original);
  assert.deepEqual(await whatPlays(small), ['transcode', 'h264', 'aac']);
  assert.equal(
    home.site.requests.filter(({ path }) => path === '/shared.ts').length,
    1,
  );
  await leave(small, viewer);
  await waitFor(
    () =>
      source.open.size === 0 &&
      home.server.app.get(FfmpegService).runningCount === 0,
  );
});

test('changing channel works with a provider that allows one connection', async () => {
  const source = onAir(broadcast);
  const strict = (request, response) =>
    source.open.size > 0 ? response.sendStatus(403) : source(request, response);
  const first = await channelAt(home.site.serve('/strict/1.ts', strict));
  const second = await channelAt(home.site.serve('/strict/2.ts', strict));
  await watch(first);
  assert.deepEqual(await whatPlays(await watch(second)), COPIED);
});

test('a player that was left cannot bring its channel back', async () => {
  const stream = await watch(
    await channelAt(home.site.serve('/left.ts', onAir(broadcast))),
  );
  await leave(stream);
  await home.server.stranger.get(stream.url).expect(410);
});

test("a paused player does not hold on to the provider's connection", async () => {
  const source = onAir(broadcast);
  const { url } = await watch(
    await channelAt(home.site.serve('/paused.ts', source)),
  );
  for (let step = 0; step < 4; step += 1) {
    home.server.clock.advance(16_000);
    await home.server.stranger.get(url);
  }
  await waitFor(
    async () => (await home.server.stranger.get(url)).status === 410,
  );
  await waitFor(() => source.open.size === 0);
});

test('a channel whose HLS playlist has frozen says so', async () => {
  home.site.serve(
    '/last.ts',
    await recording('last.ts', PICTURE_AND_TONE, H264_AAC, '-t 9'),
  );
  const frozen = '#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\nlast.ts';
  const { url } = await watch(
    await channelAt(home.site.serve('/frozen', frozen)),
  );
  home.server.clock.advance(13_000);
  const message = await waitFor(
    async () => (await home.server.stranger.get(url)).body.message,
  );
  assert.match(message, /stopped sending/);
});

test('a dead channel says why, without its password', async () => {
  const message = await refusalOf(
    await channelAt(`${home.site.url}/live/ada/hunter2/7.ts`),
  );
  assert.match(message, /has nothing at that address/);
  assert.doesNotMatch(message, /hunter2/);
});

test("a provider's password reaches no phone and no command line", async t => {
  const { mock } = t.mock.method(home.server.app.get(FfmpegService), 'start');
  home.site.serve('/live/ada/hunter2/1.ts', broadcast);
  const url = home.site.serve(
    '/live/ada/hunter2/1.m3u8',
    hlsOf('#EXTINF:20,', '1.ts'),
  );
  const channel = await channelAt(url);
  const stream = await watch(channel);
  const seen = [
    ...[channel, stream, mock.calls.map(call => call.arguments[0])],
    (await home.owner.get(`/items/${channel.id}`).expect(200)).body,
    (await openHls(home.addressOf(stream.url))).playlist,
  ];
  assert.doesNotMatch(JSON.stringify(seen), /hunter2/);
});

for (const [what, playlistWith] of [
  ['segment', url => hlsOf('#EXTINF:20,', url)],
  [
    'key',
    url =>
      hlsOf(`#EXT-X-KEY:METHOD=AES-128,URI="${url}"`, '#EXTINF:20,', 'own.ts'),
  ],
  ['nested playlist', url => `#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\n${url}`],
]) {
  test(`a channel's ${what} cannot be on another device at home`, async () => {
    home.site.serve('/own.ts', broadcast);
    const playlist = `${playlistWith(
      home.neighbour.serve('/private.ts', broadcast),
    )}\n#EXT-X-ENDLIST`;
    const channel = await channelAt(home.site.serve('/astray.m3u8', playlist));
    assert.match(await refusalOf(channel), /home network/);
    assert.deepEqual(home.neighbour.requests, []);
  });
}

test("a channel's segment cannot be a file on the server", async () => {
  const file = await writeFile(`${scratchFolder()}/private.ts`, broadcast);
  const playlist = hlsOf('#EXTINF:20,', pathToFileURL(file), '#EXT-X-ENDLIST');
  const channel = await channelAt(home.site.serve('/local.m3u8', playlist));
  assert.match(await refusalOf(channel), /Only addresses that start with http/);
});

test('a channel itself cannot be on another device at home', async () => {
  const channel = await channelAt(
    home.neighbour.serve('/private.ts', broadcast),
  );
  assert.match(await refusalOf(channel), /home network/);
  assert.deepEqual(home.neighbour.requests, []);
});
