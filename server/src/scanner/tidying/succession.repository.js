import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { kindsWhere } from '../../../../contract/kinds';
import { Repository } from '../../core/repository';
import { presentFilesOf } from './losses.repository';
import { mergeIntoNew, lockMerges, mergeIntoOld } from './merges.sql';
import { possibleSuccessors, withItsOnlyCopy } from './successors.sql';

// An item with no key has already been retired in favour of another.
const IS_GONE = sql`old.missing and old.match_key is not null`;

// The items of a source that was removed are missing while their files are not.
const HAS_LOST_ITS_FILES = sql`
  old.kind = any(${kindsWhere(kind => kind.hasFiles)})
  and not exists (${presentFilesOf(sql`old.id`)})`;

const HAS_LOST_ITS_CHILDREN = sql`
  old.successor_id is not null and not exists (
    select from items where parent_id = old.id and kind <> 'extra')`;

/**
 * A copy that arrives while the original is still there, or in another source,
 * becomes an item of its own. Once the original is gone, its item takes over the
 * newcomer's files and details, so that its id and history live on.
 */
@Injectable()
export class SuccessionRepository extends Repository {
  reuniteCopies(sourceType, since) {
    return this.#reunite(
      since,
      sql`${HAS_LOST_ITS_FILES} and old.source_id in (
        select id from sources where type = ${sourceType} and removed_at is null)`,
      possibleSuccessors,
    );
  }

  /** For a series or an album whose children have all moved on. */
  reuniteParents(since) {
    return this.#reunite(
      since,
      HAS_LOST_ITS_CHILDREN,
      sql`select old.successor_id as id`,
    );
  }

  /** For a copy that is deleted again, and a file that became a version of another item. */
  mergeCopies(sourceId, since) {
    const keptFiles = presentFilesOf(sql`kept.id`);
    const wasRecentCopy = sql`old.found_at > greatest(kept.found_at, ${since})`;
    const becameVersion = sql`(select count(*) from (${keptFiles}) files) > 1`;
    return this.#merge(
      mergeIntoNew,
      sql`
        select old.id as old_id, kept.id as new_id
        from items old, lateral (${withItsOnlyCopy}) copy
        join items kept on kept.id = copy.id
        where old.source_id = ${sourceId} and ${IS_GONE} and ${HAS_LOST_ITS_FILES}
          and (kept.source_id, kept.kind) = (old.source_id, old.kind)
          and not kept.missing and (${wasRecentCopy} or ${becameVersion})`,
    );
  }

  /** For a series or an album whose children have all joined one that was there. */
  mergeParents() {
    return this.#merge(
      mergeIntoNew,
      sql`
        select old.id as old_id, kept.id as new_id
        from items old join items kept on kept.id = old.successor_id
        where ${IS_GONE} and ${HAS_LOST_ITS_CHILDREN}
          and kept.kind = old.kind and not kept.missing`,
    );
  }

  #reunite(since, isEligible, candidates) {
    return this.#merge(
      mergeIntoOld,
      sql`
        select old_id, new_id from (
          select old.id as old_id, new.id as new_id,
            count(*) over (partition by old.id) as newcomers,
            count(*) over (partition by new.id) as originals
          from items old, lateral (${candidates}) candidate
          join items new on new.id = candidate.id
          where ${IS_GONE} and ${isEligible}
            and new.kind = old.kind and not new.missing
            and new.found_at > greatest(old.found_at, ${since})
        ) pairs
        where newcomers = 1 and originals = 1`,
    );
  }

  #merge(makeOne, pairs) {
    return this.db.transaction(async db => {
      await lockMerges(db);
      const found = await db.many(pairs);
      if (found.length > 0) {
        await makeOne(db, found);
      }
    });
  }
}
