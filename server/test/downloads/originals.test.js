import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { IPHONE } from '../streaming/support/cinema';
import { makeClip } from '../support/media';
import { seedItems } from '../support/seedItems';
import { startDepot } from './support';

const DAY_MS = 24 * 60 * 60_000;
const ORIGINAL = { quality: 'original', device: IPHONE };
let depot;

before(async () => {
  depot = await startDepot({
    'Plain.mp4': makeClip,
    'Boxed.mkv': makeClip,
    'Recut.mp4': makeClip,
    'Heavy.mp4': async file =>
      fs.appendFile(await makeClip(file), Buffer.alloc(64e6)),
  });
});
after(() => depot.server.stop());

const fileOf = name => path.join(depot.folder, name);

test('a file that the phone plays, within the quality, is handed over as it is', async () => {
  const { body } = await depot.ask('Plain', {
    quality: '720p',
    device: IPHONE,
  });
  const original = await fs.readFile(fileOf('Plain.mp4'));
  assert.equal(body.state, 'ready');
  assert.equal(body.bytesTotal, original.length);
  assert.deepEqual(await depot.bytesOf(body), original);
});

test('a client that names no device gets the file itself as Original', async () => {
  const { body } = await depot.ask('Boxed', { quality: 'original' });
  assert.deepEqual(
    await depot.bytesOf(body),
    await fs.readFile(fileOf('Boxed.mkv')),
  );
});

test('a download resumes from any byte, the first included', async () => {
  const offer = await depot.ready('Plain', ORIGINAL);
  const original = await fs.readFile(fileOf('Plain.mp4'));
  for (const start of [0, 1000]) {
    const response = await depot.get(offer, {
      Range: `bytes=${start}-`,
      'If-Range': offer.etag,
    });
    assert.equal(response.status, 206);
    assert.equal(response.headers.get('etag'), offer.etag);
    assert.deepEqual(
      Buffer.from(await response.arrayBuffer()),
      original.subarray(start),
    );
  }
});

test('an expired address is refused, and a new one is for the same file', async () => {
  const old = await depot.ready('Plain', ORIGINAL);
  depot.server.clock.advance(2 * DAY_MS);
  assert.equal((await depot.get(old)).status, 403);
  assert.equal((await depot.ready('Plain', ORIGINAL)).etag, old.etag);
});

test('a file that has changed is sent from its start, not resumed', async () => {
  const offer = await depot.ready('Recut', ORIGINAL);
  await makeClip(fileOf('Recut.mp4'), { durationSec: 2 });
  const response = await depot.get(offer, {
    Range: 'bytes=1000-',
    'If-Range': offer.etag,
  });
  await response.arrayBuffer();
  assert.equal(response.status, 200);
  assert.notEqual(response.headers.get('etag'), offer.etag);
});

test('a file that is written to while it is sent never arrives whole', async () => {
  const response = await depot.get(await depot.ready('Heavy', ORIGINAL));
  const file = await fs.open(fileOf('Heavy.mp4'), 'r+');
  await file.write('changed', 60e6);
  await file.close();
  await assert.rejects(response.arrayBuffer());
});

test('sizes are exact for an original, and start no work', async () => {
  const itemIds = [await depot.idOf('Plain'), await depot.idOf('Boxed')];
  const { body } = await depot.server.owner
    .post('/downloads/sizes', { itemIds, device: IPHONE })
    .expect(200);
  const { size } = await fs.stat(fileOf('Plain.mp4'));
  assert.deepEqual(body[0].sizes.original, { bytes: size, isExact: true });
  assert.equal(body[1].sizes.original.isExact, false);
  assert.deepEqual(await depot.preparedIds(), []);
});

test('an item that cannot be opened does not hide the sizes of the rest', async () => {
  const [withdrawn] = await seedItems(depot.server.db, [
    { kind: 'podcastEpisode', title: 'Withdrawn' },
  ]);
  const itemIds = [withdrawn.id, await depot.idOf('Plain')];
  const { body } = await depot.server.owner
    .post('/downloads/sizes', { itemIds, device: IPHONE })
    .expect(200);
  assert.deepEqual(
    body.map(({ sizes }) => sizes.original.isExact),
    [false, true],
  );
});

test("a child can't download, size or keep what is past their limit", async () => {
  const child = await depot.server.addViewer({ name: 'Kid', ageLimit: 7 });
  const itemIds = [await depot.idOf('Plain')];
  assert.equal((await depot.ask('Plain', ORIGINAL, child)).status, 404);
  await child.post('/downloads/sizes', { itemIds }).expect(200, []);
  await child
    .post('/downloads/review', { itemIds })
    .expect(200, { items: [], forbiddenIds: itemIds });
});

test('a quality that does not exist is refused', async () => {
  assert.equal((await depot.ask('Plain', { quality: '8k' })).status, 400);
});
