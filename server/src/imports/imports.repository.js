import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { storableJson } from '../core/storableJson';

const IMPORTS = sql`
  select imports.*, (
    select coalesce(jsonb_agg(counts || jsonb_build_object(
      'id', id, 'name', name, 'profileId', profile_id
    ) order by counts -> 'watchedCount' desc, name), '[]')
    from import_accounts where import_id = imports.id
  ) as accounts
  from imports`;

@Injectable()
export class ImportsRepository extends Repository {
  list() {
    return this.db.many(sql`${IMPORTS} order by created_at`);
  }

  find(id) {
    return this.db.one(sql`${IMPORTS} where id = ${id}`);
  }

  /** Resolves to its id. */
  add({ product, path }) {
    return this.db.value(sql`
      insert into imports (product, path) values (${product}, ${path}) returning id`);
  }

  /** A field that is left out stays as it is, but the problem goes with its state. */
  change(id, { path, state, problem, repeatsDaily, startedAt, doneAt }) {
    return this.db.run(sql`
      update imports set path = coalesce(${path}, path),
        state = coalesce(${state}, state),
        problem = case when ${state}::text is null then problem else ${problem} end,
        repeats_daily = coalesce(${repeatsDaily}, repeats_daily),
        started_at = coalesce(${startedAt}, started_at),
        done_at = coalesce(${doneAt}, done_at)
      where id = ${id}`);
  }

  remove(id) {
    return this.db.run(sql`delete from imports where id = ${id}`);
  }

  /** Stores what a reading found. An account keeps the profile that it was given. */
  savePreview(id, { counts, accounts, misses }) {
    const placed = misses.map((miss, place) => ({ ...miss, place }));
    return this.db.transaction(async db => {
      await db.run(sql`
        update imports set counts = ${JSON.stringify(
          counts,
        )} where id = ${id}`);
      await db.run(sql`
        delete from import_accounts
        where import_id = ${id} and id <> all(${accounts.map(
        each => each.id,
      )})`);
      await db.run(sql`
        insert into import_accounts
        select ${id}, * from json_to_recordset(${storableJson(accounts)})
          as account (id text, name text, counts jsonb)
        on conflict (import_id, id) do update
        set name = excluded.name, counts = excluded.counts`);
      await db.run(sql`delete from import_misses where import_id = ${id}`);
      await db.run(sql`
        insert into import_misses
        select ${id}, * from json_to_recordset(${storableJson(placed)})
          as miss (place integer, kind text, title text, path text, reason text)`);
    });
  }

  misses(id, { offset, limit }) {
    return this.db.many(sql`
      select kind, title, path, reason,
        (select count(*) from import_misses where import_id = ${id}) as total
      from import_misses where import_id = ${id} and place >= ${offset}
      order by place limit ${limit}`);
  }

  /** Every account that `profileIdOf` does not name is left out. */
  mapAccounts(id, profileIdOf) {
    return this.db.run(sql`
      update import_accounts set profile_id = (${profileIdOf}::jsonb ->> id)::uuid
      where import_id = ${id}`);
  }

  accountsToBring(id) {
    return this.db.many(sql`
      select import_id, id as account_id, profile_id from import_accounts
      where import_id = ${id} and profile_id is not null order by id`);
  }

  /** `{ movieCount, seriesCount }` of those that have nothing but a name. */
  countWithoutDetails(viewer) {
    return this.db.one(sql`
      select count(*) filter (where kind = 'movie') as movie_count,
        count(*) filter (where kind = 'series') as series_count
      from items i
      where kind = any(${FILM_AND_TV_WORKS}) and ${visibleTo(viewer)}
        and description is null and genres = '{}' and people = '[]'`);
  }
}
