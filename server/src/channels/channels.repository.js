import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { CHANNEL_KINDS } from '../../../contract/channels';
import { allowedFor } from '../access/visibility';
import { Database } from '../core/database';
import { matching } from './rules.sql';

const COLUMNS = sql`id, number, name, rules, play_order as "order", schedule_epoch`;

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

  /** The kinds of which the library holds something that the viewer may not see. */
  async forbiddenKinds(viewer) {
    const rows = await this.db.many(sql`
      select distinct kind from items i
      where kind = any(${CHANNEL_KINDS}) and not ${allowedFor(viewer)}`);
    return rows.map(row => row.kind);
  }

  async schedulesForbidden(viewer, id, { fromMs, toMs }) {
    const found = await this.db.one(sql`
      select from items i where not ${allowedFor(viewer)} and i.id = any(array(
        select unnest(item_ids) from channel_runs
        where channel_id = ${id} and end_ms > ${fromMs} and start_ms <= ${toMs}
      )) limit 1`);
    return found !== null;
  }

  // Asked only for one row, PostgreSQL reads the whole table in the hope of it.
  async matchesForbidden(viewer, rules) {
    const { count } = await this.db.one(sql`
      select count(*) from items i
      where not ${allowedFor(viewer)} and ${matching(rules)}`);
    return count > 0;
  }
}
