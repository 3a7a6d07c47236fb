import { promisify } from 'node:util';
import zlib from 'node:zlib';

const deflate = promisify(zlib.deflateRaw);

/** Takes lines as loading/readLines.js gives them, with one character for each byte. */
export const packLines = lines =>
  deflate(Buffer.from(lines.join('\n'), 'latin1'), {
    level: zlib.constants.Z_BEST_SPEED,
  });

export const unpackLines = bytes =>
  zlib.inflateRawSync(bytes).toString().split('\n');
