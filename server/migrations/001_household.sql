-- Up Migration

-- One row: this server's identity and settings. Its keys live in the data folder.
create table server_settings (
  is_only_row boolean primary key default true check (is_only_row),
  id uuid not null default gen_random_uuid(),
  name text not null,
  edition text not null default 'standard' check (edition in ('standard', 'studio')),
  has_paired boolean not null default false
);

create table profiles (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  avatar text not null,
  is_owner boolean not null default false,
  pin_hash text,
  pin_failures integer not null default 0,
  pin_locked_until timestamptz,
  age_limit integer,
  allow_unrated boolean not null default false,
  -- The sources and subscriptions that the profile may see; null means all.
  source_ids uuid[],
  created_at timestamptz not null default clock_timestamp(),
  check (pin_hash is not null or not is_owner)
);

create table devices (
  id uuid primary key default gen_random_uuid(),
  name text not null,
  token_hash text not null unique,
  -- The one profile that is open on the device.
  profile_id uuid references profiles on delete set null,
  -- Those that it has opened with their present PIN. It may hand in their progress.
  opened_profile_ids uuid[] not null default '{}',
  created_at timestamptz not null default now(),
  last_seen_at timestamptz not null default now()
);

create table pairing_codes (
  code_hash text primary key,
  expires_at timestamptz not null
);

-- Down Migration

drop table pairing_codes, devices, profiles, server_settings;
