import { cleanLine } from '../../../reading/text';

// These take the cells of lines, in the order of the columns in layout.js.

const numberIn = cell => (/^\d+(\.\d+)?$/.test(cell) ? Number(cell) : null);

export function describeTitle(cells, [, score, voteCount] = []) {
  const [id, type, title, original, isAdult, year, endYear, minutes, genres] =
    cells;
  return {
    id,
    type,
    title: cleanLine(title),
    originalTitle: cleanLine(original),
    year: numberIn(year),
    endYear: numberIn(endYear),
    runtimeMin: numberIn(minutes),
    genres: genres?.split(',') ?? [],
    score: numberIn(score),
    voteCount: numberIn(voteCount) ?? 0,
    isAdult: isAdult === '1',
  };
}

export const describeEpisode = ([id, seriesId, season, episode], title) => ({
  id,
  seriesId,
  season: numberIn(season),
  episode: numberIn(episode),
  title: title?.title ?? null,
  year: title?.year ?? null,
  runtimeMin: title?.runtimeMin ?? null,
  score: title?.score ?? null,
  isAdult: title?.isAdult ?? false,
});
