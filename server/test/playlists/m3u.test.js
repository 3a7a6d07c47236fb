import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { readM3u } from '../../src/playlists/importing/readM3u';
import { TrackFinder } from '../../src/playlists/importing/trackFinder';

const SONG = 'Zoé Lefèvre/Été à la mer/01 Café crème.mp3';

const LIBRARY = [
  SONG,
  'Lists/#1 Fan.mp3',
  'Lists/100%25 Wool.mp3',
  'Loose.mp3',
  'Rock/The Eaves/Halves/02 Noon.flac',
  'Ann/Hits/Disc 1/01.mp3',
  'Bob/Hits/Disc 1/01.mp3',
  'Bob/Hits/Disc 1/01.flac',
];

const finder = new TrackFinder(
  { sourceId: 'music', path: 'Lists/Mix.m3u' },
  LIBRARY.map(path => ({ sourceId: 'music', path, itemId: path })),
);

const tracksIn = content =>
  readM3u(Buffer.from(content)).entries.flatMap(({ paths }) =>
    finder.find(paths),
  );

const SPELLINGS = {
  'a relative path': `../${SONG}`,
  "a path from the music folder's top": SONG,
  'a Windows path': `C:\\Users\\Kim\\Music\\${SONG.replaceAll('/', '\\')}`,
  'a path on a share': `\\\\nas\\music\\${SONG.replaceAll('/', '\\')}`,
  "another computer's absolute path": `/Volumes/Music/${SONG}`,
  'a file URL': `file:///C:/Music/${encodeURI(SONG)}`,
  'a file URL with a host': `file://localhost/Users/kim/${encodeURI(SONG)}`,
  'an escaped relative path': `../${encodeURI(SONG)}`,
  "a Mac's decomposed accents": `../${SONG.normalize('NFD')}`,
  'other capitals': `../${SONG.toUpperCase()}`,
  'quotes and spaces': `  "../${SONG}"\t`,
  'the format that it had before': `../${SONG.replace('.mp3', '.wma')}`,
};

for (const [spelling, line] of Object.entries(SPELLINGS)) {
  test(`a track is found by ${spelling}`, () => {
    assert.deepEqual(tracksIn(line), [SONG]);
  });
}

const EXTENDED = [
  '#EXTM3U',
  '#PLAYLIST:Chansons préférées de la rentrée',
  '#EXTINF:215,Zoé Lefèvre - Café crème',
  `../${SONG}`,
  '',
].join('\r\n');

const SAVINGS = {
  'UTF-8 with a byte order mark': `\uFEFF${EXTENDED}`,
  'UTF-16': iconv.encode(EXTENDED, 'utf16le', { addBOM: true }),
  'Windows-1252': iconv.encode(EXTENDED, 'windows-1252'),
  "iTunes' bare carriage returns": EXTENDED.replaceAll('\n', ''),
};

for (const [saving, content] of Object.entries(SAVINGS)) {
  test(`a file saved with ${saving} is read`, () => {
    assert.deepEqual(tracksIn(content), [SONG]);
  });
}

test('a name that starts with # or holds % is taken as written', () => {
  assert.deepEqual(tracksIn('#1 Fan.mp3\n100%25 Wool.mp3'), [
    'Lists/#1 Fan.mp3',
    'Lists/100%25 Wool.mp3',
  ]);
});

test('a track at the top of the folder is found by an absolute path', () => {
  assert.deepEqual(tracksIn('D:\\Music\\Loose.mp3'), ['Loose.mp3']);
});

test('an artist who was moved into another folder is still found', () => {
  assert.deepEqual(tracksIn('D:\\Music\\The Eaves\\Halves\\02 Noon.flac'), [
    'Rock/The Eaves/Halves/02 Noon.flac',
  ]);
});

test("another record's track of the same name is not taken", () => {
  assert.deepEqual(tracksIn('../Cy/Live/02 Noon.flac\n02 Noon.flac'), []);
});

test('of two formats, the one that is named is taken', () => {
  assert.deepEqual(tracksIn('../Bob/Hits/Disc 1/01.flac'), [
    'Bob/Hits/Disc 1/01.flac',
  ]);
});

test('a path that fits two tracks gives both, so that neither is guessed', () => {
  assert.equal(tracksIn('Disc 1/01.mp3').length, 2);
});

test('a playlist may name itself', () => {
  assert.equal(readM3u(Buffer.from('#EXTM3U\n#PLAYLIST: Late\n')).name, 'Late');
});
