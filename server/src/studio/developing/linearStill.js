import { UnreadableFile } from '../../reading/unreadableFile';
import { FULL_SCALE, MAX_SIDE_PX } from './colourFilters';
import { shownLevel } from './toneCurve';

function toShown(bytes, gain) {
  // The copy begins at an even address, as 16-bit numbers must.
  const lights = new Uint16Array(new Uint8Array(bytes).buffer);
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
 * What `displayFilters` makes of a TIFF in linear light, as an image at most `width`
 * wide. ffmpeg would take longer to start than this takes to finish.
 */
export async function stillOf({ tiff, gain }, width, images) {
  const box = { width: Math.min(width, MAX_SIDE_PX), height: MAX_SIDE_PX };
  const { input, raw } = await images
    .decodeTo16Bits({ input: tiff, ignoreIcc: true }, box)
    .catch(cause => {
      throw new UnreadableFile('LibRaw could not read the frame.', { cause });
    });
  return { input: toShown(input, gain), raw };
}
