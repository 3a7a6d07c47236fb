import { KEYS } from '../../storage/keys';
import { confirm } from '../ui/confirm';
import { discardQuestion } from './describeLeftBehind';

/** The downloads, unsent progress and unsent favorites of all of a server's profiles. */
function thingsOf(storage, { serverId, profiles }) {
  const owners = (profiles ?? []).map(({ id }) => ({
    serverId,
    profileId: id,
  }));
  const downloadsOf = owner => storage.readFolder(KEYS.download(owner, ''));
  const actsOf = owner =>
    Object.values(storage.read(KEYS.progressQueue(owner)) ?? []);
  const favoritesOf = owner =>
    Object.keys(storage.read(KEYS.profileValues(owner))?.queuedFavorites ?? {});
  return {
    downloads: owners.flatMap(downloadsOf),
    progressCount: new Set(owners.flatMap(actsOf).map(act => act.itemId)).size,
    favoriteCount: owners.flatMap(favoritesOf).length,
  };
}

/**
 * Pairs, but asks first where that would delete another server's downloads and
 * progress.
 */
export function joinServer({ pairing, session, storage }, found, code) {
  return pairing.pair(found, code, newName => {
    const { revokedBy: oldName, leftBehind } = session.get();
    const things = thingsOf(storage, leftBehind);
    return confirm(discardQuestion({ oldName, newName, things }));
  });
}
