import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { EncoderChoiceService } from '../../src/streaming/encode/encoderChoice.service';
import { makeMedia } from '../support/media';
import { waitFor } from '../support/waitFor';
import { startCinema } from './support/cinema';
import { tracksOf } from './support/measure';

// x264 stands in for the chips, and its Baseline profile shows that it ran.
const standIn = upload => ({
  name: 'libx264',
  upload,
  args: () => ['-profile:v', 'baseline', '-tune', 'zerolatency'],
});
const ABSENT = { name: 'h264_absent', args: () => [] };
const NEEDS_300_COLUMNS = standIn('crop=300:ih');
const AT_HALF_SPEED = standIn('realtime=speed=0.5');

const clip = size => file =>
  makeMedia(file, `-f lavfi -i testsrc2=s=${size}:r=10:d=12 -c:v mpeg4`);

async function startWith(hardwareEncoders) {
  const files = { 'Wide.avi': clip('320x180'), 'Narrow.avi': clip('160x90') };
  const cinema = await startCinema(files, {
    enriches: false,
    hardwareEncoders,
  });
  await cinema.server.app.get(EncoderChoiceService).trials;
  return cinema;
}

/** The status of a playback, once its encoder's speed is known. */
async function statusOf(cinema, title) {
  const { sessionId } = await cinema.play(title);
  return waitFor(async () => {
    const { body } = await cinema.server.owner.get(
      `/playback/sessions/${sessionId}`,
    );
    return body.speed !== null && body;
  });
}

describe('a server with a hardware encoder', () => {
  let cinema;
  before(async () => (cinema = await startWith([ABSENT, NEEDS_300_COLUMNS])));
  after(() => cinema.server.stop());

  async function profileOf(title) {
    const { hls } = await cinema.play(title);
    return (await tracksOf(await hls.save([0]))).video.profile;
  }

  it('uses the first one that passes its trial', async () => {
    assert.equal(await profileOf('Wide'), 'Constrained Baseline');
  });

  it('converts in software what the hardware refuses', async () => {
    assert.equal(await profileOf('Narrow'), 'High');
  });
});

describe('a server that converts at half speed', () => {
  let cinema;
  before(async () => (cinema = await startWith([AT_HALF_SPEED])));
  after(() => cinema.server.stop());

  it('tells the app that it is not keeping up', async () => {
    assert.equal((await statusOf(cinema, 'Wide')).isKeepingUp, false);
  });
});
