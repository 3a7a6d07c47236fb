import fs from 'node:fs';
import sharp from 'sharp';
import { projectPath } from '../../src/core/projectPath';

export const RED = [240, 32, 16];
export const BLUE = [32, 64, 224];

/**
 * A HEIC photo as a phone saves one: in Display P3, stored sideways, and marked
 * for turning in both its container and its EXIF. Upright it is 64 x 128, RED
 * above BLUE. ffmpeg and sharp can't write HEIC, so libheif's heif-enc made it.
 */
export const SIDEWAYS_HEIC = fs.readFileSync(
  projectPath('server/test/artwork/sidewaysP3.heic'),
);

export const plain = ([r, g, b], width = 600, height = 900) =>
  sharp({ create: { width, height, channels: 3, background: { r, g, b } } });

/** A small JPEG whose header claims 400 megapixels. */
export async function vastJpeg() {
  const bytes = await plain(RED, 16, 16).jpeg().toBuffer();
  const frameHeader = bytes.indexOf(Buffer.from([0xff, 0xc0]));
  bytes.writeUInt16BE(20_000, frameHeader + 5);
  bytes.writeUInt16BE(20_000, frameHeader + 7);
  return bytes;
}

export async function sizeOf(bytes) {
  const { width, height } = await sharp(bytes).metadata();
  return [width, height];
}

/** Whether the pixel in the middle, `down` of the way down, is about this colour. */
export async function shows(
  bytes,
  colour,
  { down = 0.5, tolerance = 12 } = {},
) {
  const { data, info } = await sharp(bytes, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixel = Math.floor(info.height * down) * info.width + (info.width >> 1);
  return colour.every(
    (value, channel) =>
      Math.abs(data[pixel * info.channels + channel] - value) <= tolerance,
  );
}
