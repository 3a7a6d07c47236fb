import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pick from 'lodash/pick';
import { LIMITS_STAMP } from '../../../contract/profileLimits';
import { MediaFolder } from '../scanner/support/mediaFolder';
import { scratchFolder } from '../support/scratch';
import { readFolder, untilSettled } from './support/importing';
import {
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from './support/movingHousehold';
import { writePlex } from './support/writePlex';

const home = movingHousehold();

const IN_FULL = {
  ...HARBOUR,
  title: 'Harbour: The Return',
  genres: ['Comedy'],
  people: [{ name: 'Ida Marsh', role: 'actor', character: 'Pilot' }],
  ageRating: 'PG',
  score: 7.4,
  studios: ['Lantern Films'],
  collections: ['Harbour Stories'],
  addedAt: Date.UTC(2016, 4, 2),
};

const bringFilm = (fields, options) =>
  home.bring({ items: [{ ...HARBOUR, ...fields }] }, options);

describe('an imported film', () => {
  it('has the details and the date that the other server had', async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    await bringFilm(IN_FULL);

    const expected = {
      title: 'Harbour: The Return',
      description: 'A pilot comes home.',
      genres: ['Comedy'],
      moods: ['Funny'],
      people: [{ ...IN_FULL.people[0], pictureUrl: null }],
      ageRating: 'PG',
      score: 7.4,
      studios: ['Lantern Films'],
      collection: 'Harbour Stories',
      addedAt: '2016-05-02T00:00:00.000Z',
    };
    assert.deepEqual(
      pick(await home.only('movie'), Object.keys(expected)),
      expected,
    );
  });

  it('is found by its actor as soon as the import is done', async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    await bringFilm(IN_FULL);

    const { groups } = await home.ask('/search?q=ida+marsh&field=actor');
    const [film] = groups.find(group => group.kind === 'movie').items;
    assert.equal(film.title, IN_FULL.title);
  });

  it('is listed under its sort title', async () => {
    await home.addVideos('movies', HARBOUR_FILE, 'Orchard (2002).mp4');
    await bringFilm({ sortAs: 'Sea 1' });

    assert.deepEqual(await home.titles('movie'), ['Orchard', 'Harbour']);
  });

  it('is listed under its new title once the owner has corrected that', async () => {
    await home.addVideos('movies', HARBOUR_FILE, 'Orchard (2002).mp4');
    await bringFilm({ sortAs: 'Sea 1' });
    await home.correct(await home.find('movie', 'Harbour'), { title: 'Bay' });

    assert.deepEqual(await home.titles('movie'), ['Bay', 'Orchard']);
  });

  it("keeps the owner's corrections", async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    const corrections = { title: 'Our Harbour', ageRating: 'R' };
    await home.correct(await home.only('movie'), corrections);
    await bringFilm(IN_FULL);

    assert.deepEqual(
      pick(await home.only('movie'), 'title', 'ageRating', 'genres'),
      {
        ...corrections,
        genres: ['Comedy'],
      },
    );
  });

  it('keeps its own title where the other server only had the name of its file', async () => {
    await home.addVideos('movies', 'Harbour.2001.1080p.mp4');
    await bringFilm({
      paths: ['/data/Harbour.2001.1080p.mp4'],
      title: 'Harbour 2001 1080p',
      description: null,
    });

    assert.deepEqual(await home.titles('movie'), ['Harbour']);
  });

  it('keeps its details when its file moves', async () => {
    const media = await home.addVideos('movies', HARBOUR_FILE);
    await bringFilm(IN_FULL);
    await media.move(HARBOUR_FILE, 'Sea/Harbour (2001) 1080p.mp4');
    await home.rescan();

    assert.equal((await home.only('movie')).score, 7.4);
  });

  it('hands its rating to the original, when it was a copy and is deleted', async () => {
    const media = await home.addVideos('movies', 'rip01.mp4');
    await media.copy('rip01.mp4', HARBOUR_FILE);
    await home.rescan();
    await bringFilm({ ageRating: 'R' });
    await media.remove(HARBOUR_FILE);
    await home.rescan();

    assert.deepEqual(pick(await home.only('movie'), 'file', 'ageRating'), {
      file: 'rip01.mp4',
      ageRating: 'R',
    });
  });

  it('is as it was before, once the import is taken back', async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    const before = await home.filmToCompare();
    await home.takeBack(await bringFilm(IN_FULL));

    assert.deepEqual(await home.filmToCompare(), before);
  });

  it('follows a change in the other server at the next run', async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    await bringFilm({ genres: ['Drama'] });
    await bringFilm({ genres: ['Comedy'] });

    assert.deepEqual((await home.only('movie')).genres, ['Comedy']);
  });
});

describe('a film that two servers know', () => {
  async function bringFromBoth() {
    await home.addVideos('movies', HARBOUR_FILE);
    await bringFilm({ genres: ['Drama'], ageRating: 'R' });
    return bringFilm(
      { genres: ['Comedy'], ageRating: 'G' },
      { folder: scratchFolder() },
    );
  }

  it("has the later one's details, and the stricter rating", async () => {
    await bringFromBoth();

    assert.deepEqual(pick(await home.only('movie'), 'genres', 'ageRating'), {
      genres: ['Comedy'],
      ageRating: 'R',
    });
  });

  it("goes back to the earlier one's when the later is taken back", async () => {
    await home.takeBack(await bringFromBoth());

    assert.deepEqual((await home.only('movie')).genres, ['Drama']);
  });
});

describe('an imported series', () => {
  const TIDES = {
    key: 'tides',
    kind: 'series',
    title: 'Tides',
    description: 'A year by the sea.',
  };
  const episode = (number, file, fields) => ({
    key: `e${number}`,
    kind: 'episode',
    parentKey: TIDES.key,
    paths: [`D:\\TV\\Tides\\${file}`],
    season: 1,
    episode: number,
    description: 'The water rises.',
    ...fields,
  });

  it('gives its genres and its rating to an episode that arrives later', async () => {
    const media = await home.addVideos('tv', 'Tides/S01E01.mp4');
    const series = { ...TIDES, genres: ['Drama'], ageRating: 'TV-14' };
    await home.bring({
      items: [series, episode(1, 'S01E01.mp4', { title: 'Ebb' })],
    });
    await media.addClip('Tides/S01E02.mp4');
    await home.rescan();

    const later = await home.find('episode', 'Episode 2');
    assert.deepEqual([later.genres, later.ageRating], [['Drama'], 'TV-14']);
  });

  it('names a file of two episodes after both', async () => {
    await home.addVideos('tv', 'Tides/S01E01-E02.mp4');
    await home.bring({
      items: [
        TIDES,
        episode(2, 'S01E01-E02.mp4', { title: 'Flow' }),
        episode(1, 'S01E01-E02.mp4', { title: 'Ebb' }),
      ],
    });

    assert.deepEqual(await home.titles('episode'), ['Ebb / Flow']);
  });
});

describe('imported music', () => {
  it('gives an untagged track and its album their titles and genres', async () => {
    const media = new MediaFolder();
    await media.addTrack('Wren/Rip/Track 01.mp3');
    await home.add('music', media);
    await home.bring({
      items: [
        { key: 'rip', kind: 'album', title: 'Low Tide', genres: ['Folk'] },
        {
          key: 'one',
          kind: 'track',
          parentKey: 'rip',
          title: 'Sandpiper',
          paths: ['/music/Wren/Rip/Track 01.mp3'],
        },
      ],
    });

    assert.deepEqual(await home.titles('album'), ['Low Tide']);
    assert.deepEqual(
      pick(await home.only('track'), 'title', 'album', 'genres'),
      {
        title: 'Sandpiper',
        album: 'Low Tide',
        genres: ['Folk'],
      },
    );
  });
});

describe('imported ratings', () => {
  it('give a child the films that suit her, and no others', async () => {
    await home.addVideos('movies', HARBOUR_FILE, 'Wolves (2003).mp4');
    const child = await home.server.addViewer({ ageLimit: 6 });
    const wolves = {
      ...HARBOUR,
      key: 'wolves',
      title: 'Wolves',
      paths: ['/data/Wolves (2003).mp4'],
    };
    await home.bring({
      items: [
        { ...HARBOUR, ageRating: 'G' },
        { ...wolves, ageRating: 'R' },
      ],
    });

    assert.deepEqual(await home.seenBy(child, 'movie'), ['Harbour']);
  });

  it('make phones check what they hold', async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    writePlex(home.plexFolder, { items: [{ ...HARBOUR, ageRating: 'R' }] });
    const { id } = await readFolder(home.owner, home.plexFolder);
    const started = await home.owner.post(`/imports/${id}/run`);
    await untilSettled(home.owner, { id });

    const { headers } = await home.owner.get('/home');
    assert.notEqual(headers[LIMITS_STAMP], started.headers[LIMITS_STAMP]);
  });
});
