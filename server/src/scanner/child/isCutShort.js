const MATROSKA = Buffer.from('1a45dfa3', 'hex');
const MATROSKA_SEGMENT = Buffer.from('18538067', 'hex');
const MP4_BOXES_TO_CHECK = 16;
const SHORTEST_HEADER_BYTES = 16;

function matroskaEnd(head) {
  const segmentAt = head.subarray(0, 128).indexOf(MATROSKA_SEGMENT);
  const lengthAt = segmentAt + MATROSKA_SEGMENT.length;
  // The place of a length's first set bit says how many bytes it takes.
  const width = Math.clz32(head[lengthAt]) - 23;
  if (segmentAt < 0 || width > 8) {
    return 0;
  }
  const unknown = (1n << BigInt(7 * width)) - 1n;
  const hex = head.toString('hex', lengthAt, lengthAt + width);
  const length = BigInt(`0x${hex}`) & unknown;
  return length === unknown ? 0 : lengthAt + width + Number(length);
}

async function mp4End(handle, size) {
  let end = 0;
  for (let count = 0; count < MP4_BOXES_TO_CHECK && end + 16 <= size; count++) {
    const box = await handle.read(end, 16);
    const stated = box.readUInt32BE(0);
    const length = stated === 1 ? Number(box.readBigUInt64BE(8)) : stated;
    end += length;
    // Some cameras put bytes that are not boxes after the media.
    if (length < 8 || box.toString('latin1', 4, 8) === 'mdat') {
      break;
    }
  }
  return end;
}

function statedEnd(handle, size, head) {
  if (head.length < SHORTEST_HEADER_BYTES) {
    return 0;
  }
  if (head.subarray(0, 4).equals(MATROSKA)) {
    return matroskaEnd(head);
  }
  if (head.toString('latin1', 4, 8) === 'ftyp') {
    return mp4End(handle, size);
  }
  return head.toString('latin1', 8, 12) === 'AVI ' ? head.readUInt32LE(4) : 0;
}

/**
 * Whether a video is shorter than its own header says. Half of one reads as
 * well as the whole, so a copy that has paused shows in no other way.
 */
export async function isCutShort(handle, size, head) {
  return (await statedEnd(handle, size, head)) > size;
}
