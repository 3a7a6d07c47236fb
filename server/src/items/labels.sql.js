import sql, { raw } from 'sql-template-tag';

/**
 * Each list of labels in `column`, as `(names, uses)`. Many items have the same
 * list, so its hash is counted in an index, and only one of those items is read.
 * Asking for it in the index's order keeps the planner from searching the table.
 */
function listsOf(column, condition) {
  const [names, hash] = [raw(column), raw(`${column}_hash`)];
  return sql`
    select (
      select ${names} from items
      where kind = i.kind and ${hash} = i.${hash} and ${names} <> '{}'
      order by missing limit 1
    ) as names, uses
    from (
      select i.kind, i.${hash}, count(*) as uses from items i
      where i.${names} <> '{}' and ${condition} group by 1, 2
    ) i`;
}

/**
 * The 'genres' or 'moods' of the items `i` that meet `condition`, as rows of
 * `(name, item_count)`. Each comes once, in its most common spelling.
 */
export const labelsOf = (column, condition) => sql`(
  select (array_agg(name order by uses desc, name collate "C"))[1] as name,
    sum(uses) as item_count
  from (
    select name, sum(uses) as uses
    from (${listsOf(column, condition)}) lists, unnest(names) name
    group by name
  ) spellings
  group by lower_each(array[name])
) labels`;
