import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import sql from 'sql-template-tag';
import { addSource, findItem } from '../../server/test/support/library';
import { makeClip, makeMedia } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { button, tab } from './support/app';
import { pause, untilDecoding, untilPictureHeight } from './support/player';
import { startStage } from './support/stage';

const MINUTE_MS = 60_000;
let stage;
let server;

before(async () => {
  const folder = scratchFolder();
  const clip = await makeClip(path.join(folder, 'Chatter.mp4'), {
    durationSec: 8,
  });
  await makeMedia(
    path.join(folder, 'Hush.avi'),
    '-f lavfi -i testsrc2=s=320x240:r=25:d=9 -c:v mpeg4',
  );
  await makeMedia(
    path.join(folder, 'Epic.mp4'),
    ['-stream_loop', '224', '-i', clip],
    '-c copy',
  );
  stage = await startStage();
  ({ server } = stage);
  await addSource(server.owner, 'movies', folder);
});
afterEach(async () => {
  await stage.closeApps();
  await server.db.run(sql`delete from channels`);
  server.clock.advance(Date.now() - server.clock.now());
});
after(() => stage.stop());

async function addChannel(titles, startedMsAgo = 0) {
  const items = await Promise.all(
    titles.map(title => findItem(server.owner, 'movie', title)),
  );
  const rules = { itemIds: items.map(item => item.id) };
  server.clock.advance(-startedMsAgo);
  const { body } = await server.owner
    .post('/channels', { name: 'Porch TV', rules, order: 'sequential' })
    .expect(201);
  server.clock.advance(startedMsAgo);
  return body;
}

async function tuneIn(page) {
  await tab(page, 'Channels').click();
  await button(page, /^Porch TV, Channel 1/).click();
}

async function assertJoinsTwelveMinutesIn(page) {
  const { scheduleEpoch } = await addChannel(['Epic'], 12 * MINUTE_MS);
  await tuneIn(page);
  const joinedSec = await untilDecoding(page);
  const liveSec = (server.clock.now() - Date.parse(scheduleEpoch)) / 1000;
  assert.ok(
    joinedSec >= 12 * 60 && joinedSec <= liveSec,
    `Joined at ${joinedSec} s`,
  );
}

test('Acceptance check 4: a slot that began 12 minutes ago is joined 12 minutes in', async () => {
  await assertJoinsTwelveMinutesIn(await stage.openApp());
});

test('a phone whose clock is ten minutes wrong joins at the same point', async () => {
  const page = await stage.openApp();
  await page.clock.setSystemTime(Date.now() + 10 * MINUTE_MS);
  await assertJoinsTwelveMinutesIn(page);
});

test('Acceptance check 5: a channel whose rules match nothing is refused', async () => {
  const page = await stage.openApp();
  await tab(page, 'Channels').click();
  await page.getByText('No channels yet').waitFor();
  await button(page, 'Create channel').click();
  await page.getByLabel('Name', { exact: true }).fill('Music hall');
  await button(page, /^Media kinds/).click();
  await button(page, 'Music').click();
  await button(page, 'Save').click();
  await page.getByText('No items match these rules', { exact: true }).waitFor();
  assert.equal(
    await page.getByLabel('Name', { exact: true }).inputValue(),
    'Music hall',
  );
  assert.equal((await server.owner.get('/channels')).body.total, 0);
});

test('passing through a channel leaves a resume point where it was', async () => {
  const { id: itemId } = await findItem(server.owner, 'movie', 'Epic');
  await server.owner.put('/progress', { itemId, positionSec: 100 }).expect(200);
  const page = await stage.openApp();
  await addChannel(['Epic'], 12 * MINUTE_MS);
  await tuneIn(page);
  await untilDecoding(page, 720);
  await pause(page);
  await button(page, 'Close').click();
  await button(page, 'More for Porch TV').waitFor();
  const { progress } = await findItem(server.owner, 'movie', 'Epic');
  assert.equal(progress.positionSec, 100);
});

test('the next programme starts by itself, with another codec, size and no sound', async () => {
  const page = await stage.openApp();
  await addChannel(['Chatter', 'Hush']);
  await tuneIn(page);
  for (const height of [180, 240, 180]) {
    await untilPictureHeight(page, height);
    await untilDecoding(page);
  }
});

test("the guide's ruler is in the phone's zone, and repeats the hour when the clocks go back", async () => {
  server.clock.advance(Date.parse('2027-11-07T05:40:00Z') - Date.now());
  await addChannel(['Epic']);
  const page = await stage.openApp({
    timezoneId: 'America/New_York',
    locale: 'en-US',
  });
  await tab(page, 'Channels').click();
  await page.getByRole('radio', { name: 'Guide' }).click();
  await button(page, 'Watch Porch TV').waitFor();
  const ticks = await page.getByText(/^\d+:\d\d\sAM$/).allTextContents();
  assert.deepEqual(
    ticks.slice(0, 6).map(tick => tick.slice(0, -3)),
    ['12:30', '1:00', '1:30', '1:00', '1:30', '2:00'],
  );
});
