-- Up Migration

-- What is kept of IMDb's files. docs/internals/catalogue.md explains the layout.
-- A load builds the last two tables anew, and backups leave all three out.

-- The files that were loaded.
create table catalogue_files (
  -- Such as 'title.basics'.
  name text primary key,
  -- It changes with the file's size and date.
  revision text not null
);

create table catalogue_blocks (
  number integer not null,
  file text not null,
  -- The groups of ids that have a line in this block.
  groups integer[] not null,
  lines bytea not null
);
-- The lines are compressed already.
alter table catalogue_blocks alter column lines set storage external;
create index catalogue_blocks_by_group on catalogue_blocks using gin (groups);

-- Every name of every film and series, as titleKeyOf folds it.
create table catalogue_keys (
  title_id integer not null,
  -- It is 0 for a title with few votes.
  vote_count integer not null,
  is_main_title boolean not null,
  key text collate "C" not null
);
create index catalogue_keys_by_key on catalogue_keys (key)
  include (title_id, vote_count);

-- Down Migration

drop table catalogue_keys, catalogue_blocks, catalogue_files;
