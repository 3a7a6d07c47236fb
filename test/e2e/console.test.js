import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import {
  addSource,
  findItem,
  listItems,
} from '../../server/test/support/library';
import {
  makeClip,
  makeMedia,
  writeFile,
} from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { startSite } from '../../server/test/support/site';
import { startTestServer } from '../../server/test/support/testServer';
import { closePages, launchBrowser, openPage } from './support/browser';

const root = scratchFolder();
const at = name => path.join(root, name);
let browser;
let server;
let page;

before(async () => {
  await makeClip(at('Films/Harbour (2001).mp4'));
  await writeFile(at('Films/Broken (2002).mp4'), 'not a video '.repeat(100));
  await makeClip(at('Shows/Tides/S01E01.mp4'), { durationSec: 2 });
  await makeClip(at('Clips/Picnic.mp4'), { durationSec: 1 });
  await makeMedia(
    at('poster.png'),
    '-f lavfi -i color=red:s=40x60 -frames:v 1',
  );
  server = await startTestServer();
  await addSource(server.owner, 'movies', at('Films'));
  browser = await launchBrowser();
});
afterEach(() => closePages(browser));
after(() => Promise.all([browser.close(), server.stop()]));

async function openSection(id, options) {
  page = await openPage(browser, `${server.consoleLink}#${id}`, options);
}

const press = name => page.getByRole('button', { name }).click();
const see = text => page.getByText(text).waitFor();
const seeIn = (name, text) =>
  page.getByRole('listitem', { name }).getByText(text).waitFor();

test('once a phone has paired, an old link to the setup opens Folders', async () => {
  await openSection('setup-phone');
  await page.getByRole('heading', { name: 'Folders' }).waitFor();
});

test('an unreadable file is listed with its reason', async () => {
  await openSection('folders');
  await press('1 file could not be read');
  const row = page.getByRole('dialog').getByRole('listitem');
  assert.match(await row.innerText(), /Broken \(2002\)\.mp4\s+.*damaged/);
});

test('a folder that has moved shows as offline, and returns at its new path', async () => {
  await addSource(server.owner, 'tv', at('Shows'));
  await fs.rename(at('Shows'), at('New disk'));
  await openSection('folders');
  await press('Scan: Shows');
  await seeIn('Shows', /^Offline$/);

  await press('Change path: Shows');
  await page.getByLabel('Folder on the server').fill(at('New disk'));
  await press('Use this folder');
  await seeIn('Shows', '1 series · 1 episode');
});

test('a refused folder keeps the dialog open, with the reason', async () => {
  await openSection('folders');
  await press('Add a folder');
  await page.getByRole('radio', { name: 'Music' }).check();
  await page.getByLabel('Folder on the server').fill(at('Films'));
  await press('Add this folder');
  await page.getByRole('dialog').getByText('already in use').waitFor();
});

test('removing a folder asks first', async () => {
  await addSource(server.owner, 'homevideos', at('Clips'));
  await openSection('folders');
  await press('Remove: Clips');
  assert.equal((await listItems(server.owner, 'homevideo')).length, 1);

  await press('Remove folder');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  assert.deepEqual(await listItems(server.owner, 'homevideo'), []);
});

test("a phone's name stays text when it pairs", async () => {
  await openSection('devices');
  await press('Pair a phone');
  await see('Waiting for a phone');
  await server.stranger
    .post('/pair', { deviceName: '<b>Sam</b> & Co' })
    .expect(201);
  await see('<b>Sam</b> & Co is paired');
});

test('a lost phone is signed out', async () => {
  const phone = await server.pairPhone('Old tablet');
  await openSection('devices');
  await press('Sign out: Old tablet');
  await press('Sign out device');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await phone.get('/profiles').expect(401);
});

test('Now playing follows what a phone starts', async () => {
  const { id } = await findItem(server.owner, 'movie', 'Harbour');
  await openSection('now-playing');
  await see('Nothing is playing');

  const { body } = await server.owner.post(`/playback/${id}`, {
    quality: 'original',
  });
  await server.owner.get(body.url).expect(200);
  await see("Owner · Owner's phone");
  await see('The file is sent as it is');
});

test('a poster is uploaded, and given up again', async () => {
  await openSection('artwork');
  await page.getByLabel('Find by title').fill('harb');
  await press('Harbour');
  await page.getByLabel('Upload: Poster').setInputFiles(at('poster.png'));
  await seeIn('Poster', 'Your choice');

  await press("Use the file's: Poster");
  await seeIn('Poster', 'From the files');
});

test("the server's name and edition reach the phones", async () => {
  await openSection('server');
  await page.getByLabel('Name').fill('Den PC');
  await page.getByRole('radio', { name: 'Studio' }).check();
  await press('Save settings');
  await see('Settings saved');
  const { body } = await server.stranger.get('/server');
  assert.deepEqual([body.name, body.edition], ['Den PC', 'studio']);
});

test('saving the settings again keeps the edition that a phone chose meanwhile', async () => {
  await server.owner.patch('/server', { edition: 'standard' }).expect(200);
  await openSection('server');
  await page.getByRole('radio', { name: 'Studio' }).check();
  await press('Save settings');
  await see('Settings saved');
  await server.owner.patch('/server', { edition: 'standard' }).expect(200);
  await page.getByLabel('Name').fill('Attic PC');
  await press('Save settings');
  await page.getByText('Attic PC').first().waitFor();
  const { body } = await server.stranger.get('/server');
  assert.equal(body.edition, 'standard');
});

test('an owner who forgot their PIN sets a new one', async () => {
  const phone = await server.addViewer({
    name: 'Alex',
    isOwner: true,
    pin: '1111',
  });
  await openSection('server');
  await press('Reset PIN: Alex');
  await page.getByRole('textbox', { name: 'New PIN' }).fill('2222');
  await page.keyboard.press('Enter');
  await see('Alex has a new PIN');
  await server.openProfile(phone, phone.profile, '2222');
});

test('the page says when the server is away, and recovers by itself', async () => {
  await openSection('folders');
  await seeIn('Films', '1 movie');
  await page.context().setOffline(true);
  await see("Can't reach the server");
  await page.context().setOffline(false);
  await page.getByRole('alert').waitFor({ state: 'detached' });
});

test('every section fits a narrow phone', async () => {
  await openSection('folders', { viewport: { width: 320, height: 640 } });
  const sections = page.getByRole('navigation', { name: 'Sections' });
  await sections.waitFor();
  for (const link of await sections.getByRole('link').all()) {
    const name = await link.innerText();
    await link.click();
    await page.getByRole('heading', { name, level: 1 }).waitFor();
    assert.ok(
      await page.evaluate(() => document.documentElement.scrollWidth <= 320),
      name,
    );
  }
});

test("a link on another site's page does not open the console", async context => {
  const site = await startSite();
  context.after(site.stop);
  const address = site.serve('/', (request, response) =>
    response.send(`<a href="${server.consoleUrl}/#setup-phone">Console</a>`),
  );

  page = await openPage(browser, address);
  await page.getByRole('link').click();
  await see('cannot open the console');
});

test('a browser without the secret is asked for it', async () => {
  page = await openPage(browser, server.consoleUrl);
  const field = page.getByLabel('Secret, or the whole address');
  await field.fill('a guess');
  await press('Unlock');
  await see("That is not this server's secret.");

  await field.fill(server.consoleLink);
  await press('Unlock');
  await page.getByRole('heading', { name: 'Folders', exact: true }).waitFor();
});

test('the secret leaves the address bar, and the page still opens later', async () => {
  await openSection('server');
  await page.waitForURL(`${server.consoleUrl}/#server`);
  await page.reload();
  await see('Data folder');
});
