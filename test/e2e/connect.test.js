import { after, afterEach, before, test } from 'node:test';
import { pairingLink } from '../../contract/pairing';
import { button, untilOffline } from './support/app';
import { openLink, setConditions } from './support/preview';
import { chooseProfile, startStage } from './support/stage';

let stage;
let owner;

before(async () => {
  stage = await startStage();
  owner = stage.server.owner;
  await owner.patch('/server', { name: 'Den PC' }).expect(200);
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

const tap = (page, name) => page.getByRole('button', { name }).click();

async function expectPicker(page) {
  await page.getByRole('heading', { name: "Who's home?" }).waitFor();
  await button(page, 'Owner, locked').waitFor();
}

test('Acceptance check 1: a fresh install finds the server, and a tap opens the Profile picker', async () => {
  await owner.post('/pairing-window');
  const page = await stage.installApp();
  await tap(page, 'Den PC');
  await expectPicker(page);
});

test('Acceptance check 2: with discovery denied, a typed host connects', async () => {
  await owner.post('/pairing-window');
  const page = await stage.installApp();
  await page.getByText('Welcome home').waitFor();
  await setConditions(page, { localNetwork: 'denied' });
  await page.reload();

  await page.getByLabel('Server address').fill(new URL(stage.server.url).host);
  await tap(page, /^Connect$/);
  await expectPicker(page);
});

test('a guest on the Wi-Fi gets in only with a code from the owner', async () => {
  const page = await stage.installApp();
  await tap(page, 'Den PC');
  const { body } = await owner.post('/pairing-codes');
  await page
    .getByRole('textbox', { name: 'Pairing code' })
    .pressSequentially(body.code.toLowerCase());
  await expectPicker(page);
});

test('a pairing link connects once the user agrees', async () => {
  const { body } = await owner.post('/pairing-codes');
  const link = pairingLink({ address: stage.server.url, code: body.code });
  const page = await stage.installApp();
  await page.getByRole('button', { name: 'Den PC' }).waitFor();
  await openLink(page, link);
  await tap(page, 'Connect to server');
  await expectPicker(page);
});

test('a phone that the owner signs out returns to Connect', async () => {
  const page = await stage.openApp();
  const { body: devices } = await owner.get('/devices');
  for (const { id } of devices.filter(device => !device.isCurrent)) {
    await owner.delete(`/devices/${id}`).expect(204);
  }
  await page.reload();
  await page.getByText('This phone was signed out of Den PC').waitFor();
});

test('the next day, with the server off, the PIN still opens the profile', async context => {
  const page = await stage.openApp();
  await stage.server.switchOff();
  context.after(() => stage.server.switchOn());
  await page.clock.setSystemTime(Date.now() + 24 * 3_600_000);
  await page.reload();

  await chooseProfile(page);
  await untilOffline(page);
});
