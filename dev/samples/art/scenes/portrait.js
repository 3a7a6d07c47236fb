import { mix } from '../palettes';
import { ground } from '../scenery';
import { disc, line, oval, rect, shape, times } from '../svg';

const SKINS = ['#f3cdb0', '#e3ac85', '#c68a5f', '#9c6442', '#7a4a31'];
const HAIRS = ['#1f1718', '#3d2519', '#54220f', '#8a6420', '#8d8a88'];
const FRINGES = [
  'M-172 450C-215 170 215 170 172 450Q150 360 70 325Q-40 400-150 385Z',
  'M-172 460C-210 165 210 165 172 460Q110 390 0 310Q-110 390-172 460Z',
  'M-168 430C-195 175 195 175 168 430L135 345Q0 310-135 345Z',
];

export function portrait(ink, dice) {
  const skin = dice.pick(SKINS);
  const shadow = mix(skin, '#4a1f1a', 0.28);
  const hair = dice.pick(HAIRS);
  const curls = times(11, i =>
    disc(
      175 * Math.cos(2.6 + i * 0.42),
      400 + 175 * Math.sin(2.6 + i * 0.42),
      76,
      hair,
    ),
  );
  const bob = shape('M-215 660C-290 110 290 110 215 660Q0 700-215 660Z', hair);
  const spectacles = line(
    'M-18 468a50 50 0 1 0 0 1h36a50 50 0 1 0 0-1',
    ink.near,
    7,
  );
  return [
    ground(0, ink.middle, ink.horizon),
    disc(0, 480, 390, ink.light, 0.3),
    dice.pick([curls, bob, disc(0, 205, 80, hair), null]),
    shape(
      'M-370 1000Q-360 770-80 735H80Q360 770 370 1000Z',
      dice.pick([ink.near, ink.accent]),
    ),
    rect(-68, 600, 136, 145, shadow),
    oval(0, 740, 80, 66, shadow),
    [-165, 165].map(x => oval(x, 485, 26, 40, shadow)),
    oval(0, 465, 165, 205, skin),
    shape(dice.pick(FRINGES), hair),
    [-68, 68].map(x => [
      oval(x, 470, 12, 15, '#221816'),
      line(`M${x - 26} 428q26-14 52 0`, hair, 9),
      disc(x * 1.45, 545, 30, '#e2574c', 0.18),
    ]),
    line('M4 490l16 50q-14 12-32 6', shadow, 8),
    line('M-44 588q44 32 88 0', '#7c2d28', 10),
    dice.chance(0.3) && spectacles,
  ];
}
