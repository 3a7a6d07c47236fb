import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class StatisticsRepository {
  constructor(db) {
    this.db = db;
  }

  /**
   * How many items the planner knows of, and how many writes there have ever been.
   * `n_mod_since_analyze` is no use, as only analyzing every column resets it.
   */
  counts() {
    return this.db.one(sql`
      select c.reltuples::bigint as known,
        s.n_tup_ins + s.n_tup_upd + s.n_tup_del as writes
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
