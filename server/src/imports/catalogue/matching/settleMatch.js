import uniq from 'lodash/uniq';
import { shortHash } from '../../../core/shortHash';

function nameHashOf({ ids, namings, versions }) {
  const minutes = versions.map(({ durationSec }) =>
    Math.round(durationSec / 60),
  );
  return shortHash(JSON.stringify([ids, namings, uniq(minutes)]));
}

/**
 * A title's match, from its `earlier` one and what was `found` now. The owner's pick
 * stands. So does any match while the name and a film's length stay and no other work
 * is sure, since a new namesake or a new season is no reason to lose the details.
 */
export function settleMatch(earlier, clues, found) {
  const nameHash = nameHashOf(clues);
  const stands =
    earlier.isPicked || (!found.workId && earlier.nameHash === nameHash);
  const workId = stands ? earlier.workId : found.workId;
  return {
    workId,
    candidateIds: found.candidateIds,
    isNamedAsWork: found.namesakeIds.includes(workId),
    nameHash,
  };
}
