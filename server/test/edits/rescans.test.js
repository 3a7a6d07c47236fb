import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { addSource, findItem, rescan } from '../support/library';
import { makeClip, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';

describe('corrections and later scans', () => {
  let server;
  let owner;
  let clip;
  before(async () => {
    clip = await fs.readFile(
      await makeClip(path.join(scratchFolder(), 'clip.mp4'), {
        durationSec: 1,
      }),
    );
    server = await startTestServer({ enriches: false });
    owner = server.owner;
  });
  after(() => server.stop());

  const inFull = async ({ id }) =>
    (await owner.get(`/items/${id}`).expect(200)).body;

  async function sourceWith(type, file) {
    const folder = scratchFolder();
    await writeFile(path.join(folder, file), clip);
    const { id } = await addSource(owner, type, folder);
    async function add(laterFile, content = clip) {
      await writeFile(path.join(folder, laterFile), content);
      await rescan(owner);
    }
    return { id, add };
  }

  it('keeps a corrected title when an NFO arrives, and undoes to that', async () => {
    const source = await sourceWith('movies', 'Rip.mp4');
    const movie = await findItem(owner, 'movie', 'Rip');
    await owner.patch(`/items/${movie.id}`, { title: 'Mine' }).expect(204);
    await source.add(
      'Rip.nfo',
      '<movie><title>Theirs</title><plot>Rowing.</plot></movie>',
    );
    await waitFor(async () => (await inFull(movie)).description === 'Rowing.');
    assert.equal((await inFull(movie)).title, 'Mine');

    await owner.delete(`/items/${movie.id}/edits`).expect(204);
    assert.equal((await inFull(movie)).title, 'Theirs');
  });

  it("gives a later episode its season's rating, where that is stricter than its series'", async () => {
    const folder = 'Storms/Season 2';
    const source = await sourceWith('tv', `${folder}/Storms S02E01 Swell.mp4`);
    const series = await findItem(owner, 'series', 'Storms');
    await owner.patch(`/items/${series.id}`, { ageRating: 'G' }).expect(204);
    await owner
      .put(`/sources/${source.id}/edits`, { folder, ageRating: 'R' })
      .expect(200);
    await source.add(`${folder}/Storms S02E02 Gale.mp4`);
    const later = await findItem(owner, 'episode', 'Gale');
    assert.equal((await inFull(later)).ageRating, 'R');
  });

  it("gives a file that arrives later its folder's rating", async () => {
    const source = await sourceWith('movies', 'Kids/Kittens (2001).mp4');
    await owner
      .put(`/sources/${source.id}/edits`, { folder: 'Kids', ageRating: 'G' })
      .expect(200);
    await source.add('Kids/Puppies (2004)/Puppies (2004).mp4');
    const movie = await inFull(await findItem(owner, 'movie', 'Puppies'));
    assert.equal(movie.ageRating, 'G');
  });

  it("gives a later episode its series' rating, until that is undone", async () => {
    const source = await sourceWith('tv', 'Quay/Season 1/Quay S01E01.mp4');
    const series = await findItem(owner, 'series', 'Quay');
    await owner.patch(`/items/${series.id}`, { ageRating: 'TV-Y' }).expect(204);
    await source.add('Quay/Season 1/Quay S01E02.mp4');
    const [, later] = (await inFull(series)).children;
    assert.equal((await inFull(later)).ageRating, 'TV-Y');

    await owner.delete(`/items/${series.id}/edits`).expect(204);
    assert.equal((await inFull(later)).ageRating, null);
  });

  it("covers a series and its episodes through the series' folder", async () => {
    const source = await sourceWith('tv', 'Ferry/Season 1/Ferry S01E01.mp4');
    await owner
      .put(`/sources/${source.id}/edits`, {
        folder: 'Ferry',
        genres: ['Travel'],
      })
      .expect(200);
    const series = await inFull(await findItem(owner, 'series', 'Ferry'));
    assert.deepEqual(
      [series.genres, series.children[0].genres],
      [['Travel'], ['Travel']],
    );
  });

  it('undoes a folder to an NFO that arrived meanwhile', async () => {
    const source = await sourceWith('movies', 'Wolves.mp4');
    const movie = await findItem(owner, 'movie', 'Wolves');
    await owner
      .put(`/sources/${source.id}/edits`, { folder: '', ageRating: 'G' })
      .expect(200);
    await source.add(
      'Wolves.nfo',
      '<movie><plot>Teeth.</plot><mpaa>R</mpaa></movie>',
    );
    await waitFor(async () => (await inFull(movie)).description === 'Teeth.');
    await owner.delete(`/sources/${source.id}/edits?folder=`).expect(204);
    assert.equal((await inFull(movie)).ageRating, 'R');
  });
});
