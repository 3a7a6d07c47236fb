// An edit is a function from a playlist to the changed playlist. It is made
// from the list that the user saw. It still works if another phone has changed
// that list, since it finds its entry again and leaves the others alone.

/** A key for each entry, which tells the repeats of an item apart. */
export function entryKeysOf(itemIds) {
  const counts = new Map();
  return itemIds.map(itemId => {
    counts.set(itemId, (counts.get(itemId) ?? 0) + 1);
    return `${itemId}/${counts.get(itemId)}`;
  });
}

const without = (itemIds, index) => itemIds.filter((_, at) => at !== index);

/** Puts an item behind the last of `earlierIds` that is still there, or first. */
function placeBehind(earlierIds, itemId, itemIds) {
  const indexes = new Map(entryKeysOf(itemIds).map((key, at) => [key, at]));
  const neighbour = entryKeysOf(earlierIds)
    .filter(key => indexes.has(key))
    .pop();
  const place = neighbour ? indexes.get(neighbour) + 1 : 0;
  return [...itemIds.slice(0, place), itemId, ...itemIds.slice(place)];
}

/** Where the entry at `index` of `seenIds` stands in `itemIds`, or -1. */
const findAgain = (seenIds, index, itemIds) =>
  entryKeysOf(itemIds).indexOf(entryKeysOf(seenIds)[index]);

const editOfEntries = change => playlist => ({
  ...playlist,
  itemIds: change(playlist.itemIds),
});

export const renaming = name => playlist => ({ ...playlist, name });

export const adding = addedIds =>
  editOfEntries(itemIds => [...itemIds, ...addedIds]);

/** Undoes `adding`: takes out the last entry of each of these items. */
export const takingBack = addedIds =>
  editOfEntries(itemIds =>
    addedIds.reduce(
      (left, itemId) => without(left, left.lastIndexOf(itemId)),
      itemIds,
    ),
  );

export const removing = (seenIds, index) =>
  editOfEntries(itemIds =>
    without(itemIds, findAgain(seenIds, index, itemIds)),
  );

/** Undoes `removing`. */
export const restoring = (seenIds, index) =>
  editOfEntries(itemIds =>
    placeBehind(seenIds.slice(0, index), seenIds[index], itemIds),
  );

export const moving = (seenIds, from, to) =>
  editOfEntries(itemIds => {
    const index = findAgain(seenIds, from, itemIds);
    const earlierIds = without(seenIds, from).slice(0, to);
    return index === -1
      ? itemIds
      : placeBehind(earlierIds, itemIds[index], without(itemIds, index));
  });
