import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';

/**
 * Puts `change(channel)`, which may be a promise, in place of each channel's rules and
 * options. Call it inside a transaction, whose queries `db` runs.
 */
export async function changeChannelRules(db, change) {
  const rows = await db.many(sql`
    select id, options || jsonb_build_object('rules', rules) as channel
    from channels order by id for update`);
  for (const { id, channel } of rows) {
    const changed = await change(channel);
    if (!isEqual(changed, channel)) {
      const { rules, ...options } = changed;
      await db.run(sql`
        update channels set rules = ${rules}, options = ${options} where id = ${id}`);
    }
  }
}

/** A group with nothing to play from would match everything, so an empty playlist stays. */
const withItemsOf = (rules, { id, itemIds }) =>
  rules.playlistIds.includes(id) && itemIds.length > 0
    ? {
        ...rules,
        itemIds: uniq([...rules.itemIds, ...itemIds]),
        playlistIds: rules.playlistIds.filter(other => other !== id),
      }
    : rules;

/**
 * Channels that leave out one of these deleted playlists, each `{ id, itemIds }`, go on
 * leaving out its items. Call it in the transaction that deletes them.
 */
export function keepLeavingOut(db, playlists) {
  return changeChannelRules(db, channel => ({
    ...channel,
    without: channel.without.map(rules => playlists.reduce(withItemsOf, rules)),
  }));
}
