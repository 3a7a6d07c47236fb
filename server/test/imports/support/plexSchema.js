// The tables and columns of Plex's database that the reader uses.
export const SCHEMA = `
  create table accounts (id integer primary key, name text);
  create table metadata_items (id integer primary key, parent_id integer,
    metadata_type integer, guid text, hash text, title text, title_sort text,
    original_title text, studio text, rating float, audience_rating float,
    summary text, content_rating text, is_adult integer, "index" integer,
    year integer, originally_available_at integer, added_at integer,
    deleted_at integer, user_thumb_url text, user_art_url text,
    user_clear_logo_url text);
  create table media_items (id integer primary key, metadata_item_id integer,
    proxy_type integer, deleted_at integer);
  create table media_parts (id integer primary key, media_item_id integer, file text,
    deleted_at integer);
  create table tags (id integer primary key, tag text, tag_type integer);
  create table taggings (id integer primary key, metadata_item_id integer,
    tag_id integer, "index" integer, text text);
  create index taggings_by_item on taggings (metadata_item_id);
  create index taggings_by_tag on taggings (tag_id);
  create table metadata_item_settings (id integer primary key, account_id integer,
    guid text, rating float, view_offset integer, view_count integer,
    last_viewed_at integer, last_rated_at integer);
  create table metadata_item_views (id integer primary key, account_id integer,
    guid text, title text, viewed_at integer);
  create table metadata_item_accounts (id integer primary key, account_id integer,
    metadata_item_id integer);
  create table play_queue_generators (id integer primary key, playlist_id integer,
    metadata_item_id integer, uri text, "order" float);`;

export const TYPE = {
  movie: 1,
  series: 2,
  season: 3,
  episode: 4,
  artist: 8,
  album: 9,
  track: 10,
  extra: 12,
  playlist: 15,
};

export const TAG = {
  genre: 1,
  collection: 2,
  director: 4,
  writer: 5,
  actor: 6,
  producer: 7,
  mood: 300,
  style: 301,
  databaseId: 314,
  studio: 318,
  network: 319,
};
