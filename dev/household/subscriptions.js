import { DirectoryRepository } from '../../server/src/podcasts/directory.repository';
import { SubscriptionsService } from '../../server/src/subscriptions/subscriptions.service';
import { STATIONS } from '../feeds/live/lineup';

const PODCASTS = ['slack-water', 'small-hours', 'second-helpings'];
const YOUTUBE_CHANNELS = ['@slowroads', '@harbourwatch'];

export async function addSubscriptions(app, feedsUrl) {
  const add = (type, sourceUrl, guideUrl) =>
    app.get(SubscriptionsService).add({ type, sourceUrl, guideUrl });
  await Promise.all([
    app.get(DirectoryRepository).saveAddress(`${feedsUrl}/directory/search`),
    add(
      'iptv',
      `${feedsUrl}/iptv/playlist.m3u`,
      `${feedsUrl}/iptv/guide.xml.gz`,
    ),
    ...STATIONS.map(({ slug }) =>
      add('radio', `${feedsUrl}/radio/${slug}/listen.pls`),
    ),
    ...PODCASTS.map(name =>
      add('podcast', `${feedsUrl}/podcasts/${name}/feed.xml`),
    ),
    ...YOUTUBE_CHANNELS.map(handle => add('youtube', handle)),
  ]);
}
