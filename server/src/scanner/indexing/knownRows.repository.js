import sql from 'sql-template-tag';
import { PARENT_KINDS } from '../../../../contract/kinds';
import { storableJson } from '../../core/storableJson';
import { columnsOf } from '../../details/itemColumns.sql';
import { SCANNED_FACTS } from '../../reading/describe/toItem';

const MOST_LOST_COPIES = 1000;
const FACTS = columnsOf(SCANNED_FACTS, 'i.');

const hasSettledFile = itemId => sql`exists (
  select from versions v, lateral (
    select from files f
    where f.version_id = v.id and not f.missing and not exists (
      select from scan_changes c
      where c.source_id = f.source_id and c.path = f.path offset 0
    ) limit 1
  ) settled
  where v.item_id = ${itemId} offset 0)`;

/** What the library already holds that bears on a batch of readings. */
export class KnownRowsRepository {
  constructor(db) {
    this.db = db;
  }

  /** The files at these paths, and the missing ones with this content. */
  files(sourceId, paths, partialHashes) {
    return this.db.many(sql`
      with known as (
        select f.id from unnest(${paths}::text[]) wanted, lateral (
          select id from files
          where source_id = ${sourceId} and path = wanted limit 1
        ) f
        union
        select f.id from unnest(${partialHashes}::text[]) wanted, lateral (
          select id, source_id from files
          where partial_hash = wanted and missing limit ${MOST_LOST_COPIES}
        ) f
        where f.source_id = ${sourceId}
      )
      select f.* from known, lateral (
        select f.id, f.path, f.modified_ms, f.partial_hash, f.revision,
          f.missing, f.version_id, v.item_id, i.match_key, i.season, i.episode,
          i.track_no
        from files f
        join versions v on v.id = f.version_id
        join items i on i.id = v.item_id
        where f.id = known.id limit 1
      ) f
      order by f.path`);
  }

  /**
   * The items with these keys or ids, and their parents. One `isHeld` while a
   * file that this scan is not about to read stands for it.
   */
  items(sourceId, keys, ids) {
    return this.db.many(sql`
      with named as (
        select i.* from json_to_recordset(${storableJson(keys)})
          wanted (kind text, "matchKey" text),
        lateral (
          select id, parent_id from (
            select id, parent_id, missing from items
            where source_id = ${sourceId} and kind = wanted.kind
              and match_key = wanted."matchKey"
            offset 0
          ) namesakes
          order by missing limit 1
        ) i
        union all
        select id, parent_id from items where id = any(${ids}::uuid[])
      )
      select i.id, i.source_id, i.origins, i.edits, i.carried_edits, ${FACTS},
        case when i.kind = 'artist' then not i.missing
          when i.kind = any(${PARENT_KINDS}) then exists (
            select from items child
            where child.parent_id = i.id and child.kind <> 'extra'
              and ${hasSettledFile(sql`child.id`)} offset 0)
          else ${hasSettledFile(sql`i.id`)}
        end as is_held
      from items i
      where i.id = any(array(select unnest(array[id, parent_id]) from named))`);
  }

  /** The files that these items have at other paths. */
  otherFiles(itemIds, paths) {
    return this.db.many(sql`
      select v.item_id, v.key, f.*
      from versions v, lateral (
        select version_id, part_no, duration_sec from files
        where version_id = v.id and not missing and path <> all(${paths})
        offset 0
      ) f
      where v.item_id = any(${itemIds}::uuid[])`);
  }
}
