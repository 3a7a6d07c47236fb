import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readName } from '../../src/reading/readName';
import { countDistinct, namesAmong } from './imaginedFolder';

const read = path => readName('tv', path);

const placeOf = ({ series, season, episode, episodeEnd }) =>
  `${series} ${season}:${episode}${episodeEnd ? `-${episodeEnd}` : ''}`;

describe('an episode finds its place in its series', () => {
  const examples = [
    ['Lock Nine/Season 02/Lock Nine - S02E07 - Silt.mkv', 'Lock Nine 2:7'],
    ['Lock.Nine.s02e07.1080p.WEB-OWL.mkv', 'Lock Nine 2:7'],
    ['Lock Nine (2011) S02E07.mkv', 'Lock Nine 2:7'],
    ['Moon.1999.S02E07.mkv', 'Moon 1999 2:7'],
    ['Moon.1999.S02.720p-OWL/Moon.1999.S02E07.mkv', 'Moon 1999 2:7'],
    ['Lock Nine 2011-2014/Second Season/07.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/The Complete Second Season/Disc 1/07.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/Series C/07 - Silt.mkv', 'Lock Nine 3:7'],
    ['Lock Nine/Series C/Lock Nine - C07 - Silt.mkv', 'Lock Nine 3:7'],
    ['Lock Nine/Lock Nine Series C Episode 7.mkv', 'Lock Nine 3:7'],
    ['Lock Nine/Day 2/Lock Nine S02E07.mkv', 'Lock Nine 2:7'],
    ['Locks/Lock 9/Lock 9 S02E07.mkv', 'Lock 9 2:7'],
    ['Lock Nine/Winter Specials/3 - Regatta.mkv', 'Lock Nine 0:3'],
    ['Lock Nine/Season 2/Lock Nine - 207-208 - Silt.avi', 'Lock Nine 2:7-8'],
    ['Lock Nine/Season 2/07 - June 6, 1944.mkv', 'Lock Nine 2:7'],
    ['Schleuse/Schleuse S02 F07.mkv', 'Schleuse 2:7'],
    ['Écluse/Livre II/Écluse - Livre II - 07.avi', 'Écluse 2:7'],
    ['水闸/水闸 第二季/第7集.mp4', '水闸 2:7'],
    ['[Owl][Suimon][07][1080p].mp4', 'Suimon 1:7'],
    ['Suimon/Flood Arc/Suimon - 098.mkv', 'Suimon 1:98'],
    ['Late Post/Late Post - Dec 5, 2019.mp4', 'Late Post 2019:1205'],
    ['Late Post/Late Post 5th December 2019.mp4', 'Late Post 2019:1205'],
    ['Downloads/Lock_Nine_S02-E07.mkv', 'Lock Nine 2:7'],
    ['Lock.Nine.S02.720p-OWL/owl-ln.s02e07.mkv', 'Lock Nine 2:7'],
    ['Lock.Nine.S02E07.720p-OWL/f8a1c09d77be.mkv', 'Lock Nine 2:7'],
    ['Lock Nine Complete Series/Season Two/07.mkv', 'Lock Nine 2:7'],
    ['Kids/Lock Nine/Series 2/Episode 7 - Silt.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/2/07 - 12 Barges.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/S2/2-07 Silt.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/Season 2/07 - The 4x4.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/Lock Nine (2x07).avi', 'Lock Nine 2:7'],
    ['Lock Nine/lock.nine.207.hdtv-owl.mp4', 'Lock Nine 2:7'],
    ['Lock Nine/Lock.Nine.S02E07-4K.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/Lock Nine S02E07-12 Barges.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/Lock Nine S02E07E08E09.mkv', 'Lock Nine 2:7-9'],
    ['Lock Nine/Lock Nine S02E07-S02E08.mkv', 'Lock Nine 2:7-8'],
    ['Lock Nine/Lock Nine 2x07-08 Silt.mkv', 'Lock Nine 2:7-8'],
    ['Lock Nine/Specials/3 - Regatta.mkv', 'Lock Nine 0:3'],
    ['Lock Nine/[Owl] Lock Nine - OVA 03 [720p].mkv', 'Lock Nine 0:3'],
    ['Lock Nine/Series 2/Lock Nine - 2.07 - Silt.avi', 'Lock Nine 2:7'],
    ['Lock Nine/Season 1/Lock Nine - 01-02.avi', 'Lock Nine 1:1-2'],
    ['Lock Nine/Lock Nine se2 ep7.avi', 'Lock Nine 2:7'],
    ['Lock Nine/Season II/07.avi', 'Lock Nine 2:7'],
    ['Series I Love/Lock Nine/Season 2/07.avi', 'Lock Nine 2:7'],
    ['Lock Nine/Book 2 - Silt/07 - Fog.mkv', 'Lock Nine 2:7'],
    ['Lock Nine/Lock Nine Part III.avi', 'Lock Nine 1:3'],
    ['Lock Nine/Season 20/2007 - Silt.avi', 'Lock Nine 20:7'],
    ['Esclusa/Esclusa [HDTV][Cap.207].avi', 'Esclusa 2:7'],
    ['Moon 1999/Season 2/Moon 1999 - S02E07.mkv', 'Moon 1999 2:7'],
    ['Lock Nine 2011/Lock Nine - S02E07.mkv', 'Lock Nine 2:7'],
    ['10.11.62/10.11.62.S02E07.mkv', '10.11.62 2:7'],
    ['Sluis/Seizoen 2/Aflevering 7.mkv', 'Sluis 2:7'],
    ['Esclusa/2ª Temporada/Capi\u0301tulo 7.mkv', 'Esclusa 2:7'],
    ['Шлюз/2 сезон/07 серия.mkv', 'Шлюз 2:7'],
    ['水門/シーズン2/第7話.mkv', '水門 2:7'],
    ['水門/シーズン２/第１７話.mkv', '水門 2:17'],
    ['水闸/水闸 第一百二十五集.mp4', '水闸 1:125'],
    ['水闸/第十一季/第十集.mp4', '水闸 11:10'],
    ['السد/الموسم 2/الحلقة 7.mp4', 'السد 2:7'],
    ['הסכר/הסכר עונה 2 פרק 7.mkv', 'הסכר 2:7'],
    ['Esclusa - Temporada 2 [HDTV][Cap.207].avi', 'Esclusa 2:7'],
    ['Suimon/Season 2 - Flood Saga/Suimon - 07.mkv', 'Suimon 2:7'],
    ['Spätpost/Spätpost vom 5.3.2019.mp4', 'Spätpost 2019:305'],
    ['48/Season 1/48 - 05.mkv', '48 1:5'],
    ['Irish/48/S01E05.mkv', '48 1:5'],
    ['Lock Nine/12/S11E24.mkv', 'Lock Nine 11:24'],
    ['Lock Nine/2012/S02E07.mkv', 'Lock Nine 2:7'],
    ['Moon1999.S02E07.mkv', 'Moon 1999 2:7'],
    ['Lock.Nine.S03.Special.720p.mkv', 'Lock Nine 0:null'],
    ['Suimon/Suimon S2 - Special Duty - 07.mkv', 'Suimon 2:7'],
    ['Suimon/Suimon Season 2 - Special Duty - Ep 07.mkv', 'Suimon 2:7'],
    ['Irish/1921/1921.S01E05.mkv', '1921 1:5'],
    ['Irish/1921/1921.2019.S01E05.1080p.mkv', '1921 1:5'],
    ['Irish/48/48 (2001) - S01E05 - Fog.mkv', '48 1:5'],
    ['5 Seasons/Season 1/05.mkv', '5 Seasons 1:5'],
    ['Lock Nine Season 1-3/Season 2/07.mkv', 'Lock Nine 2:7'],
    ['The 300/Season 2/The 300 - 205 - Fog.mkv', 'The 300 2:5'],
    ['Late Post/2019/Late Post 2019_12_05.ts', 'Late Post 2019:1205'],
    ['Late Post/Late Post 25.12.2019.ts', 'Late Post 2019:1225'],
    ['[Owl] Suimon 100 - 12v2 (1080p) [E1234567].mkv', 'Suimon 100 1:12'],
    ['[Owl] Suimon 2nd Season - 07 [720p].mkv', 'Suimon 2:7'],
    ['Suimon/Suimon - 812 - The 7 Gates.mkv', 'Suimon 1:812'],
  ];
  for (const [path, place] of examples) {
    test(path, () => assert.equal(placeOf(read(path)), place));
  }
});

describe('an episode takes its title from its name', () => {
  const examples = [
    ['Lock.Nine.S01E02.High.Water.720p.BluRay.mkv', 'High Water'],
    ['Lock Nine - S01E02 - High Water (1080p x265 Owl).mkv', 'High Water'],
    ['Lock Nine - S01E02 - Flood Part 2.mkv', 'Flood Part 2'],
    ['Lock Nine/Lock Nine - S01E02 - Exit Interview.mkv', 'Exit Interview'],
    ['Lock Nine (2011) - S01E02 - Soil Sample.mkv', 'Soil Sample'],
    ['lock.nine.s01e02.proper.web.h264-owl.mkv', 'Episode 2'],
    ['Lock Nine/Episode 02 of 13 - High Water.mkv', 'High Water'],
    ['Schleuse.S01E02.Hochwasser.German.DL.720p.mkv', 'Hochwasser'],
    ['Suimon - S02E01 - 014 - High Water [HDTV-720p].mkv', 'High Water'],
    ['Lock Nine - S01E02 - High Water DVD.mkv', 'High Water'],
    ['Lock Nine - S01E02 - The DVD.mkv', 'The DVD'],
    ['Lock Nine - S01E02 - Straight to DVD.mkv', 'Straight to DVD'],
    ['Lock Nine - S01E02 - 911 - Help.mkv', '911 - Help'],
    ['Lock Nine - S05E12 - 007 - Spies.mkv', '007 - Spies'],
    ['Lock.Nine.S03.Winter.Special.720p.mkv', 'Season 3 Winter Special'],
    ['[Owl] Suimon - 12 END [720p].mkv', 'Episode 12'],
    ['Late Post - 2019-12-05 19 30 00 - Floods.ts', 'Floods'],
    ['Late.Post.2019.12.05.720p.mkv', 'December 5, 2019'],
  ];
  for (const [path, title] of examples) {
    test(path, () => assert.equal(read(path).title, title));
  }
});

test('a folder, a season pack and a loose file make one series', () => {
  const names = namesAmong('tv', [
    'Lock Nine/Season 1/Lock.Nine.2011.S01E01.mkv',
    'Lock.Nine.S02.1080p/Lock.Nine.S02E01.mkv',
    'Incoming/lock.nine.s03e01.mkv',
  ]);
  assert.equal(countDistinct(names, 'seriesKey'), 1);
});

test('series that share a name or a folder stay apart', () => {
  const paths = [
    'The Yard (1998)/S01E01.mkv',
    'The Yard (2020)/S01E01.mkv',
    'The Yard (US)/S01E01.mkv',
    'Danish/The Yard/S01E01.mkv',
    'Irish/The Yard/S01E01.mkv',
    'From Sam/Lock.Nine.S01E01.mkv',
    'From Sam/Late.Post.S01E01.mkv',
  ];
  assert.equal(
    countDistinct(namesAmong('tv', paths), 'seriesKey'),
    paths.length,
  );
});

test('two copies of an episode are versions of one', () => {
  const names = namesAmong('tv', [
    'Lock Nine/Lock Nine 1x02 Silt.avi',
    'Lock Nine/Season 1/Lock.Nine.S01E02.2160p.mkv',
  ]);
  assert.equal(countDistinct(names, 'matchKey'), 1);
});

test('different episodes are never taken for versions of one', () => {
  const paths = [
    'Lock Nine/Lock Nine S01E05a.mkv',
    'Lock Nine/Lock Nine S01E05b.mkv',
    'Lock Nine/Specials/Regatta.mkv',
    'Lock Nine/Specials/Frost Fair.mkv',
    'Lock Nine/Season 2/Disc 1/01.mkv',
    'Lock Nine/Season 2/Disc 2/01.mkv',
    'Suimon/Flood Arc/Suimon - 01.mkv',
    'Suimon/Drought Arc/Suimon - 01.mkv',
    'Late Post/Late Post_2019_12_05_08_00_00.wtv',
    'Late Post/Late Post_2019_12_05_18_00_00.wtv',
  ];
  assert.equal(
    countDistinct(namesAmong('tv', paths), 'matchKey'),
    paths.length,
  );
});

test('episode 101 of a series that is counted through is not 1x01', () => {
  const names = namesAmong('tv', [
    'Suimon/Suimon 001.mkv',
    'Suimon/Suimon 101.mkv',
  ]);
  assert.deepEqual(names.map(placeOf), ['Suimon 1:1', 'Suimon 1:101']);
});

test('among seasons that go by letters, I is the ninth', () => {
  const names = namesAmong('tv', [
    'Quiz/Series A/01.mkv',
    'Quiz/Series I/01.mkv',
  ]);
  assert.deepEqual(names.map(placeOf), ['Quiz 1:1', 'Quiz 9:1']);
});

for (const name of ['NCOP2', 'Creditless Opening 2']) {
  test(`an anime's "${name}" is an extra, not an episode`, () => {
    const { kind, title } = read(`Suimon/[Owl] Suimon - ${name} [1080p].mkv`);
    assert.deepEqual([kind, title], ['extra', 'Opening 2']);
  });
}

test('two parts of one episode play as one version, in order', () => {
  const names = namesAmong('tv', [
    'Lock Nine/S02E07 Part 1.mkv',
    'Lock Nine/S02E07 Part 2.mkv',
  ]);
  assert.equal(countDistinct(names, 'versionKey'), 1);
  assert.deepEqual(
    names.map(({ partNo }) => partNo),
    [1, 2],
  );
});

test('a trailer with no number is an extra, not an episode', () => {
  assert.equal(read('Lock Nine/Season 2 Trailer.mkv').kind, 'extra');
});

test('an extra goes with its series', () => {
  const [episode, extra] = namesAmong('tv', [
    'Lock Nine (2011)/Season 1/01.mkv',
    'Lock Nine (2011)/Season 1/Featurettes/Sets.mkv',
  ]);
  assert.equal(extra.owner.matchKey, episode.seriesKey);
});

test('episodes dated with a two-digit year stay apart, under their dates', () => {
  const names = namesAmong('tv', [
    'Late Post/Late.Post.21.03.09.720p.mkv',
    'Late Post/Late.Post.21.03.10.720p.mkv',
    'Late Post/Late.Post.21.04.09.720p.mkv',
  ]);
  assert.equal(countDistinct(names, 'matchKey'), 3);
  assert.match(names[0].title, /21.03.09/);
});

test('a short date beside an episode number leaves the number alone', () => {
  const name = read('Late Post/Late Post (09.03.21) - 14.mkv');
  assert.equal(placeOf(name), 'Late Post 1:14');
});
