import assert from 'node:assert/strict';
import { afterEach, before, test } from 'node:test';
import { onBothServers } from './servers';

const HERON = { title: 'Heron', year: 2019, runtimeMin: 90 };
const WORKS = [
  { ...HERON, id: 'tt8000001', genres: ['Drama'], directors: ['Tom Reed'] },
  { ...HERON, id: 'tt8000002', genres: ['Comedy'] },
  { id: 'tt8000003', title: 'Orchard', year: 1960 },
];

onBothServers(home => {
  let path;
  before(async () => {
    path = `/items/${(await home.addFiles()).film.id}`;
    await home.server.addCatalogue(home.owner, WORKS);
  });

  const ask = (line, body) => home.owner.ask(line, body);
  const pick = workId => ask(`PUT ${path}/match`, { workId });
  const doubtCount = async () => (await ask('GET /doubtful-matches')).total;
  const idsFoundBy = async q =>
    (await ask(`GET /catalogue/works?${new URLSearchParams({ q })}`)).map(
      work => work.id,
    );
  afterEach(() => ask(`DELETE ${path}/match`));

  test('a doubtful film is listed with its file and its candidates', async () => {
    const [{ fileName, candidates }] = (await ask('GET /doubtful-matches'))
      .items;
    assert.match(fileName, /^Heron.*mp4$/);
    assert.deepEqual(candidates[0], {
      ...HERON,
      id: 'tt8000001',
      type: 'movie',
      endYear: null,
      isAdult: false,
      directors: ['Tom Reed'],
      cast: [],
    });
  });

  test('a pick gives the film its details, and says where they are from', async () => {
    await pick('tt8000002');
    const { genres, hasCatalogueDetails } = await ask(`GET ${path}`);
    assert.deepEqual([genres, hasCatalogueDetails], [['Comedy'], true]);
  });

  test('a pick of a work with another name gives the film its title and year', async () => {
    await pick('tt8000003');
    const { title, year } = await ask(`GET ${path}`);
    assert.deepEqual([title, year], ['Orchard', 1960]);
  });

  test("a film's match names the work that was picked", async () => {
    await pick('tt8000002');
    const { work, isPicked, hasCatalogue } = await ask(`GET ${path}/match`);
    assert.deepEqual(
      [work.id, isPicked, hasCatalogue],
      ['tt8000002', true, true],
    );
  });

  test('a pick of none ends the doubt, until it is forgotten', async () => {
    await pick(null);
    assert.equal(await doubtCount(), 0);
    await ask(`DELETE ${path}/match`);
    assert.equal(await doubtCount(), 1);
  });

  test('an id that the catalogue lacks is refused', async () => {
    const body = { workId: 'tt8000009' };
    assert.equal(await home.owner.statusOf(`PUT ${path}/match`, body), 422);
  });

  test('a search finds works by the start of their title', async () => {
    assert.deepEqual(await idsFoundBy('her'), ['tt8000001', 'tt8000002']);
  });

  test('a search finds the work that a link names', async () => {
    const link = 'https://m.imdb.com/title/tt8000002/?ref_=ext_shr';
    assert.deepEqual(await idsFoundBy(link), ['tt8000002']);
  });

  test('any viewer can learn that the catalogue is in use', async () => {
    const viewer = await home.addViewer('Sam');
    assert.deepEqual(await viewer.ask('GET /catalogue'), { isInUse: true });
  });
});
