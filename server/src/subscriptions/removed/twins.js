import { withoutSecrets } from '../../fetching/addresses';

const SECRET_NAME = /pass|pwd|key|token|auth/i;

/** A key can also be the whole query, with no name. */
function withoutKeys(address) {
  const settings = [...new URL(address).searchParams].filter(
    ([name, value]) => value && !SECRET_NAME.test(name),
  );
  return [withoutSecrets(address), settings.sort()];
}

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
 * Compares two subscriptions of a type, each with its `entries`. They are twins
 * where half of either is in the other, and the answer is otherwise null. `shared`
 * pairs their entries, and `isWider` says that the later one offers more than the
 * earlier would have come to.
 */
export function compareAsTwins(earlier, later) {
  const [before, after] = [bySign(earlier), bySign(later)];
  const shared = [...before]
    .filter(([sign]) => after.has(sign))
    .map(([sign, entry]) => [entry, after.get(sign)]);
  if (shared.length * 2 < Math.max(1, Math.min(before.size, after.size))) {
    return null;
  }
  const isSameShow = later.type === 'podcast' && later.title === earlier.title;
  return { shared, isWider: after.size > shared.length && !isSameShow };
}
