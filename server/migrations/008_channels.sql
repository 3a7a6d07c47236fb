-- Up Migration

create table channels (
  id uuid primary key default gen_random_uuid(),
  number integer not null unique,
  name text not null,
  rules jsonb not null,
  play_order text not null check (play_order in ('shuffle', 'sequential')),
  schedule_epoch timestamptz not null,
  -- What had played in the round that was under way when its first run began.
  played_ids uuid[] not null default '{}'
);

-- A stretch of a schedule: its entries play back to back, and round again if
-- it has not ended by then. No key refers to items, so that deleting a source
-- leaves no hole.
create table channel_runs (
  channel_id uuid not null references channels on delete cascade,
  start_ms bigint not null,
  end_ms bigint not null check (end_ms > start_ms),
  -- [{ itemId, lengthMs, inPlaceOf? }]
  entries json not null,
  -- Each item of `entries` once, to check who may see the channel.
  item_ids uuid[] not null,
  primary key (channel_id, start_ms)
);

-- Items that are alike in these are allowed to the same profiles.
create index items_by_audience
  on items (kind, coalesce(source_id, subscription_id), coalesce(min_age, -1));

-- Down Migration

drop index items_by_audience;
drop table channel_runs, channels;
