-- Up Migration

create table progress (
  profile_id uuid not null references profiles on delete cascade,
  item_id uuid not null references items on delete cascade,
  position_sec double precision not null default 0,
  -- Whether this position is at the item's end.
  finished boolean not null default false,
  -- When it was last seen to the end. Starting it again leaves this as it is.
  watched_at timestamptz,
  -- When the viewer last took the watched mark away.
  unwatched_at timestamptz,
  -- Taken off Home by the viewer, until it is played again.
  dismissed boolean not null default false,
  updated_at timestamptz not null,
  primary key (profile_id, item_id)
);

create index progress_by_item on progress (item_id);
create index progress_by_time on progress (profile_id, updated_at);

create table favorites (
  profile_id uuid not null references profiles on delete cascade,
  item_id uuid not null references items on delete cascade,
  created_at timestamptz not null default now(),
  primary key (profile_id, item_id)
);

create index favorites_by_item on favorites (item_id);
create index favorites_by_time on favorites (profile_id, created_at, item_id);

-- Down Migration

drop table favorites, progress;
