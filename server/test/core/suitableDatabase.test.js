import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql, { raw } from 'sql-template-tag';
import { Database } from '../../src/core/database';
import { createLog } from '../../src/core/log';
import { migrate } from '../../src/core/migrate';
import { SetupError } from '../../src/core/setupError';
import { scratchDatabase } from '../support/scratch';

const log = createLog({ logLevel: 'error' });

async function openNew(t, options) {
  const { url, drop } = await scratchDatabase(options);
  const database = new Database(url, log);
  t.after(() => database.close().then(drop));
  return database;
}

const assertRefused = (database, fix) =>
  assert.rejects(
    migrate(database, log),
    error => error instanceof SetupError && fix.test(error.message),
  );

for (const encoding of ['SQL_ASCII', 'WIN1252']) {
  test(`a database in ${encoding} is refused, with the fix`, async t => {
    const options = raw(`encoding '${encoding}' locale 'C'`);
    await assertRefused(await openNew(t, options), /--encoding UTF8/);
  });
}

test("a database that is not its user's own is refused, with the fix", async t => {
  const database = await openNew(t);
  const { isSuperuser } = await database.one(sql`show is_superuser`);
  if (isSuperuser === 'off') {
    return t.skip('Only a superuser can act as another role');
  }
  const url = new URL(database.pool.options.connectionString);
  url.searchParams.set('options', '-c role=pg_monitor');
  const asGuest = new Database(url.href, log);
  await assertRefused(asGuest, /--owner/).finally(() => asGuest.close());
});

test("a newer version's database is refused", async t => {
  const database = await openNew(t);
  await migrate(database, log);
  await database.run(
    sql`insert into migrations (name, run_on) values ('999_later', now())`,
  );
  await assertRefused(database, /newer Porchlight/);
});
