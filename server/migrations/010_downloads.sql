-- Up Migration

-- A file made for download, where the library's own will not do.
create table prepared_downloads (
  id uuid primary key default gen_random_uuid(),
  -- Of the source files and the plan, so that equal requests share one file.
  fingerprint text not null unique,
  item_id uuid not null references items on delete cascade,
  version_id uuid not null,
  plan jsonb not null,
  -- How much of the work is safely on disk. A restart goes on from here.
  segments_made integer not null default 0,
  bytes_made bigint not null default 0,
  fraction_made real not null default 0,
  is_ready boolean not null default false,
  -- { status, message }, kept until a phone has been told.
  problem jsonb,
  created_at timestamptz not null default clock_timestamp()
);

-- Who still wants each file. One that nobody wants is removed.
create table download_claims (
  prepared_id uuid not null references prepared_downloads on delete cascade,
  device_id uuid not null references devices on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  asked_at timestamptz not null,
  primary key (prepared_id, device_id, profile_id)
);

-- Down Migration

drop table download_claims, prepared_downloads;
