import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';

@Injectable()
export class LogosRepository extends Repository {
  all() {
    return this.db.many(
      sql`select id, number, name, logo from channels order by number`,
    );
  }

  /** A channel's `{ logo, picture }`, or null if there is no such channel. */
  find(channelId) {
    return this.db.one(sql`
      select logo, logo_picture as picture from channels where id = ${channelId}`);
  }

  /** Resolves to how many channels it changed. Inside a transaction, pass its `queries`. */
  save(channelId, { logo, picture = null }, queries = this.db) {
    return queries.run(sql`
      update channels set logo = ${logo}, logo_picture = ${picture}
      where id = ${channelId}`);
  }
}
