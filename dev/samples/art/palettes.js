/** Seven inks: the sky from top to horizon, its light, the land, an accent. */
function inks(colours) {
  const [top, middle, horizon, light, far, near, accent] = colours.split(' ');
  return { top, middle, horizon, light, far, near, accent };
}

export const PALETTES = {
  apricot: inks('#f9e3c0 #f8c08a #f28f62 #fff8e6 #d9694f #3d1a33 #1f6f78'),
  aurora: inks('#07142b #0f3550 #2a8083 #eafff4 #4f93a6 #0a1a33 #6df0b0'),
  blossom: inks('#fbe4dc #f7c2bd #f4a1a0 #fffaf0 #b8739b #33204d #e0413f'),
  citrus: inks('#f7c948 #f8d873 #fbeab0 #fffdf2 #e08a3c #27282e #d8402b'),
  cobalt: inks('#12309a #2758c9 #8db8ee #fff4dc #3f68c4 #0b1648 #ff7a4d'),
  crimson: inks('#a3161f #d9382a #f58a3d #ffeccb #962430 #1c0a14 #ffc24b'),
  daybreak: inks('#7fcbe0 #bfe4e0 #ffd9a8 #fffaf0 #ee8f8a #173a5e #ea4a2f'),
  dusk: inks('#1f1c4a #8a3f73 #fb9a63 #ffeab8 #a2527a #170f2e #ffc25e'),
  ember: inks('#3a1420 #b13a28 #f9a93f #fff0c2 #c4532e #220d16 #58b7ad'),
  glacier: inks('#d5e8ec #e9efe6 #fbe3cd #ffffff #7ea8bd #14304a #e4502e'),
  lagoon: inks('#06384a #0c7f8a #86d8c4 #f6fbdc #14808c #031b2e #ffb347'),
  meadow: inks('#9fd3dd #d3e9d8 #fbf0c4 #fffdf0 #9dbd6b #1b4234 #e85d3c'),
  midnight: inks('#090f26 #18305c #4b7ba3 #fdf1cf #33568a #060a1a #ffbe55'),
  moss: inks('#12302a #4b7d55 #e2e29a #fdf9d2 #7ba36a #081a18 #f2802f'),
  neon: inks('#150a33 #55177a #f0508c #ffe3d1 #7a2d94 #0c0620 #4fe3e0'),
  paper: inks('#f1e8d5 #eddfc4 #e6c9a0 #fffaf0 #4f8f8b #1d2a3a #dc4f30'),
  silver: inks('#17181c #4b4d54 #bdb9ae #f6f1e3 #74757a #0c0c0f #d8352a'),
  teal: inks('#14505c #5aa19a #f9d59a #fff6dc #d98a56 #2b1a24 #e2452f'),
  wheat: inks('#3f7f96 #a9c8bd #fae2a6 #fffbe6 #e6ad45 #4a2c1a #c23b2a'),
};

const channels = hex => [...Buffer.from(hex.slice(1), 'hex')];

/** The colour that lies `share` (0 to 1) of the way between two others. */
export function mix(from, to, share) {
  const ends = channels(to);
  const mixed = channels(from).map((start, i) =>
    Math.round(start + (ends[i] - start) * share),
  );
  return `#${Buffer.from(mixed).toString('hex')}`;
}

export function isDark(colour) {
  const [red, green, blue] = channels(colour);
  return 0.3 * red + 0.59 * green + 0.11 * blue < 150;
}
