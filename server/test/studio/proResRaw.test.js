import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, before, test } from 'node:test';
import { assertShowsChart, frameOf } from './support/chart';
import { recordRawChart } from './support/proResRaw';
import { openStudio } from './support/studio';

const canDecode = execFileSync('ffmpeg', ['-v', 'error', '-decoders']).includes(
  'prores_raw',
);
const WITH_DECODER = { skip: !canDecode && 'ProRes RAW needs ffmpeg 8' };
const WITHOUT_DECODER = { skip: canDecode && 'This ffmpeg decodes ProRes RAW' };

let studio;
let clip;

before(async () => {
  studio = await openStudio();
  [clip] = await studio.copyCard(at => recordRawChart(at('S001_T001.MOV'), 50));
});
after(() => studio.server.stop());

test('ProRes RAW is listed with its white balance', () => {
  const { format, whiteBalance } = clip.cameraMeta;
  assert.deepEqual([format, whiteBalance], ['ProRes RAW', '4300 K']);
});

test(
  'a ProRes RAW colour chart plays with its colours where they should be',
  WITH_DECODER,
  async () => {
    await assertShowsChart(await frameOf(await studio.play(clip), 1.5));
  },
);

test(
  'an older ffmpeg is named as the reason that it does not play',
  WITHOUT_DECODER,
  async () => {
    assert.match((await studio.detailsOf(clip)).reason, /ffmpeg 8 or later/);
  },
);
