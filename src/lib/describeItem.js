import { aboutKind } from '../../contract/kinds';
import {
  formatEpisode,
  joinFacts,
  joinSpoken,
} from '../../contract/wording/formatText';
import { formatDate, formatDay } from '../utils/formatDate';
import { formatDuration, speakDuration } from '../utils/formatDuration';
import { resumeSecOf } from './resume';

/** The seconds left of an item that was started and not finished, else 0. A song is never resumed. */
export function remainingSecOf(item) {
  const resumeSec = resumeSecOf(item);
  const isUnderWay =
    item.kind !== 'track' && resumeSec > 0 && item.durationSec > 0;
  return isUnderWay ? Math.max(0, item.durationSec - resumeSec) : 0;
}

export const playWordOf = item => (remainingSecOf(item) ? 'Resume' : 'Play');

/** The name on a tile. Away from its series, a TV episode goes by the series' name. */
export function tileNameOf(item) {
  return aboutKind(item.kind).isDated
    ? item.title
    : item.seriesTitle ?? item.title;
}

/** "S2 E4 · Slack Water", or only the title of what is no episode. */
export const numberedTitleOf = item =>
  joinFacts(formatEpisode(item), item.title);

const dateOf = item => (item.takenAt ? formatDate(item.takenAt) : item.year);

/** The day that a podcast episode or YouTube video came out, or that it is on now. */
export function releaseOf({ kind, year, addedAt, isLive }) {
  const day = isLive ? 'Live now' : year && formatDay(addedAt);
  return aboutKind(kind).isDated && day;
}

/** "42 min", or "18 min left". */
export function lengthOf(item) {
  const remainingSec = remainingSecOf(item);
  return remainingSec
    ? `${formatDuration(remainingSec)} left`
    : formatDuration(item.durationSec);
}

/** The line under a tile. Only a wide one has room for "S2 E4 · 18 min left". */
export function tileCaptionOf(item, { isWide }) {
  const show = aboutKind(item.kind).isDated && item.seriesTitle;
  const origin =
    item.caption || show || formatEpisode(item) || item.artist || dateOf(item);
  return joinFacts(origin, isWide && remainingSecOf(item) && lengthOf(item));
}

/** The line under an item's own title: "Night Ferry · S2 E4 · 42 min". */
export function factsOf(item) {
  const date = item.kind !== 'track' && dateOf(item);
  return joinFacts(
    item.seriesTitle ?? item.artist,
    releaseOf(item) || formatEpisode(item) || date,
    lengthOf(item),
  );
}

/** "movie", "season 2, episode 4" or "episode, 9 Mar 2021". */
function spokenKindOf({ kind, season, episode, airedAt }) {
  const { name } = aboutKind(kind);
  if (airedAt) {
    return joinSpoken(name, formatDate(airedAt));
  }
  return joinSpoken(
    season && `season ${season}`,
    Number.isInteger(episode) ? `${name} ${episode}` : name,
  );
}

/** An item as one phrase: "Harbour Lights, movie, 42 minutes left". */
export function spokenPhraseOf(item, { isWatched, isDownloaded }) {
  const remainingSec = remainingSecOf(item);
  return joinSpoken(
    item.title,
    item.seriesTitle,
    spokenKindOf(item),
    item.caption,
    remainingSec && `${speakDuration(remainingSec)} left`,
    isWatched && 'watched',
    isDownloaded && 'downloaded',
  );
}
