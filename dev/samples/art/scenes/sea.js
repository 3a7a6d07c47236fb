import { mix } from '../palettes';
import {
  birds,
  ground,
  hill,
  rolling,
  sky,
  sun,
  tone,
  water,
  wisps,
} from '../scenery';
import {
  beam,
  clip,
  disc,
  glow,
  line,
  place,
  rect,
  shaded,
  shape,
  times,
} from '../svg';

const boat = (ink, x, y, scale) =>
  place(
    { x, y, scale },
    beam('M-62 12H62L10 130H-10Z', ink.near, 0.5),
    shape('M-4-196Q-34-90-82-22H-4Z', ink.accent),
    shape('M5-176Q62-100 72-22H5Z', tone(ink, 0.75)),
    line('M0-204V-8', ink.near, 3),
    shape('M-88-12H94Q76 14 54 14H-66Z', ink.near),
  );

export function lighthouse(ink, dice) {
  const tower = shape('M-44 0L-26-240H26L44 0Z', ink.light);
  const ray = turn =>
    place({ y: -266, turn }, beam('M-8 0H8L120 1100H-120Z', ink.light, 0.62));
  return [
    sky(ink, dice, 720),
    sun(ink, -170, 690, 62),
    wisps(ink, dice, 480, 660),
    water(ink, dice, 720, -170),
    boat(ink, -560, 770, 0.42),
    place(
      { x: 120, y: 670 },
      ray(86),
      ray(266),
      tower,
      clip(
        tower,
        [-195, -100].map(y =>
          shape(`M-50 ${y + 16}l100-26v46l-100 26Z`, '#c8402f'),
        ),
        rect(10, -240, 40, 240, ink.near, 0.35),
      ),
      glow(0, -266, 150, ink.accent, 0.9),
      rect(-19, -286, 38, 42, ink.light),
      shape(
        'M-28-284L0-314L28-284ZM-37-248H37L28-234H-28ZM-9 0V-26Q0-40 9-26V0Z',
        ink.near,
      ),
      shape('M56 0V-38L96-62L140-38V0Z', tone(ink, 0.75)),
      rect(88, -34, 15, 17, ink.accent),
      shaded(
        'M-290 330L-205 220L-165 196L-140 96L-102 62L-84-2H190L330 30L520 8L760 70L1100 40V330Z',
        tone(ink, 0.8),
        ink.near,
      ),
      shape(
        'M-84-2L-30 40L-102 62ZM-140 96L-70 130L-165 196ZM-205 220L-150 262L-290 330Z',
        ink.far,
        0.35,
      ),
    ),
    birds(dice, -270, 540, ink.near),
  ];
}

export const sails = (ink, dice) => [
  sky(ink, dice, 660),
  sun(ink, -70, 530, 150),
  wisps(ink, dice, 360, 600),
  hill(rolling(dice, 640, 22), mix(ink.far, ink.horizon, 0.4)),
  hill(x => 700 - Math.abs(x) / 7 + 12 * Math.sin(x / 60), tone(ink, 0.3)),
  water(ink, dice, 665, -70),
  [-720, -240, 520].map(x =>
    boat(ink, x, dice.between(685, 725), dice.between(0.3, 0.5)),
  ),
  boat(ink, dice.between(70, 120), 765, 1.55),
  birds(dice, -260, 400, ink.near),
];

const WHALE =
  'M-290-20C-290-95-170-105-60-85C60-62 150 10 225-50C215-85 225-115 250-135C262-110 264-92 260-76C282-88 308-88 330-76C310-48 284-36 256-32C200 80 40 110-90 95C-200 82-290 50-290-20Z';

export function deep(ink, dice) {
  const fish = i =>
    place(
      {
        x: i * 14 - 1100,
        y: 850 + 55 * Math.sin(i / 11) + dice.between(-40, 40),
        scale: dice.between(0.5, 1),
      },
      shape('M-12 0Q-2-8 8-1L15-6V6L8 1Q-2 8-12 0Z', ink.accent, 0.85),
    );
  const kelp = () => {
    const x = dice.pick([-1, 1]) * dice.between(220, 1150);
    return place(
      { x, y: 1010, scale: dice.between(0.5, 1.3) },
      shape('M-9 0C-40-90 24-140-4-260C50-150-10-90 12 0Z', ink.near),
    );
  };
  const ray = i => {
    const top = `M${i * 110 - 660} 0h${dice.between(15, 60)}`;
    return beam(`${top}L${i * 220 - 1260} 900h-100Z`, ink.horizon, 0.2);
  };
  const body = shape(WHALE, tone(ink, 0.85));
  return [
    ground(0, ink.middle, ink.near),
    glow(0, 470, 620, ink.horizon, 0.8),
    times(13, ray),
    place(
      { x: -10, y: 540, turn: -10, scale: 0.94 },
      body,
      clip(
        body,
        shape(
          'M-300 0Q-170 34-110 22Q40 90 200 40V140H-300Z',
          ink.horizon,
          0.85,
        ),
        times(4, i =>
          line(
            `M-290 ${14 + i * 12}Q-150 ${58 + i * 15} 0 ${72 + i * 12}`,
            ink.far,
            2.5,
          ),
        ),
      ),
      shape('M-95 35Q-60 150 35 172Q5 100-20 45Z', ink.near),
      disc(-165, -8, 6, ink.light),
    ),
    times(12, i =>
      disc(
        -200 + dice.between(-22, 22),
        460 - i * 13,
        dice.between(2, 7),
        ink.light,
        0.45,
      ),
    ),
    times(160, fish),
    times(60, kelp),
  ];
}
