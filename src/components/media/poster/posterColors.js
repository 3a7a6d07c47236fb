import { thumbHashToAverageRGBA } from 'thumbhash';
import { avatarFills } from '../../../theme/avatarFills';
import { bytesOfThumbhash } from '../thumbhashBytes';
import { pickFor } from './pickFor';

// Colours are worked on as levels of red, green and blue.
const GROUNDS = Object.values(avatarFills).map(hex =>
  hex.match(/\w\w/g).map(digits => parseInt(digits, 16)),
);

// No part of a scrim's colour is brighter than this, so light letters always read on it.
const SCRIM_LEVEL = 48;

const cssOf = levels => `rgb(${levels.map(Math.round).join(', ')})`;

const groundLevelsOf = ({ title, seriesTitle }) =>
  pickFor(seriesTitle ?? title, GROUNDS);

/** The colour that stands in for a picture. A title keeps its own, and episodes have their series'. */
export const groundOf = item => cssOf(groundLevelsOf(item));

function averageLevelsOf(thumbhash) {
  const { r, g, b } = thumbHashToAverageRGBA(bytesOfThumbhash(thumbhash));
  // Squaring brings out the hue of an average, which is always greyish.
  return [r, g, b].map(level => 255 * level ** 2);
}

/** A deep shade of the frame with this `thumbhash`, or with none, of the item's ground. */
export function scrimOf(item, thumbhash) {
  const levels = thumbhash ? averageLevelsOf(thumbhash) : groundLevelsOf(item);
  const brightest = Math.max(...levels, 1);
  return cssOf(levels.map(level => (level * SCRIM_LEVEL) / brightest));
}
