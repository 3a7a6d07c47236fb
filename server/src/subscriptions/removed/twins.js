import { withoutKeys } from '../../fetching/addresses';

// What stays the same about an entry when the key in its source's address changes.
// A YouTube channel needs none, since it is known by its id.
const SIGN_OF_TYPE = {
  podcast: ({ guid, title, publishedAt }) => [guid, title, publishedAt],
  iptv: ({ name, guideId, url }) => [name, guideId, URL.parse(url)?.host],
  radio: (station, { sourceUrl }) => sourceUrl && withoutKeys(sourceUrl),
};

function bySign(subscription) {
  const signOf = SIGN_OF_TYPE[subscription.type];
  const entries = signOf ? subscription.entries : [];
  return new Map(
    entries.map(entry => [JSON.stringify(signOf(entry, subscription)), entry]),
  );
}

/**
 * Finds the twin of the subscription `later`: the same one at another address. Two
 * are twins if half of the `entries` of either are in the other, and `shared` pairs
 * those up. `isWider` is true if `later` has more entries, which a limited profile was
 * never allowed. Newer episodes of the same podcast don't count as more.
 */
export function findTwin(candidates, later) {
  const after = candidates.length > 0 && bySign(later);
  for (const earlier of candidates) {
    const before = bySign(earlier);
    const shared = [...before]
      .filter(([sign]) => after.has(sign))
      .map(([sign, entry]) => [entry, after.get(sign)]);
    if (shared.length * 2 >= Math.max(1, Math.min(before.size, after.size))) {
      const isSameShow =
        later.type === 'podcast' && later.title === earlier.title;
      const isWider = after.size > shared.length && !isSameShow;
      return { earlier, shared, isWider };
    }
  }
  return null;
}
