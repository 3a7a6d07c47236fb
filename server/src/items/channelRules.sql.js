import isEqual from 'lodash/isEqual';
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
