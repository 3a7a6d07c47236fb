import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import { EnrichmentService } from '../../src/enrich/enrichment.service';
import { FfmpegService } from '../../src/ffmpeg/ffmpeg.service';
import { inputArgs } from '../../src/ffmpeg/inputArgs';
import { LocationsService } from '../../src/locations/locations.service';
import { mediaWith } from '../scanner/support/mediaFolder';
import { openHls } from '../streaming/support/hls';
import { assertNear } from '../streaming/support/measure';
import { untilEnriched } from '../support/library';
import { inspect, makeMedia } from '../support/media';
import { HOSTS, NEEDS_RCLONE } from './support/rclone';
import { shareStudio } from './support/studio';

// A TS file has no index, so ffprobe reads several frames at each of its ends.
const LARGE_SEC = { mp4: 60, ts: 60 };
const TS_PACKET_BYTES = 188;

const home = shareStudio();
let madeMediaFolder;

async function makeMediaFolder() {
  const media = await mediaWith();
  const second = await makeMedia(
    media.pathOf('second.mp4'),
    '-f lavfi -i testsrc2=s=640x360:r=10:d=1,noise=alls=60:allf=t -f lavfi -i sine=d=1',
    '-c:v libx264 -preset ultrafast -qp 10 -pix_fmt yuv420p -c:a aac',
  );
  for (const [format, durationSec] of Object.entries(LARGE_SEC)) {
    await makeMedia(
      media.pathOf(`Large/${format}/Storm (2020).${format}`),
      ['-stream_loop', `${durationSec - 1}`, '-i', second],
      '-c copy',
    );
  }
  const whole = await fs.readFile(media.pathOf('Large/ts/Storm (2020).ts'));
  await media.write(
    'Late/Storm (2020).ts',
    whole.subarray(100 * TS_PACKET_BYTES, 10e6),
  );
  return media;
}

for (const [kind, serve] of Object.entries(HOSTS)) {
  describe(`a source on ${kind}`, NEEDS_RCLONE, () => {
    let media;
    let host;
    const connect = (type, folder) => home.connect(type, host.sourceAt(folder));

    before(async () => {
      media = await (madeMediaFolder ??= makeMediaFolder());
      host = await serve(media.root);
    });
    after(() => host?.stop());

    for (const format of Object.keys(LARGE_SEC)) {
      it(`scans and enriches a large .${format} from under 5% of its bytes`, async t => {
        const { size } = await fs.stat(
          media.pathOf(`Large/${format}/Storm (2020).${format}`),
        );
        host.bytesSent = 0;
        await connect('movies', `Large/${format}`);
        await untilEnriched(home.owner);

        t.diagnostic(`${host.bytesSent} of ${size} bytes`);
        const [{ durationSec }] = await home.list('movie');
        assertNear(durationSec, LARGE_SEC[format], 5);
        assert.ok(host.bytesSent < size * 0.05);
      });
    }

    it('lists a recording that starts between two key frames', async () => {
      const { counts, problemCount } = await connect('movies', 'Late');
      assert.deepEqual([counts.movie, problemCount], [1, 0]);
    });

    it('fetches only the range that a player asks for', async () => {
      await connect('movies', 'Large/mp4');
      const [movie] = await home.list('movie');
      const stored = await fs.readFile(
        media.pathOf('Large/mp4/Storm (2020).mp4'),
      );
      host.bytesSent = 0;

      // Playing starts the film's background work, which fetches bytes of its own.
      const { body: part } = await home.server.app
        .get(EnrichmentService)
        .holdDuring(() =>
          home.owner
            .get(`/stream/${movie.id}?quality=original`)
            .set('Range', 'bytes=50000000-51999999')
            .redirects(1)
            .expect(206),
        );
      assert.ok(stored.subarray(50e6, 52e6).equals(part));
      assert.ok(host.bytesSent < 2.1e6);
    });

    it('converts from late in a film without fetching what comes before', async t => {
      await connect('movies', 'Large/mp4');
      const [movie] = await home.list('movie');
      const { size } = await fs.stat(
        media.pathOf('Large/mp4/Storm (2020).mp4'),
      );
      host.bytesSent = 0;

      const address = new URL(
        `/stream/${movie.id}?quality=480p&startSec=55`,
        home.server.url,
      );
      const hls = await openHls(address, { headers: home.owner.headers });
      const { format } = await inspect(await hls.save([hls.indexAt(55)]));
      t.diagnostic(`${host.bytesSent} of ${size} bytes`);
      assert.ok(format.start_time > 50);
      assert.ok(host.bytesSent < size / 2);
    });

    async function probeAt(input, atSec) {
      host.bytesSent = 0;
      await home.server.app
        .get(FfmpegService)
        .run(
          [
            '-read_intervals',
            `${atSec}%+#1`,
            '-show_packets',
            ...inputArgs(input),
          ],
          { program: 'ffprobe' },
        );
      return host.bytesSent;
    }

    it('seeks in a file with no index from a few small reads', async () => {
      const { id } = await connect('movies', 'Large/ts');
      const location = await home.server.app.get(LocationsService).of(id);
      const input = await location.ffmpegInput('Storm (2020).ts');
      await probeAt(input, 15);

      const bytes = await probeAt(input, 45);
      assert.ok(bytes < 3e6, `${bytes} bytes`);
    });
  });
}
