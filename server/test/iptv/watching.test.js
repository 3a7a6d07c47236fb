import assert from 'node:assert/strict';
import crypto from 'node:crypto';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { Ffmpeg } from '../../src/ffmpeg/ffmpeg';
import {
  H264_AAC,
  m3uOf,
  onAir,
  PICTURE_AND_TONE,
  recording,
} from '../live/sources';
import { openHls } from '../streaming/support/hls';
import { inspect, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';

let server;
let site;
let other;
let broadcast;

before(async () => {
  [server, site, other, broadcast] = await Promise.all([
    startTestServer({ fetchPatienceMs: 300_000 }),
    startSite(),
    startSite(),
    recording('channel.ts', PICTURE_AND_TONE, H264_AAC),
  ]);
});
after(async () => {
  await server.stop();
  [site, other].forEach(each => each.stop());
});

const hlsOf = (...lines) =>
  ['#EXTM3U', '#EXT-X-TARGETDURATION:20', ...lines].join('\n');

/** Subscribes to a playlist of one channel, and gives that channel. */
async function channelAt(url) {
  const name = crypto.randomUUID();
  const sourceUrl = site.serve(
    `/${name}`,
    m3uOf([[name, url, `group-title="${name}"`]]),
  );
  await server.owner
    .post('/subscriptions', { type: 'iptv', sourceUrl })
    .expect(201);
  return (await server.owner.get(`/iptv/channels?group=${name}`)).body.items[0];
}

const watch = async ({ id }, request, phone = server.owner) =>
  (await phone.post(`/playback/${id}`, request).expect(200)).body;

const leave = ({ sessionId }, phone = server.owner) =>
  phone.delete(`/playback/sessions/${sessionId}`).expect(204);

const refusalOf = async ({ id }) =>
  (await server.owner.post(`/playback/${id}`).expect(422)).body.message;

async function whatPlays({ method, url }) {
  const { streams } = await inspect(
    await (await openHls(`${server.url}/${url}`)).save(),
  );
  return [method, ...streams.map(stream => stream.codec_name)];
}

test('an MPEG-TS channel is copied, not converted', async () => {
  const stream = await watch(
    await channelAt(site.serve('/one.ts', onAir(broadcast))),
  );
  assert.deepEqual(await whatPlays(stream), ['copy', 'h264', 'aac']);
});

for (const [what, options, device, expected] of [
  [
    'MPEG-2 is converted',
    '-c:v mpeg2video -r 25 -c:a mp2',
    {},
    ['transcode', 'h264', 'aac'],
  ],
  [
    'Dolby sound alone is converted',
    `${H264_AAC} -c:a ac3 -ac 6`,
    {},
    ['copy', 'h264', 'aac'],
  ],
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
      await channelAt(site.serve('/other.ts', source)),
      { device },
    );
    assert.deepEqual(await whatPlays(stream), expected);
  });
}

test("an encrypted HLS channel plays, with the playlist's headers on every request", async () => {
  const key = crypto.randomBytes(16);
  const cipher = crypto.createCipheriv('aes-128-cbc', key, Buffer.alloc(16));
  site.serve('/hls/key', key);
  site.serve(
    '/hls/part',
    Buffer.concat([cipher.update(broadcast), cipher.final()]),
  );
  site.serve(
    '/hls/media',
    hlsOf('#EXT-X-KEY:METHOD=AES-128,URI="key"', '#EXTINF:20,', 'part'),
  );
  const master = site.serve(
    '/hls/master',
    '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=1\nmedia',
  );
  const stream = await watch(await channelAt(`${master}|User-Agent=Box%201`));
  assert.deepEqual(await whatPlays(stream), ['copy', 'h264', 'aac']);
  const agents = site.requests
    .filter(request => request.path.startsWith('/hls/'))
    .map(request => request.headers['user-agent']);
  assert.deepEqual(new Set(agents), new Set(['Box 1']));
});

test('an HLS channel whose sound is in a playlist of its own has both', async () => {
  site.serve(
    '/apart/v.ts',
    await recording('v.ts', PICTURE_AND_TONE, H264_AAC, '-an'),
  );
  site.serve(
    '/apart/a.ts',
    await recording('a.ts', PICTURE_AND_TONE, '-vn -c:a aac'),
  );
  site.serve('/apart/v.m3u8', hlsOf('#EXTINF:20,', 'v.ts'));
  site.serve('/apart/a.m3u8', hlsOf('#EXTINF:20,', 'a.ts'));
  const master = [
    '#EXTM3U',
    '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="English",URI="a.m3u8"',
    '#EXT-X-STREAM-INF:BANDWIDTH=1,AUDIO="sound"\nv.m3u8',
  ].join('\n');
  const stream = await watch(
    await channelAt(site.serve('/apart/master', master)),
  );
  assert.deepEqual(await whatPlays(stream), ['copy', 'h264', 'aac']);
});

test('viewers at different qualities share one connection, which ends with the last', async () => {
  const source = onAir(broadcast);
  const channel = await channelAt(site.serve('/shared.ts', source));
  const viewer = await server.addViewer();
  const [original, small] = await Promise.all([
    watch(channel),
    watch(channel, { quality: '480p' }, viewer),
  ]);
  await leave(original);
  assert.deepEqual(await whatPlays(small), ['transcode', 'h264', 'aac']);
  assert.equal(
    site.requests.filter(({ path }) => path === '/shared.ts').length,
    1,
  );
  await leave(small, viewer);
  await waitFor(
    () => source.open.size === 0 && server.app.get(Ffmpeg).runningCount === 0,
  );
});

test('changing channel works with a provider that allows one connection', async () => {
  const source = onAir(broadcast);
  const strict = (request, response) =>
    source.open.size > 0 ? response.sendStatus(403) : source(request, response);
  const first = await channelAt(site.serve('/strict/1.ts', strict));
  const second = await channelAt(site.serve('/strict/2.ts', strict));
  await watch(first);
  assert.deepEqual(await whatPlays(await watch(second)), [
    'copy',
    'h264',
    'aac',
  ]);
});

test('a player that was left cannot bring its channel back', async () => {
  const stream = await watch(
    await channelAt(site.serve('/left.ts', onAir(broadcast))),
  );
  await leave(stream);
  await server.stranger.get(stream.url).expect(410);
});

test("a paused player does not hold on to the provider's connection", async () => {
  const source = onAir(broadcast);
  const { url } = await watch(
    await channelAt(site.serve('/paused.ts', source)),
  );
  for (let step = 0; step < 4; step += 1) {
    server.clock.advance(16_000);
    await server.stranger.get(url);
  }
  await waitFor(async () => (await server.stranger.get(url)).status === 410);
  await waitFor(() => source.open.size === 0);
});

test('a dead channel says why, without its password', async () => {
  const message = await refusalOf(
    await channelAt(`${site.url}/live/ada/hunter2/7.ts`),
  );
  assert.match(message, /has nothing at that address/);
  assert.doesNotMatch(message, /hunter2/);
});

test("a provider's password reaches no phone and no command line", async t => {
  const { mock } = t.mock.method(server.app.get(Ffmpeg), 'start');
  site.serve('/live/ada/hunter2/1.ts', broadcast);
  const url = site.serve(
    '/live/ada/hunter2/1.m3u8',
    hlsOf('#EXTINF:20,', '1.ts'),
  );
  const channel = await channelAt(url);
  const stream = await watch(channel);
  const seen = [
    ...[channel, stream, mock.calls.map(call => call.arguments[0])],
    (await server.owner.get(`/items/${channel.id}`).expect(200)).body,
    (await openHls(`${server.url}/${stream.url}`)).playlist,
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
    site.serve('/own.ts', broadcast);
    const playlist = `${playlistWith(
      other.serve('/private.ts', broadcast),
    )}\n#EXT-X-ENDLIST`;
    const channel = await channelAt(site.serve('/astray.m3u8', playlist));
    assert.match(await refusalOf(channel), /home network/);
    assert.deepEqual(other.requests, []);
  });
}

test("a channel's segment cannot be a file on the server", async () => {
  const file = await writeFile(`${scratchFolder()}/private.ts`, broadcast);
  const playlist = hlsOf('#EXTINF:20,', pathToFileURL(file), '#EXT-X-ENDLIST');
  const channel = await channelAt(site.serve('/local.m3u8', playlist));
  assert.match(await refusalOf(channel), /Only addresses that start with http/);
});

test('a channel itself cannot be on another device at home', async () => {
  const channel = await channelAt(other.serve('/private.ts', broadcast));
  assert.match(await refusalOf(channel), /home network/);
  assert.deepEqual(other.requests, []);
});
