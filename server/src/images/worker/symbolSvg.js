import camelCase from 'lodash/camelCase';
import upperFirst from 'lodash/upperFirst';
import * as lucide from 'lucide';
import { SYMBOL_LOOK } from '../../../../contract/logos';

// Lucide draws every icon on a square of this size.
const ICON_UNITS = 24;

const elementOf = ([tag, attributes]) =>
  `<${tag} ${Object.entries(attributes)
    .map(([name, value]) => `${name}="${value}"`)
    .join(' ')}/>`;

/** A white Lucide icon on a rounded tile, as the app draws a channel's logo. */
export function symbolSvg(symbol, fill, sizePx) {
  const { share, cornerShare, strokeWidth, sheenOpacity } = SYMBOL_LOOK;
  const side = ICON_UNITS / share;
  const margin = (side - ICON_UNITS) / 2;
  const tile = `width="${side}" height="${side}" rx="${side * cornerShare}"`;
  const shapes = lucide[upperFirst(camelCase(symbol))].map(elementOf);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${side} ${side}">
    <linearGradient id="sheen" x2="1" y2="1">
      <stop stop-color="#fff" stop-opacity="${sheenOpacity}"/>
      <stop offset="1" stop-color="#fff" stop-opacity="0"/>
    </linearGradient>
    <rect ${tile} fill="${fill}"/>
    <rect ${tile} fill="url(#sheen)"/>
    <g transform="translate(${margin} ${margin})" fill="none" color="#fff" stroke="#fff"
      stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round">
      ${shapes.join('')}
    </g>
  </svg>`;
}
