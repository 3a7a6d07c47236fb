import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { busyHousehold, WAYS_BACK } from '../../removal/support';
import { mediaWith } from '../../scanner/support/mediaFolder';
import { allow, changeProfile, hide } from './support';

const KITE = 'All/Kite (2001).mp4';

const home = busyHousehold();

const childWith = (...newPicks) =>
  home.server.addViewer({ ageLimit: 6, newPicks });
const teenagerWith = (...newPicks) => home.server.addViewer({ newPicks });

async function libraryWithKite() {
  const media = await mediaWith(KITE, 'All/Storm (2002).mp4');
  const source = await home.add('movies', media);
  return { media, source, kite: await home.find('movie', 'Kite') };
}

test('a tick follows a renamed file', async () => {
  const { media, kite } = await libraryWithKite();
  const child = await childWith(allow(kite));
  await media.move(KITE, 'All/Red Kite (2001).mp4');
  await home.rescan();
  assert.deepEqual(await home.seenBy(child, 'movie'), ['Red Kite']);
});

test('ticks and unticks return with a removed source, at a new path', async () => {
  const { media, source, kite } = await libraryWithKite();
  const child = await childWith(allow(kite));
  const teenager = await teenagerWith(hide(kite));
  await WAYS_BACK['at a new path'](home, source, media);
  assert.deepEqual(
    [await home.seenBy(child, 'movie'), await home.seenBy(teenager, 'movie')],
    [['Kite'], ['Storm']],
  );
});

test("an unticked movie's copy in another source is hidden too", async () => {
  const { media, kite } = await libraryWithKite();
  const teenager = await teenagerWith(hide(kite));
  const other = await mediaWith();
  await fs.cp(media.pathOf(KITE), other.pathOf(KITE), {
    preserveTimestamps: true,
  });
  await home.add('movies', other);
  assert.deepEqual(await home.titles('movie'), ['Kite', 'Kite', 'Storm']);
  assert.deepEqual(await home.seenBy(teenager, 'movie'), ['Storm']);
});

test('episodes that leave an unticked series for a new one stay hidden', async () => {
  const media = await mediaWith(
    'Otters/Otters S01E01.mp4',
    'Otters/Otters S02E01.mp4',
  );
  await home.add('tv', media);
  const teenager = await teenagerWith(
    hide(await home.find('series', 'Otters')),
  );
  await media.move(
    'Otters/Otters S02E01.mp4',
    'Sea Otters/Sea Otters S01E01.mp4',
  );
  await home.rescan();
  assert.deepEqual(await home.titles('series'), ['Otters', 'Sea Otters']);
  assert.deepEqual(await home.seenBy(teenager, 'episode'), []);
});

test('where a ticked and an unticked movie turn out to be one, it is hidden', async () => {
  const { media, kite } = await libraryWithKite();
  await media.copy(KITE, 'All/Harbour (2001).mp4');
  await home.rescan();
  const child = await childWith(allow(kite));
  await changeProfile(home.server, child, {
    newPicks: [hide(await home.find('movie', 'Harbour'))],
  });
  await media.remove(KITE);
  await home.rescan();
  assert.equal((await home.find('movie', 'Harbour')).id, kite.id);
  assert.deepEqual(await home.seenBy(child, 'movie'), []);
});

test('an unticked series stays hidden when its folder is split in two', async () => {
  const media = await mediaWith(
    'Otters/S01E01.mp4',
    'Otters/S02E01.mp4',
    'Otters/S03E01.mp4',
  );
  await home.add('tv', media);
  const teenager = await teenagerWith(
    hide(await home.find('series', 'Otters')),
  );
  await media.move('Otters/S02E01.mp4', 'Sea Otters/S01E01.mp4');
  await media.move('Otters/S03E01.mp4', 'River Otters/S01E01.mp4');
  await home.rescan();
  assert.deepEqual(await home.seenBy(teenager, 'series'), []);
});

test("an unticked series' new season is hidden on another disk too", async () => {
  await home.add('tv', await mediaWith('Otters/S01E01.mp4'));
  const teenager = await teenagerWith(
    hide(await home.find('series', 'Otters')),
  );
  await home.add('tv', await mediaWith('Otters/S02E01.mp4'));
  assert.deepEqual(await home.seenBy(teenager, 'episode'), []);
});

test('a better copy of an unticked movie is hidden in another source too', async () => {
  const { kite } = await libraryWithKite();
  const teenager = await teenagerWith(hide(kite));
  await home.add('movies', await mediaWith('Kite (2001) 2160p.mp4'));
  assert.deepEqual(await home.seenBy(teenager, 'movie'), ['Storm']);
});

test('one version of an unticked movie stays hidden under a new name', async () => {
  const media = await mediaWith(KITE, 'All/Kite (2001) 2160p.mp4');
  await home.add('movies', media);
  const teenager = await teenagerWith(hide(await home.find('movie', 'Kite')));
  await media.move(KITE, 'All/Red Kite (2001).mp4');
  await home.rescan();
  assert.deepEqual(await home.seenBy(teenager, 'movie'), []);
});
