import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { MediaFolder } from '../../server/test/scanner/support/mediaFolder';
import { addSource, listItems } from '../../server/test/support/library';
import { makeTrack } from '../../server/test/support/media';
import { button, openFromMenu } from './support/app';
import { startStage } from './support/stage';

const BETWEEN_TAPS_MS = 250;
const SONG_START_MS = 1000;
// Enough for a song to lie under every part of a sheet.
const ENTRY_COUNT = 20;

let stage;
let owner;

before(async () => {
  const music = new MediaFolder();
  await makeTrack(
    music.pathOf('Alder.mp3'),
    { title: 'Alder' },
    { durationSec: 60 },
  );
  stage = await startStage();
  ({ owner } = stage.server);
  await addSource(owner, 'music', music.root);
  const [song] = await listItems(owner, 'track');
  const itemIds = Array(ENTRY_COUNT).fill(song.id);
  // The others lift the newest playlist's row in the sheet clear of the dock.
  for (const name of ['Trees', 'Hills', 'Lakes', 'Roads']) {
    await owner.post('/playlists', { name, itemIds });
  }
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

async function openSongs() {
  const page = await stage.openApp();
  await openFromMenu(page, 'Playlists');
  await button(page, /^Trees,/).click();
  return page;
}

/** The page times the second tap itself, so that a busy computer cannot make it late. */
async function doubleTap(control) {
  await control.click({ trial: true });
  await control.evaluate(async (element, pauseMs) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const tap = () =>
      document
        .elementFromPoint(x + width / 2, y + height / 2)
        .dispatchEvent(new MouseEvent('click', { bubbles: true }));
    const pause = new Promise(resolve => setTimeout(resolve, pauseMs));
    tap();
    await pause;
    tap();
  }, BETWEEN_TAPS_MS);
  await control.page().waitForTimeout(SONG_START_MS);
}

const miniPlayer = page => button(page, /^Now playing/);

test('a double tap in a sheet starts no song under it', async () => {
  await owner.post('/playlists', { name: 'Supper' });
  const page = await openSongs();
  await button(page, 'More for Alder').first().click();
  await button(page, 'Add to playlist').click();
  await doubleTap(button(page.getByRole('dialog'), /^Supper,/));
  assert.equal(await miniPlayer(page).count(), 0);
});

test('a double tap on a playlist adds the song once', async () => {
  const { body } = await owner.post('/playlists', { name: 'Lunch' });
  const page = await openSongs();
  await button(page, 'More for Alder').first().click();
  await button(page, 'Add to playlist').click();
  await doubleTap(button(page.getByRole('dialog'), /^Lunch,/));
  await page.getByText('Added to Lunch').waitFor();
  const stored = await owner.get(`/playlists/${body.id}`);
  assert.equal(stored.body.itemIds.length, 1);
});

test('a double tap on Undo starts no song under the toast', async () => {
  const page = await openSongs();
  await button(page, 'More for Alder').first().click();
  await button(page, /^Remove from/).click();
  await doubleTap(button(page, 'Undo'));
  assert.equal(await miniPlayer(page).count(), 0);
});

test('a double tap that closes Now playing stays on the screen under it', async () => {
  const page = await openSongs();
  await button(page, 'Play').click();
  await miniPlayer(page).click();
  await doubleTap(button(page.getByRole('dialog'), /^Close/));
  assert.ok(await button(page, 'More for Alder').first().isVisible());
});
