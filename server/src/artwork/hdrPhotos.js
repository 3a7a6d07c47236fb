import { buffer } from 'node:stream/consumers';
import sharp from 'sharp';
import { inputArgs } from '../ffmpeg/inputArgs';
import { toneMap } from '../media/toneMap';

const TIMEOUT_MS = 90_000;

/** A sharp image's `{ data, info }` in RGB of 16 bits, which HDR needs. */
export const deepPixelsOf = image =>
  image
    .removeAlpha()
    .pipelineColourspace('rgb16')
    .toColourspace('rgb16')
    .raw({ depth: 'ushort' })
    .toBuffer({ resolveWithObject: true });

/**
 * Deep pixels in the `range`, `{ hdr, primaries }`, as a sharp image for an
 * ordinary screen. sharp knows no PQ or HLG, so ffmpeg maps them as it does video.
 */
export async function mapHdrPhoto({ data, info }, range, { ffmpeg, signal }) {
  const { width, height } = info;
  const { hasZscale } = ffmpeg;
  const filters = toneMap(range, { format: 'yuv444p10le', hasZscale });
  const { child, finished } = ffmpeg.start(
    [
      ...['-f', 'rawvideo', '-pix_fmt', 'rgb48', '-s', `${width}x${height}`],
      ...inputArgs('pipe:0', { formats: 'rawvideo' }),
      ...['-vf', filters.join(',')],
      ...['-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
    ],
    { signal, timeoutMs: TIMEOUT_MS },
  );
  child.stdin.end(data);
  const [pixels] = await Promise.all([buffer(child.stdout), finished]);
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}
