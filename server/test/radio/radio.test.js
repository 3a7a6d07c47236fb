import assert from 'node:assert/strict';
import { afterEach, before, test } from 'node:test';
import { hlsOf, icyStation, onAir, recording, TONE } from '../live/sources';
import { openHls } from '../streaming/support/hls';
import { subscribingHousehold } from '../subscriptions/support/household';
import { inspect } from '../support/media';
import { waitFor } from '../support/waitFor';

const home = subscribingHousehold(() => ({ fetchTimeoutMs: 300_000 }));
const sessionIds = [];
let mp3;

before(async () => {
  mp3 = await recording('tone.mp3', TONE);
});
// Listeners left behind would use up the server's limit of live streams.
afterEach(() =>
  Promise.all(
    sessionIds
      .splice(0)
      .map(id => home.owner.delete(`/playback/sessions/${id}`)),
  ),
);

async function listenTo(path, answer, request) {
  const { item } = await home.subscribe('radio', home.site.serve(path, answer));
  const { url, sessionId } = await home.play(item, request);
  sessionIds.push(sessionId);
  return { item, address: home.addressOf(url) };
}

async function soundAt(address, options) {
  const hls = await openHls(address, options);
  return (await inspect(await hls.save())).streams[0];
}

const codecAt = async (address, options) =>
  (await soundAt(address, options)).codec_name;

test('a station is added under its own name, listed and played', async () => {
  const station = icyStation(mp3, { name: 'Harbour FM', song: 'Tide' });
  await home.subscribe('radio', home.site.serve('/harbour', station));
  const [{ id, title }] = (await home.get('/library?kind=radio')).items;
  const { headers } = home.owner;
  assert.equal(title, 'Harbour FM');
  assert.equal(
    await codecAt(home.addressOf(`stream/${id}`), { headers }),
    'aac',
  );
});

test('a station that has sent only four seconds plays', async () => {
  const opening = await recording('opening.mp3', TONE, '-t 4');
  const { address } = await listenTo('/opening', onAir(opening));
  assert.equal(await codecAt(address), 'mp3');
});

test('an AAC station reaches the phone as it was sent', async () => {
  const aac = await recording('tone.aac', TONE, '-ar 32000');
  const sound = await soundAt((await listenTo('/aac', onAir(aac))).address);
  assert.deepEqual([sound.codec_name, sound.sample_rate], ['aac', '32000']);
});

test('an MP3 station that is joined in the middle of a frame is not converted', async () => {
  const { address } = await listenTo('/midway', onAir(mp3.subarray(1001)));
  assert.equal(await codecAt(address), 'mp3');
});

test("an MP3 station is converted for a device that can't play it", async () => {
  const device = { audio: ['aac'] };
  const { address } = await listenTo('/mp3', onAir(mp3), { device });
  assert.equal(await codecAt(address), 'aac');
});

for (const [format, name, options] of [
  ['FLAC in Ogg', 'tone.ogg', '-c:a flac'],
  ['Opus in WebM', 'tone.webm', '-c:a libopus'],
  ['Windows Media', 'tone.wma', '-c:a wmav2'],
  ['MP2', 'tone.mp2', '-c:a mp2'],
]) {
  test(`a station that sends ${format} plays as AAC`, async () => {
    const sound = await recording(name, TONE, options);
    const { address } = await listenTo('/other', onAir(sound));
    assert.equal(await codecAt(address), 'aac');
  });
}

test('a listener is told the song that is playing', async () => {
  const song = "Søndre Måkekor - Don't Wait Up";
  const { item } = await listenTo(
    '/songs',
    icyStation(mp3, { name: 'Songs', song }),
  );
  assert.deepEqual(await home.get(`/radio/${item.id}/song`), { title: song });
});

test('a .pls file plays from its second server when the first is gone', async () => {
  const alive = home.site.serve('/mirror', onAir(mp3));
  const pls = `[playlist]\nFile1=/gone\nFile2=${alive}\nTitle2=(#2 - 3/50) Mirror`;
  const { item, address } = await listenTo('/listen.pls', pls);
  assert.equal(item.title, 'Mirror');
  assert.equal(await codecAt(address), 'mp3');
});

test('a station is the same by its .pls file, its .m3u file or its stream', async () => {
  const stream = home.site.serve('/stream', onAir(mp3));
  await home.subscribe('radio', home.site.serve('/a.pls', `File1=${stream}`));
  await home.subscribe('radio', home.site.serve('/a.m3u', stream));
  await home.subscribe('radio', stream);
  assert.equal((await home.list()).length, 1);
});

test('an old Shoutcast server, which does not speak HTTP, plays', async () => {
  const greeting = Buffer.from('ICY 200 OK\r\nicy-name:Valve Radio\r\n\r\n');
  const { item, address } = await listenTo('/old', ({ socket }) =>
    socket.write(Buffer.concat([greeting, mp3])),
  );
  assert.equal(item.title, 'Valve Radio');
  assert.equal(await codecAt(address), 'mp3');
});

test('an HLS station plays', async () => {
  home.site.serve('/1.aac', await recording('tone.aac', TONE));
  const { address } = await listenTo(
    '/live.m3u8',
    hlsOf('#EXTINF:20,', '1.aac'),
  );
  assert.equal(await codecAt(address), 'aac');
});

test('when a station drops the connection, the same address plays on', async () => {
  const station = onAir(await recording('short.mp3', '-f lavfi -i sine=d=9'));
  const { address } = await listenTo('/shaky', station);
  station.open.forEach(response => response.destroy());
  const resumed = await waitFor(async () => {
    const hls = await openHls(address);
    return hls.playlist.includes('#EXT-X-DISCONTINUITY\n') && hls;
  });
  const { streams } = await inspect(
    await resumed.save([resumed.segments.length - 1]),
  );
  assert.equal(streams[0].codec_name, 'mp3');
});

test("a vanished listener's connection ends, and their address works when they return", async () => {
  const station = onAir(mp3);
  const { address } = await listenTo('/left', station);
  home.server.clock.advance(30_000);
  await waitFor(() => station.open.size === 0);
  assert.equal(await codecAt(address), 'mp3');
});

for (const [what, body, cause] of [
  ['a web page', '<!DOCTYPE html><title>Listen</title>', /web page/],
  ['an empty playlist', '[playlist]\nNumberOfEntries=0', /names no stream/],
  ['a file with no sound', '{"status":"ok"}', /no sound/],
  ['an empty answer', '', /sent nothing/],
]) {
  test(`${what} is refused with its cause`, async () => {
    const url = home.site.serve('/wrong', body);
    assert.match(await home.refusalOf('radio', url), cause);
  });
}

test('a .pls file cannot send the server to another device at home', async () => {
  const pls = `[playlist]\nFile1=${home.neighbour.serve('/stream', mp3)}`;
  const url = home.site.serve('/other.pls', pls);
  assert.match(await home.refusalOf('radio', url), /home network/);
  assert.deepEqual(home.neighbour.requests, []);
});
