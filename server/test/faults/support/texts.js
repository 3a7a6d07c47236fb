import { Readable } from 'node:stream';
import { readXmltv } from '../../../src/iptv/guide/readXmltv';
import { xmltvTime } from '../../../src/iptv/guide/xmltvTime';
import { readPlaylist } from '../../../src/iptv/readPlaylist';
import { bestVariant } from '../../../src/live/bestVariant';
import { soundOfIcy } from '../../../src/live/icy';
import { readStationList } from '../../../src/live/stationList';
import { parseLyrics } from '../../../src/music/parseLyrics';
import { readM3u } from '../../../src/playlists/importing/readM3u';
import { feedsOnPage } from '../../../src/podcasts/feedsOnPage';
import { readFeed } from '../../../src/podcasts/readFeed';
import { readOpml } from '../../../src/podcasts/readOpml';
import { plainText } from '../../../src/podcasts/showNotes';
import { readNfo } from '../../../src/reading/nfo/loadNfo';
import { readCues } from '../../../src/subtitles/formats/readCues';
import { writeWebVtt } from '../../../src/subtitles/formats/writeWebVtt';
import { m3uOf, programme, stamp, xmltvOf } from '../../live/sources';
import { episode, rss } from '../../subscriptions/support/rss';

// Parsers only resolve addresses against it. Nothing is fetched.
const BASE = 'http://127.0.0.1/list';

const subtitles = bytes => writeWebVtt(readCues(`${bytes}`));
const drain = pieces => Readable.from(pieces).toArray();

/** For each text format, a `sound` example and the `parse(bytes)` that reads it. */
export const TEXT_FORMATS = {
  'an NFO file': {
    sound: `<?xml version="1.0"?><movie><title>Harbour &amp; Sea</title>
      <year>2001</year><plot>[B]Fog[/B] <i>lifts</i>.</plot><mpaa>US:R</mpaa>
      <set><name>Saga</name></set><genre>Drama / War</genre><season>1</season>
      <actor><name>Ada</name><role>Pilot</role><order>1</order></actor>
      <dateadded>2020-01-02 03:04:05</dateadded><playcount>1</playcount></movie>`,
    parse: bytes => readNfo(bytes, 'movie'),
  },
  'a SubRip file': {
    sound: '1\n00:00:01,000 --> 00:00:02,000\n{\\an8}<i>Fog</i> &amp; rain\n',
    parse: subtitles,
  },
  'a WebVTT file': {
    sound: 'WEBVTT\n\nNOTE a\n\n00:01.000 --> 00:02.000 line:0\n<v Ada>Fog\n',
    parse: subtitles,
  },
  'an ASS file': {
    sound: [
      '[Script Info]\n[V4+ Styles]\nFormat: Name, Alignment\nStyle: Top,8',
      '[Events]\nFormat: Layer, Start, End, Style, Text',
      'Dialogue: 0,0:00:01.00,0:00:02.00,Top,{\\i1\\pos(1,2)}Fog\\Nlifts off the harbour',
    ].join('\n'),
    parse: subtitles,
  },
  'a lyrics file': {
    sound: '[offset:+500]\n[00:01.00][00:09.00]Fog <00:01.50>lifts\n',
    parse: bytes => parseLyrics(`${bytes}`),
  },
  'a music playlist': {
    sound: '#PLAYLIST:Mix\n#1 Fog.mp3\nfile:///a%20b.mp3\n"..\\c.mp3"',
    parse: readM3u,
  },
  'a podcast feed': {
    sound: rss(
      '<itunes:category text="Arts"/><itunes:image href="/a.jpg"/>',
      episode(1, { more: '<itunes:duration>1:02:03</itunes:duration>' }),
    ),
    parse: bytes => readFeed(`${bytes}`, BASE),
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
    sound: m3uOf([
      ['One', `${BASE}|User-Agent=a%20b`, 'tvg-id="a" tvg-chno=1'],
    ]),
    parse: bytes => readPlaylist(`${bytes}`, BASE),
  },
  'a programme guide': {
    sound: xmltvOf(programme('one', 'News', 0, 30)),
    parse: bytes => drain(readXmltv([`${bytes}`])),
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
    sound: '#EXTM3U\n#EXT-X-STREAM-INF:BANDWIDTH=9,RESOLUTION=16x9\na.m3u8\n',
    parse: bytes => bestVariant(`${bytes}`),
  },
};
