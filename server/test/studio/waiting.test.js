import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DecodersService } from '../../src/studio/developing/decoders.service';
import { starveBackgroundRuns } from '../support/busyProcessor';
import { waitFor } from '../support/waitFor';
import { shootChart } from './support/cards';
import { openStudio } from './support/studio';

/** Three clips on a busy computer, where the background has begun on the first. */
async function openBusyStudio(t) {
  const studio = await openStudio();
  t.after(() => studio.server.stop());
  const decoders = studio.server.app.get(DecodersService);
  const countStarving = starveBackgroundRuns(t, decoders, 'runLibRaw');
  const clips = await studio.copyCard(async at => {
    for (const name of ['A001_C001', 'A001_C002', 'A001_C003']) {
      await shootChart(at(name));
    }
  });
  await waitFor(() => countStarving() === 1);
  return { ...studio, clips, countStarving };
}

async function assertPlays(owner, clip) {
  const { body } = await owner.post(`/playback/${clip.id}`, {});
  assert.equal(body.method, 'direct', body.message);
}

test('Play takes over a clip that is starving in the background', async t => {
  const { owner, clips } = await openBusyStudio(t);
  await assertPlays(owner, clips[0]);
});

test('Play does not wait behind other clips that are starving', async t => {
  const { owner, clips, countStarving, detailsOf } = await openBusyStudio(t);
  await owner.post(`/clips/${clips[1].id}/proxy`).expect(204);
  await waitFor(() => countStarving() === 2);
  await owner.post(`/clips/${clips[2].id}/proxy`).expect(204);
  await waitFor(async () => (await detailsOf(clips[2])).state === 'developing');

  await assertPlays(owner, clips[2]);
});
