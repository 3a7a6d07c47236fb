-- Up Migration

alter table items
  -- The title to sort by, where it is not the one that is shown.
  add column sort_as text,
  -- What viewers elsewhere think of it, from 0 to 10.
  add column score double precision,
  add column studios text[] not null default '{}',
  -- The pictures that imports brought. They have the shape of `artwork`.
  add column imported_artwork jsonb not null default '{}',
  -- The date to go back to, while `added_at` is one that an import gave.
  add column own_added_at timestamptz,
  -- A generated column can't be changed, so this one is made again with its indexes.
  drop column sort_title;

alter table items add column sort_title text collate "C" not null
  generated always as (sort_key(coalesce(sort_as, title))) stored;
create index items_by_title on items (kind, sort_title, id)
  include (missing, source_id, subscription_id, min_age);
create index items_by_year on items (kind, year_key, sort_title, id)
  include (missing, source_id, subscription_id, min_age);

drop trigger queue_changed_item on items;
create trigger queue_changed_item after update on items for each row
  when (
    (old.kind, old.title, old.year, old.description, old.genres, old.moods,
      old.people, old.collection, old.series_title, old.artist, old.artists,
      old.album, old.folder, old.original_title, old.studios)
    is distinct from
    (new.kind, new.title, new.year, new.description, new.genres, new.moods,
      new.people, new.collection, new.series_title, new.artist, new.artists,
      new.album, new.folder, new.original_title, new.studios)
  )
  execute function queue_items_for_search();

-- Another server's data folder, or a folder of catalogue files.
create table imports (
  id uuid primary key default gen_random_uuid(),
  product text not null,
  path text not null,
  state text not null default 'reading'
    check (state in ('reading', 'ready', 'importing', 'done', 'failed', 'takingBack')),
  -- Why it failed.
  problem text,
  -- [{ kind, matchedCount, unmatchedCount }], as it was last read.
  counts jsonb not null default '[]',
  repeats_daily boolean not null default false,
  created_at timestamptz not null default clock_timestamp(),
  -- When a run last began, and when one last came to its end.
  started_at timestamptz,
  done_at timestamptz,
  unique (product, path)
);

create table import_accounts (
  import_id uuid not null references imports on delete cascade,
  -- Its id in the other server.
  id text not null,
  name text not null,
  -- { watchedCount, resumeCount, favoriteCount, playlistCount }
  counts jsonb not null,
  -- Null while the account is left out.
  profile_id uuid references profiles on delete set null,
  primary key (import_id, id)
);

-- What the last reading could not match.
create table import_misses (
  import_id uuid not null references imports on delete cascade,
  place integer not null,
  kind text not null,
  title text not null,
  path text,
  reason text not null,
  primary key (import_id, place)
);

-- What each import says of an item. src/details/imports.sql.js lays these over it.
create table imported_details (
  import_id uuid not null references imports on delete cascade,
  item_id uuid not null references items on delete cascade,
  details jsonb not null,
  artwork jsonb not null,
  added_at timestamptz,
  primary key (item_id, import_id)
);

-- What each account of an import did with an item, and so what to take back.
create table imported_viewings (
  import_id uuid not null references imports on delete cascade,
  account_id text not null,
  profile_id uuid not null references profiles on delete cascade,
  item_id uuid not null references items on delete cascade,
  -- src/imports/viewings/viewings.js says what this holds.
  viewing jsonb not null,
  -- The profile's progress as it would be with no import; null for none.
  own_progress jsonb,
  primary key (item_id, profile_id, import_id, account_id)
);

create table imported_playlists (
  import_id uuid not null references imports on delete cascade,
  account_id text not null,
  -- Its id in the other server.
  key text not null,
  profile_id uuid not null references profiles on delete cascade,
  -- Null once the viewer has deleted it, so that it is not brought again.
  playlist_id uuid references playlists on delete set null,
  -- The playlist's `updated_at` for as long as only the import has written it.
  written_at timestamptz(3) not null,
  primary key (import_id, account_id, key)
);

-- Down Migration

drop table imported_playlists, imported_viewings, imported_details, import_misses,
  import_accounts, imports;

drop trigger queue_changed_item on items;
create trigger queue_changed_item after update on items for each row
  when (
    (old.kind, old.title, old.year, old.description, old.genres, old.moods,
      old.people, old.collection, old.series_title, old.artist, old.artists,
      old.album, old.folder, old.original_title)
    is distinct from
    (new.kind, new.title, new.year, new.description, new.genres, new.moods,
      new.people, new.collection, new.series_title, new.artist, new.artists,
      new.album, new.folder, new.original_title)
  )
  execute function queue_items_for_search();

alter table items drop column sort_title, drop column sort_as, drop column score,
  drop column studios, drop column imported_artwork, drop column own_added_at;

alter table items add column sort_title text collate "C" not null
  generated always as (sort_key(title)) stored;
create index items_by_title on items (kind, sort_title, id)
  include (missing, source_id, subscription_id, min_age);
create index items_by_year on items (kind, year_key, sort_title, id)
  include (missing, source_id, subscription_id, min_age);
