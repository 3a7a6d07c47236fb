import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

/** The devices that a restore brought back, and that nobody has confirmed yet. */
@Injectable()
@Dependencies(Database)
export class WaitingDevicesRepository {
  constructor(db) {
    this.db = db;
  }

  list() {
    return this.db.many(sql`
      select id, name, created_at, last_seen_at from devices
      where is_waiting order by last_seen_at desc`);
  }

  /** False if there is no such device. */
  async confirm(id) {
    const changed = await this.db.run(
      sql`update devices set is_waiting = false where id = ${id}`,
    );
    return changed === 1;
  }
}
