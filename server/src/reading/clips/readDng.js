import { clockTimeIn } from '../clockTimes';
import { kelvinOf } from './cameraColour';
import { readTiffTags } from './tiff';

const TAGS = {
  256: 'width',
  257: 'height',
  271: 'make',
  272: 'model',
  274: 'orientation',
  306: 'savedAt',
  33434: 'exposureSec',
  33437: 'fNumber',
  34855: 'iso',
  36867: 'shotAt',
  37386: 'focalLengthMm',
  42036: 'lens',
  50708: 'uniqueModel',
  50720: 'cropSize',
  50721: 'colorMatrix1',
  50722: 'colorMatrix2',
  50728: 'neutral',
  50730: 'baselineStops',
  50779: 'illuminant2',
  50829: 'activeArea',
  51043: 'timecode',
  51044: 'frameRate',
  51058: 'tStop',
  51081: 'reel',
};
const TUNGSTEN_ILLUMINANTS = [3, 17, 24];
const DROP_FRAME_BIT = 0x40;

/** SMPTE 12M: frames, seconds, minutes and hours as decimal digits among flags. */
function timecodeIn([frames, seconds, minutes, hours]) {
  const digits = byte => byte.toString(16).padStart(2, '0');
  const clock = [hours & 0x3f, minutes & 0x7f, seconds & 0x7f].map(digits);
  const mark = frames & DROP_FRAME_BIT ? ';' : ':';
  return `${clock.join(':')}${mark}${digits(frames & 0x3f)}`;
}

/** `{ neutral, xyzToCamera, gain }`, with the matrix that was measured in daylight. */
function colourIn({ colorMatrix1, colorMatrix2, illuminant2, ...tags }) {
  const matrices = TUNGSTEN_ILLUMINANTS.includes(illuminant2?.[0])
    ? [colorMatrix1, colorMatrix2]
    : [colorMatrix2, colorMatrix1];
  const isNeutralSet = [0, 1, 2].every(n => tags.neutral?.[n] > 0);
  return {
    neutral: isNeutralSet ? tags.neutral : undefined,
    xyzToCamera: matrices.find(matrix => matrix?.length === 9),
    gain: 2 ** (tags.baselineStops?.[0] || 0),
  };
}

/** The header of a DNG frame, or of any other block of Exif, with its `colour`. */
export async function readDng({ read }) {
  const tags = await readTiffTags(read, TAGS);
  const colour = colourIn(tags);
  const { neutral, xyzToCamera } = colour;
  return {
    make: tags.make,
    model: tags.model || tags.uniqueModel,
    lens: tags.lens,
    focalLengthMm: tags.focalLengthMm?.[0],
    iso: tags.iso?.[0],
    exposureSec: tags.exposureSec?.[0],
    aperture: tags.tStop?.[0] ? `T${tags.tStop[0]}` : tags.fNumber?.[0],
    estimatedKelvin: neutral && xyzToCamera && kelvinOf(neutral, xyzToCamera),
    width: Math.round(tags.cropSize?.[0] ?? tags.width?.[0]) || null,
    height: Math.round(tags.cropSize?.[1] ?? tags.height?.[0]) || null,
    orientation: tags.orientation?.[0],
    activeArea: Array.isArray(tags.activeArea) ? tags.activeArea : null,
    frameRate: tags.frameRate?.[0],
    timecode: Array.isArray(tags.timecode) ? timecodeIn(tags.timecode) : null,
    reel: tags.reel,
    takenAt: clockTimeIn(tags.shotAt) ?? clockTimeIn(tags.savedAt),
    colour,
  };
}
