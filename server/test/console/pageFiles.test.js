import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import difference from 'lodash/difference';
import { projectPath } from '../../src/core/projectPath';

const CONTRACT_MODULES = [
  'kinds',
  ...fs
    .readdirSync(projectPath('contract/wording'))
    .map(file => `wording/${path.basename(file, '.js')}`),
];

function importsOf(name) {
  const text = fs.readFileSync(projectPath(`contract/${name}.js`), 'utf8');
  return [...text.matchAll(/ from '(.+)';$/gm)].map(([, imported]) =>
    path.posix.join(name, '..', imported),
  );
}

test("the shared files that the console's page loads import only each other", () => {
  const imported = CONTRACT_MODULES.flatMap(importsOf);
  assert.ok(imported.length > 0);
  assert.deepEqual(difference(imported, CONTRACT_MODULES), []);
});
