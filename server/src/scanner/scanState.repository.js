import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { analyzeAfter } from '../core/statistics';
import { isInUse } from '../access/sources.sql';

/** What scans read and note on a source's own row. */
@Injectable()
export class ScanStateRepository extends Repository {
  /** Of the sources that are in use. */
  sourceIds() {
    return this.db.column(
      sql`select id from sources s where ${isInUse} order by created_at`,
    );
  }

  find(id) {
    return this.db.one(sql`
      select id, type, location, scanned_at, needs_tidying,
        exists (select from files where source_id = ${id}) as has_files
      from sources where id = ${id}`);
  }

  setState(id, state, problem) {
    return this.db.run(sql`
      update sources set state = coalesce(${state}, state), problem = ${problem}
      where id = ${id}`);
  }

  setNeedsTidying(id, needsTidying) {
    return this.db.run(
      sql`update sources set needs_tidying = ${needsTidying} where id = ${id}`,
    );
  }

  setScannedAt(id, time) {
    return this.db.run(
      sql`update sources set scanned_at = ${time} where id = ${id}`,
    );
  }

  /** Call it as a scan's count of changed files rises from `earlierCount` to `count`. */
  refreshStatistics(count, earlierCount) {
    const tables = ['items', 'versions', 'files'];
    return analyzeAfter(this.db, tables, count, earlierCount);
  }

  /** `{ problemCount, offlineCount }` over those sources. */
  countTrouble() {
    return this.db.one(sql`
      with shown as (select id, state from sources s where ${isInUse})
      select (select count(*) from shown where state = 'offline') as offline_count,
        (select count(*) from source_problems
          where source_id in (select id from shown)) as problem_count`);
  }
}
