import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import express from 'express';
import { NowPlayingService } from '../../src/playback/nowPlaying.service';
import { IPHONE, startCinema } from '../streaming/support/cinema';
import { openHls } from '../streaming/support/hls';
import { tracksOf } from '../streaming/support/measure';
import { clapper, hdrBrick, hevc } from '../streaming/support/sources';
import { untilEnriched } from '../support/library';
import { makeClip, makeMedia, writeFile } from '../support/media';

const FILES = {
  'Plain.mp4': makeClip,
  'Efficient.mkv': clapper(`${hevc(25)} -c:a ac3`),
  'Efficient.en.srt': file =>
    writeFile(file, '1\n00:00:04,000 --> 00:00:05,000\nLights!\n'),
  'Bright.mkv': hdrBrick('smpte2084'),
  'Marathon.avi': file =>
    makeMedia(file, '-f lavfi -i color=s=32x18:r=1:d=3600 -c:v mpeg4'),
};

let cinema;
let server;
let owner;
before(async () => {
  cinema = await startCinema(FILES);
  ({ server } = cinema);
  ({ owner } = server);
  await untilEnriched(owner);
});
after(() => server.stop());

const get = (address, headers) => fetch(cinema.addressOf(address), { headers });
const bytesOf = async response => Buffer.from(await response.arrayBuffer());
const plainFile = () => fs.readFile(path.join(cinema.folder, 'Plain.mp4'));

describe('GET /stream', () => {
  const original = async headers =>
    get(`stream/${await cinema.idOf('Plain')}?quality=original`, {
      ...owner.headers,
      ...headers,
    });

  it('gives the file itself as Original', async () => {
    assert.deepEqual(await bytesOf(await original()), await plainFile());
  });

  it('gives a range of it', async () => {
    const file = await plainFile();
    const response = await original({ Range: 'bytes=100-199' });
    assert.equal(response.status, 206);
    assert.equal(
      response.headers.get('Content-Range'),
      `bytes 100-199/${file.length}`,
    );
    assert.deepEqual(await bytesOf(response), file.subarray(100, 200));
  });

  it('refuses a range past its end', async () => {
    assert.equal((await original({ Range: 'bytes=99999999-' })).status, 416);
  });

  it('gives all of it to someone who has part of an older file', async () => {
    const response = await original({
      Range: 'bytes=100-',
      'If-Range': '"1-1"',
    });
    assert.deepEqual(await bytesOf(response), await plainFile());
  });

  for (const title of ['Plain', 'Efficient']) {
    it(`gives H.264 and AAC in a segment of "${title}" on its own`, async () => {
      const address = `stream/${await cinema.idOf(title)}?quality=720p`;
      const hls = await openHls(cinema.addressOf(address), {
        headers: owner.headers,
      });
      const { video, audio } = await tracksOf(await hls.save([2]));
      assert.deepEqual([video.codec_name, audio.codec_name], ['h264', 'aac']);
    });
  }

  it('tells the player where to start', async () => {
    const id = await cinema.idOf('Efficient');
    const response = await get(
      `stream/${id}?quality=480p&startSec=3.5`,
      owner.headers,
    );
    assert.match(await response.text(), /#EXT-X-START:TIME-OFFSET=3\.500/);
  });

  it('works behind a path prefix', async t => {
    const api = server.app.getHttpAdapter().getInstance();
    const relay = express()
      .use('/h/home', (request, response) => api(request, response))
      .listen(0, '127.0.0.1');
    t.after(() => relay.close().closeAllConnections());
    await once(relay, 'listening');
    const base = `http://127.0.0.1:${relay.address().port}/h/home`;
    const address = `${base}/stream/${await cinema.idOf('Plain')}?quality=480p`;
    const hls = await openHls(address, { headers: owner.headers });
    assert.ok((await hls.segment(0)).length > 0);
  });

  it('works with a slash after the id', async () => {
    const address = `stream/${await cinema.idOf('Plain')}/?quality=480p`;
    const response = await get(address, owner.headers);
    assert.match(await response.text(), /^#EXTM3U/);
  });

  it('refuses a quality that does not exist', async () => {
    await owner
      .get(`/stream/${await cinema.idOf('Plain')}?quality=8k`)
      .expect(400);
  });
});

describe('a signed address', () => {
  it('plays with no headers, on a page of any origin', async () => {
    const response = await get((await cinema.play('Plain')).url);
    assert.equal(response.headers.get('Access-Control-Allow-Origin'), '*');
    assert.deepEqual(await bytesOf(response), await plainFile());
  });

  it('is void once its device signs out', async () => {
    const phone = await server.addViewer();
    const { hls } = await cinema.play('Efficient', {}, phone);
    await phone.delete('/pair');
    await assert.rejects(hls.segment(0), /403/);
  });

  it('is not given for an item that the profile may not see', async () => {
    const child = await server.addViewer({ name: 'Child', ageLimit: 7 });
    assert.equal((await cinema.ask('Plain', {}, child)).status, 404);
  });

  it('has no segment past the end', async () => {
    const { hls } = await cinema.play('Efficient');
    assert.equal(
      (await fetch(new URL('999.ts', hls.segments[0].url))).status,
      404,
    );
  });

  it('sends a long playlist compressed', async () => {
    const { url } = await cinema.play('Marathon');
    const response = await get(url.replace('master.m3u8', 'media.m3u8'));
    const playlist = await response.text();
    assert.ok(response.headers.get('Content-Length') < playlist.length / 5);
  });

  it("offers subtitles to the system's player, on the video's timestamps", async () => {
    const { url, hls } = await cinema.play('Efficient', { device: IPHONE });
    const [, address] = hls.master.match(/NAME="English".*URI="(.*)"/);
    const rendition = await openHls(new URL(address, cinema.addressOf(url)));
    assert.match(
      String(await rendition.segment(0)),
      /MPEGTS:900000,LOCAL:00:00:00.000.*00:04.000 --> .*Lights!/s,
    );
  });
});

describe('a throughput sample', () => {
  it('is as long as asked, and cannot be compressed on the way', async () => {
    const sample = await bytesOf(
      await get('throughput?bytes=50000', owner.headers),
    );
    assert.equal(sample.length, 50_000);
    assert.ok(gzipSync(sample).length >= sample.length);
  });
});

describe('an HDR film', () => {
  it('is marked as one once it has been probed', async () => {
    const isHdr = async title =>
      (await owner.get(`/items/${await cinema.idOf(title)}`)).body.hdr;
    assert.deepEqual(
      [await isHdr('Bright'), await isHdr('Plain')],
      [true, false],
    );
  });
});

describe('the list of who is playing', () => {
  const playsOf = async name =>
    (await server.app.get(NowPlayingService).list())
      .filter(play => play.profileName === name)
      .map(({ title, method, quality }) => [title, method, quality]);

  it('says what each viewer plays, and how', async () => {
    await cinema.play('Efficient', {}, await server.addViewer({ name: 'Ida' }));
    assert.deepEqual(await playsOf('Ida'), [
      ['Efficient', 'transcode', '480p'],
    ]);
  });

  it('drops a viewer who stops', async () => {
    const phone = await server.addViewer({ name: 'Jon' });
    const { sessionId } = await cinema.play('Plain', {}, phone);
    await phone.delete(`/playback/sessions/${sessionId}`).expect(204);
    assert.deepEqual(await playsOf('Jon'), []);
  });

  it('drops a viewer who vanishes', async () => {
    await cinema.play('Plain', {}, await server.addViewer({ name: 'Kit' }));
    server.clock.advance(5 * 60_000);
    assert.deepEqual(await playsOf('Kit'), []);
  });
});
