import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Database } from '../core/database';
import { CHILD_KIND } from '../items/kinds';

/** The item itself or, for a series, an album or a podcast, its children. */
function playablesOf(viewer, { id, kind }) {
  const isPart =
    kind in CHILD_KIND
      ? sql`i.parent_id = ${id} and i.kind = ${CHILD_KIND[kind]}`
      : sql`i.id = ${id}`;
  return sql`items i where ${isPart} and ${visibleTo(viewer)}`;
}

@Injectable()
@Dependencies(Database)
export class ProgressRepository {
  constructor(db) {
    this.db = db;
  }

  find(profileId, itemId) {
    return this.db.one(sql`
      select profile_id, item_id, position_sec, finished, updated_at,
        watched_at is not null as is_watched
      from progress where profile_id = ${profileId} and item_id = ${itemId}`);
  }

  saveIfLatest({ profileId, itemId, positionSec, finished, updatedAt }) {
    return this.db.run(sql`
      insert into progress as p
        (profile_id, item_id, position_sec, finished, watched_at, updated_at)
      values (
        ${profileId}, ${itemId}, ${positionSec}, ${finished},
        ${finished ? updatedAt : null}, ${updatedAt}
      )
      on conflict (profile_id, item_id) do update set
        position_sec = excluded.position_sec,
        finished = excluded.finished,
        watched_at = coalesce(excluded.watched_at, p.watched_at),
        dismissed = false,
        updated_at = excluded.updated_at
      where excluded.updated_at >= p.updated_at`);
  }

  /** Counts a viewing that arrived late, unless it was marked unwatched since. */
  addLateViewing({ profileId, itemId, updatedAt }) {
    return this.db.run(sql`
      update progress set watched_at = ${updatedAt}
      where profile_id = ${profileId} and item_id = ${itemId}
        and watched_at is null
        and coalesce(unwatched_at < ${updatedAt}, true)`);
  }

  markWatched(viewer, item, now) {
    return this.db.run(sql`
      insert into progress (profile_id, item_id, finished, watched_at, updated_at)
      select ${viewer.profile.id}, i.id, true, ${now}, ${now}
      from ${playablesOf(viewer, item)}
      on conflict (profile_id, item_id) do update set
        position_sec = 0, finished = true, dismissed = false,
        watched_at = excluded.watched_at, updated_at = excluded.updated_at`);
  }

  /** The rows stay, so that an older report from another phone still loses. */
  markUnwatched(viewer, item, now) {
    return this.db.run(sql`
      update progress set
        position_sec = 0, finished = false, watched_at = null,
        unwatched_at = ${now}, updated_at = ${now}
      where profile_id = ${viewer.profile.id}
        and item_id in (select i.id from ${playablesOf(viewer, item)})`);
  }

  dismiss(profileId, itemId, now) {
    return this.db.run(sql`
      insert into progress (profile_id, item_id, dismissed, updated_at)
      values (${profileId}, ${itemId}, true, ${now})
      on conflict (profile_id, item_id) do update set
        position_sec = 0, dismissed = true, updated_at = excluded.updated_at`);
  }
}
