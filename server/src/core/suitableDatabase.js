import sql from 'sql-template-tag';
import { SetupError } from './setupError';

const NEEDS = [
  {
    check: sql`current_setting('server_encoding') = 'UTF8'`,
    otherwise:
      'That database is not in UTF-8, so it cannot hold every title. Make one with: createdb --template template0 --encoding UTF8 --locale C',
  },
  {
    check: sql`has_database_privilege(current_database(), 'create')
      and has_schema_privilege('public', 'create')`,
    otherwise:
      "DATABASE_URL's user may not create tables in that database. Make one with: createdb --owner <that user>",
  },
  {
    check: sql`exists (select from pg_collation where collname = 'und-x-icu')`,
    otherwise:
      'That PostgreSQL was built without ICU, which sorts titles. Install a build that has it.',
  },
  {
    check: sql`exists (select from pg_available_extensions where name = 'unaccent')`,
    otherwise:
      "That PostgreSQL lacks its unaccent extension. Install your system's postgresql-contrib package.",
  },
];

/** Fails, with the fix, on the first thing that the migrations would miss. */
export async function requireSuitableDatabase(database) {
  for (const { check, otherwise } of NEEDS) {
    const { isMet } = await database.one(sql`select ${check} as is_met`);
    if (!isMet) {
      throw new SetupError(otherwise);
    }
  }
}
