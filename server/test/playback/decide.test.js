import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { playbackRequest } from '../../../contract/playback';
import { decide } from '../../src/playback/decide';
import { IPHONE } from '../streaming/support/cinema';

const VIDEO = {
  codec: 'h264',
  width: 1920,
  height: 1080,
  rotation: 0,
  hasSquarePixels: true,
  pixelFormat: 'yuv420p',
  bitDepth: 8,
  startSec: 0,
};
const AUDIO = { codec: 'aac', channels: 2, startSec: 0 };
const HDR_HEVC = { codec: 'hevc', bitDepth: 10, hdr: 'hdr10' };

/** A 1080p MP4 of H.264 and AAC at 10 Mbit/s, but for what is given. */
function versionWith({
  container = 'mp4',
  video,
  audio = [{}],
  bitrate = 10e6,
}) {
  const probe = {
    container,
    video: { ...VIDEO, ...video },
    audio: audio.map((track, no) => ({ ...AUDIO, index: no + 1, ...track })),
  };
  return { durationSec: 8, files: [{ size: bitrate, durationSec: 8, probe }] };
}

const decideFor = (file, request, options) =>
  decide(
    versionWith(file),
    playbackRequest.parse({ device: IPHONE, ...request }),
    options,
  );

describe('the way that a file is played', () => {
  const UNTOUCHED = null;
  const CASES = {
    'an ordinary MP4': [{}, 'direct', UNTOUCHED],
    'HDR HEVC in Matroska': [
      { container: 'mkv', video: HDR_HEVC },
      'copy',
      UNTOUCHED,
    ],
    'HEVC tagged hev1': [
      { video: { codec: 'hevc', codecTag: 'hev1' } },
      'copy',
      UNTOUCHED,
    ],
    'a default track that is not the first': [
      { audio: [{}, { isDefault: true }] },
      'copy',
      UNTOUCHED,
    ],
    'DTS sound': [{ audio: [{ codec: 'dts' }] }, 'copy', /DTS sound/],
    'an unknown codec': [
      { video: { codec: 'vc1' } },
      'transcode',
      /VC-1 video/,
    ],
    '10-bit H.264': [{ video: { bitDepth: 10 } }, 'transcode', /10-bit H\.264/],
    '4:2:2 colour': [
      { video: { pixelFormat: 'yuv422p' } },
      'transcode',
      /colour/,
    ],
    'interlaced video': [
      { video: { isInterlaced: true } },
      'transcode',
      /interlaced/,
    ],
  };
  for (const [what, [file, method, reason]] of Object.entries(CASES)) {
    it(`is "${method}" for ${what} on an iPhone`, () => {
      const { plan, originalBlockedBy } = decideFor(file);
      assert.equal(plan.method, method);
      assert.match(originalBlockedBy ?? '', reason ?? /^$/);
    });
  }

  it('is H.264 and AAC for a client that says nothing of itself', () => {
    const { plan } = decideFor(
      { video: { codec: 'hevc' } },
      { device: undefined },
    );
    assert.equal(plan.method, 'transcode');
  });

  it("is converted where the picture is over the decoder's size", () => {
    const device = { video: [{ codec: 'h264', maxHeight: 720 }] };
    assert.match(decideFor({}, { device }).originalBlockedBy, /at 1080p/);
  });

  it('is converted where there is no index to cut it by', () => {
    const { plan } = decideFor({ container: 'ts' }, {}, { hasIndex: false });
    assert.equal(plan.method, 'transcode');
  });

  it('is the HDR10 layer alone for two-layer Dolby Vision', () => {
    const dolbyVision = { profile: 7, hasFallback: true };
    const { plan } = decideFor({ video: { ...HDR_HEVC, dolbyVision } });
    assert.deepEqual([plan.method, plan.keepsDolbyVision], ['copy', false]);
  });

  it('is the best rung where Original is asked for and not possible', () => {
    const { plan } = decideFor(
      { video: { codec: 'vc1' } },
      { quality: 'original' },
    );
    assert.equal(plan.quality, '1080p');
  });

  it('is left as it is where it is already within the rung', () => {
    const { plan } = decideFor({ bitrate: 3e6 }, { quality: '1080p' });
    assert.equal(plan.method, 'direct');
  });

  it('is tone-mapped at a rung, however small', () => {
    const { plan } = decideFor(
      { bitrate: 3e6, video: HDR_HEVC },
      { quality: '1080p' },
    );
    assert.equal(plan.method, 'transcode');
  });

  it('is mixed down at a rung, however small', () => {
    const file = { bitrate: 3e6, audio: [{ channels: 6 }] };
    const { plan } = decideFor(file, { quality: '1080p' });
    assert.deepEqual([plan.method, plan.copiesAudio], ['copy', false]);
  });
});

describe('the rungs on offer', () => {
  it("start with the source's own video", () => {
    assert.deepEqual(decideFor({}).rungs, [
      { quality: 'original', bitrate: 10e6, height: 1080 },
      { quality: '1080p', bitrate: 8e6, height: 1080 },
      { quality: '720p', bitrate: 4e6, height: 720 },
      { quality: '480p', bitrate: 1.5e6, height: 480 },
    ]);
  });

  it('leave out those above the source, and the nearest stands in', () => {
    const file = { video: { width: 1280, height: 536 } };
    const { rungs, plan } = decideFor(file, { quality: '1080p' });
    assert.deepEqual(
      rungs.map(rung => rung.quality),
      ['original', '720p', '480p'],
    );
    assert.equal(plan.quality, '720p');
  });
});
