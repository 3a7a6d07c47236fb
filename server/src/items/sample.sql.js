import sql from 'sql-template-tag';

/**
 * The ids of up to `limit` items `i` that meet `condition`, starting at the id
 * `pivot` and wrapping around. Ids are random, so this is a fair sample.
 */
export function sampleOf(condition, { pivot, limit }) {
  const run = range => sql`(
    select i.id from items i where ${range} and ${condition}
    order by i.id limit ${limit}
  )`;
  return sql`(
    ${run(sql`i.id >= ${pivot}`)} union all ${run(sql`i.id < ${pivot}`)}
    limit ${limit}
  )`;
}
