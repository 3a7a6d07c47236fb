import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ScannerService } from '../../src/scanner/scanner.service';
import { SourcesService } from '../../src/sources/sources.service';
import { findItem } from '../support/library';
import { startNewServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';
import { shareHousehold, mediaWith } from './support/mediaFolder';

const NFO = `<movie><title>Harbour</title><playcount>1</playcount>
  <dateadded>2015-06-15 12:00:00</dateadded></movie>`;

async function addWatchedMovie(media) {
  await media.write('Harbour (2001).nfo', NFO);
  await media.addClip('Harbour (2001).mp4');
  return media;
}

describe("a collection's past", () => {
  const home = shareHousehold({ enriches: false });

  it('takes the date added from the NFO file', async () => {
    await home.add('movies', await addWatchedMovie(await mediaWith()));

    assert.match((await home.find('movie', 'Harbour')).addedAt, /^2015-06/);
  });

  it("takes the file's date where there is no NFO file", async () => {
    const date = new Date('2012-03-04T05:06:07Z');
    const media = await mediaWith();
    await media.addClip('Harbour (2001).mp4', { date });
    await home.add('movies', media);

    const { addedAt } = await home.find('movie', 'Harbour');
    assert.equal(addedAt, date.toISOString());
  });

  it('counts a later arrival as added now, however old its file', async () => {
    const media = await mediaWith('Orchard (2002).mp4');
    const start = new Date();
    await home.add('movies', media);

    await addWatchedMovie(media);
    await home.rescan();

    const { addedAt } = await home.find('movie', 'Harbour');
    assert.ok(new Date(addedAt) >= start);
  });

  it('gives watched marks to the owner alone', async () => {
    const viewer = await home.server.addViewer();
    await home.add('movies', await addWatchedMovie(await mediaWith()));

    assert.equal((await home.find('movie', 'Harbour')).isWatched, true);
    assert.equal((await findItem(viewer, 'movie', 'Harbour')).isWatched, false);
  });

  it('keeps watched marks for an owner who comes after the scan', async t => {
    const media = await addWatchedMovie(await mediaWith());
    const server = await startNewServer();
    t.after(() => server.stop());
    const sources = server.app.get(SourcesService);
    const { id } = await sources.add({ type: 'movies', path: media.root });
    await waitFor(
      () => !server.app.get(ScannerService).progressOf(id).isIndexing,
    );

    await server.addOwner();

    const movie = await findItem(server.owner, 'movie', 'Harbour');
    assert.equal(movie.isWatched, true);
  });
});
