import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { addFilms } from './support/films';

// Far sooner than an idle connection is closed anyway.
const PATIENCE_MS = 60_000;

const spare = scratchFolder();
let server, films;

const copyFolder = (from, to) =>
  fs.cp(from, to, { recursive: true, preserveTimestamps: true, force: false });

/** The files are emptied first, so that those who have them open lose them too. */
async function pullDrive() {
  for (const name of await fs.readdir(films.folder)) {
    await fs.truncate(path.join(films.folder, name));
  }
  await fs.rm(films.folder, { recursive: true });
}

const plugDriveIn = () => copyFolder(spare, films.folder);

const playLarge = () =>
  fetch(`${server.url}/stream/${films.large.id}?quality=original`, {
    headers: server.owner.headers,
    signal: AbortSignal.timeout(PATIENCE_MS),
  });

before(async () => {
  server = await startTestServer();
  films = await addFilms(server);
  await copyFolder(films.folder, spare);
});
afterEach(plugDriveIn);
after(() => server.stop());

test('an original breaks off, and does not leave the player waiting', async () => {
  const playing = await playLarge();

  await pullDrive();

  await assert.rejects(playing.arrayBuffer(), /terminated/);
});

test('a player that asks again is told that the source is offline', async () => {
  await pullDrive();

  const { message } = await (await playLarge()).json();

  assert.match(message, /is offline/);
});

test('a transcode says that the source is offline, and plays on when it is back', async () => {
  const hls = await films.playLong();
  await hls.segment(0);

  await pullDrive();
  await assert.rejects(hls.save(), /503: .* is offline/);
  await plugDriveIn();

  await assert.doesNotReject(hls.save());
});
