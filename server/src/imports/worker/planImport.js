import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import { planDetails } from '../details/planDetails';
import { groupsBy } from '../groupsBy';
import { planPlaylists } from '../playlists/planPlaylists';
import { planViewings } from '../viewings/viewings';

const hasPortraits = ({ details: { people = [] } }) =>
  people.some(person => person.picture);

const gathered = (rows, key) => Object.values(groupBy(rows, key)).flat();

/** The lists of all that a run writes. A viewing or a playlist has its `accountId`. */
export function planImport(library, matches, { accountIds, nowMs }) {
  const details = planDetails(matches);
  const matchesOfKey = groupsBy(matches, 'theirs.key');
  const oursOfKey = key => matchesOfKey(key).map(match => match.ours);
  const ofEachAccount = (read, plan) => {
    const readOf = groupsBy(read, 'accountId');
    return accountIds.flatMap(accountId =>
      plan(readOf(accountId), oursOfKey, nowMs).map(row => ({
        accountId,
        ...row,
      })),
    );
  };
  return {
    // A series changes its episodes too. Beside it, they are written only once.
    details: gathered(details, row => row.parentId ?? row.itemId),
    withPictures: details.filter(row => !isEmpty(row.pictures)),
    withPortraits: details.filter(hasPortraits),
    // In this order, each batch has several accounts, which are written side by side.
    viewings: gathered(ofEachAccount(library.viewings, planViewings), 'itemId'),
    playlists: ofEachAccount(library.playlists, planPlaylists),
  };
}
