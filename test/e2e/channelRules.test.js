import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';
import { seedItems, seedSeries } from '../../server/test/support/seedItems';
import { button, tab } from './support/app';
import { startStage } from './support/stage';

const FILMS = [
  { title: 'Groundhog Day', year: 1993, genres: ['Comedy'] },
  { title: 'Scream', year: 1996, genres: ['Horror'] },
  { title: 'Paddington', year: 2014, genres: ['Family'] },
];
let stage;

before(async () => {
  stage = await startStage();
  const { db } = stage.server;
  await seedItems(
    db,
    FILMS.map(film => ({ ...film, durationSec: 3600 })),
  );
  await seedSeries(db, { title: 'Friends', year: 1994, genres: ['Comedy'] });
  await seedSeries(db, { title: 'Goosebumps', year: 1995, genres: ['Horror'] });
});
afterEach(async () => {
  await stage.closeApps();
  await stage.server.db.run(sql`delete from channels`);
});
after(() => stage.stop());

async function startChannel(name) {
  const page = await stage.openApp();
  await tab(page, 'Channels').click();
  await page.getByText('No channels yet').waitFor();
  await button(page, 'Create channel').click();
  await page.getByLabel('Name', { exact: true }).fill(name);
  return page;
}

async function tickAndFinish(page, name) {
  const choice = page.getByRole('checkbox', { name });
  await choice.click();
  await button(page, 'Done').click();
  await choice.waitFor({ state: 'detached' });
}

/** Saves, opens the guide, and gives the titles that the server lists for the coming day. */
async function saveAndReadGuide(page, name) {
  await button(page, 'Save').click();
  await page.getByRole('radio', { name: 'Guide' }).click();
  await button(page, `Watch ${name}`).waitFor();
  const { body } = await stage.server.owner.get('/channels/guide').expect(200);
  const titles = body.items[0].slots.map(
    slot => slot.seriesTitle ?? slot.title,
  );
  return uniq(titles).sort();
}

test('90s films plus one series is made on the phone, and the guide has just those', async () => {
  const page = await startChannel('The nineties');
  await button(page, /^Media kinds/).click();
  await button(page, 'Movies').click();
  await button(page, /^Years/).click();
  await button(page, '1990s').click();
  await button(page, 'Also play').click();
  await button(page, 'Add series').click();
  await tickAndFinish(page, /^Friends/);
  await button(page, 'Done').click();

  assert.deepEqual(await saveAndReadGuide(page, 'The nineties'), [
    'Friends',
    'Groundhog Day',
    'Scream',
  ]);
});

test('everything but horror is made on the phone, and the guide has no horror', async () => {
  const page = await startChannel('No frights');
  await button(page, 'Leave out, Nothing').click();
  await button(page, 'Leave out genres').click();
  await tickAndFinish(page, /^Horror/);

  assert.deepEqual(await saveAndReadGuide(page, 'No frights'), [
    'Friends',
    'Groundhog Day',
    'Paddington',
  ]);
});
