import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class RemoteRepository {
  constructor(db) {
    this.db = db;
  }

  read() {
    return this.db.one(
      sql`select remote_access, relay_url from server_settings`,
    );
  }

  save({ remoteAccess, relayUrl }) {
    return this.db.run(sql`
      update server_settings set remote_access = ${remoteAccess}, relay_url = ${relayUrl}`);
  }
}
