import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { lockAllDetails } from '../../details/details.sql';
import { isAwaitingReturn } from './removed.sql';
import { lockMerges } from '../tidying/merges.sql';
import { ReturningFoldersRepository } from './returningFolders.repository';
import { ReturningItemsRepository } from './returningItems.repository';

@Injectable()
export class ReturnsRepository extends Repository {
  /**
   * Runs `work(sources, { items, folders })` in one transaction, if any source is
   * removed. None of them can be added again or erased meanwhile.
   */
  withRemovedSources(work) {
    return this.db.transaction(async db => {
      await lockMerges(db);
      const sources = await db.many(sql`
        select id, type, location from sources s where ${isAwaitingReturn}
        order by removed_at desc for update`);
      if (sources.length > 0) {
        await lockAllDetails(db);
        const ids = sources.map(source => source.id);
        await work(sources, {
          items: new ReturningItemsRepository(db, ids),
          folders: new ReturningFoldersRepository(db),
        });
      }
    });
  }
}
