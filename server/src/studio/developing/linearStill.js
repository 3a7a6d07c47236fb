import sharp from 'sharp';
import { UnreadableFile } from '../../reading/unreadableFile';
import { FULL_SCALE, MAX_SIDE_PX } from './colourFilters';
import { shownLevel } from './toneCurve';

function toShown({ buffer, byteOffset, length }, gain) {
  const lights = new Uint16Array(buffer, byteOffset, length / 2);
  const levels = new Uint8ClampedArray(FULL_SCALE + 1).map(
    (_, light) => 255 * shownLevel(light / FULL_SCALE, gain),
  );
  const pixels = new Uint8Array(lights.length);
  for (let n = 0; n < lights.length; n += 1) {
    pixels[n] = levels[lights[n]];
  }
  return pixels;
}

/**
 * What `displayFilters` makes of a TIFF in linear light, as a PNG at most `width`
 * wide. ffmpeg would take longer to start than this takes to finish.
 */
export async function stillOf(tiff, gain, width) {
  const { data, info } = await sharp(tiff, { ignoreIcc: true })
    .resize(Math.min(width, MAX_SIDE_PX), MAX_SIDE_PX, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .toColourspace('rgb16')
    .raw({ depth: 'ushort' })
    .toBuffer({ resolveWithObject: true })
    .catch(cause => {
      throw new UnreadableFile('LibRaw could not read the frame.', { cause });
    });
  return sharp(toShown(data, gain), { raw: info })
    .png({ compressionLevel: 0 })
    .toBuffer();
}
