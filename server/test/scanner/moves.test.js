import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import { makeMedia } from '../support/media';
import { shareHousehold, shelfWith } from './support/shelf';

const HARBOUR = 'Harbour (2001).mp4';
const ORCHARD = 'Orchard (2002).mp4';
const EPISODES = ['Tides/Tides S01E01.mp4', 'Tides/Tides S01E02.mp4'];

const idsOf = items => items.map(item => item.id);

describe('a file that moves or changes', () => {
  const home = shareHousehold({ enriches: false });

  async function scanned(type, ...files) {
    const shelf = await shelfWith(...files);
    await home.add(type, shelf);
    return shelf;
  }

  it('keeps its id, date, progress and favorite under a new name', async () => {
    const shelf = await scanned('movies', HARBOUR);
    const before = await home.find('movie', 'Harbour');
    const progress = {
      itemId: before.id,
      positionSec: 1,
      updatedAt: new Date(),
    };
    await home.owner.put('/progress', progress).expect(200);
    await home.owner.put(`/favorites/${before.id}`);

    await shelf.move(HARBOUR, 'Drama/Safe Harbour (2003).mp4');
    await home.rescan();

    const after = await home.find('movie', 'Safe Harbour');
    assert.deepEqual(
      [after.id, after.addedAt, after.progress.positionSec, after.isFavorite],
      [before.id, before.addedAt, 1, true],
    );
  });

  it('keeps its id when a better copy replaces it', async () => {
    const shelf = await scanned('movies', HARBOUR);
    const before = await home.find('movie', 'Harbour');

    await shelf.remove(HARBOUR);
    await shelf.addClip('Harbour.2001.1080p.BluRay.mkv', { durationSec: 4 });
    await home.rescan();

    const after = await home.open(before);
    assert.equal(after.file, 'Harbour.2001.1080p.BluRay.mkv');
    assert.equal(Math.round(after.durationSec), 4);
    assert.equal(after.addedAt, before.addedAt);
  });

  const fullerNames = [
    ['movies', 'movie', 'Tram.mp4', 'Tram (1970)/Tram.1970.1080p.mp4'],
    ['movies', 'movie', 'Tram (1970).mp4', 'Tram (1970) {tmdb-7}.mp4'],
    ['tv', 'episode', 'Quay/S01E01.mp4', 'Quay (2011)/Season 1/S01E01.mp4'],
  ];
  for (const [type, kind, oldFile, newFile] of fullerNames) {
    it(`keeps its id when ${newFile} replaces ${oldFile}`, async () => {
      const shelf = await shelfWith(oldFile);
      await home.add(type, shelf);
      const [{ id }] = await home.list(kind);

      await shelf.addClip(newFile);
      await shelf.remove(oldFile);
      await home.rescan();

      assert.deepEqual(
        (await home.list(kind)).map(item => item.id),
        [id],
      );
    });
  }

  it('does not hand its history to a remake', async () => {
    const shelf = await shelfWith('Tram (1970).mp4');
    await home.add('movies', shelf);
    const { id } = await home.find('movie', 'Tram');

    await shelf.addClip('Tram (2020).mp4');
    await shelf.remove('Tram (1970).mp4');
    await home.rescan();

    assert.notEqual((await home.find('movie', 'Tram')).id, id);
  });

  it('is one movie while the better copy stands beside it', async () => {
    const shelf = await scanned('movies', HARBOUR);
    const movie = await home.find('movie', 'Harbour');

    await shelf.addClip('Harbour.2001.1080p.mkv');
    await home.rescan();
    assert.equal((await home.open(movie)).versions.length, 2);

    await shelf.remove(HARBOUR);
    await home.rescan();
    assert.deepEqual(idsOf(await home.list('movie')), [movie.id]);
    assert.equal((await home.open(movie)).file, 'Harbour.2001.1080p.mkv');
  });

  it('goes back to its own length when a longer version is deleted', async () => {
    const shelf = await scanned('movies', HARBOUR);
    await shelf.addClip('Harbour (2001) - Extended.mp4', { durationSec: 4 });
    await home.rescan();

    await shelf.remove('Harbour (2001) - Extended.mp4');
    await home.rescan();

    const [movie] = await home.list('movie');
    assert.equal(Math.round(movie.durationSec), 2);
  });

  it('takes over from a renamed copy once the original is deleted', async () => {
    const shelf = await scanned('movies', 'rip01.mp4');
    const [original] = await home.list('movie');
    await shelf.copy('rip01.mp4', HARBOUR);
    await home.rescan();
    const copy = await home.find('movie', 'Harbour');
    await home.owner.put(`/favorites/${copy.id}`);

    await shelf.remove('rip01.mp4');
    await home.rescan();

    assert.deepEqual(idsOf(await home.list('movie')), [original.id]);
    const { title, file, isFavorite } = await home.open(original);
    assert.deepEqual([title, file, isFavorite], ['Harbour', HARBOUR, true]);
  });

  it('leaves alone a duplicate that was always there', async () => {
    const shelf = await shelfWith(HARBOUR);
    await shelf.copy(HARBOUR, ORCHARD);
    await home.add('movies', shelf);
    const orchard = await home.find('movie', 'Orchard');

    await shelf.remove(HARBOUR);
    await home.rescan();

    assert.deepEqual(idsOf(await home.list('movie')), [orchard.id]);
  });

  it('keeps its id when it moves to another source', async () => {
    const full = await scanned('movies', HARBOUR, ORCHARD);
    const roomy = await scanned('movies');
    const before = await home.find('movie', 'Harbour');

    await fs.rename(full.pathOf(HARBOUR), roomy.pathOf(HARBOUR));
    await home.rescan();

    assert.equal((await home.find('movie', 'Harbour')).id, before.id);
  });

  it('leaves the lists while it is gone, and returns as itself', async () => {
    const shelf = await scanned('movies', HARBOUR, ORCHARD);
    const before = await home.list('movie');

    await shelf.move(HARBOUR, '../away.mp4');
    await home.rescan();
    assert.deepEqual(await home.titles('movie'), ['Orchard']);

    await shelf.move('../away.mp4', HARBOUR);
    await home.rescan();
    assert.deepEqual(idsOf(await home.list('movie')), idsOf(before));
  });

  it('is read again when its content changes under the same name', async () => {
    const shelf = await scanned('movies', HARBOUR);
    const movie = await home.find('movie', 'Harbour');

    await shelf.addClip(HARBOUR, { durationSec: 4 });
    await home.rescan();

    assert.equal(Math.round((await home.open(movie)).durationSec), 4);
  });

  it('forgets the tracks of the content that it had before', async () => {
    const shelf = await scanned('movies', HARBOUR);
    const { id } = await home.find('movie', 'Harbour');
    const play = () => home.owner.post(`/playback/${id}`, {});
    assert.equal((await play()).body.audioTracks.length, 1);

    await makeMedia(
      shelf.pathOf('../dubbed.mp4'),
      ['-i', shelf.pathOf(HARBOUR)],
      '-map 0 -map 0:a -c copy',
    );
    await shelf.move('../dubbed.mp4', HARBOUR);
    await home.rescan();

    assert.equal((await play()).body.audioTracks.length, 2);
  });

  it('keeps a series and its episodes when their names change', async () => {
    const shelf = await scanned('tv', ...EPISODES);
    const before = await home.find('series', 'Tides');

    await shelf.move(EPISODES[0], 'High Tides (2010)/Season 1/S01E01.mp4');
    await shelf.move(EPISODES[1], 'High Tides (2010)/Season 1/S01E02.mp4');
    await home.rescan();

    const after = await home.open(before);
    assert.deepEqual(await home.titles('series'), ['High Tides']);
    assert.deepEqual(idsOf(after.children), idsOf(before.children));
  });

  it('keeps a series whose episodes move one scan at a time', async () => {
    const shelf = await scanned('tv', ...EPISODES);
    const before = await home.find('series', 'Tides');

    for (const episode of EPISODES) {
      await shelf.move(episode, episode.replaceAll('Tides', 'Waves'));
      await home.rescan();
    }

    const after = await home.open(before);
    assert.deepEqual(await home.titles('series'), ['Waves']);
    assert.deepEqual(idsOf(after.children), idsOf(before.children));
  });

  it('follows episodes that are renumbered', async () => {
    const shelf = await scanned('tv', ...EPISODES);
    const before = await home.find('series', 'Tides');

    await shelf.move(EPISODES[1], 'Tides/Tides S01E03.mp4');
    await shelf.move(EPISODES[0], EPISODES[1]);
    await home.rescan();

    const { children } = await home.open(before);
    assert.deepEqual(idsOf(children), idsOf(before.children));
    assert.deepEqual(
      children.map(child => child.episode),
      [2, 3],
    );
  });

  it('tells renamed episodes with the same content apart by their numbers', async () => {
    const shelf = await shelfWith('Tides/Tides 1x09.mp4');
    await shelf.copy('Tides/Tides 1x09.mp4', 'Tides/Tides 1x10.mp4');
    await home.add('tv', shelf);
    const before = await home.find('series', 'Tides');

    // The new names sort the other way round.
    await shelf.move('Tides/Tides 1x09.mp4', 'Waves/S1E9.mp4');
    await shelf.move('Tides/Tides 1x10.mp4', 'Waves/S1E10.mp4');
    await home.rescan();

    const after = await home.find('series', 'Waves');
    assert.deepEqual(idsOf(after.children), idsOf(before.children));
  });

  it('takes a series off the lists with its last episode', async () => {
    const shelf = await scanned('tv', ...EPISODES, 'Dunes/Dunes S01E01.mp4');

    await shelf.remove('Tides');
    await home.rescan();

    assert.deepEqual(await home.titles('series'), ['Dunes']);
  });
});
