import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DiskPoolService } from '../../src/scanner/diskPool.service';
import { scratchFolder } from '../support/scratch';

test('a borrower never gets the answer that the one before it left waiting', async t => {
  const pool = new DiskPoolService({ timeoutMs: 60_000 });
  t.after(() => pool.onApplicationShutdown());
  const folder = scratchFolder();
  const failDuringTask = child => {
    child.call('listDrives').catch(() => {});
    throw new Error('The database is away');
  };
  await assert.rejects(pool.lend({ borrower: 'films' }, failDuringTask));

  const answer = await pool.run({ borrower: 'music' }, 'resolveFolder', {
    folder,
  });

  assert.equal(answer, folder);
});
