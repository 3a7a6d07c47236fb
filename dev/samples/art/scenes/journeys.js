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
  wisps,
  woods,
} from '../scenery';
import {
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
} from '../svg';

export function highway(ink, dice) {
  const mesa = (x, depth) =>
    place(
      { x, y: 662, scale: dice.between(0.75, 1) + depth * 0.6 },
      shape(
        'M-170 0L-82-62L-72-168H-20L-14-140H4L10-178H56L72-66L170 0Z',
        tone(ink, depth),
      ),
      shape('M30-178H56L72-66L170 0H50L38-70Z', ink.near, 0.25),
    );
  const pole = i => {
    const scale = 0.62 ** i;
    return place(
      { x: 520 * scale, y: 660 + 280 * scale, scale },
      line('M0 0V-520M-60-480H60M-44-436H44', ink.near, 10),
    );
  };
  const dash = i =>
    place(
      { y: 660, scale: 0.6 ** i },
      shape('M-7 250H7L9 330H-9Z', ink.horizon),
    );
  return [
    sky(ink, dice, 660),
    sun(ink, 0, 580, 165),
    wisps(ink, dice, 350, 540),
    [-520, 480, 1000].map(x => mesa(x, 0.05)),
    [-850, -270, 730].map(x => mesa(x, 0.4)),
    ground(660, ink.far, tone(ink, 0.8)),
    shaded('M-5 660H5L400 1000H-400Z', tone(ink, 0.6), ink.near),
    line('M-4 660L-365 1000M4 660L365 1000', ink.light, 2.5, 0.6),
    times(7, dash),
    times(7, pole),
    place(
      { x: 72, y: 806 },
      shape('M-52 8V-30L-38-36L-28-62H28L38-36L52-30V8H34V0H-34V8Z', ink.near),
      rect(-52, -34, 104, 25, ink.accent),
      shape('M-30-38L-23-56H23L30-38Z', ink.horizon),
      [-40, 40].map(x => [
        glow(x, -22, 26, ink.light),
        disc(x, -22, 5, ink.light),
      ]),
    ),
  ];
}

export function viaduct(ink, dice) {
  const arch = i => {
    const x = i * 150 - EDGE;
    const opening = `L${x + 59} 712a59 59 0 0 0-118 0L${x - 54} 1000`;
    return shape(`M${x - 75} 620h151V1000h-22${opening}h-21Z`, tone(ink, 0.8));
  };
  const carriage = i =>
    place(
      { x: -90 - i * 122, y: 618 },
      rect(0, -48, 116, 44, ink.near),
      times(5, n => [
        rect(10 + n * 21, -39, 13, 15, ink.accent),
        disc(14 + n * 22, -4, 6, ink.near),
      ]),
    );
  const puff = i =>
    disc(
      128 - i * 19,
      535 - 26 * Math.sqrt(i) + dice.between(-9, 9),
      9 + i * 1.7,
      mix(ink.light, ink.far, 0.35),
      0.75 - i * 0.028,
    );
  const bank = rolling(dice, 960, 22);
  return [
    sky(ink, dice, 760),
    sun(ink, 80, 520, 170),
    times(3, i =>
      hill(rolling(dice, 690 + i * 80, 40), tone(ink, i * 0.16), ink.horizon),
    ),
    times(17, arch),
    times(26, puff),
    times(5, carriage),
    beam('M150 586L560 540V620Z', ink.light, 0.4),
    shape(
      'M32 618V560H74V578H120V552H138V578Q156 582 154 600L168 618Z',
      ink.near,
    ),
    rect(43, 569, 19, 16, ink.accent),
    woods(dice, bank, {
      count: 70,
      height: 150,
      colour: ink.near,
      clearing: 130,
    }),
    hill(bank, ink.near),
  ];
}

export function balloons(ink, dice) {
  const gore = (half, colour) => {
    const [crown, waist, neck] = [1.45, 1.2, 0.2].map(share => half * share);
    return shape(
      `M0-130C${crown}-130 ${waist} 30 ${neck} 110H-${neck}C-${waist} 30 -${crown}-130 0-130Z`,
      colour,
    );
  };
  const balloon = (x, y, scale, colour) =>
    place(
      { x, y, scale },
      [112, 88, 56, 20].map((half, i) =>
        gore(half, i % 2 ? ink.light : colour),
      ),
      clip(
        gore(112, '#000'),
        shape('M30-140Q120-20 0 112H140V-140Z', ink.near, 0.2),
      ),
      line('M-20 110L-13 138M20 110L13 138', ink.near, 1.6),
      shape('M-17 136H17L14 158H-14Z', ink.near),
    );
  const cloudbank = row =>
    times(30, i =>
      disc(
        i * 84 - EDGE,
        850 + row * 80 + dice.between(-30, 30),
        dice.between(60, 105),
        mix(mix(ink.horizon, ink.far, 0.35), ink.light, row / 2),
      ),
    );
  return [
    sky(ink, dice, 800),
    sun(ink, -190, 750, 90),
    wisps(ink, dice, 340, 680),
    [-780, -500, -235, 265, 560, 800].map(x =>
      balloon(
        x,
        dice.between(360, 660),
        dice.between(0.28, 0.5),
        tone(ink, dice.between(0.1, 0.6)),
      ),
    ),
    times(3, cloudbank),
    balloon(15, 520, 1.45, ink.accent),
    birds(dice, 380, 300, ink.near),
  ];
}

export function orbit(ink, dice) {
  const rings = sweep =>
    [250, 276, 296, 326].map((radius, i) =>
      line(
        `M${-radius} 0A${radius} ${radius / 4.4} 0 0 ${sweep} ${radius} 0`,
        i % 2 ? ink.accent : ink.light,
        9 - i * 2,
      ),
    );
  const globe = disc(0, 0, 185, ink.horizon);
  const belt = i =>
    line(
      `M-200 ${i * 30 - 200}q200 60 400 0`,
      dice.pick([ink.light, ink.accent, ink.far]),
      dice.between(8, 26),
      0.55,
    );
  const crater = () => {
    const radius = dice.between(18, 70);
    return oval(
      dice.between(-EDGE, EDGE),
      dice.between(905, 1000),
      radius,
      radius / 7,
      ink.near,
      0.5,
    );
  };
  return [
    sky(ink, dice, 1000),
    glow(0, 510, 520, ink.horizon, 0.55),
    place(
      { y: 510, turn: -18 },
      rings(1),
      globe,
      clip(
        globe,
        times(13, belt),
        [0, 35, 70].map(x =>
          shape(
            `M${x}-200Q${x + 170} 40 ${x - 110} 200H220V-200Z`,
            ink.near,
            0.33,
          ),
        ),
      ),
      rings(0),
    ),
    [-640, -245, 560].map(x =>
      disc(x, dice.between(300, 420), dice.between(10, 30), ink.light, 0.9),
    ),
    hill(rolling(dice, 850, 24), tone(ink, 0.3)),
    hill(x => 870 + (x / 170) ** 2, tone(ink, 0.6), ink.near),
    times(36, crater),
    walker(-90, 876, 76, ink.near),
  ];
}

export function launch(ink, dice) {
  const smoke = row =>
    times(44, i => {
      const x = i * 56 - EDGE;
      return disc(
        x,
        930 + row * 62 - Math.min(Math.abs(x), 520) / 4 + dice.between(-24, 24),
        dice.between(55, 95),
        row ? tone(ink, row / 3) : ink.horizon,
      );
    });
  return [
    sky(ink, dice, 1000),
    times(5, i => disc(0, 470, 150 + i * 95, ink.light, 0.05)),
    disc(205, 370, 42, ink.light),
    shaded(
      'M-14 580H14Q24 820 90 920H-90Q-24 820-14 580Z',
      ink.light,
      ink.accent,
    ),
    times(4, smoke),
    glow(0, 860, 300, ink.accent, 0.7),
    shape(
      'M-30 490Q-82 540-72 612L-24 566H24L72 612Q82 540 30 490Z',
      ink.accent,
    ),
    shape('M0 325Q72 430 28 580H-28Q-72 430 0 325Z', ink.light),
    shape('M0 325Q72 430 28 580H10Q34 430 0 325Z', ink.near, 0.2),
    disc(0, 440, 21, ink.accent),
    disc(0, 440, 14, ink.near),
  ];
}
