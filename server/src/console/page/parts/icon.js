import { html } from '../html.js';

const box = (x, y, width, height) =>
  `M${x + 2} ${y}h${width - 4}a2 2 0 0 1 2 2v${height - 4}a2 2 0 0 1-2 2h${
    4 - width
  }a2 2 0 0 1-2-2v${4 - height}a2 2 0 0 1 2-2z`;
const ring = (x, y, radius) =>
  `M${x - radius} ${y}a1 1 0 0 0 ${2 * radius} 0a1 1 0 0 0 ${-2 * radius} 0`;

// Strokes on a 24 grid, as the app's icons are.
const PATHS = {
  alert: `${ring(12, 12, 9.5)}M12 7.5v5M12 16.25v.01`,
  archive: `${box(
    2.5,
    3.5,
    19,
    5,
  )}M4.5 8.5v10a2 2 0 0 0 2 2h11a2 2 0 0 0 2-2v-10M10 12.5h4`,
  check: 'M5 12.5l4.5 4.5L19 7.5',
  feed: `${ring(
    5.5,
    18.5,
    1,
  )}M4.5 11.5a8 8 0 0 1 8 8M4.5 4.5a15 15 0 0 1 15 15`,
  folder:
    'M3 6a2 2 0 0 1 2-2h4l2.5 3H19a2 2 0 0 1 2 2v9a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2z',
  globe: `${ring(
    12,
    12,
    9.5,
  )}M2.5 12h19M12 2.5a14 14 0 0 0 0 19a14 14 0 0 0 0-19`,
  homevideos: `${box(2, 6, 14, 12)}M16 10.5l6-3v9l-6-3`,
  lock: `${box(4, 10, 16, 11)}M8 10V7a4 4 0 0 1 8 0v3`,
  movies: `${box(
    3,
    3,
    18,
    18,
  )}M7.5 3v18M16.5 3v18M3 12h18M3 7.5h4.5M3 16.5h4.5M16.5 7.5H21M16.5 16.5H21`,
  music: `${ring(6, 18, 3)}${ring(17, 16, 3)}M9 18V5.5L20 3v13`,
  next: 'M9.5 6l6 6-6 6',
  phone: `${box(6, 2, 12, 20)}M11 18h2`,
  photos: `${box(3, 3, 18, 18)}${ring(9, 9, 1.8)}M5.5 21L16 10.5l5 5`,
  play: `${ring(12, 12, 9.5)}M10 8.5v7l5.5-3.5z`,
  plus: 'M12 5v14M5 12h14',
  server: `${box(3, 3, 18, 7.5)}${box(
    3,
    13.5,
    18,
    7.5,
  )}M7 6.75h.01M7 17.25h.01`,
  studio: `${ring(12, 12, 9.5)}${ring(
    12,
    12,
    4,
  )}M12 8h8.5M16 12v8.5M12 16H3.5M8 12V3.5`,
  tv: `${box(2, 7, 20, 14)}M8 3l4 4 4-4`,
  up: 'M12 19V5M6 11l6-6 6 6',
};

export const icon = name => html`
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d=${PATHS[name]} />
  </svg>
`;

/** An icon on a soft disc. */
export const emblem = name => html`<span class="emblem">${icon(name)}</span>`;
