import { boxesIn } from '../../formats/mp4Boxes';

const REFERENCE_BYTES = 12;
const SHORTEST_INDEX_BYTES = 24;

/** The index of a ten-hour video ends well within this. */
export const INDEX_WITHIN_BYTES = 256 * 1024;

function findIndex(opening) {
  const box = [...boxesIn(opening)].find(({ type }) => type === 'sidx');
  return box && box.end <= opening.length ? box.content : null;
}

/**
 * When each fragment of a DASH MP4 begins, in seconds after the first, from the
 * `sidx` box in its opening bytes. Each begins with a keyframe. Walking the
 * fragments themselves would take a request for every few seconds of video.
 */
export function fragmentStarts(opening) {
  const index = findIndex(opening);
  if (!index || index.length < SHORTEST_INDEX_BYTES) {
    return [];
  }
  const ticksPerSec = index.readUInt32BE(8);
  const hasLongTimes = index[0] > 0;
  const starts = [];
  let ticks = 0;
  for (
    let at = hasLongTimes ? 32 : 24;
    at + REFERENCE_BYTES <= index.length;
    at += REFERENCE_BYTES
  ) {
    starts.push(ticks / ticksPerSec);
    ticks += index.readUInt32BE(at + 4);
  }
  return starts;
}
