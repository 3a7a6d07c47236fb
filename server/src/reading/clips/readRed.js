import { clockTimeIn } from '../clockTimes';

// The layout is the one that ExifTool documents: exiftool.org/TagNames/Red.html

const HEAD_BYTES = 4096;
const SIGNATURE = /^\0\0..RED([12])/s;
// The list of details opens with an entry of 15 bytes, an edge code or a serial number.
const FIRST_ENTRIES = ['000f1000', '000f1006'];

const text = bytes => bytes.toString().split('\0')[0];
const float = bytes => (bytes.length >= 4 ? bytes.readFloatBE(0) : null);
const whole = bytes => (bytes.length >= 2 ? bytes.readUInt16BE(0) : null);

const DETAILS = {
  0x1001: ['timecode', text],
  0x1005: ['shotAt', text],
  0x101a: ['reel', text],
  0x1023: ['day', text],
  0x1024: ['time', text],
  0x1070: ['lens', text],
  0x1071: ['model', text],
  0x10a0: ['body', text],
  0x200d: ['kelvin', float],
  0x403b: ['iso', whole],
  0x406a: ['aperture', bytes => whole(bytes) / 10],
  0x406b: ['focalLengthMm', whole],
};

const PICTURE_BY_VERSION = {
  1: head => ({
    width: head.readUInt16BE(0x36),
    height: head.readUInt16BE(0x3a),
    frameRate: head.readUInt16BE(0x3e) / head.readUInt16BE(0x40),
  }),
  2: head => ({
    width: head.readUInt32BE(0x4c),
    height: head.readUInt32BE(0x50),
    frameRate: head.readUInt32BE(0x58) / head.readUInt16BE(0x56),
  }),
};

/** Each entry is its own length, its tag and its value. */
function detailsIn(head) {
  const starts = FIRST_ENTRIES.map(entry => head.indexOf(entry, 0, 'hex'));
  const details = {};
  let at = Math.min(...starts.filter(start => start >= 0));
  while (at + 4 <= head.length && head.readUInt16BE(at) >= 4) {
    const end = at + head.readUInt16BE(at);
    const [name, valueIn] = DETAILS[head.readUInt16BE(at + 2)] ?? [];
    if (name) {
      details[name] = valueIn(head.subarray(at + 4, end));
    }
    at = end;
  }
  return details;
}

/** What the header of an .R3D file says. */
export async function readRed({ read }) {
  const head = Buffer.concat([await read(0, HEAD_BYTES)], HEAD_BYTES);
  const [, version] = SIGNATURE.exec(head.toString('latin1', 0, 8)) ?? [];
  if (!version) {
    return {};
  }
  const { body, model, shotAt, day, time, ...details } = detailsIn(head);
  return {
    make: 'RED',
    model: body || model,
    takenAt: clockTimeIn(`${day} ${time}`) ?? clockTimeIn(shotAt),
    ...details,
    ...PICTURE_BY_VERSION[version](head),
  };
}
