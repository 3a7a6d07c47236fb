import sql from 'sql-template-tag';
import { WORK_KINDS } from '../../../contract/kinds';
import { itemWithId } from '../items/items.sql';

/**
 * Up to `limit` items `i` of a kind that meet `condition`, reading on from the id
 * `pivot` and round to it again. Ids are random, so this is a fair sample. The
 * condition is tried only on as many as it takes.
 */
export function sampleOf(kind, condition, { pivot, limit }) {
  // Only the list of kinds tells the planner that it may use `items_to_sample`.
  const run = range => sql`(
    select id from items
    where kind = ${kind} and kind = any(${WORK_KINDS}) and ${range}
    order by id
  )`;
  return sql`lateral (
    select i.* from (
      ${run(sql`id >= ${pivot}`)} union all ${run(sql`id < ${pivot}`)}
    ) shuffled, ${itemWithId(sql`shuffled.id`)}
    where ${condition} limit ${limit}
  )`;
}
