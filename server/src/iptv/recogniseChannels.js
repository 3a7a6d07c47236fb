import crypto from 'node:crypto';
import groupBy from 'lodash/groupBy';

// Providers change addresses and names freely, and give HD and SD one guide id.
// So no one thing identifies a channel. These are tried in turn, surest first.
const LIKENESSES = [
  ({ name, url }) => [name, url],
  ({ name, guideId, groups }) => [name, guideId ?? '', ...groups],
  ({ name, guideId }) => [name, guideId],
  ({ name, groups }) => [name, ...groups],
  ({ url }) => [url],
  ({ name }) => [name],
  ({ guideId }) => [guideId],
];

/**
 * The key of each channel's item. One that is among the `known`, which are
 * channels with a `matchKey`, keeps its key, and so its id and its favorites.
 */
export function recogniseChannels(channels, known) {
  const keys = channels.map(() => null);
  const unclaimed = new Set(known);
  for (const traitsOf of LIKENESSES) {
    const signOf = channel => JSON.stringify(traitsOf(channel));
    const comparable = [...unclaimed].filter(
      one => !traitsOf(one).includes(null),
    );
    const bySign = groupBy(comparable, signOf);
    channels.forEach((channel, at) => {
      const match =
        !keys[at] && comparable.length > 0 && bySign[signOf(channel)]?.pop();
      if (match) {
        keys[at] = match.matchKey;
        unclaimed.delete(match);
      }
    });
  }
  return keys.map(key => key ?? crypto.randomUUID());
}
