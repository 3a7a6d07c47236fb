import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { shootChart } from '../../server/test/studio/support/cards';
import { assertShowsChart } from '../../server/test/studio/support/chart';
import { addSource, untilEnriched } from '../../server/test/support/library';
import { scratchFolder } from '../../server/test/support/scratch';
import { openDetail, openSegment, tab } from './support/app';
import { pause, pressPlay } from './support/player';
import { startStage } from './support/stage';

let stage;

const switchTo = edition =>
  stage.server.owner.patch('/server', { edition }).expect(200);

before(async () => {
  const root = scratchFolder();
  await shootChart(path.join(root, 'A001_C001'), {
    frames: 100,
    frameRate: 4,
    timecode: '14:30:00:00',
  });
  stage = await startStage();
  await switchTo('studio');
  await addSource(stage.server.owner, 'studio', root);
  await untilEnriched(stage.server.owner);
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

async function countStudioSegments() {
  const page = await stage.openApp();
  await openSegment(page, 'Movies');
  return tab(page, 'Studio').count();
}

async function pictureInPlayer(page) {
  const address = await page.locator('video').evaluate(video => {
    const canvas = video.ownerDocument.createElement('canvas');
    canvas.getContext('2d').drawImage(video, 0, 0, canvas.width, canvas.height);
    return canvas.toDataURL();
  });
  return Buffer.from(address.split(',')[1], 'base64');
}

test('Acceptance check 12: a standard server shows no Studio segment, and a Studio one does', async () => {
  await switchTo('standard');
  const onStandard = await countStudioSegments();
  await switchTo('studio');
  assert.deepEqual([onStandard, await countStudioSegments()], [0, 1]);
});

test('a CinemaDNG colour chart plays on the phone with its colours where they should be', async () => {
  const page = await stage.openApp();
  await openDetail(page, 'A001_C001', 'Studio');
  await pressPlay(page, 'Play');
  await pause(page);
  await assertShowsChart(await pictureInPlayer(page));
});

test("the filmstrip plays from a frame, under the camera's timecode", async () => {
  const page = await stage.openApp();
  await openDetail(page, 'A001_C001', 'Studio');
  const startSec = await pressPlay(page, 'Play from 14:30:12:02');
  await pause(page);
  assert.ok(startSec >= 12);
  await page.getByLabel(/^Timecode 14:30:[12]\d:0\d$/).waitFor();
});
