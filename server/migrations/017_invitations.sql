-- Up Migration

alter table devices
  -- The profile that is open on the device, or else the last one that was.
  add column last_profile_id uuid references profiles on delete set null,
  -- The only profiles that the device may see; null means all.
  add column tied_profile_ids uuid[];

update devices set last_profile_id = profile_id;

-- Down Migration

alter table devices drop column last_profile_id, drop column tied_profile_ids;
