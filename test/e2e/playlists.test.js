import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { MediaFolder } from '../../server/test/scanner/support/mediaFolder';
import { addSource, listItems } from '../../server/test/support/library';
import { makeTrack } from '../../server/test/support/media';
import { waitFor } from '../../server/test/support/waitFor';
import { button, openFromMenu } from './support/app';
import { middleOf, swipe, touch } from './support/fingers';
import { startStage } from './support/stage';

const SONGS = ['Alder', 'Birch', 'Cedar', 'Damson'];
const FILM = 'Heron';

let stage;
let owner;
let items;

before(async () => {
  const [music, films] = [new MediaFolder(), new MediaFolder()];
  for (const title of SONGS) {
    await makeTrack(
      music.pathOf(`${title}.mp3`),
      { title },
      { durationSec: 3 },
    );
  }
  await films.addClip(`${FILM}.mp4`);
  stage = await startStage();
  ({ owner } = stage.server);
  await addSource(owner, 'music', music.root);
  await addSource(owner, 'movies', films.root);
  items = [
    ...(await listItems(owner, 'track')),
    ...(await listItems(owner, 'movie')),
  ];
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

const idsOf = titles =>
  titles.map(title => items.find(item => item.title === title).id);

async function goToPlaylist(page, name) {
  await openFromMenu(page, 'Playlists');
  await button(page, new RegExp(`^${name},`)).click();
  await button(page, /^Reorder /)
    .first()
    .waitFor();
}

async function openNewPlaylist(name, titles) {
  const { body } = await owner.post('/playlists', {
    name,
    itemIds: idsOf(titles),
  });
  const page = await stage.openApp({ hasTouch: true });
  await goToPlaylist(page, name);

  const untilStored = expected =>
    waitFor(async () => {
      const { itemIds } = (await owner.get(`/playlists/${body.id}`)).body;
      return itemIds.join() === idsOf(expected).join();
    });
  return { page, untilStored };
}

const shownTitles = page =>
  button(page, /^Reorder /).evaluateAll(handles =>
    handles.map(handle => handle.ariaLabel.replace('Reorder ', '')),
  );

test('Acceptance check 6: item 3 dragged to the top is still there after a restart', async () => {
  const dragged = ['Cedar', 'Alder', 'Birch', 'Damson'];
  const { page, untilStored } = await openNewPlaylist('Trees', SONGS);
  const handle = button(page, 'Reorder Cedar');
  const top = await button(page, 'Reorder Alder').boundingBox();
  const distance = (await handle.boundingBox()).y - top.y + top.height / 2;

  const finger = await touch(page, await middleOf(handle));
  await handle.and(page.locator('[aria-selected=true]')).waitFor();
  await finger.slide({ byY: -distance });
  await finger.lift();
  await untilStored(dragged);

  await stage.server.restart();
  await page.reload();
  await goToPlaylist(page, 'Trees');
  assert.deepEqual(await shownTitles(page), dragged);
});

test('a swipe removes an entry, and Undo puts it back in its place', async () => {
  const { page, untilStored } = await openNewPlaylist('Wood', SONGS);
  const row = await middleOf(button(page, 'More for Birch'));
  await swipe(page, row, { byX: -220 });
  await untilStored(['Alder', 'Cedar', 'Damson']);

  await button(page, 'Undo').click();
  await untilStored(SONGS);
});

test('a finger on an entry scrolls a long playlist', async () => {
  const titles = [FILM, ...SONGS, ...SONGS, ...SONGS];
  const { page } = await openNewPlaylist('Forest', titles);
  const entry = button(page, `More for ${FILM}`);
  const start = await middleOf(entry);
  const finger = await touch(page, start);
  await finger.slide({ byY: -200 });
  await waitFor(async () => (await middleOf(entry)).y < start.y - 100);
});

test('a song, a film and a song play through by themselves', async () => {
  const mix = ['Birch', FILM, 'Alder'];
  const { page } = await openNewPlaylist('Mix', mix);
  await button(page, 'Play').click();

  const played = await waitFor(async () => {
    const { body } = await owner.get('/history');
    return body.items.length === mix.length && body.items;
  });
  assert.deepEqual(played.map(entry => entry.item.title).reverse(), mix);
});
