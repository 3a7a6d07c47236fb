import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import sharp from 'sharp';
import { inspect, makeMedia, writeFile } from '../support/media';
import { needs, whyAbsent } from '../support/programs';
import { chartFrame, framePath, shootChart } from './support/cards';
import { assertShowsChart, chartOfSize, frameOf } from './support/chart';
import { openStudio } from './support/studio';

const NEEDS_LIBRAW = needs('LibRaw');

const DECODERS = [
  ['LibRaw', {}, NEEDS_LIBRAW],
  ['ffmpeg alone', { libRawProgram: 'no-such-program' }, {}],
];

// Without it the server uses ffmpeg, and the LibRaw tests would pass unearned.
it('has LibRaw to test with', NEEDS_LIBRAW, () =>
  assert.equal(whyAbsent('LibRaw'), null),
);

for (const [decoder, settings, options] of DECODERS) {
  describe(`CinemaDNG, developed with ${decoder}`, options, () => {
    let studio;
    before(async () => {
      studio = await openStudio({ enriches: false, ...settings });
    });
    after(() => studio.server.stop());

    const streamsOf = async clip =>
      (await inspect(await studio.play(clip))).streams;

    it('plays a colour chart shot in tungsten light with its colours where they should be', async () => {
      const [clip] = await studio.copyCard(at => shootChart(at('A001_C001')));
      await assertShowsChart(await frameOf(await studio.play(clip)));
    });

    it('shows the same colours on its tile', async () => {
      const [clip] = await studio.copyCard(at => shootChart(at('A001_C002')));
      await assertShowsChart(await studio.pictureAt(clip.artworkUrl));
    });

    it('gives back the exposure that the camera kept for highlights', async () => {
      const [clip] = await studio.copyCard(at =>
        shootChart(at('A001_C003'), { stopsUnder: 2 }),
      );
      await assertShowsChart(await frameOf(await studio.play(clip)));
    });

    it('gives its tile the same exposure', async () => {
      const [clip] = await studio.copyCard(at =>
        shootChart(at('A001_C009'), { stopsUnder: 2 }),
      );
      await assertShowsChart(await studio.pictureAt(clip.artworkUrl));
    });

    async function largeClip(name, shot) {
      const frame = chartFrame(shot, await chartOfSize(1600, 900));
      const [clip] = await studio.copyCard(at =>
        Promise.all(
          [0, 1].map(no => writeFile(framePath(at(name), no), frame)),
        ),
      );
      return clip;
    }

    it('fills the tile of a clip that was shot upright', async () => {
      const { artworkUrl } = await largeClip('A001_C011', { orientation: 6 });
      const picture = await studio.pictureAt(`${artworkUrl}?width=780`);
      const { width, height } = await sharp(picture).metadata();
      assert.deepEqual([width, height], [780, 1387]);
    });

    it('fills a wide picture, though a tile needs only half of the frame', async () => {
      const { artworkUrl } = await largeClip('A001_C010');
      for (const width of [780, 1280]) {
        const picture = await studio.pictureAt(`${artworkUrl}?width=${width}`);
        assert.equal((await sharp(picture).metadata()).width, width);
        await assertShowsChart(picture);
      }
    });

    it('plays every frame at its own rate, with its sound', async () => {
      const [clip] = await studio.copyCard(async at => {
        await shootChart(at('A001_C004'), {
          frames: 60,
          frameRate: 24000 / 1001,
        });
        await makeMedia(at('A001_C004/A001_C004.wav'), '-f lavfi -i sine=d=3');
      });
      const [video, audio] = await streamsOf(clip);
      assert.deepEqual(
        [video.nb_frames, video.r_frame_rate],
        ['60', '24000/1001'],
      );
      assert.ok(Math.abs(audio.duration - video.duration) < 0.05);
    });

    it('holds the picture over dropped frames', async () => {
      const [clip] = await studio.copyCard(async at => {
        await shootChart(at('A001_C005'));
        await fs.rm(framePath(at('A001_C005'), 5));
      });
      assert.equal((await streamsOf(clip))[0].nb_frames, '12');
    });

    it('plays a take whose last frame was cut off by a flat battery', async () => {
      const [clip] = await studio.copyCard(async at => {
        await shootChart(at('A001_C006'), { frames: 25 });
        await fs.truncate(framePath(at('A001_C006'), 24), 500);
      });
      assert.equal((await streamsOf(clip))[0].nb_frames, '25');
    });

    it('plays in silence where the sound is damaged', async () => {
      const [clip] = await studio.copyCard(async at => {
        await shootChart(at('A001_C007'));
        await writeFile(at('A001_C007/A001_C007.wav'), 'not sound');
      });
      assert.equal((await streamsOf(clip)).length, 1);
    });

    it('says so when the frames are damaged', async () => {
      const [clip] = await studio.copyCard(async at => {
        await shootChart(at('A001_C008'), { frames: 48 });
        for (let frameNo = 24; frameNo < 48; frameNo += 1) {
          await writeFile(framePath(at('A001_C008'), frameNo), 'not a frame');
        }
      });
      const { state, reason } = await studio.develop(clip);
      assert.equal(state, 'failed');
      assert.match(reason, /frames are damaged/);
    });
  });
}
