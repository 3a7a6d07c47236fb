-- Up Migration

-- The relay's address is kept while remote access is off, for the next time.
alter table server_settings
  add column relay_url text,
  add column remote_access boolean not null default false,
  add check (relay_url is not null or not remote_access);

-- Down Migration

alter table server_settings drop column remote_access, drop column relay_url;
