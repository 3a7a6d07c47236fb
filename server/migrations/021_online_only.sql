-- Up Migration

-- Which of a file and its sidecars can't be read yet, mostly because they are only
-- online: [path], or null for none. It is read again once any of them can be.
alter table files add column awaited_paths jsonb;

-- An online-only file that has moved can be known only by its size and date.
create index missing_files_by_listing on files (source_id, size, modified_ms)
  where missing;

-- Down Migration

drop index missing_files_by_listing;
update files set fingerprint = null where awaited_paths is not null;
alter table files drop column awaited_paths;
