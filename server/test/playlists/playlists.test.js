import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import sql from 'sql-template-tag';
import { MAX_PLAYLIST_ENTRIES } from '../../../contract/playlists';
import { seededServer } from '../support/seededServer';
import { titlesOf } from '../support/seedItems';

const home = seededServer();
beforeEach(() => home.db.run(sql`delete from playlists`));

const idsOf = items => items.map(item => item.id);
const pathOf = playlist => `/playlists/${playlist.id}`;

async function create(items, { name = 'Evening', phone = home.owner } = {}) {
  const fields = { name, itemIds: idsOf(items) };
  return (await phone.post('/playlists', fields).expect(201)).body;
}

test('a playlist keeps its order exactly, repeats included', async () => {
  const [film, song] = await home.seed('Film', {
    title: 'Song',
    kind: 'track',
  });
  const playlist = await create([song, film, song]);
  const { itemIds } = await home.read(pathOf(playlist));
  assert.deepEqual(itemIds, [song.id, film.id, song.id]);
});

test('a new order replaces the old one', async () => {
  const [a, b] = await home.seed('A', 'B');
  const playlist = await create([a, b]);
  await home.owner
    .put(pathOf(playlist), { ...playlist, itemIds: [b.id, a.id] })
    .expect(200);
  assert.deepEqual((await home.read(pathOf(playlist))).itemIds, [b.id, a.id]);
});

test('renaming leaves the entries alone', async () => {
  const playlist = await create(await home.seed('A'));
  const { body } = await home.owner.put(pathOf(playlist), { name: 'Late' });
  assert.deepEqual([body.name, body.itemIds], ['Late', playlist.itemIds]);
});

test('a stale phone cannot drop what another phone added', async () => {
  const [a, b] = await home.seed('A', 'B');
  const stale = await create([a]);
  await home.owner.put(pathOf(stale), { itemIds: [a.id, b.id] }).expect(200);
  await home.owner.put(pathOf(stale), stale).expect(409);
  assert.deepEqual((await home.read(pathOf(stale))).itemIds, [a.id, b.id]);
});

test('of two changes to one version, only one is saved', async () => {
  const { id, updatedAt } = await create([]);
  const answers = await Promise.all(
    ['One', 'Two'].map(name =>
      home.owner.put(pathOf({ id }), { name, updatedAt }),
    ),
  );
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
});

test("a change counts as later even if the server's clock was set back", async () => {
  const playlist = await create([]);
  home.server.clock.advance(-60_000);
  const { body } = await home.owner.put(pathOf(playlist), { name: 'Late' });
  assert.ok(body.updatedAt > playlist.updatedAt);
});

test('a deleted playlist is gone', async () => {
  const playlist = await create([]);
  await home.owner.delete(pathOf(playlist)).expect(204);
  await home.owner.get(pathOf(playlist)).expect(404);
});

test("not even the owner reaches another profile's playlist", async () => {
  const playlist = await create([], { phone: home.child });
  await home.owner.get(pathOf(playlist)).expect(404);
  await home.owner.put(pathOf(playlist), { name: 'Mine' }).expect(404);
  await home.owner.delete(pathOf(playlist)).expect(404);
  assert.equal((await home.read('/playlists')).total, 0);
});

test('a child cannot add a film that is over their age limit', async () => {
  const itemIds = idsOf(await home.seed({ title: 'Grim', minAge: 18 }));
  await home.child.post('/playlists', { name: 'No', itemIds }).expect(422);
});

/** A child's playlist of A, Grim and B, after Grim has been rated higher. */
async function playlistWithHiddenEntry() {
  const films = await home.seed(
    ...['A', 'Grim', 'B'].map(title => ({ title, minAge: 0 })),
  );
  const playlist = await create(films, { phone: home.child });
  await home.db.run(sql`update items set min_age = 18 where title = 'Grim'`);
  return { films, path: pathOf(playlist) };
}

test('an entry that becomes hidden is neither listed nor counted', async () => {
  const {
    films: [a, , b],
    path,
  } = await playlistWithHiddenEntry();
  const { itemIds } = await home.read(path, {}, home.child);
  const { items } = await home.read('/playlists', {}, home.child);
  assert.deepEqual([itemIds, items[0].itemCount], [idsOf([a, b]), 2]);
});

test('the list does not admit to holding a hidden entry', async () => {
  const { films } = await playlistWithHiddenEntry();
  const query = { itemId: films[1].id };
  const { items } = await home.read('/playlists', query, home.child);
  assert.equal(items[0].hasItem, false);
});

test('a playlist opens on what follows a long run of hidden entries', async () => {
  const {
    films: [a, grim],
    path,
  } = await playlistWithHiddenEntry();
  const itemIds = [...Array(300).fill(grim.id), a.id];
  await home.db.run(sql`update playlists set item_ids = ${itemIds}`);
  const { covers, firstItems } = await home.read(path, {}, home.child);
  assert.deepEqual([covers, firstItems].map(titlesOf), [['A'], ['A']]);
});

test('a hidden entry outlives a reordering, and returns to its place', async () => {
  const {
    films: [a, grim, b],
    path,
  } = await playlistWithHiddenEntry();
  await home.child.put(path, { itemIds: idsOf([b, a]) }).expect(200);
  await home.db.run(sql`update items set min_age = 0`);
  const { itemIds } = await home.read(path, {}, home.child);
  assert.deepEqual(itemIds, idsOf([b, grim, a]));
});

test('a change of entries is answered with the playlist as it now reads', async () => {
  const { films, path } = await playlistWithHiddenEntry();
  const change = { name: 'Short', itemIds: [films[2].id] };
  const { body } = await home.child.put(path, change).expect(200);
  assert.deepEqual(body, await home.read(path, {}, home.child));
});

test('a playlist can still be reordered after one of its sources is removed', async () => {
  const [[gone], [kept]] = [await home.seed('Gone'), await home.seed('Kept')];
  const playlist = await create([gone, kept]);
  await home.owner.delete(`/sources/${gone.sourceId}`).expect(204);
  const { body } = await home.owner
    .put(pathOf(playlist), { itemIds: [kept.id, gone.id] })
    .expect(200);
  assert.deepEqual(body.unavailable, [{ id: gone.id, title: 'Gone' }]);
});

test('what cannot be played is refused', async () => {
  const [album] = await home.seed({ title: 'Record', kind: 'album' });
  for (const id of [album.id, randomUUID()]) {
    await home.owner
      .post('/playlists', { name: 'No', itemIds: [id] })
      .expect(422);
  }
});

test('a playlist past the limit is refused with that limit', async () => {
  const itemIds = Array(MAX_PLAYLIST_ENTRIES + 1).fill(randomUUID());
  const { body } = await home.owner.post('/playlists', {
    name: 'All',
    itemIds,
  });
  assert.match(body.message, /up to 20,000 items/);
});

test('the list gives each playlist its count and length', async () => {
  const [song] = await home.seed({ title: 'Song', durationSec: 100 });
  await create([song, song]);
  const [listed] = (await home.read('/playlists')).items;
  assert.deepEqual([listed.itemCount, listed.durationSec], [2, 200]);
});

test('the covers come from different series and albums', async () => {
  const { episodes } = await home.seedSeries({ title: 'Show' });
  const { covers } = await create([...episodes, ...(await home.seed('Film'))]);
  assert.deepEqual(titlesOf(covers), ['S1E1', 'Film']);
});

test('the list says which playlists already hold an item', async () => {
  const [film] = await home.seed('Film');
  await create([film], { name: 'With' });
  await create([], { name: 'Without' });
  const { items } = await home.read('/playlists', { itemId: film.id });
  assert.deepEqual(
    items.filter(each => each.hasItem).map(each => each.name),
    ['With'],
  );
});

test('the list comes in pages, the last changed first', async () => {
  const first = await create([], { name: 'First' });
  await create([], { name: 'Second' });
  await home.owner.put(pathOf(first), { itemIds: [] }).expect(200);
  const page = await home.read('/playlists', { limit: 1 });
  const next = await home.read('/playlists', { cursor: page.nextCursor });
  assert.deepEqual(
    [...page.items, ...next.items].map(each => each.name),
    ['First', 'Second'],
  );
});

test('a lookup gives items in the order asked, without hidden ones', async () => {
  const [a, b, grim] = await home.seed(
    { title: 'A', minAge: 0 },
    { title: 'B', minAge: 0 },
    { title: 'Grim', minAge: 18 },
  );
  const itemIds = idsOf([b, grim, a, b]);
  const { body } = await home.child.post('/items/lookup', { itemIds });
  assert.deepEqual(titlesOf(body), ['B', 'A', 'B']);
});
