import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { BLOCK_BYTES, KeptBlocks } from '../../src/gateway/keptBlocks';
import { sample } from '../faults/support/seed';

const FILE = randomBytes(20 * BLOCK_BYTES + 7);

const read = (start, length) => FILE.subarray(start, start + length);

test("any range gives the file's own bytes, whatever was read before", async () => {
  const span = fc.noBias(
    fc.tuple(fc.nat(FILE.length - 1), fc.nat(6 * BLOCK_BYTES)),
  );
  for (const spans of sample(fc.array(span, { minLength: 6 }), 50)) {
    const kept = new KeptBlocks();
    for (const [start, more] of spans) {
      const length = Math.min(1 + more, FILE.length - start);
      const bytes = await kept.read({ key: 'film', read }, start, length);
      assert.ok(bytes.equals(read(start, length)), `${length} at ${start}`);
    }
  }
});

test('a range within what was read is not fetched again', async t => {
  const kept = new KeptBlocks();
  const file = { key: 'film', read: t.mock.fn(read) };

  await kept.read(file, 1000, 200_000);
  await kept.read(file, 1234, 150_000);

  assert.equal(file.read.mock.callCount(), 1);
});
