import { xoroshiro128plus } from 'pure-rand';

/** A function like `Math.random`, whose answers repeat for the same seed. */
export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // The first numbers of two seeds that are near each other are alike.
  generator.unsafeJump();
  return () => generator.unsafeNext() / 2 ** 32 + 0.5;
}

/** `count` of the items in a random order. Unlike lodash's, this takes its `random`. */
export function sample(items, count, random) {
  const drawn = [...items];
  const length = Math.min(count, drawn.length);
  for (let at = 0; at < length; at++) {
    const from = at + Math.floor(random() * (drawn.length - at));
    [drawn[at], drawn[from]] = [drawn[from], drawn[at]];
  }
  return drawn.slice(0, length);
}
