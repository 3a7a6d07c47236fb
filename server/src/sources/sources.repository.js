import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { isInUse } from '../access/sources.sql';

const withCounts = sql`
  select s.id, s.type, s.name, s.location, s.state, s.problem, s.scanned_at,
    (select coalesce(jsonb_object_agg(kind, count), '{}') from (
      select kind, count(*) from items
      where source_id = s.id and not missing group by kind
    ) kinds) as counts,
    (select count(*) from source_problems where source_id = s.id) as problem_count
  from sources s where ${isInUse}`;

@Injectable()
export class SourcesRepository extends Repository {
  list() {
    return this.db.many(sql`${withCounts} order by s.created_at, s.id`);
  }

  find(id) {
    return this.db.one(sql`${withCounts} and s.id = ${id}`);
  }

  inUseAmong(ids) {
    return this.db.many(
      sql`select id from sources s where id = any(${ids}) and ${isInUse}`,
    );
  }

  locationsOfEveryEdition() {
    return this.db.many(sql`
      select id, name, location, ${isInUse} as is_in_use from sources s
      where removed_at is null`);
  }

  add({ type, name, location, needsStudio }) {
    return this.db.one(sql`
      insert into sources (type, name, location, needs_studio)
      values (${type}, ${name}, ${JSON.stringify(location)}, ${needsStudio})
      returning id`);
  }

  /** Saving a removed source brings it back. */
  save({ id, name, location, needsStudio }) {
    return this.db.run(sql`
      update sources set name = ${name}, location = ${JSON.stringify(location)},
        needs_studio = ${needsStudio}, removed_at = null
      where id = ${id}`);
  }

  /** The problems after the place `[path, reason]`, by path. */
  problems(id, [path, reason], limit) {
    return this.db.many(sql`
      select path, reason from source_problems
      where source_id = ${id} and (path, reason) > (${path}, ${reason})
      order by path, reason limit ${limit}`);
  }
}
