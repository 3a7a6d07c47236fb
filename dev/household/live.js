import { SubscriptionsService } from '../../server/src/subscriptions/subscriptions.service';
import { STATIONS } from '../feeds/live/lineup';

export default async function addRadioAndIptv({ app, feedsUrl }) {
  if (!feedsUrl) {
    return;
  }
  const subscriptions = app.get(SubscriptionsService);
  await Promise.all([
    subscriptions.add({
      type: 'iptv',
      sourceUrl: `${feedsUrl}/iptv/playlist.m3u`,
      guideUrl: `${feedsUrl}/iptv/guide.xml.gz`,
    }),
    ...STATIONS.map(({ slug }) =>
      subscriptions.add({
        type: 'radio',
        sourceUrl: `${feedsUrl}/radio/${slug}/listen.pls`,
      }),
    ),
  ]);
}
