import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';
import { groupsBy } from '../groupsBy';

const COUNTED_KINDS = ['movie', 'episode', 'track'];

function describeMiss({ theirs, reason }) {
  const { kind, details, parent, paths } = theirs;
  const titles = [parent?.details.title, details.title].filter(Boolean);
  return {
    kind,
    title: titles.join(' · ') || 'Untitled',
    path: paths[0],
    reason,
  };
}

function describeAccounts({ accounts, viewings, playlists }, matchedKeys) {
  const viewingsOf = groupsBy(
    viewings.filter(viewing => matchedKeys.has(viewing.itemKey)),
    'accountId',
  );
  const playlistsOf = groupsBy(
    playlists.filter(list => list.itemKeys.some(key => matchedKeys.has(key))),
    'accountId',
  );
  return accounts.map(({ id, name }) => {
    const count = test => viewingsOf(id).filter(test).length;
    const counts = {
      watchedCount: count(viewing => viewing.isWatched),
      resumeCount: count(viewing => viewing.positionSec > 0),
      favoriteCount: count(viewing => viewing.isFavorite),
      playlistCount: playlistsOf(id).length,
    };
    return { id, name, counts };
  });
}

/** What the owner sees of a server's library before it is brought over. */
export function previewOf(library, { matches, misses }) {
  const matched = [...new Set(matches.map(match => match.theirs))];
  const matchedCountOf = countBy(matched, 'kind');
  const missCountOf = countBy(misses, 'theirs.kind');
  return {
    counts: COUNTED_KINDS.map(kind => ({
      kind,
      matchedCount: matchedCountOf[kind] ?? 0,
      unmatchedCount: missCountOf[kind] ?? 0,
    })).filter(count => count.matchedCount + count.unmatchedCount > 0),
    accounts: describeAccounts(library, new Set(matched.map(item => item.key))),
    misses: sortBy(
      misses.map(describeMiss),
      miss => COUNTED_KINDS.indexOf(miss.kind),
      'path',
    ),
  };
}
