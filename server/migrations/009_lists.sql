-- Up Migration

create table playlists (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  name text not null,
  -- In order, with repeats. Nothing that happens to an item takes it out.
  item_ids uuid[] not null,
  -- Also its version, so it is no finer than JSON's milliseconds.
  updated_at timestamptz(3) not null
);

create index playlists_by_time on playlists (profile_id, updated_at, id);

-- The .m3u files that the last walk of each music source came across.
create table playlist_files (
  id uuid primary key default gen_random_uuid(),
  source_id uuid not null references sources on delete cascade,
  path text collate "C" not null,
  unique (source_id, path)
);

-- One row for each sitting with an item.
create table history (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  item_id uuid not null references items on delete cascade,
  -- The sitting's last report.
  played_at timestamptz not null
);

create index history_by_item on history (item_id, profile_id, played_at);
create index history_by_time on history (profile_id, played_at, id);

-- Down Migration

drop table history, playlist_files, playlists;
