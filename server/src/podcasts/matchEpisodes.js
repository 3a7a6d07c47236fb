import { groupBySign } from '../core/groupBySign';

const withoutQuery = url => url && url.split('?')[0];

// From the surest sign that two are one episode to the least sure. An address
// never counts alone: a daily bulletin has the same one every day.
const SIGNS = [
  ({ guid, url }) => [guid ?? '', url],
  ({ guid }) => [guid],
  ({ url, title, publishedAt }) => [url, title, publishedAt ?? ''],
  ({ url, publishedAt }) => [url, publishedAt ?? ''],
  ({ title, publishedAt }) => [title, publishedAt ?? ''],
  ({ url, publishedAt }) => [withoutQuery(url), publishedAt],
  ({ url, title }) => [withoutQuery(url), title],
];

/**
 * A Map from each listed episode to the known one that it is, whichever of
 * `{ guid, url, title, publishedAt }` its publisher has changed. A sign that
 * several episodes share says nothing.
 */
export function matchEpisodes(listed, known) {
  const matches = new Map();
  const [listedLeft, knownLeft] = [new Set(listed), new Set(known)];
  for (const sign of SIGNS) {
    if (listedLeft.size === 0 || knownLeft.size === 0) {
      break;
    }
    const knownBySign = groupBySign(knownLeft, sign);
    const listedBySign = groupBySign(listedLeft, sign);
    for (const [key, episodes] of Object.entries(listedBySign)) {
      if (episodes.length === 1 && knownBySign[key]?.length === 1) {
        matches.set(episodes[0], knownBySign[key][0]);
        listedLeft.delete(episodes[0]);
        knownLeft.delete(knownBySign[key][0]);
      }
    }
  }
  return matches;
}
