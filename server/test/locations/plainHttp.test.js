import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { LocationsService } from '../../src/locations/locations.service';
import { LoginsService } from '../../src/locations/logins.service';
import { SourcesRepository } from '../../src/sources/sources.repository';
import {
  PUBLIC_HOST,
  resolveNames,
  startPublicSite,
  WITH_PUBLIC_SITE,
} from '../support/internet';
import { startSite } from '../support/site';
import { startTestServer } from '../support/testServer';

const LOGIN = { username: 'me', password: 'hunter2' };
const USE_HTTPS = /outside the home.*https:/;
const EMPTY_FOLDER = `<?xml version="1.0"?>
<multistatus xmlns="DAV:"><response><href>/dav/</href><propstat>
  <prop><resourcetype><collection/></resourcetype></prop>
  <status>HTTP/1.1 200 OK</status>
</propstat></response></multistatus>`;

let server;
let nas;

const serveFolder = site =>
  site.serve('/dav', (_, response) => response.status(207).send(EMPTY_FOLDER));
const redirectTo = url => (_, response) => response.redirect(307, url);
const connect = webdav =>
  server.owner.post('/sources/connection-test', { webdav });

describe('over plain HTTP', WITH_PUBLIC_SITE, () => {
  before(async () => {
    [server, nas] = await Promise.all([startTestServer(), startSite()]);
    await server.owner.patch('/server', { edition: 'studio' }).expect(200);
  });
  after(() => Promise.all([server.stop(), nas.stop()]));

  test('a WebDAV login goes to a host at home', async () => {
    await connect({ url: serveFolder(nas), ...LOGIN }).expect(200);
    assert.match(nas.requests.at(-1).headers.authorization, /^Basic /);
  });

  test('a WebDAV login does not go to the internet', async t => {
    const site = await startPublicSite(t);
    await connect({ url: serveFolder(site), ...LOGIN }).expect(422, USE_HTTPS);
    assert.deepEqual(site.requests, []);
  });

  test('a name that looks like one at home is judged by its address', async t => {
    const site = await startPublicSite(t);
    resolveNames(t, { 'nas.lan': PUBLIC_HOST });
    const url = serveFolder(site).replace(PUBLIC_HOST, 'nas.lan');
    await connect({ url, ...LOGIN }).expect(422, USE_HTTPS);
  });

  test('a redirect does not take the login out of the home', async t => {
    const site = await startPublicSite(t);
    resolveNames(t, { 'nas.test': '127.0.0.1', 'far.nas.test': PUBLIC_HOST });
    const farUrl = serveFolder(site).replace(PUBLIC_HOST, 'far.nas.test');
    const url = nas
      .serve('/dav', redirectTo(farUrl))
      .replace('127.0.0.1', 'nas.test');
    await connect({ url, ...LOGIN }).expect(422, USE_HTTPS);
    assert.deepEqual(site.requests, []);
  });

  test('a redirect that leaves the login behind is followed', async t => {
    const site = await startPublicSite(t);
    const url = nas.serve('/dav', redirectTo(serveFolder(site)));
    await connect({ url, ...LOGIN }).expect(200);
    assert.equal(site.requests[0].headers.authorization, undefined);
  });

  test('a public folder that needs no login can be used', async t => {
    await connect({ url: serveFolder(await startPublicSite(t)) }).expect(200);
  });

  test('a stored source sends no login to the internet either', async t => {
    const site = await startPublicSite(t);
    const { id } = await server.app.get(SourcesRepository).add({
      type: 'movies',
      name: 'Far',
      needsStudio: true,
      location: {
        kind: 'webdav',
        url: serveFolder(site),
        sealedLogin: server.app.get(LoginsService).seal(LOGIN),
      },
    });
    const location = await server.app.get(LocationsService).of(id);
    await assert.rejects(location.stat('Far Shore.mp4'), USE_HTTPS);
    assert.deepEqual(site.requests, []);
  });
});
