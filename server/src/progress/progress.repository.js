import { Injectable } from '@nestjs/common';
import partition from 'lodash/partition';
import sql from 'sql-template-tag';
import { aboutKind } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { analyzeAfter } from '../core/statistics';

const COLUMNS = sql`position_sec, finished, watched_at, unwatched_at, dismissed,
  set_aside_sec, last_mark, updated_at`;

@Injectable()
export class ProgressRepository extends Repository {
  find(profileId, itemId) {
    return this.db.one(sql`
      select profile_id, item_id, position_sec, finished, updated_at,
        watched_at is not null as is_watched
      from progress where profile_id = ${profileId} and item_id = ${itemId}`);
  }

  /** The item's own id or, for a series, an album or a podcast, its children's. */
  async playableIdsOf(viewer, { id, kind }) {
    const { holds } = aboutKind(kind);
    if (!holds) {
      return [id];
    }
    return this.db.column(sql`
      select i.id from items i
      where i.parent_id = ${id} and i.kind = ${holds}
        and ${visibleTo(viewer)}`);
  }

  /** Stores `rule(progress)` for each item. Null stands for no progress, both ways. */
  async change(profileId, itemIds, rule) {
    await this.db.transaction(async db => {
      // A row that does not exist yet cannot be locked by itself.
      await db.run(sql`select pg_advisory_xact_lock(hashtext(${profileId}))`);
      const stored = await readProgress(db, profileId, itemIds);
      const [kept, cleared] = partition(
        itemIds.map(itemId => ({
          itemId,
          ...rule(stored.get(itemId) ?? null),
        })),
        row => row.updatedAt,
      );
      await writeProgress(db, profileId, kept);
      if (cleared.length > 0) {
        await db.run(sql`
          delete from progress where profile_id = ${profileId}
            and item_id = any(${cleared.map(row => row.itemId)})`);
      }
    });
    await analyzeAfter(this.db, ['progress'], itemIds.length);
  }
}

async function readProgress(db, profileId, itemIds) {
  const rows = await db.many(sql`
    select item_id, ${COLUMNS} from progress
    where profile_id = ${profileId} and item_id = any(${itemIds})`);
  return new Map(rows.map(({ itemId, ...progress }) => [itemId, progress]));
}

function writeProgress(db, profileId, rows) {
  return db.run(sql`
    insert into progress (profile_id, item_id, ${COLUMNS})
    select ${profileId}, * from json_to_recordset(${JSON.stringify(rows)}) as (
      "itemId" uuid, "positionSec" double precision, finished boolean,
      "watchedAt" timestamptz, "unwatchedAt" timestamptz, dismissed boolean,
      "setAsideSec" double precision, "lastMark" jsonb, "updatedAt" timestamptz)
    on conflict (profile_id, item_id) do update set (${COLUMNS}) = (
      excluded.position_sec, excluded.finished, excluded.watched_at,
      excluded.unwatched_at, excluded.dismissed, excluded.set_aside_sec,
      excluded.last_mark, excluded.updated_at)`);
}
