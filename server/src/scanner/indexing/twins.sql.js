import sql from 'sql-template-tag';

const MOST_COPIES = 10;

/**
 * Pairs the item of each file at these `paths` with the item of any file that has its
 * name and content, as rows of `(item_id, twin_id)`.
 */
export const twinsOf = (sourceId, paths) => sql`
  select own_version.item_id, twin_version.item_id as twin_id
  from files own
  join versions own_version on own_version.id = own.version_id
  cross join lateral (
    select version_id, path from files
    where partial_hash = own.partial_hash and id <> own.id limit ${MOST_COPIES}
  ) twin
  join versions twin_version on twin_version.id = twin.version_id
  where own.source_id = ${sourceId} and own.path = any(${paths})
    and split_part(twin.path, '/', -1) = split_part(own.path, '/', -1)`;
