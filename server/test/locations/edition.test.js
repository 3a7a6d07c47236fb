import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { mediaWith } from '../scanner/support/mediaFolder';
import { startSite } from '../support/site';
import { waitFor } from '../support/waitFor';
import { shareStudio } from './support/studio';

const home = shareStudio();

async function addFavoriteFilm() {
  const media = await mediaWith('Harbour (2001).mp4');
  const source = await home.connect('movies', {
    path: media.root,
    isCloud: true,
  });
  const movie = await home.find('movie', 'Harbour');
  await home.favorite(movie);
  return { media, source, movie };
}

describe('the standard edition', () => {
  it("refuses Studio's locations without contacting them", async t => {
    const site = await startSite();
    t.after(site.stop);
    const webdav = { url: site.url, username: 'a', password: 'b' };
    const s3 = { endpoint: site.url, bucket: 'films' };
    const cloud = { path: (await mediaWith()).root, isCloud: true };
    await home.setEdition('standard');

    for (const place of [{ webdav }, { s3 }, cloud]) {
      await home.owner
        .post('/sources', { type: 'movies', ...place })
        .expect(403, /Studio edition/);
    }
    await home.owner.post('/sources/connection-test', { webdav }).expect(403);
    assert.deepEqual(site.requests, []);
  });

  it("leaves Studio's sources and their items out of every answer", async () => {
    const { source, movie } = await addFavoriteFilm();
    await home.setEdition('standard');

    for (const list of [
      '/sources',
      '/library?kind=movie',
      '/search?q=harbour',
      '/home',
      '/favorites',
    ]) {
      const answer = JSON.stringify(await home.ask(list));
      assert.ok(
        !answer.includes(source.id) && !answer.includes(movie.id),
        list,
      );
    }
    for (const address of [
      `/sources/${source.id}`,
      `/items/${movie.id}`,
      `/stream/${movie.id}?quality=original`,
      movie.artworkUrl,
    ]) {
      await home.owner.get(address).expect(404);
    }
    await home.setEdition('studio');
  });

  it("scans none of Studio's sources, which catch up on switching back", async () => {
    const { media } = await addFavoriteFilm();
    await home.setEdition('standard');
    await media.addClip('Lantern (2002).mp4');
    await home.rescan();
    assert.deepEqual(await home.server.db.many(sql`select title from items`), [
      { title: 'Harbour' },
    ]);

    await home.setEdition('studio');
    await waitFor(async () => (await home.titles('movie')).includes('Lantern'));
  });

  it('loses nothing, even over a restart', async () => {
    const { movie } = await addFavoriteFilm();
    await home.setEdition('standard');
    await home.server.restart();
    await home.setEdition('studio');
    assert.equal((await home.open(movie)).isFavorite, true);
  });
});
