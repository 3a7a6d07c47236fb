import assert from 'node:assert/strict';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { icyBlock } from '../../../dev/feeds/live/icyBlock';
import { bestVariant } from '../../src/live/bestVariant';
import { soundOfIcy } from '../../src/live/icy';
import { LiveWindow } from '../../src/live/liveWindow';
import { readStationList } from '../../src/live/stationList';
import { wholePackets } from '../../src/streaming/cut/cutTransportStream';

test('song titles are taken out of the sound, however the stream is chopped up', async () => {
  const stream = Buffer.concat([
    ...[
      Buffer.from('abcd'),
      icyBlock("StreamTitle='Café - It's late';StreamUrl='';", 'latin1'),
    ],
    ...[Buffer.from('efgh'), icyBlock('')],
    ...[Buffer.from('ijkl'), icyBlock("StreamTitle=' - ';")],
  ]);
  for (const chunks of [[stream], [...stream].map(byte => Buffer.of(byte))]) {
    const titles = [];
    const sound = await text(
      soundOfIcy(chunks, 4, title => titles.push(title)),
    );
    assert.equal(sound, 'abcdefghijkl');
    assert.deepEqual(titles, ["Café - It's late", null]);
  }
});

test('a .pls file is read in its numbered order, whatever its case and spacing', () => {
  const pls =
    '[Playlist]\r\nfile2 = /b?x=1\r\nFILE1="http://one.test/a"\r\ntitle1=One';
  const entries = readStationList(pls, 'http://list.test/x.pls');
  assert.deepEqual(
    entries.map(({ url, name }) => [url, name]),
    [
      ['http://one.test/a', 'One'],
      ['http://list.test/b?x=1', null],
    ],
  );
});

test('a list never yields an address that is not HTTP', () => {
  assert.deepEqual(
    readStationList('#EXTM3U\nfile:///song.mp3', 'http://list.test/'),
    [],
  );
});

test('of a master playlist, the best variant up to 1080p is received', () => {
  const variant = (lines, bitrate) =>
    `#EXT-X-STREAM-INF:BANDWIDTH=${bitrate},RESOLUTION=1x${lines}\n${lines}.m3u8`;
  const master = [
    '#EXTM3U',
    variant(360, 1),
    variant(1080, 5),
    variant(2160, 9),
  ];
  assert.equal(bestVariant(master.join('\n')), '1080.m3u8');
});

test('a stream that runs for ever keeps only its newest segments, under a cap', () => {
  const window = new LiveWindow({ maxBytes: 3000 });
  for (let no = 0; no < 100; no += 1) {
    window.add({ data: Buffer.alloc(1000), durationSec: 2, runNo: 0 });
  }
  assert.deepEqual(window.playlist().match(/\d+\.ts/g), [
    '97.ts',
    '98.ts',
    '99.ts',
  ]);
  assert.equal(window.segment(96), undefined);
});

function windowOf(durationsSec) {
  const window = new LiveWindow();
  for (const durationSec of durationsSec) {
    window.add({ data: Buffer.alloc(1), durationSec, runNo: 0 });
  }
  return window;
}

test('half a minute of short segments is kept', () => {
  const playlist = windowOf(Array(100).fill(1)).playlist();
  assert.equal(playlist.match(/#EXTINF/g).length, 30);
});

test('MPEG-TS is passed on in whole packets, so a late viewer can start at any chunk', async () => {
  const chunks = [200, 364].map(length => Buffer.alloc(length));
  const passed = await Readable.from(wholePackets(chunks)).toArray();
  assert.deepEqual(
    passed.map(chunk => chunk.length),
    [188, 376],
  );
});

test('players are asked to start six seconds back, or three long segments', () => {
  assert.match(windowOf([1]).playlist(), /^#EXT-X-START:TIME-OFFSET=-6$/m);
  assert.match(windowOf([4]).playlist(), /^#EXT-X-START:TIME-OFFSET=-12$/m);
});
