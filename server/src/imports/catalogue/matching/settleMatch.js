import { shortHash } from '../../../core/shortHash';

/**
 * A title's match, from its `earlier` one and what was `found` now. The owner's pick
 * stands. So does any match while the name stays and no other work is sure, since a
 * new namesake or a new season is no reason to lose the details.
 */
export function settleMatch(earlier, { ids, titles, year }, found) {
  const nameHash = shortHash(JSON.stringify([ids, titles, year]));
  const stands =
    earlier.isPicked || (!found.workId && earlier.nameHash === nameHash);
  return {
    workId: stands ? earlier.workId : found.workId,
    candidateIds: found.candidateIds,
    nameHash,
  };
}
