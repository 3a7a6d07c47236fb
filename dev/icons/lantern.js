// The lantern stands on Android's 108-unit icon grid, inside the circle of 66
// that no launcher crops.
const RING = '<circle cx="54" cy="28.6" r="3" fill="none" stroke-width="1.8"/>';
const ROOF = 'M51.5 32.5H56.5Q59 39.5 69 43H39Q49 39.5 51.5 32.5Z';
const GLASS = 'M41.5 44H66.5L62.5 73H45.5Z';
const FOOT = 'M44 73.5H64L62.5 75.5H58L54 80.5L50 75.5H45.5Z';
const FLAME =
  'M52.6 49.4C56.8 52.2 59.4 56.8 59.4 61.8A5.4 5.6 0 0 1 48.6 62C48.6 57.6 54 55.2 52.6 49.4Z';

const GRADIENTS = `
  <radialGradient id="night" gradientUnits="userSpaceOnUse" cx="54" cy="58" r="50">
    <stop offset="0" stop-color="#d9843f"/>
    <stop offset="0.3" stop-color="#96532a"/>
    <stop offset="0.62" stop-color="#472b1a"/>
    <stop offset="1" stop-color="#1a1612"/>
  </radialGradient>
  <radialGradient id="glass" cx="0.5" cy="0.6" r="0.7">
    <stop offset="0" stop-color="#ffd488"/>
    <stop offset="1" stop-color="#e8892f"/>
  </radialGradient>`;

const lantern = ({ metal, glass, flame }) => `
  <g fill="${metal}" stroke="${metal}" stroke-width="2" stroke-linejoin="round">
    <path d="${GLASS}" fill="${glass}"/>
    ${RING}
    <path d="${ROOF}"/>
    <path d="${FOOT}"/>
  </g>
  <path d="${FLAME}" fill="${flame}"/>`;

export const NIGHT = '<rect width="108" height="108" fill="url(#night)"/>';
export const NIGHT_DISC = '<circle cx="54" cy="54" r="40" fill="url(#night)"/>';
export const LIT = lantern({
  metal: '#f4ece0',
  glass: 'url(#glass)',
  flame: '#fffaf0',
});
export const SILHOUETTE = lantern({
  metal: '#fff',
  glass: 'none',
  flame: '#fff',
});

/** An SVG `sizePx` wide of the middle `span` units of the grid. */
export function toSvg({ layers, span, sizePx }) {
  const edge = (108 - span) / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="${edge} ${edge} ${span} ${span}">
    <defs>${GRADIENTS}</defs>${layers.join('')}</svg>`;
}
