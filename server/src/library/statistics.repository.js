import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class StatisticsRepository {
  constructor(db) {
    this.db = db;
  }

  /** How many items the planner knows of, and how many have changed since. */
  drift() {
    return this.db.one(sql`
      select c.reltuples::bigint as known, s.n_mod_since_analyze as changed
      from pg_stat_user_tables s join pg_class c on c.oid = s.relid
      where s.relid = 'items'::regclass`);
  }

  /** Also marks pages as settled, which lets counts read the indexes alone. */
  refresh() {
    return this.db.run(sql`
      vacuum (analyze, skip_locked, truncate false)
        items (kind, source_id, parent_id, year_key, genre_keys, min_age, missing),
        progress`);
  }
}
