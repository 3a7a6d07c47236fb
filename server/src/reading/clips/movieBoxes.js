import { topBoxesOf } from '../headers/topBoxes';

const HEADER_BYTES = 8;

/** The index of an MP4 or QuickTime file, or as much of it as `maxBytes` allows. */
export async function readIndex(file, maxBytes = Infinity) {
  for await (const { type, start, length } of topBoxesOf(file)) {
    if (type === 'moov') {
      // A box with no length runs to the end of the file.
      return file.read(start, Math.min(length || file.size, maxBytes));
    }
  }
  return Buffer.alloc(0);
}

/** The boxes that lie side by side in `bytes`, each `{ type, content }`. */
export function* boxesIn(bytes) {
  let start = 0;
  while (start + HEADER_BYTES <= bytes.length) {
    const end = start + Math.max(HEADER_BYTES, bytes.readUInt32BE(start));
    yield {
      type: bytes.toString('latin1', start + 4, start + HEADER_BYTES),
      content: bytes.subarray(start + HEADER_BYTES, end),
    };
    start = end;
  }
}

/** The contents of each box that a path of types leads to in `bytes`. */
export function* boxesAt(bytes, outerType, ...innerTypes) {
  for (const { type, content } of boxesIn(bytes)) {
    if (type === outerType) {
      yield* innerTypes.length > 0
        ? boxesAt(content, ...innerTypes)
        : [content];
    }
  }
}
