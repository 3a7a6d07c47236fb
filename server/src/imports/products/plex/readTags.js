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
 * type above. There may be millions, so SQLite gathers each item's into one row.
 */
export function readTags(db) {
  const rows = db.all(`
    select g.metadata_item_id as id,
      json_group_array(
        json_object('type', t.tag_type, 'name', t.tag, 'text', g.text)
        order by g."index", g.id
      ) as tags
    from taggings g join tags t on t.id = g.tag_id
    where t.tag_type in (${Object.values(TYPE_OF_TAG)}) and t.tag <> ''
    group by g.metadata_item_id`);
  const jsonOf = new Map(rows.map(({ id, tags }) => [id, tags]));
  return itemId => {
    const tagsOfType = groupBy(JSON.parse(jsonOf.get(itemId) ?? '[]'), 'type');
    return mapValues(TYPE_OF_TAG, type => tagsOfType[type] ?? []);
  };
}
