-- Up Migration

-- A device that a restore brought back waits until the owner confirms it.
-- Restoring an older backup has added this column already.
alter table devices add column if not exists is_waiting boolean not null default false;

-- Down Migration

delete from devices where is_waiting;
alter table devices drop column is_waiting;
