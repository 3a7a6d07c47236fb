import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shareHousehold, mediaWith } from './support/mediaFolder';

const PARTS = ['Harbour (2001) cd1.mp4', 'Harbour (2001) cd2.mp4'];

describe('movies and series', () => {
  const home = shareHousehold({ enriches: false });

  it('joins the parts of a movie on one timeline', async () => {
    await home.add('movies', await mediaWith(...PARTS));

    const lengths = (await home.list('movie')).map(movie => movie.durationSec);
    assert.deepEqual(lengths.map(Math.round), [4]);
  });

  it('names each file of a movie in parts, under one version', async () => {
    await home.add('movies', await mediaWith(...PARTS));

    const { versions } = await home.find('movie', 'Harbour');
    assert.deepEqual(
      versions.map(({ id, file }) => [id, file]),
      PARTS.map(file => [versions[0].id, file]),
    );
  });

  it('adds a part that arrives later', async () => {
    const media = await mediaWith(PARTS[0]);
    await home.add('movies', media);

    await media.addClip(PARTS[1]);
    await home.rescan();

    const movie = await home.find('movie', 'Harbour');
    assert.equal(Math.round(movie.durationSec), 4);
  });

  it('keeps two formats of a movie as two versions', async () => {
    const files = ['Harbour (2001).mkv', 'Harbour (2001).mp4'];
    await home.add('movies', await mediaWith(...files));

    const { versions } = await home.find('movie', 'Harbour');
    assert.deepEqual(versions.map(version => version.file).sort(), files);
  });

  it('puts an extra under its movie', async () => {
    const media = await mediaWith(
      'Harbour (2001)/Extras/Making of.mp4',
      'Harbour (2001)/Harbour (2001).mp4',
    );
    await home.add('movies', media);

    const { extras } = await home.find('movie', 'Harbour');
    assert.deepEqual(await home.titles('movie'), ['Harbour']);
    assert.deepEqual(
      extras.map(extra => extra.title),
      ['Making of'],
    );
  });

  it('takes in an NFO file that is added later', async () => {
    const media = await mediaWith('Harbour (2001).mp4');
    await home.add('movies', media);
    const movie = await home.find('movie', 'Harbour');

    const nfo = '<movie><title>The Old Harbour</title></movie>';
    await media.write('Harbour (2001).nfo', nfo);
    await home.rescan();

    assert.equal((await home.open(movie)).title, 'The Old Harbour');
  });

  it("forgets what a series' deleted NFO file said", async () => {
    const media = await mediaWith('Tides/S01E01.mp4', 'Tides/S01E02.mp4');
    await media.write(
      'Tides/tvshow.nfo',
      '<tvshow><plot>Wrong</plot></tvshow>',
    );
    await home.add('tv', media);

    await media.remove('Tides/tvshow.nfo');
    await home.rescan();

    assert.equal((await home.find('series', 'Tides')).description, null);
  });

  it("keeps a series' year out of its title when a loose episode has it there", async () => {
    const media = await mediaWith(
      'Tides (2011)/S01E01.mp4',
      'Tides.2011.S01E02.mp4',
    );
    await home.add('tv', media);

    assert.deepEqual(await home.titles('series'), ['Tides']);
  });

  it("gives an episode the stricter of its own rating and its series'", async () => {
    const media = await mediaWith('Tides/S01E01.mp4', 'Tides/S01E02.mp4');
    const rate = (file, root, rating) =>
      media.write(
        `Tides/${file}.nfo`,
        `<${root}><mpaa>${rating}</mpaa></${root}>`,
      );
    await rate('tvshow', 'tvshow', 'TV-PG');
    await rate('S01E01', 'episodedetails', 'TV-G');
    await rate('S01E02', 'episodedetails', 'TV-MA');
    await home.add('tv', media);

    const { children } = await home.find('series', 'Tides');
    const episodes = await Promise.all(children.map(home.open));
    assert.deepEqual(
      episodes.map(episode => episode.ageRating),
      ['TV-PG', 'TV-MA'],
    );
  });

  it('finds a series a new picture when the episode that gave one goes', async () => {
    const media = await mediaWith('Tides/S01E01.mp4', 'Tides/S01E02.mp4');
    await home.add('tv', media);
    const before = await home.find('series', 'Tides');

    await media.remove('Tides/S01E01.mp4');
    await home.rescan();

    const { artworkUrl } = await home.open(before);
    assert.notEqual(artworkUrl, before.artworkUrl);
    await home.owner.get(artworkUrl).expect(200);
  });

  it("keeps the owner's title when a file is renamed", async () => {
    const media = await mediaWith('rip01.mp4');
    await home.add('movies', media);
    const [{ id }] = await home.list('movie');
    await home.owner.patch(`/items/${id}`, { title: 'Harbour' }).expect(204);

    await media.move('rip01.mp4', 'Unsorted/other.mp4');
    await home.rescan();

    assert.deepEqual(await home.titles('movie'), ['Harbour']);
  });

  it('gives a new episode the genres that the owner gave its series', async () => {
    const media = await mediaWith('Tides/S01E01.mp4');
    await home.add('tv', media);
    const series = await home.find('series', 'Tides');
    const edits = { genres: ['Sailing'] };
    await home.owner.patch(`/items/${series.id}`, edits).expect(204);

    await media.addClip('Tides/S01E02.mp4');
    await home.rescan();

    const { children } = await home.open(series);
    assert.deepEqual((await home.open(children[1])).genres, ['Sailing']);
  });
});
