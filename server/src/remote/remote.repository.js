import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class RemoteRepository extends Repository {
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
