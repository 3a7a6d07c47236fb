import os from 'node:os';
import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';

@Injectable()
export class IdentityRepository extends Repository {
  /** A new server is named after its computer. */
  onModuleInit() {
    const [name] = os.hostname().split('.');
    return this.db.run(sql`
      insert into server_settings (name) values (${name}) on conflict do nothing`);
  }

  read() {
    return this.db.one(sql`select id, name, edition from server_settings`);
  }

  update({ name, edition }) {
    return this.db.run(sql`
      update server_settings
      set name = coalesce(${name}, name), edition = coalesce(${edition}, edition)`);
  }
}
