import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import { makeMedia } from '../support/media';
import { shareHousehold, mediaWith } from './support/mediaFolder';

const HARBOUR = 'Harbour (2001).mp4';
const ORCHARD = 'Orchard (2002).mp4';
const EPISODES = ['Tides/Tides S01E01.mp4', 'Tides/Tides S01E02.mp4'];

const idsOf = items => items.map(item => item.id);

describe('a file that moves or changes', () => {
  const home = shareHousehold({ enriches: false });

  async function scanned(type, ...files) {
    const media = await mediaWith(...files);
    await home.add(type, media);
    return media;
  }

  it('keeps its id, date, progress and favorite under a new name', async () => {
    const media = await scanned('movies', HARBOUR);
    const before = await home.find('movie', 'Harbour');
    const progress = {
      itemId: before.id,
      positionSec: 1,
      updatedAt: new Date(),
    };
    await home.owner.put('/progress', progress).expect(200);
    await home.owner.put(`/favorites/${before.id}`);

    await media.move(HARBOUR, 'Drama/Safe Harbour (2003).mp4');
    await home.rescan();

    const after = await home.find('movie', 'Safe Harbour');
    assert.deepEqual(
      [after.id, after.addedAt, after.progress.positionSec, after.isFavorite],
      [before.id, before.addedAt, 1, true],
    );
  });

  it('keeps its id when a better copy replaces it', async () => {
    const media = await scanned('movies', HARBOUR);
    const before = await home.find('movie', 'Harbour');

    await media.remove(HARBOUR);
    await media.addClip('Harbour.2001.1080p.BluRay.mkv', { durationSec: 4 });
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
      const media = await mediaWith(oldFile);
      await home.add(type, media);
      const [{ id }] = await home.list(kind);

      await media.addClip(newFile);
      await media.remove(oldFile);
      await home.rescan();

      assert.deepEqual(
        (await home.list(kind)).map(item => item.id),
        [id],
      );
    });
  }

  it('does not hand its history to a remake', async () => {
    const media = await mediaWith('Tram (1970).mp4');
    await home.add('movies', media);
    const { id } = await home.find('movie', 'Tram');

    await media.addClip('Tram (2020).mp4');
    await media.remove('Tram (1970).mp4');
    await home.rescan();

    assert.notEqual((await home.find('movie', 'Tram')).id, id);
  });

  it('is one movie while the better copy stands beside it', async () => {
    const media = await scanned('movies', HARBOUR);
    const movie = await home.find('movie', 'Harbour');

    await media.addClip('Harbour.2001.1080p.mkv');
    await home.rescan();
    assert.equal((await home.open(movie)).versions.length, 2);

    await media.remove(HARBOUR);
    await home.rescan();
    assert.deepEqual(idsOf(await home.list('movie')), [movie.id]);
    assert.equal((await home.open(movie)).file, 'Harbour.2001.1080p.mkv');
  });

  it('goes back to its own length when a longer version is deleted', async () => {
    const media = await scanned('movies', HARBOUR);
    await media.addClip('Harbour (2001) - Extended.mp4', { durationSec: 4 });
    await home.rescan();

    await media.remove('Harbour (2001) - Extended.mp4');
    await home.rescan();

    const [movie] = await home.list('movie');
    assert.equal(Math.round(movie.durationSec), 2);
  });

  it('takes over from a renamed copy once the original is deleted', async () => {
    const media = await scanned('movies', 'rip01.mp4');
    const [original] = await home.list('movie');
    await media.copy('rip01.mp4', HARBOUR);
    await home.rescan();
    const copy = await home.find('movie', 'Harbour');
    await home.owner.put(`/favorites/${copy.id}`);

    await media.remove('rip01.mp4');
    await home.rescan();

    assert.deepEqual(idsOf(await home.list('movie')), [original.id]);
    const { title, file, isFavorite } = await home.open(original);
    assert.deepEqual([title, file, isFavorite], ['Harbour', HARBOUR, true]);
  });

  it('leaves alone a duplicate that was always there', async () => {
    const media = await mediaWith(HARBOUR);
    await media.copy(HARBOUR, ORCHARD);
    await home.add('movies', media);
    const orchard = await home.find('movie', 'Orchard');

    await media.remove(HARBOUR);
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
    const media = await scanned('movies', HARBOUR, ORCHARD);
    const before = await home.list('movie');

    await media.move(HARBOUR, '../away.mp4');
    await home.rescan();
    assert.deepEqual(await home.titles('movie'), ['Orchard']);

    await media.move('../away.mp4', HARBOUR);
    await home.rescan();
    assert.deepEqual(idsOf(await home.list('movie')), idsOf(before));
  });

  it('is read again when its content changes under the same name', async () => {
    const media = await scanned('movies', HARBOUR);
    const movie = await home.find('movie', 'Harbour');

    await media.addClip(HARBOUR, { durationSec: 4 });
    await home.rescan();

    assert.equal(Math.round((await home.open(movie)).durationSec), 4);
  });

  it('forgets the tracks of the content that it had before', async () => {
    const media = await scanned('movies', HARBOUR);
    const { id } = await home.find('movie', 'Harbour');
    const play = () => home.owner.post(`/playback/${id}`, {});
    assert.equal((await play()).body.audioTracks.length, 1);

    await makeMedia(
      media.pathOf('../dubbed.mp4'),
      ['-i', media.pathOf(HARBOUR)],
      '-map 0 -map 0:a -c copy',
    );
    await media.move('../dubbed.mp4', HARBOUR);
    await home.rescan();

    assert.equal((await play()).body.audioTracks.length, 2);
  });

  it('keeps a series and its episodes when their names change', async () => {
    const media = await scanned('tv', ...EPISODES);
    const before = await home.find('series', 'Tides');

    await media.move(EPISODES[0], 'High Tides (2010)/Season 1/S01E01.mp4');
    await media.move(EPISODES[1], 'High Tides (2010)/Season 1/S01E02.mp4');
    await home.rescan();

    const after = await home.open(before);
    assert.deepEqual(await home.titles('series'), ['High Tides']);
    assert.deepEqual(idsOf(after.children), idsOf(before.children));
  });

  it('keeps a series whose episodes move one scan at a time', async () => {
    const media = await scanned('tv', ...EPISODES);
    const before = await home.find('series', 'Tides');

    for (const episode of EPISODES) {
      await media.move(episode, episode.replaceAll('Tides', 'Waves'));
      await home.rescan();
    }

    const after = await home.open(before);
    assert.deepEqual(await home.titles('series'), ['Waves']);
    assert.deepEqual(idsOf(after.children), idsOf(before.children));
  });

  it('follows episodes that are renumbered', async () => {
    const media = await scanned('tv', ...EPISODES);
    const before = await home.find('series', 'Tides');

    await media.move(EPISODES[1], 'Tides/Tides S01E03.mp4');
    await media.move(EPISODES[0], EPISODES[1]);
    await home.rescan();

    const { children } = await home.open(before);
    assert.deepEqual(idsOf(children), idsOf(before.children));
    assert.deepEqual(
      children.map(child => child.episode),
      [2, 3],
    );
  });

  it('tells renamed episodes with the same content apart by their numbers', async () => {
    const media = await mediaWith('Tides/Tides 1x09.mp4');
    await media.copy('Tides/Tides 1x09.mp4', 'Tides/Tides 1x10.mp4');
    await home.add('tv', media);
    const before = await home.find('series', 'Tides');

    // The new names sort the other way round.
    await media.move('Tides/Tides 1x09.mp4', 'Waves/S1E9.mp4');
    await media.move('Tides/Tides 1x10.mp4', 'Waves/S1E10.mp4');
    await home.rescan();

    const after = await home.find('series', 'Waves');
    assert.deepEqual(idsOf(after.children), idsOf(before.children));
  });

  it('takes a series off the lists with its last episode', async () => {
    const media = await scanned('tv', ...EPISODES, 'Dunes/Dunes S01E01.mp4');

    await media.remove('Tides');
    await home.rescan();

    assert.deepEqual(await home.titles('series'), ['Dunes']);
  });
});
