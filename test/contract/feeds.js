// The same feeds for both servers: the podcast "Slack Water" with two episodes,
// the station "Harbour FM", a playlist of three TV channels with a guide, and a
// podcast directory. Each function gives their addresses.
import { makeItem } from '../../dev/fake/seed';
import {
  H264_AAC,
  icyStation,
  m3uOf,
  minute,
  onAir,
  PICTURE_AND_TONE,
  programme,
  recording,
  TONE,
  xmltvOf,
} from '../../server/test/live/sources';
import { episode, rss } from '../../server/test/subscriptions/support/rss';

const CHANNELS = ['Coast One', 'Coast Two', 'Coast Three'];
const EPISODES = ['Episode 2', 'Episode 1'];
const SHOW_NOTES = 'About the tide.';
const SONG = 'Ada - Yew';

/** The first three are bodies for `POST /subscriptions`. */
const addressesAt = origin => ({
  podcast: { type: 'podcast', sourceUrl: `${origin}/feed` },
  radio: { type: 'radio', sourceUrl: `${origin}/stream` },
  iptv: {
    type: 'iptv',
    sourceUrl: `${origin}/list`,
    guideUrl: `${origin}/guide`,
  },
  directoryUrl: `${origin}/search`,
  emptyUrl: `${origin}/nothing`,
});

/** The fake makes no items from a feed, so it is handed those as well. */
export function publishFakeFeeds(state) {
  const addresses = addressesAt('http://feeds.test');
  state.feeds.push(
    { ...addresses.podcast, title: 'Slack Water', samples: EPISODES },
    { ...addresses.radio, title: 'Harbour FM', samples: [] },
    { ...addresses.iptv, title: 'Coast TV', samples: CHANNELS },
  );

  const show = makeItem({ kind: 'podcast', title: 'Slack Water' });
  const slots = [{ title: 'Tides', start: minute(-10), end: minute(60) }];
  state.items.push(
    show,
    ...EPISODES.map(title =>
      makeItem({
        kind: 'podcastEpisode',
        title,
        seriesId: show.id,
        description: SHOW_NOTES,
      }),
    ),
    makeItem({ kind: 'radio', title: 'Harbour FM', isLive: true, song: SONG }),
    ...CHANNELS.map(title =>
      makeItem({ kind: 'iptv', title, isLive: true, genres: ['News'], slots }),
    ),
  );
  return addresses;
}

export async function publishRealFeeds(site) {
  const addresses = addressesAt(site.url);
  const [sound, picture] = await Promise.all([
    recording('tone.mp3', TONE),
    recording(
      'coast.ts',
      PICTURE_AND_TONE,
      H264_AAC,
      '-metadata:s:a language=eng',
    ),
  ]);

  const more = `<description>${SHOW_NOTES}</description>`;
  site.serve('/feed', rss(episode(2, { more }), episode(1, { more })));
  const listing = {
    collectionName: 'Slack Water',
    feedUrl: addresses.podcast.sourceUrl,
  };
  site.serve('/search', JSON.stringify({ results: [listing] }));

  site.serve('/stream', icyStation(sound, { name: 'Harbour FM', song: SONG }));

  const entries = CHANNELS.map((name, index) => [
    name,
    site.serve(`/${index}.ts`, onAir(picture)),
    'tvg-id="coast" group-title="News"',
  ]);
  site.serve('/list', m3uOf(entries));
  site.serve('/guide', xmltvOf(programme('coast', 'Tides', -10, 60)));
  return addresses;
}
