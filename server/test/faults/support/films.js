import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { openHls } from '../../streaming/support/hls';
import { addSource, findItem, untilEnriched } from '../../support/library';
import { makeClip, makeMedia } from '../../support/media';
import { scratchFolder } from '../../support/scratch';
import { waitFor } from '../../support/waitFor';

export const LONG_SEC = 600;
// More than the sockets between the server and a test can hold.
const LARGE_BYTES = 64e6;

/** Gives the server a long film that must be converted, and a large one that need not be. */
export async function addFilms(server) {
  const { owner } = server;
  const folder = path.join(scratchFolder(), 'Films');
  const largeFile = await makeClip(path.join(folder, 'Large.mp4'));
  await fs.truncate(largeFile, LARGE_BYTES);
  await makeMedia(
    path.join(folder, 'Long.avi'),
    `-f lavfi -i testsrc2=s=160x90:r=4:d=${LONG_SEC} -c:v mpeg4`,
  );
  const source = await addSource(owner, 'movies', folder);
  await untilEnriched(owner);
  const long = await findItem(owner, 'movie', 'Long');
  const large = await findItem(owner, 'movie', 'Large');
  const askForLong = () =>
    owner.post(`/downloads/${long.id}`, { quality: '480p' });

  return {
    source,
    folder,
    largeFile,
    long,
    large,
    askForLong,
    playLong: () =>
      openHls(`${server.url}/stream/${long.id}?quality=480p`, {
        headers: owner.headers,
      }),
    untilLongIsPrepared: () =>
      waitFor(
        async () => {
          const { status, body } = await askForLong();
          assert.equal(status, 200, body.message);
          return body.state === 'ready' && body;
        },
        { everyMs: 500 },
      ),
  };
}
