const PLAYLIST_TYPE = 15;

/**
 * Each account's playlists, with their entries in order. A smart playlist is stored
 * as a search that only Plex can run, with no entries, and so is left out.
 */
export function readPlaylists(db) {
  const rows = db.all(`
    select list.id, list.title, access.account_id,
      json_group_array(entry.metadata_item_id order by entry."order", entry.id) as ids
    from metadata_items list
    join (select distinct metadata_item_id, account_id from metadata_item_accounts) access
      on access.metadata_item_id = list.id
    join play_queue_generators entry on entry.playlist_id = list.id
    where list.metadata_type = ${PLAYLIST_TYPE} and list.deleted_at is null
      and entry.metadata_item_id is not null
    group by list.id, access.account_id`);
  return rows.map(row => ({
    key: String(row.id),
    accountId: String(row.account_id),
    name: row.title,
    itemKeys: JSON.parse(row.ids).map(String),
  }));
}
