import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { rescan } from '../support/library';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { addFilms } from './support/films';

// Far sooner than an idle connection is closed anyway.
const TIMEOUT_MS = 60_000;

const spare = scratchFolder();
let server, films;

const copyFolder = (from, to) =>
  fs.cp(from, to, { recursive: true, preserveTimestamps: true });

// A drive goes and comes back all at once, so both of these are one rename.

/** The files are emptied too, so that those who have them open lose them. */
async function pullDrive() {
  const pulled = path.join(scratchFolder(), 'drive');
  await fs.rename(films.folder, pulled);
  for (const name of await fs.readdir(pulled)) {
    await fs.truncate(path.join(pulled, name));
  }
}

async function plugDriveIn() {
  const drive = path.join(scratchFolder(), 'drive');
  await copyFolder(spare, drive);
  await fs.rename(drive, films.folder);
}

const playLarge = () =>
  fetch(`${server.url}/stream/${films.large.id}?quality=original`, {
    headers: server.owner.headers,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });

before(async () => {
  server = await startTestServer();
  films = await addFilms(server);
  await copyFolder(films.folder, spare);
});
afterEach(async () => {
  if (!existsSync(films.folder)) {
    await plugDriveIn();
  }
  await rescan(server.owner);
});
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
