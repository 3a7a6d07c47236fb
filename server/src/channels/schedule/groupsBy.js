/** The items that share a key, by that key, in the order in which the keys first come. */
export function groupsBy(items, keyOf) {
  const groups = new Map();
  let group;
  let lastKey;
  for (const item of items) {
    const key = keyOf(item);
    // Neighbours mostly share their key, and looking it up is most of the work.
    if (!group || key !== lastKey) {
      group = groups.get(key) ?? [];
      groups.set(key, group);
      lastKey = key;
    }
    group.push(item);
  }
  return groups;
}
