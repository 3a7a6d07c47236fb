import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, describe, it } from 'node:test';
import range from 'lodash/range';
import sum from 'lodash/sum';
import { FfmpegService } from '../../src/ffmpeg/ffmpeg.service';
import { NowPlayingService } from '../../src/playback/nowPlaying.service';
import { ViewingAidsService } from '../../src/playback/viewingAids.service';
import { StreamSessionsService } from '../../src/streaming/streamSessions.service';
import { untilEnriched } from '../support/library';
import { makeMedia } from '../support/media';
import { waitFor } from '../support/waitFor';
import { CONVERTING, COPYING, startCinema } from './support/cinema';
import { openHls } from './support/hls';
import { assertNear, tracksOf } from './support/measure';
import { h264 } from './support/sources';

const HOUR_MS = 3_600_000;
const CACHE_BYTES = 1_000_000;

const longClip = file =>
  makeMedia(file, '-f lavfi -i testsrc2=s=320x180:r=5:d=300', h264(10));

describe('a server with one encoder and a small cache', () => {
  let cinema;
  let server;
  let neighbour;

  before(async () => {
    cinema = await startCinema(
      { 'Long.mkv': longClip, 'Other.mkv': longClip },
      { maxEncoders: 1, segmentCacheBytes: CACHE_BYTES },
    );
    server = cinema.server;
    neighbour = await server.addViewer();
    await untilEnriched(server.owner);
  });
  afterEach(() => {
    const cleared = leaveForHours();
    server.app.get(StreamSessionsService).sweep();
    return cleared;
  });
  after(() => server.stop());

  const ffmpegCount = () => server.app.get(FfmpegService).runningCount;
  const stop = ({ sessionId }, phone = server.owner) =>
    phone.delete(`/playback/sessions/${sessionId}`).expect(204);

  async function prepare(title, phone = server.owner) {
    const { body } = await phone
      .post(`/playback/${await cinema.idOf(title)}/prepare`, CONVERTING)
      .expect(200);
    return body.stream;
  }

  async function cachedSizes() {
    const folder = path.join(server.settings.dataDir, 'segments');
    const names = await fs.readdir(folder).catch(() => []);
    const stat = name => fs.stat(path.join(folder, name)).catch(() => null);
    return (await Promise.all(names.map(stat))).map(file => file?.size ?? 0);
  }

  async function leaveForHours() {
    server.clock.advance(2 * HOUR_MS);
    await waitFor(
      async () => ffmpegCount() + (await cachedSizes()).length === 0,
    );
  }

  async function untilResting({ sessionId }) {
    const { run } = server.app.get(StreamSessionsService).find(sessionId);
    await waitFor(() => run.next > run.lastWanted);
    return run;
  }

  it('lists the whole item before any of it is made', async () => {
    const { hls } = await cinema.play('Long', CONVERTING);
    assertNear(sum(hls.segments.map(one => one.lengthSec)), 300, 0.01);
    assert.match(hls.playlist, /#EXT-X-ENDLIST\n$/);
  });

  it('works only a little ahead of a viewer who has paused', async () => {
    await untilResting(await cinema.play('Long', CONVERTING));
    assert.equal((await cachedSizes()).length, 16);
    assert.equal(ffmpegCount(), 1);
  });

  it('keeps one encoder going for a viewer who plays on', async () => {
    const playback = await cinema.play('Long', CONVERTING);
    const run = await untilResting(playback);
    await playback.hls.save(range(25));
    assert.equal(await untilResting(playback), run);
  });

  it('goes straight to a far seek, without making what lies between', async () => {
    const { hls } = await cinema.play('Long', CONVERTING);
    const { video } = await tracksOf(await hls.save([hls.indexAt(251)]));
    assertNear(video.times[0], 251, 0.01);
    assert.ok((await cachedSizes()).length <= 32);
  });

  it('clears up after a viewer who vanishes, and plays on when they return', async () => {
    const { hls } = await cinema.play('Long', CONVERTING);
    await hls.segment(0);
    await leaveForHours();
    const { video } = await tracksOf(await hls.save([1]));
    assertNear(video.times[0], 1, 0.01);
  });

  it('ends the encoder of a viewer who vanished before the clock was set back', async () => {
    const run = await untilResting(await cinema.play('Long', CONVERTING));
    server.clock.advance(-30 * 24 * HOUR_MS);
    server.app.get(StreamSessionsService).sweep();
    server.clock.advance(30 * 24 * HOUR_MS);
    assert.equal(run.isRunning, false);
  });

  it('ends the encoder when its viewer says stop', async () => {
    const playback = await cinema.play('Long', CONVERTING);
    const run = await untilResting(playback);
    await stop(playback);
    assert.equal(run.isRunning, false);
    await waitFor(() => ffmpegCount() === 0);
  });

  it("lets nobody stop another device's playback", async () => {
    const playback = await cinema.play('Long', CONVERTING);
    const run = await untilResting(playback);
    await stop(playback, neighbour);
    assert.equal(run.isRunning, true);
  });

  it('keeps the cache within its size', async () => {
    const playback = await cinema.play('Long', CONVERTING);
    const saved = await playback.hls.save(range(150));
    await untilResting(playback);
    assert.ok((await fs.stat(saved)).size > 1.5 * CACHE_BYTES);
    assertNear(sum(await cachedSizes()), CACHE_BYTES, 0.1 * CACHE_BYTES);
  });

  it('serves every one of many segments that are asked for at once', async () => {
    const { hls } = await cinema.play('Long', CONVERTING);
    const segments = await Promise.all([200, 3, 120, 121, 60].map(hls.segment));
    assert.ok(segments.every(bytes => bytes.length > 0));
  });

  it('tells a second viewer that it is busy, until the first stops', async () => {
    const first = await cinema.play('Long', CONVERTING);
    const { status, body } = await cinema.ask('Other', CONVERTING, neighbour);
    assert.equal(status, 503);
    assert.match(body.message, /as much as it can for other viewers/);
    await stop(first);
    assert.equal(
      (await cinema.ask('Other', CONVERTING, neighbour)).status,
      200,
    );
  });

  it('still copies video for a second viewer', async () => {
    await cinema.play('Long', CONVERTING);
    const { hls } = await cinema.play('Other', COPYING, neighbour);
    assert.ok((await hls.segment(0)).length > 0);
  });

  it('lets a viewer move on to another item without saying stop', async () => {
    await cinema.play('Long', CONVERTING);
    assert.equal((await cinema.ask('Other', CONVERTING)).status, 200);
  });

  it('prepares the first seconds of an item, and then stops', async () => {
    await prepare('Long');
    await waitFor(
      async () => (await cachedSizes()).length > 0 && !ffmpegCount(),
    );
    assert.equal((await cachedSizes()).length, 5);
  });

  it('plays on past what it prepared, with no other call', async () => {
    const { url } = await prepare('Long');
    const hls = await openHls(cinema.addressOf(url));
    const { video } = await tracksOf(await hls.save(range(10)));
    assert.equal(video.times.length, 50);
  });

  it('does not list what is only prepared as playing', async () => {
    await prepare('Long');
    assert.deepEqual(await server.app.get(NowPlayingService).list(), []);
  });

  it('reads a prepared file for subtitles and previews only once it plays', async t => {
    const readying = t.mock.method(
      server.app.get(ViewingAidsService),
      'prepare',
    );
    const { url } = await prepare('Long');
    assert.equal(readying.mock.callCount(), 0);

    await openHls(cinema.addressOf(url));
    assert.equal(readying.mock.callCount(), 1);
  });

  it('offers no prepared stream when it has no encoder for it', async () => {
    await cinema.play('Long', CONVERTING);
    assert.equal(await prepare('Other', neighbour), null);
  });

  it('tells why a prepared play stops, where it has since become busy', async () => {
    const { url, sessionId } = await prepare('Long');
    await cinema.play('Other', CONVERTING, neighbour);
    const hls = await openHls(cinema.addressOf(url));
    await assert.rejects(hls.segment(10), /^Error: 503/);

    const { body } = await server.owner.get(`/playback/sessions/${sessionId}`);
    assert.match(body.problem, /as much as it can for other viewers/);
  });

  it("never prepares at a viewer's expense", async () => {
    const run = await untilResting(await cinema.play('Long', CONVERTING));
    await prepare('Other');
    assert.equal(run.isRunning, true);
    assert.equal(ffmpegCount(), 1);
  });

  it('gives up preparing for a viewer who needs the encoder', async () => {
    await prepare('Other', neighbour);
    assert.equal((await cinema.ask('Long', CONVERTING)).status, 200);
  });

  it('plays on from the same address after a restart', async () => {
    const { hls } = await cinema.play('Long', CONVERTING);
    await server.restart();
    const { video } = await tracksOf(await hls.save([40]));
    assertNear(video.times[0], 40, 0.01);
  });
});
