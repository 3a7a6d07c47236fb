import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { icyStation, onAir, recording, TONE } from '../live/sources';
import { openHls } from '../streaming/support/hls';
import { inspect } from '../support/media';
import { startSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';

let server;
let site;
let mp3;

before(async () => {
  [server, site, mp3] = await Promise.all([
    startTestServer({ fetchPatienceMs: 300_000 }),
    startSite(),
    recording('tone.mp3', TONE),
  ]);
});
after(async () => {
  await server.stop();
  site.stop();
});

const add = sourceUrl =>
  server.owner.post('/subscriptions', { type: 'radio', sourceUrl });

async function listenTo(sourceUrl) {
  const { item } = (await add(sourceUrl).expect(201)).body;
  const { body } = await server.owner.post(`/playback/${item.id}`).expect(200);
  return { ...body, item, address: `${server.url}/${body.url}` };
}

async function codecsAt(address, options) {
  const { streams } = await inspect(
    await (await openHls(address, options)).save(),
  );
  return streams.map(stream => stream.codec_name);
}

test('a station is added under its own name, listed and played', async () => {
  const station = icyStation(mp3, { name: 'Harbour FM', song: 'Tide' });
  await add(site.serve('/harbour', station)).expect(201);
  const [item] = (await server.owner.get('/library?kind=radio')).body.items;
  assert.equal(item.title, 'Harbour FM');
  const { headers } = server.owner;
  assert.deepEqual(
    await codecsAt(`${server.url}/stream/${item.id}`, { headers }),
    ['aac'],
  );
});

test('a listener is told the song that is playing', async () => {
  const song = "Søndre Måkekor - Don't Wait Up";
  const { item } = await listenTo(
    site.serve('/songs', icyStation(mp3, { name: 'Songs', song })),
  );
  await server.owner.get(`/radio/${item.id}/song`).expect(200, { title: song });
});

test('a .pls file plays from its second server when the first is gone', async () => {
  const alive = site.serve('/mirror', onAir(mp3));
  const pls = `[playlist]\nFile1=${site.url}/gone\nFile2=${alive}\nTitle2=(#2 - 3/50) Mirror`;
  const { item, address } = await listenTo(site.serve('/listen.pls', pls));
  assert.equal(item.title, 'Mirror');
  assert.deepEqual(await codecsAt(address), ['aac']);
});

test('an .m3u file that names an Ogg stream plays as AAC, which every phone takes', async () => {
  const ogg = site.serve(
    '/ogg',
    onAir(await recording('tone.ogg', TONE, '-c:a flac')),
  );
  const { address } = await listenTo(site.serve('/listen.m3u', ogg));
  assert.deepEqual(await codecsAt(address), ['aac']);
});

test('an old Shoutcast server, which does not speak HTTP, plays', async () => {
  const greeting = Buffer.from('ICY 200 OK\r\nicy-name:Valve Radio\r\n\r\n');
  const shoutcast = ({ socket }) =>
    socket.write(Buffer.concat([greeting, mp3]));
  const { item, address } = await listenTo(site.serve('/old', shoutcast));
  assert.equal(item.title, 'Valve Radio');
  assert.deepEqual(await codecsAt(address), ['aac']);
});

test('an HLS station plays', async () => {
  site.serve('/hls/1.aac', await recording('tone.aac', TONE));
  const hls = '#EXTM3U\n#EXT-X-TARGETDURATION:20\n#EXTINF:20,\n1.aac\n';
  const { address } = await listenTo(site.serve('/hls/live.m3u8', hls));
  assert.deepEqual(await codecsAt(address), ['aac']);
});

test('when a station drops the connection, the same address plays on', async () => {
  const station = onAir(await recording('short.mp3', '-f lavfi -i sine=d=9'));
  const { address } = await listenTo(site.serve('/shaky', station));
  station.open.forEach(response => response.destroy());
  const resumed = await waitFor(async () => {
    const hls = await openHls(address);
    return hls.playlist.includes('#EXT-X-DISCONTINUITY\n') && hls;
  });
  const { streams } = await inspect(
    await resumed.save([resumed.segments.length - 1]),
  );
  assert.equal(streams[0].codec_name, 'aac');
});

test("a vanished listener's connection ends, and their address works when they return", async () => {
  const station = onAir(mp3);
  const { address } = await listenTo(site.serve('/left', station));
  server.clock.advance(30_000);
  await waitFor(() => station.open.size === 0);
  assert.deepEqual(await codecsAt(address), ['aac']);
});

for (const [what, body, cause] of [
  ['a web page', '<!DOCTYPE html><title>Listen</title>', /web page/],
  ['an empty playlist', '[playlist]\nNumberOfEntries=0', /names no stream/],
  ['a file with no sound', '{"status":"ok"}', /no sound/],
  ['an empty answer', '', /sent nothing/],
]) {
  test(`${what} is refused with its cause`, async () => {
    const refusal = await add(site.serve('/wrong', body)).expect(422);
    assert.match(refusal.body.message, cause);
  });
}

test('a .pls file cannot send the server to another device at home', async t => {
  const other = await startSite();
  t.after(other.stop);
  const pls = `[playlist]\nFile1=${other.serve('/stream', mp3)}`;
  const { body } = await add(site.serve('/other.pls', pls)).expect(422);
  assert.match(body.message, /home network/);
  assert.deepEqual(other.requests, []);
});
