import { USER_DATA_COLUMNS } from '../jellyfinAndEmby/columns';

/** A user's `data` holds the password too, so nothing but the name is selected. */
export const readAccounts = usersDb =>
  usersDb.all(`
    select cast(Id as text) as id, cast(data as text) ->> 'Name' as name
    from LocalUsersv2 order by name`);

/** What a viewer took out of Continue watching keeps its place there, but not here. */
export const readUserData = db =>
  db
    .all(
      `select cast(item.Id as text) as entryId, cast(userId as text) as accountId,
        LastPlayedDateInt * 1000 as playedAt, HideFromResume, ${USER_DATA_COLUMNS}
      from UserDatas join MediaItems item using (UserDataKeyId)`,
    )
    .map(row => (row.HideFromResume ? { ...row, positionSec: 0 } : row));
