import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { analyzeAfter } from '../core/statistics';
import { SEARCHED_COLUMNS } from './search.sql';

const takeQueued = (queries, limit) =>
  queries.column(sql`
    delete from search_queue where position in (
      select position from search_queue order by position limit ${limit}
    )
    returning item_id`);

const sortWaitingTerms = queries =>
  queries.run(sql`select gin_clean_pending_list('search_entries_by_term')`);

async function replaceEntries(queries, itemIds, entries) {
  const spellings = new Set(entries.flatMap(entry => entry.spellings));
  await queries.run(
    sql`delete from search_entries where item_id = any(${itemIds})`,
  );
  await queries.run(sql`
    insert into search_entries (item_id, terms)
    select id, array_to_tsvector(string_to_array(terms, ' '))
    from unnest(
      ${entries.map(entry => entry.id)}::uuid[],
      ${entries.map(entry => entry.terms.join(' '))}::text[]
    ) entry (id, terms)`);
  await queries.run(sql`
    insert into search_words select unnest(${[...spellings]}::text[])
    on conflict do nothing`);
}

@Injectable()
export class SearchIndexRepository extends Repository {
  /** How many changes wait to be indexed, counting no further than `limit`. */
  backlog(limit) {
    return this.db.value(sql`
      select count(*) from (
        select from search_queue limit ${limit}
      ) waiting`);
  }

  /** Indexes the oldest changes with `entriesOf`, and resolves to their number. */
  indexQueued(limit, entriesOf) {
    return this.db.transaction(async queries => {
      const itemIds = await takeQueued(queries, limit);
      const items = await queries.many(
        sql`select ${SEARCHED_COLUMNS} from items i where i.id = any(${itemIds})`,
      );
      // PostgreSQL sorts the terms of the batch before while these are worked out.
      const [entries] = await Promise.all([
        entriesOf(items),
        sortWaitingTerms(queries),
      ]);
      await replaceEntries(queries, itemIds, entries);
      if (!(await queries.value(sql`select exists (table search_queue)`))) {
        await sortWaitingTerms(queries);
      }
      return itemIds.length;
    });
  }

  /** Call it as the count of indexed changes rises from `earlierCount` to `count`. */
  refreshStatistics(count, earlierCount) {
    const tables = ['search_entries', 'search_words'];
    return analyzeAfter(this.db, tables, count, earlierCount);
  }
}
