import assert from 'node:assert/strict';
import { test } from 'node:test';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { titlesOf } from '../support/seedItems';
import { channelServer, film } from './channelServer';

const home = channelServer();

const titlesOn = async rules =>
  uniq(titlesOf(await home.guideOf(await home.addChannel(rules))));

async function labelsOf(rule, q) {
  const { choices } = await home.read('/channels/choices', { rule, q });
  return choices.map(choice => choice.label);
}

test('rules that match nothing are refused, and no channel is made', async () => {
  await home.seed(film('Alder', { genres: ['Drama'] }));
  await home.owner
    .post('/channels', { name: 'Westerns', rules: { genres: ['Western'] } })
    .expect(422, { statusCode: 422, message: 'No items match these rules' });
  assert.equal((await home.read('/channels')).total, 0);
});

test('with no rules a channel plays all that has a length, and no extras', async () => {
  await home.seed(
    film('Alder'),
    film('Picnic', { kind: 'homevideo' }),
    film('Song', { kind: 'track' }),
    film('Trailer', { kind: 'extra' }),
    film('Unmeasured', { durationSec: null }),
  );
  assert.deepEqual((await titlesOn()).sort(), ['Alder', 'Picnic', 'Song']);
});

test('chosen series, folders and single items add up', async () => {
  const series = await home.seedSeries({ title: 'Ferry', seasons: { 1: 1 } });
  const [{ sourceId }, , single] = await home.seed(
    film('Inside', { folder: 'Noir/1940s' }),
    film('Next door', { folder: 'Noir 2' }),
    film('Single'),
  );
  const titles = await titlesOn({
    seriesIds: [series.id],
    folders: [{ sourceId, path: 'Noir' }],
    itemIds: [single.id],
  });
  assert.deepEqual(titles.sort(), ['Inside', 'S1E1', 'Single']);
});

test('kinds, genres in any case and years narrow the choice', async () => {
  await home.seed(
    film('Match', { genres: ['Comedy'], year: 1999 }),
    film('Too new', { genres: ['Comedy'], year: 2000 }),
    film('Serious', { genres: ['Drama'], year: 1995 }),
    film('Sketch', { genres: ['Comedy'], year: 1995, kind: 'track' }),
  );
  const rules = {
    kinds: ['movie'],
    genres: ['comedy', 'war'],
    yearFrom: 1990,
    yearTo: 1999,
  };
  assert.deepEqual(await titlesOn(rules), ['Match']);
});

test('in order, a series goes by season and episode, with its specials last', async () => {
  await home.seedSeries({ title: 'Ferry', seasons: { 0: 1, 2: 2, 10: 1 } });
  assert.deepEqual(await titlesOn(), ['S2E1', 'S2E2', 'S10E1', 'S0E1']);
});

test('in order, music goes by album, disc and track', async () => {
  const [late, early] = await home.seed(
    { kind: 'album', title: 'Winter' },
    { kind: 'album', title: 'Autumn' },
  );
  const track = (album, discNo, trackNo) =>
    film(`${album.title} ${discNo}.${trackNo}`, {
      kind: 'track',
      parentId: album.id,
      discNo,
      trackNo,
    });
  await home.seed(
    track(late, 1, 1),
    track(early, 2, 1),
    track(early, 1, 10),
    track(early, 1, 2),
  );
  assert.deepEqual(await titlesOn(), [
    'Autumn 1.2',
    'Autumn 1.10',
    'Autumn 2.1',
    'Winter 1.1',
  ]);
});

test('a preview counts the items and hours, and lists the first slots', async () => {
  await home.seed(film('Alder'), film('Birch'));
  const { body } = await home.owner
    .post('/channels/preview', { order: 'sequential' })
    .expect(200);
  assert.deepEqual(
    { ...pick(body, 'itemCount', 'durationSec'), slots: titlesOf(body.slots) },
    {
      itemCount: 2,
      durationSec: 14_400,
      slots: ['Alder', 'Birch', 'Alder', 'Birch', 'Alder'],
    },
  );
});

test('ready-made channels come from the library, and each can be saved', async () => {
  await home.seed(
    film('Alder', { genres: ['Comedy'], year: 1984 }),
    film('Birch', { genres: ['Comedy'], year: 1989 }),
  );
  await home.seedSeries({ title: 'Ferry' });
  const offers = await home.read('/channels/suggestions');
  assert.deepEqual(
    offers.map(offer => offer.name),
    ['Comedy all day', 'Movies of the 1980s', 'Ferry marathon', 'Movie night'],
  );
  await Promise.all(
    offers.map(offer => home.owner.post('/channels', offer).expect(201)),
  );
});

test('the editor is offered every folder above an item', async () => {
  await home.seed(film('Alder', { folder: 'Noir/1940s' }));
  assert.deepEqual(await labelsOf('folders'), [
    'movies',
    'movies/Noir',
    'movies/Noir/1940s',
  ]);
});

test('the editor finds a title by one of its words, in plain letters', async () => {
  await home.seed(film('Le Café Vert'), film('Birch'));
  assert.deepEqual(await labelsOf('itemIds', 'CAFE'), ['Le Café Vert']);
});

test('the editor offers the exact title before those that only hold it', async () => {
  await home.seed(film('Alder Tide'), film('Tide'));
  assert.deepEqual(await labelsOf('itemIds', 'tide'), ['Tide', 'Alder Tide']);
});

test('before a search, the editor lists the items of every kind by title', async () => {
  await home.seed(film('Cedar'), film('Alder'), {
    kind: 'album',
    title: 'Birch',
  });
  assert.deepEqual(await labelsOf('itemIds'), ['Alder', 'Birch', 'Cedar']);
});

test('the editor offers a genre in the spelling that the Library shows', async () => {
  await home.seed(
    film('Alder', { genres: ['Sci-fi'] }),
    film('Birch', { genres: ['Sci-fi'] }),
    film('Cedar', { genres: ['SCI-FI'] }),
    film('Damson', { genres: ['sci-fi'] }),
  );
  assert.deepEqual(await labelsOf('genres'), ['Sci-fi']);
});
