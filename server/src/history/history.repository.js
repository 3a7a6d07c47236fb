import { Injectable } from '@nestjs/common';
import sql, { empty, join } from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';

@Injectable()
export class HistoryRepository extends Repository {
  page(viewer, { after, limit }) {
    return this.db.many(sql`
      select h.id, h.item_id, h.played_at,
        json_build_array(h.played_at, h.id) as place
      from history h join items i on i.id = h.item_id
      where h.profile_id = ${viewer.profile.id} and ${visibleTo(viewer)}
        ${after ? sql`and (h.played_at, h.id) < (${join(after)})` : empty}
      order by h.played_at desc, h.id desc limit ${limit}`);
  }

  count(viewer) {
    return this.db.value(sql`
      select count(*) from history h join items i on i.id = h.item_id
      where h.profile_id = ${viewer.profile.id} and ${visibleTo(viewer)}`);
  }

  /** Extends the item's entry within `gapMs` of `playedAt`, or adds one. */
  record({ profileId, itemId, playedAt }, gapMs) {
    const from = new Date(playedAt.getTime() - gapMs);
    const to = new Date(playedAt.getTime() + gapMs);
    return this.db.transaction(async db => {
      // Two reports at once would otherwise each add an entry.
      await db.run(
        sql`select pg_advisory_xact_lock(hashtext(${profileId + itemId}))`,
      );
      await db.run(sql`
        with extended as (
          update history set played_at = greatest(played_at, ${playedAt})
          where profile_id = ${profileId} and item_id = ${itemId}
            and played_at between ${from} and ${to}
          returning id
        )
        insert into history (profile_id, item_id, played_at)
        select ${profileId}, ${itemId}, ${playedAt}
        where not exists (select from extended)`);
    });
  }

  remove(profileId, id) {
    return this.db.run(
      sql`delete from history where profile_id = ${profileId} and id = ${id}`,
    );
  }

  clear(profileId) {
    return this.db.run(
      sql`delete from history where profile_id = ${profileId}`,
    );
  }
}
