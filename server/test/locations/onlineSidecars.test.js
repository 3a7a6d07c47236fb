import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';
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

  async function mediaWithNfo(video, file, text) {
    const media = await mediaWith(video);
    await media.write(file, text);
    return media;
  }

  /** A film for all ages, whose NFO file was read and has left the disk. */
  async function readThenEvicted() {
    const media = await mediaWithNfo(FILM, NFO, rated('G'));
    await home.add('movies', media);
    await makeOnlineOnly(media.pathOf(NFO));
    await home.rescan();
    return media;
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
      const media = await mediaWithNfo(video, sidecar, 'x'.repeat(1024));
      await makeOnlineOnly(media.pathOf(sidecar));
      await home.add(type, media);
      await untilEnriched(home.owner);
      assert.equal(await wasFetched(media.pathOf(sidecar)), false);
    });
  }

  it('is named among the problems, with what to do', async () => {
    const media = await mediaWithNfo(FILM, NFO, rated('R'));
    await makeOnlineOnly(media.pathOf(NFO));
    const [{ path, reason }] = await home.problems(
      await home.add('movies', media),
    );
    assert.equal(path, NFO);
    assert.match(reason, /only online.*keep it on this computer.*age limit/);
  });

  it('keeps its film from a child who may see what is unrated', async () => {
    const media = await mediaWithNfo(FILM, NFO, rated('R'));
    await makeOnlineOnly(media.pathOf(NFO));
    await home.add('movies', media);
    assert.deepEqual(
      [await home.titles('movie'), await childSees('movie')],
      [['Harbour'], 0],
    );
  });

  it("keeps its series' episodes from that child", async () => {
    const media = await mediaWithNfo(
      'Tides/S01E01.mp4',
      SHOW_NFO,
      rated('TV-MA', 'tvshow'),
    );
    await makeOnlineOnly(media.pathOf(SHOW_NFO));
    await home.add('tv', media);
    const { children } = await home.find('series', 'Tides');
    await child.get(`/items/${children[0].id}`).expect(404);
  });

  it('gives its film to the child once it is on the disk', async () => {
    const media = await mediaWithNfo(FILM, NFO, rated('G'));
    await makeOnlineOnly(media.pathOf(FILM));
    const download = await makeOnlineOnly(media.pathOf(NFO));
    await home.add('movies', media);

    await download();
    await home.rescan();
    assert.deepEqual(
      [await home.titles('movie'), await childSees('movie')],
      [['Port'], 1],
    );
  });

  it("gives way to the owner's own rating", async () => {
    const media = await mediaWithNfo(FILM, NFO, rated('G'));
    await makeOnlineOnly(media.pathOf(NFO));
    await home.add('movies', media);
    const [{ id }] = await home.list('movie');
    await home.owner.patch(`/items/${id}`, { ageRating: 'G' }).expect(204);
    assert.equal(await childSees('movie'), 1);
  });

  it('gives its film to the child also after its source was added anew', async () => {
    const media = await mediaWithNfo(`Old/${FILM}`, `Old/${NFO}`, rated('G'));
    const download = await makeOnlineOnly(media.pathOf(`Old/${NFO}`));
    const { id } = await home.add('movies', { root: media.pathOf('Old') });
    await home.owner.delete(`/sources/${id}`).expect(204);

    await download();
    await media.move('Old', 'New');
    await home.add('movies', { root: media.pathOf('New') });
    assert.equal(await childSees('movie'), 1);
  });

  it('keeps the details that it gave when its film is read again', async () => {
    const media = await readThenEvicted();
    await media.addClip(FILM, { durationSec: 3 });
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
    const media = await readThenEvicted();
    const download = await makeOnlineOnly(media.pathOf(FILM));
    await home.rescan();
    await download();
    await home.rescan();
    assert.equal(await childSees('movie'), 1);
  });

  it('takes its film from the child when it changes online', async () => {
    const media = await readThenEvicted();
    await media.write('changed', rated('NC-17'));
    await makeOnlineOnly(media.pathOf('changed'));
    await media.move('changed', NFO);
    await home.rescan();
    assert.equal(await childSees('movie'), 0);
  });

  it('leaves the child its series when an episode arrives', async () => {
    const media = await mediaWithNfo(
      'Tides/S01E01.mp4',
      SHOW_NFO,
      rated('TV-G', 'tvshow'),
    );
    await home.add('tv', media);
    await makeOnlineOnly(media.pathOf(SHOW_NFO));
    await media.addClip('Tides/S01E02.mp4');
    await home.rescan();
    const [{ title }] = await listItems(child, 'series');
    assert.equal(title, 'Port');
  });
});
