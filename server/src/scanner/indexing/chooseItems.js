import { randomUUID } from 'node:crypto';

export const keyOf = ({ kind, matchKey }) => `${kind} ${matchKey}`;

/** When episodes are renumbered, each item follows its file, not its number. */
function freeKeysOfRenamed(requests, byKey, byId) {
  const staying = new Set(
    requests
      .filter(
        request => byKey.get(keyOf(request.details))?.id === request.earlierId,
      )
      .map(request => request.earlierId),
  );
  for (const { earlierId, isRenamed } of requests) {
    const earlier = byId.get(earlierId);
    if (isRenamed && !earlier.hasOtherFiles && !staying.has(earlierId)) {
      byKey.delete(keyOf(earlier));
    }
  }
}

/**
 * Gives each request, `{ details, earlierId, isRenamed }`, its item: the one with
 * its key, else the one that its file had, else a new one. The item that its file had
 * is passed over if it has other files, or if another request has taken it.
 */
export function chooseItems(requests, knownItems) {
  const byId = new Map(knownItems.map(item => [item.id, item]));
  const byKey = new Map(knownItems.map(item => [keyOf(item), item]));
  freeKeysOfRenamed(requests, byKey, byId);
  const taken = new Set(
    requests.map(request => byKey.get(keyOf(request.details))),
  );

  return requests.map(({ details, earlierId }) => {
    const key = keyOf(details);
    if (!byKey.has(key)) {
      const earlier = byId.get(earlierId);
      const isFree = earlier && !earlier.hasOtherFiles && !taken.has(earlier);
      byKey.set(key, isFree ? earlier : { id: randomUUID(), isNew: true });
      taken.add(byKey.get(key));
    }
    return byKey.get(key);
  });
}
