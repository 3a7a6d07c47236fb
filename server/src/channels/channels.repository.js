import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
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

  /** Whether its rules match, or its schedule still holds, anything forbidden. */
  async isHiddenFrom(viewer, { id, rules }, nowMs) {
    const isForbidden = sql`not ${allowedFor(viewer)}`;
    const { isHidden } = await this.db.one(sql`
      select exists (select from items i where ${isForbidden} and ${matching(
      rules,
    )})
        or exists (
          select from items i where ${isForbidden} and i.id = any(array(
            select unnest(item_ids) from channel_runs
            where channel_id = ${id} and end_ms > ${nowMs}
          ))
        ) as is_hidden`);
    return isHidden;
  }
}
