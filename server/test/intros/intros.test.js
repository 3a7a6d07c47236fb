import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { addSource, findItem, rescan, untilEnriched } from '../support/library';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { episodesOf, makeEpisode } from './episodes';
import { band, talk } from './sounds';

const INTRO_SEC = 15;
const STORY_SEC = 24;
const CREDITS_SEC = 14;
const COLD_OPENS_SEC = [0, 4.317, 11.871, 7.093];

const tv = scratchFolder();
let server;

const makeThemedEpisode = (series, episode) =>
  makeEpisode(tv, {
    series,
    episode,
    sounds: [
      talk(COLD_OPENS_SEC[episode - 1], 10 + episode),
      band(INTRO_SEC, 1),
      talk(STORY_SEC, 20 + episode),
      band(CREDITS_SEC, 2),
    ],
  });

const assertNear = (foundSec, trueSec) =>
  assert.ok(
    foundSec !== null && Math.abs(foundSec - trueSec) <= 1,
    `${foundSec} is not near ${trueSec}`,
  );

async function scanAndEnrich() {
  await rescan(server.owner);
  await untilEnriched(server.owner);
}

const watchTo = (item, positionSec) =>
  server.owner
    .put('/progress', { itemId: item.id, positionSec, updatedAt: new Date() })
    .expect(200);

before(async () => {
  await Promise.all(
    [1, 2, 3, 4].map(episode => makeThemedEpisode('Harbour', episode)),
  );
  server = await startTestServer();
  await addSource(server.owner, 'tv', tv);
  await untilEnriched(server.owner);
});

after(() => server.stop());

test('the intro is found after any cold open, in any codec and at any loudness', async () => {
  const episodes = await episodesOf(server.owner, 'Harbour');

  COLD_OPENS_SEC.forEach((coldOpenSec, at) => {
    assertNear(episodes[at].introStartSec, coldOpenSec);
    assertNear(episodes[at].introEndSec, coldOpenSec + INTRO_SEC);
  });
});

test('the credits are found by their music', async () => {
  const episodes = await episodesOf(server.owner, 'Harbour');

  COLD_OPENS_SEC.forEach((coldOpenSec, at) =>
    assertNear(
      episodes[at].creditsStartSec,
      coldOpenSec + INTRO_SEC + STORY_SEC,
    ),
  );
});

test('an episode that was alone gets its intro when the next one arrives', async () => {
  await makeThemedEpisode('Weekly', 2);
  await scanAndEnrich();
  const [alone] = await episodesOf(server.owner, 'Weekly');
  assert.equal(alone.introEndSec, null);

  await makeThemedEpisode('Weekly', 3);
  await scanAndEnrich();

  const [joined] = await episodesOf(server.owner, 'Weekly');
  assertNear(joined.introEndSec, COLD_OPENS_SEC[1] + INTRO_SEC);
});

test('an episode replaced by a cut with no intro loses its Skip Intro', async () => {
  await Promise.all([1, 2].map(episode => makeThemedEpisode('Recut', episode)));
  await scanAndEnrich();
  const [original] = await episodesOf(server.owner, 'Recut');
  assertNear(original.introEndSec, INTRO_SEC);

  await makeEpisode(tv, { series: 'Recut', episode: 1, sounds: [talk(40, 3)] });
  await scanAndEnrich();

  const [recut] = await episodesOf(server.owner, 'Recut');
  assert.equal(recut.introEndSec, null);
});

test('reaching a chapter called "End Credits" finishes a movie', async () => {
  const movies = scratchFolder();
  const chapters = await writeFile(
    path.join(scratchFolder(), 'chapters.txt'),
    ';FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/1\nSTART=70\nEND=100\ntitle=End Credits\n',
  );
  await makeMedia(
    path.join(movies, 'Dusk (2020).mkv'),
    '-f lavfi -i color=s=32x18:r=1:d=100 -i',
    [chapters],
  );
  await addSource(server.owner, 'movies', movies);
  await untilEnriched(server.owner);
  const movie = await findItem(server.owner, 'movie', 'Dusk');

  assert.equal((await watchTo(movie, 69)).body.finished, false);
  assert.equal((await watchTo(movie, 71)).body.finished, true);
});
