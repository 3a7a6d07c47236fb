import { Injectable } from '@nestjs/common';
import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';
import { Repository } from '../../../core/repository';
import { unpackLines } from './blocks';
import { cellsOf, idAt } from './cells';
import { groupOf } from './layout';

const LAST_CHARACTER = '\u{10ffff}';

/** A few at a time, so that neither memory nor other requests suffer from a large lookup. */
async function* blocksWith(db, file, groups) {
  await db.run(sql`
    declare blocks cursor for
    select distinct on (number) lines
    from unnest(${groups}::integer[]) wanted
    join catalogue_blocks on groups @> array[wanted]
    where file = ${file.name} order by number`);
  let blocks;
  do {
    blocks = await db.column(sql`fetch 50 from blocks`);
    yield* blocks;
  } while (blocks.length > 0);
}

/** Ids are numbers here. */
@Injectable()
export class CatalogueRepository extends Repository {
  loadedFiles() {
    return this.db.many(sql`select name, revision from catalogue_files`);
  }

  clear() {
    return this.db.run(
      sql`truncate catalogue_blocks, catalogue_keys, catalogue_files`,
    );
  }

  findKeys(keys) {
    return this.db.many(sql`
      select key, title_id, bool_or(is_main_title) as is_main_title
      from catalogue_keys where key = any(${keys})
      group by key, title_id order by key, title_id`);
  }

  /** The ids of the best known titles that have a key with this beginning. */
  searchKeys(beginning, limit) {
    // One title can have many names that begin alike.
    return this.db.column(sql`
      select title_id from (
        select title_id, vote_count, key from catalogue_keys
        where key between ${beginning} and ${beginning + LAST_CHARACTER}
        order by vote_count desc, key limit ${limit * 50}
      ) best
      group by title_id order by max(vote_count) desc, min(key), title_id
      limit ${limit}`);
  }

  /** The cells of each of a file's lines that is about one of the ids. */
  rowsOf(file, ids) {
    const wanted = new Set(ids);
    const groups = uniq(ids.map(id => groupOf(file, id)));
    return this.db.transaction(async db => {
      const rows = [];
      for await (const block of blocksWith(db, file, groups)) {
        for (const line of unpackLines(block)) {
          if (wanted.has(idAt(line, file.idColumn))) {
            rows.push(cellsOf(line));
          }
        }
      }
      return rows;
    });
  }
}
