// ffmpeg filters that take a sensor's values to a picture, in two steps.

const FULL_SCALE = 65535;
// colorchannelmixer takes weights from -2 to 2.
const MAX_WEIGHT = 2;
const KNEE = 0.6;
const CHANNELS = ['r', 'g', 'b'];
const SRGB_CURVE =
  'if(lt(ld(0),0.0031308),12.92*ld(0),1.055*pow(ld(0),1/2.4)-0.055)';

const lookUp = formulaFor =>
  `lutrgb=${CHANNELS.map((name, n) => `${name}='${formulaFor(n)}'`).join(':')}`;

/** Squeezes the light from the knee to `peak` into the room below white. */
function rollOff(peak) {
  const room = 1 - KNEE;
  const over = `(ld(0)-${KNEE})/${room}`;
  const most = (Math.max(1, peak) - KNEE) / room;
  const squeezed = `${over}*(1+${over}/${most ** 2})/(1+${over})`;
  return `if(lt(ld(0),${KNEE}),ld(0),min(1,${KNEE}+${room}*${squeezed}))`;
}

/**
 * From linear RGB to what a screen shows, inside 1920 pixels each way. `gain` is
 * the exposure that the camera asks for, and `dimmedBy` undoes an earlier step's.
 */
export function displayFilters(gain, dimmedBy = 1) {
  const steps = [
    `st(0,${gain * dimmedBy}*val/maxval)`,
    `st(0,${rollOff(gain)})`,
    `maxval*${SRGB_CURVE}`,
  ];
  return [
    "scale='min(1920,iw)':'min(1920,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2:flags=area",
    'format=gbrp16le',
    lookUp(() => steps.join(';')),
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
