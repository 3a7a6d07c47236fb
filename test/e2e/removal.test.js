import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { mediaWith } from '../../server/test/scanner/support/mediaFolder';
import { episode, rss } from '../../server/test/subscriptions/support/rss';
import { addSource, findItem } from '../../server/test/support/library';
import { startSite } from '../../server/test/support/site';
import { startTestServer } from '../../server/test/support/testServer';
import { closePages, launchBrowser, openPage } from './support/browser';

let browser;
let server;
let site;

before(async () => {
  [server, site] = await Promise.all([startTestServer(), startSite()]);
  browser = await launchBrowser();
});
afterEach(() => closePages(browser));
after(() => Promise.all([browser.close(), server.stop(), site.stop()]));

async function pressOnConsole(section, ...names) {
  const page = await openPage(browser, `${server.consoleLink}#${section}`);
  for (const name of names) {
    await page.getByRole('button', { name }).click();
  }
  return page;
}

test('the console names what erasing a folder loses, and then erases it', async () => {
  const media = await mediaWith('Harbour (2001).mp4');
  await addSource(server.owner, 'movies', media.root);
  const { id } = await findItem(server.owner, 'movie', 'Harbour');
  await server.owner.put(`/favorites/${id}`);

  const page = await pressOnConsole(
    'folders',
    'Remove: Shelf',
    'Remove folder',
    'Erase: Shelf',
  );
  await page.getByText('This erases 1 favorite.').waitFor();
  await page.getByRole('button', { name: 'Erase for good' }).click();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  assert.deepEqual((await server.owner.get('/removed-sources')).body, []);
});

test('the console removes a subscription and adds it again', async () => {
  const sourceUrl = site.serve('/feed', rss(episode(1)));
  await server.owner.post('/subscriptions', { type: 'podcast', sourceUrl });
  const { id } = await findItem(server.owner, 'podcastEpisode', 'Episode 1');

  const page = await pressOnConsole(
    'subscriptions',
    'Remove: Slack Water',
    'Remove podcast',
    'Add again: Slack Water',
  );
  await page.getByText('Slack Water added again').waitFor();

  await server.owner.get(`/items/${id}`).expect(200);
});
