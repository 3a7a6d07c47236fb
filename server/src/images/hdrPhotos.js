import { inputArgs } from '../ffmpeg/inputArgs';
import { toneMap } from '../media/toneMap';

const TIMEOUT_MS = 90_000;

/**
 * Turns 16-bit pixels in an HDR `range`, `{ hdr, primaries }`, into an image for
 * an ordinary screen. sharp knows no PQ or HLG, so ffmpeg maps them as it does video.
 */
export async function mapHdrPhoto({ input, raw }, range, { ffmpeg, signal }) {
  const { width, height } = raw;
  const { hasZscale } = ffmpeg;
  const filters = toneMap(range, { format: 'yuv444p10le', hasZscale });
  const pixels = await ffmpeg.run(
    [
      ...['-f', 'rawvideo', '-pix_fmt', 'rgb48', '-s', `${width}x${height}`],
      ...inputArgs('pipe:0', { formats: 'rawvideo' }),
      ...['-vf', filters.join(',')],
      ...['-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
    ],
    { stdin: input, signal, timeoutMs: TIMEOUT_MS },
  );
  return { input: pixels, raw };
}
