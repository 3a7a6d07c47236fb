// Every scene is drawn on one stage, 1000 high, with x running from -EDGE to
// EDGE. Its subject stays within 320 of the middle, so that a poster, a square
// and a backdrop are all crops of the same drawing.
export const EDGE = 1200;

export const times = (count, draw) =>
  Array.from({ length: count }, (_, i) => draw(i));

/** Joins shapes, nested in arrays to any depth, into SVG text. */
export const join = shapes => [shapes].flat(Infinity).filter(Boolean).join('');

export const rect = (x, y, width, height, fill, opacity = 1) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const band = (y, height, fill, opacity) =>
  rect(-EDGE, y, 2 * EDGE, height, fill, opacity);

export const oval = (x, y, radiusX, radiusY, fill, opacity = 1) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const disc = (x, y, radius, fill, opacity) =>
  oval(x, y, radius, radius, fill, opacity);

export const shape = (outline, fill, opacity = 1) =>
  `<path d="${outline}" fill="${fill}" fill-opacity="${opacity}"/>`;

export const line = (outline, colour, width, opacity = 1) =>
  `<path d="${outline}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const transformed = (transform, shapes) =>
  `<g transform="${transform}">${join(shapes)}</g>`;

export const place = ({ x = 0, y = 0, scale = 1, turn = 0 }, ...shapes) =>
  transformed(`translate(${x} ${y}) rotate(${turn}) scale(${scale})`, shapes);

let lastId = 0;
const newId = () => `id${++lastId}`;

export function clip(mask, ...shapes) {
  const id = newId();
  const inside = join(shapes);
  return `<clipPath id="${id}">${mask}</clipPath><g clip-path="url(#${id})">${inside}</g>`;
}

const stop = ([offset, colour, opacity = 1]) =>
  `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`;

/** Hands `draw` a top-to-bottom fill of `[offset, colour, opacity]` stops. */
export function fade(stops, draw) {
  const id = newId();
  return [
    `<linearGradient id="${id}" x2="0" y2="1">`,
    stops.map(stop),
    '</linearGradient>',
    draw(`url(#${id})`),
  ];
}

export function glow(x, y, radius, colour, opacity = 0.6) {
  const id = newId();
  return [
    `<radialGradient id="${id}">`,
    stop([0, colour, opacity]),
    stop([0.45, colour, opacity * 0.35]),
    stop([1, colour, 0]),
    '</radialGradient>',
    disc(x, y, radius, `url(#${id})`),
  ];
}

/** A shape that shades from one colour at its top to another at its foot. */
export const shaded = (outline, from, to) =>
  fade(
    [
      [0, from],
      [1, to],
    ],
    fill => shape(outline, fill),
  );

/** A shape that thins out to nothing at its foot, like a ray of light. */
export const beam = (outline, colour, opacity) =>
  fade(
    [
      [0, colour, opacity],
      [1, colour, 0],
    ],
    fill => shape(outline, fill),
  );
