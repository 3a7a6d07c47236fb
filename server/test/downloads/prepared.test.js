import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { TIMESTAMP_OFFSET_SEC } from '../../src/streaming/timeline';
import { IPHONE } from '../streaming/support/cinema';
import {
  assertNear,
  lightsUpAtSec,
  loudnessDb,
  seamsIn,
  soundsAtSec,
  tracksOf,
} from '../streaming/support/measure';
import {
  clapper,
  CLIP_SEC,
  CUE_SEC,
  h264,
  hevc,
  markAsDolbyVision,
} from '../streaming/support/sources';
import { addSource, findItem } from '../support/library';
import { inspect, makeMedia, makeTrack } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startDepot } from './support';

const ORIGINAL = { quality: 'original', device: IPHONE };
let depot;

before(async () => {
  depot = await startDepot({
    'Boxed.mkv': clapper(`${h264(25)} -c:a libvorbis`),
    'Modern.mkv': clapper(`${hevc(25)} -c:a ac3`),
    'Vintage.avi': clapper('-c:v mpeg4 -c:a pcm_s16le'),
    'Epic - part1.mp4': clapper(`${h264(25)} -c:a aac`),
    'Epic - part2.mp4': clapper(`${h264(25)} -c:a aac`),
    'Dolby.mp4': async file =>
      markAsDolbyVision(await clapper(`${hevc(25)} -c:a aac`)(file), 5),
    'Dubbed.mp4': file =>
      makeMedia(
        file,
        '-f lavfi -i testsrc2=s=160x90:r=10:d=2 -f lavfi -i anullsrc=d=2 -f lavfi -i sine=d=2',
        `-map 0 -map 1 -map 2 ${h264(10)} -c:a aac`,
      ),
    'Polyglot.mkv': file =>
      makeMedia(
        file,
        '-f lavfi -i testsrc2=s=320x180:r=10:d=4 -f lavfi -i anoisesrc=d=4',
        `-map 0 -map 1 -map 1 -map 1 ${h264(10)} -c:a ac3 -b:a 448k`,
      ),
    'Wide.mp4': file =>
      makeMedia(file, '-f lavfi -i testsrc2=s=1280x720:r=5:d=1', h264(5)),
  });
  const music = scratchFolder();
  await makeMedia(path.join(music, 'Hiss.flac'), '-f lavfi -i anoisesrc=d=3');
  await makeTrack(path.join(music, 'Hum.mp3'));
  await makeMedia(path.join(music, 'Rain.opus'), '-f lavfi -i anoisesrc=d=3');
  await addSource(depot.server.owner, 'music', music);
});
after(() => depot.server.stop());

const download = async (title, request = ORIGINAL) =>
  depot.save(await depot.ready(title, request));

async function trackOffer(title, quality) {
  const { owner } = depot.server;
  const { id } = await findItem(owner, 'track', title);
  return depot.untilReady(() =>
    owner.post(`/downloads/${id}`, { quality, device: IPHONE }),
  );
}

[
  {
    title: 'Boxed',
    name: 'H.264 in MKV',
    method: 'copy',
    tags: ['avc1', 'mp4a'],
  },
  {
    title: 'Modern',
    name: 'HEVC in MKV',
    method: 'copy',
    tags: ['hvc1', 'ac-3'],
  },
  {
    title: 'Vintage',
    name: 'an old AVI',
    method: 'transcode',
    tags: ['avc1', 'mp4a'],
  },
].forEach(({ title, name, method, tags }) => {
  test(`${name} becomes one MP4 by ${method}`, async () => {
    const offer = await depot.ready(title, ORIGINAL);
    const { format, streams } = await inspect(await depot.save(offer));
    assert.equal(offer.method, method);
    assert.equal(Number(format.size), offer.bytesTotal);
    assert.deepEqual(
      streams.map(stream => stream.codec_tag_string),
      tags,
    );
    assertNear(format.duration, CLIP_SEC, 0.2);
  });

  test(`${name} keeps picture and sound on the clock that subtitles use`, async () => {
    const file = await download(title);
    assertNear(
      (await lightsUpAtSec(file)) + TIMESTAMP_OFFSET_SEC,
      CUE_SEC,
      0.06,
    );
    assertNear((await soundsAtSec(file)) + TIMESTAMP_OFFSET_SEC, CUE_SEC, 0.06);
  });
});

test('a movie in two parts becomes one file', async () => {
  const { video } = await tracksOf(await download('Epic'));
  assertNear(video.duration, 2 * CLIP_SEC, 0.2);
  assert.deepEqual(seamsIn(video), []);
});

test('Dolby Vision with no layer beneath keeps the tag that an iPhone needs', async () => {
  const { video } = await tracksOf(await download('Dolby'));
  assert.equal(video.codec_tag_string, 'dvh1');
});

test("the file has the viewer's audio track", async () => {
  const file = await download('Dubbed', { ...ORIGINAL, audioTrackId: '2' });
  assert.ok((await loudnessDb(file)) > -40);
});

test('a video above the quality is made smaller', async () => {
  const { video } = await tracksOf(await download('Wide', { quality: '480p' }));
  assert.equal(video.height, 480);
});

test('lossless music is made smaller below Original', async () => {
  const offer = await trackOffer('Hiss', '480p');
  const { audio } = await tracksOf(await depot.save(offer));
  assert.match(offer.url, /\.m4a$/);
  assertNear(audio.bit_rate, 128e3, 20e3);
});

test('music that is small already is never converted', async () => {
  assert.equal((await trackOffer('Hum', '480p')).method, 'direct');
});

test("music that the phone can't play is converted at the quality asked for", async () => {
  const offer = await trackOffer('Rain', '480p');
  const { audio } = await tracksOf(await depot.save(offer));
  assertNear(audio.bit_rate, 128e3, 20e3);
});

test('the size shown for a film leaves out the dubs that are not sent', async () => {
  const { body } = await depot.server.owner.post('/downloads/sizes', {
    itemIds: [await depot.idOf('Polyglot')],
    device: IPHONE,
  });
  const { bytesTotal } = await depot.ready('Polyglot', ORIGINAL);
  assertNear(body[0].sizes.original.bytes / bytesTotal, 1, 0.1);
});
