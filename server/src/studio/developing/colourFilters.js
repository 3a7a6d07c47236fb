// ffmpeg filters that take a sensor's values to a picture, in two steps.

import range from 'lodash/range';
import { shownLevel } from './toneCurve';

export const FULL_SCALE = 65535;
export const MAX_SIDE_PX = 1920;
// colorchannelmixer takes weights from -2 to 2.
const MAX_WEIGHT = 2;
const CURVE_STEPS = 100;
const CHANNELS = ['r', 'g', 'b'];

const lookUp = formulaFor =>
  `lutrgb=${CHANNELS.map((name, n) => `${name}='${formulaFor(n)}'`).join(':')}`;

/**
 * From linear RGB to what a screen shows, at the size of a proxy. `gain` is
 * the exposure that the camera asks for, and `dimmedBy` undoes an earlier step's.
 */
export function displayFilters(gain, dimmedBy = 1) {
  // The points lie closest in the shadows, where the curve bends most.
  const points = range(CURVE_STEPS + 1)
    .map(step => (step / CURVE_STEPS) ** 2)
    .map(light => `${light / dimmedBy}/${shownLevel(light, gain)}`);
  return [
    `scale='min(${MAX_SIDE_PX},iw)':'min(${MAX_SIDE_PX},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2:flags=area`,
    'format=gbrp16le',
    `curves=all='${points.join(' ')}'`,
  ];
}

/** Straight lines through the evenly spaced points of a curve, and on to full scale. */
function along(curve) {
  const step = (FULL_SCALE + 1) / curve.length;
  const rises = curve.map((level, n) => {
    const rise = (curve[n + 1] ?? FULL_SCALE) - level;
    return `${rise}*clip(val/${step}-${n},0,1)`;
  });
  return [curve[0], ...rises].join('+');
}

/**
 * The same from a sensor's own values, which a `curve` first makes linear. Every
 * channel is cut off at one level after balancing, so a blown highlight is white.
 */
export function sensorFilters({
  black = 0,
  white = FULL_SCALE,
  balance,
  toRgb,
  gain,
  curve,
}) {
  const level = curve ? along(curve) : 'val';
  const light = `(${level}-${black})/${white - black}`;
  const least = Math.min(...balance);
  const dimmedBy = Math.max(
    1,
    ...toRgb.map(weight => Math.abs(weight) / MAX_WEIGHT),
  );
  const weights = toRgb.map((weight, n) => {
    const name = CHANNELS[Math.floor(n / 3)] + CHANNELS[n % 3];
    return `${name}=${(weight / dimmedBy).toFixed(6)}`;
  });
  return [
    'format=rgb48le',
    lookUp(n => `maxval*clip(${balance[n] / least}*${light},0,1)`),
    `colorchannelmixer=${weights.join(':')}`,
    ...displayFilters(gain, dimmedBy),
  ];
}
