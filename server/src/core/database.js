import os from 'node:os';
import zipObject from 'lodash/zipObject';
import pg from 'pg';
import { rethrowDatabaseError } from './failures';

const { INT8, NUMERIC, TIMESTAMP } = pg.types.builtins;

try {
  // pg falls back on $USER alone, which services and containers often lack.
  pg.defaults.user ??= os.userInfo().username;
} catch {
  // A container's account may have no name. DATABASE_URL then gives the user.
}

const types = new pg.TypeOverrides();
types.setTypeParser(INT8, Number);
types.setTypeParser(NUMERIC, Number);
// A time with no zone stays text, so that the server's zone never shifts it.
types.setTypeParser(TIMESTAMP, text => text.replace(' ', 'T'));

const camelCase = name =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

/** Runs `sql` templates. Rows come back with camelCase keys. */
class Queries {
  constructor(connection) {
    this.connection = connection;
  }

  async many({ text, values }) {
    const query = { text, values, rowMode: 'array' };
    const { fields, rows } = await this.connection
      .query(query)
      .catch(rethrowDatabaseError);
    const keys = fields.map(field => camelCase(field.name));
    return rows.map(cells => zipObject(keys, cells));
  }

  /** The first row, or null. */
  async one(query) {
    const [row = null] = await this.many(query);
    return row;
  }

  /** The values of a query that selects one column. */
  async column(query) {
    const rows = await this.many(query);
    return rows.map(row => Object.values(row)[0]);
  }

  /** The first of those values, such as a count. */
  async value(query) {
    const [value] = await this.column(query);
    return value;
  }

  /** Resolves to the number of rows changed. */
  async run({ text, values }) {
    const { rowCount } = await this.connection
      .query(text, values)
      .catch(rethrowDatabaseError);
    return rowCount;
  }
}

export class Database extends Queries {
  constructor(databaseUrl, log) {
    const pool = new pg.Pool({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 15_000,
      idleTimeoutMillis: 0,
      // Compiling a query takes PostgreSQL longer than running any of ours.
      options: '-c jit=off',
      types,
    });
    super(pool);
    this.pool = pool;

    // Without listeners, a restart of PostgreSQL would end the process.
    pool.on('error', err => log.warn({ err }, 'Lost a database connection'));
    pool.on('connect', client => client.on('error', () => {}));
  }

  /** Runs `work(queries)` in one transaction. */
  async transaction(work) {
    const client = await this.pool.connect().catch(rethrowDatabaseError);
    try {
      await client.query('begin').catch(rethrowDatabaseError);
      const result = await work(new Queries(client));
      await client.query('commit').catch(rethrowDatabaseError);
      client.release();
      return result;
    } catch (error) {
      await client.query('rollback').then(
        () => client.release(),
        broken => client.release(broken),
      );
      throw error;
    }
  }

  close() {
    return this.pool.end();
  }
}
