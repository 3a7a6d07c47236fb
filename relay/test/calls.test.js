import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { startTestRelay } from '../../server/test/support/relay';
import { waitFor } from '../../server/test/support/waitFor';
import { MAX_CALLS_PER_HOME } from '../forward';
import { connectHome, saying, startDownload } from './standInHome';

const homeThat = async (t, api) =>
  connectHome(await startTestRelay(t), { api });

/** A home whose /film never ends, and which counts what it has sent of it. */
async function homeWithEndlessFilm(t) {
  const film = { sentBytes: 0 };
  function* reel() {
    const chunk = Buffer.alloc(64 * 1024);
    for (;;) {
      film.sentBytes += chunk.length;
      yield chunk;
    }
  }
  const home = await homeThat(t, (stream, headers) => {
    stream.respond();
    if (headers[':path'] === '/film') {
      film.stream = Readable.from(reel()).pipe(stream);
    } else {
      stream.end('Hello');
    }
  });
  return { home, film, download: await startDownload(`${home.url}film`) };
}

test('a large upload comes back unchanged', async t => {
  const home = await homeThat(t, async stream =>
    saying(await buffer(stream))(stream),
  );
  const body = randomBytes(3_000_000);
  const response = await fetch(home.url, { method: 'PUT', body });
  assert.ok(body.equals(await buffer(response.body)));
});

test('a phone that stops reading holds back its own download and nothing else', async t => {
  const { home, film } = await homeWithEndlessFilm(t);
  await waitFor(async () => {
    const before = film.sentBytes;
    for (let count = 0; count < 20; count++) {
      assert.equal(await (await fetch(home.url)).text(), 'Hello');
    }
    return film.sentBytes === before;
  });
  // Nearly all of it waits in the system's socket buffers.
  assert.ok(film.sentBytes < 50_000_000, `${film.sentBytes} bytes were sent`);
});

test('a phone that hangs up stops the download at its home', async t => {
  const { film, download } = await homeWithEndlessFilm(t);
  download.destroy();
  assert.ok(await waitFor(() => film.stream.destroyed));
});

test('an answer that its home breaks off does not look whole', async t => {
  const { film, download } = await homeWithEndlessFilm(t);
  film.stream.destroy(new Error('The disk was unplugged'));
  await assert.rejects(once(download.resume(), 'end'), { code: 'ECONNRESET' });
});

test("a home's answer cannot run as a page or set anything on the relay's origin", async t => {
  const page = saying('<script>alert(1)</script>', {
    'content-type': 'text/html',
    'content-disposition': 'inline',
    'content-security-policy': 'default-src *',
    'service-worker-allowed': '/',
    'set-cookie': 'home=den',
  });
  const { headers } = await fetch((await homeThat(t, page)).url);
  assert.match(headers.get('content-security-policy'), /^sandbox;/);
  assert.equal(headers.get('content-disposition'), 'attachment');
  assert.equal(headers.get('x-content-type-options'), 'nosniff');
  assert.equal(headers.get('service-worker-allowed'), null);
  assert.equal(headers.get('set-cookie'), null);
});

test('a home can redirect only within itself', async t => {
  const home = await homeThat(t, (stream, { target }) =>
    saying('', { ':status': 302, location: target })(stream),
  );
  async function redirectTo(target) {
    const options = { headers: { target }, redirect: 'manual' };
    const { headers } = await fetch(`${home.url}stream/1`, options);
    return headers.get('location');
  }
  assert.equal(await redirectTo('../media/1.mp4'), '../media/1.mp4');
  for (const target of [
    '../../home/x',
    '/x',
    '//elsewhere.example/',
    'http://relay/home/',
  ]) {
    assert.equal(await redirectTo(target), null, target);
  }
});

test('a home at its limit of calls is refused one more, and other homes are not', async t => {
  const relay = await startTestRelay(t);
  const busy = await connectHome(relay, {
    api: stream => stream.write('Wait'),
  });
  const quiet = await connectHome(relay);
  await Promise.all(
    Array.from({ length: MAX_CALLS_PER_HOME }, () => startDownload(busy.url)),
  );
  assert.equal((await fetch(busy.url)).status, 429);
  assert.equal((await fetch(quiet.url)).status, 200);
});
