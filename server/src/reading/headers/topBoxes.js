const MAX_BOXES = 16;
const LONG_HEADER_BYTES = 16;

/** The first boxes of an MP4 or QuickTime file, each `{ type, start, length }`. */
export async function* topBoxesOf({ read, size }) {
  let start = 0;
  for (let n = 0; n < MAX_BOXES && start + LONG_HEADER_BYTES <= size; n += 1) {
    const header = await read(start, LONG_HEADER_BYTES);
    const stated = header.readUInt32BE(0);
    const length = stated === 1 ? Number(header.readBigUInt64BE(8)) : stated;
    yield { type: header.toString('latin1', 4, 8), start, length };
    start += length;
  }
}
