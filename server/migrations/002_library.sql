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
  scanned_at timestamptz,
  created_at timestamptz not null default now()
);

-- Everything that a list can show. What lists filter and sort by stands on the
-- row itself, so an episode repeats its series' title, genres and age rating.
create table items (
  id uuid primary key default gen_random_uuid(),
  kind text not null,
  source_id uuid references sources on delete cascade,
  subscription_id uuid,
  -- An episode's series, a track's album, an extra's movie or series.
  parent_id uuid references items on delete cascade,
  -- What the name or the tags say the item is; equal keys are one item.
  match_key text,
  title text not null,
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
  -- True while none of its files, or of its children's, can be found.
  missing boolean not null default false
);

create index items_by_match_key on items (source_id, kind, match_key);
create index items_by_parent on items (parent_id) where parent_id is not null;

create table versions (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null references items on delete cascade,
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
  path text not null,
  size bigint not null,
  modified_ms bigint not null,
  partial_hash text,
  -- Changes with the content, and keys every cache. Safe as a file name.
  revision text not null,
  duration_sec double precision,
  -- Tracks and chapters from ffprobe; null until enriched or first opened.
  probe jsonb,
  -- Subtitle and lyric files that go with it: [{ path, size, modifiedMs }].
  companions jsonb not null default '[]',
  -- The enriching steps still to run.
  pending text[] not null default '{}',
  problem text,
  missing boolean not null default false,
  unique (source_id, path)
);

create index files_by_version on files (version_id);

-- Down Migration

drop table files, versions, items, sources;
