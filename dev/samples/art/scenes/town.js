import { mix } from '../palettes';
import {
  birds,
  ground,
  hill,
  rolling,
  sky,
  sun,
  tone,
  walker,
  water,
  wisps,
} from '../scenery';
import {
  band,
  beam,
  clip,
  disc,
  EDGE,
  glow,
  line,
  oval,
  place,
  rect,
  shaded,
  shape,
  times,
  transformed,
} from '../svg';

function tower(ink, dice, { x, top, width, depth }) {
  const colour = tone(ink, depth);
  const storey = row =>
    times(
      Math.floor((width - 10) / 15),
      column =>
        dice.chance(0.3) &&
        rect(
          x + 9 + column * 15,
          top + 16 + row * 22,
          7,
          11,
          dice.pick([ink.accent, ink.light]),
          0.3 + depth * 0.65,
        ),
    );
  return [
    rect(x + width * 0.2, top - 18, width * 0.6, 20, colour),
    dice.chance(0.3) &&
      shape(`M${x + width / 2 - 9} ${top - 17}l9-80l9 80Z`, colour),
    shaded(
      `M${x} ${top}h${width}V820H${x}Z`,
      colour,
      mix(colour, ink.horizon, 0.6 * (1 - depth)),
    ),
    times(Math.floor((790 - top) / 22), storey),
  ];
}

export function city(ink, dice) {
  const row = (depth, top) =>
    times(27, i =>
      tower(ink, dice, {
        x: i * 92 - EDGE + dice.between(-25, 25),
        top: top + dice.between(-85, 70),
        width: dice.between(56, 92),
        depth,
      }),
    );
  return [
    sky(ink, dice, 740),
    sun(ink, 70, 450, 135),
    wisps(ink, dice, 350, 520),
    row(0.1, 550),
    row(0.5, 620),
    row(0.95, 715),
    water(ink, dice, 815, 70),
    band(806, 12, ink.near),
  ];
}

const GABLES = [
  'l56-64l56 64',
  'h14v-22h16v-22h14v-20h24v20h14v22h16v22h14',
  'q30-6 32-44q24-34 48 0q2 38 32 44',
  'l20-42h72l20 42',
];

export function harbour(ink, dice) {
  const walls = [
    ink.accent,
    tone(ink, 0.55),
    mix(ink.horizon, ink.accent, 0.3),
    tone(ink, 0.15),
    mix(ink.accent, ink.near, 0.5),
  ];
  const warehouse = i => {
    const storeys = dice.pick([2, 3, 3, 4]);
    const wall = walls[i % walls.length];
    const pane = n =>
      rect(
        16 + (n % 3) * 31,
        -98 - Math.floor(n / 3) * 50,
        18,
        30,
        dice.chance(0.55) ? ink.light : ink.near,
        0.9,
      );
    return place(
      { x: i * 114 - EDGE, y: 770 },
      shape(`M0 0V${-70 - storeys * 50}${dice.pick(GABLES)}V0Z`, wall),
      disc(56, -88 - storeys * 50, 8, ink.light, 0.9),
      times(storeys * 3, pane),
      shape('M42 0V-34Q56-54 70-34V0Z', ink.near),
      times(11, n =>
        line(
          `M${dice.between(0, 24)} ${28 + n * 14}h${dice.between(60, 96)}`,
          wall,
          8,
          0.65 - n * 0.055,
        ),
      ),
    );
  };
  return [
    sky(ink, dice, 640),
    sun(ink, dice.between(-200, 200), 440, 90),
    wisps(ink, dice, 330, 480),
    hill(rolling(dice, 560, 34), mix(ink.far, ink.horizon, 0.5)),
    water(ink, dice, 780, 0),
    times(21, warehouse),
    band(768, 18, ink.near),
    birds(dice, -240, 370, ink.near),
    place(
      { x: 110, y: 890 },
      rect(-30, -52, 56, 40, ink.light),
      rect(-20, -44, 34, 14, ink.near),
      line('M44-16V-110L96-26', ink.near, 3),
      shape('M-90-18L102-28Q90 14 60 16H-72Z', ink.near),
    ),
  ];
}

export const doorway = ink => [
  ground(0, ink.near, ink.top),
  glow(60, 350, 640, ink.middle, 0.9),
  times(49, i => rect(i * 50 - EDGE, 0, 2, 540, ink.near, 0.25)),
  band(540, 460, ink.near),
  shaded('M-30 540V275a100 100 0 0 1 200 0V540Z', ink.light, ink.horizon),
  beam('M-30 540H170L180 820H-440Z', ink.horizon, 0.95),
  walker(70, 542, 230, ink.near),
  transformed(
    'translate(70 540) skewX(-32) scale(1.15 -1)',
    walker(0, 0, 175, ink.near),
  ),
];

export function windowsill(ink, dice) {
  const arch = 'M-215 820V540a215 215 0 0 1 430 0V820Z';
  const leaf = i =>
    place(
      { y: -70 - i * 24, turn: i % 2 ? 48 : -48, scale: 1.1 - i * 0.06 },
      shape('M0 0Q-24-36 0-70Q24-36 0 0Z', tone(ink, dice.between(0.55, 1))),
    );
  const view = x =>
    place(
      { x },
      line(arch, ink.light, 22),
      clip(
        shape(arch, '#000'),
        ground(320, ink.middle, ink.horizon),
        sun(ink, 90 - x, 500, 62),
        times(3, i =>
          hill(
            rolling(dice, 650 + i * 55, 22),
            mix(ink.horizon, ink.far, 0.4 + i * 0.3),
          ),
        ),
      ),
    );
  return [
    ground(0, ink.top, mix(ink.top, ink.far, 0.45)),
    [-600, 0, 600].map(view),
    ground(820, tone(ink, 0.6), ink.near),
    oval(-110, 884, 130, 14, ink.near, 0.6),
    [-30, -4, 26].map(turn =>
      place(
        { x: -70, y: 720, turn },
        line('M0 0V-245', ink.near, 4),
        times(8, leaf),
      ),
    ),
    shaded(
      'M-98 690h56q-8 36 26 70q44 70-14 124h-80q-58-54-14-124q34-34 26-70Z',
      ink.accent,
      mix(ink.accent, ink.near, 0.35),
    ),
    [92, 172, 132].map((x, i) =>
      disc(x, i === 2 ? 800 : 818, 29, i === 2 ? '#f7b538' : '#ec8f2a'),
    ),
    shape('M44 826H220Q210 886 132 886T44 826Z', ink.light),
  ];
}
