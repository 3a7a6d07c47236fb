import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { writeDatabase } from './sqlite';

const SCHEMA = `
  create table accounts (id integer primary key, name text);
  create table metadata_items (id integer primary key, parent_id integer,
    metadata_type integer, guid text, hash text, title text, title_sort text,
    studio text, rating float, audience_rating float, summary text,
    content_rating text, "index" integer, year integer, added_at integer,
    user_thumb_url text, user_art_url text);
  create table media_items (id integer primary key, metadata_item_id integer);
  create table media_parts (id integer primary key, media_item_id integer, file text);
  create table tags (id integer primary key, tag text, tag_type integer);
  create table taggings (id integer primary key, metadata_item_id integer,
    tag_id integer, "index" integer, text text);
  create table metadata_item_settings (id integer primary key, account_id integer,
    guid text, rating float, view_offset integer, view_count integer,
    last_viewed_at integer);
  create table metadata_item_accounts (id integer primary key, account_id integer,
    metadata_item_id integer);
  create table play_queue_generators (id integer primary key, playlist_id integer,
    metadata_item_id integer, "order" float);`;

const TYPE = {
  movie: 1,
  series: 2,
  season: 3,
  episode: 4,
  artist: 8,
  album: 9,
  track: 10,
  playlist: 15,
};
const TAG = { genre: 1, collection: 2, director: 4, actor: 6, databaseId: 314 };
const BUNDLES = { movie: 'Movies', series: 'TV Shows' };

const guidOf = key => `plex://item/${key}`;
const hashOf = key => crypto.hash('sha1', guidOf(key));
const secondsOf = ms => ms && Math.round(ms / 1000);

function writePicture(folder, item, role, kind) {
  if (!item.pictures?.[role]) {
    return null;
  }
  const hash = hashOf(item.key);
  const file = path.join(
    folder,
    'Metadata',
    BUNDLES[item.kind],
    hash[0],
    `${hash.slice(1)}.bundle/Contents/_combined`,
    kind,
    'chosen',
  );
  fs.cpSync(item.pictures[role], file, { preserveTimestamps: true });
  return `metadata://${kind}/chosen`;
}

function writeItem(insert, folder, item, parentId) {
  const id = insert('metadata_items', {
    parent_id:
      item.kind === 'episode'
        ? insert('metadata_items', {
            parent_id: parentId,
            metadata_type: TYPE.season,
            index: item.season,
          })
        : parentId,
    metadata_type: TYPE[item.kind],
    guid: guidOf(item.key),
    hash: hashOf(item.key),
    title: item.title,
    title_sort: item.sortAs,
    studio: item.studios?.[0],
    audience_rating: item.score,
    summary: item.description,
    content_rating: item.ageRating,
    index: item.episode,
    year: item.year,
    added_at: secondsOf(item.addedAt),
    user_thumb_url: writePicture(folder, item, 'primary', 'posters'),
    user_art_url: writePicture(folder, item, 'backdrop', 'art'),
  });
  for (const file of item.paths ?? []) {
    insert('media_parts', {
      media_item_id: insert('media_items', { metadata_item_id: id }),
      file,
    });
  }
  const tag = (type, name, index, text) =>
    insert('taggings', {
      metadata_item_id: id,
      tag_id: insert('tags', { tag: name, tag_type: type }),
      index,
      text,
    });
  item.genres?.forEach((name, n) => tag(TAG.genre, name, n));
  item.collections?.forEach((name, n) => tag(TAG.collection, name, n));
  item.databaseIds?.forEach((name, n) =>
    tag(TAG.databaseId, name.replace('-', '://'), n),
  );
  item.people?.forEach(({ role, name, character }, n) =>
    tag(TAG[role], name, n, character),
  );
  return id;
}

/** Writes a library, in the shape that products/products.js gives, as Plex's data folder. */
export function writePlex(
  folder,
  { accounts = [], items = [], viewings = [], playlists = [] },
) {
  const file = path.join(
    folder,
    'Plug-in Support/Databases/com.plexapp.plugins.library.db',
  );
  writeDatabase(file, SCHEMA, insert => {
    const idOf = {};
    accounts.forEach(account => insert('accounts', account));
    for (const item of items) {
      idOf[item.key] = writeItem(insert, folder, item, idOf[item.parentKey]);
    }
    for (const viewing of viewings) {
      insert('metadata_item_settings', {
        account_id: viewing.accountId,
        guid: guidOf(viewing.itemKey),
        rating: viewing.isFavorite ? 10 : null,
        view_offset: viewing.positionSec && viewing.positionSec * 1000,
        view_count: viewing.isWatched ? 1 : 0,
        last_viewed_at: secondsOf(viewing.playedAt),
      });
    }
    for (const { key, accountId, name, itemKeys } of playlists) {
      const id = insert('metadata_items', {
        id: 1e9 + Number(key),
        metadata_type: TYPE.playlist,
        title: name,
      });
      insert('metadata_item_accounts', {
        account_id: accountId,
        metadata_item_id: id,
      });
      itemKeys.forEach((itemKey, order) =>
        insert('play_queue_generators', {
          playlist_id: id,
          metadata_item_id: idOf[itemKey],
          order,
        }),
      );
    }
  });
  return folder;
}
