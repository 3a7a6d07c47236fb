import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { listOtherDisks } from '../../src/scanner/child/otherDisks';
import { scratchFolder } from '../support/scratch';

test('of the folders where disks are mounted, only another disk is listed', t => {
  const media = scratchFolder();
  const spare = path.join(media, 'marta', 'Spare');
  fs.mkdirSync(path.join(spare, 'Holidays'), { recursive: true });
  fs.mkdirSync(path.join(media, 'Unplugged'));
  const { statSync } = fs;
  t.mock.method(fs, 'statSync', folder =>
    Object.assign(statSync(folder), folder.startsWith(spare) && { dev: -1 }),
  );
  t.mock.method(fs, 'statfsSync', () => ({ bavail: 1e6, bsize: 4096 }));

  assert.deepEqual(
    listOtherDisks({ folder: scratchFolder(), places: [media] }),
    [{ path: spare, freeBytes: 4096e6 }],
  );
});
