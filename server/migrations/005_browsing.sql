-- Up Migration

create extension if not exists unaccent;

-- A title without case, accents, punctuation or a leading article, and with its
-- numbers padded so that 2 comes before 10. ICU lowers every script, whatever
-- the database's locale.
create function sort_key(title text) returns text
language plpgsql immutable parallel safe set search_path from current as $$
declare
  key text := left(title, 120);
begin
  if octet_length(key) > length(key) then
    key := unaccent(normalize(key, nfkd));
  end if;
  key := ltrim(lower(key collate "und-x-icu"), ' "''([.!?<');
  key := regexp_replace(key, '^(?:the|an?) +', '');
  key := btrim(regexp_replace(replace(key, '''', ''), '[ -/:-@[-`{-~]+', ' ', 'g'));
  if key ~ '[0-9]' then
    key := regexp_replace(key, '[0-9]+', '#0000000\&', 'g');
    key := regexp_replace(key, '#0*(?=[0-9]{8})', '', 'g');
  end if;
  return left(key, 300);
end $$;

create function lower_each(names text[]) returns text[]
language sql immutable parallel safe as
$$ select lower(names::text collate "und-x-icu")::text[] $$;

alter table items
  add column sort_title text collate "C" not null
    generated always as (sort_key(title)) stored,
  -- Ascends from the newest year to the undated.
  add column year_key integer not null
    generated always as (-coalesce(year, 0)) stored,
  add column genre_keys text[] not null
    generated always as (lower_each(genres)) stored,
  -- These stand for the lists in an index, where a long list would not fit.
  add column genres_hash bigint not null
    generated always as (hash_array_extended(genres, 0)) stored,
  add column moods_hash bigint not null
    generated always as (hash_array_extended(moods, 0)) stored;

-- These hold all that the visibility rule reads, so that counting a list or
-- jumping deep into it reads no rows.
create index items_by_title on items (kind, sort_title, id)
  include (missing, source_id, subscription_id, min_age);
create index items_by_added on items (kind, added_at, id)
  include (parent_id, missing, source_id, subscription_id, min_age);
create index items_by_year on items (kind, year_key, sort_title, id)
  include (missing, source_id, subscription_id, min_age);
create index items_to_count
  on items (kind, missing, source_id, subscription_id, min_age);
create index genres_to_count
  on items (kind, genres_hash, missing, source_id, subscription_id, min_age)
  where genres <> '{}';
create index moods_to_count
  on items (kind, moods_hash, missing, source_id, subscription_id, min_age)
  where moods <> '{}';

create index items_by_taken
  on items (kind, coalesce(taken_at, added_at at time zone 'UTC'), id)
  where kind in ('photo', 'homevideo', 'rawClip');
create index items_by_genre on items using gin (genre_keys);
create index tracks_by_artist on items using gin (artist_ids) where kind = 'track';
create index items_by_day_taken
  on items (date_part('month', taken_at), date_part('day', taken_at))
  where taken_at is not null;
-- Ids are random, so a run of this index is a fair sample.
create index items_to_sample on items (kind, id)
  where kind in ('movie', 'series', 'album');

-- The search index is written a moment after the items, by SearchIndexer, so a
-- scan pays only for a line in this queue. Foreign keys would make the indexer
-- lock rows that a scan is writing, so these tables have none.
create table search_queue (
  position bigserial primary key,
  item_id uuid not null
);

create table search_entries (
  item_id uuid primary key,
  terms tsvector not null
);

-- With fastupdate, new terms wait in a list that every lookup has to read through.
create index search_entries_by_term on search_entries using gin (terms)
  with (fastupdate = off);

-- Every word of a title or a name, to look up what a typo may have meant.
create table search_words (word text collate "C" primary key);

create index search_words_by_ending on search_words (reverse(word));

create function queue_items_for_search() returns trigger
language plpgsql set search_path from current as $$
begin
  if tg_level = 'ROW' then
    insert into search_queue (item_id) values (new.id);
  else
    insert into search_queue (item_id) select id from changed_items;
  end if;
  return null;
end $$;

create trigger queue_added_items after insert on items
  referencing new table as changed_items
  for each statement execute function queue_items_for_search();

create trigger queue_removed_items after delete on items
  referencing old table as changed_items
  for each statement execute function queue_items_for_search();

create trigger queue_changed_item after update on items for each row
  when (
    (old.kind, old.title, old.year, old.description, old.genres, old.moods,
      old.people, old.collection, old.series_title, old.artist, old.artists,
      old.album, old.folder, old.original_title)
    is distinct from
    (new.kind, new.title, new.year, new.description, new.genres, new.moods,
      new.people, new.collection, new.series_title, new.artist, new.artists,
      new.album, new.folder, new.original_title)
  )
  execute function queue_items_for_search();

-- Down Migration

drop function queue_items_for_search cascade;
drop table search_words, search_entries, search_queue;
drop index items_by_added, items_by_taken, items_by_day_taken, items_to_count,
  items_to_sample, tracks_by_artist;
alter table items drop column sort_title, drop column year_key, drop column genre_keys,
  drop column genres_hash, drop column moods_hash;
drop function sort_key, lower_each;
