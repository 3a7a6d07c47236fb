import { isDark, mix } from './palettes';
import {
  band,
  disc,
  EDGE,
  fade,
  glow,
  line,
  place,
  shaded,
  shape,
  times,
} from './svg';

// Parts that several scenes share. `ink` is a palette, `dice` a seeded random.

/** The land's colour at a depth from 0 (the horizon) to 1 (the foreground). */
export const tone = (ink, depth) => mix(ink.far, ink.near, depth);

export const ground = (y, from, to) =>
  shaded(`M${-EDGE} ${y}H${EDGE}V1000H${-EDGE}Z`, from, to);

export function sky(ink, dice, horizonY = 700) {
  const star = () => {
    const y = dice.between(0, horizonY * 0.75);
    const opacity = dice.between(0.3, 0.9) * (1 - y / horizonY);
    return disc(
      dice.between(-EDGE, EDGE),
      y,
      dice.between(0.6, 1.9),
      ink.light,
      opacity,
    );
  };
  const stops = [
    [0, ink.top],
    [horizonY / 1750, ink.middle],
    [horizonY / 1000, ink.horizon],
  ];
  const isNight = isDark(mix(ink.top, '#ffffff', 0.5));
  return [
    fade(stops, fill => band(0, 1000, fill)),
    isNight && times(380, star),
  ];
}

export const sun = (ink, x, y, radius) => [
  glow(x, y, radius * 3.2, ink.light, 0.5),
  disc(x, y, radius * 1.28, ink.light, 0.12),
  disc(x, y, radius, ink.light),
];

export const wisps = (ink, dice, fromY, toY) =>
  times(13, () =>
    place(
      {
        x: dice.between(-EDGE, EDGE),
        y: dice.between(fromY, toY),
        scale: dice.between(0.6, 1.5),
      },
      shape(
        'M-190 0Q-110-8-70-16Q-30-34 20-18Q80-20 190 0Q0 9-190 0Z',
        mix(ink.horizon, ink.light, 0.5),
        0.35,
      ),
    ),
  );

export const birds = (dice, x, y, colour) =>
  times(5, i =>
    place(
      {
        x: x + i * 30,
        y: y + dice.between(-40, 40),
        scale: dice.between(0.6, 1.1),
        turn: dice.between(-20, 15),
      },
      shape('M-15-4Q-6-9 0-1Q6-9 15-4Q6-4 0 4Q-6-4-15-4Z', colour),
    ),
  );

/** A rolling skyline, as a function from x to y. */
export function rolling(dice, y, swell) {
  const [long, short] = times(2, () => dice.between(0, 6.3));
  return x =>
    y + swell * (Math.sin(x / 230 + long) + 0.35 * Math.sin(x / 97 + short));
}

export function trace(skyline) {
  const points = times(EDGE / 4 + 1, i => i * 8 - EDGE);
  return `M${points.map(x => `${x} ${skyline(x).toFixed(1)}`).join('L')}`;
}

export const hill = (skyline, from, to = from) =>
  shaded(`${trace(skyline)}V1000H${-EDGE}Z`, from, to);

const PINE =
  'M0-100L9-72H5L16-48H10L22-26H14L28-6H3V8H-3V-6H-28L-14-26H-22L-10-48H-16L-5-72H-9Z';

const pine = (x, y, height, colour) =>
  place({ x, y, scale: height / 100 }, shape(PINE, colour));

/** Pines along a skyline, leaving `clearing` free on each side of the middle. */
export const woods = (dice, skyline, { count, height, colour, clearing = 0 }) =>
  times(count, i => {
    const x = dice.between(clearing, EDGE) * (i % 2 ? 1 : -1);
    return pine(
      x,
      skyline(x) + height / 8,
      height * dice.between(0.6, 1.2),
      colour,
    );
  });

export const walker = (x, y, height, colour, coat = colour) =>
  place(
    { x, y, scale: height / 100 },
    line('M-4-36L-8-2M5-36L9-2', colour, 6.5),
    shape('M-11-78Q0-85 11-78Q16-56 19-30Q0-25-16-31Q-15-56-11-78Z', coat),
    disc(0, -89, 7.5, colour),
    shape('M-14-91L-7-94L-6-101H6L7-94L14-91Z', colour),
  );

/** Water from `y` down, with the light's broken reflection at `lightX`. */
export function water(ink, dice, y, lightX) {
  const ripple = () => {
    const start = `${dice.between(-EDGE, EDGE)} ${dice.between(y + 6, 1000)}`;
    return line(`M${start}h${dice.between(20, 110)}`, ink.horizon, 1.6, 0.25);
  };
  const glint = i => {
    const half = dice.between(18, 85) + i;
    const left = lightX - half + dice.between(-18, 18);
    const top = y + 5 + i * (6 + i * 0.25);
    return line(`M${left} ${top}h${half * 2}`, ink.light, 3, 0.85 - i / 26);
  };
  return [
    ground(y, mix(ink.far, ink.middle, 0.4), ink.near),
    times(130, ripple),
    times(21, glint),
  ];
}
