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
  fade,
  glow,
  line,
  oval,
  place,
  rect,
  shaded,
  shape,
  times,
} from '../svg';

function mountain(ink, dice, x, y, depth) {
  const slope = lean =>
    times(
      9,
      i => `${lean * (i + 1) * 50 + dice.between(-22, 22)} ${(i + 1) * 56}`,
    );
  const corners = [...slope(-1).reverse(), '0 0', ...slope(1)];
  const outline = `M${corners.join('L')}Z`;
  const snowline = times(
    15,
    i => `${i * 30 - 210} ${(i % 2 ? 165 : 115) + dice.between(-22, 22)}`,
  );
  return place(
    { x, y },
    shaded(outline, tone(ink, depth), mix(ink.far, ink.horizon, 0.7)),
    clip(
      shape(outline, '#000'),
      shape(`M-210 0L${snowline.join('L')}V0Z`, ink.light, 0.92),
      beam(`M0 0L${slope(0.15).join('L')}H520V0Z`, tone(ink, 0.7), 0.62),
    ),
  );
}

export function peaks(ink, dice) {
  const ridge = i => {
    const skyline = rolling(dice, 740 + i * 68, 22);
    const colour = tone(ink, 0.25 + i * 0.25);
    return [
      woods(dice, skyline, {
        count: 150 - i * 38,
        height: 34 + i * i * 17,
        colour,
        clearing: i * 70,
      }),
      hill(skyline, colour, tone(ink, i * 0.33)),
    ];
  };
  return [
    sky(ink, dice),
    sun(ink, dice.pick([-170, 170]), 440, 78),
    wisps(ink, dice, 340, 520),
    [-1000, 980, -680, 650, -340, 330].map(x =>
      mountain(ink, dice, x, dice.between(430, 550), 0.1),
    ),
    mountain(ink, dice, dice.between(-40, 40), 350, 0.3),
    times(4, ridge),
  ];
}

function dune(ink, x, y, depth) {
  const lee = 'C130 20 300 260 1800 220V700';
  return place(
    { x, y },
    shaded(
      `M-1800 60C-500 330-200 20 0 0${lee}H-1800Z`,
      mix(ink.horizon, ink.far, 0.6 - depth * 0.55),
      tone(ink, depth * 0.7),
    ),
    shaded(
      `M0 0${lee}H-520C-420 300 70 210 24 104C4 58-34 40 0 0Z`,
      tone(ink, 0.15 + depth * 0.7),
      ink.near,
    ),
  );
}

export const dunes = (ink, dice) => [
  sky(ink, dice, 620),
  sun(ink, 20, 510, 155),
  birds(dice, -250, 400, tone(ink, 0.7)),
  dune(ink, dice.between(-600, -480), 555, 0),
  dune(ink, dice.between(190, 280), 575, 0.2),
  dune(ink, -40, 660, 0.5),
  walker(-42, 663, 74, ink.near),
  walker(-92, 674, 54, ink.near, ink.accent),
  dune(ink, dice.between(150, 230), 810, 1),
];

export function forest(ink, dice) {
  const trunk = (depth, colour, side) => {
    const x = side * dice.between(50 + depth * 240, EDGE);
    const half = (5 + depth * 26) * dice.between(0.7, 1.3);
    return place(
      { x, y: 1000, turn: dice.between(-2, 2) },
      shape(
        `M${-half * 1.3} 0L${-half * 0.6}-1020H${half * 0.6}L${half * 1.3} 0Z`,
        colour,
      ),
      line(
        `M0 ${-dice.between(480, 800)}q${side * 60}-30 ${side * 95}-190`,
        colour,
        half * 0.3,
      ),
    );
  };
  const row = (depth, count) => {
    const colour = mix(tone(ink, depth), ink.middle, 0.4 * (1 - depth));
    return [
      times(count, i => trunk(depth, colour, i % 2 ? 1 : -1)),
      hill(rolling(dice, 690 + depth * 150, 9), colour),
    ];
  };
  const firefly = () => {
    const [x, y] = [dice.between(-800, 800), dice.between(430, 800)];
    return [glow(x, y, 15, ink.light), disc(x, y, 2, ink.light)];
  };
  return [
    sky(ink, dice),
    glow(0, 580, 460, ink.light, 0.95),
    row(0, 56),
    row(0.25, 30),
    times(4, i =>
      beam(`M${170 + i * 70} 0h34L${i * 160 - 240} 860h-100Z`, ink.light, 0.2),
    ),
    row(0.6, 18),
    walker(0, 792, 112, ink.near, ink.accent),
    row(1, 12),
    beam(`M${-EDGE} 0H${EDGE}V520H${-EDGE}Z`, ink.near, 0.9),
    times(40, firefly),
  ];
}

const house = (ink, wall, lamp) => [
  rect(28, -112, 14, 40, ink.near),
  shape('M-80 6V-52L-36-96L8-52V6Z', wall),
  rect(8, -52, 84, 58, mix(wall, ink.near, 0.45)),
  shape('M-36-102H54L102-48H6L-36-91L-80-47H-90Z', ink.near),
  rect(-47, -36, 22, 42, lamp),
  [24, 58].map(x => rect(x, -34, 18, 20, lamp)),
];

export function fields(ink, dice) {
  const furrow = i => {
    const x = (i - 30) * 190;
    const down = `M${x / 9} 690Q${x / 3 + 60} 790 ${x} 1000`;
    const up = `Q${x / 3 + 95} 790 ${x / 9 + 9} 690`;
    return shaded(`${down}h105${up}Z`, tone(ink, 0.15), tone(ink, 0.9));
  };
  const poplar = x => {
    const height = dice.between(48, 80);
    return oval(x, 696 - height, height / 5, height, tone(ink, 0.85));
  };
  return [
    sky(ink, dice, 640),
    sun(ink, dice.between(-190, -90), 520, 105),
    wisps(ink, dice, 330, 540),
    hill(rolling(dice, 610, 24), mix(ink.middle, ink.near, 0.16)),
    hill(rolling(dice, 660, 14), mix(ink.middle, ink.near, 0.36)),
    ground(690, ink.far, tone(ink, 0.3)),
    place({ scale: '1.9 1' }, times(61, furrow)),
    [-700, -655, -420, -70, 200, 236, 275, 590, 630].map(poplar),
    place({ x: 60, y: 688 }, house(ink, ink.accent, ink.light)),
    birds(dice, 90, 440, ink.near),
  ];
}

export function cabin(ink, dice) {
  const curtain = (y, colour) => {
    const hem = rolling(dice, y, 62);
    const ray = i => {
      const x = i * 10 - EDGE;
      return place(
        { x, y: hem(x) + dice.between(0, 14), turn: 186 },
        fade(
          [
            [0, colour, 0],
            [0.14, colour, dice.between(0.45, 0.8)],
            [1, colour, 0],
          ],
          fill => rect(0, 0, 10, dice.between(200, 290), fill),
        ),
      );
    };
    return times(EDGE / 5, ray);
  };
  const treeline = rolling(dice, 735, 16);
  const lamp = '#ffc866';
  return [
    sky(ink, dice),
    curtain(430, ink.far),
    curtain(540, ink.accent),
    hill(rolling(dice, 670, 34), tone(ink, 0.45)),
    woods(dice, treeline, { count: 130, height: 105, colour: tone(ink, 0.82) }),
    hill(treeline, mix(ink.far, ink.light, 0.55), tone(ink, 0.5)),
    glow(-40, 780, 230, lamp, 0.65),
    beam('M-61 806h29L40 950H-190Z', lamp, 0.75),
    place({ y: 800, scale: 1.3 }, house(ink, '#8a3428', lamp)),
    woods(dice, () => 1000, {
      count: 16,
      height: 330,
      colour: ink.near,
      clearing: 290,
    }),
  ];
}
