import { aboutKind } from '../../../contract/kinds';
import { formatBytes } from '../../../contract/wording/formatBytes';
import {
  capitalised,
  formatCount,
  formatEpisode,
  joinFacts,
} from '../../../contract/wording/formatText';
import { lengthOf, releaseOf } from '../../lib/describeItem';
import { formatDate } from '../../utils/formatDate';
import { formatClock, formatDuration } from '../../utils/formatDuration';

const MAX_MAKERS = 3;

/** The small line over Detail's title: "Movie", or "S2 E4" for an episode. */
export const overlineOf = item =>
  formatEpisode(item) || aboutKind(item.kind).name;

function extentOf({ kind, children, durationSec }) {
  if (kind !== 'series') {
    return formatDuration(durationSec);
  }
  const seasons = new Set(
    children.map(episode => episode.season).filter(Boolean),
  );
  return seasons.size > 1
    ? formatCount(seasons.size, 'season')
    : formatCount(children.length, 'episode');
}

/** "2019 · 1 h 52 min · PG · 7.8/10 · HDR". */
export const detailFactsOf = item =>
  joinFacts(
    item.artist,
    item.takenAt ? formatDate(item.takenAt) : releaseOf(item) || item.year,
    extentOf(item),
    item.ageRating,
    item.score > 0 && `${item.score.toFixed(1)}/10`,
    item.hdr && 'HDR',
  );

/** `[{ label, names }]` for the directors and the studios, with the first few of each. */
export function makersOf({ people, studios = [] }) {
  const directors = people.filter(person => person.role === 'director');
  return Object.entries({
    Director: directors.map(({ name }) => name),
    Studio: studios,
  })
    .filter(([, names]) => names.length > 0)
    .map(([label, names]) => ({
      label: names.length > 1 ? `${label}s` : label,
      names: names.slice(0, MAX_MAKERS).join(', '),
    }));
}

/** "Play" or "Resume from 20:00". A series or a show names the episode in place of the time. */
export function playLabelOf(item, playable, resumeSec) {
  if (playable.isLive) {
    return 'Watch live';
  }
  const isBegun = resumeSec > 0;
  const episode =
    item.kind === 'series'
      ? formatEpisode(playable)
      : item.id !== playable.id && 'latest';
  if (episode) {
    return `${isBegun ? 'Resume' : 'Play'} ${episode}`;
  }
  return isBegun ? `Resume from ${formatClock(resumeSec)}` : 'Play';
}

function placeInSeasonOf({ episode, episodeEnd, airedAt }) {
  if (airedAt) {
    return formatEpisode({ airedAt });
  }
  if (episodeEnd > episode) {
    return `Episodes ${episode}–${episodeEnd}`;
  }
  return Number.isInteger(episode) && `Episode ${episode}`;
}

/** The line under an episode in its series: "Episode 4 · 18 min left". */
export function episodeFactsOf(item) {
  const place = placeInSeasonOf(item);
  return joinFacts(
    place !== item.title && place,
    releaseOf(item),
    lengthOf(item),
  );
}

/** `{ name, facts }` that tell one version from another. */
export const describeVersion = ({
  label,
  file,
  width,
  height,
  durationSec,
  sizeBytes,
}) => ({
  name: label || file.split('/').pop(),
  facts: joinFacts(
    width && `${width} × ${height}`,
    formatDuration(durationSec),
    formatBytes(sizeBytes),
  ),
});

/** The cast and then the crew as tiles, with each person once. */
export function personTilesOf(people) {
  const isActor = person => person.role === 'actor';
  const tiles = new Map();
  for (const person of [
    ...people.filter(isActor),
    ...people.filter(other => !isActor(other)),
  ]) {
    const earlier = tiles.get(person.name);
    // Many stars are producers too, and a tile has no room to say so.
    if (earlier && person.role === 'producer') {
      continue;
    }
    tiles.set(person.name, {
      id: person.name,
      kind: 'person',
      title: person.name,
      artworkUrl: earlier?.artworkUrl ?? person.pictureUrl,
      caption: joinFacts(
        earlier?.caption,
        person.character || capitalised(person.role),
      ),
    });
  }
  return [...tiles.values()];
}
