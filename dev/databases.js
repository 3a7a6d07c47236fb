import pg from 'pg';
import sql, { raw } from 'sql-template-tag';
import { Database } from '../server/src/core/database';
import { databaseSetupError } from '../server/src/core/migrate';

const LOCAL_POSTGRES = 'postgres://127.0.0.1:5432/';

/** The address of a database on the same PostgreSQL as DATABASE_URL. */
export function databaseUrlFor(name) {
  const url = new URL(process.env.DATABASE_URL || LOCAL_POSTGRES);
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(work) {
  const db = new Database(databaseUrlFor('postgres'), console);
  try {
    await work(db);
  } catch (error) {
    throw databaseSetupError(error);
  } finally {
    await db.close();
  }
}

const quoted = name => raw(pg.escapeIdentifier(name));

/** Creates the database, unless it is there already. */
export const createDatabase = name =>
  administer(async db => {
    if (
      !(await db.one(sql`select 1 from pg_database where datname = ${name}`))
    ) {
      await db.run(
        sql`create database ${quoted(name)} template template0 encoding 'UTF8'`,
      );
    }
  });

export const dropDatabase = name =>
  administer(db =>
    db.run(sql`drop database if exists ${quoted(name)} with (force)`),
  );
