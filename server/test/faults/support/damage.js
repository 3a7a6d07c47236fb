import fc from 'fast-check';
import { sample } from './seed';

const SCRAPS = [
  ...['\0\0\0\0', '\xff\xff\xff\xff', '\x7f\xff\xff\xff', '\0\0\0\x01'],
  ...['\xed\xa0\xbc', '&#0;', '&#xd83c;', '&#x110000;', '%', '\r', '\n'],
  ...['-1', '9'.repeat(30), '__proto__', '<', '</', '<a/>', '"', '{', '[', ','],
].map(scrap => Buffer.from(scrap, 'latin1'));

const NOTHING = Buffer.alloc(0);

const spliced = (bytes, from, to, middle = NOTHING) =>
  Buffer.concat([bytes.subarray(0, from), middle, bytes.subarray(to)]);

const HARMS = [
  (bytes, at) => bytes.subarray(0, at),
  (bytes, at, scrap) => spliced(bytes, at, at + scrap.length),
  (bytes, at, scrap) => spliced(bytes, at, at, scrap),
  (bytes, at, scrap) => spliced(bytes, at, at + scrap.length, scrap),
];

// Headers lie at a file's start, and indexes at its end.
const EDGE_BYTES = 1500;

const blow = fc.record({
  harm: fc.constantFrom(...HARMS),
  offset: fc.noBias(fc.integer({ min: -EDGE_BYTES, max: EDGE_BYTES })),
  scrap: fc.oneof(fc.constantFrom(...SCRAPS), fc.uint8Array({ minLength: 1 })),
});

function strike(bytes, { harm, offset, scrap }) {
  const at = offset % (bytes.length + 1);
  return harm(bytes, at < 0 ? bytes.length + at : at, scrap);
}

/** Copies of a text or of bytes, each cut short, holed or overwritten in places. */
export const damagedCopies = (sound, count) =>
  sample(fc.array(blow, { minLength: 1, maxLength: 3 }), count).map(blows =>
    blows.reduce(strike, Buffer.from(sound)),
  );

const RUN_UNITS = [' ', '\n', '1', 'a', '<', '<b>', '{', '{\\', '[', '&', '"'];

/**
 * Copies of a text that each hold one very long run, which is what makes a
 * parser that is not linear take minutes.
 */
export function* stretchedCopies(text, runChars) {
  const offsets = sample(fc.noBias(fc.nat(text.length)), 3 * RUN_UNITS.length);
  for (const [no, at] of offsets.entries()) {
    const unit = RUN_UNITS[no % RUN_UNITS.length];
    const run = unit.repeat(runChars / unit.length);
    yield Buffer.from(text.slice(0, at) + run + text.slice(at));
  }
}
