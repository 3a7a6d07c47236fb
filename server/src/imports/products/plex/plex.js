import fs from 'node:fs';
import path from 'node:path';
import groupBy from 'lodash/groupBy';

const DATABASE_FOLDER = 'Plug-in Support/Databases';
const KIND_OF_TYPE = {
  1: 'movie',
  2: 'series',
  4: 'episode',
  8: 'artist',
  9: 'album',
  10: 'track',
};
const BUNDLES_OF_KIND = { movie: 'Movies', series: 'TV Shows' };
const TAG = { genre: 1, collection: 2, director: 4, actor: 6, databaseId: 314 };

const databaseIn = folder =>
  path.join(folder, DATABASE_FOLDER, 'com.plexapp.plugins.library.db');

function pictureAt(url, { kind, hash }, folder) {
  return url?.startsWith('metadata://') && BUNDLES_OF_KIND[kind]
    ? path.join(
        folder,
        'Metadata',
        BUNDLES_OF_KIND[kind],
        hash[0],
        `${hash.slice(1)}.bundle`,
        'Contents/_combined',
        url.slice('metadata://'.length),
      )
    : null;
}

function readItems(db, folder) {
  const byItem = query => groupBy(db.all(query), 'itemId');
  const filesOf = byItem(`
    select m.metadata_item_id as itemId, p.file
    from media_parts p join media_items m on m.id = p.media_item_id`);
  const tagsOf = byItem(`
    select g.metadata_item_id as itemId, t.tag_type as type, t.tag as name, g.text
    from taggings g join tags t on t.id = g.tag_id order by g."index"`);
  const rows = db.all(`
    select i.*, parent."index" as season, parent.parent_id as series_id
    from metadata_items i left join metadata_items parent on parent.id = i.parent_id
    where i.metadata_type in (${Object.keys(KIND_OF_TYPE)})`);
  return rows.map(row => {
    const kind = KIND_OF_TYPE[row.metadata_type];
    const tags = type =>
      (tagsOf[row.id] ?? []).filter(tag => tag.type === type);
    const names = type => tags(type).map(tag => tag.name);
    const people = role =>
      tags(TAG[role]).map(({ name, text }) => ({
        name,
        role,
        character: text,
      }));
    const picture = url => pictureAt(url, { kind, hash: row.hash }, folder);
    return {
      key: String(row.id),
      kind,
      parentKey: { episode: row.series_id, track: row.parent_id }[
        kind
      ]?.toString(),
      paths: filesOf[row.id]?.map(part => part.file),
      ...(kind === 'episode' && { season: row.season, episode: row.index }),
      databaseIds: names(TAG.databaseId).map(id => id.replace('://', '-')),
      title: row.title,
      sortAs: row.title_sort,
      year: row.year,
      description: row.summary,
      genres: names(TAG.genre),
      studios: [row.studio],
      collections: names(TAG.collection),
      ageRating: row.content_rating?.replace('/', ':'),
      score: row.audience_rating ?? row.rating,
      addedAt: row.added_at * 1000,
      people: [...people('actor'), ...people('director')],
      pictures: {
        primary: picture(row.user_thumb_url),
        backdrop: picture(row.user_art_url),
      },
    };
  });
}

export const plex = {
  id: 'plex',
  databaseFolder: DATABASE_FOLDER,
  usualPlaces: () => [
    '/var/lib/plexmediaserver/Library/Application Support/Plex Media Server',
  ],
  isDataFolder: folder => fs.existsSync(databaseIn(folder)),
  read(folder, open) {
    const db = open(databaseIn(folder));
    return {
      accounts: db.all(
        'select cast(id as text) as id, name from accounts where id > 0',
      ),
      items: readItems(db, folder),
      viewings: db.all(`
        select cast(s.account_id as text) as accountId, cast(i.id as text) as itemKey,
          s.view_count > 0 as isWatched, s.view_offset / 1000.0 as positionSec,
          s.last_viewed_at * 1000 as playedAt, s.rating = 10 as isFavorite
        from metadata_item_settings s join metadata_items i on i.guid = s.guid`),
      playlists: db
        .all(
          `
        select cast(list.id as text) as key, cast(a.account_id as text) as accountId,
          list.title as name,
          json_group_array(cast(entry.metadata_item_id as text) order by entry."order") as keys
        from metadata_items list
        join metadata_item_accounts a on a.metadata_item_id = list.id
        join play_queue_generators entry on entry.playlist_id = list.id
        group by list.id, a.account_id`,
        )
        .map(({ keys, ...list }) => ({ ...list, itemKeys: JSON.parse(keys) })),
    };
  },
};
