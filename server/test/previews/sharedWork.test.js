import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as soon } from 'node:timers/promises';
import { SharedWork } from '../../src/derived/sharedWork';

const work = signal => soon('made', { signal });

test('what a viewer waits for is made once, and goes on when enriching gives way', async context => {
  const shared = new SharedWork();
  const counted = context.mock.fn(work);
  const enriching = new AbortController();
  shared.join('film', counted, enriching.signal).catch(() => {});
  const viewing = shared.join('film', counted);

  enriching.abort();

  assert.equal(await viewing, 'made');
  assert.equal(counted.mock.callCount(), 1);
});

test('work that nobody waits for stops, and starts afresh for the next viewer', async () => {
  const shared = new SharedWork();
  const enriching = new AbortController();
  const abandoned = shared.join('film', work, enriching.signal);

  enriching.abort();
  const viewing = shared.join('film', work);

  await assert.rejects(abandoned, { name: 'AbortError' });
  assert.equal(await viewing, 'made');
});

test('enriching that gives way is not kept waiting for what a viewer still wants', async () => {
  const shared = new SharedWork();
  const enriching = new AbortController();
  const left = shared.join('film', work, enriching.signal);
  shared.join('film', work);

  enriching.abort();

  await assert.rejects(left, { name: 'AbortError' });
});
