import assert from 'node:assert/strict';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';
import { addSource } from '../../server/test/support/library';
import { makeClip } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { seedItems, seedSeries } from '../../server/test/support/seedItems';
import { button, tab } from './support/app';
import { findFlawedControls } from './support/findFlawedControls';
import { startStage } from './support/stage';

const DAY_MS = 24 * 60 * 60_000;
const PHONE = { timezoneId: 'America/New_York', locale: 'en-US' };
const ON_THE_PHONE = new Intl.DateTimeFormat('en-GB', {
  timeZone: PHONE.timezoneId,
  weekday: 'short',
  hour: '2-digit',
  minute: '2-digit',
});

let stage;
let server;

before(async () => {
  stage = await startStage();
  ({ server } = stage);
  const { db } = server;
  await seedItems(db, [
    { title: 'Alder', durationSec: 5400 },
    { title: 'Birch', durationSec: 6000 },
  ]);
  await seedSeries(db, { title: 'Otto', genres: ['Animation'] });
  await seedSeries(db, { title: 'Flat Pack', genres: ['Comedy'] });
  await db.run(
    sql`update items set duration_sec = 1320 where series_title = 'Flat Pack'`,
  );

  const folder = scratchFolder();
  await mkdir(path.join(folder, 'Bumpers'));
  await makeClip(path.join(folder, 'Bumpers', 'Stay tuned.mp4'), {
    durationSec: 5,
  });
  await addSource(server.owner, 'homevideos', folder);
});
afterEach(async () => {
  await stage.closeApps();
  await server.db.run(sql`delete from channels`);
});
after(() => stage.stop());

const sheet = page => page.getByRole('dialog');
const radio = (page, name) => page.getByRole('radio', { name });

/** Opens a new channel's editor on a phone, with the server's clock set to `moment`. */
async function startChannelAt(moment) {
  server.clock.advance(Date.parse(moment) - server.clock.now());
  const page = await stage.openApp(PHONE);
  await tab(page, 'Channels').click();
  // Until the list has loaded, another button of the same name shows.
  await page.getByText('No channels yet').waitFor();
  await button(page, 'Create channel').click();
  await page.getByLabel('Name', { exact: true }).fill('Porch TV');
  await button(page, /^Times and bumpers/).click();
  return page;
}

async function setHour(page, end, hour) {
  await button(page, new RegExp(`^${end}, `)).click();
  await radio(page, new RegExp(`^${hour}$`)).click();
}

/** Ticks one choice in the sheet that has just opened, and closes it. */
async function tick(page, name) {
  await page.getByRole('checkbox', { name }).click();
  await button(sheet(page), 'Done').click();
}

async function finishBlock(page) {
  await button(sheet(page), 'Done').click();
  await button(page, /^At other times/).waitFor();
}

async function goOffAirAtOtherTimes(page) {
  await button(page, /^At other times/).click();
  await radio(page, /^Off air/).click();
}

/** Saves, opens the Guide, and gives the slots of some days, each with a time `at` such as "Sat 07:00". */
async function saveAndReadGuide(page, days) {
  await button(page, 'Save').click();
  await radio(page, 'Guide').click();
  await button(page, 'Watch Porch TV').waitFor();
  const { body: channels } = await server.owner.get('/channels');
  const to = new Date(server.clock.now().getTime() + days * DAY_MS);
  const { body } = await server.owner
    .get(`/channels/${channels.items[0].id}/guide`)
    .query({ to: to.toISOString() })
    .expect(200);
  return body.slots
    .filter(slot => slot.itemId)
    .map(slot => ({ ...slot, at: ON_THE_PHONE.format(new Date(slot.start)) }));
}

test('cartoons play on Saturday from 7 to 11, and at no other time', async () => {
  const page = await startChannelAt('2027-02-06T06:00-05:00');
  await button(page, 'Add a block').click();
  await page.getByRole('checkbox', { name: 'Saturday' }).click();
  await setHour(page, 'From', '7\\sAM');
  await setHour(page, 'To', '11\\sAM');
  await button(sheet(page), /^Genres/).click();
  await button(sheet(page), 'Add genres').click();
  await tick(page, 'Animation');
  await finishBlock(page);
  await goOffAirAtOtherTimes(page);

  const slots = await saveAndReadGuide(page, 7);
  await button(page, /^Otto, .*7:00\sAM to 7:30\sAM/).waitFor();
  assert.deepEqual(
    slots.map(slot => `${slot.at} ${slot.seriesTitle}`),
    ['07', '08', '09', '10'].flatMap(hour => [
      `Sat ${hour}:00 Otto`,
      `Sat ${hour}:30 Otto`,
    ]),
  );
});

test('a sitcom block plays in order on the half hour, and carries on the next evening', async () => {
  const page = await startChannelAt('2027-02-08T17:00-05:00');
  await button(page, 'Add a block').click();
  await button(page, 'Weekdays').click();
  await setHour(page, 'To', '7\\sPM');
  await button(sheet(page), /^Play from/).click();
  await button(sheet(page), 'Add series').click();
  await tick(page, /^Flat Pack/);
  await radio(sheet(page), 'In order').click();
  await finishBlock(page);
  await goOffAirAtOtherTimes(page);
  await button(page, /^Programmes start/).click();
  await radio(page, 'On the half hour').click();

  const slots = await saveAndReadGuide(page, 2);
  await button(page, /^Flat Pack, .*S1 E1.*6:00\sPM to/).waitFor();
  assert.deepEqual(
    slots.map(slot => `${slot.at} ${slot.title}`),
    ['Mon 18:00 S1E1', 'Mon 18:30 S1E2', 'Tue 18:00 S1E3', 'Tue 18:30 S1E1'],
  );
});

test('Friday’s film starts at 8, and then the usual mix returns', async () => {
  const page = await startChannelAt('2027-02-05T19:00-05:00');
  await button(page, /^Media kinds/).click();
  await button(page, 'Episodes').click();
  await button(page, 'Add a block').click();
  await sheet(page).getByLabel('Block name').fill('Friday’s film');
  await page.getByRole('checkbox', { name: 'Friday' }).click();
  await setHour(page, 'From', '8\\sPM');
  await radio(page, 'Just one').click();
  await button(sheet(page), /^Media kinds/).click();
  await button(sheet(page), 'Movies').click();
  assert.deepEqual(await page.evaluate(findFlawedControls), []);
  await finishBlock(page);

  const slots = await saveAndReadGuide(page, 1);
  await button(page, /^(Alder|Birch), .*8:00\sPM to/).waitFor();
  const films = slots.filter(slot => slot.kind === 'movie');
  assert.deepEqual(
    films.map(slot => slot.at),
    ['Fri 20:00'],
  );
  assert.equal(slots.find(slot => slot.start === films[0].end).kind, 'episode');
});

test('bumpers from a folder play between programmes, and stay out of the Guide', async () => {
  const page = await startChannelAt('2027-02-10T12:00-05:00');
  await button(page, /^Bumpers, None/).click();
  await tick(page, /Bumpers/);

  const slots = await saveAndReadGuide(page, 1);
  const everyOther = slots.filter((_, at) => at % 2 === 1);
  assert.deepEqual(
    uniq(everyOther.map(slot => `${slot.title} ${slot.isFiller}`)),
    ['Stay tuned true'],
  );
  await button(page, /^(Alder|Birch|Otto|Flat Pack), .* to /)
    .first()
    .waitFor();
  assert.equal(await button(page, /Stay tuned/).count(), 0);
});
