import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { startSite } from '../../support/site';
import { startTestServer } from '../../support/testServer';
import { described } from './answers';
import { furnish, idsNamed, rowsOfProfile } from './household';
import { documentedRoutes } from './routes';
import { callsAbout, callTo, send } from './walk';

export const READS = ['GET'];
export const WRITES = ['POST', 'PUT', 'PATCH'];
export const EVERYTHING = [...READS, ...WRITES, 'DELETE'];

export let server;
export let routes;
let site;

/** Call at the top of a test file for a furnished `server` and its `routes`. */
export function furnishedServer() {
  before(async () => {
    [server, site] = await Promise.all([
      startTestServer({ fetchTimeoutMs: 300_000, guideWaitMs: 300_000 }),
      startSite(),
    ]);
    await furnish(server, site);
    routes = await documentedRoutes(server);
  });
  after(async () => {
    await server.stop();
    site.stop();
  });
}

export const marked = (...marks) =>
  routes.filter(route => marks.includes(route.access));

export async function assertAllGive(status, phone, calls) {
  const answers = await send(server, phone, calls);
  assert.ok(answers.length > 0);
  assert.deepEqual(
    described(answers.filter(answer => answer.status !== status)),
    [],
  );
}

export const assertRefused = (status, phone, marks) =>
  assertAllGive(
    status,
    phone,
    marked(...marks).map(route => callTo(route)),
  );

/** Asks every profile route about every one of `things`, a method at a time. */
export async function walk(phone, methods, things) {
  const answers = [];
  for (const method of methods) {
    const calls = marked('profile')
      .filter(route => route.method === method)
      .flatMap(route => callsAbout(route, things));
    answers.push(...(await send(server, phone, calls)));
  }
  return answers;
}

/** A profile with no limits yet that has played, marked, listed and downloaded all there is. */
export async function keenViewer(words) {
  const phone = await server.addViewer();
  const things = { ids: await idsNamed(server), words };
  const answers = await walk(phone, WRITES, things);
  const { playlists } = await rowsOfProfile(server, phone);
  const itemIds = playlists.flatMap(playlist => playlist.itemIds);
  const { body: everything } = await phone
    .post('/playlists', { name: words[0], itemIds })
    .expect(201);
  const rows = await rowsOfProfile(server, phone);
  const oneOfEachTable = Object.values(rows).flatMap(
    ([row]) => row?.id ?? row?.preparedId ?? [],
  );
  const ownIds = [everything.id, ...oneOfEachTable];
  return {
    phone,
    answers,
    rows,
    ownIds,
    things: { words, ids: [...things.ids, ...ownIds] },
  };
}

export const setLimits = ({ profile }, limits) =>
  server.owner.patch(`/profiles/${profile.id}`, limits).expect(200);
