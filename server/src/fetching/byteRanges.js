const CONTENT_RANGE = /^bytes[ =](\d+)-\d+\/(\d+)/;

/** The headers that ask for a file's own bytes from `start` to `end`, both included. */
export const rangeHeaders = ({ start, end }) => ({
  'Accept-Encoding': 'identity',
  Range: `bytes=${start}-${end}`,
});

/** The range's `start` and the file's `size` that a Content-Range header states, or null. */
export function readContentRange(header) {
  const match = CONTENT_RANGE.exec(header);
  return match && { start: Number(match[1]), size: Number(match[2]) };
}
