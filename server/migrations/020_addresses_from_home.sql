-- Up Migration

-- Only an address that was typed at home may be on the home network. The server
-- fills these in for older rows when it seals their addresses, at its next start.
alter table subscriptions add column home_origins text[] not null default '{}';

alter table server_settings
  add column is_directory_from_home boolean not null default false;

-- A digest of the item's entry in its feed or playlist. A refresh skips unchanged entries.
alter table items add column entry_digest text;

-- Down Migration

alter table items drop column entry_digest;
alter table server_settings drop column is_directory_from_home;
alter table subscriptions drop column home_origins;
