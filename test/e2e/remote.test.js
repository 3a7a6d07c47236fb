import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { addSource } from '../../server/test/support/library';
import { makeMedia } from '../../server/test/support/media';
import {
  goAway,
  remoteIdOfServer,
  startRelayProcess,
} from '../../server/test/support/relay';
import { scratchFolder } from '../../server/test/support/scratch';
import { button, openDetail, openFromMenu } from './support/app';
import { openPage } from './support/browser';
import {
  pause,
  pressPlay,
  resume,
  seekTo,
  untilDecoding,
} from './support/player';
import { openLink, setConditions } from './support/preview';
import { chooseProfile, startStage } from './support/stage';

// Further in than a player buffers.
const LATER_SEC = 1200;
// A film for each test, so that none finds another's progress.
const FILMS = ['Far Shore', 'Long Crossing', 'Way Back'];

let stage;
let relay;
let page;

before(async () => {
  const movies = scratchFolder();
  for (const title of FILMS) {
    await makeMedia(
      path.join(movies, `${title}.avi`),
      '-f lavfi -i testsrc2=s=160x90:r=2:d=1800 -c:v mpeg4',
    );
  }
  stage = await startStage();
  relay = await startRelayProcess({
    RELAY_HOMES: await remoteIdOfServer(stage.server),
  });
  await addSource(stage.server.owner, 'movies', movies);
});
afterEach(async () => {
  await stage.closeApps();
  await stage.server.owner.patch('/server', {
    remoteAccess: false,
    relayUrl: null,
  });
});
after(() => Promise.all([stage.stop(), relay.switchOff()]));

async function leaveHome() {
  await page.route(`${stage.server.url}/**`, route => route.abort());
  await setConditions(page, { network: 'cellular' });
}

async function comeHome() {
  await page.unrouteAll();
  await setConditions(page, { network: 'wifi' });
}

async function installAway() {
  page = await stage.installApp();
  await button(page, 'Use a pairing code').waitFor();
  await leaveHome();
}

const segmentFrom = origin =>
  page.waitForResponse(
    response =>
      response.ok() &&
      response.url().startsWith(`${origin}/`) &&
      response.url().endsWith('.ts'),
  );

async function untilInThroughRelay() {
  await chooseProfile(page);
  await openFromMenu(page, 'Settings');
  await page.getByText('Connected through your relay').waitFor();
}

/** Resolves once the picture moves, and a piece of it has come through the relay. */
async function playFromAway(title) {
  await goAway(stage.server, relay.url);
  page = await stage.openApp();
  await leaveHome();
  await openDetail(page, title);
  await Promise.all([segmentFrom(relay.url), pressPlay(page)]);
}

test('a film plays through the relay', async () => {
  await playFromAway('Far Shore');
});

test('a film plays on from its place after the relay restarts', async () => {
  await playFromAway('Long Crossing');
  await pause(page);
  await relay.switchOff('SIGKILL');
  await seekTo(page, LATER_SEC);
  await resume(page);
  await page.getByText(/Reconnecting/).waitFor();
  await relay.switchOn();

  const resumedSec = await untilDecoding(page, LATER_SEC - 30);
  assert.ok(resumedSec < LATER_SEC + 30, `It resumed at ${resumedSec} s`);
});

test('a film moves from the relay to the home network, and keeps its place', async () => {
  await playFromAway('Way Back');
  await pause(page);
  await seekTo(page, LATER_SEC);
  await resume(page);
  const awaySec = await untilDecoding(page, LATER_SEC - 30);

  await Promise.all([segmentFrom(stage.server.url), comeHome()]);
  const homeSec = await untilDecoding(page, awaySec);
  assert.ok(homeSec < awaySec + 120, `It went on at ${homeSec} s`);
});

test('the owner turns remote access on in Settings, and then leaves home', async () => {
  page = await stage.openApp();
  await openFromMenu(page, 'Settings');
  await page.getByRole('switch', { name: 'Remote access' }).click();
  await page.getByLabel('Relay address').fill(relay.url);
  await button(page, 'Test and turn on').click();
  await page.getByText('Paired phones can play from anywhere.').waitFor();
  await leaveHome();
  await page.getByText('Connected through your relay').waitFor();
});

async function pairFromAwayWithCode() {
  await goAway(stage.server, relay.url);
  const { body } = await stage.server.owner.post('/pairing-codes');
  await installAway();
  await button(page, 'Use a pairing code').click();
  await page.getByLabel('Server address').fill(new URL(relay.url).host);
  await page.locator('input').last().fill(body.code);
}

test("a phone that is away pairs with the relay's address and a code", async () => {
  await pairFromAwayWithCode();
  await untilInThroughRelay();
});

test('a phone that paired from away finds the server once it is home', async () => {
  await pairFromAwayWithCode();
  await untilInThroughRelay();
  await comeHome();
  await page.getByText('Connected at home').waitFor();
});

test("a phone that is away pairs with the console's link", async () => {
  await goAway(stage.server, relay.url);
  const { body } = await stage.server.desk.post('/invitations');
  await installAway();
  await openLink(page, body.link);
  await button(page, 'Connect to server').click();
  await untilInThroughRelay();
});

test('the console turns remote access on and off', async () => {
  page = await openPage(stage.browser, stage.server.consoleLink);
  await page.getByRole('link', { name: 'Remote access' }).click();
  await page.getByLabel('Relay address').fill(relay.url);
  await button(page, 'Test and turn on').click();
  await page.getByText('Remote access is on').waitFor();
  await button(page, 'Turn off').click();
  await page.getByText('Remote access is off').waitFor();
});
