import assert from 'node:assert/strict';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { brotliCompressSync, deflateSync, gzipSync } from 'node:zlib';
import { FetcherService } from '../../src/fetching/fetcher.service';
import { openText } from '../../src/fetching/openText';
import { targetOf } from '../../src/fetching/targets';
import { startSite, typedAtHome } from '../support/site';

const XML = '<tv></tv>';
let site;

before(async () => {
  site = await startSite();
});
after(() => site.stop());

async function read(bytes, encoding) {
  const sourceUrl = site.serve('/file', (request, response) =>
    response.set('Content-Encoding', encoding).end(bytes),
  );
  const { body } = await openText(
    new FetcherService({ fetchTimeoutMs: 10_000 }),
    targetOf(typedAtHome({ sourceUrl })),
    {
      maxBytes: 1e6,
    },
  );
  return text(body);
}

for (const [how, bytes, encoding] of [
  ['gzipped, though nothing says so', gzipSync(XML), 'identity'],
  ['plain, though its header says gzip', XML, 'gzip'],
  ['gzipped, and then again on its way', gzipSync(gzipSync(XML)), 'gzip'],
  ['sent with Brotli', brotliCompressSync(XML), 'br'],
  ['sent deflated', deflateSync(XML), 'deflate'],
]) {
  test(`a feed or guide is read when it is ${how}`, async () => {
    assert.equal(await read(bytes, encoding), XML);
  });
}

test('a small file that unpacks to more than the limit is refused', async () => {
  await assert.rejects(
    read(gzipSync(' '.repeat(2e6)), 'gzip'),
    /limit of 1 MB/,
  );
});
