import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import { bodyOf, join, pair } from '../../server/test/pairing/support';
import { startNewServer } from '../../server/test/support/testServer';
import { closePages, launchBrowser, openPage } from './support/browser';

let browser;
let server;
let page;

before(async () => (browser = await launchBrowser()));
beforeEach(async () => (server = await startNewServer()));
afterEach(() => closePages(browser).finally(() => server.stop()));
after(() => browser.close());

const press = name => page.getByRole('button', { name, exact: true }).click();
const see = text => page.getByText(text).waitFor();
const untilDialogCloses = () =>
  page.getByRole('dialog').waitFor({ state: 'detached' });

async function openDevices() {
  await server.addOwner();
  await server.owner.post('/profiles', { name: 'Kit' }).expect(201);
  page = await openPage(browser, `${server.consoleLink}#devices`);
}

async function chooseOnlyKit() {
  await page.getByLabel('Only some').check();
  await page.getByRole('checkbox', { name: 'Kit' }).check();
}

async function namesSeenBy(phone) {
  return (await bodyOf(phone.get('/profiles'))).map(({ name }) => name);
}

test('the console names a stranger who came in first, and starts over', async () => {
  const stranger = await join(server, undefined, 'Pixel 7');
  await stranger.post('/profiles', { name: 'Mal', pin: '1357' }).expect(201);
  page = await openPage(browser, server.consoleLink);
  await see('Pixel 7 came in first');
  await press('No, start over');
  await see('These profiles are deleted: Mal.');
  await press('Start over');

  await see('Waiting for a phone');
  await stranger.get('/profiles').expect(401);
  assert.deepEqual(await namesSeenBy(await join(server)), []);
});

test('the console ties an invitation to a profile', async () => {
  await openDevices();
  await press('Pair a phone');
  await press('Choose profiles');
  await chooseOnlyKit();
  await press('Use these profiles');
  await untilDialogCloses();
  assert.deepEqual(await namesSeenBy(await join(server)), ['Kit']);
});

test('the console makes a link for someone away, and withdraws it', async () => {
  await openDevices();
  await press('Invite someone away');
  await page.getByLabel('Who it is for').fill('Grandma');
  await press('Make link');
  const link = new URL(await page.locator('.link').textContent());
  await press('Withdraw: Link for Grandma');
  await press('Withdraw invitation');
  await see('Pairing is closed');
  await pair(server, link.searchParams.get('code')).expect(403);
});

test('the console renames a device and ties it', async () => {
  const tablet = await server.pairPhone('SM-X200');
  await openDevices();
  await press('Edit: SM-X200');
  await page.getByLabel('Name').fill("Kit's tablet");
  await chooseOnlyKit();
  await press('Save device');
  await see("Kit's tablet");
  assert.deepEqual(await namesSeenBy(tablet), ['Kit']);
});
