import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import sql from 'sql-template-tag';
import { Refresher } from '../../src/subscriptions/refresher';
import { m3uOf, minute, programme, xmltvOf } from '../live/sources';
import { startSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const PATIENT_MS = 300_000;
const ONE = ['One', '1.ts', 'tvg-id="one.test"'];
const NEWS = xmltvOf(programme('one.test', 'News', -10, 60));
let server;
let site;

before(async () => {
  [server, site] = await Promise.all([
    startTestServer({ guideWaitMs: PATIENT_MS }),
    startSite(),
  ]);
});
afterEach(() => server.db.run(sql`delete from subscriptions`));
after(async () => {
  await server.stop();
  site.stop();
});

const add = (playlist, guide, guidePath = '/guide') =>
  server.owner.post('/subscriptions', {
    type: 'iptv',
    sourceUrl: site.serve('/list', playlist),
    guideUrl: guide && site.serve(guidePath, guide),
  });
const subscribe = async (channels, ...guide) =>
  (await add(m3uOf(channels), ...guide).expect(201)).body;
const refresh = async ({ id }) =>
  (await server.owner.post(`/subscriptions/${id}/refresh`).expect(200)).body;
const get = async path => (await server.owner.get(path).expect(200)).body;
const listed = async (query = '') =>
  (await get(`/iptv/channels${query}`)).items;
const namesOf = channels => channels.map(channel => channel.name);
const titlesOn = async () =>
  (await listed()).map(({ slots }) => slots.map(slot => slot.title));
const timesOn = async () =>
  (await get('/iptv/guide')).items[0].slots.map(({ start, end }) => [
    start,
    end,
  ]);
const named = (id, name) =>
  `<channel id="${id}"><display-name>${name}</display-name></channel>`;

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

test('each group lists its own channels', async () => {
  await subscribe(GROUPED);
  assert.deepEqual((await get('/iptv/groups')).groups, [
    { name: 'News', count: 2 },
    { name: 'Children', count: 1 },
  ]);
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
  const child = await server.addViewer({ ageLimit: 7 });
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
  site.serve(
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
  await server.owner.put(`/favorites/${(await listed())[0].id}`);
  site.serve('/list', m3uOf(GROUPED.slice(1)));
  await refresh(subscription);
  assert.deepEqual(await listed('?favorites=true'), []);
  site.serve('/list', m3uOf(GROUPED));
  await refresh(subscription);
  assert.deepEqual(namesOf(await listed('?favorites=true')), ['Zed']);
});

test('a gzipped guide loads though neither its address nor its type says so', async () => {
  await subscribe([ONE], gzipSync(NEWS));
  assert.deepEqual(await titlesOn(), [['News']]);
});

test('a plain guide loads from an address that ends in .gz', async () => {
  await subscribe([ONE], NEWS, '/guide.xml.gz');
  assert.deepEqual(await titlesOn(), [['News']]);
});

test('a guide is read in the encoding that it declares', async () => {
  const xml = xmltvOf(
    ' '.repeat(200_000),
    programme('one.test', 'Новости &amp; погода', 0, 60),
  );
  await subscribe(
    [ONE],
    iconv.encode(xml.replace('?>', ' encoding="windows-1251"?>'), 'cp1251'),
  );
  assert.deepEqual(await titlesOn(), [['Новости & погода']]);
});

test('the guide that a playlist names is used when the owner gives none', async () => {
  site.serve('/named.xml', NEWS);
  await add(
    m3uOf([ONE]).replace('#EXTM3U', '#EXTM3U url-tvg="named.xml"'),
  ).expect(201);
  assert.deepEqual(await titlesOn(), [['News']]);
});

test('channels are matched to the guide by id, and then by name', async () => {
  await subscribe(
    [
      ['Two', '1.ts', 'tvg-id="ONE.test"'],
      ['Two', '2.ts', 'tvg-id="unknown"'],
      ['UK: Two FHD', '3.ts'],
      ['Two +1', '4.ts'],
    ],
    xmltvOf(
      named('2', 'TWO'),
      programme('one.test', 'By id', 0, 60),
      programme('2', 'By name', 0, 60),
    ),
  );
  assert.deepEqual(await titlesOn(), [['By id'], ['By name'], ['By name'], []]);
});

test('Now and Next leave out what has ended', async () => {
  const guide = xmltvOf(
    programme('one.test', 'Next', 60, 90),
    programme('one.test', 'Over', -60, -10),
    programme('one.test', 'Now', -10, 60),
  );
  await subscribe([ONE], guide);
  assert.deepEqual(await titlesOn(), [['Now', 'Next']]);
});

test('a programme with no stop time runs until the next, or for an hour', async () => {
  await subscribe(
    [ONE],
    xmltvOf(programme('one.test', 'B', 100), programme('one.test', 'A', -90)),
  );
  assert.deepEqual(await timesOn(), [
    [minute(-90), minute(100)],
    [minute(100), minute(160)],
  ]);
});

test('programmes that overlap or come twice never cover each other', async () => {
  const first = programme('one.test', 'A', 0, 70);
  await subscribe(
    [ONE],
    xmltvOf(first, first, programme('one.test', 'B', 60, 90)),
  );
  assert.deepEqual(await timesOn(), [
    [minute(0), minute(60)],
    [minute(60), minute(90)],
  ]);
});

test('a channel with tvg-shift shows its programmes that much later', async () => {
  await subscribe(
    [['One +1', '1.ts', 'tvg-id="one.test" tvg-shift="1"']],
    NEWS,
  );
  assert.deepEqual(await timesOn(), [[minute(50), minute(120)]]);
});

test('a guide that was lost in a power cut is fetched again after the restart', async () => {
  await subscribe([ONE], NEWS);
  await server.db.run(sql`delete from iptv_guides`);
  await server.restart();
  await server.app.get(Refresher).refreshDue();
  assert.deepEqual(await titlesOn(), [['News']]);
});

const CHANGED = xmltvOf(programme('one.test', 'Changed', -10, 60));

for (const [what, path, body] of [
  ['a guide that is cut short', '/guide', CHANGED.replace('</tv>', '')],
  [
    'a gzipped guide that is cut short',
    '/guide',
    gzipSync(CHANGED).subarray(0, -20),
  ],
  ['an empty guide', '/guide', xmltvOf()],
  ['an empty playlist', '/list', '#EXTM3U'],
]) {
  test(`a refresh that gets ${what} says so and keeps what was there`, async () => {
    const subscription = await subscribe([ONE], NEWS);
    site.serve(path, body);
    assert.match(
      (await refresh(subscription)).error,
      /cut short|no current|empty/,
    );
    assert.deepEqual(await titlesOn(), [['News']]);
  });
}

for (const [what, playlist, guide, cause] of [
  ['a web page', '<html>Sign in</html>', undefined, /web page/],
  ['a guide in place of the playlist', NEWS, undefined, /guide's address/],
  [
    'one HLS stream',
    '#EXTM3U\n#EXT-X-TARGETDURATION:4',
    undefined,
    /one stream/,
  ],
  [
    'an endless stream',
    (_, response) => response.write(Buffer.alloc(50_000, 1)),
    undefined,
    /gives a stream/,
  ],
  [
    'a web page as the guide',
    m3uOf([ONE]),
    '<html>Sign in</html>',
    /not an XMLTV guide/,
  ],
]) {
  test(`${what} is refused with its cause`, async () => {
    assert.match((await add(playlist, guide).expect(422)).body.message, cause);
  });
}
