/** An entry, and then all that it lies in, the nearest first. */
export function ancestryOf(entry, entryWith) {
  const ancestry = [];
  let next = entry;
  // A faulty scan can leave a folder inside itself.
  while (next && !ancestry.includes(next)) {
    ancestry.push(next);
    next = entryWith.get(next.parentId);
  }
  return ancestry;
}
