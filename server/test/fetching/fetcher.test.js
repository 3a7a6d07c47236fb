import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { afterEach, beforeEach, test } from 'node:test';
import { gzipSync } from 'node:zlib';
import { projectPath } from '../../src/core/projectPath';
import { FetcherService } from '../../src/fetching/fetcher.service';
import { targetOf } from '../../src/fetching/targets';
import { startSite, typedAtHome } from '../support/site';

const fetcher = new FetcherService({ fetchTimeoutMs: 120_000 });
const AT_HOME = /another device on the home network/;
let site;
let neighbour;

beforeEach(async () => {
  [site, neighbour] = await Promise.all([startSite(), startSite()]);
});
afterEach(() => [site, neighbour].forEach(each => each.stop()));

const read = (sourceUrl, limits) =>
  fetcher.read(targetOf(typedAtHome({ sourceUrl })), limits);
const redirectTo =
  (url, status = 302) =>
  (request, response) =>
    response.redirect(status, url);

test('a typed address may be at home', async () => {
  assert.equal(String((await read(site.serve('/a', 'hello'))).bytes), 'hello');
});

test('a redirect may not lead to another port at home', async () => {
  await assert.rejects(
    read(site.serve('/a', redirectTo(neighbour.url))),
    AT_HOME,
  );
  assert.deepEqual(neighbour.requests, []);
});

test('a name that turns out to be at home is refused', async () => {
  const byName = neighbour.url.replace('127.0.0.1', 'localhost');
  await assert.rejects(read(site.serve('/a', redirectTo(byName))), AT_HOME);
  assert.deepEqual(neighbour.requests, []);
});

test('a redirect may not lead to a file', async () => {
  await assert.rejects(
    read(site.serve('/a', redirectTo(`file://${projectPath('package.json')}`))),
    /start with http/,
  );
});

test('a circle of redirects ends', async () => {
  await assert.rejects(
    read(site.serve('/a', redirectTo('/a'))),
    /keeps redirecting/,
  );
});

test('only permanent redirects count as a move', async () => {
  site.serve('/c', 'hello');
  site.serve('/b', redirectTo('/c', 302));
  const { movedTo } = await read(site.serve('/a', redirectTo('/b', 301)));
  assert.equal(movedTo, `${site.url}/b`);
});

test("a password goes to its own site's other addresses", async () => {
  const sourceUrl = site.url.replace('//', '//me:p%40ss@');
  await fetcher.read(
    targetOf(typedAtHome({ sourceUrl }), site.serve('/a', 'hello')),
  );
  assert.equal(
    site.requests[0].headers.authorization,
    `Basic ${btoa('me:p@ss')}`,
  );
});

test('a login does not follow a redirect to another site', async () => {
  const sourceUrl = site
    .serve('/a', redirectTo(neighbour.serve('/b', 'hello')))
    .replace('//', '//me:pw@');
  await fetcher.read(
    targetOf(typedAtHome({ sourceUrl, guideUrl: neighbour.url }), sourceUrl, {
      Cookie: 'key=1',
    }),
  );
  const { authorization, cookie } = neighbour.requests[0].headers;
  assert.deepEqual([authorization, cookie], [undefined, undefined]);
});

test('the limit of size counts what a compressed answer unpacks to', async () => {
  const url = site.serve('/a', (request, response) =>
    response.set('Content-Encoding', 'gzip').end(gzipSync(Buffer.alloc(3e6))),
  );
  await assert.rejects(read(url, { maxBytes: 2e6 }), /limit of 2 MB/);
});

test("an old Shoutcast station's answer is understood", async () => {
  const url = site.serve('/a', ({ socket }) =>
    socket.end('ICY 200 OK\r\nicy-name:Harbour FM\r\n\r\nsound'),
  );
  const { headers, bytes } = await read(url);
  assert.deepEqual(
    [headers['icy-name'], String(bytes)],
    ['Harbour FM', 'sound'],
  );
});

test('a host that never answers is given up on', async () => {
  const sourceUrl = site.serve('/a', () => {});
  await assert.rejects(
    new FetcherService({ fetchTimeoutMs: 50 }).read(
      targetOf(typedAtHome({ sourceUrl })),
    ),
    /took too long/,
  );
});

test('a host that trickles is given up on', async () => {
  const url = site.serve('/a', (request, response) => {
    const timer = setInterval(() => response.write('.'), 10);
    response.on('close', () => clearInterval(timer));
  });
  await assert.rejects(read(url, { timeoutMs: 300 }), /took too long/);
});

test('an answer that breaks off is a failure, and not a short answer', async () => {
  let sending;
  const sourceUrl = site.serve('/a', (request, response) => {
    sending = response.set('Content-Length', 100);
    response.write('half');
  });
  const { body } = await fetcher.open(targetOf(typedAtHome({ sourceUrl })));
  sending.destroy();
  await assert.rejects(buffer(body), /broke off/);
});

test('a dead address is named without its password', async () => {
  site.stop();
  const { host } = new URL(site.url);
  await assert.rejects(read(`http://me:pw@${host}/a?key=pw`), {
    message: `${host} refused the connection. Check the address and its port.`,
  });
});
