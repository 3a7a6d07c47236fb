import { KEYS } from '../../storage/keys';
import { without } from './queue';

/**
 * Lets createLimitsCheck.js take items out of any profile's queue. The open
 * profile's go through `drop`. Another's leave what rememberQueue.js has stored.
 */
export function createQueueWithdrawal({ storage, session, drop }) {
  const storedEntriesOf = owner =>
    storage.read(KEYS.musicQueue(owner))?.entries ?? [];

  function dropStored(owner, isUnwanted) {
    const queue = storage.read(KEYS.musicQueue(owner));
    const place = storage.read(KEYS.musicPlace(owner));
    const { entries, currentKey } = without({ ...queue, ...place }, isUnwanted);
    storage.write(KEYS.musicQueue(owner), { ...queue, entries });
    if (currentKey !== place?.currentKey) {
      const movedOn = { ...place, currentKey, positionSec: 0 };
      storage.write(KEYS.musicPlace(owner), movedOn);
    }
  }

  return {
    itemIdsOf: owner => storedEntriesOf(owner).map(({ item }) => item.id),

    withdraw(owner, itemIds) {
      const isUnwanted = ({ item }) => itemIds.has(item.id);
      if (!storedEntriesOf(owner).some(isUnwanted)) {
        return;
      }
      if (session.isOpenFor(owner)) {
        drop(isUnwanted);
      } else {
        dropStored(owner, isUnwanted);
      }
    },
  };
}
