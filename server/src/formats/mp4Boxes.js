// MP4, QuickTime and HEIC files are made of boxes, and boxes within boxes.

const HEADER_BYTES = 8;
const LONG_HEADER_BYTES = 16;
const MAX_TOP_BOXES = 16;

/**
 * The box that `bytes` begin with, as `{ type, length, isOpenEnded, content }`.
 * Where the bytes end before the box does, its content is cut short.
 */
function firstBoxIn(bytes) {
  const field = bytes.readUInt32BE(0);
  // A length of 1 means that the real one follows, in 64 bits.
  const headerBytes = field === 1 ? LONG_HEADER_BYTES : HEADER_BYTES;
  const stated =
    field === 1 && bytes.length >= headerBytes
      ? Number(bytes.readBigUInt64BE(HEADER_BYTES))
      : field;
  const length = Math.max(stated, headerBytes);
  return {
    type: bytes.toString('latin1', 4, HEADER_BYTES),
    length,
    isOpenEnded: stated === 0,
    content: bytes.subarray(headerBytes, length),
  };
}

/** The boxes that lie side by side in `bytes`, each with where it ends, as `end`. */
export function* boxesIn(bytes) {
  let end = 0;
  while (end + HEADER_BYTES <= bytes.length) {
    const box = firstBoxIn(bytes.subarray(end));
    end += box.length;
    yield { ...box, end };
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

/** The first boxes of a file, each with its `start`. Only their headers are read. */
export async function* topBoxesOf({ read, size }) {
  let start = 0;
  for (let n = 0; n < MAX_TOP_BOXES && start + LONG_HEADER_BYTES <= size; n++) {
    const box = firstBoxIn(await read(start, LONG_HEADER_BYTES));
    yield { ...box, start };
    start = box.isOpenEnded ? size : start + box.length;
  }
}

/** A file's index, or as much of it as `maxBytes` allows. */
export async function readIndex(file, maxBytes = Infinity) {
  for await (const box of topBoxesOf(file)) {
    if (box.type === 'moov') {
      const length = box.isOpenEnded ? file.size : box.length;
      return file.read(box.start, Math.min(length, maxBytes));
    }
  }
  return Buffer.alloc(0);
}

/** The boxes of a stream, each with all its `bytes`, as soon as those have arrived. */
export async function* boxesOfStream(stream) {
  let chunks = [];
  let heldBytes = 0;
  let neededBytes = HEADER_BYTES;
  for await (const chunk of stream) {
    chunks.push(chunk);
    heldBytes += chunk.length;
    while (heldBytes >= neededBytes) {
      const held = Buffer.concat(chunks);
      const box = firstBoxIn(held);
      const isWhole = box.length <= held.length;
      if (isWhole) {
        yield { ...box, bytes: held.subarray(0, box.length) };
      }
      chunks = [isWhole ? held.subarray(box.length) : held];
      heldBytes = chunks[0].length;
      neededBytes = isWhole ? HEADER_BYTES : box.length;
    }
  }
}
