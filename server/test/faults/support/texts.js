import { parseLyrics } from '../../../src/music/parseLyrics';
import { readM3u } from '../../../src/playlists/importing/readM3u';
import { readNfo } from '../../../src/reading/nfo/loadNfo';
import { loadTakenMs } from '../../../src/reading/takeout';
import { applyIgnoreFiles } from '../../../src/scanner/child/ignoreFiles';
import { readCues } from '../../../src/subtitles/formats/readCues';
import { writeWebVtt } from '../../../src/subtitles/formats/writeWebVtt';
import { FEED_FORMATS } from './feedTexts';
import { opened } from './opened';

const subtitles = bytes => writeWebVtt(readCues(`${bytes}`));

const ignoreFileCalled = name => ({
  sound: '# Mine\n*trailer*\n!Fog \\[2001\\]/\n**/Old/*.[a-z]?i\n',
  parse(bytes) {
    const files = [{ name, size: bytes.length }, { name: 'Fog.avi' }];
    return applyIgnoreFiles({ files, folders: ['Old'], unreadable: [] }, [], {
      folder: '',
      open: () => opened(bytes),
    });
  },
});

/** For each text format, a `sound` example and the `parse(bytes)` that reads it. */
export const TEXT_FORMATS = {
  ...FEED_FORMATS,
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
  "Google Takeout's JSON": {
    sound:
      '{ "title": "a.jpg", "photoTakenTime": { "timestamp": "1556798400" } }',
    parse: bytes =>
      loadTakenMs(opened(bytes), { open: () => opened(bytes), warnings: [] }),
  },
  'an .ignore file': ignoreFileCalled('.ignore'),
  'a .plexignore file': ignoreFileCalled('.plexignore'),
};
