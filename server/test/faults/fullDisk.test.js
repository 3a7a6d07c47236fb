import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, beforeEach, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { untilEnriched } from '../support/library';
import { makeClip } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';
import { addFilms } from './support/films';

const DISK_BYTES = 16 * 1024 ** 2;

const disk = scratchFolder();
const filler = path.join(disk, 'filler');
const mounting = spawnSync('mount', [
  '-t',
  'tmpfs',
  '-o',
  `size=${DISK_BYTES}`,
  'tmpfs',
  disk,
]);
const skip =
  mounting.status !== 0 &&
  "can't mount a small disk, which takes root on Linux";

const makeRoom = () => fs.rm(filler);

describe("when the data folder's disk is full", { skip }, () => {
  let server, films;

  before(async () => {
    server = await startTestServer({ dataDir: disk, logLevel: 'silent' });
    films = await addFilms(server);
  });
  beforeEach(() =>
    assert.rejects(fs.appendFile(filler, Buffer.alloc(DISK_BYTES)), /ENOSPC/),
  );
  after(async () => {
    await server?.stop();
    spawnSync('umount', ['--lazy', disk]);
  });

  it('the server starts, and plays an original', async () => {
    await server.restart();

    await server.owner
      .get(`/stream/${films.large.id}?quality=original`)
      .set('Range', 'bytes=0-9')
      .redirects(1)
      .expect(206);
  });

  it('pictures still show', () =>
    server.owner.get(`${films.long.artworkUrl}?width=64`).expect(200));

  it("a new film's background work waits for room, and is not given up", async () => {
    await makeClip(path.join(films.folder, 'New.mp4'), { durationSec: 130 });
    await server.owner.post('/scan');
    const { lastError } = await waitFor(() =>
      server.db.one(
        sql`select last_error from graphile_worker.jobs where last_error is not null`,
      ),
    );
    assert.match(lastError, /no space/i);

    await makeRoom();

    await untilEnriched(server.owner);
  });

  it('a transcode says so, and plays once there is room', async () => {
    const hls = await films.playLong();
    await assert.rejects(hls.segment(0), /507: The server's disk is full/);

    await makeRoom();

    assert.ok((await hls.segment(0)).length > 0);
  });
});
