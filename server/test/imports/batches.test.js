import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import range from 'lodash/range';
import { shareOut } from '../../src/imports/details/shareOut';
import { inBatches } from '../../src/imports/inBatches';

const inPairs = (work, signal = new AbortController().signal) =>
  inBatches(
    range(10),
    { run: { signal, report() {} }, step: 'details', size: 2, atOnce: 2 },
    work,
  );

test('batches that run at once bring each row once', async () => {
  const brought = [];
  await inPairs(batch => brought.push(...batch));

  assert.deepEqual(brought, range(10));
});

test('after a failure the batch that is under way ends, and no other starts', async () => {
  const brought = [];
  const failing = inPairs(async (batch, doneCount) => {
    if (doneCount === 0) {
      throw new Error('The disk is full');
    }
    await letOthersRun();
    brought.push(...batch);
  });

  await assert.rejects(failing, /The disk is full/);
  assert.deepEqual(brought, [2, 3]);
});

test('a run that is stopped starts no more batches', async () => {
  const stopping = new AbortController();
  const brought = [];
  const stopped = inPairs(batch => {
    stopping.abort();
    brought.push(...batch);
  }, stopping.signal);

  await assert.rejects(stopped, { name: 'AbortError' });
  assert.deepEqual(brought, range(4));
});

test('a series is never written at the same time as its episodes by another share', () => {
  const items = [
    { id: 'pilot', parentId: 'series' },
    { id: 'film', parentId: null },
    { id: 'series', parentId: null },
    { id: 'sequel', parentId: null },
    { id: 'finale', parentId: 'series' },
  ];

  assert.deepEqual(shareOut(items, 2), [
    ['pilot', 'series', 'finale'],
    ['film', 'sequel'],
  ]);
});
