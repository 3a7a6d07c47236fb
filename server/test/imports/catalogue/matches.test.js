import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pick from 'lodash/pick';
import sql from 'sql-template-tag';
import { WAYS_BACK } from '../../removal/support';
import { mediaWith } from '../../scanner/support/mediaFolder';
import { scratchFolder } from '../../support/scratch';
import { importFolder, readFolder, runImport } from '../support/importing';
import { movingHousehold } from '../support/movingHousehold';
import { writeCatalogue } from '../support/writeCatalogue';

const HARBOUR = {
  id: 'tt8000001',
  title: 'Harbour',
  akas: ['Hafen'],
  year: 2001,
  runtimeMin: 120,
  genres: ['Comedy'],
  score: 7.4,
  credits: [{ name: 'Ida Wren', characters: ['Pilot'] }],
  directors: ['Tom Reed'],
};
const ORCHARDS = [
  { id: 'tt8000002', title: 'Orchard', year: 1960, genres: ['Western'] },
  { id: 'tt8000003', title: 'Orchard', year: 2015, genres: ['Horror'] },
];
const TIDES = {
  id: 'tt8000004',
  title: 'Tides',
  year: 2011,
  genres: ['Drama'],
  episodes: [
    { season: 1, episode: 1, title: 'Ebb', year: 2011 },
    { season: 1, episode: 2, title: 'Flood', year: 2012, score: 8.8 },
  ],
};
const LATE = { id: 'tt8000005', title: 'Late', year: 1999, isAdult: true };
const WORKS = [HARBOUR, ...ORCHARDS, TIDES, LATE];

const EPISODES = ['Tides/Tides S01E01.mp4', 'Tides/Tides S01E02.mp4'];

const home = movingHousehold();

const folderOf = works => writeCatalogue(scratchFolder(), works);
const bring = (works = WORKS) => importFolder(home.owner, folderOf(works));

async function add(type, ...files) {
  const media = await mediaWith(...files);
  return Object.assign(media, { source: await home.add(type, media) });
}

async function addAndBring(type, ...files) {
  const media = await add(type, ...files);
  return Object.assign(media, { brought: await bring() });
}

const genresOf = async kind => (await home.only(kind)).genres;
const namingOf = async kind => pick(await home.only(kind), 'title', 'year');
const episodeTitles = async () =>
  (await home.only('series')).children.map(episode => episode.title);
const doubtful = async () => (await home.ask('/doubtful-matches')).items;

async function pickFor(kind, workId) {
  const { id } = await home.only(kind);
  return home.owner.put(`/items/${id}/match`, { workId });
}

describe("the catalogue's preview", () => {
  it('counts what would match, and says why the rest would not', async () => {
    await add('movies', 'Harbour (2001).mp4', 'Orchard.mp4', 'Rip.mp4');
    const { id, counts } = await readFolder(home.owner, folderOf(WORKS));
    const { items } = await home.ask(`/imports/${id}/unmatched`);
    assert.deepEqual(counts, [
      { kind: 'movie', matchedCount: 1, unmatchedCount: 2 },
    ]);
    assert.deepEqual(
      items.map(({ path, reason }) => [path, reason]),
      [
        ['Orchard.mp4', 'doubtful'],
        ['Rip.mp4', 'notInCatalogue'],
      ],
    );
  });

  it('changes nothing, even at a later scan', async () => {
    const media = await add('movies', 'Harbour (2001).mp4');
    await readFolder(home.owner, folderOf(WORKS));
    await media.addClip('Rip.mp4');
    await home.rescan();
    assert.deepEqual((await home.find('movie', 'Harbour')).genres, []);
  });
});

describe('a run of the catalogue', () => {
  it('gives a bare film its details, but no age rating', async () => {
    await addAndBring('movies', 'Harbour.mp4');
    const film = await home.only('movie');
    const expected = {
      year: 2001,
      genres: ['Comedy'],
      moods: ['Funny'],
      score: 7.4,
      ageRating: null,
      hasCatalogueDetails: true,
    };
    assert.deepEqual(pick(film, Object.keys(expected)), expected);
    assert.deepEqual(
      film.people.map(({ name, role }) => `${name}, ${role}`),
      ['Ida Wren, actor', 'Tom Reed, director'],
    );
  });

  it('gives episodes their titles, years and scores', async () => {
    await addAndBring('tv', EPISODES[1]);
    const { title, year, score } = await home.only('episode');
    assert.deepEqual([title, year, score], ['Flood', 2012, 8.8]);
  });

  it("fills only an NFO file's gaps, by the id in it", async () => {
    const media = await mediaWith('Rip.mp4');
    await media.write(
      'Rip.nfo',
      `<movie><genre>Sport</genre><uniqueid type="imdb">${HARBOUR.id}</uniqueid></movie>`,
    );
    await home.add('movies', media);
    await bring();
    const { genres, score } = await home.only('movie');
    assert.deepEqual([genres, score], [['Sport'], 7.4]);
  });

  it('hides an adult title from a child who may see unrated ones', async () => {
    await addAndBring('movies', 'Harbour (2001).mp4', 'Late (1999).mp4');
    const child = await home.server.addViewer({
      name: 'Mia',
      ageLimit: 12,
      allowUnrated: true,
    });
    assert.deepEqual(await home.seenBy(child, 'movie'), ['Harbour']);
  });

  it('rates an adult title 18+, whatever its NFO file says', async () => {
    const media = await mediaWith('Late (1999).mp4');
    await media.write('Late (1999).nfo', '<movie><mpaa>PG</mpaa></movie>');
    await home.add('movies', media);
    await bring();
    assert.equal((await home.only('movie')).ageRating, '18+');
  });

  it('can be taken back, with the catalogue itself', async () => {
    const { brought } = await addAndBring('tv', ...EPISODES);
    await home.takeBack(brought);
    assert.deepEqual(await genresOf('series'), []);
    assert.deepEqual(await episodeTitles(), ['Episode 1', 'Episode 2']);
    assert.deepEqual(await home.ask('/catalogue/works?q=Tides'), []);
  });

  it('keeps a match to which a newer catalogue adds a namesake', async () => {
    await addAndBring('movies', 'Harbour.mp4');
    await bring([
      { ...HARBOUR, score: 6 },
      { title: 'Harbour', year: 2026, score: 9 },
    ]);
    assert.equal((await home.only('movie')).score, 6);
  });

  it('keeps the details of a work that a newer catalogue lacks', async () => {
    await addAndBring('movies', 'Harbour.mp4');
    await bring(ORCHARDS);
    assert.deepEqual(await genresOf('movie'), ['Comedy']);
  });
});

describe('after a run', () => {
  it('a new film has its details, and is counted, once the scan is over', async () => {
    const { id } = await bring();
    await add('movies', 'Harbour (2001).mp4');
    assert.deepEqual(await genresOf('movie'), ['Comedy']);
    assert.equal((await home.ask(`/imports/${id}`)).matchedCount, 1);
  });

  it('a new episode gets its title', async () => {
    const media = await addAndBring('tv', EPISODES[0]);
    await media.addClip(EPISODES[1]);
    await home.rescan();
    assert.deepEqual(await episodeTitles(), ['Ebb', 'Flood']);
  });

  it('a renamed file is matched by its new name', async () => {
    const media = await addAndBring('movies', 'Orchard (1960).mp4');
    await media.move('Orchard (1960).mp4', 'Orchard (2015).mp4');
    await home.rescan();
    assert.deepEqual(await genresOf('movie'), ['Horror']);
  });

  it('a corrected year settles a doubt, until it is undone', async () => {
    await addAndBring('movies', 'Orchard.mp4');
    const film = await home.only('movie');
    await home.correct(film, { year: 1960 });
    assert.deepEqual(await genresOf('movie'), ['Western']);
    await home.owner.delete(`/items/${film.id}/edits`).expect(204);
    assert.deepEqual(await genresOf('movie'), []);
  });

  it('an adult title stays 18+ under a title that the owner makes up', async () => {
    await addAndBring('movies', 'Late (1999).mp4');
    await home.correct(await home.only('movie'), { title: 'Paperwork' });
    assert.equal((await home.only('movie')).ageRating, '18+');
  });

  it("a corrected title that is another work's changes the match", async () => {
    await addAndBring('movies', 'Harbour (2001).mp4');
    await home.correct(await home.only('movie'), {
      title: 'Orchard',
      year: 1960,
    });
    assert.deepEqual(await genresOf('movie'), ['Western']);
  });

  it("another server's id settles a doubt", async () => {
    await addAndBring('movies', 'Orchard.mp4');
    const databaseIds = [`imdb-${ORCHARDS[1].id}`];
    await home.bring({
      items: [
        {
          key: '1',
          kind: 'movie',
          title: 'Orchard',
          paths: ['/Shelf/Orchard.mp4'],
          databaseIds,
        },
      ],
    });
    assert.deepEqual(await genresOf('movie'), ['Horror']);
  });

  it('a scan matches no title again that has not changed', async () => {
    const media = await addAndBring('tv', ...EPISODES);
    const lastWrite = () =>
      home.server.db.value(
        sql`select xmin from catalogue_matches where work_id = ${TIDES.id}`,
      );
    const before = await lastWrite();
    await media.addClip('Other/Other S01E01.mp4');
    await home.rescan();
    assert.ok(before);
    assert.equal(await lastWrite(), before);
  });
});

describe("the owner's pick", () => {
  it('replaces every detail of a wrong match', async () => {
    await addAndBring('movies', 'Harbour (2001).mp4');
    await pickFor('movie', ORCHARDS[0].id);
    const { genres, people, score } = await home.only('movie');
    assert.deepEqual([genres, people, score], [['Western'], [], null]);
  });

  it('gives a useless name its title and year, also after a scan', async () => {
    const media = await addAndBring('movies', 'Rip (2024).mp4');
    await pickFor('movie', HARBOUR.id);
    await media.addClip('Rip (2024) - 720p.mp4');
    await home.rescan();
    assert.deepEqual(await namingOf('movie'), { title: 'Harbour', year: 2001 });
  });

  it("gives a series' episodes its title", async () => {
    await addAndBring('tv', 'Disc/Disc S01E01.mp4');
    await pickFor('series', TIDES.id);
    assert.equal((await home.only('episode')).seriesTitle, 'Tides');
  });

  it("leaves a title in the household's own language", async () => {
    await addAndBring('movies', 'Hafen.mp4');
    await pickFor('movie', HARBOUR.id);
    assert.deepEqual(await namingOf('movie'), { title: 'Hafen', year: 2001 });
  });

  it("gives the file's name back when the import is taken back", async () => {
    const { brought } = await addAndBring('movies', 'Rip.mp4');
    await pickFor('movie', HARBOUR.id);
    await home.takeBack(brought);
    assert.deepEqual(await namingOf('movie'), { title: 'Rip', year: null });
  });

  it("of no match takes away the episodes' titles, for good", async () => {
    const { brought } = await addAndBring('tv', ...EPISODES);
    await pickFor('series', null);
    await runImport(home.owner, brought);
    assert.deepEqual(await episodeTitles(), ['Episode 1', 'Episode 2']);
    assert.deepEqual(await doubtful(), []);
  });

  it('outlasts a new name and a newer catalogue', async () => {
    const media = await addAndBring('movies', 'Orchard.mp4');
    await pickFor('movie', ORCHARDS[0].id);
    await media.move('Orchard.mp4', 'Orchard (2015).mp4');
    await home.rescan();
    await bring();
    assert.deepEqual(await genresOf('movie'), ['Western']);
  });

  it('comes back with a source that is added again at a new path', async () => {
    const media = await addAndBring('movies', 'All/Harbour (2001).mp4');
    await pickFor('movie', ORCHARDS[0].id);
    await WAYS_BACK['at a new path'](home, media.source, media);
    assert.deepEqual(await genresOf('movie'), ['Western']);
  });

  it('for a copy goes to the original that takes its place', async () => {
    const media = await addAndBring('movies', 'Rip.mp4');
    await media.copy('Rip.mp4', 'Harbour (2001).mp4');
    await home.rescan();
    await pickFor('movie', ORCHARDS[0].id);
    await media.remove('Rip.mp4');
    await home.rescan();
    assert.deepEqual(await genresOf('movie'), ['Western']);
  });

  it('is refused for an episode', async () => {
    await addAndBring('tv', ...EPISODES);
    const { status, body } = await pickFor('episode', TIDES.id);
    assert.deepEqual(
      [status, body.message],
      [422, 'Only a movie or a series has a match.'],
    );
  });
});

it('a search with a year finds a little-known film among famous namesakes', async () => {
  const famous = Array.from({ length: 30 }, (_, n) => ({
    title: 'Orchard',
    year: 1970 + n,
    voteCount: 5000,
  }));
  await bring([ORCHARDS[0], ...famous]);
  const [first] = await home.ask('/catalogue/works?q=orchard 1960');
  assert.equal(first.id, ORCHARDS[0].id);
});
