import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { addSource } from '../../server/test/support/library';
import { scratchFolder } from '../../server/test/support/scratch';
import { waitFor } from '../../server/test/support/waitFor';
import { button, openDetail } from './support/app';
import { PHONE_LANDSCAPE } from './support/browser';
import {
  choose,
  pause,
  positionSecOf,
  pressPlay,
  resume,
  seekTo,
  untilDecoding,
  untilPictureHeight,
} from './support/player';
import {
  FORMATS,
  INTRO,
  makeMovies,
  makeSeries,
} from './support/playerLibrary';
import { startStage } from './support/stage';

const movies = scratchFolder();
const series = scratchFolder();
let stage;
let page;

before(async () => {
  await Promise.all([makeMovies(movies), makeSeries(series)]);
  stage = await startStage();
  await addSource(stage.server.owner, 'movies', movies);
  await addSource(stage.server.owner, 'tv', series);
});
beforeEach(async () => {
  page = await stage.openApp();
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

function assertNear(actualSec, expectedSec, withinSec) {
  assert.ok(
    Math.abs(actualSec - expectedSec) <= withinSec,
    `${actualSec} s is not within ${withinSec} s of ${expectedSec} s`,
  );
}

/** Plays a title until it decodes, then pauses it with the phone on its side. */
async function playAndPause(title, segment) {
  await openDetail(page, title, segment);
  await pressPlay(page);
  await pause(page);
  await page.setViewportSize(PHONE_LANDSCAPE);
  await page.getByText('Subtitles and audio').waitFor();
}

test('Acceptance check 3: a movie left at 20 min shows in Continue watching, and resumes there', async () => {
  await playAndPause('Long Evening');
  await seekTo(page, 1200);
  await resume(page);
  await untilDecoding(page, 1190);
  await pause(page);
  await button(page, 'Close').click();
  await button(page, /^Resume/).waitFor();

  await page.reload();
  const row = page.getByLabel('Continue watching', { exact: true });
  await button(row, /^Long Evening, movie, \d+ minutes left/).click();
  assertNear(await pressPlay(page, /^Resume from/), 1200, 10);
});

test('Acceptance check 9: embedded and external subtitles are both listed, and switch with the picture standing still', async () => {
  await playAndPause('Two Tongues');
  const addressOfVideo = () => page.locator('video').getAttribute('src');
  const address = await addressOfVideo();

  await choose(page, 'Subtitles and audio', 'French, Embedded');
  await page.getByText('Bonsoir.').waitFor();
  await page.getByRole('radio', { name: 'English, External' }).click();
  await page.getByText('Good evening.').waitFor();

  assert.equal(await page.getByText('Bonsoir.').count(), 0);
  assert.equal(await addressOfVideo(), address);
});

test('Acceptance check 10: Skip Intro shows inside the intro, and jumps to its end', async () => {
  await playAndPause('Night Ferry', 'TV');
  await seekTo(page, INTRO.startSec + 5);
  await button(page, 'Skip Intro').waitFor();
  await seekTo(page, INTRO.startSec - 5);
  await button(page, 'Skip Intro').waitFor({ state: 'detached' });

  await seekTo(page, INTRO.startSec + 5);
  await button(page, 'Skip Intro').click();
  await button(page, 'Skip Intro').waitFor({ state: 'detached' });
  assertNear(await positionSecOf(page), INTRO.endSec, 0.3);
  await resume(page);
  await untilDecoding(page, INTRO.endSec);
});

for (const { title, description } of FORMATS) {
  test(`${description} plays, and plays on after a seek`, async () => {
    await playAndPause(title);
    await seekTo(page, 60);
    assertNear(await positionSecOf(page), 60, 1);
    await resume(page);
    await untilDecoding(page, 61);
  });
}

test('a change of quality keeps the position', async () => {
  await playAndPause('Wide Picture');
  await seekTo(page, 40);
  await choose(page, 'Quality, Auto', /^480p/);
  await untilPictureHeight(page, 480);
  assertNear(await positionSecOf(page), 40, 1);
  await resume(page);
  await untilDecoding(page, 41);
});

test('a film goes to a Cast display and comes back at the position it reached', async () => {
  await playAndPause('Big Screen');
  await seekTo(page, 30);
  await button(page, 'Cast').click();
  await button(page, 'Living room TV').click();
  await waitFor(() =>
    page.evaluate(() => window.porchlightPreview.cast().positionSec > 33),
  );

  await button(page, 'Cast, connected').click();
  await button(page, 'Play on this phone').click();
  assert.ok((await untilDecoding(page)) > 32);
});

test('dragging the picture down closes the player', async () => {
  await playAndPause('Short Visit');
  await page.mouse.move(200, 110);
  await page.mouse.down();
  await page.mouse.move(200, 330, { steps: 10 });
  await page.mouse.up();
  await page.locator('video').waitFor({ state: 'detached' });
});

test('a broken file gives a plain message', async () => {
  await openDetail(page, 'Spoilt Reel');
  const file = path.join(movies, 'Spoilt Reel.mp4');
  const bytes = await fs.readFile(file);
  await fs.writeFile(
    file,
    bytes.fill(0xff, bytes.indexOf('mdat') + 4, bytes.lastIndexOf('moov') - 4),
  );

  await button(page, 'Play').click();
  await page
    .getByRole('alert')
    .getByText(/damaged/)
    .waitFor();
  assert.equal(await page.getByRole('progressbar').count(), 0);
});
