import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { LockRepository } from './lock.repository';
import { databaseSetupError } from './migrate';
import { SetupError } from './setupError';

const RECONNECT_MS = 500;

const inUse = () =>
  new SetupError(
    'That database is in use by another Porchlight. Stop that one, or set DATABASE_URL to another database.',
  );

/**
 * Keeps every other Porchlight off the database, and resolves to an `unlock` function.
 * PostgreSQL drops the lock when its connection ends, so a killed server leaves none.
 * After a lost connection the lock is taken again, and `onLost(error)` is called if
 * another server has taken it meanwhile.
 */
export async function lockDatabase(databaseUrl, onLost) {
  const lock = new LockRepository(databaseUrl);
  const unlocking = new AbortController();
  const { signal } = unlocking;

  async function takeAgain() {
    for (;;) {
      await sleep(RECONNECT_MS, null, { signal });
      try {
        return await lock.take();
      } catch {
        // PostgreSQL is still away.
      }
    }
  }

  async function keep() {
    do {
      await once(lock.events, 'dropped', { signal });
    } while (await takeAgain());
    onLost(inUse());
  }

  const isTaken = await lock.take().catch(error => {
    throw databaseSetupError(error);
  });
  if (!isTaken) {
    throw inUse();
  }
  const keeping = Promise.allSettled([keep()]);

  return async function unlock() {
    unlocking.abort();
    await keeping;
    await lock.release();
  };
}
