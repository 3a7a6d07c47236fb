// The phone's own resume logic, against the real server's ranges.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFetchToFile } from '../../dev/preview/standIns/createFetchToFile';
import { createTransfers } from '../../src/platform/createTransfers';
import { createFakeFiles } from '../app/fakes/files';
import { moveIn } from './servers';
import { startReal } from './starters';

test('a download that resumes in small pieces equals the whole file', async t => {
  const server = await startReal();
  t.after(server.stop);
  const home = await moveIn(server);
  const { film } = await home.addFiles();
  const offer = await home.owner.ask(`POST /downloads/${film.id}`, {
    quality: 'original',
  });
  const url = new URL(offer.url, server.url).href;
  const whole = Buffer.from(await (await fetch(url)).arrayBuffer());

  const files = createFakeFiles();
  files.contents.set('film', whole.subarray(0, 100));
  const transfers = createTransfers({
    files,
    fetchToFile: createFetchToFile({
      openForWriting: files.openForWriting,
      fetch,
    }),
    pieceBytes: Math.floor(whole.length / 5),
  });
  await transfers.start({ ...offer, url, path: 'film' }).finished;

  assert.ok(files.contents.get('film').equals(whole));
});
