import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { kindsWhere, PARENT_KINDS } from '../../../../contract/kinds';
import { Repository } from '../../core/repository';
import { analyzeAfter } from '../../core/statistics';

export const presentFilesOf = itemId => sql`
  select f.id from versions v join files f on f.version_id = v.id
  where v.item_id = ${itemId} and not f.missing`;

const HAS_PRESENT_FILE = sql`exists (${presentFilesOf(sql`i.id`)})`;

/** Settles what follows from files having gone, or come back. */
@Injectable()
export class LossesRepository extends Repository {
  refreshMissingPlayables(sourceId) {
    const kinds = kindsWhere(kind => kind.hasFiles && kind.isListed);
    return this.#refreshMissing(sourceId, kinds, HAS_PRESENT_FILE);
  }

  refreshMissingExtras(sourceId) {
    return this.#refreshMissing(sourceId, ['extra'], HAS_PRESENT_FILE);
  }

  refreshMissingParents(sourceId) {
    const hasPresentChild = sql`exists (
      select from items child
      where child.parent_id = i.id and not child.missing
        and child.kind <> 'extra')`;
    return this.#refreshMissing(sourceId, PARENT_KINDS, hasPresentChild);
  }

  refreshMissingArtists(sourceId) {
    const hasPresentTrack = sql`i.id in (
      select distinct unnest(artist_ids) from items
      where source_id = ${sourceId} and kind = 'track' and not missing)`;
    return this.#refreshMissing(sourceId, ['artist'], hasPresentTrack);
  }

  /**
   * Where the picture of a series, album or artist came out of a file that is gone,
   * this has another of its files read again. Resolves to the paths of those files.
   */
  replaceLostPictures(sourceId) {
    return this.#readAgain(sql`
      lost as (
        select distinct unnest(i.artist_ids || i.parent_id) as group_id, f.path
        from files f
        join versions v on v.id = f.version_id
        join items i on i.id = v.item_id
        where f.source_id = ${sourceId} and f.missing
      ), bare as (
        update items i set artwork = i.artwork - array(
          select key from jsonb_each(i.artwork) where value ->> 'path' = lost.path)
        from lost
        where i.id = lost.group_id and not i.missing and lost.path in (
          select value ->> 'path' from jsonb_each(i.artwork))
        returning i.id, i.kind
      ), stale as (
        select case when kind = 'artist'
          then (select id from items
            where source_id = ${sourceId} and kind = 'track' and not missing
              and bare.id = any(artist_ids) limit 1)
          else (select id from items
            where parent_id = bare.id and kind <> 'extra' and not missing
            order by season = 0, season, episode, disc_no, track_no limit 1)
        end as item_id
        from bare
      )`);
  }

  /**
   * An item that has lost one version of several forgets it, and is described
   * afresh by the files that are left. Resolves to their paths.
   */
  async dropReplacedVersions(sourceId) {
    await this.db.run(sql`
      delete from files part
      where source_id = ${sourceId} and missing and (version_id is null or exists (
        select from files where version_id = part.version_id
          and part_no = part.part_no and not missing))`);
    return this.#readAgain(sql`
      stale as (
        delete from versions dead
        where id in (
            select version_id from files where source_id = ${sourceId} and missing)
          and not exists (
            select from files where version_id = dead.id and not missing)
          and exists (${presentFilesOf(sql`dead.item_id`)})
        returning item_id
      )`);
  }

  async #refreshMissing(sourceId, kinds, isPresent) {
    const isMissing = sql`(not ${isPresent})`;
    const changedCount = await this.db.run(sql`
      update items i set missing = ${isMissing}
      where source_id = ${sourceId} and kind = any(${kinds})
        and missing <> ${isMissing}`);
    await analyzeAfter(this.db, ['items'], changedCount);
  }

  /** `steps` are `with` queries. The one named `stale` gives the items to read again. */
  #readAgain(steps) {
    return this.db.column(sql`
      with ${steps}
      update files f set fingerprint = null
      from stale join versions v using (item_id)
      where f.version_id = v.id and not f.missing
      returning path`);
  }
}
