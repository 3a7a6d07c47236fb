-- Up Migration

-- The revisions of those of its frames that are all one colour.
alter table items add column blank_frames text[] not null default '{}';

-- Down Migration

alter table items drop column blank_frames;
