import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

const TYPE_OF_TAG = {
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

/**
 * Gives `tagsOf(itemId)`, which has a list of `{ name, text }` in Plex's order for each
 * type above. There may be millions of taggings, so each item's come as one row.
 */
export function readTags(db, { isPreview }) {
  const types = isPreview
    ? [TYPE_OF_TAG.databaseId]
    : Object.values(TYPE_OF_TAG);
  const wanted = `tags where tag_type in (${types}) and tag <> ''`;
  const { tags } = db.get(`
    select json_group_array(json_object('id', id, 'type', tag_type, 'name', tag)) as tags
    from ${wanted}`);
  const tagOfId = new Map(JSON.parse(tags).map(tag => [tag.id, tag]));
  // Most taggings are of people. The plus has SQLite go through them by item, which
  // spares it finding each by its tag and then sorting them all.
  const tagId = isPreview ? 'tag_id' : '+tag_id';
  const rows = db.all(`
    select metadata_item_id as id,
      json_group_array(json_array(tag_id, g."index", text)) as taggings
    from taggings g where ${tagId} in (select id from ${wanted})
    group by metadata_item_id`);
  const taggingsOf = new Map(rows.map(row => [row.id, row.taggings]));
  return itemId => {
    const own = JSON.parse(taggingsOf.get(itemId) ?? '[]').map(
      ([id, index, text]) => {
        const { type, name } = tagOfId.get(id) ?? {};
        return { type, name, index, text };
      },
    );
    const tagsOfType = groupBy(
      own.sort((a, b) => a.index - b.index),
      'type',
    );
    return mapValues(TYPE_OF_TAG, type => tagsOfType[type] ?? []);
  };
}
