import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { seededServer } from '../support/seededServer';
import { daysAgo, titlesOf } from '../support/seedItems';

const MEDIA_ITEM_FIELDS = `id kind title year genres moods people artworkUrl
  durationSec seriesId season episode albumId trackNo addedAt introStartSec
  introEndSec hdr subtitleTracks cameraMeta file versions description
  creditsStartSec`.split(/\s+/);

describe('an item in full', () => {
  const home = seededServer();
  const inFull = (item, phone) => home.read(`/items/${item.id}`, {}, phone);

  it('has every field of a MediaItem, whatever its kind', async () => {
    for (const kind of ['movie', 'track', 'photo']) {
      const item = await inFull((await home.seed({ kind, title: 'Bare' }))[0]);
      assert.deepEqual(
        MEDIA_ITEM_FIELDS.filter(field => !(field in item)),
        [],
        kind,
      );
    }
  });

  it('is not found for a child when it is above the age limit', async () => {
    const [{ id }] = await home.seed({ title: 'Slasher', minAge: 18 });
    await home.child.get(`/items/${id}`).expect(404);
    await home.child.get(`/items/${id}/similar`).expect(404);
  });

  it('lists episodes by season and then episode', async () => {
    const series = await home.seedSeries({
      title: 'Quay',
      seasons: { 0: 1, 2: 2, 10: 1 },
    });
    assert.deepEqual(titlesOf((await inFull(series)).children), [
      'S0E1',
      'S2E1',
      'S2E2',
      'S10E1',
    ]);
  });

  it('lists tracks by disc and then number', async () => {
    const [album] = await home.seed({ kind: 'album', title: 'Halves' });
    const track = (title, discNo, trackNo) => ({
      kind: 'track',
      parentId: album.id,
      title,
      discNo,
      trackNo,
    });
    await home.seed(track('A', 2, 1), track('B', 1, 10), track('C', null, 2));
    assert.deepEqual(titlesOf((await inFull(album)).children), ['C', 'B', 'A']);
  });

  it("lists an artist's own albums by year, then those with a guest track", async () => {
    const [artist] = await home.seed({ kind: 'artist', title: 'Eaves' });
    const albums = await home.seed(
      { kind: 'album', title: 'Mix', year: 1990 },
      { kind: 'album', title: 'Late', year: 2010, artists: ['Eaves'] },
      { kind: 'album', title: 'Young', year: 2000, artists: ['Eaves'] },
    );
    const track = { kind: 'track', title: 'Song', artistIds: [artist.id] };
    await home.seed(...albums.map(({ id }) => ({ ...track, parentId: id })));
    assert.deepEqual(titlesOf((await inFull(artist)).children), [
      'Young',
      'Late',
      'Mix',
    ]);
  });

  it("gives an episode its series' cast after its own, each once", async () => {
    const cast = (...names) => names.map(name => ({ name, role: 'actor' }));
    const [{ id: parentId }] = await home.seed({
      kind: 'series',
      title: 'Quay',
      people: cast('Ada', 'Bo'),
    });
    const [episode] = await home.seed({
      kind: 'episode',
      title: 'Visit',
      parentId,
      people: cast('Guest', 'Bo'),
    });
    const { people } = await inFull(episode);
    assert.deepEqual(
      people.map(person => person.name),
      ['Guest', 'Bo', 'Ada'],
    );
  });

  it('keeps extras apart from episodes', async () => {
    const series = await home.seedSeries({ title: 'Quay', seasons: { 1: 1 } });
    await home.seed({ kind: 'extra', title: 'Bloopers', parentId: series.id });
    const { children, extras } = await inFull(series);
    assert.deepEqual(
      [titlesOf(children), titlesOf(extras)],
      [['S1E1'], ['Bloopers']],
    );
  });

  it('names the following episode across seasons, past a missing one', async () => {
    const { episodes } = await home.seedSeries({
      title: 'Quay',
      seasons: { 1: 2, 2: 1 },
    });
    await home.db.run(
      sql`update items set missing = true where title = 'S1E2'`,
    );
    assert.equal((await inFull(episodes[0])).next.title, 'S2E1');
    assert.equal((await inFull(episodes[2])).next, null);
  });

  it('starts a new series at its first episode, not at a special', async () => {
    const series = await home.seedSeries({
      title: 'Quay',
      seasons: { 0: 1, 1: 2 },
    });
    assert.equal((await inFull(series)).next.title, 'S1E1');
  });

  it('takes a series up after the episode that was watched last', async () => {
    const series = await home.seedSeries({ title: 'Quay' });
    await home.playTo(series.episodes[1], 1800);
    assert.equal((await inFull(series)).next.title, 'S1E3');
  });

  it('takes a series up in an episode that was left halfway', async () => {
    const series = await home.seedSeries({ title: 'Quay' });
    await home.playTo(series.episodes[0], 1800, daysAgo(1));
    await home.playTo(series.episodes[2], 600);
    const { next } = await inFull(series);
    assert.deepEqual([next.title, next.progress.positionSec], ['S1E3', 600]);
  });

  it("gives a track with no picture its album's", async () => {
    const artwork = {
      primary: { from: 'file', path: 'cover.jpg', revision: '1' },
    };
    const [album] = await home.seed({
      kind: 'album',
      title: 'Halves',
      artwork,
    });
    const [track] = await home.seed({
      kind: 'track',
      title: 'One',
      parentId: album.id,
    });
    const { artworkUrl } = await inFull(track);
    assert.match(artworkUrl, /^artwork\//);
    assert.equal(artworkUrl, (await inFull(album)).artworkUrl);
  });
});
