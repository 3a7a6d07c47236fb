import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { shareHousehold, shelfWith } from '../scanner/support/shelf';
import { listItems, untilEnriched } from '../support/library';
import {
  makeOnlineOnly,
  NEEDS_SPARSE_FILES,
  nfo,
  wasFetched,
} from './support/onlineOnly';

const FILM = 'Harbour (2001)/Harbour (2001).mp4';
const NFO = 'Harbour (2001)/movie.nfo';
const SHOW_NFO = 'Tides/tvshow.nfo';

const rated = (rating, root = 'movie') =>
  nfo(root, `<title>Port</title><plot>Boats.</plot><mpaa>${rating}</mpaa>`);

describe('an online-only sidecar', NEEDS_SPARSE_FILES, () => {
  const home = shareHousehold();
  let child;

  before(async () => {
    child = await home.server.addViewer({ ageLimit: 7, allowUnrated: true });
  });

  const childSees = async kind => (await listItems(child, kind)).length;

  async function shelfWithNfo(video, file, text) {
    const shelf = await shelfWith(video);
    await shelf.write(file, text);
    return shelf;
  }

  /** A film for all ages, whose NFO file was read and has left the disk. */
  async function readThenEvicted() {
    const shelf = await shelfWithNfo(FILM, NFO, rated('G'));
    await home.add('movies', shelf);
    await makeOnlineOnly(shelf.pathOf(NFO));
    await home.rescan();
    return shelf;
  }

  for (const [type, video, sidecar] of [
    ['movies', FILM, NFO],
    ['movies', FILM, 'Harbour (2001)/poster.jpg'],
    ['movies', FILM, 'Harbour (2001)/fanart.jpg'],
    ['movies', FILM, 'Harbour (2001)/Harbour (2001).idx'],
    ['movies', FILM, '.plexignore'],
    ['tv', 'Tides/S01E01.mp4', 'Tides/poster.jpg'],
    ['photos', 'a.mp4', 'a.mp4.json'],
  ]) {
    it(`is not fetched if it is ${sidecar}`, async () => {
      const shelf = await shelfWithNfo(video, sidecar, 'x'.repeat(1024));
      await makeOnlineOnly(shelf.pathOf(sidecar));
      await home.add(type, shelf);
      await untilEnriched(home.owner);
      assert.equal(await wasFetched(shelf.pathOf(sidecar)), false);
    });
  }

  it('is named among the problems, with what to do', async () => {
    const shelf = await shelfWithNfo(FILM, NFO, rated('R'));
    await makeOnlineOnly(shelf.pathOf(NFO));
    const [{ path, reason }] = await home.problems(
      await home.add('movies', shelf),
    );
    assert.equal(path, NFO);
    assert.match(reason, /only online.*keep it on this computer.*age limit/);
  });

  it('keeps its film from a child who may see what is unrated', async () => {
    const shelf = await shelfWithNfo(FILM, NFO, rated('R'));
    await makeOnlineOnly(shelf.pathOf(NFO));
    await home.add('movies', shelf);
    assert.deepEqual(
      [await home.titles('movie'), await childSees('movie')],
      [['Harbour'], 0],
    );
  });

  it("keeps its series' episodes from that child", async () => {
    const shelf = await shelfWithNfo(
      'Tides/S01E01.mp4',
      SHOW_NFO,
      rated('TV-MA', 'tvshow'),
    );
    await makeOnlineOnly(shelf.pathOf(SHOW_NFO));
    await home.add('tv', shelf);
    const { children } = await home.find('series', 'Tides');
    await child.get(`/items/${children[0].id}`).expect(404);
  });

  it('gives its film to the child once it is on the disk', async () => {
    const shelf = await shelfWithNfo(FILM, NFO, rated('G'));
    await makeOnlineOnly(shelf.pathOf(FILM));
    const download = await makeOnlineOnly(shelf.pathOf(NFO));
    await home.add('movies', shelf);

    await download();
    await home.rescan();
    assert.deepEqual(
      [await home.titles('movie'), await childSees('movie')],
      [['Port'], 1],
    );
  });

  it("gives way to the owner's own rating", async () => {
    const shelf = await shelfWithNfo(FILM, NFO, rated('G'));
    await makeOnlineOnly(shelf.pathOf(NFO));
    await home.add('movies', shelf);
    const [{ id }] = await home.list('movie');
    await home.owner.patch(`/items/${id}`, { ageRating: 'G' }).expect(204);
    assert.equal(await childSees('movie'), 1);
  });

  it('gives its film to the child also after its source was added anew', async () => {
    const shelf = await shelfWithNfo(`Old/${FILM}`, `Old/${NFO}`, rated('G'));
    const download = await makeOnlineOnly(shelf.pathOf(`Old/${NFO}`));
    const { id } = await home.add('movies', { root: shelf.pathOf('Old') });
    await home.owner.delete(`/sources/${id}`).expect(204);

    await download();
    await shelf.move('Old', 'New');
    await home.add('movies', { root: shelf.pathOf('New') });
    assert.equal(await childSees('movie'), 1);
  });

  it('keeps the details that it gave when its film is read again', async () => {
    const shelf = await readThenEvicted();
    await shelf.addClip(FILM, { durationSec: 3 });
    await home.rescan();

    const { description, ageRating, durationSec } = await home.find(
      'movie',
      'Port',
    );
    assert.deepEqual(
      [description, ageRating, Math.round(durationSec)],
      ['Boats.', 'G', 3],
    );
  });

  it('leaves the child its film as that leaves the disk and returns', async () => {
    const shelf = await readThenEvicted();
    const download = await makeOnlineOnly(shelf.pathOf(FILM));
    await home.rescan();
    await download();
    await home.rescan();
    assert.equal(await childSees('movie'), 1);
  });

  it('takes its film from the child when it changes online', async () => {
    const shelf = await readThenEvicted();
    await shelf.write('changed', rated('NC-17'));
    await makeOnlineOnly(shelf.pathOf('changed'));
    await shelf.move('changed', NFO);
    await home.rescan();
    assert.equal(await childSees('movie'), 0);
  });

  it('leaves the child its series when an episode arrives', async () => {
    const shelf = await shelfWithNfo(
      'Tides/S01E01.mp4',
      SHOW_NFO,
      rated('TV-G', 'tvshow'),
    );
    await home.add('tv', shelf);
    await makeOnlineOnly(shelf.pathOf(SHOW_NFO));
    await shelf.addClip('Tides/S01E02.mp4');
    await home.rescan();
    const [{ title }] = await listItems(child, 'series');
    assert.equal(title, 'Port');
  });
});
