import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { TIMESTAMP_OFFSET_SEC } from '../../src/streaming/timeline';
import { inspect } from '../support/media';
import { CONVERTING, COPYING, startCinema } from './support/cinema';
import {
  assertNear,
  lightsUpAtSec,
  seamsIn,
  soundsAtSec,
  tracksOf,
} from './support/measure';
import { clapper, CUE_SEC, h264, hevc } from './support/sources';

const FILM_RATE = { rate: '24000/1001' };

const FILES = {
  'Film.mkv': clapper(`${h264(36)} -c:a ac3 -ac 6`, FILM_RATE),
  'Phone.mp4': clapper(`${h264(45)} -c:a aac`, { rate: '30000/1001' }),
  'Sparse.mkv': clapper(`${h264(250)} -c:a aac`),
  'Open.mkv': clapper(`${h264(35)} -x264-params open-gop=1 -c:a flac`),
  'Efficient.mkv': clapper(`${hevc(36)} -c:a ac3`, FILM_RATE),
  'Lossless.mkv': clapper(`${hevc(36)} -c:a flac`),
  'Old.avi': clapper('-c:v mpeg4 -g 40 -c:a libmp3lame'),
  'Broadcast.ts': clapper(`${h264(75)} -c:a mp2 -output_ts_offset 5000`),
  'Disc.mpg': clapper('-c:v mpeg2video -bf 2 -c:a mp2'),
  'Shifted.mkv': clapper(`${h264(40)} -c:a flac -output_ts_offset 20`),
  'Slides.mkv': clapper(`${h264(9)} -c:a aac`, { rate: 0.5 }),
  'Variable.mkv': clapper(
    `-vf select='lt(t,1)+gte(t,4)' -fps_mode vfr ${h264(250)} -c:a aac`,
  ),
  'Hushed.mkv': clapper(`${h264(50)} -c:a aac`, { videoSec: 10, audioSec: 5 }),
  'Frozen.mkv': clapper(`${h264(50)} -c:a aac`, { videoSec: 5, audioSec: 10 }),
  'Tube.webm': clapper('-c:v libvpx-vp9 -deadline realtime -g 40 -c:a libopus'),
  'Overture.mkv': clapper(
    `-vf trim=start=2 -fps_mode passthrough ${h264(40)} -c:a aac`,
  ),
  'Belated.mkv': clapper(`${h264(50)} -af atrim=start=2.5 -c:a flac`),
};

const CASES = [
  ['Film', 'transcode', 'a film with surround sound'],
  ['Phone', 'transcode', 'an MP4 at 29.97 frames a second'],
  ['Sparse', 'transcode', 'a file with one keyframe'],
  ['Efficient', 'transcode', 'HEVC with open GOPs'],
  ['Open', 'transcode', 'H.264 with open GOPs'],
  ['Old', 'transcode', 'an old AVI'],
  ['Broadcast', 'transcode', 'MPEG-TS that starts at 5,000 s'],
  ['Disc', 'transcode', 'an MPEG-2 program stream'],
  ['Shifted', 'transcode', 'Matroska that starts at 20 s'],
  ['Slides', 'transcode', 'a frame every two seconds'],
  ['Variable', 'transcode', 'a variable rate with a long still'],
  ['Hushed', 'transcode', 'sound that ends early'],
  ['Frozen', 'transcode', 'a picture that ends early'],
  ['Overture', 'transcode', 'a picture that begins late'],
  ['Belated', 'transcode', 'sound that begins late'],
  ['Film', 'copy', 'H.264 and Dolby Digital from Matroska'],
  ['Phone', 'copy', 'H.264 and AAC from MP4'],
  ['Shifted', 'copy', 'Matroska that starts at 20 s'],
  ['Efficient', 'copy', 'HEVC and Dolby Digital'],
  ['Lossless', 'copy', 'HEVC with converted sound'],
  ['Tube', 'copy', 'VP9 from WebM'],
];

describe('a viewer who seeks before every segment', () => {
  let cinema;
  before(async () => (cinema = await startCinema(FILES, { enriches: false })));
  after(() => cinema.server.stop());

  for (const [title, method, what] of CASES) {
    describe(`in a ${method} of ${what}`, () => {
      let playback;
      let saved;
      before(async () => {
        const request = method === 'copy' ? COPYING : CONVERTING;
        playback = await cinema.play(title, { ...request, startSec: 99 });
        assert.equal(playback.method, method);
        saved = await playback.hls.saveBackwards();
      });

      it('gets all of it, with no gap or overlap', async () => {
        const { video, audio } = await tracksOf(saved);
        for (const track of [video, audio]) {
          assert.deepEqual(seamsIn(track), [], track.codec_type);
          assertNear(track.times[0], 0, 0.1);
          assertNear(track.times.at(-1), playback.durationSec, 0.6);
        }
      });

      it('finds picture and sound in step with the clock', async () => {
        assertNear(await lightsUpAtSec(saved), CUE_SEC, 0.045);
        assertNear(await soundsAtSec(saved), CUE_SEC, 0.045);
      });
    });
  }

  for (const title of ['Film', 'Phone', 'Shifted']) {
    describe(`in the H.264 of ${title}, copied into fragmented MP4`, () => {
      let saved;
      let firstPicture;
      before(async () => {
        const request = { ...COPYING, prefersFmp4: true, startSec: 99 };
        const playback = await cinema.play(title, request);
        assert.equal(playback.segmentFormat, 'fmp4');
        saved = await playback.hls.saveBackwards();
        const { packets } = await inspect(saved, ['-show_packets']);
        firstPicture = packets.find(one => one.codec_type === 'video');
      });

      it('gets no gap or overlap', async () => {
        const { video, audio } = await tracksOf(saved);
        assert.deepEqual([...seamsIn(video), ...seamsIn(audio)], []);
      });

      it('has no hole to seek over at the start', () => {
        assertNear(firstPicture.dts_time - TIMESTAMP_OFFSET_SEC, 0, 0.01);
      });

      it('finds picture and sound in step with the clock', async () => {
        // ffmpeg reads signed offsets by showing every picture this much later.
        const lateSec = firstPicture.pts_time - firstPicture.dts_time;
        assertNear((await lightsUpAtSec(saved)) - lateSec, CUE_SEC, 0.045);
        assertNear(await soundsAtSec(saved), CUE_SEC, 0.045);
      });
    });
  }
});
