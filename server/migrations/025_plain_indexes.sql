-- Up Migration

-- Genres and moods are now counted from the rows. Their two indexes go with these.
alter table items drop column genres_hash, drop column moods_hash;

drop index items_by_audience, items_by_parent, items_to_sample;

-- With these columns, telling whether a series or an album is watched reads no rows.
create index items_by_parent on items (parent_id)
  include (id, kind, missing, source_id, subscription_id, min_age)
  where parent_id is not null;

-- Ids are random, so a run of this index is a fair sample.
create index items_to_sample on items (kind, id);

-- For finding the film or series that an extra lies beside.
create index works_by_folder on items (source_id, folder)
  where kind in ('movie', 'series');

-- Down Migration

drop index items_by_parent, items_to_sample, works_by_folder;

create index items_by_parent on items (parent_id) where parent_id is not null;
create index items_to_sample on items (kind, id)
  where kind in ('movie', 'series', 'album');
create index items_by_audience
  on items (kind, coalesce(source_id, subscription_id), coalesce(min_age, -1));

alter table items
  add column genres_hash bigint not null
    generated always as (hash_array_extended(genres, 0)) stored,
  add column moods_hash bigint not null
    generated always as (hash_array_extended(moods, 0)) stored;

create index genres_to_count
  on items (kind, genres_hash, missing, source_id, subscription_id, min_age)
  where genres <> '{}';
create index moods_to_count
  on items (kind, moods_hash, missing, source_id, subscription_id, min_age)
  where moods <> '{}';
