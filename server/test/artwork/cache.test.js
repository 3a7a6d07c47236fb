import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { ArtworkCacheService } from '../../src/artwork/artworkCache.service';
import { Config } from '../../src/core/config';
import { scratchFolder } from '../support/scratch';

// Long enough for a file's time to differ from the one before.
const TICK_MS = 25;

test('a full cache drops the picture that was used longest ago', async () => {
  const roomForTwoInEachShard = 256 * 2500;
  const config = new Config({
    dataDir: scratchFolder(),
    artworkCacheBytes: roomForTwoInEachShard,
  });
  const cache = new ArtworkCacheService(config, console);
  const put = revision => cache.put(revision, 240, Buffer.alloc(1000));
  const has = async revision => (await cache.get(revision, 240)) !== null;

  for (const use of [
    () => put('aa01'),
    () => put('aa02'),
    () => has('aa01'),
    () => put('aa03'),
  ]) {
    await use();
    await sleep(TICK_MS);
  }
  assert.deepEqual(await Promise.all(['aa01', 'aa02', 'aa03'].map(has)), [
    true,
    false,
    true,
  ]);
});
