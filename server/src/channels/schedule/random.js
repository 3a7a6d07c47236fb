import { xoroshiro128plus } from 'pure-rand';

/** A function like `Math.random`, whose answers repeat for the same seed. */
export function seededRandom(seed) {
  const generator = xoroshiro128plus(seed);
  // The first numbers of two seeds that are near each other are alike.
  generator.unsafeJump();
  return () => generator.unsafeNext() / 2 ** 32 + 0.5;
}

/** Up to `count` of the items that are `wanted`, in a random order. It looks at no more than it must. */
export function sample(items, { count, random, wanted = () => true }) {
  const left = items.slice();
  const drawn = [];
  for (let size = left.length; size > 0 && drawn.length < count; size--) {
    const at = Math.floor(random() * size);
    if (wanted(left[at])) {
      drawn.push(left[at]);
    }
    left[at] = left[size - 1];
  }
  return drawn;
}

/** Like `find`, but it sets out from a random place. */
export function findAny(items, wanted, random) {
  const first = Math.floor(random() * items.length);
  for (let step = 0; step < items.length; step++) {
    const item = items[(first + step) % items.length];
    if (wanted(item)) {
      return item;
    }
  }
  return undefined;
}
