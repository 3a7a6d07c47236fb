import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import {
  makeOnlineOnly,
  NEEDS_SPARSE_FILES,
} from '../locations/support/onlineOnly';
import { HOSTS, NEEDS_RCLONE } from '../locations/support/rclone';
import { shareStudio } from '../locations/support/studio';
import { mediaWith } from '../scanner/support/mediaFolder';
import { untilEnriched } from '../support/library';
import { inspect, makeMedia } from '../support/media';
import { waitFor } from '../support/waitFor';
import {
  framePath,
  recordMovie,
  recordUnknownMxf,
  shootChart,
} from './support/cards';
import { assertShowsChart, frameOf } from './support/chart';

const home = shareStudio();

const stateOf = async ({ id }) => (await home.ask(`/clips/${id}`)).state;
const addressOf = async clip =>
  `${home.server.url}/${(await home.play(clip)).url}`;

async function clipAt(place) {
  await home.connect('studio', place);
  const [clip] = await home.list('rawClip');
  return home.open(clip);
}

async function developUntil(state, clip) {
  await home.owner.post(`/clips/${clip.id}/proxy`).expect(204);
  await waitFor(async () => (await stateOf(clip)) === state);
}

async function copyCards() {
  const media = await mediaWith();
  await shootChart(media.pathOf('Été + 1/A001_C001'));
  await makeMedia(
    media.pathOf('Été + 1/A001_C001/A001_C001.wav'),
    '-f lavfi -i sine=d=1',
  );
  await makeMedia(
    media.pathOf('Large/B001.mxf'),
    '-f lavfi -i color=s=1280x720:r=25:d=0.04 -c:v dnxhd -b:v 90M -pix_fmt yuv422p',
  );
  await makeMedia(
    media.pathOf('Large/Take/B002.mxf'),
    ['-stream_loop', '49', '-i', media.pathOf('Large/B001.mxf')],
    '-c copy',
  );
  const second = await makeMedia(
    media.pathOf('Large/00000.mts'),
    '-f lavfi -i testsrc2=s=640x360:r=25:d=1,noise=alls=40:allf=t -f lavfi -i sine=d=1',
    '-c:v libx264 -preset ultrafast -b:v 24M -maxrate 24M -bufsize 12M -pix_fmt yuv420p -c:a ac3',
  );
  await makeMedia(
    media.pathOf('Large/Stream/00001.mts'),
    ['-stream_loop', '14', '-i', second],
    '-c copy',
  );
  return media;
}

let cards;

for (const [kind, serve] of Object.entries(HOSTS)) {
  describe(`clips on ${kind}`, NEEDS_RCLONE, () => {
    let media;
    let host;
    before(async () => {
      media = await (cards ??= copyCards());
      host = await serve(media.root);
    });
    after(() => host?.stop());

    it('plays CinemaDNG in its colours, with its sound', async () => {
      const clip = await clipAt(host.sourceAt('Été + 1'));
      await developUntil('ready', clip);

      const address = await addressOf(clip);
      await assertShowsChart(await frameOf(address));
      assert.equal((await inspect(address)).streams.length, 2);
    });

    it('develops a clip after an outage that stopped it', async t => {
      const clip = await clipAt(host.sourceAt('Été + 1'));
      t.after(host.mend);
      host.cut();
      await developUntil('failed', clip);

      host.mend();
      await developUntil('ready', clip);
      await assertShowsChart(await frameOf(await addressOf(clip)));
    });

    for (const [what, folder, name] of [
      ['2 s of MXF', 'Large/Take', 'B002.mxf'],
      ['15 s of AVCHD', 'Large/Stream', '00001.mts'],
    ]) {
      it(`scans ${what} from under 5% of its bytes`, async t => {
        const { format } = await inspect(media.pathOf(`${folder}/${name}`));
        const size = Number(format.size);
        host.bytesSent = 0;
        const { durationSec, cameraMeta } = await clipAt(host.sourceAt(folder));

        t.diagnostic(`${host.bytesSent} of ${size} bytes`);
        assert.ok(Math.abs(durationSec - format.duration) < 0.05);
        assert.equal(cameraMeta.frameRate, 25);
        assert.ok(host.bytesSent < size * 0.05);
      });
    }
  });
}

describe('clips in a cloud folder', NEEDS_SPARSE_FILES, () => {
  const clipIn = ({ root }) => clipAt({ path: root, isCloud: true });

  it('develops no CinemaDNG unasked while one of its frames is only online', async () => {
    const media = await mediaWith();
    await shootChart(media.pathOf('A001_C001'));
    await makeOnlineOnly(framePath(media.pathOf('A001_C001'), 7));
    const clip = await clipIn(media);

    await untilEnriched(home.owner);
    assert.equal(await stateOf(clip), 'waiting');
  });

  it('takes the length and picture of a closed format from its played proxy alone', async () => {
    const media = await mediaWith();
    await recordMovie(media.pathOf('C001.braw'));
    await recordMovie(media.pathOf('Proxy/C001.mov'));
    const download = await makeOnlineOnly(media.pathOf('Proxy/C001.mov'));
    // Online-only by its hole, yet with a header that would show if it were read.
    await fs.truncate(media.pathOf('C001.braw'), 100e6);
    const clip = await clipIn(media);

    await download();
    await home.play(clip);
    await waitFor(async () => (await home.open(clip)).durationSec === 1);
    const { artworkUrl, cameraMeta } = await home.open(clip);
    await home.owner.get(artworkUrl).expect(200);
    assert.equal(cameraMeta.resolution, undefined);
  });

  it('never streams an MXF that turns out to be RAW, and plays its proxy next time', async () => {
    const media = await mediaWith();
    await recordUnknownMxf(media.pathOf('E001.mxf'), 'ARRI');
    await recordMovie(media.pathOf('Proxy/E001.mov'));
    const download = await makeOnlineOnly(media.pathOf('E001.mxf'));
    const clip = await clipIn(media);

    await download();
    await home.owner.post(`/playback/${clip.id}`, {}).expect(503, /Try again/);
    await waitFor(async () => (await home.open(clip)).cameraMeta.format);
    assert.equal((await inspect(await addressOf(clip))).streams.length, 2);
  });
});
