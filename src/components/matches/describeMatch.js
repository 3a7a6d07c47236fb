import {
  formatCount,
  joinFacts,
  keepUnitsWhole,
} from '../../../contract/wording/formatText';
import { formatDuration } from '../../utils/formatDuration';

const NAME_OF_TYPE = {
  movie: 'Movie',
  short: 'Short',
  tvMiniSeries: 'Mini-series',
  tvMovie: 'TV movie',
  tvPilot: 'TV pilot',
  tvSeries: 'Series',
  tvShort: 'TV short',
  tvSpecial: 'TV special',
  video: 'Video',
};

/** "1994 · 1 h 52 min · TV movie". */
export const workFactsOf = ({ year, endYear, runtimeMin, type, isAdult }) =>
  keepUnitsWhole(
    joinFacts(
      year && endYear > year ? `${year}–${endYear}` : year,
      formatDuration(runtimeMin * 60),
      NAME_OF_TYPE[type],
      isAdult && 'Adults only',
    ),
  );

/** The lines "Directed by Ada Marsh" and "With Tom Reed, Ida Wren", where they are known. */
export const workCreditsOf = ({ directors, cast }) =>
  [
    directors.length > 0 && `Directed by ${directors.join(', ')}`,
    cast.length > 0 && `With ${cast.join(', ')}`,
  ].filter(Boolean);

export const nameWork = ({ title, year }) =>
  year ? `${title} (${year})` : title;

/** "1 h 52 min" for a film of ours, or "12 episodes · about 22 min each". */
export function ourLengthOf({ kind, durationSec, episodeCount }) {
  const length = formatDuration(durationSec);
  return kind === 'series'
    ? joinFacts(
        formatCount(episodeCount, 'episode'),
        episodeCount > 1 && length ? `about ${length} each` : length,
      )
    : length;
}
