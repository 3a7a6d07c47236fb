import assert from 'node:assert/strict';
import { test } from 'node:test';
import { detailsOfEpisodes } from '../../../src/imports/catalogue/matching/catalogueDetails';
import { pairEpisodes } from '../../../src/imports/catalogue/matching/pairEpisodes';
import { readName } from '../../../src/reading/readName';

const seasonOf = (season, titles, runtimes = []) =>
  titles.map((title, n) => ({
    id: title,
    season,
    episode: n + 1,
    title,
    runtimeMin: runtimes[n] ?? 45,
  }));

const FIRST = ['Ebb', 'Flood', 'Slack', 'Neap'];
const SECOND = seasonOf(2, ['Spring', 'Episode #2.2']);
const PLAIN = [...seasonOf(1, FIRST), ...SECOND];
const WITH_DOUBLE = [...seasonOf(1, FIRST, [45, 90]), ...SECOND];

/** The titles that files get. Each is a name, or `[name, minutes]`. */
function titlesFor(files, theirs) {
  const ours = files.map((file, id) => {
    const [stem, minutes] = [file].flat();
    const name = readName('tv', `Tides/Tides ${stem}.mkv`);
    const title = name.hasOwnTitle ? name.title : null;
    return { ...name, id, title, durationSec: minutes ? minutes * 60 : null };
  });
  const pairs = pairEpisodes(ours, theirs, {});
  const noPeople = new Map(theirs.map(({ id }) => [id, []]));
  return ours.map(
    ({ id }) =>
      (pairs.has(id) && detailsOfEpisodes(pairs.get(id), noPeople).title) ||
      null,
  );
}

test('episodes get the titles of their numbers', () => {
  assert.deepEqual(titlesFor(['S01E02', 'S02E01'], PLAIN), ['Flood', 'Spring']);
});

test('a file of two episodes gets both titles', () => {
  assert.deepEqual(titlesFor([['S01E01-E02', 90]], PLAIN), ['Ebb / Flood']);
});

test("the catalogue's stand-in for a title is not shown", () => {
  assert.deepEqual(titlesFor(['S02E02'], PLAIN), [null]);
});

test('episodes that aired after the catalogue was made cost the others nothing', () => {
  assert.deepEqual(titlesFor(['S02E01', 'S02E03', 'S02E04'], PLAIN), [
    'Spring',
    null,
    null,
  ]);
});

test('a special gets no title by its number', () => {
  assert.deepEqual(titlesFor(['S00E01'], seasonOf(0, ['Outtakes'])), [null]);
});

test('an episode that is named by its day gets no title by that', () => {
  const { season, episode } = readName('tv', 'Tides/Tides 2021-01-02.mkv');
  const theirs = [{ id: 'tt1', season, episode, title: 'May Day' }];
  assert.deepEqual(titlesFor(['2021-01-02'], theirs), [null]);
});

test('a series that is counted through gets no titles by its numbers', () => {
  assert.deepEqual(titlesFor(['- 04', '- 05', '- 06'], PLAIN), [
    null,
    null,
    null,
  ]);
});

test("an episode's own title finds it under another number, and stops the numbers of its season", () => {
  assert.deepEqual(titlesFor(['S01E01', 'S01E02 - Neap'], PLAIN), [
    null,
    'Neap',
  ]);
});

test('titles stop at a double episode that is two here', () => {
  const files = [
    ['S01E01', 45],
    ['S01E02', 45],
    ['S01E04', 45],
  ];
  assert.deepEqual(titlesFor(files, WITH_DOUBLE), ['Ebb', null, null]);
});

test('titles go on past a double episode that is one here too', () => {
  const files = [
    ['S01E02', 88],
    ['S01E03', 45],
  ];
  assert.deepEqual(titlesFor(files, WITH_DOUBLE), ['Flood', 'Slack']);
});

test('titles stop after a double episode that we lack', () => {
  assert.deepEqual(titlesFor([['S01E03', 45]], WITH_DOUBLE), [null]);
});

test('titles stop at a double episode that is two in the catalogue', () => {
  const files = [
    ['S01E01', 90],
    ['S01E02', 45],
  ];
  assert.deepEqual(titlesFor(files, PLAIN), [null, null]);
});

test('two episodes under one number get no title', () => {
  assert.deepEqual(titlesFor(['S01E01a', 'S01E01b'], PLAIN), [null, null]);
});
