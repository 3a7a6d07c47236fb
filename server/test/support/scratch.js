import crypto from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  copyDatabase,
  createDatabase,
  databaseUrlFor,
  dropDatabase,
} from '../../../dev/databases';

// testRun.js sets these. Benchmarks and tools run without them.
const { TEST_RUN_FOLDER, TEST_RUN_TEMPLATE } = process.env;

let root;

/** A new empty folder, removed when the process ends. */
export function scratchFolder() {
  if (!root) {
    root = fs.realpathSync(
      fs.mkdtempSync(path.join(TEST_RUN_FOLDER ?? os.tmpdir(), 'porchlight-')),
    );
    process.once('exit', () =>
      fs.rmSync(root, { recursive: true, force: true, maxRetries: 3 }),
    );
  }
  return fs.mkdtempSync(root + path.sep);
}

async function newDatabase(create) {
  const prefix = TEST_RUN_TEMPLATE ?? 'porchlight_test';
  const name = `${prefix}_${crypto.randomBytes(6).toString('hex')}`;
  await create(name);
  return {
    url: databaseUrlFor(name),
    // PostgreSQL first writes every other database to disk, which can take
    // seconds. The process waits for that before it ends, so a test need not.
    drop() {
      dropDatabase(name).catch(() => {
        // A later test has cut PostgreSQL off. The end of the run drops what is left.
      });
    },
  };
}

/** A new empty database, on the PostgreSQL of DATABASE_URL or the local one. */
export const scratchDatabase = options =>
  newDatabase(name => createDatabase(name, options));

/** A new database that no server has used. In a test run, it has its tables already. */
export const databaseForServer = () =>
  TEST_RUN_TEMPLATE
    ? newDatabase(name => copyDatabase(TEST_RUN_TEMPLATE, name))
    : scratchDatabase();
