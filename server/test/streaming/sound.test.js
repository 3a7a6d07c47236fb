import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { addSource, findItem } from '../support/library';
import { makeMedia, makeTrack } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { CONVERTING, IPHONE, startCinema } from './support/cinema';
import { openHls } from './support/hls';
import {
  assertNear,
  loudnessDb,
  seamsIn,
  soundsAtSec,
  tracksOf,
} from './support/measure';
import { h264 } from './support/sources';

const PICTURE = '-f lavfi -i color=s=160x90:r=10:d=2';
const TONE = 'sin(2764*t)/4';

const surround = channels => file =>
  makeMedia(
    file,
    PICTURE,
    `-f lavfi -i aevalsrc=${channels}:c=5.1:d=2`,
    h264(10),
    '-c:a ac3',
  );

const FILES = {
  'Speech.mkv': surround(`0|0|${TONE}|0|0|0`),
  'Score.mkv': surround(`${TONE}|${TONE}|0|0|0|0`),
  'Silent.avi': file => makeMedia(file, PICTURE, '-c:v mpeg4'),
  'Bilingual.mp4': file =>
    makeMedia(
      file,
      `${PICTURE} -f lavfi -i aevalsrc=0:d=2 -f lavfi -i aevalsrc=${TONE}:d=2`,
      `-map 0 -map 1 -map 2 ${h264(10)} -c:a aac`,
      '-metadata:s:a:0 language=eng -metadata:s:a:1 language=fre',
    ),
};

describe('sound', () => {
  let cinema;
  before(async () => {
    const music = scratchFolder();
    await makeTrack(path.join(music, 'a.mp3'), { title: 'Common' });
    await makeMedia(
      path.join(music, 'b.ogg'),
      `-f lavfi -i aevalsrc='gte(t,9)*${TONE}':d=12 -metadata title=Rare`,
    );
    cinema = await startCinema(FILES, { enriches: false });
    await addSource(cinema.server.owner, 'music', music);
  });
  after(() => cinema.server.stop());

  const loudnessOf = async (title, request) =>
    loudnessDb(await (await cinema.play(title, request)).hls.save());

  async function playTrack(title, request) {
    const { owner } = cinema.server;
    const { id } = await findItem(owner, 'track', title);
    return (await owner.post(`/playback/${id}`, request).expect(200)).body;
  }

  it('keeps speech near its own level when mixed down', async () => {
    const toneDb = -15;
    assertNear(await loudnessOf('Speech'), toneDb, 3);
  });

  it('puts speech above music of the same level', async () => {
    assert.ok((await loudnessOf('Speech')) > (await loudnessOf('Score')) + 2);
  });

  it('stays surround in Original', async () => {
    const { hls } = await cinema.play('Speech', { device: IPHONE });
    const { audio } = await tracksOf(await hls.save());
    assert.deepEqual([audio.codec_name, audio.channels], ['ac3', 6]);
  });

  it('is listed by language', async () => {
    const { audioTracks } = await cinema.play('Bilingual');
    assert.deepEqual(
      audioTracks.map(track => track.name),
      ['English', 'French'],
    );
  });

  it('is the track that the viewer chose', async () => {
    const { audioTracks } = await cinema.play('Bilingual');
    const audioTrackId = audioTracks[1].id;
    assert.ok((await loudnessOf('Bilingual', CONVERTING)) < -80);
    assert.ok((await loudnessOf('Bilingual', { audioTrackId })) > -25);
  });

  it('may be absent from a video', async () => {
    const { hls } = await cinema.play('Silent');
    const { video, audio } = await tracksOf(await hls.save());
    assert.equal(video.times.length, 20);
    assert.equal(audio, undefined);
  });

  it('is the file itself for a song that the phone plays', async () => {
    const { url } = await playTrack('Common');
    const response = await fetch(cinema.addressOf(url));
    assert.match(url, /\.mp3$/);
    assert.equal(response.headers.get('Content-Type'), 'audio/mpeg');
  });

  it('is converted for any other song, which can still be sought', async () => {
    const { url } = await playTrack('Rare', { startSec: 11 });
    const hls = await openHls(cinema.addressOf(url));
    const saved = await hls.saveBackwards();
    assert.deepEqual(seamsIn((await tracksOf(saved)).audio), []);
    assertNear(await soundsAtSec(saved), 9, 0.03);
  });
});
