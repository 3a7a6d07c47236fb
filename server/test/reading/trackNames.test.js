import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readName } from '../../src/reading/readName';
import { namesAmong } from './imaginedFolder';

describe('an untagged track goes by its folders and name', () => {
  const examples = [
    ['Wren/Eaves/03 Gutter Song.mp3', null, null],
    ['Folk/Wren/Albums/1999 - Eaves/03. Gutter Song.mp3', 1999, null],
    ['Wren - Eaves (1999) [FLAC]/03 - Wren - Gutter Song.flac', 1999, null],
    ['Wren/Eaves/Wren - Eaves - 03 - Gutter Song.mp3', null, null],
    ['Wren - Eaves/Wren - Eaves - 03 Gutter Song.wav', null, null],
    ['Wren/Eaves/(03) Gutter Song.ogg', null, null],
    ['Wren - Discography/1999 Eaves/03 Gutter Song.mp3', 1999, null],
    ['Wren-Eaves-WEB-1999-OWL/03-wren-Gutter_Song-owl.mp3', 1999, null],
    ['Wren/[1999.03.10] Eaves {Owl 4417}/03 Gutter Song.flac', 1999, null],
    ['Wren/Eaves (1999)/Digital Media 02/03 Gutter Song.flac', 1999, 2],
    ['Wren/Eaves/12 Vinyl 02/03 Gutter Song.flac', null, 2],
    ['Wren/Eaves/Disc Two/03 Gutter Song.flac', null, 2],
    ['Wren/Eaves/Side B/03 Gutter Song.flac', null, 2],
    ['Wren/Eaves/wren99-05-08d2t03 Gutter Song.flac', null, 2],
    ['Wren/Studio Albums/1999-Eaves/FLAC/03 Gutter Song.flac', 1999, null],
    ['Wren/Eaves/Диск 2/03 Gutter Song.mp3', null, 2],
    ['Wren/Eaves/CD2-03 Gutter Song.mp3', null, 2],
    ['Wren/Eaves/B3 Gutter Song.flac', null, 2],
    ['Wren/Eaves/2-03 Gutter Song.m4a', null, 2],
    ['Wren/Eaves/CD 2/03_Gutter_Song.wav', null, 2],
    ['Wren/Eaves (Disc 2)/3 Gutter Song.wav', null, 2],
  ];
  for (const [file, year, discNo] of examples) {
    test(file, () => {
      const name = readName('music', file);
      assert.deepEqual(
        [
          name.artist,
          name.album,
          name.trackNo,
          name.title,
          name.year,
          name.discNo,
        ],
        ['Wren', 'Eaves', 3, 'Gutter Song', year, discNo],
      );
    });
  }
});

const placesAmong = (...files) =>
  namesAmong('music', files).map(({ discNo, trackNo }) => [discNo, trackNo]);

test('hundreds are discs where a whole album is numbered so', () => {
  assert.deepEqual(placesAmong('Eaves/101 Drip.mp3', 'Eaves/203 Drop.mp3'), [
    [1, 1],
    [2, 3],
  ]);
});

test('a long list counts on past 100', () => {
  assert.deepEqual(placesAmong('Hits/099 Drip.mp3', 'Hits/101 Drop.mp3'), [
    [null, 99],
    [null, 101],
  ]);
});

test('a title keeps its number on an album that is named after its artist', () => {
  const name = readName('music', 'Wren/Wren/03 - Wren - 99 Drips.mp3');
  assert.deepEqual([name.trackNo, name.title], [3, '99 Drips']);
});

test('a folder of downloads is no album', () => {
  const { artist, album } = readName('music', 'Downloads/40 Wrens - Drip.mp3');
  assert.deepEqual([artist, album], ['40 Wrens', null]);
});

test("a year is taken from before an album's name in any script", () => {
  const { album, year } = readName('music', 'Рен/1999 Карниз/03 Капля.mp3');
  assert.deepEqual([album, year], ['Карниз', 1999]);
});

test('an album whose title ends like a side keeps it', () => {
  const { album } = readName('music', 'Wren/Eaves Side B/03 Drip.mp3');
  assert.equal(album, 'Eaves Side B');
});

const albumsAmong = (...folders) =>
  namesAmong(
    'music',
    folders.map(folder => `Wren/${folder}/03 Drip.mp3`),
  ).map(({ album }) => album);

test("a year begins an album's title where no other album starts with one", () => {
  assert.deepEqual(albumsAmong('2014 Mill Lane', 'Eaves'), [
    '2014 Mill Lane',
    'Eaves',
  ]);
});

test('albums that all start with a year are named without it', () => {
  assert.deepEqual(albumsAmong('1999 Eaves', '2001 Gutters'), [
    'Eaves',
    'Gutters',
  ]);
});

test("a year begins an album's title where another follows in brackets", () => {
  assert.deepEqual(albumsAmong('2014 Mill Lane (2015)'), ['2014 Mill Lane']);
});
