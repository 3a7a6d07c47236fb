import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { CHANNEL_KINDS } from '../../../contract/channels';
import { currentIdsOf } from '../access/currentIds.sql';
import { allowedFor } from '../access/visibility';
import { Repository } from '../core/repository';
import { matching } from './rules.sql';

const COLUMNS = sql`id, number, name, rules, play_order as "order", schedule_epoch`;

/** Methods that take `queries` are for use inside `transaction`. */
@Injectable()
export class ChannelsRepository extends Repository {
  transaction(work) {
    return this.db.transaction(work);
  }

  all() {
    return this.db.many(sql`select ${COLUMNS} from channels order by number`);
  }

  find(id) {
    return this.db.one(sql`select ${COLUMNS} from channels where id = ${id}`);
  }

  insert(queries, { name, rules, order }, now) {
    return queries.one(sql`
      insert into channels (number, name, rules, play_order, schedule_epoch)
      select coalesce(max(number), 0) + 1, ${name}, ${rules}, ${order}, ${now}
      from channels
      returning ${COLUMNS}`);
  }

  update(queries, id, { name, rules, order }) {
    return queries.one(sql`
      update channels set name = ${name}, rules = ${rules}, play_order = ${order}
      where id = ${id}
      returning ${COLUMNS}`);
  }

  remove(id) {
    return this.db.run(sql`delete from channels where id = ${id}`);
  }

  currentIdsOf(itemIds) {
    return currentIdsOf(this.db, itemIds);
  }

  /** The kinds of which the library holds something that the viewer may not see. */
  forbiddenKinds(viewer) {
    return this.db.column(sql`
      select distinct kind from items i
      where kind = any(${CHANNEL_KINDS}) and not ${allowedFor(viewer)}`);
  }

  /**
   * Of the channels in `spans`, each `{ id, fromMs, toMs }`, the ids of those that
   * then play something that the viewer may not see.
   */
  async schedulingForbidden(viewer, spans) {
    const rows = await this.db.many(sql`
      select span.id, exists (
        select from channel_runs, unnest(item_ids) entry (id)
        join items i on i.id = entry.id
        where channel_id = span.id and end_ms > "fromMs" and start_ms <= "toMs"
          and not ${allowedFor(viewer)}
      ) as is_forbidden
      from json_to_recordset(${JSON.stringify(spans)})
        span (id uuid, "fromMs" bigint, "toMs" bigint)`);
    return rows.filter(row => row.isForbidden).map(row => row.id);
  }

  matchesForbidden(viewer, rules) {
    return this.db.value(sql`select exists (
      select from items i
      where not ${allowedFor(viewer)} and ${matching(rules)})`);
  }
}
