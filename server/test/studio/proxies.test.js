import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DeveloperService } from '../../src/studio/developing/developer.service';
import { NEEDS_RCLONE, serveWebdav } from '../locations/support/rclone';
import { untilEnriched } from '../support/library';
import { inspect } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { waitFor } from '../support/waitFor';
import { shootChart } from './support/cards';
import { assertShowsChart, frameOf } from './support/chart';
import { openStudio } from './support/studio';

let studio;
before(async () => {
  studio = await openStudio();
});
after(() => studio.server.stop());

/** A clip whose developing hangs halfway, until it is told to stop. */
async function copyClipThatStalls(t) {
  const { decoders } = studio.server.app.get(DeveloperService);
  const runLibRaw = decoders.runLibRaw.bind(decoders);
  // Each run of a stretch has a folder, and its frames arrive in any order.
  const folders = new Set();
  t.mock.method(decoders, 'runLibRaw', async (args, options) => {
    // A thumbnail is not told its priority, and a stretch always is.
    if ('isBackground' in options) {
      folders.add(options.cwd);
    }
    if (options.cwd === [...folders][1]) {
      await waitFor(() => options.signal.aborted);
    }
    return runLibRaw(args, options);
  });
  const [clip] = await studio.copyCard(at =>
    shootChart(at('A001_C001'), { frames: 48 }),
  );
  await waitFor(() => folders.size === 2);
  return { clip, countStretches: () => folders.size };
}

async function progressOf(clip) {
  const { state, fraction } = await studio.detailsOf(clip);
  return [state, fraction];
}

test('a proxy shows its progress, and is finished after a restart', async t => {
  const { clip } = await copyClipThatStalls(t);
  assert.deepEqual(await progressOf(clip), ['developing', 0.5]);
  await studio.server.restart();
  assert.equal((await studio.untilSettled(clip)).state, 'ready');
});

test('developing gives way to playback, and then goes on from where it was', async t => {
  const [other] = await studio.copyCard(at => shootChart(at('A001_C002')));
  await studio.untilSettled(other);
  const { clip, countStretches } = await copyClipThatStalls(t);

  await frameOf(await studio.play(other));
  await waitFor(async () => (await progressOf(clip))[0] !== 'developing');

  const { streams } = await inspect(await studio.play(clip));
  assert.deepEqual([streams[0].nb_frames, countStretches()], ['48', 3]);
});

test('Play develops a clip that is still waiting its turn', async () => {
  const [clip] = await studio.copyCard(at => shootChart(at('A001_C003')));
  const { body } = await studio.owner
    .post(`/playback/${clip.id}`, {})
    .expect(200);
  assert.equal(body.method, 'direct');
});

test('a RAW clip downloads as its proxy', async () => {
  const [clip] = await studio.copyCard(at => shootChart(at('A001_C004')));
  const { body } = await studio.owner.post(`/downloads/${clip.id}`, {
    quality: 'original',
  });
  assert.match(body.url, /\.mp4$/);
  await assertShowsChart(await frameOf(`${studio.server.url}/${body.url}`));
});

test(
  'a clip on WebDAV is fetched and developed only once someone asks',
  NEEDS_RCLONE,
  async t => {
    const root = scratchFolder();
    await shootChart(`${root}/Día 1/A001_C005`);
    const host = await serveWebdav(root);
    t.after(() => host.stop());
    await studio.server.restart();
    const { body } = await studio.owner
      .post('/sources', { type: 'studio', ...host.source })
      .expect(201);
    await untilEnriched(studio.owner);

    const [clip] = await studio.clipsOf(body);
    assert.deepEqual(await progressOf(clip), ['waiting', 0]);
    await assertShowsChart(await frameOf(await studio.play(clip)));
  },
);
