import assert from 'node:assert/strict';
import dns from 'node:dns';
import fs from 'node:fs';
import { isIP } from 'node:net';
import { mock } from 'node:test';
import sortBy from 'lodash/sortBy';
import sql from 'sql-template-tag';
import { databaseUrlFor } from '../../../../dev/databases';
import { furnish } from '../../access/support/household';
import { send } from '../../access/support/walk';
import { addSmallCatalogue } from '../../imports/support/smallCatalogue';
import { addSmallPreview } from '../../imports/support/smallPreview';
import { episode, rss } from '../../subscriptions/support/rss';
import { addSource } from '../../support/library';
import { makeClip } from '../../support/media';
import { scratchFolder } from '../../support/scratch';
import { startTestServer } from '../../support/testServer';
import { callWith, damagedCalls } from './damagedCalls';

const SPARE = 'Spare';

const LAST_ROUTES = [
  // These bring back what the DELETE routes have removed.
  'POST /removed-sources/{id}/restore',
  'POST /removed-subscriptions/{id}/restore',
  // Each of these takes away something that the calls before it need.
  'PATCH /server',
  'DELETE /session',
  'DELETE /pair',
];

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

async function addRemovedThings({ owner }, site) {
  const folder = scratchFolder();
  await makeClip(`${folder}/Removed.mp4`, { durationSec: 1 });
  const source = await addSource(owner, 'movies', folder);
  await owner.delete(`/sources/${source.id}`).expect(204);
  const sourceUrl = site.serve('/removed', rss(episode(2)));
  const { body } = await owner
    .post('/subscriptions', { type: 'podcast', sourceUrl })
    .expect(201);
  await owner.delete(`/subscriptions/${body.id}`).expect(204);
}

/** A server that has something of every sort and a `sparePhone`, and can reach only `site`. */
export async function startServerToTry(site) {
  refuseNameLookups();
  const server = await startTestServer({ ytDlpCommand: ['no-such-program'] });
  await furnish(server, site);
  await addRemovedThings(server, site);
  await addSmallPreview(server.owner);
  await addSmallCatalogue(server.owner);
  await server.owner.post('/playlists', { name: SPARE }).expect(201);
  const { body: profile } = await server.owner
    .post('/profiles', { name: SPARE })
    .expect(201);
  server.sparePhone = await server.openProfile(
    await server.pairPhone(SPARE),
    profile,
  );
  await server.owner.post('/pairing-codes', { isForAway: true }).expect(201);
  return server;
}

/** One of each sort of thing. The newest items are those that are really on disk. */
export async function realIds({ db }) {
  const rows = await db.many(sql`
    (select distinct on (kind) id from items order by kind, added_at desc)
    union all (select id from channels limit 1)
    union all (select distinct on (removed_at) id from sources order by removed_at, created_at)
    union all (select distinct on (removed_at) id from subscriptions order by removed_at, created_at)
    union all select id from imports
    union all select id from playlists
    union all select id from playlist_files
    union all select id from profiles where not is_owner
    union all select id from pairing_codes where is_for_away
    union all select id from devices where name = ${SPARE}`);
  return rows.map(row => row.id);
}

/** Each route gets a folder of its own, since two sources can't share one. */
function newFolder() {
  const folder = scratchFolder();
  fs.mkdirSync(`${folder}/xfeed`);
  return folder;
}

/** Asks a route about each real thing, and damages the call that got furthest. */
async function tryRoute(route, { url, headers, ids, tickets, ...rest }) {
  const ask = calls => send({ url }, { headers }, calls);
  const stuff = { ...rest, folder: newFolder() };
  const known = route.access === 'ticket' ? tickets : ids;
  const takesId =
    route.path.includes('{') ||
    route.body?.required?.some(name => /Ids?$/.test(name));
  const sound = await ask(
    known
      .slice(0, takesId ? Infinity : 1)
      .map(id => callWith(route, { id, ...stuff })),
  );
  const [{ id }] = sortBy(sound, 'status');
  return [...sound, ...(await ask(damagedCalls(route, { id, ...stuff })))];
}

/**
 * The answers to sound and damaged calls of every route. `target` has the `url`
 * and `headers` to call with, real `ids`, `tickets` and `steps` for the paths,
 * and the `siteUrl` that every address is kept on. `changesFor(route)` may give
 * one route other values.
 */
export async function tryRoutes(routes, target, changesFor) {
  const inOrder = sortBy(routes, [
    ({ name }) => LAST_ROUTES.indexOf(name),
    ({ method }) => method === 'DELETE',
    ({ method }) => method !== 'GET',
    ({ path }) => -path.length,
  ]);
  const answers = [];
  for (const route of inOrder) {
    answers.push(
      ...(await tryRoute(route, { ...target, ...changesFor?.(route) })),
    );
  }
  return answers;
}

const isClear = ({ status, text }) =>
  status < 400 ||
  (status !== 500 && /^\{"statusCode":\d+,"message":"/.test(text));

/** The answers that are neither a success nor a refusal with a message. */
export const unclearAmong = answers =>
  answers
    .filter(answer => !isClear(answer))
    .map(({ status, route, address, body = '' }) =>
      `${status} ${route.method} ${address} ${body}`.slice(0, 200),
    );

// These two come from a route's own rules, once it has found what was named.
const wasJudged = ({ status }) => status < 400 || [409, 422].includes(status);

/** The names of the routes where every call ended at the first checks. */
export const unreachedAmong = (routes, answers) =>
  routes
    .filter(
      route => !answers.some(one => one.route === route && wasJudged(one)),
    )
    .map(route => route.name)
    .sort();
