import fs from 'node:fs/promises';
import path from 'node:path';
import { displayFilters } from './colourFilters';

// The camera's white balance and matrix, in linear light, and no guess at the
// white level, which would differ from frame to frame.
const COLOUR_SETTINGS = '-w +M -o 1 -4 -c 0'.split(' ');
const SHARP_ENOUGH_PX = 1280;
const QUARTER_TURNS = [5, 6, 7, 8];

/** Develops each frame into a TIFF beside it, at half size where that fills `width`. */
export function libRawArgs(frames, header, width = Infinity) {
  const isUpright = QUARTER_TURNS.includes(header.orientation);
  const shownWidth = isUpright ? header.height : header.width;
  const isHalfEnough =
    shownWidth / 2 >= width || header.width / 2 >= SHARP_ENOUGH_PX;
  const quality = isHalfEnough ? ['-h'] : ['-q', '2'];
  return [...COLOUR_SETTINGS, ...quality, '-T', ...frames];
}

/** Gives each frame that LibRaw could not read the picture before it. */
async function holdOverBadFrames(folder, names) {
  const made = new Set(await fs.readdir(folder));
  let held = names.find(name => made.has(name));
  for (const name of held ? names : []) {
    if (made.has(name)) {
      held = name;
    } else {
      await fs.copyFile(path.join(folder, held), path.join(folder, name));
    }
  }
}

/**
 * For the `frames` that LibRaw has developed in `cwd`: the `{ pattern, filters }`
 * that ffmpeg finishes them with, and `linear`, the first one's TIFF and gain.
 */
export async function finishAfterLibRaw({ header, frames }, { cwd }) {
  const { gain } = header.colour;
  const pictures = frames.map(name => `${name}.tiff`);
  await holdOverBadFrames(cwd, pictures);
  return {
    pattern: '%d.dng.tiff',
    filters: displayFilters(gain),
    linear: { tiff: path.join(cwd, pictures[0]), gain },
  };
}
