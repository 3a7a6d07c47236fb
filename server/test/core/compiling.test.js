import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { beforeEach, test } from 'node:test';
import { projectPath } from '../../src/core/projectPath';
import { scratchFolder } from '../support/scratch';

const SERVERS_FILES = [
  'contract',
  'package-lock.json',
  'relay',
  'server/build',
  'server/compiler',
  'server/package.json',
  'server/restore.js',
  'server/src',
];
const LIBRARIES = ['node_modules', 'server/node_modules'];

let copy;
const inCopy = name => path.join(copy, name);

beforeEach(() => {
  copy = scratchFolder();
  for (const name of SERVERS_FILES) {
    fs.cpSync(projectPath(name), inCopy(name), { recursive: true });
  }
  for (const name of LIBRARIES) {
    fs.symlinkSync(projectPath(name), inCopy(name), 'junction');
  }
});

/** Without a backup to restore, the command only says how it is used. */
const whatRestoreSays = () =>
  spawnSync(process.execPath, [inCopy('server/restore.js')]).stderr.toString();

function replaceInSource(text, replacement) {
  const file = inCopy('server/src/backup/runRestore.js');
  const source = fs.readFileSync(file, 'utf8');
  fs.writeFileSync(file, source.replace(text, replacement));
}

test('a compiled project runs from a copy without writing to it', () => {
  const writtenAt = () => fs.statSync(inCopy('server/build')).mtimeMs;
  const copiedAt = writtenAt();
  assert.match(whatRestoreSays(), /^Name one backup/);
  assert.equal(writtenAt(), copiedAt);
});

test('a changed source is compiled before it runs', () => {
  replaceInSource('Name one backup', 'Name a single backup');
  assert.match(whatRestoreSays(), /^Name a single backup/);
});

test('a change to a file that only passes on an export is compiled too', () => {
  const write = (name, text) =>
    fs.writeFileSync(inCopy(`server/src/backup/${name}`), text);
  write('sayings.js', "export const one = () => 'One', two = () => 'Two';");
  write('saying.js', "export { one as say } from './sayings';");
  replaceInSource(/^/, "import { say } from './saying'; console.error(say());");
  assert.match(whatRestoreSays(), /^One/);

  write('saying.js', "export { two as say } from './sayings';");
  assert.match(whatRestoreSays(), /^Two/);
});

test('where compiling fails, the old build does not run and the cure is named', () => {
  replaceInSource('./restoreBackup', './nothing');
  const said = whatRestoreSays();
  assert.match(said, /Can't compile the server. Run "npm ci"/);
  assert.doesNotMatch(said, /Name one backup/);
});
