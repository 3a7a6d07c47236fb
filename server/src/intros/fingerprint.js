import crypto from 'node:crypto';
import mean from 'lodash/mean';
import { BANDS, SAMPLE_RATE, shapeOf, WINDOW_SAMPLES } from './spectrum';

const HOP_SAMPLES = 512;
export const FRAME_SEC = HOP_SAMPLES / SAMPLE_RATE;

const CONTEXT_FRAMES = 12;
const STEADY_BELOW = 0.04;
const STEADY_BIT = 1;
const HASH_BITS = 31;

// Fixed directions that look random. A bit tells on which side of one a vector
// lies, so vectors that point alike differ in few bits.
const DIRECTIONS = Array.from({ length: HASH_BITS }, (_, bit) => {
  const bytes = crypto.createHash('sha512').update(`direction ${bit}`).digest();
  const centre = mean(bytes);
  return Float64Array.from(bytes, byte => byte - centre);
});

/** True for silence, a hum or a held note, which any two episodes may share. */
export const isSteady = hash => (hash & STEADY_BIT) !== 0;

/** In how many bits two hashes differ: near 0 for the same sound, else near 16. */
export function bitsApart(a, b) {
  let bits = (a ^ b) & ~STEADY_BIT;
  bits -= (bits >>> 1) & 0x55555555;
  bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
  return Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

function hashOf(vector) {
  let hash = 0;
  for (const direction of DIRECTIONS) {
    let side = 0;
    for (let band = 0; band < BANDS; band++) {
      side += direction[band] * vector[band];
    }
    hash = (hash | (side > 0 ? 1 : 0)) << 1;
  }
  return hash;
}

/** Hashes how a frame differs from the average of the frames around it. */
function hashFrame(shapes, frame) {
  const context = shapes.slice(
    Math.max(0, frame - CONTEXT_FRAMES),
    frame + CONTEXT_FRAMES + 1,
  );
  const change = [...shapes[frame]];
  for (const shape of context) {
    for (let band = 0; band < BANDS; band++) {
      change[band] -= shape[band] / context.length;
    }
  }
  return Math.hypot(...change) < STEADY_BELOW
    ? hashOf(shapes[frame]) | STEADY_BIT
    : hashOf(change);
}

async function* windowsOf(pcm) {
  let unread = Buffer.alloc(0);
  for await (const chunk of pcm) {
    const bytes = Buffer.concat([unread, chunk]);
    const samples = new Int16Array(
      bytes.buffer,
      bytes.byteOffset,
      bytes.length >> 1,
    );
    let start = 0;
    for (; start + WINDOW_SAMPLES <= samples.length; start += HOP_SAMPLES) {
      yield samples.subarray(start, start + WINDOW_SAMPLES);
    }
    unread = bytes.subarray(start * Int16Array.BYTES_PER_ELEMENT);
  }
}

/** One hash for each FRAME_SEC of a stream of 16-bit mono PCM at SAMPLE_RATE. */
export async function fingerprint(pcm) {
  const shapes = [];
  const hashes = [];
  const hashUpTo = end => {
    while (hashes.length < end) {
      hashes.push(hashFrame(shapes, hashes.length));
    }
  };
  for await (const samples of windowsOf(pcm)) {
    shapes.push(shapeOf(samples));
    hashUpTo(shapes.length - CONTEXT_FRAMES);
  }
  hashUpTo(shapes.length);
  return Int32Array.from(hashes);
}
