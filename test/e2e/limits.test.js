import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import {
  addSource,
  findItem,
  untilEnriched,
} from '../../server/test/support/library';
import { scratchFolder } from '../../server/test/support/scratch';
import { OWNER_PIN } from '../../server/test/support/testServer';
import { waitFor } from '../../server/test/support/waitFor';
import {
  button,
  download,
  openDetail,
  openFromMenu,
  tab,
  untilOffline,
} from './support/app';
import { untilDecoding } from './support/player';
import { makeSubtitledVideo } from './support/playerLibrary';
import { filePathsOf, setConditions, untilAlerted } from './support/preview';
import { chooseProfile, startStage } from './support/stage';

const KIT = { name: 'Kit' };
const GUEST = { name: 'Guest', pin: OWNER_PIN };
let stage;
let owner;
let source;
let page;

async function rateSeries(ageRating) {
  const { id } = await findItem(owner, 'series', 'Night Ferry');
  await owner.patch(`/items/${id}`, { ageRating }).expect(204);
}

before(async () => {
  const folder = scratchFolder();
  await makeSubtitledVideo(
    path.join(folder, 'Night Ferry', 'Night Ferry S01E01 Casting Off'),
    { durationSec: 200 },
  );
  stage = await startStage();
  ({ owner } = stage.server);
  source = await addSource(owner, 'tv', folder);
  await untilEnriched(owner);
  await owner.post('/profiles', { ...KIT, ageLimit: 7 }).expect(201);
  await owner.post('/profiles', { name: GUEST.name }).expect(201);
});
beforeEach(async () => {
  await rateSeries('G');
  page = await stage.openApp({ login: KIT });
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

async function downloadSeason() {
  await openDetail(page, 'Night Ferry', 'TV');
  await download(page, 'Download season');
  await untilAlerted(page);
}

async function switchTo(login) {
  await tab(page, 'Home').click();
  await openFromMenu(page, 'Switch profile');
  await chooseProfile(page, login);
}

const untilNoFiles = () =>
  waitFor(async () => (await filePathsOf(page)).length === 0);

test('a downloaded episode stops and goes when its series is rated R', async () => {
  await downloadSeason();
  await button(page, /^Play/).first().click();
  await untilDecoding(page);
  await rateSeries('R');
  await page
    .getByText("It isn't available in this profile any more.")
    .first()
    .waitFor();
  assert.equal(await page.locator('video').count(), 0);
  await untilNoFiles();
});

test("a folder's new rating takes the child's download while the owner has the tablet", async () => {
  await downloadSeason();
  await switchTo();
  await owner
    .patch(`/sources/${source.id}/edits`, { folder: '', ageRating: 'R' })
    .expect(200);
  await tab(page, 'Library').click();
  await untilNoFiles();
});

test("an owner's PIN leads from the child's profile to a guest's, and then does so offline", async () => {
  await switchTo(GUEST);
  await switchTo(KIT);
  await setConditions(page, { network: 'none' });
  await page.reload();
  await switchTo(GUEST);
  await untilOffline(page);
});

test("the child's download stays when its source is removed", async () => {
  await downloadSeason();
  await owner.delete(`/sources/${source.id}`).expect(204);
  const checking = page.waitForResponse(/downloads\/forbidden/);
  await page.reload();
  assert.deepEqual(await (await checking).json(), { forbiddenIds: [] });
  await button(page, 'Downloads').click();
  await button(page, /^Casting Off,/).waitFor();
});
