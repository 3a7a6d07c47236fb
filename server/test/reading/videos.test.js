import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { before, test } from 'node:test';
import dayjs from 'dayjs';
import { describeFile } from '../../src/reading/describeFile';
import { makeClip, makeMedia, makeTrack, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { sidecarsAmong } from './imaginedFolder';
import { describeIn } from './readFolder';

const root = scratchFolder();
const clip = path.join(scratchFolder(), 'clip.mp4');
const at = file => path.join(root, file);
const remux = (file, options = '') =>
  makeMedia(at(file), ['-i', clip], `-c copy ${options}`);

async function read(sourceType, file, { options, beside = {} } = {}) {
  await remux(file, options);
  for (const [other, content] of Object.entries(beside)) {
    await writeFile(at(other), content);
  }
  return describeIn(root, sourceType, file);
}

before(() => makeClip(clip));

for (const extension of ['mp4', 'mov', 'mkv', 'avi', 'ts']) {
  test(`a .${extension} file gives its length and size`, async () => {
    const { item } = await read('movies', `Lengths/Tram.${extension}`);
    assert.deepEqual(
      [Math.round(item.durationSec), item.width, item.height],
      [4, 320, 180],
    );
  });
}

for (const extension of ['mp4', 'mkv', 'avi']) {
  test(`half a .${extension} file is reported as cut short`, async () => {
    const file = `Halves/Tram.${extension}`;
    await remux(file, '-movflags faststart');
    await fs.truncate(at(file), (await fs.stat(at(file))).size >> 1);
    await assert.rejects(describeIn(root, 'movies', file), /cut short/);
  });
}

test('only a small part of a long video is read', async () => {
  await makeMedia(at('Long.mkv'), '-stream_loop 30', ['-i', clip], '-c copy');
  const { bytesRead } = await describeIn(root, 'movies', 'Long.mkv');
  assert.ok(bytesRead < (await fs.stat(at('Long.mkv'))).size / 20);
});

test('an empty file is reported as empty', async () => {
  await writeFile(at('Empty.mkv'), '');
  await assert.rejects(describeIn(root, 'movies', 'Empty.mkv'), /is empty/);
});

test('a web page saved as a video is reported as no video', async () => {
  await writeFile(at('Page.mp4'), '<html>Not found</html>');
  await assert.rejects(describeIn(root, 'movies', 'Page.mp4'), /not a video/);
});

test('a video with only sound is reported as having no picture', async () => {
  await makeTrack(at('Sound.mp4'));
  await assert.rejects(describeIn(root, 'movies', 'Sound.mp4'), /no picture/);
});

test('a share that fails midway is not taken for a damaged file', async () => {
  const bytes = await fs.readFile(await remux('Away.mkv'));
  const away = Object.assign(new Error('away'), { code: 'ESTALE' });
  const open = () => ({
    read: (offset, length) =>
      offset === 0 ? bytes.subarray(0, length) : Promise.reject(away),
    ffmpegInput: `file:${at('Gone.mkv')}`,
    close() {},
  });
  const file = { path: 'Away.mkv', size: bytes.length, modifiedMs: 1 };
  const sidecars = sidecarsAmong('movies', file.path, []);
  await assert.rejects(
    describeFile({ sourceType: 'movies', file, sidecars, open }),
    away,
  );
});

test('an NFO file wins over the name and the tags', async () => {
  const { item } = await read('movies', 'Nfo (1970).mkv', {
    options: '-metadata genre=Comedy',
    beside: {
      'Nfo (1970).nfo':
        '<movie><title>Night Tram</title><year>1971</year><genre>Horror</genre></movie>',
    },
  });
  assert.deepEqual(
    [item.title, item.year, item.genres],
    ['Night Tram', 1971, ['Horror']],
  );
});

test('tags fill in what a bare name lacks', async () => {
  const { item } = await read('movies', 'rip7.mp4', {
    options: '-metadata title=Ferry -metadata date=1988 -metadata genre=Comedy',
  });
  assert.deepEqual(
    [item.title, item.year, item.genres],
    ['Ferry', 1988, ['Comedy']],
  );
});

test("a release group's title tag is passed over", async () => {
  const { item } = await read('movies', 'Barge.mkv', {
    options: '-metadata title=Barge.720p.x264-OWL',
  });
  assert.equal(item.title, 'Barge');
});

test('a movie that names no mood gets one from its genres', async () => {
  const { item } = await read('movies', 'Mood.mkv', {
    options: '-metadata genre=Comedy/Horror',
  });
  assert.deepEqual(item.moods, ['Funny', 'Scary']);
});

test('a bad NFO file is a warning, and the movie is still listed', async () => {
  const { item, warnings } = await read('movies', 'Huge (1970).mkv', {
    beside: { 'Huge (1970).nfo': `<movie>${' '.repeat(3 * 2 ** 20)}</movie>` },
  });
  assert.equal(item.title, 'Huge');
  assert.deepEqual(warnings, [
    {
      path: 'Huge (1970).nfo',
      message: 'This NFO file was skipped. It is larger than 2 MB.',
    },
  ]);
});

test('an NFO file that only links to IMDb gives the movie that id', async () => {
  const { item } = await read('movies', 'Link (1970).mkv', {
    beside: { 'Link (1970).nfo': 'https://www.imdb.com/title/tt0000417/' },
  });
  assert.deepEqual(item.origins.nfo, { databaseIds: ['imdb-tt0000417'] });
});

test("movie.nfo is read where the file's own NFO is a release note", async () => {
  const { item } = await read('movies', 'Notes (1970)/owl-notes.mkv', {
    beside: {
      'Notes (1970)/owl-notes.nfo': '*** OWL *** imdb.com/title/tt0000417',
      'Notes (1970)/movie.nfo': '<movie><plot>Found.</plot></movie>',
    },
  });
  assert.equal(item.description, 'Found.');
});

const LOCK =
  '<tvshow><title>Lock Nine</title><genre>Drama</genre><mpaa>TV-PG</mpaa></tvshow>';

test("an episode has its series' title, genres and rating", async () => {
  const { item } = await read('tv', 'Lock/Season 1/01.mkv', {
    beside: { 'Lock/tvshow.nfo': LOCK },
  });
  assert.deepEqual(
    [item.seriesTitle, item.genres, item.minAge],
    ['Lock Nine', ['Drama'], 8],
  );
});

test('an episode that is rated above its series keeps its own rating', async () => {
  const { item } = await read('tv', 'Lock/Season 1/02.mkv', {
    beside: {
      'Lock/tvshow.nfo': LOCK,
      'Lock/Season 1/02.nfo':
        '<episodedetails><mpaa>TV-MA</mpaa></episodedetails>',
    },
  });
  assert.equal(item.minAge, 17);
});

test('an episode with no number in its name gets it from its NFO file', async () => {
  const { item } = await read('tv', 'Lock/Silt.mkv', {
    beside: {
      'Lock/Silt.nfo':
        '<episodedetails><season>3</season><episode>4</episode></episodedetails>',
    },
  });
  assert.deepEqual([item.season, item.episode], [3, 4]);
});

test('a VobSub index lists each language that has cues', async () => {
  const cue = 'timestamp: 00:00:01:000, filepos: 0\n';
  const { companions } = await read('movies', 'Vob.mkv', {
    beside: {
      'Vob.idx': `id: en, index: 0\n${cue}id: de, index: 1\nid: fr, index: 2\n${cue}`,
    },
  });
  assert.deepEqual(companions[0].languages, ['en', 'fr']);
});

const shotAt = async (file, options) =>
  (await read('homevideos', file, { options })).item.takenAt;

test("an iPhone's video is dated by the clock where it was shot", async () => {
  const tags =
    '-movflags use_metadata_tags -metadata creation_time=2019-06-30T14:40:00Z -metadata com.apple.quicktime.creationdate=2019-06-30T23:40:00+0900';
  assert.equal(await shotAt('IMG_0042.mov', tags), '2019-06-30T23:40:00');
});

test("a name that agrees with a video's UTC time gives the camera's clock", async () => {
  const tags = '-metadata creation_time=2019-06-30T14:40:04Z';
  assert.equal(
    await shotAt('VID_20190630_234000.mp4', tags),
    '2019-06-30T23:40:00',
  );
});

test("a video's own time wins over another date in its name", async () => {
  const moment = '2012-04-01T12:00:00Z';
  assert.equal(
    await shotAt('Copied 2020-01-05.mp4', `-metadata creation_time=${moment}`),
    dayjs(moment).format('YYYY-MM-DDTHH:mm:ss'),
  );
});

test('a home video with no tags is dated by its name', async () => {
  assert.equal(await shotAt('2003-12-24 Carols.mkv'), '2003-12-24T00:00:00');
});

test('a home video with no date at all is dated by its file', async () => {
  const copiedAt = new Date(2008, 4, 6, 7, 8, 9);
  await fs.utimes(await remux('Carols.mkv'), copiedAt, copiedAt);
  const { item } = await describeIn(root, 'homevideos', 'Carols.mkv');
  assert.equal(item.takenAt, '2008-05-06T07:08:09');
});

const tapeWith = (name, tags) =>
  read('homevideos', `${name}.mkv`, {
    beside: { [`${name}.nfo`]: `<movie>${tags}</movie>` },
  });

for (const date of ['1994-03-25', '25.03.1994', 'March 25, 1994']) {
  test(`a tape is dated by "${date}" in its NFO file`, async () => {
    const { item } = await tapeWith('Tape', `<premiered>${date}</premiered>`);
    assert.equal(item.takenAt, '1994-03-25T00:00:00');
  });
}

test('a tape whose NFO file has only a year is listed in that year', async () => {
  const { item } = await tapeWith('Copied 2020-01-05', '<year>1994</year>');
  assert.equal(item.takenAt, '1994-01-01T00:00:00');
});

test("an NFO file's year leaves a day in that year alone", async () => {
  const { item } = await tapeWith('Carols 1994-12-24', '<year>1994</year>');
  assert.equal(item.takenAt, '1994-12-24T00:00:00');
});

test('a date that could be either of two days is reported', async () => {
  const { warnings } = await tapeWith(
    'Tape',
    '<premiered>3/4/1994</premiered>',
  );
  assert.match(warnings[0].message, /"3\/4\/1994" is unclear/);
});
