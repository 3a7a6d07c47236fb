import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import pg from 'pg';
import sql from 'sql-template-tag';

const WAIT_TIMED_OUT = '55P03';

/** The lock that says which Porchlight a database belongs to, on a connection of its own. */
export class LockRepository {
  /** Emits 'dropped' when the connection that held the lock has ended. */
  events = new EventEmitter();
  #holderName = `porchlight ${randomUUID()}`;
  #client;

  constructor(databaseUrl) {
    this.databaseUrl = databaseUrl;
  }

  /** False if another holds it. Rejects if PostgreSQL cannot be asked. */
  async take() {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      connectionTimeoutMillis: 15_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('error', () => {});
    try {
      await client.connect();
      await this.#lockWith(client);
    } catch (error) {
      await client.end();
      if (error.code === WAIT_TIMED_OUT) {
        return false;
      }
      throw error;
    }
    this.#client = client.once('end', () => this.events.emit('dropped'));
    return true;
  }

  release() {
    return this.#client.end();
  }

  async #lockWith(client) {
    // The short wait covers a holder that has only just ended. The keepalives
    // end the connection of one whose computer has lost its power.
    await client.query(sql`
      set lock_timeout = '2s';
      set tcp_keepalives_idle = 10;
      set tcp_keepalives_interval = 2`);
    // PostgreSQL may not have noticed yet that this holder's last connection broke.
    await client.query(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = ${this.#holderName}`);
    await client.query(sql`
      select set_config('application_name', ${this.#holderName}, false),
        pg_advisory_lock(hashtext('porchlight'), hashtext('server'))`);
  }
}
