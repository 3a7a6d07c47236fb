import { z } from 'zod';

/** Pictures come in these widths, so that tiles of nearly one size share one. */
export const ARTWORK_WIDTHS_PX = [
  160, 240, 360, 480, 780, 1280, 1920, 2560, 3840,
];

export const artworkRole = z.enum(
  ['primary', 'backdrop', 'logo'],
  'A picture is the primary one, the backdrop or the logo.',
);

const WIDTH_RULE = 'The width must be a number of pixels.';

export const artworkQuery = z.object({
  width: z.coerce.number(WIDTH_RULE).positive(WIDTH_RULE).default(780),
});

const FRAME_RULE = 'Send a picture, or the second at which to take a frame.';

export const frameChoice = z.object(
  { frameAtSec: z.number(FRAME_RULE).min(0, FRAME_RULE) },
  FRAME_RULE,
);
