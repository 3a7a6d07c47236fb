import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import { shelfWith } from '../scanner/support/shelf';
import { untilEnriched } from '../support/library';
import { makeMedia } from '../support/media';
import { waitFor } from '../support/waitFor';
import { shareStudio } from './support/studio';

const FILM = 'Harbour (2001).mp4';
const DATE = new Date(2021, 5, 1);
const NEEDS_SPARSE_FILES = { skip: process.platform === 'win32' };

const home = shareStudio();
const connect = (type, { root }) =>
  home.connect(type, { path: root, isCloud: true });

/**
 * Leaves a file as a sync client does, with its size and date but no content,
 * so reading it would find it damaged. Resolves to the way to download it again.
 */
async function makeOnlineOnly(shelf, file) {
  const content = await fs.readFile(shelf.pathOf(file));
  await fs.truncate(shelf.pathOf(file), 0);
  await fs.truncate(shelf.pathOf(file), content.length);
  await fs.utimes(shelf.pathOf(file), DATE, DATE);
  return () => shelf.write(file, content, DATE);
}

describe('a cloud folder', NEEDS_SPARSE_FILES, () => {
  it('lists an online-only film by its name, without reading it', async () => {
    const shelf = await shelfWith(FILM);
    await makeOnlineOnly(shelf, FILM);
    const { problemCount } = await connect('movies', shelf);

    const { year, durationSec, artworkUrl } = await home.find(
      'movie',
      'Harbour',
    );
    assert.deepEqual(
      [year, durationSec, artworkUrl, problemCount],
      [2001, null, null, 0],
    );
  });

  it('reads a film that is on the disk at once', async () => {
    await connect('movies', await shelfWith(FILM));
    await untilEnriched(home.owner);
    const { durationSec, thumbhash } = await home.find('movie', 'Harbour');
    assert.ok(durationSec && thumbhash);
  });

  it('lists online-only episodes under their series', async () => {
    const shelf = await shelfWith('Tides/S01E02.mp4');
    await makeOnlineOnly(shelf, 'Tides/S01E02.mp4');
    await connect('tv', shelf);

    const { children, artworkUrl } = await home.find('series', 'Tides');
    assert.deepEqual([children[0].episode, artworkUrl], [2, null]);
  });

  it('learns the rest about a film as it plays, without ending that playback', async () => {
    const shelf = await shelfWith(FILM);
    const download = await makeOnlineOnly(shelf, FILM);
    await connect('movies', shelf);
    const [movie] = await home.list('movie');

    await download();
    const { url } = await home.play(movie);
    await waitFor(async () => (await home.list('movie'))[0].thumbhash);
    assert.equal(Math.round((await home.open(movie)).durationSec), 2);
    await home.owner.get(url).expect(200);
  });

  it('gives a played track its tags, and keeps it the same item', async () => {
    const shelf = await shelfWith();
    await shelf.addTrack('Gulls/Shore/01 one.mp3', { title: 'Low Tide' });
    const download = await makeOnlineOnly(shelf, 'Gulls/Shore/01 one.mp3');
    await connect('music', shelf);
    const [track] = await home.list('track');
    assert.equal(track.album, 'Shore');

    await download();
    await home.play(track);
    await waitFor(async () => (await home.open(track)).title === 'Low Tide');
  });

  it('measures a photo once it has been shown', async () => {
    const shelf = await shelfWith();
    await makeMedia(
      shelf.pathOf('a.jpg'),
      '-f lavfi -i color=red:s=32x24 -frames:v 1',
    );
    const download = await makeOnlineOnly(shelf, 'a.jpg');
    await connect('photos', shelf);
    const [photo] = await home.list('photo');

    await download();
    await home.owner.get(photo.artworkUrl).expect(200);
    await waitFor(async () => (await home.open(photo)).width === 32);
  });

  it('knows a video that was renamed after its content left the disk', async () => {
    const shelf = await shelfWith();
    await shelf.addClip('Picnic.mp4', { date: DATE });
    await connect('homevideos', shelf);
    const [{ id }] = await home.list('homevideo');

    await makeOnlineOnly(shelf, 'Picnic.mp4');
    await shelf.move('Picnic.mp4', '2021/Lunch.mp4');
    await home.rescan();
    assert.equal((await home.open({ id })).file, '2021/Lunch.mp4');
  });
});
