import sql, { raw } from 'sql-template-tag';

/**
 * The 'genres' or 'moods' of the items `i` that meet `condition`, as rows of
 * `(name, item_count)`. Each comes once, in its most common spelling.
 */
export const labelsOf = (column, condition) => sql`(
  select (array_agg(name order by uses desc, name collate "C"))[1] as name,
    sum(uses) as item_count
  from (
    select name, sum(uses) as uses
    from (
      select i.${raw(column)} as names, count(*) as uses from items i
      where i.${raw(column)} <> '{}' and ${condition} group by 1
    ) lists, unnest(names) name
    group by name
  ) spellings
  group by lower_each(array[name])
) labels`;
