import sharp from 'sharp';
import { BLUE, plain, RED } from '../artwork/pictures';

/** EXIF for sharp that says when a photo was taken, such as '2019:06:30 23:40:00'. */
export const takenOn = time => ({ IFD2: { DateTimeOriginal: time } });

// What a camera has done to the upright picture when it writes each orientation.
const AS_STORED = {
  1: {},
  3: { turn: 180 },
  4: { isFlipped: true },
  6: { turn: 270 },
  8: { turn: 90 },
};

export const ORIENTATIONS = Object.keys(AS_STORED).map(Number);

/** A picture that is 64 x 128, RED above BLUE, once its orientation is obeyed. */
export async function storedAs(orientation) {
  const { turn = 0, isFlipped = false } = AS_STORED[orientation];
  const [r, g, b] = BLUE;
  const upright = await plain(RED, 64, 64)
    .extend({ bottom: 64, background: { r, g, b } })
    .png()
    .toBuffer();
  return sharp(upright)
    .rotate(turn)
    .flip(isFlipped)
    .withMetadata({ orientation });
}
