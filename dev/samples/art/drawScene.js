import { randomFor } from '../../random';
import { PALETTES } from './palettes';
import * as journeys from './scenes/journeys';
import * as land from './scenes/land';
import * as patterns from './scenes/patterns';
import { portrait } from './scenes/portrait';
import * as sea from './scenes/sea';
import * as town from './scenes/town';
import { join } from './svg';

const SCENES = { ...journeys, ...land, ...patterns, ...sea, ...town, portrait };

/** The SVG of a scene in a palette. The title decides its small details. */
export function drawScene(
  { title, scene, palette, credit },
  { width, height },
) {
  const dice = randomFor(title);
  const shapes = join(SCENES[scene](PALETTES[palette], dice));
  // A backdrop needs no room for a title, so it shows less sky, and it sets
  // its subject off centre.
  const isBackdrop = width > height && !credit;
  const top = isBackdrop ? 130 : 0;
  const shift = isBackdrop ? dice.pick([-1, 1]) * dice.between(90, 240) : 0;
  const viewWidth = ((1000 - top) * width) / height;
  const viewBox = [shift - viewWidth / 2, top, viewWidth, 1000 - top].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${shapes}</svg>`;
}
