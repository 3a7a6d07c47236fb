import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { describe, test } from 'node:test';
import { artistsIn } from '../../src/reading/artistCredits';
import { makeMedia, makeTrack, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { countDistinct } from './imaginedFolder';
import { describeIn } from './readFolder';

const root = scratchFolder();
const at = file => path.join(root, file);

async function read(file, tags = {}, options = '') {
  const metadata = Object.entries(tags).flatMap(tag => [
    '-metadata',
    tag.join('='),
  ]);
  await makeMedia(
    at(file),
    '-f lavfi -i sine=d=1 -write_id3v2 1',
    metadata,
    options,
  );
  return describeIn(root, 'music', file);
}

async function countAlbums(...tracks) {
  const albums = [];
  for (const [file, tags] of tracks) {
    albums.push((await read(file, tags)).parent);
  }
  return countDistinct(albums, 'matchKey');
}

for (const extension of ['mp3', 'flac', 'm4a', 'ogg', 'opus', 'wav', 'aiff']) {
  test(`the tags of a .${extension} file are read`, async () => {
    const { item } = await read(`formats/a.${extension}`, {
      title: 'Żagiel',
      artist: 'Bjørk/Eik',
      album: 'Vår',
      track: '3/9',
      date: '2004-05-06',
      genre: 'Folk',
    });
    assert.deepEqual(
      [
        item.title,
        item.artists,
        item.album,
        item.trackNo,
        item.year,
        item.genres,
      ],
      ['Żagiel', ['Bjørk/Eik'], 'Vår', 3, 2004, ['Folk']],
    );
  });
}

test('an ID3v1 tag in Windows text is read', async () => {
  const file = await makeMedia(
    at('old.mp3'),
    '-f lavfi -i sine=d=1 -id3v2_version 0',
  );
  await fs.appendFile(file, 'TAGCaf\xe9 Tram'.padEnd(128, '\0'), 'latin1');
  const { item } = await describeIn(root, 'music', 'old.mp3');
  assert.equal(item.title, 'Café Tram');
});

describe('a track that starts in silence has its true length', () => {
  const examples = [
    ['vbr.mp3', '-q:a 4'],
    ['vbr-with-no-header.mp3', '-q:a 4 -write_xing 0'],
    ['vorbis.ogg', ''],
    ['opus.opus', ''],
  ];
  for (const [file, options] of examples) {
    test(file, async () => {
      await makeMedia(
        at(file),
        '-f lavfi -i anoisesrc=d=17,adelay=3000',
        options,
      );
      const { item } = await describeIn(root, 'music', file);
      assert.ok(Math.abs(item.durationSec - 20) < 0.1, `${item.durationSec} s`);
    });
  }
});

test('half an MP3 is listed with what is left of it, and a warning', async () => {
  const file = await makeTrack(at('half.mp3'), {}, { durationSec: 8 });
  await fs.truncate(file, (await fs.stat(file)).size >> 1);
  const { item, warnings } = await describeIn(root, 'music', 'half.mp3');
  assert.equal(Math.round(item.durationSec), 4);
  assert.match(warnings[0].message, /cut short/);
});

test('a file with the wrong extension is read by its content', async () => {
  await fs.rename(
    await makeTrack(at('wrong.m4a'), { title: 'Eaves' }),
    at('wrong.mp3'),
  );
  assert.equal(
    (await describeIn(root, 'music', 'wrong.mp3')).item.title,
    'Eaves',
  );
});

test('a file that holds no sound is reported with that reason', async () => {
  await writeFile(at('junk.mp3'), Buffer.alloc(20_000, 'junk'));
  await assert.rejects(
    describeIn(root, 'music', 'junk.mp3'),
    /not a sound file/,
  );
});

describe('each artist in a credit is found, and a band stays whole', () => {
  const examples = [
    ['Ann Vale; Bo Reed', ['Ann Vale', 'Bo Reed']],
    ['Wren / Lark', ['Wren', 'Lark']],
    ['Wren (feat. Bo Reed)', ['Wren', 'Bo Reed']],
    ['On/Off ft. Wren', ['On/Off', 'Wren']],
    ['Mud, Sleet & Snow', ['Mud, Sleet & Snow']],
    ['Tiny Feat', ['Tiny Feat']],
  ];
  for (const [credit, artists] of examples) {
    test(credit, () => assert.deepEqual(artistsIn([credit]), artists));
  }

  test('a band with a slash, in an old ID3 tag', async () => {
    const tags = { artist: 'On/Off', album_artist: 'On/Off', album: 'Fuse' };
    const { artists } = await read('old/band.mp3', tags, '-id3v2_version 3');
    assert.deepEqual(
      artists.map(({ title }) => title),
      ['On/Off'],
    );
  });

  test('two singers, in an old ID3 tag', async () => {
    const { item } = await read(
      'old/duet.mp3',
      { artist: 'Ann Vale/Bo Reed' },
      '-id3v2_version 3',
    );
    assert.deepEqual(item.artists, ['Ann Vale', 'Bo Reed']);
  });
});

test('a compilation with mixed artists and years is one album', async () => {
  const count = await countAlbums(
    ['mix/1.mp3', { album: 'Dusk', artist: 'Wren', date: 1990 }],
    ['mix/2.mp3', { album: 'Dusk', artist: 'Lark', date: 1995 }],
  );
  assert.equal(count, 1);
});

test('a compilation that is filed under each of its artists is one album', async () => {
  const tags = { album: 'Dawn', album_artist: 'Various Artists' };
  const count = await countAlbums(
    ['Wren/Dawn/1.mp3', { ...tags, artist: 'Wren' }],
    ['Lark/Dawn/2.mp3', { ...tags, artist: 'Lark' }],
  );
  assert.equal(count, 1);
});

test('a set of discs is one album', async () => {
  const count = await countAlbums(
    ['Wren/Tides/CD1/1.mp3', { album: 'Tides (Disc 1)', artist: 'Wren' }],
    [
      'Wren/Tides/Disc 2 - Live/1.mp3',
      { album: 'Tides (Disc 2)', artist: 'Wren' },
    ],
  );
  assert.equal(count, 1);
});

test('two albums with one name are two', async () => {
  const count = await countAlbums(
    ['Wren/Hits/1.mp3', { album: 'Hits', artist: 'Wren' }],
    ['Lark/Hits/1.mp3', { album: 'Hits', artist: 'Lark' }],
  );
  assert.equal(count, 2);
});

test('two albums with one name in one folder go by their album artists', async () => {
  const count = await countAlbums(
    ['loose/1.mp3', { album: 'Hits', album_artist: 'Wren' }],
    ['loose/2.mp3', { album: 'Hits', album_artist: 'Lark' }],
  );
  assert.equal(count, 2);
});

test('two songs whose files differ only in extension are two tracks', async () => {
  const one = await read('takes/take.mp3', { title: 'Ebb' });
  const other = await read('takes/take.flac', { title: 'Flow' });
  assert.notEqual(one.item.matchKey, other.item.matchKey);
});

test('an album and its artist take their NFO files and pictures', async () => {
  await writeFile(
    at('Finch/artist.nfo'),
    '<artist><name>Finch</name><biography>Sings.</biography></artist>',
  );
  await writeFile(at('Finch/folder.jpg'), 'portrait');
  await writeFile(
    at('Finch/Seed/album.nfo'),
    '<album><review>Short.</review><mood>Wistful</mood></album>',
  );
  const { parent, artists } = await read('Finch/Seed/01 Husk.flac');
  assert.deepEqual([parent.description, parent.moods], ['Short.', ['Wistful']]);
  assert.deepEqual(
    [artists[0].description, artists[0].artwork.primary.path],
    ['Sings.', 'Finch/folder.jpg'],
  );
});
