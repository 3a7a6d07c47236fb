import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import pg from 'pg';
import { from as copyFrom, to as copyTo } from 'pg-copy-streams';
import sql, { raw } from 'sql-template-tag';
import { Repository } from '../core/repository';
import { MIGRATIONS_TABLE } from '../core/migrate';
import { picturesInUse } from '../imports/details/importedPictures.sql';

const quoted = name => raw(pg.escapeIdentifier(name));

const copyTarget = ({ name, columns }) =>
  `${pg.escapeIdentifier(name)} (${columns.map(pg.escapeIdentifier)})`;

/** The database as whole tables, which are found in its catalog. */
@Injectable()
export class TablesRepository extends Repository {
  /** `[{ name, isUnlogged, columns }]`, without the columns that PostgreSQL works out itself. */
  list() {
    return this.db.many(sql`
      select c.relname as name, c.relpersistence = 'u' as is_unlogged,
        array_agg(a.attname::text order by a.attnum) as columns
      from pg_class c join pg_attribute a on a.attrelid = c.oid
      where c.relnamespace = to_regnamespace(quote_ident(current_schema()))
        and c.relkind = 'r' and c.relname <> ${MIGRATIONS_TABLE}
        and a.attnum > 0 and not a.attisdropped and a.attgenerated = ''
      group by c.relname, c.relpersistence order by c.relname`);
  }

  migrationNames() {
    return this.db.column(
      sql`select name from ${quoted(MIGRATIONS_TABLE)} order by id`,
    );
  }

  /** The server's `{ id, name }` once anyone has set anything up on it, and otherwise null. */
  household() {
    return this.db.one(sql`
      select id, name from server_settings
      where has_paired or exists (select from profiles)
        or exists (select from sources) or exists (select from items)`);
  }

  picturesInUse() {
    return picturesInUse(this.db);
  }

  countWaitingDevices() {
    return this.db.value(sql`select count(*) from devices where is_waiting`);
  }

  async hasOtherConnections() {
    const other = await this.db.one(sql`
      select pid from pg_stat_activity
      where datname = current_database() and usename is not null and pid <> pg_backend_pid()`);
    return other !== null;
  }

  /** Runs `work(tables)` on the database as it stands now, while others write on. */
  atOneMoment(work) {
    return this.db.transaction(async queries => {
      await queries.run(sql`
        set transaction isolation level repeatable read, read only;
        set local datestyle = iso;
        set local intervalstyle = postgres;
        set local extra_float_digits = 3`);
      return work(new TablesRepository(queries));
    });
  }

  save(table, file) {
    const rows = this.db.connection.query(
      copyTo(`copy ${copyTarget(table)} to stdout`),
    );
    return pipeline(rows, createWriteStream(file)).catch(async error => {
      // A copy that is left unread blocks its connection for ever, even to a rollback.
      await this.db.connection.end();
      throw error;
    });
  }

  /**
   * Fills `[{ name, columns, file }]` with what was saved: all of them, or none.
   * Every device then waits, since it may have been signed out after the backup.
   */
  async load(tables) {
    await this.db.transaction(queries => {
      const loading = new TablesRepository(queries);
      return loading.#withoutForeignKeys(async () => {
        for (const table of tables) {
          await loading.#fill(table);
          await loading.#catchUpCounters(table);
        }
        await loading.#makeDevicesWait();
      });
    });
  }

  // An older backup lacks the column. Leaving this until its migration has run
  // would let the devices in if the restore were cut short in between.
  #makeDevicesWait() {
    return this.db.run(sql`
      alter table devices add column if not exists is_waiting boolean not null default false;
      update devices set is_waiting = true`);
  }

  // Putting the keys back checks every row, and the tables' order no longer matters.
  async #withoutForeignKeys(work) {
    const keys = await this.db.many(sql`
      select format('alter table %s drop constraint %I', conrelid::regclass, conname) as removal,
        format('alter table %s add constraint %I %s',
          conrelid::regclass, conname, pg_get_constraintdef(oid)) as addition
      from pg_constraint
      where contype = 'f' and connamespace = to_regnamespace(quote_ident(current_schema()))
      order by oid`);
    for (const { removal } of keys) {
      await this.db.run(raw(removal));
    }
    await work();
    for (const { addition } of keys) {
      await this.db.run(raw(addition));
    }
  }

  async #fill(table) {
    const name = quoted(table.name);
    await this.db.run(
      sql`alter table ${name} disable trigger user; truncate ${name}`,
    );
    await pipeline(
      createReadStream(table.file),
      this.db.connection.query(
        copyFrom(`copy ${copyTarget(table)} from stdin`),
      ),
    );
    await this.db.run(
      sql`alter table ${name} enable trigger user; analyze ${name}`,
    );
  }

  async #catchUpCounters({ name, columns }) {
    const counted = await this.db.many(sql`
      select column_name, counter
      from unnest(${columns}::text[]) column_name,
        pg_get_serial_sequence(quote_ident(${name}), column_name) counter
      where counter is not null`);
    for (const { columnName, counter } of counted) {
      await this.db.run(sql`
        select setval(${counter}, max(${quoted(columnName)}))
        from ${quoted(name)}`);
    }
  }
}
