import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate } from 'node:timers/promises';
import v8 from 'node:v8';
import vm from 'node:vm';
import { Walk } from '../../src/scanner/child/walk';

async function collectGarbage() {
  // A WeakRef holds its target until the turn that made it has ended.
  await setImmediate();
  v8.setFlagsFromString('--expose-gc');
  vm.runInNewContext('gc()');
}

test('a walk lets go of the listings of the folders that it has left', async () => {
  const listed = [];
  function list(folder) {
    const files = [{ name: 'IMG.jpg', size: 1, modifiedMs: 1 }];
    listed.push(new WeakRef(files[0]));
    return { files, folders: folder ? [] : ['2019', '2020'], unreadable: [] };
  }
  const walk = new Walk({ list }, { type: 'photos', onProgress() {} });

  await walk.nextPage();
  await collectGarbage();

  assert.equal(listed.filter(file => file.deref()).length, 0);
  assert.ok((await walk.nextPage()).isLast);
});
