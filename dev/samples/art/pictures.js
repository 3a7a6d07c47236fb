import sharp from 'sharp';
import { randomFor } from '../../random';
import { drawScene } from './drawScene';
import { titleLayers } from './lettering';
import { PALETTES } from './palettes';

export const SIZES = {
  poster: { width: 800, height: 1200 },
  backdrop: { width: 1600, height: 900 },
  still: { width: 960, height: 540 },
  cover: { width: 900, height: 900 },
  portrait: { width: 360, height: 360 },
  photo: { width: 1600, height: 1200 },
  uprightPhoto: { width: 1200, height: 1600 },
};

function grainLayer() {
  const raw = { width: 256, height: 256, channels: 3 };
  const dice = randomFor('grain');
  const input = Buffer.alloc(raw.width * raw.height * raw.channels);
  for (let at = 0; at < input.length; at += raw.channels) {
    input.fill(Math.round(dice.between(118, 138)), at, at + raw.channels);
  }
  return { input, raw, tile: true, blend: 'overlay' };
}

const GRAIN = grainLayer();

/**
 * Paints `{ title, scene, palette }` and resolves to a sharp image, set to
 * JPEG. A subject with a `credit` has that line and its title lettered on it.
 */
export async function paint(subject, size, { grain = true } = {}) {
  const titles = subject.credit ? await titleLayers(subject, size) : [];
  return sharp(Buffer.from(drawScene(subject, size)))
    .composite(grain ? [...titles, GRAIN] : titles)
    .jpeg({ quality: 88 });
}

/** The subject for a person's picture, which is the same wherever they appear. */
export function portraitOf(name) {
  const palette = randomFor(`${name} sits`).pick(Object.keys(PALETTES));
  return { title: name, scene: 'portrait', palette };
}
