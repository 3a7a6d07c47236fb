import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';
import { PARENT_KINDS } from '../../../../contract/kinds';
import { Repository } from '../../core/repository';
import { storableJson } from '../../core/storableJson';
import { columnsOf } from '../../details/itemColumns.sql';
import { SCANNED_FACTS } from '../../reading/describe/toItem';

const MOST_LOST_COPIES = 1000;
const FACTS = columnsOf(SCANNED_FACTS, 'i.');

const hasSettledFile = itemId => sql`exists (
  select from versions v join files f on f.version_id = v.id
  where v.item_id = ${itemId} and not f.missing and not exists (
    select from scan_changes c where (c.source_id, c.path) = (f.source_id, f.path)))`;

/** What the library already holds that bears on a batch of readings. */
export class KnownRowsRepository extends Repository {
  /** The files at these paths, and the missing ones with this content. */
  files(sourceId, paths, partialHashes) {
    return this.db.many(sql`
      with known as (
        select * from files where source_id = ${sourceId} and path = any(${paths})
        union all
        select lost.* from unnest(${partialHashes}::text[]) wanted, lateral (
          select * from files
          where source_id = ${sourceId} and partial_hash = wanted and missing
          limit ${MOST_LOST_COPIES}
        ) lost
      )
      select distinct f.id, f.path, f.modified_ms, f.partial_hash, f.revision,
        f.missing, f.version_id, v.item_id, i.match_key, i.season, i.episode,
        i.track_no
      from known f
      join versions v on v.id = f.version_id
      join items i on i.id = v.item_id
      order by f.path`);
  }

  /**
   * The items with these keys or ids, and their parents. One `hasOtherFiles` if it
   * has a file that this scan is not about to read.
   */
  async items(sourceId, keys, ids) {
    const named = await this.db.many(sql`
      (
        select distinct on (i.kind, i.match_key) i.id, i.parent_id
        from json_to_recordset(${storableJson(keys)})
          wanted (kind text, "matchKey" text)
        join items i on (i.kind, i.match_key) = (wanted.kind, wanted."matchKey")
        where i.source_id = ${sourceId}
        order by i.kind, i.match_key, i.missing
      ) union all
      select id, parent_id from items where id = any(${ids})`);
    const wantedIds = named.flatMap(item => [item.id, item.parentId]);
    return this.db.many(sql`
      select i.id, i.source_id, i.origins, i.edits, i.carried_edits, ${FACTS},
        case when i.kind = 'artist' then not i.missing
          when i.kind = any(${PARENT_KINDS}) then exists (
            select from items child
            where child.parent_id = i.id and child.kind <> 'extra'
              and ${hasSettledFile(sql`child.id`)})
          else ${hasSettledFile(sql`i.id`)}
        end as has_other_files
      from items i
      where i.id = any(${uniq(wantedIds)})`);
  }

  /** The files that these items have at other paths. */
  otherFiles(itemIds, paths) {
    return this.db.many(sql`
      select v.item_id, v.key, f.version_id, f.part_no, f.duration_sec
      from versions v join files f on f.version_id = v.id
      where v.item_id = any(${itemIds})
        and not f.missing and f.path <> all(${paths})`);
  }
}
