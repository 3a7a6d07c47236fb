import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import compact from 'lodash/compact';
import memoize from 'lodash/memoize';
import { SCHEMA, TAG, TYPE } from './plexSchema';
import { writeDatabase } from './sqlite';

const BUNDLES = {
  movie: 'Movies',
  series: 'TV Shows',
  episode: 'TV Shows',
  artist: 'Artists',
  album: 'Albums',
  track: 'Albums',
};
const FOLDER_OF_ROLE = {
  primary: 'posters',
  season: 'posters',
  backdrop: 'art',
  logo: 'clearLogos',
};
const FIRST_PLAYLIST_ID = 1e9;

const guidOf = key => `plex://item/${key}`;
const hashOf = key => crypto.hash('sha1', guidOf(key));
const secondsOf = ms => ms && Math.round(ms / 1000);

export const plexDatabaseIn = folder =>
  path.join(folder, 'Plug-in Support/Databases/com.plexapp.plugins.library.db');

/** The folder of an item's pictures. */
export function plexBundleOf(folder, { kind, key, parentKey }) {
  const hash = hashOf(['episode', 'track'].includes(kind) ? parentKey : key);
  const name = `${hash[0]}/${hash.slice(1)}.bundle`;
  return path.join(folder, 'Metadata', BUNDLES[kind], name);
}

class PlexWriter {
  #idOfKey = new Map();

  #tagIdOf = memoize(
    (type, name) => this.insert('tags', { tag: name, tag_type: type }),
    (type, name) => `${type} ${name}`,
  );

  #seasonIdOf = memoize(
    episode =>
      this.insert('metadata_items', {
        parent_id: this.#idOfKey.get(episode.parentKey),
        metadata_type: TYPE.season,
        index: episode.season,
        user_thumb_url: this.#picture(episode, 'season'),
      }),
    episode => `${episode.parentKey} ${episode.season}`,
  );

  constructor(folder, insert) {
    this.folder = folder;
    this.insert = insert;
  }

  item(item) {
    const id = this.insert('metadata_items', {
      parent_id:
        item.kind === 'episode'
          ? this.#seasonIdOf(item)
          : this.#idOfKey.get(item.parentKey),
      metadata_type: TYPE[item.kind],
      guid: guidOf(item.key),
      hash: hashOf(item.key),
      title: item.title,
      title_sort: item.sortAs,
      original_title: item.originalTitle,
      studio: item.studios?.[0],
      audience_rating: item.score,
      summary: item.description,
      content_rating: item.ageRating,
      index: item.episode,
      year: item.year,
      added_at: secondsOf(item.addedAt),
      user_thumb_url: this.#picture(item, 'primary'),
      user_art_url: this.#picture(item, 'backdrop'),
      user_clear_logo_url: this.#picture(item, 'logo'),
    });
    this.#idOfKey.set(item.key, id);
    for (const file of item.paths ?? []) {
      const versionId = this.insert('media_items', { metadata_item_id: id });
      this.insert('media_parts', { media_item_id: versionId, file });
    }
    this.#tags(id, item);
  }

  viewing({ accountId, itemKey, plays = [], ...viewing }) {
    const about = { account_id: accountId, guid: guidOf(itemKey) };
    this.insert('metadata_item_settings', {
      ...about,
      rating: viewing.isFavorite ? 10 : null,
      last_rated_at: secondsOf(viewing.favoritedAt),
      view_offset: viewing.positionSec && viewing.positionSec * 1000,
      view_count: viewing.isWatched ? 1 : 0,
      last_viewed_at: secondsOf(viewing.playedAt ?? viewing.watchedAt),
    });
    for (const at of compact([...plays, viewing.watchedAt])) {
      this.insert('metadata_item_views', {
        ...about,
        viewed_at: secondsOf(at),
      });
    }
  }

  playlist({ key, accountId, name, itemKeys }) {
    const id = this.insert('metadata_items', {
      id: FIRST_PLAYLIST_ID + Number(key),
      metadata_type: TYPE.playlist,
      title: name,
    });
    this.insert('metadata_item_accounts', {
      account_id: accountId,
      metadata_item_id: id,
    });
    itemKeys.forEach((itemKey, order) =>
      this.insert('play_queue_generators', {
        playlist_id: id,
        metadata_item_id: this.#idOfKey.get(itemKey),
        order,
      }),
    );
  }

  #tags(itemId, item) {
    const tag = (type, name, index, text) =>
      this.insert('taggings', {
        metadata_item_id: itemId,
        tag_id: this.#tagIdOf(type, name),
        index,
        text,
      });
    item.genres?.forEach((name, n) => tag(TAG.genre, name, n));
    item.moods?.forEach((name, n) => tag(TAG.mood, name, n));
    item.studios?.forEach((name, n) => tag(TAG.studio, name, n));
    item.collections?.forEach((name, n) => tag(TAG.collection, name, n));
    item.databaseIds?.forEach((id, n) =>
      tag(TAG.databaseId, id.replace('-', '://'), n),
    );
    item.people?.forEach(({ role, name, character }, n) =>
      tag(TAG[role], name, n, character),
    );
  }

  /** Copies one of an item's pictures into its bundle, and gives Plex's address of it. */
  #picture(item, role) {
    if (!item.pictures?.[role]) {
      return null;
    }
    const name = `${FOLDER_OF_ROLE[role]}/${hashOf(`${item.key}/${role}`)}`;
    const bundle = plexBundleOf(this.folder, item);
    const copy = path.join(bundle, 'Contents/_combined', name);
    fs.cpSync(item.pictures[role], copy, { preserveTimestamps: true });
    return `metadata://${name}`;
  }
}

/**
 * Writes a library, in the shape that products/products.js gives and with parents before
 * their children, as Plex's data folder. Plex keeps no portraits, so those are left out.
 */
export function writePlex(
  folder,
  { accounts = [], items = [], viewings = [], playlists = [] },
) {
  writeDatabase(plexDatabaseIn(folder), SCHEMA, insert => {
    const writer = new PlexWriter(folder, insert);
    accounts.forEach(({ id, name }) => insert('accounts', { id, name }));
    items.forEach(item => writer.item(item));
    viewings.forEach(viewing => writer.viewing(viewing));
    playlists.forEach(playlist => writer.playlist(playlist));
  });
  return folder;
}
