import fs from 'node:fs/promises';
import path from 'node:path';
import {
  LIGHT_OF_LEVEL,
  RGB_TO_XYZ,
} from '../../../../dev/samples/media/encodeDng';
import { makeMedia, writeFile } from '../../support/media';
import { scratchFolder } from '../../support/scratch';
import { COLUMNS, PATCHES } from './chart';

// No open encoder writes ProRes RAW, but a tile of one flat colour takes only a
// few of its codes. Each of the chart's patches is one tile.

const TILE = { width: 128, height: 16 };
const WIDTH = COLUMNS * TILE.width;
const HEIGHT = (PATCHES.length / COLUMNS) * TILE.height;
const BLACK = 256;
const RANGE = 61_312;
const BALANCE = [2, 1, 1.6];
const QUANTISER = 16;
const TILES_OF_128 = 3 * 2;
const CURVE = [0, 512, 1024, 2048, 4096, 8192, 16384, 32768, 65536];
const CHANNEL_ORDER = [1, 1, 2, 0];

const shorts = (...numbers) =>
  Buffer.from(Uint16Array.from(numbers).buffer).swap16();
const floats = (...numbers) =>
  Buffer.from(Float32Array.from(numbers).buffer).swap32();

function codeOf(light) {
  const step = CURVE.findLastIndex(start => start <= light);
  return 512 * (step + (light - CURVE[step]) / (CURVE[step + 1] - CURVE[step]));
}

/** A first block's level, seven blocks that repeat it, and one run of no detail. */
function flatChannel(light) {
  const level = Math.round(codeOf(light) - 2048);
  const signed = level < 0 ? -2 * level - 1 : 2 * level;
  const bits = [
    `1${signed.toString(2).padStart(12, '0')}`,
    '10000111111',
    '100000000000111111111000',
  ].join('');
  return Buffer.from(bits.match(/.{8}/g).map(byte => parseInt(byte, 2)));
}

function tileOf([, colour]) {
  const channels = CHANNEL_ORDER.map(n =>
    flatChannel(BLACK + (RANGE * LIGHT_OF_LEVEL[colour[n]]) / BALANCE[n]),
  );
  const sizes = channels.slice(0, 3).map(channel => channel.length);
  return Buffer.concat([
    Buffer.of(8 * 8, QUANTISER),
    shorts(...sizes),
    ...channels,
  ]);
}

function chartFrame(length) {
  const tiles = PATCHES.map(tileOf);
  const parts = [
    shorts(0, length),
    Buffer.from('prrf'),
    shorts(72, 0, 0, 0, WIDTH, HEIGHT, 0, 0, 0, RANGE),
    floats(BALANCE[0], BALANCE[2], ...RGB_TO_XYZ.flat(), 1),
    shorts(4300, TILES_OF_128, ...tiles.map(tile => tile.length)),
  ];
  return Buffer.concat([...parts, ...tiles], length);
}

/** The colour chart as ProRes RAW: ffmpeg wraps the frames as plain bytes. */
export async function recordRawChart(file, frames) {
  const bare = await writeFile(
    path.join(scratchFolder(), 'frames'),
    Buffer.concat(Array(frames).fill(chartFrame(2 * WIDTH * HEIGHT))),
  );
  await makeMedia(
    file,
    `-f rawvideo -pix_fmt uyvy422 -s ${WIDTH}x${HEIGHT} -r 25`,
    ['-i', bare],
    '-c copy',
  );
  const movie = await fs.readFile(file);
  movie.write('aprn', movie.lastIndexOf('stsd') + 16);
  await fs.writeFile(file, movie);
}
