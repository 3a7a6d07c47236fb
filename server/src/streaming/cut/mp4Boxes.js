import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

const HEADER_BYTES = 8;
const VIDEO_TRACK_ID = 1;
const TICKS_PER_SEC = 90_000;

// The flags of a `trun` box. Each one that is set adds a field of four bytes.
const HAS_DURATION = 0x100;
const HAS_DELAY = 0x800;
const OPENING_FIELDS = [0x001, 0x004];
const SAMPLE_FIELDS = [HAS_DURATION, 0x200, 0x400, HAS_DELAY];

export const typeOf = box => box.toString('latin1', 4, HEADER_BYTES);

export async function* boxesOf(output) {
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

function childrenOf(box, type) {
  const children = [];
  for (let at = HEADER_BYTES; at < box.length; at += box.readUInt32BE(at)) {
    children.push(box.subarray(at, at + box.readUInt32BE(at)));
  }
  return children.filter(child => typeOf(child) === type);
}

/** One field of a sample in a `trun` box, or null where the box leaves it out. */
function fieldOf(samples, sampleNo, field) {
  const isSet = flag => samples.readUInt32BE(8) & flag;
  const fields = SAMPLE_FIELDS.filter(isSet);
  const fieldsBefore =
    OPENING_FIELDS.filter(isSet).length +
    sampleNo * fields.length +
    fields.indexOf(field);
  return isSet(field) ? samples.readInt32BE(16 + 4 * fieldsBefore) : null;
}

/**
 * When a fragment's first picture is shown and when its last has been decoded,
 * as `{ startSec, endSec }`, or null if it holds only sound.
 */
export function timesOf(moof) {
  const [track] = childrenOf(moof, 'traf');
  const [defaults] = childrenOf(track, 'tfhd');
  if (defaults.readUInt32BE(12) !== VIDEO_TRACK_ID) {
    return null;
  }
  const runs = childrenOf(track, 'trun');
  const decodeTicks = Number(childrenOf(track, 'tfdt')[0].readBigUInt64BE(12));
  const delayTicks = fieldOf(runs[0], 0, HAS_DELAY) ?? 0;
  const ticksIn = run =>
    sumBy(
      range(run.readUInt32BE(12)),
      no => fieldOf(run, no, HAS_DURATION) ?? defaults.readUInt32BE(16),
    );
  return {
    startSec: (decodeTicks + delayTicks) / TICKS_PER_SEC,
    endSec: (decodeTicks + sumBy(runs, ticksIn)) / TICKS_PER_SEC,
  };
}
