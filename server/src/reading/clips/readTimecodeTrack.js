import { timecodeAt } from '../../../../contract/timecode';
import { boxesAt } from '../../formats/mp4Boxes';

const SAMPLE_TABLES = ['moov', 'trak', 'mdia', 'minf', 'stbl'];
// A table opens with its version and the number of its entries.
const FIRST_ENTRY = 8;
const DROP_FRAME_BIT = 1;

function readFirstSample(file, tables, length) {
  const [offsets] = boxesAt(tables, 'stco');
  const [longOffsets] = boxesAt(tables, 'co64');
  const start =
    offsets?.readUInt32BE(FIRST_ENTRY) ??
    Number(longOffsets.readBigUInt64BE(FIRST_ENTRY));
  return file.read(start, length);
}

/** QuickTime's track counts the frames since midnight, or at high rates their pairs. */
function fromQuickTime(description, sample) {
  const isDropFrame = description.readUInt32BE(12) & DROP_FRAME_BIT;
  const frameRate = description.readUInt32BE(16) / description.readUInt32BE(20);
  const countsASecond = description.readUInt8(24);
  const frameNo = sample.readUInt32BE() * Math.round(frameRate / countsASecond);
  const midnight = isDropFrame ? '00:00:00;00' : '00:00:00:00';
  const [name] = boxesAt(description.subarray(26), 'name');
  return {
    timecode: timecodeAt(
      { timecode: midnight, frameRate },
      frameNo / frameRate,
    ),
    reel: name?.toString('utf8', 4, 4 + name.readUInt16BE()).split('\0')[0],
  };
}

/** Sony's track spells out the timecode among its notes on each frame. */
function fromSony(sample) {
  const [hours, minutes, seconds, isDropFrame, frames] = sample.subarray(13);
  const digits = field => String(field).padStart(2, '0');
  const clock = [hours, minutes, seconds].map(digits).join(':');
  return { timecode: `${clock}${isDropFrame ? ';' : ':'}${digits(frames)}` };
}

/** `{ timecode, reel }` of an MP4 or QuickTime file, where it has a track for them. */
export async function readTimecodeTrack(file, index) {
  for (const tables of boxesAt(index, ...SAMPLE_TABLES)) {
    const [descriptions] = boxesAt(tables, 'stsd');
    const [quickTime] = boxesAt(descriptions.subarray(FIRST_ENTRY), 'tmcd');
    const [sony] = boxesAt(descriptions.subarray(FIRST_ENTRY), 'rtmd');
    if (quickTime) {
      return fromQuickTime(quickTime, await readFirstSample(file, tables, 4));
    }
    if (sony) {
      return fromSony(await readFirstSample(file, tables, 18));
    }
  }
  return {};
}
