import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import {
  after,
  afterEach,
  before,
  beforeEach,
  describe,
  test,
} from 'node:test';
import {
  importFolder,
  readFolder,
} from '../../server/test/imports/support/importing';
import { writeCatalogue } from '../../server/test/imports/support/writeCatalogue';
import { writePlex } from '../../server/test/imports/support/writePlex';
import { addSource, listItems } from '../../server/test/support/library';
import { makeClip } from '../../server/test/support/media';
import { createPhone } from '../../server/test/support/phone';
import { scratchFolder } from '../../server/test/support/scratch';
import {
  OWNER_PIN,
  startNewServer,
} from '../../server/test/support/testServer';
import { closePages, launchBrowser, openPage } from './support/browser';

const movie = title => ({
  key: title,
  kind: 'movie',
  title,
  genres: ['Drama'],
  paths: [`/data/Films/${title} (2001).mp4`],
});
const watched = (accountId, itemKey) => ({
  accountId,
  itemKey,
  isWatched: true,
  playedAt: Date.UTC(2024, 0, 1),
});
const LIBRARY = {
  accounts: [
    { id: '1', name: 'robin1984' },
    { id: '2', name: 'Mia' },
  ],
  items: ['Harbour', 'Lanterns', 'Mislaid'].map(movie),
  viewings: [watched('1', 'Harbour'), watched('2', 'Lanterns')],
};

const root = scratchFolder();
const at = name => path.join(root, name);
const PLEX = at('servers/.plex');
const DAMAGED = at('servers/damaged');
let browser;
let server;
let page;

before(async () => {
  await makeClip(at('Films/Harbour (2001).mp4'), { durationSec: 1 });
  await makeClip(at('Films/Lanterns (2001).mp4'), { durationSec: 2 });
  writePlex(PLEX, LIBRARY);
  writePlex(DAMAGED, {});
  fs.writeFileSync(
    `${DAMAGED}/Plug-in Support/Databases/com.plexapp.plugins.library.db`,
    'not a database '.repeat(100),
  );
  server = await startNewServer({ enriches: false });
  await addSource(server.desk, 'movies', at('Films'));
  browser = await launchBrowser();
});
afterEach(() => closePages(browser));
after(() => Promise.all([browser.close(), server.stop()]));

async function openAt(id) {
  page = await openPage(browser, `${server.consoleLink}#${id}`);
}

const press = name => page.getByRole('button', { name, exact: true }).click();
const follow = name => page.getByRole('link', { name }).click();
const see = text => page.getByText(text).waitFor();
const fieldOf = (name, label) =>
  page.getByRole('group', { name }).getByLabel(label);

async function titlesWatchedOn(phone) {
  const movies = await listItems(phone, 'movie');
  return movies.filter(each => each.isWatched).map(each => each.title);
}

describe('after an import on the first run, the first phone', () => {
  let phone, robin, mia;

  before(async () => {
    await openAt('setup-scan');
    await see('2 movies have no details');
    await follow('Add details');
    await press('Choose folder: another server');
    await page.getByLabel('Folder on the server').fill(at('servers'));
    await page.keyboard.press('Enter');
    await press('.plex');
    await press('Use this folder');

    await page.getByRole('radio', { name: 'robin1984' }).check();
    await page.getByLabel('Your name').fill('Robin');
    await page.getByLabel('Your PIN').fill(OWNER_PIN);
    await fieldOf('Mia', 'Age limit').selectOption('Little ones');
    await press('Start import');
    await see('Goes to Robin');

    await follow('Pair a phone');
    await see('Waiting for a phone');
    const { body } = await server.stranger
      .post('/pair', { deviceName: 'A phone' })
      .expect(201);
    phone = createPhone(server.url, { token: body.token });
    [robin, mia] = (await phone.get('/profiles')).body;
  });

  test("opens the owner's profile with its PIN, and finds its history", async () => {
    const owner = await server.openProfile(phone, robin, OWNER_PIN);
    assert.ok(robin.isOwner);
    assert.deepEqual(await titlesWatchedOn(owner), ['Harbour']);
    await owner.delete('/session').expect(204);
  });

  test("finds the child's profile already limited", () => {
    assert.deepEqual([mia.name, mia.ageLimit], ['Mia', 0]);
  });

  test('cannot become an owner without that PIN', async () => {
    const pin = '0000';
    await phone.post('/profiles', { name: 'Other', pin }).expect(403);
    await phone.post(`/profiles/${robin.id}/session`, { pin }).expect(403);
  });

  test('can still be sent away by starting over', async () => {
    await server.desk.post('/start-over', { typedWord: 'erase' }).expect(204);
    await phone.get('/profiles').expect(401);
  });
});

describe('under Imports', () => {
  before(() => server.seedOwner());
  beforeEach(async () => {
    const { body: imports } = await server.desk.get('/imports');
    for (const { id } of imports) {
      await server.desk.delete(`/imports/${id}`).expect(204);
    }
  });

  test('a folder above two libraries offers each', async () => {
    await openAt('folders');
    await follow('Add details');
    await press('Choose folder: another server');
    await page.getByLabel('Folder on the server').fill(at('servers'));
    await press('Use this folder');
    await see(DAMAGED);
    await press(`Preview: Plex in ${fs.realpathSync(PLEX)}`);
    await see('Ready to import');
  });

  test('the preview lists what did not match, and why', async () => {
    await readFolder(server.desk, PLEX);
    await openAt('imports');
    await press('1 title did not match');
    const row = page.getByRole('dialog').getByRole('listitem');
    assert.match(await row.innerText(), /^Mislaid\s+Not in your folders/);
  });

  test('a refresh keeps what was typed and chosen, and the focus', async () => {
    await readFolder(server.desk, PLEX);
    await openAt('imports');
    await fieldOf('robin1984', 'Goes to').selectOption('Owner');
    await page.getByRole('switch', { name: 'Repeat every day' }).click();
    await fieldOf('Mia', 'Name').fill('Am');
    await server.owner.post('/profiles', { name: 'Kit' }).expect(201);
    await fieldOf('Mia', 'Goes to').filter({ hasText: 'Kit' }).waitFor();
    await page.keyboard.type('elia\n');

    await see('Goes to Amelia');
    assert.deepEqual(await titlesWatchedOn(server.owner), ['Harbour']);
    assert.ok(await page.getByRole('switch').isChecked());
  });

  test('an account that was left out is brought later', async () => {
    await importFolder(server.desk, PLEX);
    await openAt('imports');
    await press('Change profiles');
    await fieldOf('Mia', 'Goes to').selectOption('Owner');
    await press('Save and run');
    await see('Goes to Owner');
    assert.deepEqual(await titlesWatchedOn(server.owner), ['Lanterns']);
  });

  test('taking an import back asks first', async () => {
    const profiles = { 1: server.owner.profile.id };
    await importFolder(server.desk, PLEX, { profiles });
    await openAt('imports');
    await press('Take back: Plex');
    assert.deepEqual(await titlesWatchedOn(server.owner), ['Harbour']);

    await press('Take back');
    await see('Plex import taken back');
    assert.deepEqual(await titlesWatchedOn(server.owner), []);
  });

  test("IMDb's files leave a doubtful title for the phone", async () => {
    const folder = scratchFolder();
    const titles = ['Harbour', 'Harbour'];
    writeCatalogue(
      folder,
      titles.map(title => ({ title, year: 2001 })),
    );
    await openAt('imports');
    await press("Choose folder: IMDb's files");
    await page.getByLabel('Folder on the server').fill(folder);
    await press('Use this folder');
    await press('Start import');
    await see('Pick any doubtful matches on your phone');
    await press('2 titles did not match');
    await see('Waits for you to pick its match');
  });

  test('a failed import gives its cause, and can be tried again', async () => {
    const { problem } = await readFolder(server.desk, DAMAGED);
    await openAt('imports');
    await see(problem);
    writePlex(DAMAGED, LIBRARY);
    await press('Try again: Plex');
    await see('Ready to import');
  });
});
