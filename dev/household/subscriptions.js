import { DirectoryRepository } from '../../server/src/podcasts/directory.repository';
import { Config } from '../../server/src/core/config';
import { SubscriptionsService } from '../../server/src/subscriptions/subscriptions.service';

const PODCASTS = ['slack-water', 'small-hours', 'second-helpings'];
const YOUTUBE_CHANNELS = ['@slowroads', '@harbourwatch'];

export default async function addSubscriptions({ app, feedsUrl }) {
  if (!feedsUrl) {
    return;
  }
  const add = (type, sourceUrl) =>
    app.get(SubscriptionsService).add({ type, sourceUrl });
  const hasStandInYoutube = Boolean(app.get(Config).youtubeUrl);
  await Promise.all([
    app.get(DirectoryRepository).saveAddress(`${feedsUrl}/directory/search`),
    ...PODCASTS.map(name =>
      add('podcast', `${feedsUrl}/podcasts/${name}/feed.xml`),
    ),
    ...(hasStandInYoutube ? YOUTUBE_CHANNELS : []).map(handle =>
      add('youtube', handle),
    ),
  ]);
}
