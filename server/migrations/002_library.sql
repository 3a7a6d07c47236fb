-- Up Migration

create table sources (
  id uuid primary key default gen_random_uuid(),
  type text not null
    check (type in ('movies', 'tv', 'music', 'photos', 'homevideos', 'studio')),
  name text not null,
  -- { kind: 'folder', path }
  location jsonb not null,
  needs_studio boolean not null default false,
  state text not null default 'online' check (state in ('online', 'offline')),
  problem text,
  -- Null until a first scan has run to its end.
  scanned_at timestamptz,
  -- Set before a scan changes a row and cleared by its last phase, so that a
  -- scan which was killed in between is finished by the next.
  needs_tidying boolean not null default false,
  created_at timestamptz not null default now()
);

-- Everything that a list can show. What lists filter and sort by stands on the
-- row itself, so an episode repeats its series' title, genres and age rating.
create table items (
  id uuid default gen_random_uuid(),
  kind text not null,
  source_id uuid references sources on delete cascade,
  subscription_id uuid,
  -- An episode's series, a track's album, an extra's movie or series.
  parent_id uuid references items on delete cascade,
  -- What the name or the tags say the item is; equal keys are one item.
  match_key text collate "C",
  title text not null,
  -- Its title in its own language, which only Search reads.
  original_title text,
  year integer,
  description text,
  genres text[] not null default '{}',
  moods text[] not null default '{}',
  -- [{ name, role, character, picture }]
  people jsonb not null default '[]',
  age_rating text,
  min_age integer,
  collection text,
  series_title text,
  season integer,
  episode integer,
  episode_end integer,
  -- The credit as shown, and each artist in it.
  artist text,
  artists text[] not null default '{}',
  -- A track's artist items, those of its album among them.
  artist_ids uuid[] not null default '{}',
  -- An album that no tag gives an artist takes one from its tracks.
  is_artist_guessed boolean not null default false,
  album text,
  disc_no integer,
  track_no integer,
  duration_sec double precision,
  hdr boolean not null default false,
  -- The time on the camera's clock, which has no zone.
  taken_at timestamp,
  width integer,
  height integer,
  camera_meta jsonb,
  -- The folder inside the source, with forward slashes; '' at its top.
  folder text,
  -- Where each picture comes from: { primary, backdrop, logo }.
  artwork jsonb not null default '{}',
  thumbhash text,
  added_at timestamptz not null default now(),
  -- When the scan that first listed it began.
  found_at timestamptz not null default now(),
  -- The series or album to which one of its children last moved.
  successor_id uuid,
  -- What an extra's place says it belongs to: { kind, matchKey, folder }.
  extra_of jsonb,
  -- True while none of its files, or of its children's, can be found.
  missing boolean not null default false,
  is_live boolean not null default false,
  -- With these, going through a long playlist or history reads no rows.
  primary key (id) include (
    kind, parent_id, season, episode, duration_sec, is_live,
    missing, source_id, subscription_id, min_age
  )
);

create index items_by_match_key on items (source_id, kind, match_key);
create index items_missing on items (source_id) where missing;
create index albums_by_title on items (kind, title) where kind = 'album';
create index items_by_parent on items (parent_id) where parent_id is not null;

create table versions (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items on delete cascade,
  -- Files of one item with an equal key are the parts of one version.
  key text,
  label text,
  duration_sec double precision,
  intro_start_sec double precision,
  intro_end_sec double precision,
  credits_start_sec double precision
);

create index versions_by_item on versions (item_id);

create table files (
  id uuid primary key default gen_random_uuid(),
  source_id uuid not null references sources on delete cascade,
  -- Null for a file that has never been readable.
  version_id uuid references versions on delete cascade,
  part_no integer not null default 1,
  -- Inside the source, with forward slashes, spelled as on the disk.
  path text collate "C" not null,
  size bigint not null,
  modified_ms bigint not null,
  partial_hash text collate "C",
  -- Of its size, its date and its sidecars. Null makes the next scan read it.
  fingerprint text,
  -- Changes with the content, and keys every cache. Safe as a file name.
  revision text not null,
  duration_sec double precision,
  -- Tracks and chapters from ffprobe; null until enriched or first opened.
  probe jsonb,
  -- A track's { container, codec }, where the scan could tell without ffprobe.
  header_format jsonb,
  -- Subtitle and lyric files that go with it: [{ path, size, modifiedMs }].
  companions jsonb not null default '[]',
  -- The enriching steps still to run.
  pending text[] not null default '{}',
  problem text,
  -- Its sidecars that could not be read: [{ path, message }].
  warnings jsonb,
  missing boolean not null default false,
  unique (source_id, path)
);

create index files_by_version on files (version_id);
create index files_by_content on files (partial_hash, missing);
create index files_to_enrich on files (source_id, path)
  where pending <> '{}' and not missing;
create index files_with_problems on files (source_id)
  where problem is not null or warnings is not null;

-- Folders and links that the last walk could not enter.
create table unreadable_paths (
  source_id uuid not null references sources on delete cascade,
  path text collate "C" not null,
  reason text not null,
  primary key (source_id, path)
);

create view source_problems as
  select source_id, path, reason from unreadable_paths
  union
  select source_id, path, problem from files
  where problem is not null and not missing
  union
  select source_id, warning ->> 'path', warning ->> 'message'
  from files, jsonb_array_elements(warnings) warning
  where warnings is not null and not missing;

-- What the running scan has still to do. Every scan fills it afresh.
create unlogged table scan_changes (
  source_id uuid not null,
  path text collate "C" not null,
  -- What the walk found there; null for a known file that is gone.
  found json,
  primary key (source_id, path)
);

-- Watched marks from NFO files, which wait here until there is an owner.
create table imported_marks (
  item_id uuid primary key references items on delete cascade,
  watched_at timestamptz not null
);

create function hand_over_imported_marks() returns trigger
language plpgsql set search_path from current as $$
declare
  owner_id uuid := (select id from profiles where is_owner order by created_at limit 1);
begin
  with marks as (delete from imported_marks where owner_id is not null returning *)
  insert into progress (profile_id, item_id, finished, watched_at, updated_at)
  select owner_id, item_id, true, watched_at, watched_at from marks
  on conflict do nothing;
  return null;
end $$;

create trigger hand_over_to_new_owner after insert on profiles
  execute function hand_over_imported_marks();

create trigger hand_over_new_marks after insert on imported_marks
  execute function hand_over_imported_marks();

-- Down Migration

drop function hand_over_imported_marks cascade;
drop view source_problems;
drop table imported_marks, scan_changes, unreadable_paths;
drop table files, versions, items, sources;
