import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';
import { madeOnce } from '../../server/test/support/madeOnce';

const writeNote = folder => fs.writeFile(path.join(folder, 'note'), '');

test('two who ask for one recipe at once share the work', async t => {
  const fill = t.mock.fn(writeNote);
  await Promise.all([madeOnce(t.name, fill), madeOnce(t.name, fill)]);
  assert.equal(fill.mock.callCount(), 1);
});

test('a recipe that failed is tried afresh by the next to ask', async t => {
  await assert.rejects(madeOnce(t.name, () => assert.fail('Disk trouble')));
  const folder = await madeOnce(t.name, writeNote);
  assert.deepEqual(await fs.readdir(folder), ['note']);
});
