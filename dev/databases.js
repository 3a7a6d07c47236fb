import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { Database } from '../server/src/core/database';
import {
  databaseSetupError,
  NO_SUCH_DATABASE,
} from '../server/src/core/migrate';

const LOCAL_POSTGRES = 'postgres://127.0.0.1:5432/';

/** The address of a database on the same PostgreSQL as DATABASE_URL. */
export function databaseUrlFor(name) {
  const url = new URL(process.env.DATABASE_URL || LOCAL_POSTGRES);
  url.pathname = `/${name}`;
  return url.href;
}

function runOnce(databaseUrl, query) {
  const db = new Database(databaseUrl, console);
  return db.many(query).finally(() => db.close());
}

const administer = query =>
  runOnce(databaseUrlFor('postgres'), query).catch(error => {
    throw databaseSetupError(error);
  });

const quoted = name => raw(pg.escapeIdentifier(name));

export const createDatabase = (name, options = sql`encoding 'UTF8'`) =>
  administer(
    sql`create database ${quoted(name)} template template0 ${options}`,
  );

export const copyDatabase = (template, name) =>
  administer(sql`create database ${quoted(name)} template ${quoted(template)}`);

export async function listDatabases({ prefix }) {
  const rows = await administer(
    sql`select datname from pg_database where starts_with(datname, ${prefix})`,
  );
  return rows.map(row => row.datname);
}

export const dropDatabase = name =>
  administer(sql`drop database if exists ${quoted(name)} with (force)`);

/** Creates the database at this address, unless it is there already. */
export async function ensureDatabase(databaseUrl) {
  try {
    await runOnce(databaseUrl, sql`select 1`);
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) {
      throw databaseSetupError(error);
    }
    await createDatabase(
      decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
    );
  }
}
