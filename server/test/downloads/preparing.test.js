import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { PreparedFilesService } from '../../src/downloads/preparing/preparedFiles.service';
import { NowPlayingService } from '../../src/playback/nowPlaying.service';
import { SegmentMakerService } from '../../src/streaming/segmentMaker.service';
import { assertNear, seamsIn, tracksOf } from '../streaming/support/measure';
import { clapper } from '../streaming/support/sources';
import { makeClip } from '../support/media';
import { waitFor } from '../support/waitFor';
import { startDepot } from './support';

const LONG_SEC = 25;
const WEEK_MS = 7 * 24 * 60 * 60_000;
const SMALL = { quality: '480p' };
const longAvi = clapper('-c:v mpeg4 -c:a pcm_s16le', {
  rate: 5,
  videoSec: LONG_SEC,
});
let depot;

before(async () => {
  const clips = ['Shared', 'Forgotten', 'Wiped', 'Roomless'].map(title => [
    `${title}.mkv`,
    makeClip,
  ]);
  const longOnes = ['Patient', 'Restarted', 'Cancelled'].map(title => [
    `${title}.avi`,
    longAvi,
  ]);
  depot = await startDepot(Object.fromEntries([...clips, ...longOnes]));
});
after(() => depot.server.stop());

/** Has a viewer's stream fall behind, and resolves once the download stands still for it. */
async function heldUp(t, title) {
  const { mock } = t.mock.method(
    depot.server.app.get(NowPlayingService),
    'list',
    async () => [{ isKeepingUp: false }],
  );
  await depot.ask(title, SMALL);
  await waitFor(() => mock.callCount() >= 2);
  const { body: offer } = await depot.ask(title, SMALL);
  return { offer, catchUp: () => mock.restore() };
}

const release = (phone, { preparedId }) =>
  phone.delete(`/downloads/prepared/${preparedId}`).expect(204);
const isKept = async ({ preparedId }) =>
  (await depot.preparedIds()).includes(preparedId);

test("preparing shows its progress, and waits while a viewer's stream is behind", async t => {
  const { offer, catchUp } = await heldUp(t, 'Patient');
  assert.equal(offer.state, 'preparing');
  assertNear(offer.preparedFraction, 0.4, 0.05);
  catchUp();
  assert.equal(
    (await depot.ready('Patient', SMALL)).preparedId,
    offer.preparedId,
  );
});

test('after a restart, preparing goes on from where it was, with no seam', async t => {
  await heldUp(t, 'Restarted');
  const { mock } = t.mock.method(SegmentMakerService.prototype, 'segments');
  await depot.server.restart();
  const { video, audio } = await tracksOf(
    await depot.save(await depot.ready('Restarted', SMALL)),
  );
  const [, firstSegment] = mock.calls[0].arguments;
  assert.equal(firstSegment, 10);
  assertNear(video.duration, LONG_SEC, 0.3);
  assert.deepEqual([...seamsIn(video), ...seamsIn(audio)], []);
});

test('deleting a download stops its preparing and leaves no file', async t => {
  const { offer } = await heldUp(t, 'Cancelled');
  await release(depot.server.owner, offer);
  assert.equal(await isKept(offer), false);
});

test('two phones share one file, which goes when both are done with it', async () => {
  const viewer = await depot.server.addViewer();
  const offer = await depot.ready('Shared', SMALL);
  assert.equal(
    (await depot.ask('Shared', SMALL, viewer)).body.etag,
    offer.etag,
  );
  await release(depot.server.owner, offer);
  assert.equal(await isKept(offer), true);
  await release(viewer, offer);
  assert.equal(await isKept(offer), false);
});

test('a file that nobody asks for in a week is removed', async () => {
  const offer = await depot.ready('Forgotten', SMALL);
  depot.server.clock.advance(WEEK_MS + 1000);
  await depot.server.app.get(PreparedFilesService).sweep();
  assert.equal(await isKept(offer), false);
});

test('a file that was wiped from the data folder is made again', async () => {
  await depot.ready('Wiped', SMALL);
  await fs.rm(path.join(depot.server.settings.dataDir, 'downloads'), {
    recursive: true,
  });
  const offer = await depot.ready('Wiped', SMALL);
  assert.equal((await depot.bytesOf(offer)).length, offer.bytesTotal);
});

test('a server with a full disk says so, and asking again retries', async t => {
  const { mock } = t.mock.method(fs, 'statfs', async () => ({
    bavail: 0,
    bsize: 4096,
  }));
  const refusal = await waitFor(async () => {
    const { body } = await depot.ask('Roomless', SMALL);
    return body.statusCode && body;
  });
  assert.match(refusal.message, /disk is too full/);
  mock.restore();
  assert.equal((await depot.ready('Roomless', SMALL)).state, 'ready');
});
