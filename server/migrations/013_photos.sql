-- Up Migration

-- The day under which the timeline shows a shot. A few seconds of video beside a
-- picture of its name is the moving half of a Live Photo, and has none, so that
-- the photo is there only once.
alter table items add column timeline_day date generated always as (
  case
    when kind = 'homevideo' and duration_sec < 4
      and artwork -> 'primary' ->> 'from' = 'file' then null
    else taken_at::date
  end
) stored;

-- These hold all that the visibility rule reads, so that counting every day or
-- every folder reads no rows.
create index shots_by_day
  on items (timeline_day, kind, missing, source_id, subscription_id, min_age)
  where kind in ('photo', 'homevideo');
create index shots_by_folder
  on items (source_id, folder, timeline_day, kind, missing, subscription_id, min_age)
  where kind in ('photo', 'homevideo');

-- Down Migration

alter table items drop column timeline_day;
