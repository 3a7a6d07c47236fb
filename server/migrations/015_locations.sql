-- Up Migration

-- Outside plain folders, reading costs time or money, so enriching waits for this.
alter table files add column is_opened boolean not null default false;

-- Down Migration

alter table files drop column is_opened;
