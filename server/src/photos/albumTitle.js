const hasLetter = name => /\p{L}/u.test(name);

/**
 * A folder's own name. One that is only a number, as in 2019/07, takes the names
 * above it along, and the top of a source goes by the source's.
 */
export function albumTitle(folder, sourceName) {
  const names = folder.normalize('NFC').split('/');
  const first = Math.max(0, names.findLastIndex(hasLetter));
  return names.slice(first).join(' / ') || sourceName;
}
