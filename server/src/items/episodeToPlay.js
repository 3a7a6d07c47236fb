import sortBy from 'lodash/sortBy';
import { isUnderWay } from '../../../contract/progressRules';

const isUnwatched = episode => !episode.isWatched;

/**
 * Where Play takes a series, given its episodes in order: the one that was left
 * halfway, the first unwatched one after the last that was seen, or the start.
 */
export function episodeToPlay(episodes) {
  const played = episodes.filter(
    ({ progress, season }) =>
      isUnderWay(progress) || (progress?.finished && season !== 0),
  );
  const latest = sortBy(played, episode => episode.progress.updatedAt).at(-1);
  if (isUnderWay(latest?.progress)) {
    return latest;
  }
  const regular = episodes.filter(episode => episode.season !== 0);
  const following = regular.slice(regular.indexOf(latest) + 1);
  return (
    following.find(isUnwatched) ??
    regular.find(isUnwatched) ??
    following[0] ??
    regular[0] ??
    episodes[0] ??
    null
  );
}
