import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { addSource, findItem } from '../../server/test/support/library';
import { makeTrack } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { waitFor } from '../../server/test/support/waitFor';
import { button, download, openDetail, openFromMenu } from './support/app';
import { seekTo } from './support/player';
import { audioOf, untilHeardPast } from './support/preview';
import { startStage } from './support/stage';

// Neither the files' names nor the titles sort into playing order.
const STEPS = [
  { file: 'd.mp3', title: 'Path', disc: 1, track: 1 },
  { file: 'c.flac', title: 'Gate', disc: 1, track: 2 },
  { file: 'b.m4a', title: 'Porch', disc: 1, track: 10 },
  { file: 'a.opus', title: 'Door', disc: 2, track: 1 },
];
// Chromium can't play AIFF, so the server converts the first.
const LONG_FILES = ['01 Drift.aiff', '02 Ebb.mp3', '03 Flow.mp3'];

const folder = scratchFolder();
let stage;
let page;

before(async () => {
  const make = (file, tags, durationSec) =>
    makeTrack(path.join(folder, 'Ada', file), tags, { durationSec });
  await Promise.all([
    ...STEPS.map(({ file, ...tags }) =>
      make(`Steps/${file}`, { ...tags, artist: 'Ada', album: 'Steps' }, 3),
    ),
    ...LONG_FILES.map(file => make(`Tides/${file}`, {}, 120)),
  ]);
  stage = await startStage();
  await addSource(stage.server.owner, 'music', folder);
});
beforeEach(async () => {
  page = await stage.openApp();
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

async function playAlbum(title) {
  await openDetail(page, title, 'Music');
  await button(page, 'Play').click();
}

/** Resolves to the titles whose sound ran, once the music has stopped. */
const titlesHeard = () =>
  page.evaluate(async () => {
    const titles = new Set();
    for (;;) {
      const { tracks, index, isPlaying, positionSec } =
        window.porchlightPreview.audio();
      if (isPlaying && positionSec > 0.2) {
        titles.add(tracks[index].title);
      } else if (!isPlaying && index === 0 && titles.size > 1) {
        return [...titles];
      }
      await new Promise(resolve => setTimeout(resolve, 50));
    }
  });

test(
  'Acceptance check 11: an album plays by disc and then by track number',
  { timeout: 120_000 },
  async () => {
    const [heard] = await Promise.all([titlesHeard(), playAlbum('Steps')]);

    assert.deepEqual(heard, ['Path', 'Gate', 'Porch', 'Door']);
  },
);

test('a converted track plays, and plays on from a seek', async () => {
  await playAlbum('Tides');
  await untilHeardPast(page, 0.2);
  await button(page, /^Now playing/).click();
  await seekTo(page, 90);

  const { tracks, index } = await untilHeardPast(page, 91);
  assert.match(tracks[index].url, /converted\.m3u8$/);
});

test('a track that is dragged to the top of the queue stays there after a restart', async () => {
  await playAlbum('Tides');
  await button(page, /^Now playing/).click();
  await button(page, /^Queue/).click();
  await button(page, 'Reorder Flow').hover();
  const top = await button(page, 'Reorder Drift').boundingBox();
  await page.mouse.down();
  await button(page, 'Reorder Flow')
    .and(page.locator('[aria-selected=true]'))
    .waitFor();
  await page.mouse.move(top.x + top.width / 2, top.y, { steps: 20 });
  await page.mouse.up();
  await waitFor(async () => (await audioOf(page)).index === 1);

  await page.reload();
  await button(page, 'Now playing, Drift, paused').click();
  await button(page, 'Play').click();

  const { tracks } = await untilHeardPast(page, 0.2);
  assert.deepEqual(
    tracks.map(track => track.title),
    ['Flow', 'Drift', 'Ebb'],
  );
});

async function downloadPlaylist(name, titles) {
  const { owner } = stage.server;
  const tracks = await Promise.all(
    titles.map(title => findItem(owner, 'track', title)),
  );
  await owner.post('/playlists', { name, itemIds: tracks.map(({ id }) => id) });
  await openFromMenu(page, 'Playlists');
  await button(page, new RegExp(`^${name}`)).click();
  await download(page, 'Download playlist');
  await button(page, 'Downloaded').waitFor();
}

test(
  'a downloaded playlist plays in its order with the server stopped and the app restarted',
  { timeout: 120_000 },
  async () => {
    await downloadPlaylist('Walk', ['Door', 'Path', 'Gate']);
    await stage.server.switchOff();
    try {
      await page.reload();
      await button(page, 'Downloads').click();
      const [heard] = await Promise.all([
        titlesHeard(),
        button(page, /^Door,/).click(),
      ]);

      assert.deepEqual(heard, ['Door', 'Path', 'Gate']);
    } finally {
      await stage.server.switchOn();
    }
  },
);
