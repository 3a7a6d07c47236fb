const KNEE = 0.6;

/** Squeezes the light from the knee to `peak` into the room below white. */
function rollOff(light, peak) {
  if (light < KNEE) {
    return light;
  }
  const room = 1 - KNEE;
  const over = (light - KNEE) / room;
  const most = (Math.max(1, peak) - KNEE) / room;
  const squeezed = (over * (1 + over / most ** 2)) / (1 + over);
  return Math.min(1, KNEE + room * squeezed);
}

const toSrgb = light =>
  light < 0.0031308 ? 12.92 * light : 1.055 * light ** (1 / 2.4) - 0.055;

/**
 * What a screen shows for linear `light`, both from 0 to 1. `gain` is the
 * exposure that the camera asks for.
 */
export const shownLevel = (light, gain) => toSrgb(rollOff(gain * light, gain));
