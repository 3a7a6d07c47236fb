import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { makeClip } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { prepareServer } from '../../server/test/support/testServer';
import { closePages, launchBrowser, openPage } from './support/browser';

const PAST_AN_INVITATION_MS = 11 * 60_000;

const media = scratchFolder();
let browser;
let server;
let page;

before(async () => {
  await makeClip(path.join(media, 'Films/Harbour (2001).mp4'));
  browser = await launchBrowser();
});
beforeEach(async () => {
  server = await prepareServer();
  await server.switchOn();
  page = await openPage(browser, server.consoleLink);
});
afterEach(() => closePages(browser).finally(() => server.stop()));
after(() => browser.close());

const press = name => page.getByRole('button', { name }).click();
const follow = name => page.getByRole('link', { name }).click();
const see = text => page.getByText(text).waitFor();
const shownCode = () => page.locator('.code').textContent();
const pair = code =>
  server.stranger.post('/pair', { deviceName: "Robin's phone", code });

test('the first run leads from a folder to a paired phone', async () => {
  await press('Movies');
  await page.getByRole('button', { name: 'Home folder' }).waitFor();
  await page.getByLabel('Folder on the server').fill(media);
  await page.keyboard.press('Enter');
  await press('Films');
  await press('Add this folder');

  await follow('Continue');
  await see('Your library is ready');
  await see('1 movie has no details');

  await follow('Continue');
  await see('Moving from another server?');

  await follow('Skip for now');
  await see('Where should backups go?');
  await press(`Use this: ${path.join(server.settings.dataDir, 'backups')}`);

  await follow('Continue');
  await see(new URL(server.url).host);
  await page.getByAltText('QR code').evaluate(image => image.decode());
  await pair(await shownCode()).expect(201);
  await see("Robin's phone is paired");

  await follow('Finish setup');
  await page.getByRole('heading', { name: 'Folders' }).waitFor();
});

test('showing the pairing step lets a phone in with one tap', async () => {
  server.clock.advance(PAST_AN_INVITATION_MS);
  await see('Where do you keep things?');
  await pair().expect(403);

  await follow('Pair a phone');
  await see('Waiting for a phone');
  await pair().expect(201);
});

test('a pairing step that is left open runs out, until someone asks again', async () => {
  await follow('Pair a phone');
  await see('Waiting for a phone');
  server.clock.advance(PAST_AN_INVITATION_MS);
  await see('Pairing is closed');
  await pair().expect(403);

  await press('Get a new code');
  await pair(await shownCode()).expect(201);
});

test('a phone that pairs early is welcomed, and no second one is invited', async () => {
  await see('Where do you keep things?');
  await pair().expect(201);
  await follow('Pair a phone');
  await see("Robin's phone is paired");
  await pair().expect(403);
});
