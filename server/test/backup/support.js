import fs from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { TablesRepository } from '../../src/backup/tables.repository';
import { writeBackup } from '../../src/backup/writeBackup';
import { Database } from '../../src/core/database';
import { projectPath } from '../../src/core/projectPath';
import { scratchDatabase, scratchFolder } from '../support/scratch';
import { waitFor } from '../support/waitFor';

export const RESTORE = projectPath('server/restore.js');

export const consoleOf = server => server.desk;

export const statusOf = async server =>
  (await consoleOf(server).get('/backups').expect(200)).body;

/** Presses "Back up now", and gives the new file's path. */
export async function backUp(server) {
  const { body } = await consoleOf(server).post('/backups').expect(201);
  return path.join((await statusOf(server)).folder, body.name);
}

/** Backs up a database from before imports, which has no table of their pictures. */
export async function backUpOlderVersion(test, { db, config }, target) {
  const { mock } = test.mock.method(
    TablesRepository.prototype,
    'picturesInUse',
    () => [],
  );
  await writeBackup(
    { repository: new TablesRepository(db), config },
    { target, madeAt: new Date() },
  );
  mock.restore();
}

export const askToRestore = (server, file) =>
  server.desk.post(`/backups/${path.basename(file)}/restore`);

/** Presses "Restore", and waits until the server is back. */
export async function restore(server, file) {
  await askToRestore(server, file).expect(202);
  await waitFor(() =>
    statusOf(server).then(
      ({ isRestoring }) => !isRestoring,
      () => false,
    ),
  );
}

export async function confirmPhone({ desk }) {
  const [phone] = (await desk.get('/devices')).body;
  await desk.post(`/devices/${phone.id}/confirmation`).expect(204);
}

/** Starts a test server again on an empty database, with its data folder as it was. */
export async function loseDatabase(server) {
  await server.stop();
  server.database = await scratchDatabase();
  server.settings.databaseUrl = server.database.url;
  await server.switchOn();
}

/** The settings of a computer with an empty database and no data folder yet. */
export async function newComputer(test) {
  const database = await scratchDatabase();
  test.after(database.drop);
  return {
    databaseUrl: database.url,
    dataDir: path.join(scratchFolder(), 'data'),
    logLevel: 'error',
  };
}

export function withDatabase({ databaseUrl }, work) {
  const db = new Database(databaseUrl, console);
  return work(db).finally(() => db.close());
}

export const environmentOf = ({ databaseUrl, dataDir }) => ({
  DATABASE_URL: databaseUrl,
  PORCHLIGHT_DATA_DIR: dataDir,
});

export const rowsOf = (computer, query) =>
  withDatabase(computer, db => db.many(query));

export const profilesOf = computer =>
  rowsOf(computer, sql`select name from profiles order by name`);

/** Every row of every table, by the table's name. */
export async function everyRow(db) {
  const tables = await db.many(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const rows = {};
  for (const { name } of tables) {
    rows[name] = await db.many(
      sql`select t::text as row from ${raw(
        pg.escapeIdentifier(name),
      )} t order by 1`,
    );
  }
  return rows;
}

/** A copy of a file, with its bytes put through `change`. */
export async function changedCopy(file, change) {
  const copy = path.join(scratchFolder(), path.basename(file));
  await fs.writeFile(copy, change(await fs.readFile(file)));
  return copy;
}
