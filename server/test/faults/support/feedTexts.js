import { Readable } from 'node:stream';
import { Clock } from '../../../src/core/clock';
import {
  identityOf,
  secretHider,
  typedAddress,
  withoutSecrets,
} from '../../../src/fetching/addresses';
import { rewritePlaylist } from '../../../src/gateway/rewritePlaylist';
import { GuideMatcher } from '../../../src/iptv/guide/guideMatcher';
import { programmesIn } from '../../../src/iptv/guide/programmesIn';
import { xmltvTime } from '../../../src/iptv/guide/xmltvTime';
import { readPlaylist } from '../../../src/iptv/readPlaylist';
import { bestVariant } from '../../../src/live/bestVariant';
import { FreezeWatch } from '../../../src/live/freezeWatch';
import { soundOfIcy } from '../../../src/live/icy';
import { readStationList } from '../../../src/live/stationList';
import { feedsOnPage } from '../../../src/podcasts/feedsOnPage';
import { publishedAt } from '../../../src/podcasts/publishedAt';
import { readFeed } from '../../../src/podcasts/readFeed';
import { readOpml } from '../../../src/podcasts/readOpml';
import { plainText } from '../../../src/podcasts/showNotes';
import { fragmentStarts } from '../../../src/subscriptions/media/fragmentStarts';
import { channelPath } from '../../../src/youtube/channelAddress';
import { explainFailure } from '../../../src/youtube/explainFailure';
import { readChannel, readVideos } from '../../../src/youtube/readListing';
import { DETAILS, LISTING, readReport } from '../../../src/youtube/reports';
import { hlsOf, programme, stamp, xmltvOf } from '../../live/sources';
import { episode, rss } from '../../subscriptions/support/rss';

// Parsers only resolve addresses against it. Nothing is fetched.
const BASE = 'http://127.0.0.1/list';

const drain = pieces => Readable.from(pieces).toArray();

function readGuide(bytes) {
  const matcher = new GuideMatcher([{ name: 'One' }]);
  const guide = { guideId: 1, matcher, nowMs: Date.now() };
  return drain(programmesIn([`${bytes}`], guide));
}

function readTab(bytes) {
  const listing = readReport(LISTING, `${bytes}`);
  return [readChannel(listing), readVideos(listing, new Date())];
}

function readTypedAddress(bytes) {
  const address = typedAddress(`${bytes}`);
  const hideSecrets = secretHider([address]);
  return [identityOf, withoutSecrets, hideSecrets].map(use => use(address));
}

/** The formats that subscriptions bring, as texts.js lists the others. */
export const FEED_FORMATS = {
  'a typed address': {
    sound: 'feed://me:pw@127.0.0.1:80/live/me/pw/1.ts?password=a%20b&key=1',
    parse: readTypedAddress,
  },
  'a podcast feed': {
    sound: rss(
      '<itunes:category text="Arts"/><itunes:image href="/a.jpg"/>',
      episode(1, { more: '<itunes:duration>1:02:03</itunes:duration>' }),
    ),
    parse: bytes => readFeed(`${bytes}`, BASE),
  },
  "an episode's date": {
    sound: 'Tues, 4 June 2024 12:00:00 CEST',
    parse: bytes => publishedAt(`${bytes}`),
  },
  "an episode's notes": {
    sound: '<p>Fog<br>lifts &amp; <a href="/a">goes</a></p><ul><li>One</ul>',
    parse: bytes => plainText(`${bytes}`),
  },
  "a podcast's web page": {
    sound: '<html><link rel="alternate" type="application/rss+xml" href="/a">',
    parse: bytes => feedsOnPage(`${bytes}`, BASE),
  },
  'an OPML file': {
    sound: `<opml><body><outline text="A" xmlUrl="${BASE}"/></body></opml>`,
    parse: bytes => readOpml(`${bytes}`),
  },
  'an IPTV playlist': {
    sound: `#EXTM3U url-tvg="a.xml"
      #EXTINF:-1 tvg-id="a" tvg-chno=1 tvg-shift=1 group-title="A;B",One
      #EXTVLCOPT:http-referrer=a
      #EXTHTTP:{"Cookie":"a=1","X":{"toString":1}}
      #KODIPROP:inputstream.adaptive.stream_headers=A=b
      ${BASE}|User-Agent=a%20b`,
    parse: bytes => readPlaylist(`${bytes}`, BASE),
  },
  'a programme guide': {
    sound: xmltvOf(
      '<channel id="1"><display-name>One [UK] HD</display-name></channel>',
      programme('1', 'News', 0, 30),
    ),
    parse: readGuide,
  },
  "a programme's time": {
    sound: stamp(0),
    parse: bytes => xmltvTime(`${bytes}`),
  },
  'a station list': {
    sound: `[playlist]\nFile1=${BASE}\nTitle1=(#1 - 2/50) Fog FM\n`,
    parse: bytes => readStationList(`${bytes}`, BASE),
  },
  "a station's song titles": {
    sound: "tone\x02StreamTitle='Ada - Fog lifting';tone\0",
    parse: bytes => drain(soundOfIcy([bytes], 4, () => {})),
  },
  'an HLS master playlist': {
    sound: `#EXTM3U\n#EXT-X-MEDIA:TYPE=AUDIO,NAME="a"
      #EXT-X-STREAM-INF:BANDWIDTH=9,RESOLUTION=16x9\na.m3u8`,
    parse: bytes => bestVariant(`${bytes}`),
  },
  'a live HLS playlist': {
    sound: hlsOf(
      '#EXT-X-MEDIA-SEQUENCE:7\n#EXT-X-KEY:METHOD=AES-128,URI="key",IV=1',
      '#EXTINF:2,\n7.ts',
    ),
    parse: bytes => [
      rewritePlaylist(`${bytes}`, address => address),
      new FreezeWatch(new Clock()).hasFrozen('live', `${bytes}`),
    ],
  },
  "a YouTube channel's address": {
    sound: 'https://m.youtube.com/@slowroads/featured?si=1',
    parse: bytes => channelPath(`${bytes}`),
  },
  "yt-dlp's listing": {
    sound: JSON.stringify({
      channel: 'Slow Roads',
      thumbnails: [{ url: BASE, width: 9, height: 9 }],
      entries: [{ id: 'a', url: BASE, duration: 6, timestamp: 1_700_000_000 }],
    }),
    parse: readTab,
  },
  "yt-dlp's details of a video": {
    sound: JSON.stringify({
      requested_formats: [{ url: BASE, http_headers: { A: 'b' } }],
      chapters: [{ start_time: 0, end_time: 6, title: 'Fog' }],
    }),
    parse: bytes => readReport(DETAILS, `${bytes}`),
  },
  "yt-dlp's error": {
    sound: `ERROR: [youtube] a: Unable to open ${BASE}; please report this`,
    parse: bytes => explainFailure({ stderr: `${bytes}` }),
  },
  "a video's fragment index": {
    sound: `\0\0\0\x08ftyp\0\0\0\x38sidx${'\0\0\0\x01'.repeat(12)}`,
    parse: fragmentStarts,
  },
};
