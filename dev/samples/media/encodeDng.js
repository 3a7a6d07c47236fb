import {
  bytes,
  encodeTiff,
  longs,
  ratios,
  shorts,
  signedRatios,
  text,
} from './tiff';

const BLACK = 256;
const WHITE = 4095;
export const RGB_TO_XYZ = [
  [0.4124, 0.3576, 0.1805],
  [0.2126, 0.7152, 0.0722],
  [0.0193, 0.1192, 0.9505],
];
// Like a real sensor, this one mixes its colours and is most sensitive to green.
const XYZ_TO_SENSOR = [
  [0.74, -0.21, -0.07],
  [-0.48, 1.25, 0.25],
  [-0.09, 0.17, 0.66],
];
const DAYLIGHT = [0.46, 1, 0.68];

const apply = (rows, [a, b, c]) =>
  rows.map(([x, y, z]) => x * a + y * b + z * c);
const sensed = light => apply(XYZ_TO_SENSOR, apply(RGB_TO_XYZ, light));

export const LIGHT_OF_LEVEL = Array.from({ length: 256 }, (_, level) =>
  level < 11 ? level / 255 / 12.92 : ((level / 255 + 0.055) / 1.055) ** 2.4,
);

/** What an RGGB sensor records of a picture, in a light where white is `neutral`. */
function mosaicOf({ pixels, width, height }, neutral, exposure) {
  const white = sensed([1, 1, 1]);
  const [red, green, blue] = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
  ].map(sensed);
  const mosaic = new Uint16Array(width * height).map((_, at) => {
    const channel = (at % 2) + (Math.floor(at / width) % 2);
    const light =
      red[channel] * LIGHT_OF_LEVEL[pixels[at * 3]] +
      green[channel] * LIGHT_OF_LEVEL[pixels[at * 3 + 1]] +
      blue[channel] * LIGHT_OF_LEVEL[pixels[at * 3 + 2]];
    const level = (light / white[channel]) * neutral[channel] * exposure;
    return Math.round(BLACK + level * (WHITE - BLACK));
  });
  return Buffer.from(mosaic.buffer);
}

function timecodeBytes(timecode) {
  const [hours, minutes, seconds, frames] = timecode
    .split(/[:;]/)
    .map(digits => parseInt(digits, 16));
  const dropFlag = timecode.includes(';') ? 0x40 : 0;
  return bytes(frames + dropFlag, seconds, minutes, hours, 0, 0, 0, 0);
}

/**
 * A CinemaDNG frame of `{ pixels, width, height }` in sRGB. `stopsUnder` is the
 * room that the camera keeps for highlights.
 */
export function encodeDng(picture, shot) {
  const { camera, takenAt, timecode, reel, frameRate } = shot;
  const { neutral = DAYLIGHT, stopsUnder = 0, orientation = 1 } = shot;
  const fields = {
    254: longs(0), // NewSubfileType
    256: longs(picture.width), // ImageWidth
    257: longs(picture.height), // ImageLength
    258: shorts(16), // BitsPerSample
    259: shorts(1), // Compression: none
    262: shorts(32803), // PhotometricInterpretation: a colour filter array
    271: text(camera.make), // Make
    272: text(camera.model), // Model
    274: shorts(orientation), // Orientation
    277: shorts(1), // SamplesPerPixel
    278: longs(picture.height), // RowsPerStrip
    33421: shorts(2, 2), // CFARepeatPatternDim
    33422: bytes(0, 1, 1, 2), // CFAPattern
    50706: bytes(1, 4, 0, 0), // DNGVersion
    50714: shorts(BLACK), // BlackLevel
    50717: shorts(WHITE), // WhiteLevel
    50721: signedRatios(...XYZ_TO_SENSOR.flat()), // ColorMatrix1
    50728: ratios(...neutral), // AsShotNeutral
    50730: signedRatios(stopsUnder), // BaselineExposure
    50778: shorts(21), // CalibrationIlluminant1: D65
    51043: timecodeBytes(timecode), // TimeCodes
    51044: signedRatios(frameRate), // FrameRate
    51081: text(reel), // ReelName
  };
  return encodeTiff(mosaicOf(picture, neutral, 2 ** -stopsUnder), fields, {
    33434: ratios(1 / (2 * frameRate)), // ExposureTime
    33437: ratios(camera.aperture), // FNumber
    34855: shorts(camera.iso), // ISOSpeedRatings
    36867: text(takenAt.format('YYYY:MM:DD HH:mm:ss')), // DateTimeOriginal
    37386: ratios(camera.focalLengthMm), // FocalLength
    42036: text(camera.lens), // LensModel
  });
}
