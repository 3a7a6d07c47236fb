import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { BLOCK_BYTES, KeptBlocks } from '../../src/gateway/keptBlocks';
import { sample } from '../faults/support/seed';

const FILE = randomBytes(20 * BLOCK_BYTES + 7);

const partOfFile = ({ start, end }) => FILE.subarray(start, end + 1);

test("any range gives the file's own bytes, whatever was read before", async () => {
  const span = fc.noBias(
    fc.tuple(fc.nat(FILE.length - 1), fc.nat(6 * BLOCK_BYTES)),
  );
  for (const spans of sample(fc.array(span, { minLength: 6 }), 50)) {
    const kept = new KeptBlocks();
    for (const [start, length] of spans) {
      const range = { start, end: Math.min(start + length, FILE.length - 1) };
      const bytes = await kept.read('film', range, partOfFile);
      assert.ok(bytes.equals(partOfFile(range)), JSON.stringify(range));
    }
  }
});

test('a range within what was read is not fetched again', async t => {
  const kept = new KeptBlocks();
  const fetch = t.mock.fn(partOfFile);

  await kept.read('film', { start: 1000, end: 200_000 }, fetch);
  await kept.read('film', { start: 1234, end: 150_000 }, fetch);

  assert.equal(fetch.mock.callCount(), 1);
});
