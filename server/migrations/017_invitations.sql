-- Up Migration

alter table devices
  -- The profile that is open on the device, or else the last one that was.
  add column last_profile_id uuid references profiles on delete set null,
  -- The only profiles that the device may see; null means all.
  add column tied_profile_ids uuid[];

update devices set last_profile_id = profile_id;

alter table pairing_codes
  add column id uuid not null unique default gen_random_uuid(),
  add column created_at timestamptz not null default now(),
  add column is_for_away boolean not null default false,
  add column label text,
  add column tied_profile_ids uuid[],
  add column inviting_device_id uuid references devices on delete set null,
  -- A code is used once this is set, so the code must go when its device does.
  add column joined_device_id uuid references devices on delete cascade;

alter table server_settings
  add column has_started boolean not null default false,
  -- The first device, where it came in by a tap, until the console has vouched for it.
  add column first_arrival_name text,
  add column first_arrival_at timestamptz;

update server_settings set has_started = true;

-- Down Migration

alter table server_settings
  drop column has_started, drop column first_arrival_name, drop column first_arrival_at;

-- Without their columns, these would each let a device in with no limits.
delete from pairing_codes
where joined_device_id is not null or tied_profile_ids is not null or is_for_away;

alter table pairing_codes
  drop column id, drop column created_at, drop column is_for_away, drop column label,
  drop column tied_profile_ids, drop column inviting_device_id, drop column joined_device_id;

delete from devices where tied_profile_ids is not null;

alter table devices drop column last_profile_id, drop column tied_profile_ids;
