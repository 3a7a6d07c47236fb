import unionBy from 'lodash/unionBy';

/**
 * The named accounts, the owner's first. Plex also has rows with no name, and keeps
 * the history of people who have no row. Those count if they own any of `belongings`.
 */
export function readAccounts(db, belongings) {
  const named = db
    .all(`select id, name from accounts where name <> '' order by id`)
    .map(({ id, name }) => ({ id: String(id), name }));
  const active = belongings.map(({ accountId }) => ({ id: accountId }));
  return unionBy(named, active, 'id');
}
