import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { shareHousehold, mediaWith } from './support/mediaFolder';

const EAVES = { artist: 'The Eaves', album: 'Gutters' };
const GUTTERS = {
  'Gutters/1.mp3': { ...EAVES, title: 'Drip', track: 1 },
  'Gutters/2.mp3': { ...EAVES, title: 'Drop', track: 2 },
};

const idsIn = album => [album.id, ...album.children.map(track => track.id)];

describe('albums', () => {
  const home = shareHousehold({ enriches: false });

  async function scanned(tracks) {
    const media = await mediaWith();
    for (const [file, tags] of Object.entries(tracks)) {
      await media.addTrack(file, tags);
    }
    await home.add('music', media);
    return media;
  }

  async function albumCredits() {
    const albums = await home.list('album');
    return albums.map(({ title, artist }) => `${title} by ${artist}`).sort();
  }

  it('makes one album of a compilation with no album artist', async () => {
    await scanned({
      'Mix/1.mp3': { album: 'Porch Songs', artist: 'Ada', track: 1 },
      'Mix/2.mp3': { album: 'Porch Songs', artist: 'Bo', track: 2 },
    });

    assert.deepEqual(await albumCredits(), ['Porch Songs by Various Artists']);
    assert.deepEqual(await home.titles('artist'), ['Ada', 'Bo']);
  });

  it("gives an artist its tracks' genres again once artist.nfo is gone", async () => {
    const media = await scanned({
      'The Eaves/Gutters/1.mp3': { ...EAVES, genre: 'Folk' },
    });
    const genres = async () => (await home.find('artist', 'The Eaves')).genres;
    const nfoFile = 'The Eaves/artist.nfo';
    await media.write(nfoFile, '<artist><genre>Jazz</genre></artist>');
    await home.rescan();
    assert.deepEqual(await genres(), ['Jazz']);

    await media.remove(nfoFile);
    await home.rescan();
    assert.deepEqual(await genres(), ['Folk']);
  });

  it('keeps two albums of one name apart', async () => {
    await scanned({
      'Ada/Hits/1.mp3': { album: 'Hits', artist: 'Ada', track: 1 },
      'Bo/Hits/1.mp3': { album: 'Hits', artist: 'Bo', track: 1 },
    });

    assert.deepEqual(await albumCredits(), ['Hits by Ada', 'Hits by Bo']);
  });

  it('makes one album, in order, of disc folders with mixed years', async () => {
    await scanned({
      'G/CD2/a.flac': { ...EAVES, title: 'C', disc: 2, track: 1, date: 1999 },
      'G/CD1/a.flac': { ...EAVES, title: 'B', disc: 1, track: 10, date: 2004 },
      'G/CD1/b.flac': { ...EAVES, title: 'A', disc: 1, track: 2, date: 2001 },
    });

    const { children } = await home.find('album', 'Gutters');
    assert.deepEqual(
      children.map(track => track.title),
      ['A', 'B', 'C'],
    );
  });

  it('groups untagged files by their folders', async () => {
    await scanned({
      'Ada/Lanterns/01 - Wick.mp3': {},
      'Ada/Lanterns/02 - Flame.mp3': {},
    });

    assert.deepEqual(await albumCredits(), ['Lanterns by Ada']);
  });

  it('lists an artist once, however the tags spell the name', async () => {
    await scanned({
      'A/1.mp3': { album: 'First', artist: 'The Eaves' },
      'B/1.mp3': { album: 'Second', artist: 'THE EAVES' },
    });

    assert.deepEqual(await home.titles('artist'), ['The Eaves']);
  });

  it('takes an artist off the lists with their last track', async () => {
    const media = await scanned({ ...GUTTERS, 'B/1.mp3': { artist: 'Bo' } });

    await media.remove('Gutters');
    await home.rescan();

    assert.deepEqual(await home.titles('artist'), ['Bo']);
  });

  it('keeps an album and its tracks when its folder moves', async () => {
    const media = await scanned(GUTTERS);
    const before = await home.find('album', 'Gutters');

    await media.move('Gutters', 'The Eaves/2004 - Gutters');
    await home.rescan();

    assert.deepEqual(idsIn(await home.find('album', 'Gutters')), idsIn(before));
  });

  it('keeps an album that is ripped again before the old one goes', async () => {
    const media = await scanned(GUTTERS);
    const before = await home.find('album', 'Gutters');
    for (const tags of Object.values(GUTTERS)) {
      await media.addTrack(`Lossless/Gutters/${tags.track}.flac`, tags);
    }
    await home.rescan();

    await media.remove('Gutters');
    await home.rescan();

    assert.deepEqual(await albumCredits(), ['Gutters by The Eaves']);
    assert.deepEqual(idsIn(await home.open(before)), idsIn(before));
  });

  it('keeps an album and its tracks when their tags are corrected', async () => {
    const media = await scanned(GUTTERS);
    const before = await home.find('album', 'Gutters');

    for (const [file, tags] of Object.entries(GUTTERS)) {
      await media.addTrack(file, { ...tags, album: 'Drains' });
    }
    await home.rescan();

    assert.deepEqual(idsIn(await home.find('album', 'Drains')), idsIn(before));
  });
});
