import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { beforeEach, describe, it } from 'node:test';
import { mediaWith } from '../scanner/support/mediaFolder';
import { untilIndexed } from '../support/library';
import { busyHousehold } from './support';

const SHARKS = 'Late/Sharks (2003).mp4';
const OTHERS = ['Kids/Kittens (2002).mp4', 'Kids/Puppies (2004).mp4'];

describe('a removed source', () => {
  // The work that follows a scan has to leave a removed source alone too.
  const home = busyHousehold({ enriches: true });
  let media, source, film;

  beforeEach(async () => {
    media = await mediaWith(SHARKS, ...OTHERS);
    source = await home.add('movies', media);
    film = await home.find('movie', 'Sharks');
    await home.watch(film);
    await home.like(film);
  });

  const addAgain = () =>
    home.owner.post(`/removed-sources/${source.id}/restore`);
  const erase = () => home.owner.delete(`/removed-sources/${source.id}`);

  it('leaves every list at once', async () => {
    await home.addChannel({ kinds: ['movie'] });
    await home.owner.delete(`/sources/${source.id}`).expect(204);

    for (const address of [
      '/sources',
      '/home',
      '/library?kind=movie',
      '/search?q=shark',
      '/favorites',
      '/history',
      '/channels',
      '/channels/choices?rule=folders',
    ]) {
      const answer = JSON.stringify(await home.ask(address));
      assert.doesNotMatch(answer, new RegExp(`Sharks|${source.id}`), address);
    }
  });

  it('serves nothing at the addresses that were signed for it', async () => {
    const { body } = await home.owner.post(`/playback/${film.id}`).expect(200);
    await home.remove(source);

    await home.server.stranger.get(body.url).expect(404);
    await home.server.stranger.get(film.artworkUrl).expect(404);
  });

  it('is not scanned, also after a restart', async () => {
    await home.remove(source);
    await media.addClip('Wolves (2001).mp4');
    await home.server.restart();
    await home.rescan();

    const { state, filesFound } = await home.ask('/scan');
    assert.deepEqual([state, filesFound], ['idle', 0]);
    assert.deepEqual(await home.list('movie'), []);
  });

  it('takes the progress that a phone made offline', async () => {
    const sam = await home.server.addViewer();
    await home.remove(source);
    await home.watch(film, sam);
    await home.add('movies', media);

    const { body } = await sam.get(`/items/${film.id}`).expect(200);
    assert.equal(body.progress.positionSec, 1);
  });

  it("does not forbid a child's downloads", async () => {
    const child = await home.server.addViewer({ sourceIds: [source.id] });
    await home.remove(source);

    const { body } = await child
      .post('/downloads/review', { itemIds: [film.id] })
      .expect(200);
    assert.deepEqual(body.forbiddenIds, []);
  });

  it('is listed apart, with what erasing it would lose', async () => {
    await home.addPlaylist([film, film]);
    await home.correct(film, { year: 1975 });
    await home.rateFolder(source, 'Kids', 'G');
    await home.choosePoster(film);
    await home.remove(source);

    const [{ name, path, kept }] = await home.ask('/removed-sources');
    assert.deepEqual([name, path], ['Shelf', media.root]);
    assert.deepEqual(kept, {
      items: 3,
      played: 1,
      favorites: 1,
      playlistEntries: 2,
      corrections: 2,
      pictures: 1,
    });
  });

  it('comes back with Add again', async () => {
    await home.remove(source);
    await addAgain().expect(200);
    await untilIndexed(home.owner);

    assert.equal((await home.open(film)).isFavorite, true);
  });

  it('shows no path, and is not added again, for a phone that is away', async () => {
    const viaProxy = request => request.set('X-Forwarded-For', '203.0.113.7');
    await home.remove(source);

    const { body } = await viaProxy(home.owner.get('/removed-sources'));
    assert.equal(body[0].path, '');
    await viaProxy(addAgain()).expect(403);
  });

  it('is refused by Add again while another source has its folder', async () => {
    await home.remove(source);
    await home.addAt('movies', media.pathOf('Kids'));

    await addAgain().expect(409);
  });

  it('keeps the rest when only one of its folders has returned', async () => {
    const kittens = await home.find('movie', 'Kittens');
    await home.remove(source);
    await home.remove(await home.addAt('movies', media.pathOf('Kids')));
    await home.add('movies', media);

    assert.equal((await home.open(film)).isFavorite, true);
    assert.equal((await home.find('movie', 'Kittens')).id, kittens.id);
  });

  it('does not lose a film to a stray copy in another source', async () => {
    const other = await mediaWith('A (2001).mp4', 'B (2001).mp4');
    await fs.cp(media.pathOf(SHARKS), other.pathOf(SHARKS));
    await home.add('movies', other);
    await home.remove(source);
    await other.addClip('C (2001).mp4');
    await home.rescan();
    await home.add('movies', media);

    const sam = await home.server.addViewer({ sourceIds: [source.id] });
    await sam.get(`/items/${film.id}`).expect(200);
  });

  it('starts afresh once it has been erased', async () => {
    await home.remove(source);
    await erase().expect(204);
    await home.add('movies', media);

    const { id, isFavorite } = await home.find('movie', 'Sharks');
    assert.deepEqual([id === film.id, isFavorite], [false, false]);
  });

  it('is the only kind that can be erased', async () => {
    await erase().expect(404);

    assert.equal((await home.open(film)).isFavorite, true);
  });
});
