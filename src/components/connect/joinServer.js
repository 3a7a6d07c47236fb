import { discardQuestion } from '../../lib/describeLeftBehind';
import { confirm } from '../../overlays/confirm';
import { KEYS } from '../../storage/keys';

/** What every profile of a server has on this phone, and nowhere else. */
function thingsOf(storage, { serverId, profiles }) {
  const owners = (profiles ?? []).map(({ id }) => ({
    serverId,
    profileId: id,
  }));
  const countIn = queueOf =>
    owners.flatMap(owner => Object.keys(queueOf(owner) ?? {})).length;
  return {
    downloads: owners.flatMap(owner =>
      storage.readFolder(KEYS.download(owner, '')),
    ),
    progressCount: countIn(owner => storage.read(KEYS.progressQueue(owner))),
    favoriteCount: countIn(
      owner => storage.read(KEYS.profileValues(owner))?.queuedFavorites,
    ),
  };
}

/** Pairs, but asks first where that would delete another server's things. */
export function joinServer({ pairing, session, storage }, found, code) {
  return pairing.pair(found, code, newName => {
    const { revokedBy: oldName, leftBehind } = session.get();
    const things = thingsOf(storage, leftBehind);
    return confirm(discardQuestion({ oldName, newName, things }));
  });
}
