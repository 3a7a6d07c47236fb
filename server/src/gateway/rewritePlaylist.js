// ffmpeg cuts a longer line short, and half an address leads somewhere else.
const MAX_LINE_BYTES = 4000;
const ADDRESS_ATTRIBUTE = /URI=(?:"([^"]*)"|([^,\s]*))/g;

/** Puts `replace(address)` wherever ffmpeg would find an address in an HLS playlist. */
export function rewritePlaylist(text, replace) {
  const rewriteTag = tag =>
    tag.replace(
      ADDRESS_ATTRIBUTE,
      (_, quoted, bare) => `URI="${replace(quoted ?? bare)}"`,
    );
  // ffmpeg ends a line at a NUL too.
  const lines = text
    .split(/[\r\n\0]/)
    .map(line => line.trim())
    .filter(Boolean);
  return lines
    .map(line => `${line.startsWith('#') ? rewriteTag(line) : replace(line)}\n`)
    .filter(line => Buffer.byteLength(line) <= MAX_LINE_BYTES)
    .join('');
}
