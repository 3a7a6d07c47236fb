import { Injectable } from '@nestjs/common';
import sql, { empty, join } from 'sql-template-tag';
import { LISTED_KINDS } from '../../../contract/kinds';
import { currentIdOf } from '../access/currentIds.sql';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';

const favoritesOf = (viewer, kind) => sql`
  favorites f join items i on i.id = f.item_id
  where f.profile_id = ${viewer.profile.id} and ${visibleTo(viewer)}
    ${kind ? sql`and i.kind = ${kind}` : empty}`;

@Injectable()
export class FavoritesRepository extends Repository {
  /** `[{ id, place }]`, newest first. */
  page(viewer, { kind, after, limit }) {
    return this.db.many(sql`
      select i.id, json_build_array(f.created_at, f.item_id) as place
      from ${favoritesOf(viewer, kind)}
        ${after ? sql`and (f.created_at, f.item_id) < (${join(after)})` : empty}
      order by f.created_at desc, f.item_id desc limit ${limit}`);
  }

  /** `[{ kind, total, ids }]`, with the ids of the newest `limit`. */
  ofEachKind(viewer, limit) {
    return this.db.many(sql`
      select i.kind, count(*) as total,
        (array_agg(i.id order by f.created_at desc, i.id desc))[1:${limit}] as ids
      from ${favoritesOf(viewer)}
      group by i.kind order by array_position(${LISTED_KINDS}, i.kind)`);
  }

  count(viewer, kind) {
    return this.db.value(
      sql`select count(*) from ${favoritesOf(viewer, kind)}`,
    );
  }

  add(profileId, itemId, createdAt) {
    return this.db.run(sql`
      insert into favorites (profile_id, item_id, created_at)
      values (${profileId}, ${itemId}, ${createdAt})
      on conflict do nothing`);
  }

  remove(profileId, itemId) {
    return this.db.run(sql`
      delete from favorites
      where profile_id = ${profileId} and item_id = ${currentIdOf(itemId)}`);
  }
}
