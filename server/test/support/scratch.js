import crypto from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {
  createDatabase,
  databaseUrlFor,
  dropDatabase,
} from '../../../dev/databases';

let root;

/** A new empty folder, removed when the process ends. */
export function scratchFolder() {
  if (!root) {
    root = fs.realpathSync(
      fs.mkdtempSync(path.join(os.tmpdir(), 'porchlight-')),
    );
    process.once('exit', () =>
      fs.rmSync(root, { recursive: true, force: true, maxRetries: 3 }),
    );
  }
  return fs.mkdtempSync(root + path.sep);
}

/** A new empty database, on the PostgreSQL of DATABASE_URL or the local one. */
export async function scratchDatabase(options) {
  const name = `porchlight_test_${crypto.randomBytes(6).toString('hex')}`;
  await createDatabase(name, options);
  return { url: databaseUrlFor(name), drop: () => dropDatabase(name) };
}
