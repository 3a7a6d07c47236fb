import { mix } from '../palettes';
import { hill, trace, walker } from '../scenery';
import { band, disc, line, place, rect, shape, times } from '../svg';

const TILE_MOTIFS = [
  'M-80-80H80A160 160 0 0 1-80 80Z',
  'M-80 0A80 80 0 0 1 80 0ZM-80 80A80 80 0 0 1 80 80Z',
  'M-56 0A56 56 0 0 1 56 0A56 56 0 0 1-56 0Z',
  'M-80 80Q-80-80 80-80Q80 80-80 80Z',
  'M-80-80L80 80H-80Z',
];

export function tiles(ink, dice) {
  const colours = [ink.accent, ink.near, ink.far, ink.light, ink.horizon];
  const tile = i => {
    const back = dice.pick(colours);
    const front = dice.pick(colours.filter(colour => colour !== back));
    return place(
      {
        x: ((i % 16) - 7.5) * 167,
        y: 416 + Math.floor(i / 16) * 167,
        scale: 1.047,
        turn: dice.pick([0, 90, 180, 270]),
      },
      rect(-80, -80, 160, 160, back),
      shape(dice.pick(TILE_MOTIFS), front),
    );
  };
  return [band(0, 1000, ink.top), times(64, tile)];
}

export function grooves(ink, dice) {
  const groove = i => {
    const radius = 84 + i * 22;
    const colour = [ink.light, ink.accent, ink.horizon, ink.far][i % 4];
    return place(
      { turn: dice.between(0, 360) },
      line(`M${radius} 0A${radius} ${radius} 0 1 1 0 ${-radius}`, colour, 12),
    );
  };
  return [
    band(0, 1000, ink.top),
    place(
      { y: 650 },
      times(7, i => disc(0, 0, 420 + i * 120, ink.middle, 0.14)),
      disc(0, 0, 306, ink.near),
      times(10, groove),
      disc(0, 0, 58, ink.accent),
      disc(0, 0, 8, ink.near),
    ),
  ];
}

export function swell(ink, dice) {
  const phase = dice.between(0, 6);
  const wave = i => {
    const crest = x =>
      600 + i * 25 + (26 + i * 2) * Math.sin(x / 135 + phase + i * 0.3);
    return [
      hill(crest, mix(ink.far, ink.near, i / 18)),
      line(trace(crest), ink.light, 2.5, 0.85),
    ];
  };
  return [
    band(0, 1000, ink.top),
    disc(90, 530, 195, ink.accent),
    times(19, wave),
  ];
}

export function stairs(ink) {
  const flight = (y, colour) =>
    shape(`M-1200 ${y + 900}${'h60v-45'.repeat(40)}V2000H-1200Z`, colour);
  return [
    band(0, 1000, ink.top),
    disc(-60, 540, 190, ink.light),
    [ink.accent, ink.far, mix(ink.far, ink.near, 0.6), ink.near].map(
      (colour, i) => flight(650 + i * 135, colour),
    ),
    walker(-90, 740, 190, ink.near),
  ];
}
