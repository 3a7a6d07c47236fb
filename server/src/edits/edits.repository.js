import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Database } from '../core/database';
import { handDownRatings, takeBackRatings } from './seasonRatings.sql';

// Any write to an item has the `lay_edits_over_item` trigger work its
// corrections out again, also one that takes nothing from `edits`.
const relayEdits = (queries, condition, overruled = []) =>
  queries.run(sql`
    update items set edits = edits - ${overruled}::text[],
      carried_edits = carried_edits - ${overruled}::text[]
    where ${condition}`);

const inFolder = (sourceId, folder) =>
  sql`source_id = ${sourceId} and is_within(folder, ${folder})`;

/** `edits` are column values, by the columns' own names. */
@Injectable()
@Dependencies(Database)
export class EditsRepository {
  constructor(db) {
    this.db = db;
  }

  item(id) {
    return this.db.one(sql`
      select i.carried_edits || i.edits as edits, i.people, i.folder, i.source_id,
        i.scanned -> 'people' as scanned_people, s.name as source_name
      from items i left join sources s on s.id = i.source_id where i.id = ${id}`);
  }

  hasSource(id) {
    return this.db.one(
      sql`select from sources where id = ${id} and removed_at is null`,
    );
  }

  foldersAround(sourceId, folder) {
    return this.db.many(sql`
      select f.folder, f.edits from folder_edits f
      where f.source_id = ${sourceId} and is_within(${folder}, f.folder)`);
  }

  /** `sharedColumns` replace what the item's children were given one by one. */
  editItem(id, edits, sharedColumns) {
    return this.db.transaction(async queries => {
      await queries.run(
        sql`update items set edits = edits || ${edits} where id = ${id}`,
      );
      await relayEdits(queries, sql`parent_id = ${id}`, sharedColumns);
    });
  }

  undoItem(id) {
    return this.db.transaction(async queries => {
      await queries.run(sql`
        update items set edits = '{}', carried_edits = '{}' where id = ${id}`);
      await queries.run(sql`
        update items set carried_edits = '{}' where parent_id = ${id}`);
    });
  }

  /** `overruled` columns lose their earlier corrections anywhere in the folder. */
  editFolder({ sourceId, folder }, edits, overruled) {
    const isThisFolder = sql`f.source_id = ${sourceId} and f.folder = ${folder}`;
    return this.db.transaction(async queries => {
      await queries.run(takeBackRatings(isThisFolder));
      await queries.run(sql`
        update folder_edits set edits = edits - ${overruled}::text[]
        where ${inFolder(sourceId, folder)}`);
      await queries.run(sql`
        insert into folder_edits values (${sourceId}, ${folder}, ${edits})
        on conflict (source_id, folder) do update set edits = excluded.edits`);
      await queries.run(sql`delete from folder_edits where edits = '{}'`);
      // A series or album must lose its own before its children inherit again.
      await relayEdits(
        queries,
        sql`${inFolder(sourceId, folder)} and edits ?| ${overruled}::text[]`,
        overruled,
      );
      const itemCount = await relayEdits(
        queries,
        inFolder(sourceId, folder),
        overruled,
      );
      await queries.run(handDownRatings(isThisFolder));
      return itemCount;
    });
  }
}
