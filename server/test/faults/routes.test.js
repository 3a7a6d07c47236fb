import assert from 'node:assert/strict';
import dns from 'node:dns';
import { isIP } from 'node:net';
import { after, before, mock, test } from 'node:test';
import sortBy from 'lodash/sortBy';
import sql from 'sql-template-tag';
import { databaseUrlFor } from '../../../dev/databases';
import { ticketsIn } from '../access/support/answers';
import { FOR_ALL, furnish } from '../access/support/household';
import { documentedRoutes } from '../access/support/routes';
import { send } from '../access/support/walk';
import { findItem } from '../support/library';
import { scratchFolder } from '../support/scratch';
import { startSite } from '../support/site';
import { startTestServer } from '../support/testServer';
import { callWith, damagedCalls } from './support/damagedCalls';

// Each of these takes away something that the calls before it need.
const LAST_ROUTES = [
  'PATCH /server',
  'POST /profiles/{id}/session',
  'DELETE /session',
  'DELETE /pair',
];
const RANGES = [
  ...['bytes=', 'bytes=-0', 'bytes=9-1', 'bytes=a-b', 'lines=1-2', '=', '-'],
  ...[`bytes=${'9'.repeat(30)}-`, `bytes=-${'9'.repeat(30)}`],
  `bytes=${'0-0,2-2,'.repeat(500)}`,
];

let server, site, routes, ids, tickets, places;

/** One of each sort of thing. The newest items are those that are really on disk. */
async function realIds() {
  const rows = await server.db.many(sql`
    (select distinct on (kind) id from items order by kind, added_at desc)
    union all (select id from channels limit 1)
    union all (select id from sources limit 1)
    union all (select id from subscriptions limit 1)
    union all select id from playlists
    union all select id from playlist_files
    union all select id from profiles where not is_owner`);
  return rows.map(row => row.id);
}

async function realTickets() {
  const device = {
    containers: ['mp4'],
    video: [{ codec: 'h264' }],
    audio: ['aac'],
  };
  const { owner } = server;
  const { id: filmId } = await findItem(owner, 'movie', `${FOR_ALL} film`);
  const answers = [
    await owner.get(`/items/${filmId}`),
    await owner.post(`/playback/${filmId}`, { quality: 'original', device }),
    await owner.post(`/playback/${filmId}`, {
      device: { ...device, containers: [] },
    }),
    await owner.post(`/downloads/${filmId}`, { quality: 'original' }),
  ];
  return answers.flatMap(ticketsIn).map(found => found.ticket);
}

/** Should a new field hold an address, its damaged text still goes nowhere. */
function refuseNameLookups() {
  const { lookup } = dns;
  const databaseHost = new URL(databaseUrlFor('')).hostname;
  mock.method(dns, 'lookup', (host, ...rest) =>
    isIP(host) || host === databaseHost
      ? lookup(host, ...rest)
      : assert.fail(`Looked up ${host}`),
  );
  mock.method(dns.promises, 'lookup', host => assert.fail(`Looked up ${host}`));
}

before(async () => {
  refuseNameLookups();
  site = await startSite();
  server = await startTestServer({ ytDlpCommand: ['no-such-program'] });
  await furnish(server, site);
  await server.owner.post('/playlists', { name: 'Mix' }).expect(201);
  await server.owner.post('/profiles', { name: 'Guest' }).expect(201);
  routes = await documentedRoutes(server);
  ids = await realIds();
  tickets = await realTickets();
  places = { siteUrl: site.url, folder: scratchFolder() };
});

after(async () => {
  await server.stop();
  site.stop();
});

/** Asks a route about each real thing, and damages the call that got furthest. */
async function tryRoute(route) {
  const known = route.access === 'ticket' ? tickets : ids;
  const takesId =
    route.path.includes('{') ||
    route.body?.required?.some(name => name.startsWith('itemId'));
  const calls = known
    .slice(0, takesId ? Infinity : 1)
    .map(id => callWith(route, { id, ...places }));
  const sound = await send(server, server.owner, calls);
  const [{ id }] = sortBy(sound, 'status');
  const damaged = damagedCalls(route, { id, ...places });
  return [...sound, ...(await send(server, server.owner, damaged))];
}

const isClear = ({ status, text }) =>
  status < 400 ||
  (status !== 500 && /^\{"statusCode":\d+,"message":"/.test(text));

const unclearAmong = answers =>
  answers
    .filter(answer => !isClear(answer))
    .map(({ status, route, address, body = '' }) =>
      `${status} ${route.method} ${address} ${body}`.slice(0, 200),
    );

async function unclearAnswersOf(someRoutes) {
  const unclear = [];
  for (const route of someRoutes) {
    unclear.push(...unclearAmong(await tryRoute(route)));
  }
  return unclear;
}

test('a damaged range gets the file or a clear refusal', async () => {
  const calls = routes
    .filter(route => route.path.endsWith('.{extension}'))
    .flatMap(route => tickets.map(id => callWith(route, { id })));
  for (const Range of RANGES) {
    const answers = await send(server, { headers: { Range } }, calls);
    assert.ok(answers.some(({ status }) => [200, 206, 416].includes(status)));
    assert.deepEqual(unclearAmong(answers), [], Range);
  }
});

test('every read answers a damaged path, query or cursor clearly', async () => {
  const reads = routes.filter(route => route.method === 'GET');
  assert.deepEqual(await unclearAnswersOf(reads), []);
});

test('every write answers a damaged body clearly', async () => {
  const writes = sortBy(
    routes.filter(route => route.method !== 'GET'),
    [
      route => LAST_ROUTES.indexOf(route.name),
      route => route.method === 'DELETE',
    ],
  );
  assert.deepEqual(await unclearAnswersOf(writes), []);
});
