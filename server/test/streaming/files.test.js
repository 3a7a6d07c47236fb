import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { rescan, untilEnriched } from '../support/library';
import { makeClip, makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { waitFor } from '../support/waitFor';
import { CONVERTING, COPYING, startCinema } from './support/cinema';
import {
  assertNear,
  coloursOf,
  lightsUpAtSec,
  seamsIn,
  soundsAtSec,
  tracksOf,
} from './support/measure';
import { clapper, h264 } from './support/sources';

const half = cueSec =>
  clapper(`${h264(25)} -c:a flac`, { videoSec: 3.4, cueSec });

/** A recording that goes from small and stereo to larger and surround at 12 s. */
async function makeChangingBroadcast(file) {
  const piece = async (size, channels, fromSec, lengthSec) =>
    fs.readFile(
      await makeMedia(
        path.join(scratchFolder(), 'piece.ts'),
        `-f lavfi -i testsrc2=s=${size}:r=25 -f lavfi -i sine=r=48000 -t ${lengthSec}`,
        `${h264(25)} -c:a ac3 -ac ${channels} -output_ts_offset ${fromSec}`,
      ),
    );
  const pieces = [
    await piece('160x90', 2, 10, 12),
    await piece('320x180', 6, 22, 4),
  ];
  await writeFile(file, Buffer.concat(pieces));
}

const FILES = {
  'Epic (1962) cd1.mkv': half(9),
  'Epic (1962) cd2.mkv': half(1),
  'Changing.ts': makeChangingBroadcast,
  'Open.mkv': file =>
    makeMedia(
      file,
      '-f lavfi -i testsrc2=s=160x90:d=5',
      h264(35),
      '-x264-params open-gop=1',
    ),
  'Unclosed.mkv': clapper(`${h264(25)} -c:a aac -live 1`),
  'Halved.mkv': file => makeClip(file, { durationSec: 30 }),
  'Garbled.mkv': file => makeClip(file, { durationSec: 2 }),
  'Vanished.mkv': file => makeClip(file, { durationSec: 3 }),
  'Replaced.mkv': clapper(`${h264(25)} -c:a aac`),
};

describe('awkward files', () => {
  let cinema;
  before(async () => {
    cinema = await startCinema(FILES);
    await untilEnriched(cinema.server.owner);
  });
  after(() => cinema.server.stop());

  const pathOf = name => path.join(cinema.folder, name);

  for (const [how, request] of Object.entries({
    converted: CONVERTING,
    copied: COPYING,
  })) {
    it(`a film in two parts is ${how} onto one timeline`, async () => {
      const { hls, durationSec } = await cinema.play('Epic', request);
      const saved = await hls.save();
      const { video, audio } = await tracksOf(saved);
      assertNear(durationSec, 6.8, 0.01);
      assert.deepEqual([...seamsIn(video), ...seamsIn(audio)], []);
      assertNear(await lightsUpAtSec(saved), 4.4, 0.02);
      assertNear(await soundsAtSec(saved), 4.4, 0.02);
    });
  }

  it('a broadcast plays through a change of size and channels', async () => {
    const { hls } = await cinema.play('Changing', CONVERTING);
    const { video, audio } = await tracksOf(await hls.save());
    assertNear(video.times.length / 25, 16, 0.3);
    assertNear((audio.times.length * 1024) / 48_000, 16, 0.3);
  });

  it('H.264 with open GOPs is converted, so that seeking it works', async () => {
    assert.equal((await cinema.play('Open', COPYING)).method, 'transcode');
  });

  it('a recording with no index or stated length is converted whole', async () => {
    const { method, hls } = await cinema.play('Unclosed', COPYING);
    const { video } = await tracksOf(await hls.save());
    assert.equal(method, 'transcode');
    assertNear(video.times.at(-1), 6, 0.2);
  });

  it('a file that breaks off plays up to there, and then says why', async () => {
    const { hls, sessionId } = await cinema.play('Halved', CONVERTING);
    const { size } = await fs.stat(pathOf('Halved.mkv'));
    await fs.truncate(pathOf('Halved.mkv'), Math.round(size / 2));
    await hls.segment(5);
    await assert.rejects(hls.segment(28), /422.*damaged or incomplete/);
    const { body } = await cinema.server.owner.get(
      `/playback/sessions/${sessionId}`,
    );
    assert.match(body.problem, /damaged or incomplete/);
  });

  it('a file that is not video at all gets a plain message', async () => {
    await writeFile(pathOf('Garbled.mkv'), 'Not a film.');
    const playing = cinema.play('Garbled').then(({ hls }) => hls.segment(0));
    await assert.rejects(playing, /422.*damaged or incomplete/);
  });

  it('a file that has gone is called missing', async () => {
    const id = await cinema.idOf('Vanished');
    await fs.rm(pathOf('Vanished.mkv'));
    const { body } = await cinema.server.owner
      .post(`/playback/${id}`)
      .expect(404);
    assert.match(body.message, /file is missing/);
  });

  it('a file that was replaced is never played from its old segments', async () => {
    await (await cinema.play('Replaced', CONVERTING)).hls.save();
    await half(0)(pathOf('Replaced.mkv'));
    await rescan(cinema.server.owner);
    const { hls } = await waitFor(async () => {
      const playback = await cinema.play('Replaced', CONVERTING);
      return playback.durationSec < 4 && playback;
    });
    const [[red]] = await coloursOf(await hls.save([0]));
    assert.ok(red > 200);
  });
});
