import sql from 'sql-template-tag';

/** Gives the first owner the watched marks from NFO files. Without one, they wait. */
export const handOverImportedMarks = db =>
  db.run(sql`
    with owner as (
      select id from profiles where is_owner order by created_at limit 1
    ), marks as (
      delete from imported_marks using owner returning owner.id, item_id, watched_at
    )
    insert into progress (profile_id, item_id, finished, watched_at, updated_at)
    select id, item_id, true, watched_at, watched_at from marks
    on conflict do nothing`);
