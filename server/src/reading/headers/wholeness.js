import { segmentOf } from '../../formats/ebml';
import { topBoxesOf } from '../../formats/mp4Boxes';
import { UnreadableFile } from '../unreadableFile';

// A file that lacks only its last moments or its index still plays.
const TOLERATED_LOSS = 0.02;
const UNKNOWN_SIZE = 0x7fff0000;
const XING_HAS_FRAMES_AND_BYTES = 3;

async function sizeOfMp4(file) {
  let end = 0;
  for await (const { type, start, length, isOpenEnded } of topBoxesOf(file)) {
    if (isOpenEnded || !/^[a-z]{4}$/.test(type)) {
      return null;
    }
    end = start + length;
  }
  return end;
}

async function sizeOfMatroska(head) {
  const read = (start, length) => head.subarray(start, start + length);
  const segment = await segmentOf({ read });
  return segment.isOpenEnded ? null : segment.end;
}

const sizeOfChunk = length => (length < UNKNOWN_SIZE ? length + 8 : null);

/** The size that an MP3's Xing frame states, or null where it has none. */
export async function sizeOfMp3({ read }) {
  const head = await read(0, 10);
  const tagBytes =
    head.toString('latin1', 0, 3) === 'ID3'
      ? 10 + head.subarray(6).reduce((sum, digit) => sum * 128 + digit, 0)
      : 0;
  const frame = await read(tagBytes, 64);
  const at = frame.toString('latin1').search(/(?:Xing|Info)[^]{12}/);
  const flags = at < 0 ? 0 : frame.readUInt32BE(at + 4);
  return (flags & XING_HAS_FRAMES_AND_BYTES) === XING_HAS_FRAMES_AND_BYTES
    ? tagBytes + frame.readUInt32BE(at + 12)
    : null;
}

/** The size that the header of `{ read, size }` states, or null. */
export async function statedSize(file) {
  const head = await file.read(0, 128);
  const magic = head.toString('latin1', 0, 12);
  if (/^[^]{4}(?:ftyp|moov|mdat|wide)/.test(magic)) {
    return sizeOfMp4(file);
  }
  if (magic.startsWith('\x1aE\xdf\xa3')) {
    return sizeOfMatroska(head);
  }
  if (/^RIFF[^]{8}/.test(magic)) {
    return sizeOfChunk(head.readUInt32LE(4));
  }
  return /^FORM[^]{8}/.test(magic) ? sizeOfChunk(head.readUInt32BE(4)) : null;
}

export const isAboutAsLong = (size, stated) =>
  Math.abs(size - stated) <= stated * TOLERATED_LOSS;

/** The reason, where a file is much shorter than its header says, or null. */
export function shortfallOf({ size }, stated) {
  const percent = Math.floor((100 * size) / stated);
  return stated > size && !isAboutAsLong(size, stated)
    ? `It is cut short: only ${percent}% of it is there. Copy it again.`
    : null;
}

export async function requireWhole(file) {
  const shortfall = shortfallOf(file, await statedSize(file));
  if (shortfall) {
    throw new UnreadableFile(shortfall);
  }
}
