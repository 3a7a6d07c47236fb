import { Injectable } from '@nestjs/common';
import omit from 'lodash/omit';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { lockAllDetails, reviseItems } from '../details/details.sql';
import { afterFolderEdit, keepParentEdits } from './afterFolderEdit';

@Injectable()
export class EditsRepository extends Repository {
  item(id) {
    return this.db.one(sql`
      select i.carried_edits || i.edits as edits, i.origins, i.folder, i.source_id,
        s.name as source_name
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

  /** The item's children lose their own corrections of the `overruled` fields. */
  editItem(id, edits, overruled) {
    return this.#correct(async db => {
      await reviseItems(db, sql`id = ${id}`, item => ({
        edits: { ...item.edits, ...edits },
      }));
      await reviseItems(db, sql`parent_id = ${id}`, child => ({
        edits: omit(child.edits, overruled),
        carriedEdits: omit(child.carriedEdits, overruled),
      }));
    });
  }

  undoItem(id) {
    return this.#correct(async db => {
      await reviseItems(db, sql`id = ${id}`, () => ({
        edits: {},
        carriedEdits: {},
      }));
      await reviseItems(db, sql`parent_id = ${id}`, () => ({
        carriedEdits: {},
      }));
    });
  }

  /**
   * Changes a folder, `{ folder, edits }`, from `before` to `after`. The `overruled`
   * fields lose their earlier corrections anywhere in it. Resolves to its item count.
   */
  editFolder(sourceId, change) {
    const { folder, edits } = change.after;
    const isInside = sql`source_id = ${sourceId} and is_within(folder, ${folder})`;
    const isChildOutside = sql`(${isInside}) is not true and parent_id in (
      select id from items where ${isInside} and edits ?| ${change.overruled})`;
    return this.#correct(async db => {
      await reviseItems(db, isChildOutside, child =>
        keepParentEdits(child, change),
      );
      await db.run(sql`
        update folder_edits set edits = edits - ${change.overruled}::text[]
        where ${isInside}`);
      await db.run(sql`
        insert into folder_edits values (${sourceId}, ${folder}, ${edits})
        on conflict (source_id, folder) do update set edits = excluded.edits`);
      await db.run(sql`delete from folder_edits where edits = '{}'`);
      return reviseItems(db, isInside, item => afterFolderEdit(item, change));
    });
  }

  #correct(work) {
    return this.db.transaction(async db => {
      await lockAllDetails(db);
      return work(db);
    });
  }
}
