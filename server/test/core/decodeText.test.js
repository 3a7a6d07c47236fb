import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { decodeText } from '../../src/core/decodeText';

const LINE = 'Nech na zápraží rozsvíceno.\r\n';

for (const encoding of ['utf-8', 'utf-16le', 'utf-16be']) {
  test(`${encoding} loses its byte order mark`, () => {
    const bytes = iconv.encode(LINE, encoding, { addBOM: true });
    assert.equal(decodeText(bytes), LINE);
  });

  test(`${encoding} needs no byte order mark`, () => {
    assert.equal(decodeText(iconv.encode(LINE, encoding)), LINE);
  });
}

test('text that is padded with zero bytes is still read', () => {
  const padded = 'Noon.mp3'.padEnd(512, '\0');
  assert.equal(decodeText(Buffer.from(padded)), padded);
});
