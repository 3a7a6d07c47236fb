import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';

@Injectable()
@Dependencies(Database)
export class PairingRepository {
  constructor(db) {
    this.db = db;
  }

  async hasEverPaired() {
    const { hasPaired } = await this.db.one(
      sql`select has_paired from server_settings`,
    );
    return hasPaired;
  }

  addCode(codeHash, { now, expiresAt }) {
    return this.db.run(sql`
      with expired as (
        delete from pairing_codes where expires_at <= ${now} and code_hash <> ${codeHash}
      )
      insert into pairing_codes (code_hash, expires_at) values (${codeHash}, ${expiresAt})
      on conflict (code_hash) do update set expires_at = excluded.expires_at`);
  }

  async newestCodeHashes(now, limit) {
    const codes = await this.db.many(sql`
      select code_hash from pairing_codes where expires_at > ${now}
      order by expires_at desc limit ${limit}`);
    return codes.map(code => code.codeHash);
  }

  /** True for the one caller who gets to use the code. */
  async takeCode(codeHash, now) {
    const taken = await this.db.run(sql`
      delete from pairing_codes where code_hash = ${codeHash} and expires_at > ${now}`);
    return taken === 1;
  }

  addDevice(name, tokenHash) {
    return this.db.run(sql`
      with paired as (update server_settings set has_paired = true)
      insert into devices (name, token_hash) values (${name}, ${tokenHash})`);
  }

  listDevices() {
    return this.db.many(sql`
      select d.id, d.name, d.created_at, d.last_seen_at, p.name as profile_name
      from devices d left join profiles p on p.id = d.profile_id
      order by d.last_seen_at desc`);
  }

  removeDevice(id) {
    return this.db.run(sql`delete from devices where id = ${id}`);
  }
}
