import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { LIMITS_STAMP } from '../../../contract/profileLimits';
import { ScannerService } from '../../src/scanner/scanner.service';
import { addSource, findItem } from '../support/library';
import { makeClip, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';

const root = scratchFolder();
let server;
let child;

before(async () => {
  await makeClip(path.join(root, 'Harbour (2001).mp4'));
  server = await startTestServer();
  await addSource(server.owner, 'movies', root);
  child = await server.addViewer({ ageLimit: 7 });
});
after(() => server.stop());

async function stampChangesWith(action) {
  const stamp = async () => (await child.get('/home')).headers[LIMITS_STAMP];
  const earlier = await stamp();
  await action();
  return (await stamp()) !== earlier;
}

test('browsing leaves the stamp as it is', async () => {
  assert.equal(
    await stampChangesWith(() => server.owner.get('/sources')),
    false,
  );
});

test('a new rating changes the stamp', async () => {
  const { id } = await findItem(server.owner, 'movie', 'Harbour');
  const rate = () => server.owner.patch(`/items/${id}`, { ageRating: 'R' });
  assert.ok(await stampChangesWith(rate));
});

test('the answer to a change carries the new stamp', async () => {
  const change = await server.owner.patch(`/profiles/${child.profile.id}`, {
    ageLimit: 6,
  });
  const next = await child.get('/home');
  assert.equal(
    change.headers[LIMITS_STAMP],
    String(next.headers[LIMITS_STAMP]),
  );
});

test('a rating that a scan finds changes the stamp', async () => {
  async function rateInFile() {
    await writeFile(
      path.join(root, 'Harbour (2001).nfo'),
      '<movie><mpaa>R</mpaa></movie>',
    );
    const scanner = server.app.get(ScannerService);
    await scanner.scanAll();
    await waitFor(async () => (await scanner.status()).state !== 'indexing');
  }
  assert.ok(await stampChangesWith(rateInFile));
});

test('a lockout changes the stamp', async () => {
  const phone = await server.addViewer({ pin: '1357' });
  async function guess() {
    for (const pin of Array(5).fill('0000')) {
      await phone.post(`/profiles/${phone.profile.id}/session`, { pin });
    }
  }
  assert.ok(await stampChangesWith(guess));
});

test('a PIN that is reset on the console changes the stamp', async () => {
  const reset = () =>
    server.desk
      .patch(`/profiles/${server.owner.profile.id}`, { pin: '9753' })
      .expect(200);
  assert.ok(await stampChangesWith(reset));
});
