import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { cluesOf } from '../../../src/imports/catalogue/matching/clues';
import { lookupsOf } from '../../../src/imports/catalogue/matching/lookups';
import { matchTitles } from '../../../src/imports/catalogue/matching/matchTitles';
import { settleMatch } from '../../../src/imports/catalogue/matching/settleMatch';
import {
  shortFormsOf,
  titleKeyOf,
} from '../../../src/imports/catalogue/titleKey';
import { readName } from '../../../src/reading/readName';

const FAMOUS = { voteCount: 400_000 };
const WANTED = 'tt9000001';

const film = (title, year, runtimeMin, more) => ({
  type: 'movie',
  title,
  year,
  runtimeMin,
  ...more,
});
const short = (title, year, runtimeMin) =>
  film(title, year, runtimeMin, { type: 'short' });
const series = (title, year, runtimeMin, more) =>
  film(title, year, runtimeMin, { type: 'tvSeries', ...more });

/** A catalogue in memory. Its first work has the id WANTED. */
function catalogueOf(listed) {
  const works = listed.map((work, n) => ({
    id: `tt${9_000_001 + n}`,
    voteCount: 0,
    ...work,
  }));
  const entries = works.flatMap(work =>
    [work.title, ...shortFormsOf(work.title), ...(work.akas ?? [])].map(
      name => ({
        ...work,
        key: titleKeyOf(name),
        isMainTitle: name === work.title,
      }),
    ),
  );
  const findByIds = ids => works.filter(work => ids.includes(work.id));
  return {
    findByIds,
    findByKeys: keys => entries.filter(entry => keys.includes(entry.key)),
    episodesOf: ids =>
      findByIds(ids).flatMap(({ id, episodes = [] }) =>
        episodes.map(episode => ({ ...episode, seriesId: id })),
      ),
  };
}

function itemAt(path, durationSec) {
  if (!/S\d\dE\d\d/.test(path)) {
    const name = readName('movies', path);
    const versions = [{ path, label: name.label, durationSec }];
    return { ...name, file: name, versions, episodes: [] };
  }
  const name = readName('tv', path);
  return {
    kind: 'series',
    matchKey: name.seriesKey,
    folder: name.seriesFolder,
    file: { title: name.series, year: name.seriesYear },
    versions: [],
    episodes: [
      { ...name, title: name.hasOwnTitle ? name.title : null, durationSec },
    ],
  };
}

async function match(path, minutes, works, { nfo = {}, imported = {} } = {}) {
  const item = itemAt(path, minutes && minutes * 60);
  const origins = { file: item.file, nfo, import: imported };
  const clues = cluesOf({ ...item, origins, edits: {} });
  const [found] = await matchTitles([clues], catalogueOf(works));
  return found;
}

const finds = (story, ...given) =>
  it(story, async () => assert.equal((await match(...given)).workId, WANTED));

const doubts = (story, ...given) =>
  it(story, async () => {
    const { workId, candidateIds } = await match(...given);
    assert.deepEqual([workId, candidateIds.includes(WANTED)], [null, true]);
  });

describe('a film is found under another spelling:', () => {
  const spellings = {
    'Salt.and.Rope.1994.1080p.BluRay.x264-GRP': 'Salt & Rope',
    'Salt Rope (1994)': 'Salt & Rope',
    'Copper Mile 2 (1994)': 'The Copper Mile Part II',
    'Copper Mile IV (1994)': 'Copper Mile 4',
    'Copper Mile 1 (1994)': 'Copper Mile',
    'Twelve Herons (1994)': '12 Herons',
    'Copper Mile Volume 1 (1994)': 'Copper Mile: Vol. 1',
    'Maree, La (1994)': 'La marée',
    'Die Moewe (1994)': 'Die Möwe',
    'Doctor Quill (1994)': 'Dr. Quill or: How the Tide Came In',
    'The Second Ebb (1994)': 'Tides: The Second Ebb',
    'Tides Episode 4 A New Shore (1994)': 'Tides: Episode IV - A New Shore',
    'Tides 2 - The Ebb (1994)': 'Tides: The Ebb',
    "Ada Marsh's Tides (1994)": 'Tides',
    'Tides 40th Anniversary Edition (1994)': 'Tides',
    '04 Tides (1994)': 'Tides',
    'James Boat (1994)': "James's Boat",
    '1994 - Tides': 'Tides',
    'Tides 1984': 'Tides 1984',
  };
  for (const [name, title] of Object.entries(spellings)) {
    finds(`"${name}" as "${title}"`, `${name}.mkv`, null, [
      film(title, 1994, 100, FAMOUS),
    ]);
  }
});

describe('a film is matched', () => {
  const tides = film('Tides', 1994, 100);
  const famous = { ...tides, ...FAMOUS };

  finds('by a name that it has abroad', 'Gezeiten (1994).mkv', 100, [
    { ...tides, akas: ['Gezeiten'] },
  ]);
  finds(
    'by its year, though a remake is better known',
    'Tides (1994).mkv',
    null,
    [tides, film('Tides', 2016, 100, FAMOUS)],
  );
  finds('by its length, where the name has no year', 'Tides.mkv', 100, [
    tides,
    film('Tides', 2016, 131, FAMOUS),
  ]);
  finds('by its length, among namesakes of one year', 'Tides (1994).mkv', 100, [
    tides,
    film('Tides', 1994, 80, { voteCount: 90_000 }),
  ]);
  finds(
    'with a year that is off by one, past a short of that year',
    'Tides (1995).mkv',
    100,
    [tides, short('Tides', 1995, 12)],
  );
  finds('to a short, if its file is as short', 'Tides (1994).mkv', 12, [
    short('Tides', 1994, 12),
    famous,
  ]);
  finds(
    'to an obscure short with an uncommon title',
    'The Heron Goes Home 1994.mkv',
    12,
    [short('The Heron Goes Home', 1994, 12)],
  );
  finds('by a long subtitle alone, with no year', 'The Second Ebb.mkv', 103, [
    film('Tides: The Second Ebb', 1994, 100, FAMOUS),
  ]);
  finds('in a shorter cut, if it is well known', 'Tides (1994).mkv', 82, [
    famous,
  ]);
  finds(
    'by a sample of two minutes that is named like a film',
    'Tides (1994).mkv',
    2,
    [tides],
  );
  finds(
    'two years after its festival, if it is well known and as long',
    'Tides (1996).mkv',
    100,
    [famous],
  );
  finds(
    'with one wrong letter, if it is well known and as long',
    'Coper Mile.mkv',
    100,
    [film('Copper Mile', 1994, 100, FAMOUS)],
  );
  finds('in an extended cut', 'Tides (1994) Extended.mkv', 135, [tides]);
  finds('though its file lasts only seconds', 'Tides (1994).mkv', 0.05, [
    tides,
    short('Tides', 1994, 12),
  ]);
  finds('by fame, where its namesakes are all but unknown', 'Tides.mkv', null, [
    famous,
    film('Tides', 2016, 90, { voteCount: 30 }),
  ]);
  finds('though it is called "Constructor"', 'Constructor (1994).mkv', 100, [
    film('Constructor', 1994, 100),
  ]);
});

describe('a film is left in doubt', () => {
  const famous = film('Tides', 1994, 100, FAMOUS);

  doubts('between two of one year and length', 'Tides (1994).mkv', 100, [
    film('Tides', 1994, 100),
    film('Tides', 1994, 101),
  ]);
  doubts('between an original and its remake', 'Tides.mkv', null, [
    famous,
    film('Tides', 2016, 131, { voteCount: 20_000 }),
  ]);
  doubts(
    'between its year and a famous namesake of the year before',
    'Tides (1995).mkv',
    null,
    [famous, film('Tides', 1995, 90)],
  );
  doubts(
    'where its only namesake is of another year',
    'Tides (1997).mkv',
    100,
    [famous],
  );
  doubts('where its only namesake is far shorter', 'Tides (1994).mkv', 100, [
    short('Tides', 1994, 12),
  ]);
  doubts(
    'where both the year and the length are a little off',
    'Tides (1995).mkv',
    109,
    [famous],
  );
  doubts(
    'where only its subtitle sets it apart from another',
    'Tides - Revisited (1994).mkv',
    null,
    [famous],
  );
  doubts(
    'where it has no year, and may be a longer cut of a famous namesake',
    'Tides.mkv',
    125,
    [
      film('Tides', 1994, 100, { voteCount: 20_000 }),
      film('Tides', 2016, 125, { voteCount: 150 }),
    ],
  );
  doubts(
    "where a home video has a little-known short's name, year and length",
    'Holiday 2018.mp4',
    12,
    [{ ...short('Holiday', 2018, 12), voteCount: 250 }],
  );
  doubts(
    'where a home video is named like an obscure film of no known length',
    'Holiday 2018.mp4',
    52,
    [film('Holiday', 2018, null)],
  );
  doubts('where a clip of two minutes has only its title', 'Tides.mp4', 2, [
    famous,
  ]);
  doubts(
    'where a letter is wrong and its length is unknown',
    'Coper Mile (1994).mkv',
    null,
    [film('Copper Mile', 1994, 100, FAMOUS)],
  );
  doubts(
    'between a remake as long and an original listed minutes shorter',
    'Tides.mkv',
    106,
    [famous, film('Tides', 2016, 106, { voteCount: 200_000 })],
  );

  it('and is not taken for its other part', async () => {
    const { workId } = await match('Tides - Part Two (1994).mkv', 100, [
      film('Tides: Part One', 1994, 100, FAMOUS),
    ]);
    assert.equal(workId, null);
  });
});

describe('an id', () => {
  const works = [film('Ebb', 1950, 70), film('Tides', 1994, 100, FAMOUS)];
  const stated = { databaseIds: ['tmdb-7', `imdb-${WANTED}`] };

  finds(
    "in a folder's name wins",
    `Tides (1994) {imdb-${WANTED}}/Tides (1994).mkv`,
    100,
    works,
  );
  finds(
    "wins standing bare in a file's name",
    `Tides.1994.${WANTED}.mkv`,
    100,
    works,
  );
  finds(
    "wins standing bare in a folder's name",
    `Tides (1994) [${WANTED}]/Tides (1994).mkv`,
    100,
    works,
  );
  finds(
    'in the name of a loose episode wins',
    `Tides [imdbid-${WANTED}] S01E01.mkv`,
    45,
    [series('Ebb', 1950, 30), series('Tides', 1994, 45)],
  );
  finds('from an NFO file wins', 'Tides (1994).mkv', 100, works, {
    nfo: stated,
  });
  finds('from another server wins', 'Tides (1994).mkv', 100, works, {
    imported: stated,
  });
  finds(
    "in a name wins over the NFO file's",
    `Tides (1994) [${WANTED}].mkv`,
    100,
    works,
    { nfo: { databaseIds: ['imdb-tt9000002'] } },
  );
  finds(
    "in another film's folder is passed over",
    'Ebb (1950) [tt9000002]/Tides (1994).mkv',
    100,
    works.toReversed(),
  );
  doubts(
    'that the catalogue lacks is not overruled by the title',
    'Tides (1994) [tt9999999].mkv',
    100,
    works.toReversed(),
  );
});

describe('a series', () => {
  const seasons = count =>
    Array.from({ length: count }, (_, n) => ({ season: n + 1, episode: 1 }));
  const british = series('The Ferry', 2001, 30, {
    voteCount: 9000,
    episodes: [{ season: 1, episode: 1, title: 'Low Water' }],
  });
  const american = series('The Ferry', 2005, 22, {
    ...FAMOUS,
    episodes: seasons(9),
  });

  finds(
    'is matched by a year that runs on from its title',
    'The.Ferry.2001.S01E01.mkv',
    null,
    [british, american],
  );
  finds(
    'is matched by a season that its namesake lacks',
    'The Ferry (US)/S05E01.mkv',
    null,
    [american, british],
  );
  finds(
    "is matched by its episodes' titles",
    'The Ferry/S01E01 - Low Water.mkv',
    null,
    [british, american],
  );
  finds("is matched by its episodes' length", 'The Ferry (UK)/S01E01.mkv', 29, [
    british,
    american,
  ]);
  finds(
    'that is well known is matched though its listed length is far off',
    'The Ferry/S02E01.mkv',
    40,
    [american],
  );
  finds(
    'is matched by its subtitle and its episodes',
    'Low Water/S02E01.mkv',
    22,
    [{ ...american, title: 'The Ferry: Low Water' }],
  );
  finds('is not taken for a film of its name', 'The Ferry/S01E01.mkv', null, [
    series('The Ferry', 2001, 30),
    film('The Ferry', 2001, 100, FAMOUS),
  ]);
  doubts(
    'that names a country is not matched by fame',
    'The Ferry (UK)/S01E01.mkv',
    null,
    [{ ...british, voteCount: 300 }, american],
  );
  doubts(
    'is not told from its remake by a few minutes',
    'The Ferry (US)/S01E01.mkv',
    55,
    [
      series('The Ferry', 2011, 46, FAMOUS),
      series('The Ferry', 2004, 60, { voteCount: 20_000 }),
    ],
  );
  doubts(
    'is left in doubt where its only namesake lacks its episodes',
    'The Ferry/S05E01.mkv',
    null,
    [british],
  );
});

it('a match does not outlast its file being replaced by one of another length', () => {
  const lasting = minutes => ({
    ids: [],
    namings: [{ titles: ['Tides'], year: null }],
    versions: [{ durationSec: minutes * 60 }],
  });
  const found = workId => ({ workId, candidateIds: [], namesakeIds: [] });
  const earlier = settleMatch({}, lasting(100), found(WANTED));
  assert.equal(settleMatch(earlier, lasting(20), found(null)).workId, null);
});

it('a name that is full of numbers and subtitles has a bounded number of lookups', () => {
  const title = Array.from({ length: 16 }, (_, n) => `Dr ${n} vs St ep 2`).join(
    ' - ',
  );
  assert.ok(
    lookupsOf({ kind: 'movie', titles: [title], year: 1994 }).length < 5000,
  );
});
