import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';
import { framePath, shootChart } from '../studio/support/cards';
import { untilEnriched } from '../support/library';
import { makeMedia } from '../support/media';
import { waitFor } from '../support/waitFor';
import {
  makeOnlineOnly,
  NEEDS_SPARSE_FILES,
  wasFetched,
} from './support/onlineOnly';

const FILM = 'Harbour (2001)/Harbour (2001).mp4';

const home = shareHousehold();

async function addAndEnrich(type, media) {
  const source = await home.add(type, media);
  await untilEnriched(home.owner);
  return source;
}

async function onlineFilm() {
  const media = await mediaWith(FILM);
  const file = media.pathOf(FILM);
  const download = await makeOnlineOnly(file);
  const source = await addAndEnrich('movies', media);
  const [movie] = await home.list('movie');
  return { media, file, download, source, movie };
}

describe('an online-only file in a plain folder', NEEDS_SPARSE_FILES, () => {
  it('is listed by its name, as no problem', async () => {
    const { source, movie } = await onlineFilm();
    assert.deepEqual([movie.title, movie.year], ['Harbour', 2001]);
    assert.deepEqual(await home.problems(source), []);
  });

  it('is fetched by no scan, and by nothing that follows one', async () => {
    const { file } = await onlineFilm();
    assert.equal(await wasFetched(file), false);
  });

  it('is not read again by the next scan', async () => {
    await onlineFilm();
    await home.rescan();
    assert.equal((await home.ask('/scan')).filesToRead, 0);
  });

  it('is not fetched by opening its page or preparing it for a channel', async () => {
    const { file, movie } = await onlineFilm();
    await home.open(movie);
    await home.owner.post(`/playback/${movie.id}/prepare`, {}).expect(200);
    assert.equal(await wasFetched(file), false);
  });

  it('offers the owner no frames to choose a poster from', async () => {
    const { file, movie } = await onlineFilm();
    assert.deepEqual(await home.ask(`/items/${movie.id}/frames`), []);
    assert.equal(await wasFetched(file), false);
  });

  it('gains its length and picture once it is on the disk', async () => {
    const { download, movie } = await onlineFilm();
    await download();
    await home.rescan();
    await waitFor(async () => (await home.open(movie)).thumbhash);
    assert.equal(Math.round((await home.open(movie)).durationSec), 2);
  });

  it('goes on playing while its details are read', async () => {
    const { download, movie } = await onlineFilm();
    await download();
    const { body } = await home.owner.post(`/playback/${movie.id}`, {});
    await home.rescan();
    await home.owner.get(body.url).expect(200);
  });

  it('is not fetched for the other part of its film', async () => {
    const media = await mediaWith('Tide (1999) cd1.mp4', 'Tide (1999) cd2.mp4');
    await makeOnlineOnly(media.pathOf('Tide (1999) cd2.mp4'));
    await addAndEnrich('movies', media);
    assert.equal(await wasFetched(media.pathOf('Tide (1999) cd2.mp4')), false);
  });

  it('is not fetched for its lyrics', async () => {
    const media = await mediaWith();
    await media.addTrack('Gulls/Shore/01 one.mp3');
    await makeOnlineOnly(media.pathOf('Gulls/Shore/01 one.mp3'));
    await addAndEnrich('music', media);
    const [{ id }] = await home.list('track');
    await home.ask(`/items/${id}/lyrics`);
    assert.equal(
      await wasFetched(media.pathOf('Gulls/Shore/01 one.mp3')),
      false,
    );
  });

  it('is not fetched for its thumbnail if it is a photo', async () => {
    const media = await mediaWith();
    const file = await makeMedia(
      media.pathOf('a.jpg'),
      '-f lavfi -i testsrc2 -frames:v 1',
    );
    await makeOnlineOnly(file);
    await addAndEnrich('photos', media);
    assert.equal(await wasFetched(file), false);
  });
});

it('a film that is mostly a hole is read like any other', async () => {
  const media = await mediaWith(FILM);
  await fs.truncate(media.pathOf(FILM), 10e6);
  await home.add('movies', media);
  assert.equal(Math.round((await home.list('movie'))[0].durationSec), 2);
});

it(
  'a camera clip is not developed while one frame is only online',
  NEEDS_SPARSE_FILES,
  async () => {
    await home.owner.patch('/server', { edition: 'studio' }).expect(200);
    const media = await mediaWith();
    await shootChart(media.pathOf('A001_C001'));
    const frame = framePath(media.pathOf('A001_C001'), 7);
    await makeOnlineOnly(frame);
    await addAndEnrich('studio', media);
    assert.deepEqual(
      [await home.titles('rawClip'), await wasFetched(frame)],
      [['A001_C001'], false],
    );
  },
);
