import assert from 'node:assert/strict';
import { test } from 'node:test';
import range from 'lodash/range';
import { hashPin, pinMatches } from '../../src/profiles/pins';

test('checking PINs gives its memory back', async () => {
  const pinHash = await hashPin('4821');
  const bytesBefore = process.memoryUsage.rss();
  await Promise.all(range(4).map(() => pinMatches('4821', pinHash)));
  assert.ok(process.memoryUsage.rss() - bytesBefore < 24e6);
});
