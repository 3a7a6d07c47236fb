import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { FfmpegService } from '../../src/ffmpeg/ffmpeg.service';
import { compareEpisodes } from '../../src/intros/compareEpisodes';
import { SoundprinterService } from '../../src/intros/soundprinter.service';
import { makeMedia } from '../support/media';
import { scratchFolder } from '../support/scratch';

const locations = { of: () => ({ ffmpegInput: file => `file:${file}` }) };

/** The soundprint of an episode whose last 20 s are the same as every other's. */
async function soundprintWithCreditsAt(startSec) {
  const file = await makeMedia(
    path.join(scratchFolder(), 'episode.wav'),
    `-f lavfi -i anoisesrc=r=8000:d=${startSec}:seed=${startSec}`,
    '-f lavfi -i anoisesrc=r=8000:d=20:seed=1',
    '-filter_complex concat=v=0:a=1',
  );
  const durationSec = startSec + 20;
  const probe = { audio: [{ index: 0 }] };
  return new SoundprinterService(locations, new FfmpegService()).soundprintOf({
    durationSec,
    files: [{ path: file, offsetSec: 0, durationSec, probe }],
  });
}

test("a long episode's credits are placed on its whole clock", async () => {
  const episodes = await Promise.all([400, 431].map(soundprintWithCreditsAt));

  const sides = await compareEpisodes(...episodes);

  assert.deepEqual(
    sides.map(({ credits }) => Math.round(credits.startSec)),
    [400, 431],
  );
});
