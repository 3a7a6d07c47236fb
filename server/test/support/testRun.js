import crypto from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import {
  createDatabase,
  databaseUrlFor,
  dropDatabase,
  listDatabases,
} from '../../../dev/databases';
import { Database } from '../../src/core/database';
import { createLog } from '../../src/core/log';
import { migrate } from '../../src/core/migrate';

async function createTemplate(name) {
  await createDatabase(name);
  const log = createLog({ logLevel: 'error' });
  const database = new Database(databaseUrlFor(name), log);
  try {
    await migrate(database, log);
    await runMigrations({ pgPool: database.pool });
  } finally {
    await database.close();
  }
}

/**
 * Runs `work` with what the test files of one run share: a migrated database to
 * copy, and a folder for media. They find both through the environment. The
 * names are this run's own, so several runs can use one PostgreSQL.
 */
export async function withTestRun(work) {
  const name = `porchlight_test_${crypto.randomBytes(4).toString('hex')}`;
  const folder = path.join(os.tmpdir(), name);
  process.env.TEST_RUN_TEMPLATE = name;
  process.env.TEST_RUN_FOLDER = folder;

  await fs.mkdir(folder);
  try {
    await createTemplate(name);
    return await work();
  } finally {
    await fs.rm(folder, { recursive: true, force: true, maxRetries: 3 });
    // A test file that was cut short has left its own databases too.
    const databases = await listDatabases({ prefix: name });
    await Promise.all(databases.map(dropDatabase));
  }
}
