// One household's move from Plex. Each test carries on from the one before it.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { longVideos } from '../../server/test/imports/support/movingHousehold';
import { writePlex } from '../../server/test/imports/support/writePlex';
import { addSource } from '../../server/test/support/library';
import { scratchFolder } from '../../server/test/support/scratch';
import { startTestServer } from '../../server/test/support/testServer';
import { button, openFromMenu, openSegment, tab } from './support/app';
import { findFlawedControls } from './support/findFlawedControls';
import { chooseProfile, startStage } from './support/stage';

const fileOf = ({ title, year }) => `${title} (${year})/${title} (${year}).mp4`;

const MOVIES = [
  {
    title: 'Paper Boats',
    year: 2016,
    genres: ['Comedy'],
    ageRating: 'G',
  },
  {
    title: 'The Late Shift',
    year: 2009,
    genres: ['Comedy'],
    ageRating: 'PG-13',
    people: [{ role: 'actor', name: 'Odile Marchetti' }],
  },
  { title: 'Cold Cellar', year: 1998, genres: ['Horror'], ageRating: 'R' },
];

const startedBy = (accountId, itemKey) => ({
  accountId,
  itemKey,
  positionSec: 1800,
  playedAt: Date.now() - 3600_000,
});

const PLEX_LIBRARY = {
  accounts: [
    { id: '1', name: 'Owner' },
    { id: '2', name: 'Ben' },
    { id: '3', name: 'mia_2019' },
  ],
  items: MOVIES.map(movie => ({
    ...movie,
    key: movie.title,
    kind: 'movie',
    paths: [`/data/films/${fileOf(movie)}`],
  })),
  viewings: [
    startedBy('1', 'Cold Cellar'),
    startedBy('2', 'The Late Shift'),
    { accountId: '3', itemKey: 'Paper Boats', isWatched: true },
  ],
};

let stage;
let page;

before(async () => {
  const media = await longVideos(...MOVIES.map(fileOf));
  stage = await startStage({
    start: settings => startTestServer({ ...settings, enriches: false }),
  });
  await addSource(stage.server.owner, 'movies', media.root);
  page = await stage.openApp();
});
after(() => stage.closeApps().finally(() => stage.stop()));

/** The titles of the movies on a screen or in a row, once it shows one. */
async function moviesIn(place) {
  const tiles = place.getByRole('button', { name: /, movie/ });
  await tiles.first().waitFor();
  return tiles.evaluateAll(all =>
    all.map(tile => tile.ariaLabel.split(',')[0]),
  );
}

async function switchTo(name) {
  await tab(page, 'Home').click();
  await openFromMenu(page, 'Switch profile');
  await chooseProfile(page, { name });
}

test("Home's notice of bare files leads to a preview of the Plex library", async () => {
  await openSegment(page, 'Movies');
  await moviesIn(page);
  await tab(page, 'Home').click();
  await button(page, /^3 movies have no details/).click();
  await button(page, 'Choose a data folder').click();
  await page
    .getByRole('textbox', { name: 'Folder on the server' })
    .fill(writePlex(scratchFolder(), PLEX_LIBRARY));
  await button(page, 'Look in this folder').click();
  await page.getByText('3 of 3').waitFor();
  assert.deepEqual(await page.evaluate(findFlawedControls), []);
});

test("the owner limits the child's new profile and imports, and the notice goes", async () => {
  await button(page, 'Named mia_2019, No limit').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Mia');
  await button(page, 'Age limit, No limit').click();
  await page.getByRole('radio', { name: 'Up to age 6' }).click();
  await button(page, 'Done').click();
  await button(page, 'Import').click();
  await button(page, 'Go to Home').click();
  await page.getByText('have no details').waitFor({ state: 'detached' });
});

test("Search finds a movie by its actor's name", async () => {
  await tab(page, 'Search').click();
  await page.getByRole('searchbox').fill('Marchetti');
  assert.deepEqual(await moviesIn(page), ['The Late Shift']);
});

test('a channel of a genre airs the movies of that genre', async () => {
  await tab(page, 'Channels').click();
  await button(page, /^Add Comedy all day, 2 programmes/).click();
  await button(
    page,
    /^Comedy all day, .*(Paper Boats|The Late Shift)/,
  ).waitFor();
});

test('two people each have their own Continue watching', async () => {
  const row = page.getByLabel('Continue watching');
  await tab(page, 'Home').click();
  assert.deepEqual(await moviesIn(row), ['Cold Cellar']);
  await switchTo('Ben');
  assert.deepEqual(await moviesIn(row), ['The Late Shift']);
});

test("the child's Library holds only what is rated for her age", async () => {
  await switchTo('Mia');
  await openSegment(page, 'Movies');
  assert.deepEqual(await moviesIn(page), ['Paper Boats']);
});
