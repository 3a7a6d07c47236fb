import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { CatalogueService } from '../../../src/imports/catalogue/catalogue.service';
import { titleKeyOf } from '../../../src/imports/catalogue/titleKey';
import { scratchFolder } from '../../support/scratch';
import { startNewServer } from '../../support/testServer';
import { writeCatalogue } from '../support/writeCatalogue';

const TITLES = [
  {
    id: 'tt0000011',
    title: 'The Salt Road',
    originalTitle: 'La route du sel',
    year: 1998,
    runtimeMin: 104,
    genres: ['Drama', 'Sci-Fi'],
    score: 7.4,
    voteCount: 5200,
    akas: ['The Salt Road', 'Соляной путь', 'The Salt Way'],
    credits: [
      { name: 'Ida Brenn', category: 'director' },
      { name: 'Zoë Marsh', category: 'actress', characters: ['Ann "Red" Ko'] },
      { name: 'Abel Stone', characters: ['Tom'] },
      { name: 'Abel Stone', characters: ['Old Tom'] },
      { name: 'Cy Lens', category: 'cinematographer' },
    ],
    directors: ['Ida Brenn', 'Ola Brenn'],
    writers: ['Per Quill'],
  },
  { id: 'tt0000012', title: 'The Salt Road', year: 2020, voteCount: 90_000 },
  { id: 'tt0000013', title: 'The Salt Mine' },
  { id: 'tt0000014', title: 'The Salt Road', type: 'videoGame' },
  { id: 'tt0000015', title: '"Open quote' },
  { id: 'tt0000016', title: '\\' },
  { id: 'tt0000017', title: 'Dr. Fen or: How I Left - The Long Walk' },
  {
    id: 'tt10000020',
    title: 'Tides',
    directors: ['A', 'B', 'C', 'D', 'E', 'F', 'G'].map(name => `${name} Helm`),
    credits: [{ name: 'Mae Shore', category: 'self' }],
    episodes: [
      { id: 'tt0000021', title: 'Ebb', season: 1, episode: 2 },
      {
        id: 'tt30000022',
        title: 'The Salt Road',
        season: 1,
        episode: 1,
        year: 2011,
        score: 8.1,
        credits: [{ name: 'Gus Guest' }],
      },
      { id: 'tt0000023', title: 'Unaired' },
    ],
  },
];

describe('looking things up in a catalogue', () => {
  let server;
  let catalogue;

  before(async () => {
    server = await startNewServer({ enriches: false });
    catalogue = server.app.get(CatalogueService);
    const path = writeCatalogue(scratchFolder(), TITLES);
    await catalogue.load({ path, report() {} });
  });
  after(() => server.stop());

  const idsOf = works => works.map(work => work.id);
  const find = title => catalogue.findByKeys([titleKeyOf(title)]);
  const peopleOf = async id => (await catalogue.peopleOf([id])).get(id);

  it('describes a work', async () => {
    assert.deepEqual(await catalogue.findByIds(['tt0000011']), [
      {
        id: 'tt0000011',
        type: 'movie',
        title: 'The Salt Road',
        originalTitle: 'La route du sel',
        year: 1998,
        endYear: null,
        runtimeMin: 104,
        genres: ['Drama', 'Sci-Fi'],
        score: 7.4,
        voteCount: 5200,
        isAdult: false,
      },
    ]);
  });

  it('has no work for an unknown, malformed or episode id', async () => {
    const ids = ['tt0000099', 'tt99999999999999', 'nonsense', 'tt0000021'];
    assert.deepEqual(await catalogue.findByIds(ids), []);
  });

  it('finds the films of a name, but no episode or game', async () => {
    assert.deepEqual(idsOf(await find('the.salt.road')), [
      'tt0000011',
      'tt0000012',
    ]);
  });

  it('tells a main title from another name', async () => {
    const isMain = async title => (await find(title))[0].isMainTitle;
    assert.equal(await isMain('The Salt Road'), true);
    assert.equal(await isMain('La Route du Sel'), true);
    assert.equal(await isMain('соляной путь'), false);
  });

  it('finds a work without its subtitle, or by that alone', async () => {
    for (const title of ['Dr. Fen', 'The Long Walk']) {
      const [{ id, isMainTitle }] = await find(title);
      assert.deepEqual([id, isMainTitle], ['tt0000017', false]);
    }
  });

  it('takes quotes and backslashes for ordinary characters', async () => {
    assert.equal((await find('Open quote'))[0].title, '"Open quote');
    assert.equal((await find('\\'))[0].title, '\\');
  });

  it('searches by the beginning of a name, the best known first', async () => {
    assert.deepEqual(idsOf(await catalogue.search('the sal', 10)), [
      'tt0000012',
      'tt0000011',
      'tt0000013',
    ]);
  });

  it('keeps the best known when a search is limited', async () => {
    assert.deepEqual(idsOf(await catalogue.search('the', 1)), ['tt0000012']);
  });

  it('finds nothing for a blank search or a wildcard', async () => {
    for (const text of [' ', '%', '\0']) {
      assert.deepEqual(await catalogue.search(text, 10), []);
    }
  });

  it('lists the cast in billing order and then the crew, each once', async () => {
    assert.deepEqual(await peopleOf('tt0000011'), [
      { name: 'Zoë Marsh', role: 'actor', character: 'Ann "Red" Ko' },
      { name: 'Abel Stone', role: 'actor', character: 'Tom / Old Tom' },
      { name: 'Ida Brenn', role: 'director' },
      { name: 'Ola Brenn', role: 'director' },
      { name: 'Per Quill', role: 'writer' },
    ]);
  });

  it('leaves out the many directors of a long series', async () => {
    assert.deepEqual(await peopleOf('tt10000020'), [
      { name: 'Mae Shore', role: 'actor' },
    ]);
  });

  it('has the people of an episode with a score', async () => {
    assert.deepEqual(await peopleOf('tt30000022'), [
      { name: 'Gus Guest', role: 'actor' },
    ]);
  });

  it("lists a series' episodes in order, the unnumbered last", async () => {
    const episodes = await catalogue.episodesOf(['tt10000020']);
    assert.deepEqual(idsOf(episodes), ['tt30000022', 'tt0000021', 'tt0000023']);
    assert.deepEqual(episodes[0], {
      id: 'tt30000022',
      seriesId: 'tt10000020',
      season: 1,
      episode: 1,
      title: 'The Salt Road',
      year: 2011,
      runtimeMin: null,
      score: 8.1,
      isAdult: false,
    });
  });
});
