// Matroska and WebM files are written in EBML, where each element has an id, a
// length and a body.

const MAX_HEADER_BYTES = 12;

const toNumber = bytes => bytes.reduce((value, byte) => value * 256 + byte, 0);

/** An id or a length takes one more byte for each zero bit that it starts with. */
const widthFrom = firstByte => Math.clz32(firstByte) - 23;

/** `{ id, start, length, end, isOpenEnded }` of an element, where `start` is its body's. */
function readHeader(bytes, position) {
  const idWidth = widthFrom(bytes[0]);
  const lengthWidth = widthFrom(bytes[idWidth]);
  const [first, ...others] = bytes.subarray(idWidth, idWidth + lengthWidth);
  const mask = 0xff >> lengthWidth;
  const start = position + idWidth + lengthWidth;
  const length = toNumber([first & mask, ...others]);
  return {
    id: toNumber(bytes.subarray(0, idWidth)),
    start,
    length,
    end: start + length,
    // A recorder that does not know the length sets all of its bits.
    isOpenEnded: (first & mask) === mask && others.every(byte => byte === 0xff),
  };
}

/** The header of the element at a position in a file. */
export const elementAt = async ({ read }, position) =>
  readHeader(await read(position, MAX_HEADER_BYTES), position);

/** The header of a file's second element, which holds all the rest. */
export const segmentOf = async file =>
  elementAt(file, (await elementAt(file, 0)).end);

/** The bodies of the elements in `body` that have this id. */
export function childrenOf(body, wantedId) {
  const children = [];
  for (let at = 0; at < body.length; ) {
    const { id, start, end } = readHeader(body.subarray(at), at);
    if (id === wantedId) {
      children.push(body.subarray(start, end));
    }
    at = end;
  }
  return children;
}

export const numberIn = (body, id) => childrenOf(body, id).map(toNumber)[0];
