import pickBy from 'lodash/pickBy';
import { cleanLine } from '../text';

const TIMECODE = /^\d\d:\d\d:\d\d[:;]\d{2,3}$/;
const MAX_SIDE_PX = 100_000;
const MAX_FRAME_RATE = 10_000;

/** Headers as one, each field from the first that states it. */
export const firstStated = (...headers) =>
  Object.assign({}, ...headers.map(header => pickBy(header)).reverse());

/** The number in 2.8, "f/2.8" or "35mm", or 0. */
const numberIn = (value, decimals = 0) =>
  Number(Number(/\d+(?:\.\d+)?/.exec(value)?.[0] ?? 0).toFixed(decimals));

const within = (value, least, most) =>
  value >= least && value <= most ? value : null;

/** Many cameras repeat the maker in the model: "Canon", "Canon EOS C70". */
function cameraOf(header) {
  const [make, model] = [header.make, header.model].map(cleanLine);
  const brand = make?.split(' ')[0].toLowerCase();
  const isRepeated = brand && model?.toLowerCase().startsWith(brand);
  return [!isRepeated && make, model].filter(Boolean).join(' ');
}

function shutterOf({ shutterAngle, shutter, exposureSec }) {
  const angle = numberIn(shutterAngle, 1);
  if (angle) {
    // No shutter opens past a full turn, so a larger number counts tenths.
    return `${angle > 360 ? angle / 10 : angle}°`;
  }
  if (exposureSec > 0) {
    return exposureSec < 1
      ? `1/${Math.round(1 / exposureSec)}`
      : `${numberIn(exposureSec, 1)} s`;
  }
  return cleanLine(shutter);
}

function apertureOf({ aperture }) {
  const stop = numberIn(aperture, 1);
  return stop && `${/^T/i.test(aperture) ? 'T' : 'f/'}${stop}`;
}

function whiteBalanceOf({ kelvin, estimatedKelvin }) {
  if (numberIn(kelvin) >= 1000) {
    return `${numberIn(kelvin)} K`;
  }
  const estimate = within(estimatedKelvin, 2000, 12_500);
  return estimate && `About ${Math.round(estimate / 100) * 100} K`;
}

/** A header's `{ width, height, frameRate }`, each null where it can't be true. */
export const pictureOf = ({ width, height, frameRate }) => ({
  width: within(width, 1, MAX_SIDE_PX),
  height: within(height, 1, MAX_SIDE_PX),
  frameRate: within(frameRate, 1, MAX_FRAME_RATE),
});

/** A clip's `cameraMeta`, without the fields that its header lacks. */
export function cameraMetaOf(header) {
  const { width, height, frameRate } = pictureOf(header);
  return pickBy({
    camera: cameraOf(header),
    lens: cleanLine(header.lens),
    focalLengthMm: numberIn(header.focalLengthMm, 1),
    iso: numberIn(header.iso),
    shutter: shutterOf(header),
    aperture: apertureOf(header),
    whiteBalance: whiteBalanceOf(header),
    frameRate: numberIn(frameRate, 3),
    resolution: width && height && `${width}x${height}`,
    format: header.format,
    codec: header.codec ?? header.format,
    timecode: TIMECODE.test(header.timecode) && header.timecode,
    reel: cleanLine(header.reel),
  });
}
