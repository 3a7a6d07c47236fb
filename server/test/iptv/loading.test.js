import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import iconv from 'iconv-lite';
import sql from 'sql-template-tag';
import { RefresherService } from '../../src/subscriptions/refresher.service';
import { m3uOf, minute, programme, xmltvOf } from '../live/sources';
import { iptvHousehold } from './iptvHousehold';

const ONE = ['One', '1.ts', 'tvg-id="one.test"'];
const BLANK_LINES = '\n'.repeat(1e6);
const NEWS = xmltvOf(programme('one.test', 'News', -10, 60));
const { home, add, subscribe, listed } = iptvHousehold();
const { get, refresh } = home;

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

test('a gzipped guide loads though neither its address nor its type says so', async () => {
  await subscribe([ONE], gzipSync(NEWS));
  assert.deepEqual(await titlesOn(), [['News']]);
});

test('a plain guide loads from an address that ends in .gz', async () => {
  await subscribe([ONE], NEWS, '/guide.xml.gz');
  assert.deepEqual(await titlesOn(), [['News']]);
});

const guideEndingWith = title =>
  xmltvOf(BLANK_LINES, programme('one.test', title, 0, 60));

for (const [encoding, title] of [
  ['windows-1251', 'Новости'],
  ['ISO-8859-1', 'Météo'],
]) {
  test(`a guide that declares ${encoding} is read in it`, async () => {
    const xml = guideEndingWith(title).replace(
      '?>',
      ` encoding="${encoding}"?>`,
    );
    await subscribe([ONE], iconv.encode(xml, encoding));
    assert.deepEqual(await titlesOn(), [[title]]);
  });
}

test('a long UTF-8 guide keeps accents that come only at its end', async () => {
  await subscribe([ONE], guideEndingWith('Météo &amp; marées'));
  assert.deepEqual(await titlesOn(), [['Météo & marées']]);
});

test('a long UTF-8 playlist keeps accents that come only at its end', async () => {
  await subscribe([
    ['One', `1.ts${BLANK_LINES}`],
    ['Télé', '2.ts'],
  ]);
  assert.deepEqual(namesOf(await listed()), ['One', 'Télé']);
});

test("a programme's description keeps its quotes, backslashes and lines", async () => {
  const title = 'Say "no",\n\\.\n\\N';
  await subscribe([ONE], xmltvOf(programme('one.test', title, 0, 60)));
  const { slots } = await get(`/iptv/channels/${(await listed())[0].id}/guide`);
  assert.equal(slots[0].description, `About ${title}.`);
});

test('the guide that a playlist names is used when the owner gives none', async () => {
  home.site.serve('/named.xml', NEWS);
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

test('a programme whose start is no time is left out', async () => {
  const undated = programme('one.test', 'A', 0, 9).replace(
    /start="\d+/,
    'start="soon',
  );
  await subscribe([ONE], xmltvOf(undated, programme('one.test', 'B', 9, 60)));
  assert.deepEqual(await titlesOn(), [['B']]);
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
  await home.server.db.run(sql`delete from iptv_guides`);
  await home.server.restart();
  await home.server.app.get(RefresherService).refreshDue();
  assert.deepEqual(await titlesOn(), [['News']]);
});

const CHANGED = xmltvOf(programme('one.test', 'Changed', -10, 60));

const storedProgrammes = () =>
  home.server.db.many(sql`select title from iptv_programmes`);

test('a new guide leaves no programmes of the one before', async () => {
  const subscription = await subscribe([ONE], NEWS);
  home.site.serve('/guide', CHANGED);
  await refresh(subscription);
  assert.deepEqual(await storedProgrammes(), [{ title: 'Changed' }]);
});

test('a playlist that is removed leaves no programmes', async () => {
  const { id } = await subscribe([ONE], NEWS);
  await home.owner.delete(`/subscriptions/${id}`).expect(204);
  assert.deepEqual(await storedProgrammes(), []);
});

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
    home.site.serve(path, body);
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
