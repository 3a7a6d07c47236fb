import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { countDistinct, namesAmong, sidecarsAmong } from './imaginedFolder';

const inFolder = (folder, files) => files.map(file => `${folder}/${file}`);

describe("a disc's largest title is the film, and the others are extras", () => {
  for (const folder of ['Tram/VIDEO_TS', 'Tram', 'Tram/Disc 1/VIDEO_TS']) {
    test(folder, () => {
      const files = ['VTS_01_1.VOB', 'VTS_02_1.VOB', 'VTS_02_2.VOB'];
      assert.deepEqual(
        namesAmong('movies', inFolder(folder, files)).map(({ kind }) => kind),
        ['extra', 'movie', 'movie'],
      );
    });
  }
});

describe("a ripped disc's titles are one film and its extras", () => {
  const examples = [
    ['Tram_t00.mkv', 'Tram_t01.mkv'],
    ['title00.mkv', 'title01.mkv'],
    ['Tram-B1_t00.mkv', 'Tram-C1_t01.mkv'],
    ['Tram-FPL_MainFeature_t00.mkv', 'Tram-SF_01_Crew_t01.mkv'],
    ['Disc 1/BDMV/STREAM/00001.m2ts', 'Disc 1/BDMV/STREAM/00002.m2ts'],
  ];
  for (const files of examples) {
    test(files[0], () => {
      assert.deepEqual(
        namesAmong('movies', inFolder('Tram', files)).map(({ kind }) => kind),
        ['movie', 'extra'],
      );
    });
  }
});

test('a film on two DVDs plays as one version, in order', () => {
  const names = namesAmong('movies', [
    'Tram/Disc 1/VIDEO_TS/VTS_01_1.VOB',
    'Tram/Disc 1/VIDEO_TS/VTS_01_2.VOB',
    'Tram/Disc 2/VIDEO_TS/VTS_03_1.VOB',
  ]);
  const [first, second, third] = names.map(({ partNo }) => partNo);
  assert.equal(countDistinct(names, 'versionKey'), 1);
  assert.ok(first < second && second < third);
});

describe('a disc takes the NFO file that Kodi put inside it', () => {
  const examples = [
    ['Tram/VIDEO_TS/VTS_01_1.VOB', 'Tram/VIDEO_TS/VIDEO_TS.nfo'],
    ['Tram/BDMV/STREAM/00001.m2ts', 'Tram/BDMV/index.nfo'],
  ];
  for (const [video, nfo] of examples) {
    test(nfo, () => {
      assert.equal(sidecarsAmong('movies', video, [nfo]).nfos[0].path, nfo);
    });
  }
});

test("the pieces of a title on a series' DVD are one episode", () => {
  const files = ['VTS_01_1.VOB', 'VTS_01_2.VOB'];
  const names = namesAmong('tv', inFolder('Tides/Disc 1/VIDEO_TS', files));
  assert.equal(countDistinct(names, 'matchKey'), 1);
  assert.equal(countDistinct(names, 'versionKey'), 1);
  assert.deepEqual(
    names.map(({ partNo }) => partNo),
    [1, 2],
  );
});

test("a series' DVD takes its episodes' numbers from its folder", () => {
  const [{ season, episode, episodeEnd }] = namesAmong('tv', [
    'Tides/Tides S02E01E02/VIDEO_TS/VTS_05_1.VOB',
  ]);
  assert.deepEqual([season, episode, episodeEnd], [2, 1, 2]);
});

test("a title from a series' disc is named after the disc", () => {
  const [{ title }] = namesAmong('tv', ['Tides/Season 1/Disc 2/E1_t03.mkv']);
  assert.equal(title, 'Disc 2, Title 3');
});

test("titles from a series' discs are never taken for versions of one", () => {
  const paths = inFolder('Tides', [
    'TIDES_S1_D1/VIDEO_TS/VTS_01_1.VOB',
    'TIDES_S1_D1/VIDEO_TS/VTS_02_1.VOB',
    'TIDES_S1_D2/VIDEO_TS/VTS_01_1.VOB',
    'TIDES_S2_D1/E1_t02.mkv',
    'TIDES_S2_D2/E1_t02.mkv',
    'Season 3/Tides Disc 1_t00.mkv',
    'Season 3/Tides Disc 2_t00.mkv',
  ]);
  assert.equal(
    countDistinct(namesAmong('tv', paths), 'matchKey'),
    paths.length,
  );
});
