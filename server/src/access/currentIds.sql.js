import sql from 'sql-template-tag';

/** The id itself or, if its item was merged into another, the id of that other. */
export const currentIdOf = id => sql`coalesce(
  (select successor_id from items where id = ${id} and match_key is null), ${id})`;

/** Resolves to `currentIdOf` each of these ids, in their order. */
export async function currentIdsOf(db, ids) {
  const retired = await db.many(sql`
    select id, successor_id from items
    where id = any(${ids}) and successor_id is not null and match_key is null`);
  const successors = new Map(retired.map(row => [row.id, row.successorId]));
  return ids.map(id => successors.get(id) ?? id);
}
