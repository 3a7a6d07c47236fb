import assert from 'node:assert/strict';
import { test } from 'node:test';
import { m3uOf } from '../live/sources';
import { iptvHousehold } from './iptvHousehold';

const { home, subscribe, listed } = iptvHousehold();
const { get, refresh } = home;

const namesOf = channels => channels.map(channel => channel.name);

const GROUPED = [
  ['Zed', '1.ts', 'group-title="News"'],
  ['Kids', '2.ts', 'group-title="Children"'],
  ['Abe', '3.ts', 'group-title="News"'],
];

test("channels are listed in the playlist's order, page by page", async () => {
  await subscribe(GROUPED);
  const { items, nextCursor } = await get('/iptv/channels?limit=2');
  const rest = await listed(`?cursor=${nextCursor}`);
  assert.deepEqual(namesOf([...items, ...rest]), ['Zed', 'Kids', 'Abe']);
});

test('channels can be sorted by name', async () => {
  await subscribe(GROUPED);
  assert.deepEqual(namesOf(await listed('?sort=name')), ['Abe', 'Kids', 'Zed']);
});

test('channels can be sorted by number, subchannels too', async () => {
  await subscribe([
    ['A', '1.ts', 'tvg-chno="12"'],
    ['B', '2.ts', 'tvg-chno="5.10"'],
    ['C', '3.ts', 'tvg-chno="5.2"'],
  ]);
  const numbers = (await listed('?sort=number')).map(({ number }) => number);
  assert.deepEqual(numbers, ['5.2', '5.10', '12']);
});

test('channel up and down follow the chosen order', async () => {
  await subscribe(GROUPED);
  const [{ id }] = await listed();
  const { up, down } = await get(`/iptv/channels/${id}/airing?sort=name`);
  assert.deepEqual(namesOf([up, down]), ['Abe', 'Kids']);
});

test('groups are listed with their numbers of channels', async () => {
  await subscribe(GROUPED);
  assert.deepEqual((await get('/iptv/groups')).groups, [
    { name: 'News', count: 2 },
    { name: 'Children', count: 1 },
  ]);
});

test('a group lists only its own channels', async () => {
  await subscribe(GROUPED);
  assert.deepEqual(namesOf(await listed('?group=News')), ['Zed', 'Abe']);
});

test('channel up and down go round, inside the chosen group', async () => {
  await subscribe(GROUPED);
  const [{ id }] = await listed();
  const { up, down } = await get(`/iptv/channels/${id}/airing`);
  assert.deepEqual(namesOf([up, down]), ['Kids', 'Abe']);
  assert.equal(
    (await get(`/iptv/channels/${id}/airing?group=News`)).up.name,
    'Abe',
  );
});

test("a child's profile sees no channel, group or guide", async () => {
  await subscribe(GROUPED);
  const [{ id }] = await listed();
  const child = await home.server.addViewer({ ageLimit: 7 });
  await child.get('/iptv/groups').expect(200, { groups: [], total: 0 });
  await child.get(`/iptv/channels/${id}/guide`).expect(404);
  await child.post(`/playback/${id}`).expect(404);
});

test('channels keep their ids through new addresses, names and order', async () => {
  const subscription = await subscribe([
    ['One HD', 'a.ts?token=1', 'tvg-id="one"'],
    ['One SD', 'b.ts?token=1', 'tvg-id="one"'],
    ['Two', 'c.ts'],
    ['Three', 'd.ts?token=1', 'tvg-id="three"'],
  ]);
  const idsOf = async () => (await listed()).map(channel => channel.id);
  const earlier = await idsOf();
  home.site.serve(
    '/list',
    m3uOf([
      ['Three Plus', 'd.ts?token=2', 'tvg-id="three"'],
      ['Deux', 'c.ts'],
      ['One SD', 'b.ts?token=2', 'tvg-id="one"'],
      ['One HD', 'a.ts?token=2', 'tvg-id="one"'],
    ]),
  );
  await refresh(subscription);
  assert.deepEqual(await idsOf(), earlier.reverse());
});

test('a favorite that leaves the playlist is a favorite when it returns', async () => {
  const subscription = await subscribe(GROUPED);
  await home.owner.put(`/favorites/${(await listed())[0].id}`);
  home.site.serve('/list', m3uOf(GROUPED.slice(1)));
  await refresh(subscription);
  assert.deepEqual(await listed('?favorites=true'), []);
  home.site.serve('/list', m3uOf(GROUPED));
  await refresh(subscription);
  assert.deepEqual(namesOf(await listed('?favorites=true')), ['Zed']);
});
