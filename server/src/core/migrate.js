import fs from 'node:fs/promises';
import path from 'node:path';
import { runner } from 'node-pg-migrate';
import sql, { raw } from 'sql-template-tag';
import { projectPath } from './projectPath';
import { SetupError } from './setupError';
import { requireSuitableDatabase } from './suitableDatabase';

const MIGRATIONS_DIR = projectPath('server/migrations');

export const MIGRATIONS_TABLE = 'migrations';
export const NO_SUCH_DATABASE = '3D000';

/** Says why PostgreSQL could not be reached, without repeating its password. */
export function databaseSetupError(error) {
  const cause = error.message || error.code;
  const fix =
    error.code === NO_SUCH_DATABASE
      ? 'Create it with createdb, or change DATABASE_URL.'
      : 'Check that it is running and that DATABASE_URL is right.';
  return new SetupError(`Can't use PostgreSQL (${cause}). ${fix}`);
}

/** The names of the migrations that this version has, oldest first. */
export async function listMigrations() {
  const files = await fs.readdir(MIGRATIONS_DIR);
  return files
    .filter(file => /^\d.*\.sql$/.test(file))
    .map(file => path.parse(file).name)
    .sort();
}

/** Older code would misread a newer version's tables, and might spoil them. */
async function requireKnownMigrations(database) {
  const unknown = await database.one(sql`
    select name from ${raw(MIGRATIONS_TABLE)}
    where name <> all(${await listMigrations()})`);
  if (unknown) {
    throw new SetupError(
      'A newer Porchlight has used that database. Update this one, or restore an earlier backup into an empty database.',
    );
  }
}

/** Applies the next `count` migrations, or with the direction 'down' undoes them. */
export async function migrate(
  database,
  log,
  { direction = 'up', count = Infinity } = {},
) {
  const dbClient = await database.pool.connect().catch(error => {
    throw databaseSetupError(error);
  });
  try {
    await requireSuitableDatabase(database);
    await runner({
      dbClient,
      dir: MIGRATIONS_DIR,
      direction,
      count,
      migrationsTable: MIGRATIONS_TABLE,
      singleTransaction: true,
      log: message => log.debug(message),
    });
    await requireKnownMigrations(database);
  } finally {
    dbClient.release(true);
  }
}
