import { test } from 'node:test';
import { FfmpegService } from '../../src/ffmpeg/ffmpeg.service';
import { plain, RED } from '../artwork/pictures';
import { starveBackgroundRuns } from '../support/busyProcessor';
import { addSource, findItem } from '../support/library';
import { makeClip } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';

const TIMEOUT_MS = 30_000;

/** A movie on a busy computer, once the background has begun a run of ffmpeg for it. */
async function addMovieWhileBusy(t, folder = scratchFolder()) {
  const server = await startTestServer();
  t.after(() => server.stop());
  const { owner } = server;
  const countStarving = starveBackgroundRuns(
    t,
    server.app.get(FfmpegService),
    'run',
  );
  await makeClip(`${folder}/Signals.mp4`);
  await addSource(owner, 'movies', folder);
  await waitFor(countStarving);
  return {
    server,
    countStarving,
    movie: await findItem(owner, 'movie', 'Signals'),
  };
}

const assertSendsPicture = ({ stranger }, url) =>
  stranger.get(url).timeout(TIMEOUT_MS).expect('Content-Type', 'image/jpeg');

test('a viewer takes over a thumbnail that is starving in the background', async t => {
  const { server, movie } = await addMovieWhileBusy(t);
  await assertSendsPicture(server, `${movie.artworkUrl}?width=780`);
});

test('a viewer takes over previews that are starving behind their video', async t => {
  const folder = scratchFolder();
  await plain(RED).toFile(`${folder}/Signals-poster.jpg`);
  await plain(RED).toFile(`${folder}/Signals-fanart.jpg`);
  const { server, movie, countStarving } = await addMovieWhileBusy(t, folder);
  const { body } = await server.owner.post(`/playback/${movie.id}`, {});
  await server.stranger.get(body.url).expect(200);
  // Enriching gives way, and then they are begun for the video that plays.
  await waitFor(() => countStarving() === 0);
  await waitFor(countStarving);

  await assertSendsPicture(server, body.previews.sheetUrls[0]);
});
