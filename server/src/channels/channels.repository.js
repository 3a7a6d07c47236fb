import { Injectable } from '@nestjs/common';
import pick from 'lodash/pick';
import sql from 'sql-template-tag';
import { OPTION_NAMES } from '../../../contract/channels';
import { currentIdsOf } from '../access/currentIds.sql';
import { Repository } from '../core/repository';

const COLUMNS = sql`id, number, name, logo, rules, play_order as "order", options,
  schedule_epoch, edited_at_ms, pool_digest, pool_size`;

const flat = ({ options, ...row }) => ({ ...row, ...options });

/** Methods that take `queries` are for use inside `transaction`. */
@Injectable()
export class ChannelsRepository extends Repository {
  transaction(work) {
    return this.db.transaction(work);
  }

  async all() {
    const rows = await this.db.many(
      sql`select ${COLUMNS} from channels order by number`,
    );
    return rows.map(flat);
  }

  async find(id) {
    const row = await this.db.one(
      sql`select ${COLUMNS} from channels where id = ${id}`,
    );
    return row && flat(row);
  }

  /** Gives a channel, and keeps others from changing it until the transaction ends. */
  async lock(queries, id) {
    const row = await queries.one(
      sql`select ${COLUMNS} from channels where id = ${id} for update`,
    );
    return row && flat(row);
  }

  /** Adds a channel, or replaces the one that has its id. */
  async save(queries, channel) {
    const { id, number, name, rules, order, scheduleEpoch, editedAtMs } =
      channel;
    const row = await queries.one(sql`
      insert into channels
        (id, number, name, rules, play_order, options, schedule_epoch, edited_at_ms)
      values (${id}, ${number}, ${name}, ${rules}, ${order},
        ${pick(channel, OPTION_NAMES)}, ${scheduleEpoch}, ${editedAtMs})
      on conflict (id) do update set number = excluded.number, name = excluded.name,
        rules = excluded.rules, play_order = excluded.play_order,
        options = excluded.options, edited_at_ms = excluded.edited_at_ms
      returning ${COLUMNS}`);
    return flat(row);
  }

  saveStamp(queries, id, { poolDigest, poolSize }) {
    return queries.run(sql`
      update channels set pool_digest = ${poolDigest}, pool_size = ${poolSize}
      where id = ${id}`);
  }

  remove(id) {
    return this.db.run(sql`delete from channels where id = ${id}`);
  }

  currentIdsOf(itemIds) {
    return currentIdsOf(this.db, itemIds);
  }
}
