import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { laterColumns } from './columns';
import { detailsOf } from './details';
import { picturesIn } from './pictures';
import { readTags } from './readTags';

// An "other video" is a film to Plex. Extras and trailers have a type of their own.
const KIND_OF_TYPE = {
  1: 'movie',
  2: 'series',
  4: 'episode',
  8: 'artist',
  9: 'album',
  10: 'track',
};
const SEASON_TYPE = 3;
const OPTIMIZED_VERSION = 42;

// A row with a `deleted_at` is in Plex's trash.

function readRows(db) {
  const later = laterColumns(db, 'metadata_items', [
    'audience_rating',
    'user_clear_logo_url',
    'is_adult',
  ]);
  return db.all(`
    select id, parent_id, metadata_type, guid, hash, i."index", title, title_sort,
      original_title, year, originally_available_at, summary, studio, content_rating,
      rating, added_at, user_thumb_url, user_art_url, ${later}
    from metadata_items i
    where metadata_type in (${Object.keys(KIND_OF_TYPE)}, ${SEASON_TYPE})
      and deleted_at is null
    order by id`);
}

/** Every part of every version, except the smaller copies that Plex has made itself. */
const readFiles = db =>
  db.all(`
    select version.metadata_item_id as itemId, part.file
    from media_parts part join media_items version on version.id = part.media_item_id
    where part.deleted_at is null and version.deleted_at is null
      and version.proxy_type is not ${OPTIMIZED_VERSION}
    order by part.id`);

/** An episode that is known only by its date has no number, or a negative one. */
const numberOf = row => (row?.index >= 0 ? row.index : null);

/** The items, each of which also has the `guid` that its history goes by. */
export function readItems(db, folder, options) {
  const rows = readRows(db);
  const rowOfId = keyBy(rows, 'id');
  const filesOf = groupBy(readFiles(db), 'itemId');
  const tagsOf = readTags(db, options);
  const picturesOf = picturesIn(folder);

  function itemOf(row) {
    const kind = KIND_OF_TYPE[row.metadata_type];
    const season = kind === 'episode' ? rowOfId[row.parent_id] : null;
    const parent =
      rowOfId[kind === 'track' ? row.parent_id : season?.parent_id];
    return {
      key: String(row.id),
      guid: row.guid,
      kind,
      parentKey: parent && String(parent.id),
      paths: filesOf[row.id]?.map(part => part.file),
      ...(season && { season: numberOf(season), episode: numberOf(row) }),
      ...detailsOf({ kind, row, season, tags: tagsOf(row.id) }),
      pictures: picturesOf({ kind, row, season, parent }),
    };
  }
  return rows.filter(row => row.metadata_type !== SEASON_TYPE).map(itemOf);
}
