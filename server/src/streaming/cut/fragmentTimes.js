import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import { boxesAt } from '../../formats/mp4Boxes';

const VIDEO_TRACK_ID = 1;
const TICKS_PER_SEC = 90_000;

// The flags of a `trun` box. Each one that is set adds a field of four bytes.
const HAS_DURATION = 0x100;
const HAS_DELAY = 0x800;
const OPENING_FIELDS = [0x001, 0x004];
const SAMPLE_FIELDS = [HAS_DURATION, 0x200, 0x400, HAS_DELAY];

/** One field of a sample in a `trun` box, or null where the box leaves it out. */
function fieldOf(samples, sampleNo, field) {
  const isSet = flag => samples.readUInt32BE(0) & flag;
  const fields = SAMPLE_FIELDS.filter(isSet);
  const fieldsBefore =
    OPENING_FIELDS.filter(isSet).length +
    sampleNo * fields.length +
    fields.indexOf(field);
  return isSet(field) ? samples.readInt32BE(8 + 4 * fieldsBefore) : null;
}

/**
 * When a fragment's first picture is shown and when its last has been decoded,
 * as `{ startSec, endSec }`, or null if it holds only sound.
 */
export function timesOf(moof) {
  const [track] = boxesAt(moof.content, 'traf');
  const [defaults] = boxesAt(track, 'tfhd');
  if (defaults.readUInt32BE(4) !== VIDEO_TRACK_ID) {
    return null;
  }
  const runs = [...boxesAt(track, 'trun')];
  const [decodeTime] = boxesAt(track, 'tfdt');
  const decodeTicks = Number(decodeTime.readBigUInt64BE(4));
  const delayTicks = fieldOf(runs[0], 0, HAS_DELAY) ?? 0;
  const ticksIn = run =>
    sumBy(
      range(run.readUInt32BE(4)),
      no => fieldOf(run, no, HAS_DURATION) ?? defaults.readUInt32BE(8),
    );
  return {
    startSec: (decodeTicks + delayTicks) / TICKS_PER_SEC,
    endSec: (decodeTicks + sumBy(runs, ticksIn)) / TICKS_PER_SEC,
  };
}
