import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { aboutKind } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { analyzeAfter } from '../core/statistics';
import { changeOwnProgress } from '../items/ownProgress.sql';
import { changeProgress, lockProgress } from './progress.sql';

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
      await lockProgress(db, profileId);
      await changeProgress(db, profileId, itemIds, rule);
      await changeOwnProgress(db, profileId, itemIds, rule);
    });
    await analyzeAfter(this.db, ['progress'], itemIds.length);
  }
}
