import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { Repository } from '../core/repository';

/** The `tied_profile_ids` of the row named `alias`, without profiles that were deleted. */
export function tiedProfileIdsOf(alias) {
  const ties = raw(`${alias}.tied_profile_ids`);
  return sql`case when ${ties} is not null then
    array(select id from profiles where id = any(${ties}) order by created_at) end`;
}

@Injectable()
export class DevicesRepository extends Repository {
  list() {
    return this.db.many(sql`
      select d.id, d.name, d.created_at, d.last_seen_at, d.is_waiting,
        ${tiedProfileIdsOf('d')} as profile_ids,
        (select name from profiles where id = d.profile_id) as profile_name,
        (select name from profiles where id = d.last_profile_id) as last_profile_name
      from devices d
      order by d.last_seen_at desc`);
  }

  rename(id, name) {
    return this.db.run(sql`update devices set name = ${name} where id = ${id}`);
  }

  /** Closes the open profile if it is not among `profileIds`. Null stands for all. */
  tie(id, profileIds) {
    return this.db.run(sql`
      update devices set tied_profile_ids = ${profileIds},
        profile_id = case when profile_id <> all(${profileIds}) then null else profile_id end
      where id = ${id}`);
  }

  confirm(id) {
    return this.db.run(
      sql`update devices set is_waiting = false where id = ${id}`,
    );
  }

  remove(id) {
    return this.db.run(sql`delete from devices where id = ${id}`);
  }
}
