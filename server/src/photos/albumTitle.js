const hasLetter = name => /\p{L}/u.test(name);

/**
 * An album is called after its folder. A name that is only a number, as in 2019/07,
 * gets the folders above it in front, and the top of a source has the source's name.
 */
export function albumTitle(folder, sourceName) {
  const names = folder.normalize('NFC').split('/');
  const first = Math.max(0, names.findLastIndex(hasLetter));
  return names.slice(first).join(' / ') || sourceName;
}
