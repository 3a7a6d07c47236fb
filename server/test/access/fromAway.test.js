import assert from 'node:assert/strict';
import os from 'node:os';
import { after, before, beforeEach, describe, test } from 'node:test';
import difference from 'lodash/difference';
import { addSmallPreview } from '../imports/support/smallPreview';
import { goAway, startLocalRelay } from '../support/relay';
import { startSite } from '../support/site';
import { described } from './support/answers';
import {
  furnishedServer,
  marked,
  routes,
  server,
} from './support/furnishedServer';
import { namesOf } from './support/routes';
import { callsAbout, callTo, send } from './support/walk';
import { HOME_ROUTES } from './writtenRoutes';

// A new route is walked as soon as one of its fields has such a name.
const NAMES_A_PLACE = /(path|dir|url|endpoint|host|address|opml|webdav|s3)$/i;

let relay;
let remoteUrl;
let neighbour;

furnishedServer();

const placesIn = ({ query, body }) =>
  [
    ...query.map(({ name }) => name),
    ...Object.keys(body?.properties ?? {}),
  ].filter(name => NAMES_A_PLACE.test(name));

/** A well-formed call in which every field that names a place names `place`. */
function callNaming(route, place) {
  const fields = Object.fromEntries(placesIn(route).map(name => [name, place]));
  const call = callTo(route, { filters: fields });
  const body =
    call.body && JSON.stringify({ ...JSON.parse(call.body), ...fields });
  return { ...call, body };
}

async function routesThatShowAPath(ask) {
  const { body: sources } = await server.owner.get('/sources');
  const { body: films } = await server.owner.get('/library?kind=movie');
  const { body: imports } = await server.owner.get('/imports');
  const ids = [films.items[0], ...sources, ...imports].map(({ id }) => id);
  const calls = marked('owner')
    .filter(({ method, path }) => method === 'GET' || path.endsWith('/scan'))
    .flatMap(route => callsAbout(route, { ids, words: ['Anything'] }));
  const folder = JSON.stringify(os.tmpdir()).slice(1, -1);
  return described(
    (await ask(calls)).filter(({ text }) => text.includes(folder)),
  );
}

const WAYS_IN = {
  'through the relay': calls =>
    send({ url: remoteUrl.slice(0, -1) }, server.owner, calls),
  'through a proxy': calls =>
    send(
      server,
      { headers: { ...server.owner.headers, 'X-Forwarded-For': '10.0.0.2' } },
      calls,
    ),
};

describe("the owner's phone", () => {
  before(async () => {
    [relay, neighbour] = await Promise.all([startLocalRelay(), startSite()]);
    ({ remoteUrl } = await goAway(server, relay.url));
    const { body: sources } = await server.owner.get('/sources');
    await server.owner.delete(`/sources/${sources[0].id}`).expect(204);
    await addSmallPreview(server.owner);
    const url = neighbour.serve('/search', '{ "results": [] }');
    await server.owner.put('/podcasts/directory', { url }).expect(200);
  });
  beforeEach(() => neighbour.requests.splice(0));
  after(() => Promise.all([relay.stop(), neighbour.stop()]));

  test('still needs to be at home for each route that is written down', () => {
    const needingHome = routes.filter(route => route.needsHome);
    assert.deepEqual(difference(HOME_ROUTES, namesOf(needingHome)), []);
  });

  test("is shown the computer's paths at home", async () => {
    const showing = await routesThatShowAPath(calls =>
      send(server, server.owner, calls),
    );
    assert.ok(showing.includes('GET /sources gave 200'));
    assert.ok(showing.includes('GET /removed-sources gave 200'));
    assert.ok(showing.includes('GET /imports/{id} gave 200'));
    assert.ok(showing.includes('GET /imports/{id}/unmatched gave 200'));
  });

  for (const [way, ask] of Object.entries(WAYS_IN)) {
    test(`${way} gets 403 from every route where it names a place at home`, async () => {
      const calls = routes
        .filter(route => route.needsHome || placesIn(route).length > 0)
        .map(route => callNaming(route, neighbour.url));
      const answers = await ask(calls);
      assert.ok(answers.length > HOME_ROUTES.length);
      assert.deepEqual(
        described(answers.filter(({ text }) => !text.includes('"notAtHome"'))),
        [],
      );
      assert.ok(answers.every(({ status }) => status === 403));
      assert.deepEqual(neighbour.requests, []);
    });

    test(`${way} is shown none of the computer's paths`, async () => {
      assert.deepEqual(await routesThatShowAPath(ask), []);
    });
  }
});
