import { listMigrations, migrate } from '../../src/core/migrate';
import { withDatabase } from '../backup/support';

/**
 * Takes a test server's database back to the migration `name`, lets `change(db)` leave
 * in it what that version would have, and starts today's server on it.
 */
export async function upgradeFrom(server, name, change) {
  const count = (await listMigrations()).filter(one => one > name).length;
  await server.switchOff();
  await withDatabase(server.settings, async db => {
    await migrate(db, { debug() {} }, { direction: 'down', count });
    await change(db);
  });
  await server.switchOn();
}
