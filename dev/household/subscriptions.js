import { SourceError } from '../../server/src/fetching/sourceError';
import { DirectoryRepository } from '../../server/src/podcasts/directory.repository';
import { SubscriptionsService } from '../../server/src/subscriptions/subscriptions.service';
import { STATIONS } from '../feeds/live/lineup';

const PODCASTS = ['slack-water', 'small-hours', 'second-helpings'];
const YOUTUBE_CHANNELS = ['@slowroads', '@harbourwatch'];
const TRIES = 3;

const subscriptionsAt = feedsUrl => [
  {
    name: 'iptv',
    type: 'iptv',
    sourceUrl: `${feedsUrl}/iptv/playlist.m3u`,
    guideUrl: `${feedsUrl}/iptv/guide.xml.gz`,
  },
  ...STATIONS.map(({ slug }) => ({
    name: slug,
    type: 'radio',
    sourceUrl: `${feedsUrl}/radio/${slug}/listen.pls`,
  })),
  ...PODCASTS.map(name => ({
    name,
    type: 'podcast',
    sourceUrl: `${feedsUrl}/podcasts/${name}/feed.xml`,
  })),
  ...YOUTUBE_CHANNELS.map(name => ({ name, type: 'youtube', sourceUrl: name })),
];

/** A sample stream is made when it is first asked for, which can take longer than the server waits. */
async function subscribe(app, fields, triesLeft = TRIES) {
  try {
    await app.get(SubscriptionsService).add({ isAtHome: true }, fields);
  } catch (error) {
    if (triesLeft === 1) {
      throw error;
    }
    await subscribe(app, fields, triesLeft - 1);
  }
}

/** One at a time, to go easy on a busy computer. One that fails waits for the next start. */
export async function addSubscriptions(app, feedsUrl, once) {
  await once('podcast directory', () =>
    app
      .get(DirectoryRepository)
      .save({ url: `${feedsUrl}/directory/search`, isFromHome: true }),
  );
  for (const { name, ...fields } of subscriptionsAt(feedsUrl)) {
    try {
      await once(`subscription ${name}`, () => subscribe(app, fields));
    } catch (error) {
      if (!(error instanceof SourceError)) {
        throw error;
      }
      console.warn(
        `The sample subscription "${name}" is left for the next start. ${error.message}`,
      );
    }
  }
}
