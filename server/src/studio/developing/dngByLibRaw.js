import fs from 'node:fs/promises';
import path from 'node:path';
import { displayFilters } from './colourFilters';

// The camera's white balance and matrix, in linear light, and no guess at the
// white level, which would differ from frame to frame.
const COLOUR_SETTINGS = '-w +M -o 1 -4 -c 0'.split(' ');
const HALF_SIZE_FROM_PX = 2560;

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
 * Develops the `frames` in `options.cwd`, and gives the `{ pattern, filters }` that
 * ffmpeg finishes them with. Null where LibRaw is not installed.
 */
export async function prepareWithLibRaw(decoders, { header, frames }, options) {
  const quality = header.width >= HALF_SIZE_FROM_PX ? ['-h'] : ['-q', '2'];
  const settings = [...COLOUR_SETTINGS, ...quality];
  if (!(await decoders.runLibRaw({ settings, frames }, options))) {
    return null;
  }
  await holdOverBadFrames(
    options.cwd,
    frames.map(name => `${name}.ppm`),
  );
  return { pattern: '%d.dng.ppm', filters: displayFilters(header.colour.gain) };
}
