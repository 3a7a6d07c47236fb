import fs from 'node:fs/promises';
import path from 'node:path';
import sql, { raw } from 'sql-template-tag';

/**
 * The tables in which some row holds `text`. The job queue's count too, and so do
 * the sample values that PostgreSQL keeps for planning queries.
 */
export async function tablesHolding(db, text) {
  const tables = await db.many(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')
    union all select 'pg_stats'`);
  const found = [];
  for (const { name } of tables) {
    if (
      await db.one(
        sql`select 1 from ${raw(name)} t where strpos(t::text, ${text}) > 0`,
      )
    ) {
      found.push(name);
    }
  }
  return found;
}

export async function filesHolding(folder, text) {
  const found = [];
  for (const name of await fs.readdir(folder, { recursive: true })) {
    const file = path.join(folder, name);
    if (
      (await fs.stat(file)).isFile() &&
      (await fs.readFile(file)).includes(text)
    ) {
      found.push(name);
    }
  }
  return found;
}
