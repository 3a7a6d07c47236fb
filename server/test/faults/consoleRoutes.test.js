import assert from 'node:assert/strict';
import { after, before, mock, test } from 'node:test';
import { SwaggerModule } from '@nestjs/swagger';
import difference from 'lodash/difference';
import uniq from 'lodash/uniq';
import { revisionOf } from '../../src/channels/logos/logos.service';
import { createConsole } from '../../src/console/createConsole';
import { Restarter } from '../../src/core/restarter';
import { FOR_ALL } from '../access/support/household';
import { namesOf, routesIn, servedRouteNames } from '../access/support/routes';
import { send } from '../access/support/walk';
import { findItem } from '../support/library';
import { startSite } from '../support/site';
import { damagedCalls } from './support/damagedCalls';
import {
  realIds,
  startServerToTry,
  tryRoutes,
  unclearAmong,
  unreachedAmong,
} from './support/tryRoutes';

const PAGE_FOLDERS = ['', '/app', '/fonts', '/lit-html', '/lucide', '/styles'];

const LOGO_ROUTE = 'GET /channels/{id}/logo/{revision}';

let server, site, twin, documented, routes, answers;

/** What the blanks in the console's paths stand for. */
async function realThings(desk) {
  const { id } = await findItem(server.owner, 'movie', `${FOR_ALL} film`);
  const { body: film } = await desk.get(`/items/${id}`).expect(200);
  const { body: backup } = await desk.post('/backups').expect(201);
  const revision = film.pictures.primary.url.split('/').at(-1);
  return {
    ids: [id, ...(await realIds(server))],
    steps: { role: 'primary', name: backup.name, revision },
  };
}

async function realLogo() {
  const { body } = await server.owner.get('/channels').expect(200);
  const { id, logo } = body.items.find(channel => channel.logo);
  return { ids: [id], steps: { revision: revisionOf(logo) } };
}

before(async () => {
  site = await startSite();
  server = await startServerToTry(site);
  // A restore would stop the server under the calls that follow it.
  mock.method(Restarter.prototype, 'restartAround', () => {});
  // The console publishes no description, so one is made of a twin that never listens.
  twin = await createConsole(server.app);
  documented = routesIn(
    SwaggerModule.createDocument(twin, {}, { ignoreGlobalPrefix: true }),
  );
  routes = documented.filter(({ access = 'owner' }) => access === 'owner');
  const target = {
    url: `${server.consoleUrl}/api`,
    headers: server.desk.headers,
    siteUrl: site.url,
    ...(await realThings(server.desk)),
  };
  const logo = await realLogo();
  answers = await tryRoutes(routes, target, ({ name }) =>
    name === LOGO_ROUTE ? logo : {},
  );
});
after(async () => {
  await server.stop();
  site.stop();
});

test('the list leaves out no route that the console answers', () => {
  const served = servedRouteNames(twin)
    .filter(name => name.includes(' /api/'))
    .map(name => name.replace('/api', ''));
  assert.ok(served.length > 0);
  assert.deepEqual(difference(served, namesOf(documented)), []);
});

test("the calls get into every one of the console's routes", t => {
  t.diagnostic(`${answers.length} calls to ${routes.length} routes`);
  assert.deepEqual(unreachedAmong(routes, answers), []);
});

test('the console answers a damaged path, query or body clearly', () => {
  assert.deepEqual(unclearAmong(answers), []);
});

test("a damaged name among the page's files is not found", async () => {
  const calls = PAGE_FOLDERS.flatMap(folder =>
    damagedCalls({ method: 'GET', path: `${folder}/{name}`, query: [] }, {}),
  );
  const refusals = await send({ url: server.consoleUrl }, {}, calls);
  assert.deepEqual(uniq(refusals.map(({ status }) => status)), [404]);
});
