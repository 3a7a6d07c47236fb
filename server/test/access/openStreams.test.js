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

before(async () => {
  const file = path.join(scratchFolder(), 'Long Night.mp4');
  await makeClip(file);
  // Padded past all that the sockets on the way can hold.
  await fs.appendFile(file, Buffer.alloc(40e6));
  server = await startTestServer();
  await addSource(server.owner, 'movies', path.dirname(file));
  film = await findItem(server.owner, 'movie', 'Long Night');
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

async function startDownload(phone) {
  const { body } = await phone.post(`/downloads/${film.id}`, {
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
