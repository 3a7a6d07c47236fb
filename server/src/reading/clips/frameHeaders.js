import { boxesAt } from '../../formats/mp4Boxes';

export const FRAME_HEADER_BYTES = 1024;

const PRORES_RAW_BLACK = 256;
const USUAL_CURVE = [0, 512, 1024, 2048, 4096, 8192, 16384, 32768];
const HAS_QUANTISERS = 0x01;
const HAS_CURVE = 0x10;

const padded = bytes => Buffer.concat([bytes], FRAME_HEADER_BYTES);

/** The light that each eighth of the coded range starts at. */
function curveIn(frame) {
  const flags = frame.readUInt16BE(78);
  const start = flags & HAS_QUANTISERS ? 144 : 80;
  return flags & HAS_CURVE
    ? USUAL_CURVE.map((_, n) => frame.readUInt16BE(start + 2 * n))
    : USUAL_CURVE;
}

/** How a ProRes RAW frame is to be developed, as ffmpeg's decoder reads it; or null. */
export function readProResRawFrame(bytes) {
  const frame = padded(bytes);
  if (frame.toString('latin1', 4, 8) !== 'prrf') {
    return null;
  }
  return {
    black: PRORES_RAW_BLACK,
    white: PRORES_RAW_BLACK + frame.readUInt16BE(26),
    balance: [frame.readFloatBE(28), 1, frame.readFloatBE(32)],
    cameraToXyz: Array.from({ length: 9 }, (_, n) =>
      frame.readFloatBE(36 + 4 * n),
    ),
    gain: frame.readFloatBE(72),
    kelvin: frame.readUInt16BE(76),
    curve: curveIn(frame),
  };
}

/** A Blackmagic RAW frame opens with its exposure, in boxes like QuickTime's. */
export function readBlackmagicFrame(bytes) {
  const frame = padded(bytes);
  if (frame.toString('latin1', 4, 8) !== 'bmdf') {
    return null;
  }
  const box = name => [...boxesAt(frame, 'bmdf', name)][0];
  const text = name => box(name)?.toString().split('\0')[0];
  const number = name =>
    box(name)?.length === 4 ? box(name).readUInt32BE(0) : undefined;
  return {
    iso: number('isoe'),
    kelvin: number('wkel'),
    shutter: text('shtv'),
    aperture: text('aptr'),
    focalLengthMm: text('fcln'),
  };
}
