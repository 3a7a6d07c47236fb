import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { makeMedia } from '../support/media';
import { CONVERTING, COPYING, IPHONE, startCinema } from './support/cinema';
import { assertNear, coloursOf, tracksOf } from './support/measure';
import {
  BRICK,
  h264,
  hdrBrick,
  hdrGreen,
  markAsDolbyVision,
  turnClockwise,
} from './support/sources';

const lavfi = (graph, options) => file =>
  makeMedia(file, `-f lavfi -i ${graph}`, options);

const dolbyVision = profile => async file =>
  markAsDolbyVision(await hdrBrick('smpte2084')(file), profile);

const whiteOnTheLeft = lavfi(
  'color=black:s=1280x720:r=5:d=1,drawbox=w=640:c=white:t=fill',
  h264(5),
);

const FILES = {
  'Upright.mp4': async file => turnClockwise(await whiteOnTheLeft(file)),
  'Widescreen.mkv': lavfi(
    'testsrc2=s=720x576:r=25:d=1',
    '-c:v mpeg2video -aspect 16:9',
  ),
  'Odd.mkv': lavfi('testsrc=s=321x181:r=10:d=1', '-c:v ffv1'),
  'Combed.mkv': lavfi(
    // The picture flickers between its fields.
    "color=s=160x96:r=50:d=1,geq='16+100*mod(N,3)':128:128,interlace=lowpass=0",
    `${h264(25)} -flags +ildct`,
  ),
  'Static.mkv': lavfi(
    'color=gray:s=854x480:r=12:d=8,noise=alls=60:allf=t',
    '-c:v libx264 -preset ultrafast',
  ),
  'Broadcast.mkv': hdrBrick('arib-std-b67'),
  'Bright.mkv': hdrBrick('smpte2084'),
  'Meadow.mkv': hdrGreen,
  'Layered.mp4': dolbyVision(8),
  'Pure.mp4': dolbyVision(5),
};

describe('the picture that a viewer is sent', () => {
  let cinema;
  before(async () => (cinema = await startCinema(FILES, { enriches: false })));
  after(() => cinema.server.stop());

  const save = async (title, request) =>
    (await cinema.play(title, request)).hls.save();
  const videoOf = async (title, request) =>
    (await tracksOf(await save(title, request))).video;
  const at = quality => ({ ...CONVERTING, quality });
  const dolbyRecordOf = video =>
    video.side_data_list?.find(entry => entry.dv_profile);

  it('is upright at every quality, which counts its short side', async () => {
    const sizes = [];
    for (const quality of ['1080p', '720p', '480p']) {
      const { width, height } = await videoOf('Upright', at(quality));
      sizes.push(`${width}x${height}`);
    }
    assert.deepEqual(sizes, ['720x1280', '720x1280', '480x854']);
  });

  it('is turned once, the right way, even where it could be copied', async () => {
    const saved = await save('Upright', COPYING);
    const [[top], [bottom]] = await coloursOf(saved, { rows: 2 });
    assert.ok(top > 200 && bottom < 50);
  });

  it("has a DVD's intended shape, in square pixels", async () => {
    for (const quality of ['720p', '480p']) {
      const video = await videoOf('Widescreen', at(quality));
      assertNear(video.width / video.height, 16 / 9, 0.01);
      assert.equal(video.sample_aspect_ratio, '1:1');
    }
  });

  it('is never larger than its source, which may have odd sides', async () => {
    const { width, height } = await videoOf('Odd', at('1080p'));
    assert.deepEqual([width, height], [320, 180]);
  });

  it('has no combing where the source is interlaced', async () => {
    const lines = await coloursOf(await save('Combed', COPYING), { rows: 96 });
    assertNear(lines[40][0], lines[41][0], 30);
  });

  it("holds to its rung's bitrate however busy it is", async () => {
    const { size } = await fs.stat(await save('Static', at('480p')));
    const bitrate = (8 * size) / 8;
    assert.ok(bitrate > 0.8e6 && bitrate <= 1.5e6, `${bitrate} bit/s`);
  });

  for (const [title, range] of [
    ['Broadcast', 'HLG'],
    ['Bright', 'HDR10'],
  ]) {
    it(`keeps its colours when ${range} goes to an ordinary screen`, async () => {
      const saved = await save(title, { device: { ...IPHONE, hdr: [] } });
      const [colour] = await coloursOf(saved);
      colour.forEach((level, channel) => assertNear(level, BRICK[channel], 12));
      assert.equal((await tracksOf(saved)).video.color_transfer, 'bt709');
    });
  }

  it('has no tint in a vivid colour that was HDR', async () => {
    const [[red, green, blue]] = await coloursOf(await save('Meadow'));
    assert.ok(green > 170 && red < 30 && blue < 30, `${[red, green, blue]}`);
  });

  it('is still HDR when copied for an iPhone, under the tag that it needs', async () => {
    const { hls } = await cinema.play('Bright', { device: IPHONE });
    const { video } = await tracksOf(await hls.save());
    assert.equal(video.codec_tag_string, 'hvc1');
    assert.equal(video.color_transfer, 'smpte2084');
    assert.match(hls.master, /CODECS="hvc1\.2\.4\.L\d+\.B0".*VIDEO-RANGE=PQ/);
  });

  it('is Dolby Vision on a device that shows it', async () => {
    const video = await videoOf('Pure', COPYING);
    assert.equal(video.codec_tag_string, 'dvh1');
    assert.equal(dolbyRecordOf(video).dv_profile, 5);
  });

  it("is Dolby Vision's HDR10 layer on a device that does not", async () => {
    const video = await videoOf('Layered', {
      device: { ...IPHONE, hdr: ['hdr10'] },
    });
    assert.equal(video.color_transfer, 'smpte2084');
    assert.equal(dolbyRecordOf(video), undefined);
  });

  it('is refused with the reason where there is no such layer', async () => {
    const { status, body } = await cinema.ask('Pure', {
      device: { ...IPHONE, hdr: ['hdr10'] },
    });
    assert.equal(status, 422);
    assert.match(body.message, /Dolby Vision.*wrong colours/);
  });
});
