import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import range from 'lodash/range';
import { startFeeds } from '../../dev/feeds/startFeeds';
import {
  H264_AAC,
  PICTURE_AND_TONE,
  recording,
} from '../../server/test/live/sources';
import { episode, rss } from '../../server/test/subscriptions/support/rss';
import { scratchFolder } from '../../server/test/support/scratch';
import { startSite } from '../../server/test/support/site';
import { startTestServer } from '../../server/test/support/testServer';
import { waitFor } from '../../server/test/support/waitFor';
import {
  button,
  download,
  openFromMenu,
  openSegment,
  tab,
  untilOffline,
} from './support/app';
import { untilDecoding } from './support/player';
import { setConditions, untilAlerted, untilHeardPast } from './support/preview';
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
  // The server does all the fetching, so the phone never calls a feed's host.
  assert.deepEqual(
    requestedUrls.filter(url => url.startsWith(`${feeds.url}/`)),
    [],
  );
});
after(async () => {
  await stage.stop();
  await feeds.close();
});

const tap = name => button(page, name).click();

const subscribe = (type, sourceUrl) =>
  stage.server.owner.post('/subscriptions', { type, sourceUrl }).expect(201);

async function subscribeInForm(label, address) {
  await page.getByLabel(label, { exact: true }).fill(address);
  await tap('Preview');
  await tap('Subscribe');
}

async function downloadAndGoOffline(buttonName) {
  await download(page, buttonName);
  await untilAlerted(page);
  await page.context().setOffline(true);
  await setConditions(page, { network: 'none' });
  await untilOffline(page);
}

test('the owner subscribes to a podcast by its website, and listens to it', async () => {
  await openFromMenu(page, 'Subscriptions');
  await tap('Add a podcast');
  await tab(page, 'Address').click();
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
  await openFromMenu(page, 'Subscriptions');
  await tap('Add a channel');
  await subscribeInForm('Channel', '@allotmentyear');
  await tap(/^Allotment Year, 2 videos/);
  await tap('Play latest');
  await untilDecoding(page);
});

test('a video podcast plays with its picture', async context => {
  const site = await startSite();
  context.after(site.stop);
  site.serve('/1.mp4', await recording('1.mp4', PICTURE_AND_TONE, H264_AAC));
  const feed = rss(episode(1, { url: '/1.mp4', type: 'video/mp4' }));
  await subscribe(
    'podcast',
    site.serve('/feed', feed.replace('Slack Water', 'Deck Cam')),
  );
  await openSegment(page, 'Podcasts');
  await tap(/^Deck Cam/);
  await tap('Play Episode 1');
  await untilDecoding(page);
});

test('a downloaded episode plays offline', async () => {
  await subscribe('podcast', `${feeds.url}/podcasts/branch-line`);
  await openSegment(page, 'Podcasts');
  await tap(/^Branch Line/);
  await downloadAndGoOffline('Download: Twenty-one arches');
  await tap('Play Twenty-one arches');
  await untilHeardPast(page, 1);
});

test('a downloaded YouTube video plays offline', async () => {
  await subscribe('youtube', '@allotmentyear');
  await openSegment(page, 'YouTube');
  await tap(/^Seedlings on the sill/);
  await downloadAndGoOffline('Download');
  await tap('Play');
  await untilDecoding(page);
});

async function tuneInToChannelOf(kind) {
  await stage.server.owner
    .post('/channels', { name: kind, rules: { kinds: [kind] } })
    .expect(201);
  await tab(page, 'Channels').click();
  await tap(new RegExp(`^${kind}, Channel`));
}

test('a channel of YouTube videos plays', async () => {
  await subscribe('youtube', '@allotmentyear');
  await tuneInToChannelOf('youtube');
  await untilDecoding(page);
});

test('a channel of podcast episodes plays', async () => {
  await subscribe('podcast', `${feeds.url}/podcasts/branch-line`);
  await tuneInToChannelOf('podcastEpisode');
  await page.waitForFunction(() => {
    const played = document.querySelector('video')?.played;
    return played?.length > 0 && played.end(0) - played.start(0) > 1;
  });
});

test('a podcast of 3,000 episodes scrolls on, drawing only the rows near the screen', async context => {
  const site = await startSite();
  context.after(site.stop);
  const sourceUrl = site.serve(
    '/feed',
    rss(...range(3000, 0).map(number => episode(number))),
  );
  await subscribe('podcast', sourceUrl);
  await openSegment(page, 'Podcasts');
  await tap(/^Slack Water/);
  await page.getByText('3,000 episodes').hover();
  await waitFor(async () => {
    await page.mouse.wheel(0, 1500);
    return page.getByText(/^Episode 28\d\d$/).count();
  });
  assert.ok((await page.getByText(/^Episode \d+$/).count()) < 60);
});
