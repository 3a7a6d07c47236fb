import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { CHANNEL_KINDS } from '../../../contract/channels';
import { currentIdsOf } from '../access/currentIds.sql';
import { allowedFor } from '../access/visibility';
import { Database } from '../core/database';
import { itemWithId } from '../items/items.sql';
import { matching } from './rules.sql';

const COLUMNS = sql`id, number, name, rules, play_order as "order", schedule_epoch`;
const ENTRY_ITEM = itemWithId(sql`entry.id`);

const audienceOf = item => sql`${item}.kind,
  coalesce(${item}.source_id, ${item}.subscription_id), coalesce(${item}.min_age, -1)`;

const firstByAudience = condition => sql`(
  select kind, source_id, subscription_id, min_age from items i
  where ${condition} order by ${audienceOf(sql`i`)} limit 1)`;

// One item of each kind, source and age, by hopping along `items_by_audience`.
const SAMPLES = sql`recursive samples as (
  ${firstByAudience(sql`true`)}
  union all
  select later.* from samples, lateral ${firstByAudience(
    sql`(${audienceOf(sql`i`)}) > (${audienceOf(sql`samples`)})`,
  )} later)`;

/** Methods that take `queries` are for use inside `transaction`. */
@Injectable()
@Dependencies(Database)
export class ChannelsRepository {
  constructor(db) {
    this.db = db;
  }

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
  async forbiddenKinds(viewer) {
    const rows = await this.db.many(sql`
      with ${SAMPLES}
      select distinct kind from samples i
      where kind = any(${CHANNEL_KINDS}) and not ${allowedFor(viewer)}`);
    return rows.map(row => row.kind);
  }

  /**
   * Of the channels in `spans`, each `{ id, fromMs, toMs }`, the ids of those that
   * then play something that the viewer may not see.
   */
  async schedulingForbidden(viewer, spans) {
    const rows = await this.db.many(sql`
      select span.id from json_to_recordset(${JSON.stringify(spans)})
        span (id uuid, "fromMs" bigint, "toMs" bigint)
      where exists (
        select from channel_runs, unnest(item_ids) entry (id), ${ENTRY_ITEM}
        where channel_id = span.id and end_ms > "fromMs" and start_ms <= "toMs"
          and not ${allowedFor(viewer)}
        offset 0
      )`);
    return rows.map(row => row.id);
  }

  // Asked only for one row, PostgreSQL reads the whole table in the hope of it.
  async matchesForbidden(viewer, rules) {
    const { count } = await this.db.one(sql`
      select count(*) from items i
      where not ${allowedFor(viewer)} and ${matching(rules)}`);
    return count > 0;
  }
}
