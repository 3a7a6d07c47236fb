import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import pick from 'lodash/pick';
import { EnrichmentService } from '../../src/enrich/enrichment.service';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';
import { untilEnriched } from '../support/library';
import { makeMedia } from '../support/media';
import {
  makeOnlineOnly,
  NEEDS_SPARSE_FILES,
  nfo,
  SYNCED_AT,
  wasFetched,
} from './support/onlineOnly';

const FILM = 'Harbour (2001).mp4';
const TRACK = 'Rips/01 one.mp3';

const home = shareHousehold();

const factsOf = async (item, ...fields) => pick(await home.open(item), fields);

/** A film that leaves the disk after it is indexed, and before any slow step. */
async function evictedEarly() {
  const media = await mediaWith(FILM);
  const enrichment = home.server.app.get(EnrichmentService);
  const download = await enrichment.holdDuring(async () => {
    await home.add('movies', media);
    return makeOnlineOnly(media.pathOf(FILM));
  });
  await enrichment.wake();
  const [movie] = await home.list('movie');
  return { file: media.pathOf(FILM), download, movie };
}

async function evictedLater() {
  const media = await mediaWith(FILM);
  await home.add('movies', media);
  await untilEnriched(home.owner);
  const [movie] = await home.list('movie');
  await makeOnlineOnly(media.pathOf(FILM));
  return { media, movie };
}

describe('a file that has left the disk', NEEDS_SPARSE_FILES, () => {
  it('is not fetched by the steps that it still needs', async () => {
    const { file } = await evictedEarly();
    await untilEnriched(home.owner);
    assert.equal(await wasFetched(file), false);
  });

  it('is not fetched by browsing', async () => {
    const { file, movie } = await evictedEarly();
    await home.open(movie);
    await home.owner.get(movie.artworkUrl).expect(404);
    await home.owner.post(`/playback/${movie.id}/prepare`, {}).expect(200);
    assert.equal(await wasFetched(file), false);
  });

  it('gets those steps when it returns', async () => {
    const { download, movie } = await evictedEarly();
    await untilEnriched(home.owner);
    await download();
    await home.rescan();
    await untilEnriched(home.owner);
    assert.ok((await home.open(movie)).thumbhash);
  });

  it('keeps its length and picture, also in another folder', async () => {
    const { media, movie } = await evictedLater();
    await media.move(FILM, `Old/${FILM}`);
    await home.rescan();

    const { file, durationSec, artworkUrl } = await home.open(movie);
    assert.deepEqual([file, durationSec], [`Old/${FILM}`, movie.durationSec]);
    await home.owner.get(artworkUrl).expect(200);
  });

  it('takes the details of a new NFO file', async () => {
    const { media, movie } = await evictedLater();
    await media.write(
      'Harbour (2001).nfo',
      nfo('movie', '<title>Port</title><mpaa>R</mpaa>'),
    );
    await home.rescan();
    assert.deepEqual(await factsOf(movie, 'title', 'ageRating'), {
      title: 'Port',
      ageRating: 'R',
    });
  });

  it('keeps its tags, album and artist when it is a track that moves', async () => {
    const media = await mediaWith();
    const tags = { title: 'Low Tide', album: 'Shore', artist: 'Gulls' };
    await media.addTrack(TRACK, tags);
    await home.add('music', media);
    const [track] = await home.list('track');

    await makeOnlineOnly(media.pathOf(TRACK));
    await media.move('Rips', 'Sorted');
    await home.rescan();
    assert.deepEqual(await factsOf(track, 'file', 'title', 'album', 'artist'), {
      file: 'Sorted/01 one.mp3',
      ...tags,
    });
    assert.deepEqual(
      [await home.titles('album'), await home.titles('artist')],
      [['Shore'], ['Gulls']],
    );
  });

  it('keeps its date and takes its new name when it is a home video', async () => {
    const media = await mediaWith();
    const file = await makeMedia(
      media.pathOf('Picnic.mp4'),
      '-f lavfi -i testsrc2=d=1 -metadata creation_time=2011-07-09T12:00:00Z',
    );
    await fs.utimes(file, SYNCED_AT, SYNCED_AT);
    await home.add('homevideos', media);
    const [video] = await home.list('homevideo');

    await makeOnlineOnly(file);
    await media.move('Picnic.mp4', 'Lunch.mp4');
    await home.rescan();
    assert.deepEqual(await factsOf(video, 'title', 'year'), {
      title: 'Lunch',
      year: 2011,
    });
  });
});
