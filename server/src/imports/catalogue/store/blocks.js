import zlib from 'node:zlib';

// This takes little more than half the time of gzip's fastest level, for the same size.
const FAST = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 1 } };

export const packLines = lines =>
  zlib.brotliCompressSync(Buffer.from(lines.join('\n'), 'latin1'), FAST);

export const unpackLines = bytes =>
  zlib.brotliDecompressSync(bytes).toString('latin1').split('\n');
