-- Up Migration

alter table items
  add column taken_day date generated always as (taken_at::date) stored;

-- These hold all that the visibility rule reads, so that counting every day or
-- every folder reads no rows.
create index shots_by_day
  on items (taken_day, kind, missing, source_id, subscription_id, min_age)
  where kind in ('photo', 'homevideo');
create index shots_by_folder
  on items (source_id, folder, taken_day, kind, missing, subscription_id, min_age)
  where kind in ('photo', 'homevideo');

-- Down Migration

alter table items drop column taken_day;
