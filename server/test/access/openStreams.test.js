import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import { after, before, test } from 'node:test';
import { addSource, findItem } from '../support/library';
import { makeClip } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

let server;
let film;

async function addLongVideo(sourceType, kind) {
  const file = path.join(scratchFolder(), 'Long Night.mp4');
  await makeClip(file);
  // Padded past all that the sockets on the way can hold.
  await fs.appendFile(file, Buffer.alloc(40e6));
  const source = await addSource(server.owner, sourceType, path.dirname(file));
  const { id } = await findItem(server.owner, kind, 'Long Night');
  return { id, sourceId: source.id };
}

before(async () => {
  server = await startTestServer({ enriches: false });
  film = await addLongVideo('movies', 'movie');
});
after(() => server.stop());

/** Starts a transfer. Gives `readOn()`, which resolves to 'whole' or 'cut'. */
async function start(address, headers) {
  const request = http.get(`${server.url}/${address}`, { headers });
  const [response] = await once(request, 'response');
  assert.equal(response.statusCode, 200);
  const ending = finished(response).then(
    () => 'whole',
    () => 'cut',
  );
  return function readOn() {
    response.resume();
    return ending;
  };
}

async function startDownload(phone, item = film) {
  const { body } = await phone.post(`/downloads/${item.id}`, {
    quality: 'original',
  });
  return start(body.url);
}

test('signing a device out cuts the film that it is playing', async () => {
  const phone = await server.addViewer();
  const readOn = await start(
    `stream/${film.id}?quality=original`,
    phone.headers,
  );
  await phone.delete('/pair').expect(204);
  assert.equal(await readOn(), 'cut');
});

test("signing a lost phone out cuts its download, and nobody else's", async () => {
  const lost = await server.openProfile(
    await server.pairPhone('Lost phone'),
    (
      await server.addViewer()
    ).profile,
  );
  const readLost = await startDownload(lost);
  const readOwners = await startDownload(server.owner);
  const { body: devices } = await server.owner.get('/devices');
  const { id } = devices.find(device => device.name === 'Lost phone');
  await server.owner.delete(`/devices/${id}`).expect(204);
  assert.deepEqual([await readLost(), await readOwners()], ['cut', 'whole']);
});

test('a new age limit cuts a download that is past it', async () => {
  const phone = await server.addViewer();
  const readOn = await startDownload(phone);
  await server.owner
    .patch(`/profiles/${phone.profile.id}`, { ageLimit: 7 })
    .expect(200);
  assert.equal(await readOn(), 'cut');
});

test('unticking a film cuts its download', async () => {
  const phone = await server.addViewer();
  const readOn = await startDownload(phone);
  const newPicks = [{ itemId: film.id, isAllowed: false }];
  await server.owner
    .patch(`/profiles/${phone.profile.id}`, { newPicks })
    .expect(200);
  assert.equal(await readOn(), 'cut');
});

test('renaming a profile leaves its download alone', async () => {
  const phone = await server.addViewer();
  const readOn = await startDownload(phone);
  await server.owner
    .patch(`/profiles/${phone.profile.id}`, { name: 'Kit' })
    .expect(200);
  assert.equal(await readOn(), 'whole');
});

test('deleting a profile cuts its download', async () => {
  const phone = await server.addViewer();
  const readOn = await startDownload(phone);
  await server.owner.delete(`/profiles/${phone.profile.id}`).expect(204);
  assert.equal(await readOn(), 'cut');
});

test("a higher age rating cuts a child's download of that film", async t => {
  const child = await server.addViewer({ ageLimit: 7, allowUnrated: true });
  const readOn = await startDownload(child);
  t.after(() => server.owner.delete(`/items/${film.id}/edits`));
  await server.owner.patch(`/items/${film.id}`, { ageRating: '18' });
  assert.equal(await readOn(), 'cut');
});

test('a new PIN cuts the download of a phone that knew only the old one', async () => {
  const phone = await server.addViewer({ pin: '1111' });
  const readOn = await startDownload(phone);
  await server.owner
    .patch(`/profiles/${phone.profile.id}`, { pin: '2222' })
    .expect(200);
  assert.equal(await readOn(), 'cut');
});

test('a download carries on while its profile is closed', async () => {
  const phone = await server.addViewer();
  const readOn = await startDownload(phone);
  await phone.delete('/session').expect(204);
  await server.owner.patch('/server', { name: 'Attic' }).expect(200);
  assert.equal(await readOn(), 'whole');
});

test("leaving Studio on the console cuts a clip's download, and not a film's", async () => {
  await server.owner.patch('/server', { edition: 'studio' }).expect(200);
  const clip = await addLongVideo('studio', 'rawClip');
  const readClip = await startDownload(server.owner, clip);
  const readFilm = await startDownload(server.owner);
  await server.desk.patch('/server', { edition: 'standard' }).expect(200);
  assert.deepEqual([await readClip(), await readFilm()], ['cut', 'whole']);
});

test('removing a source cuts a download from it', async () => {
  const video = await addLongVideo('homevideos', 'homevideo');
  const readOn = await startDownload(server.owner, video);
  await server.owner.delete(`/sources/${video.sourceId}`).expect(204);
  assert.equal(await readOn(), 'cut');
});
