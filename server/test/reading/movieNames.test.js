import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readName } from '../../src/reading/readName';
import { countDistinct, namesAmong } from './imaginedFolder';

const read = path => readName('movies', path);

describe('a movie is listed under its title and year', () => {
  const examples = [
    ['Copper Mile (1994)/Copper Mile (1994).mkv', 'Copper Mile', 1994],
    ['Copper.Mile.1994.2160p.UHD.BluRay.x265-OWL.mkv', 'Copper Mile', 1994],
    ['Copper_Mile_[1994]_XviD.AVI', 'Copper Mile', 1994],
    ['The-Copper-Mile-1994-1080p.mp4', 'The Copper Mile', 1994],
    ['Copper Mile, The (1994).avi', 'The Copper Mile', 1994],
    ['1994 - Copper Mile/Copper Mile.mkv', 'Copper Mile', 1994],
    ['2001 - A Tram Voyage.mkv', '2001 - A Tram Voyage', null],
    ['Regatta 2012 Opening Day.avi', 'Regatta 2012 Opening Day', null],
    ['Autumn of 1976 Revisited.avi', 'Autumn of 1976 Revisited', null],
    ['Miles/007 - 03 - Copper Mile (1994).mkv', 'Copper Mile', 1994],
    ['Copper Mile/04 Copper Mile (1080p HD).m4v', 'Copper Mile', null],
    ['Tram.Directors.Cut.German.1970.DL.1080p-OWL.mkv', 'Tram', 1970],
    ['Making of Tram (1970)/Making of Tram.mkv', 'Making of Tram', 1970],
    ['Interview (1970)/Interview.mkv', 'Interview', 1970],
    ['Long Trailer [1954].mkv', 'Long Trailer', 1954],
    ['Copper Mile 2 HD.mp4', 'Copper Mile 2', null],
    ['Copper Mile (1).mp4', 'Copper Mile', null],
    ['Copper Mile [aB3dE_gh1jK].webm', 'Copper Mile', null],
    ['Copper Mile_20181225_1710.ts', 'Copper Mile', null],
    ['COPPER_MILE_WS/VIDEO_TS/VTS_01_1.VOB', 'COPPER MILE', null],
    ['www.example.org - Copper Mile 1994 720p.mkv', 'Copper Mile', 1994],
    ['[Owl] Copper Mile (1994) [1080p][0A1B2C3D].mkv', 'Copper Mile', 1994],
    ['Copper Mile (1994) (2020 Restoration).mkv', 'Copper Mile', 1994],
    ['Copper.Mile.1994.Final.Cut.2007.1080p.mkv', 'Copper Mile', 1994],
    ['Copper.Mile.Directors.Cut.1994.720p.mkv', 'Copper Mile', 1994],
    ['Copper.Mile.GERMAN.DVDRip.avi', 'Copper Mile', null],
    ['Copper Mile.1280x720.mkv', 'Copper Mile', null],
    ['Copper Mile (1994) {tmdb-7}/movie.mkv', 'Copper Mile', 1994],
    ['Copper.Mile.1994.1080p-OWL/kQ3vT9xa.mkv', 'Copper Mile', 1994],
    ['Copper Mile 1994/cm-xvid-owl.avi', 'Copper Mile', 1994],
    ['Copper Mile (1994)/BDMV/STREAM/00001.m2ts', 'Copper Mile', 1994],
    ['Festival 2019/Copper Mile.mkv', 'Copper Mile', null],
    ['1908.2014.720p.mkv', '1908', 2014],
    ['Tram1970.mkv', 'Tram', 1970],
    ['Tram2000.1987.720p.mkv', 'Tram2000', 1987],
    ['Copper Mile (1994)/cm1994.avi', 'Copper Mile', 1994],
    ['GOPR2019.mp4', 'GOPR2019', null],
    ['Tape2019-05-02.mp4', 'Tape2019-05-02', null],
    ['Tram to DC (2010).mkv', 'Tram to DC', 2010],
    ['Washington.DC.2010.720p.mkv', 'Washington DC', 2010],
    ['Tram.DC.1970.720p.mkv', 'Tram', 1970],
    ['Tram of1970.mkv', 'Tram of1970', null],
    ['1908.mkv', '1908', null],
    ['The.1976.French.Derby.2008.720p.mkv', 'The 1976 French Derby', 2008],
    ['cd1.avi', 'cd1.avi', null],
    ['Autumn of 1976.mkv', 'Autumn of 1976', null],
    ['Tram.2140.2019.WEB-DL.mkv', 'Tram 2140', 2019],
    ['Tram 1985 (2019)/Tram 1985.mkv', 'Tram 1985', 2019],
    ['The.Real.German.Cam.2008.GERMAN.720p.mkv', 'The Real German Cam', 2008],
    ['R.S.V.P.Tonight.1999.mkv', 'R.S.V.P. Tonight', 1999],
    ['Dr. Quill, Esq. (1962).mkv', 'Dr. Quill, Esq.', 1962],
    ['...And Then Rain (1979).mkv', '...And Then Rain', 1979],
    ['[OFF] 2 (2009).mkv', '[OFF] 2', 2009],
    ['Hedge War Part 2.mkv', 'Hedge War Part 2', null],
    ['The Interview.mkv', 'The Interview', null],
    ['Soil Sample.mkv', 'Soil Sample', null],
    ['Studio Owl/Shorts/Paper Boat (2012).mkv', 'Paper Boat', 2012],
    ['Cre\u0300me Bru\u0302le\u0301e (2003).mkv', 'Crème Brûlée', 2003],
    ['the.end.of.the.mile.1994.720p-owl.mkv', 'The End of the Mile', 1994],
    ['Quill.com (2002).mkv', 'Quill.com', 2002],
    ['Copper Mile {1994}.mkv', 'Copper Mile', 1994],
    ['Copper Mile (Ida Fenn 1994).avi', 'Copper Mile', 1994],
    ['Owls (Live 1986) (2003).mkv', 'Owls (Live 1986)', 2003],
    ['Mile Collection/02 - Copper Mile (1994).mkv', 'Copper Mile', 1994],
    ['Lessons/02 - Knots.mkv', '02 - Knots', null],
    ['Copper Mile.avi.mp4', 'Copper Mile', null],
    ['Copper_Mile_t00.mkv', 'Copper Mile', null],
    ['Copper%20Mile%20(1994).mp4', 'Copper Mile', 1994],
    ['The+Copper+Mile+1994.mp4', 'The Copper Mile', 1994],
    ['雨の駅（1998）.mkv', '雨の駅', 1998],
  ];
  for (const [path, title, year] of examples) {
    test(path, () => {
      const name = read(path);
      assert.deepEqual(
        [name.kind, name.title, name.year],
        ['movie', title, year],
      );
    });
  }
});

describe('neighbours settle what one name leaves open', () => {
  const listed = (...paths) =>
    namesAmong('movies', paths).map(({ title, year }) => `${title}/${year}`);

  const habits = [
    'Spy Films/YEAR - TITLE.mkv',
    'YEAR.TITLE.1080p.mkv',
    'Spy Films/YEAR TITLE/movie.mkv',
    'Spy Films/NO. TITLE (YEAR).mkv',
  ];
  for (const habit of habits) {
    test(`a folder of films named ${habit}`, () => {
      const paths = ['Tram', 'Ferry', 'Barge'].map((title, at) =>
        habit
          .replace('NO', at + 1)
          .replace('YEAR', 1970 + at)
          .replace('TITLE', title),
      );
      assert.deepEqual(listed(...paths), [
        'Tram/1970',
        'Ferry/1971',
        'Barge/1972',
      ]);
    });
  }

  test('a film and its sequel keep the years that begin their titles', () => {
    assert.deepEqual(listed('2001 - A Voyage.mkv', '2010 - Home Again.mkv'), [
      '2001 - A Voyage/null',
      '2010 - Home Again/null',
    ]);
  });

  test('a second film of one name keeps its number', () => {
    assert.deepEqual(listed('Regatta.mkv', 'Regatta (2).mkv'), [
      'Regatta/null',
      'Regatta (2)/null',
    ]);
  });
});

describe('an extra goes with its movie', () => {
  const movie = 'Copper Mile (1994)/Copper Mile (1994).mkv';
  const examples = [
    'Copper Mile (1994)/trailer.mov',
    'Copper Mile (1994)/Theatrical Trailer.mov',
    'Copper Mile (1994)/Copper Mile (1994) Trailer 1080p.mp4',
    'Copper Mile (1994)/Reunion 2024-featurette.mkv',
    'Copper Mile (1994)/Deleted Scenes/The Ford.mkv',
    'Copper Mile (1994)/Disc 2 - Extras/The Ford.mkv',
    'Copper Mile (1994)/Deleted & Extended Scenes/The Ford.mkv',
    'Copper Mile (1994)/The Making of Copper Mile.mkv',
    'Copper Mile (1994)/Alternate Ending.mkv',
    'Copper Mile (1994)/Specials/The Ford.mkv',
    'Copper Mile (1994)/Official Trailer #2 [aB3dE_gh1jK].mp4',
    'Copper Mile (1994)/Gag Reel.mkv',
    'Copper Mile (1994)/Bonusmaterial/Interview.mkv',
    'Copper Mile (1994)/Supple\u0301ments/Le Gué.mkv',
    'Copper Mile (1994)-trailer.mp4',
  ];
  for (const path of examples) {
    test(path, () => {
      const [film, extra] = namesAmong('movies', [movie, path]);
      assert.equal(extra.owner.matchKey, film.matchKey);
    });
  }

  test('also where the movie has no year', () => {
    const [film, extra] = namesAmong('movies', [
      'Copper Mile/Copper Mile.mkv',
      'Copper Mile/Interviews/Cast.mkv',
    ]);
    assert.equal(extra.owner.matchKey, film.matchKey);
  });
});

describe('junk files are left out', () => {
  const examples = [
    '._Copper Mile (1994).mkv',
    '@Recycle/Copper Mile (1994).mkv',
    '.stversions/Copper Mile (1994).mkv',
    '_UNPACK_Copper.Mile.1994/Copper.Mile.1994.mkv',
    'Copper Mile (1994).mkv.!qB',
    'Copper Mile (1994)/sample-copper.mile.1994.mkv',
    'Copper Mile (1994)/Samples/cm.mkv',
    'Copper Mile (1994)/RARBG.mp4',
    'Copper Mile (1994)/theme.mp4',
    'Copper Mile/iTunes Extras.ite/videos/menu.m4v',
    'Copper.Mile.1994.720p-OWL.sample.mkv',
    'Copper Mile (1994)/VIDEO_TS/VIDEO_TS.VOB',
  ];
  for (const path of examples) {
    test(path, () => assert.equal(read(path), null));
  }
});

test('editions and qualities are labelled versions of one movie', () => {
  const names = namesAmong('movies', [
    'Salt & Café (1994)/Salt & Café (1994) - Noir.mkv',
    'Salt & Café (1994) {edition-Extended}.mkv',
    '4K/Salt.and.Cafe.1994.2160p.HDR.BluRay.mkv',
  ]);
  assert.equal(countDistinct(names, 'matchKey'), 1);
  assert.deepEqual(
    names.map(({ label }) => label),
    ['Noir', 'Extended', '2160p HDR Blu-ray'],
  );
});

test('different films are never taken for versions of one', () => {
  const paths = [
    'Hedge War (1961).mkv',
    'Hedge War (2011).mkv',
    'Hedge War (2011) {tmdb-2}.mkv',
    'Stage/Hedge War.mkv',
    'Screen/Hedge War.mkv',
    'Best of (2019)/Tram.mkv',
    'Best of (2019)/Ferry.mkv',
    'ガラス (2001).mkv',
    'カラス (2001).mkv',
  ];
  assert.equal(
    countDistinct(namesAmong('movies', paths), 'matchKey'),
    paths.length,
  );
});

describe('the pieces of a film play as one version, in order', () => {
  const examples = [
    'Tram (1970) - Part #.avi',
    'Tram (1970) (Disc # of 2).avi',
    'Tram.1970.DVDRip.CD#-OWL.avi',
    'Tram CD# (1970).avi',
    'Tram cd#.avi',
    'Tram (1970)/Tram-part-#.avi',
    'Tram (1970) #of2.avi',
    'Tram (1970) Side #.avi',
    'Трамвай (1970)/Трамвай. # серия.avi',
    'Tram (1970)/CD#/owl-tram#.avi',
    'Tram (1970)/VIDEO_TS/VTS_01_#.VOB',
  ];
  for (const path of examples) {
    test(path, () => {
      const names = namesAmong(
        'movies',
        ['1', '2'].map(number => path.replaceAll('#', number)),
      );
      assert.equal(countDistinct(names, 'matchKey'), 1);
      assert.equal(countDistinct(names, 'versionKey'), 1);
      assert.deepEqual(
        names.map(({ partNo }) => partNo),
        [1, 2],
      );
    });
  }
});

test('a sequel in the folder of the first film is no piece of it', () => {
  const paths = ['Tram (1970)/Tram.mkv', 'Tram (1970)/Tram Part 2.mkv'];
  assert.equal(countDistinct(namesAmong('movies', paths), 'matchKey'), 2);
});

test('sequels with no Part 1 beside them are films of their own', () => {
  const paths = [2, 3].map(no => `Tram (1970)/Tram Part ${no}.mkv`);
  assert.equal(countDistinct(namesAmong('movies', paths), 'matchKey'), 2);
});

test("Radarr's row of tags becomes a label in plain words", () => {
  const { label } = read('Tram (1970) - [Bluray-1080p][DTS 5.1][x264]-OWL.mkv');
  assert.equal(label, '1080p Blu-ray');
});
