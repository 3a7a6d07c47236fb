import assert from 'node:assert/strict';
import path from 'node:path';
import sharp from 'sharp';
import { makeMedia } from '../../support/media';
import { scratchFolder } from '../../support/scratch';

const PATCH_PX = 32;
export const COLUMNS = 4;
const TOLERANCE = 7;

/** A colour chart's patches, in sRGB. */
export const PATCHES = Object.entries({
  skin: [194, 150, 130],
  sky: [98, 122, 157],
  foliage: [87, 108, 67],
  orange: [214, 126, 44],
  red: [175, 54, 60],
  green: [70, 148, 73],
  blue: [56, 61, 150],
  magenta: [187, 86, 149],
  'light grey': [200, 200, 200],
  grey: [160, 160, 160],
  'middle grey': [122, 122, 122],
  'dark grey': [52, 52, 52],
});

const width = COLUMNS * PATCH_PX;
const height = (PATCHES.length / COLUMNS) * PATCH_PX;

function colourAt(at) {
  const column = Math.floor((at % width) / PATCH_PX);
  const row = Math.floor(at / width / PATCH_PX);
  return PATCHES[row * COLUMNS + column][1];
}

export const CHART = {
  width,
  height,
  pixels: Buffer.from(
    Array.from({ length: width * height }, (_, at) => colourAt(at)).flat(),
  ),
};

export async function chartOfSize(across, down) {
  const pixels = await sharp(CHART.pixels, {
    raw: { width, height, channels: 3 },
  })
    .resize(across, down, { fit: 'fill' })
    .raw()
    .toBuffer();
  return { width: across, height: down, pixels };
}

/** Checks the middle of each patch, in a picture file or its bytes. */
export async function assertShowsChart(picture) {
  const pixels = await sharp(picture)
    .resize(width, height, { fit: 'fill' })
    .removeAlpha()
    .raw()
    .toBuffer();
  PATCHES.forEach(([name, expected], n) => {
    const x = ((n % COLUMNS) + 0.5) * PATCH_PX;
    const y = (Math.floor(n / COLUMNS) + 0.5) * PATCH_PX;
    const at = 3 * (y * width + x);
    const shown = [...pixels.subarray(at, at + 3)];
    assert.ok(
      shown.every(
        (level, channel) => Math.abs(level - expected[channel]) <= TOLERANCE,
      ),
      `${name} is ${shown}, not ${expected}`,
    );
  });
}

/** A PNG of what a player shows at a second of a video. */
export const frameOf = (address, atSec = 0) =>
  makeMedia(
    path.join(scratchFolder(), 'frame.png'),
    ['-ss', String(atSec), '-i', address],
    '-frames:v 1 -sws_flags accurate_rnd+full_chroma_int',
  );
