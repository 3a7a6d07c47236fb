import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { layAgain } from '../../details/details.sql';
import { changeChannelRules } from '../../items/channelRules.sql';
import { untickEverywhere } from '../../items/removal.sql';
import { OLDEST_CHILD_AGE } from '../../reading/ageRatings';
import { FORGET_SPENT_LOGINS, isAwaitingReturn } from './removed.sql';

/** What names a source or its folders: corrections, channels and profiles. */
export class ReturningFoldersRepository extends Repository {
  /** Counts the items that have a file in the folder or below it. */
  countItems(sourceId, folder) {
    const prefix = folder ? `${folder}/` : '';
    return this.db.value(sql`
      select count(distinct v.item_id)
      from files f join versions v on v.id = f.version_id
      where source_id = ${sourceId} and not missing and starts_with(path, ${prefix})`);
  }

  /**
   * From the top down, which is the order in which they apply. The oldest child's age
   * stands for the limits in a household that has set none yet.
   */
  folderEdits(sourceId) {
    return this.db.many(sql`
      select folder, edits, (edits ->> 'minAge')::integer > (
        select coalesce(max(age_limit), ${OLDEST_CHILD_AGE}) from profiles
      ) as is_past_every_limit
      from folder_edits where source_id = ${sourceId} order by length(folder)`);
  }

  /** The corrections that the folder already has win over these. */
  async addFolderEdits(sourceId, folder, edits) {
    await this.db.run(sql`
      insert into folder_edits as f (source_id, folder, edits)
      select ${sourceId}, ${folder}, ${edits} where ${edits}::jsonb <> '{}'
      on conflict (source_id, folder) do update set edits = excluded.edits || f.edits`);
    await layAgain(
      this.db,
      sql`source_id = ${sourceId} and is_within(folder, ${folder})`,
    );
  }

  dropFolderEdits(sourceId, folders) {
    return this.db.run(sql`
      delete from folder_edits where source_id = ${sourceId} and folder = any(${folders})`);
  }

  changeChannelRules(change) {
    return changeChannelRules(this.db, change);
  }

  /** The profiles that see only chosen sources, and not this one. */
  profilesWithout(sourceId) {
    return this.db.many(
      sql`select id, source_ids from profiles where ${sourceId} <> all(source_ids)`,
    );
  }

  tick(profileId, sourceId) {
    return this.db.run(sql`
      update profiles set source_ids = source_ids || ${sourceId}::uuid
      where id = ${profileId} and source_ids is not null`);
  }

  /** Once all of a removed source's items have returned, profiles that have `sourceId` drop it. */
  untickEmptied(removedId, sourceId) {
    const untick = untickEverywhere(removedId);
    return this.db.run(sql`
      ${untick} and ${sourceId} = any(source_ids) and not exists (
        select from sources s where id = ${removedId} and ${isAwaitingReturn})`);
  }

  forgetSpentLogins() {
    return this.db.run(FORGET_SPENT_LOGINS);
  }
}
