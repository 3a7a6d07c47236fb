import assert from 'node:assert/strict';
import { it } from 'node:test';
import range from 'lodash/range';
import { ScanTimers } from '../../src/scanner/scanTimers';
import { mediaWith } from '../scanner/support/mediaFolder';
import { startSite } from '../support/site';
import { NEEDS_RCLONE, serveS3 } from './support/rclone';
import { shareStudio } from './support/studio';

const home = shareStudio();

it(
  'a bucket of 300 folders and 1,201 files is scanned with 3 requests',
  NEEDS_RCLONE,
  async t => {
    const media = await mediaWith('Zinnia (2001)/Zinnia (2001).mp4');
    for (const n of range(1200)) {
      await media.write(`Folder ${n % 300}/${n}.txt`, 'A note');
    }
    const host = await serveS3(media.root);
    t.after(host.stop);
    await home.connect('movies', host.source);
    const noteScan = t.mock.method(ScanTimers.prototype, 'noteScan');

    host.requestCount = 0;
    await home.rescan();
    const [{ progress }] = noteScan.mock.calls.at(-1).arguments;
    assert.deepEqual(
      [host.requestCount, progress.billedRequests, await home.titles('movie')],
      [3, 3, ['Zinnia']],
    );
  },
);

it("an archived file is that file's problem, and no outage", async t => {
  const site = await startSite();
  t.after(site.stop);
  site.serve(
    '/films/',
    '<ListBucketResult><Contents><Key>a.mp4</Key><Size>900</Size></Contents></ListBucketResult>',
  );
  site.serve('/films/a.mp4', (request, response) =>
    response.status(403).send('<Error><Code>InvalidObjectState</Code></Error>'),
  );
  const source = await home.connect('movies', {
    s3: { endpoint: site.url, bucket: 'films' },
  });

  assert.equal(source.state, 'online');
  assert.match((await home.problems(source))[0].reason, /in an archive/);
});
