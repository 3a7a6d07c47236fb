// .NET stores the first three groups of an id backwards.
const BYTE_ORDER = [3, 2, 1, 0, 5, 4, 7, 6, 8, 9, 10, 11, 12, 13, 14, 15];

/**
 * An id as 32 small hex digits, whether it was stored as bytes or as text, so that it
 * stays the same when Jellyfin is updated. An id of zeros means none, and gives null.
 */
export function idOf(stored) {
  if (!stored) {
    return null;
  }
  const id =
    stored instanceof Uint8Array
      ? Buffer.from(BYTE_ORDER.map(at => stored[at])).toString('hex')
      : stored.replaceAll('-', '').toLowerCase();
  return /^0*$/.test(id) ? null : id;
}

export const withDashes = id =>
  id.replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

/** Every time is in UTC, though only some end in a "Z". */
export const msOf = text =>
  text ? Date.parse(text.replace(' ', 'T').replace(/Z?$/, 'Z')) : null;
