/* global window */
import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import range from 'lodash/range';
import { startFeeds } from '../../dev/feeds/startFeeds';
import { episode, rss } from '../../server/test/subscriptions/support/rss';
import { scratchFolder } from '../../server/test/support/scratch';
import { startSite } from '../../server/test/support/site';
import { startTestServer } from '../../server/test/support/testServer';
import { waitFor } from '../../server/test/support/waitFor';
import { untilDecoding } from './support/player';
import { startStage } from './support/stage';

let feeds;
let stage;
let page;
let requestedUrls;

before(async () => {
  feeds = await startFeeds({ port: 0, dataDir: scratchFolder() });
  stage = await startStage({
    start: settings => startTestServer({ ...settings, ...feeds.settings }),
  });
});
beforeEach(async () => {
  page = await stage.openApp();
  requestedUrls = [];
  page.on('request', request => requestedUrls.push(request.url()));
});
afterEach(async () => {
  await stage.closeApps();
  assert.deepEqual(page.errors, []);
  assert.deepEqual(
    requestedUrls.filter(url => url.startsWith(`${feeds.url}/`)),
    [],
  );
});
after(async () => {
  await stage.stop();
  await feeds.close();
});

const tap = (name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).click();

async function subscribeInForm(label, address) {
  await page.getByLabel(label, { exact: true }).fill(address);
  await tap('Preview');
  await tap('Subscribe');
}

async function downloadAndGoOffline(buttonName) {
  await tap(buttonName);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Download', exact: true })
    .click();
  await waitFor(() =>
    page.evaluate(() => window.porchlightPreview.alerts.length),
  );
  await page.evaluate(() => window.porchlightPreview.set({ network: 'none' }));
  await page.getByText('Offline — showing downloads').waitFor();
}

test('the owner subscribes to a podcast by its website, and listens to it', async () => {
  for (const name of ['Menu', 'Subscriptions', 'Add a podcast']) {
    await tap(name);
  }
  await tap('Address', 'tab');
  await subscribeInForm(
    'Feed or website address',
    `${feeds.url}/podcasts/branch-line`,
  );
  await tap(/^Branch Line, 3 episodes/);
  await tap('Play The request stop');
  const heard = await waitFor(
    async () => {
      const { body } = await stage.server.owner.get(
        '/library?kind=podcastEpisode',
      );
      return body.items.find(item => item.progress?.positionSec > 1);
    },
    { everyMs: 500 },
  );
  assert.equal(heard.title, 'The request stop');
});

test('the owner subscribes to a YouTube channel, and watches its latest video', async () => {
  for (const name of ['Menu', 'Subscriptions', 'Add a channel']) {
    await tap(name);
  }
  await subscribeInForm('Channel', '@allotmentyear');
  await tap(/^Allotment Year, 2 videos/);
  await tap('Play latest');
  const video = page.locator('video');
  await waitFor(() => video.evaluate(({ currentTime }) => currentTime > 1));
  assert.ok(await video.evaluate(({ videoWidth }) => videoWidth > 0));
});

test('a downloaded episode plays offline', async () => {
  const sourceUrl = `${feeds.url}/podcasts/branch-line`;
  await stage.server.owner
    .post('/subscriptions', { type: 'podcast', sourceUrl })
    .expect(201);
  await tap('Library', 'tab');
  await tap('Podcasts', 'tab');
  await tap(/^Branch Line/);
  await downloadAndGoOffline('Download: Twenty-one arches');
  await tap('Play Twenty-one arches');
  await waitFor(() =>
    page.evaluate(() => window.porchlightPreview.audio().positionSec > 1),
  );
});

test('a downloaded YouTube video plays offline', async () => {
  await stage.server.owner
    .post('/subscriptions', { type: 'youtube', sourceUrl: '@allotmentyear' })
    .expect(201);
  await tap('Library', 'tab');
  await tap('YouTube', 'tab');
  await tap(/^Seedlings on the sill/);
  await downloadAndGoOffline('Download');
  await tap('Play');
  await untilDecoding(page);
});

test('a podcast of 3,000 episodes scrolls on, drawing only the rows near the screen', async context => {
  const site = await startSite();
  context.after(site.stop);
  const sourceUrl = site.serve(
    '/feed',
    rss(...range(3000, 0).map(number => episode(number))),
  );
  await stage.server.owner
    .post('/subscriptions', { type: 'podcast', sourceUrl })
    .expect(201);
  await tap('Library', 'tab');
  await tap('Podcasts', 'tab');
  await tap(/^Slack Water/);
  await page.getByText('3,000 episodes').hover();
  await waitFor(async () => {
    await page.mouse.wheel(0, 1500);
    return page.getByText(/^Episode 28\d\d$/).count();
  });
  assert.ok((await page.getByText(/^Episode \d+$/).count()) < 60);
});
