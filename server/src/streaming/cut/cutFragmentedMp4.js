const HEADER_BYTES = 8;
const VIDEO_TRACK_ID = 1;
const TICKS_PER_SEC = 90_000;

// The flags of a `trun` box. Each one that is set adds a field of four bytes.
const FIELDS_BEFORE_DELAY = [0x001, 0x004, 0x100, 0x200, 0x400];
const HAS_DELAY = 0x800;

const typeOf = box => box.toString('latin1', 4, HEADER_BYTES);

async function* boxesOf(output) {
  let chunks = [];
  let heldBytes = 0;
  let neededBytes = HEADER_BYTES;
  for await (const chunk of output) {
    chunks.push(chunk);
    heldBytes += chunk.length;
    while (heldBytes >= neededBytes) {
      const bytes = Buffer.concat(chunks);
      const size = bytes.readUInt32BE(0);
      const isWhole = size <= bytes.length;
      if (isWhole) {
        yield bytes.subarray(0, size);
      }
      chunks = [isWhole ? bytes.subarray(size) : bytes];
      heldBytes = chunks[0].length;
      neededBytes = isWhole ? HEADER_BYTES : size;
    }
  }
}

function childOf(box, type) {
  let child = box.subarray(HEADER_BYTES);
  while (typeOf(child) !== type) {
    child = child.subarray(child.readUInt32BE(0));
  }
  return child;
}

/** When a fragment's first picture is shown, or null if it holds only sound. */
function timestampOf(moof) {
  const track = childOf(moof, 'traf');
  if (childOf(track, 'tfhd').readUInt32BE(12) !== VIDEO_TRACK_ID) {
    return null;
  }
  const decodeTicks = Number(childOf(track, 'tfdt').readBigUInt64BE(12));
  const samples = childOf(track, 'trun');
  const flags = samples.readUInt32BE(8);
  const fieldsBefore = FIELDS_BEFORE_DELAY.filter(flag => flags & flag).length;
  const delayTicks =
    flags & HAS_DELAY ? samples.readInt32BE(16 + 4 * fieldsBefore) : 0;
  return (decodeTicks + delayTicks) / TICKS_PER_SEC;
}

/**
 * What `cutTransportStream` does, for fragmented MP4 with a fragment at each
 * keyframe. Every segment also has `header`, which a player needs first.
 */
export async function* cutFragmentedMp4(output, { segmentAt }) {
  let header = null;
  let boxes = [];
  let index = -1;
  for await (const box of boxesOf(output)) {
    const timestamp = typeOf(box) === 'moof' ? timestampOf(box) : null;
    const boxIndex = timestamp === null ? index : segmentAt('video', timestamp);
    if (boxIndex > index) {
      yield { index, header, data: Buffer.concat(boxes), isClosed: true };
      [index, boxes] = [boxIndex, []];
    }
    boxes.push(box);
    if (typeOf(box) === 'moov') {
      [header, boxes] = [Buffer.concat(boxes), []];
    }
  }
  yield { index, header, data: Buffer.concat(boxes), isClosed: false };
}
