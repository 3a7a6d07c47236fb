import crypto from 'node:crypto';
import { groupBySign } from '../core/groupBySign';

// Providers change addresses and names freely, and give HD and SD one guide id.
// So no one thing identifies a channel. These are tried in turn, surest first.
const SIGNS = [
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
  for (const signOf of SIGNS) {
    if (unclaimed.size === 0) {
      break;
    }
    const bySign = groupBySign(unclaimed, signOf);
    channels.forEach((channel, at) => {
      const match = !keys[at] && bySign[JSON.stringify(signOf(channel))]?.pop();
      if (match) {
        keys[at] = match.matchKey;
        unclaimed.delete(match);
      }
    });
  }
  return keys.map(key => key ?? crypto.randomUUID());
}
