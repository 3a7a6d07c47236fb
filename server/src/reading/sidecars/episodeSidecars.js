import { folderOf } from '../../core/paths';
import { readMarker } from '../names/episodeMarkers';
import { hasSeasonLetter } from '../names/seasonFolders';
import { readName } from '../readName';
import { foldName } from '../text';
import {
  findClipSidecars,
  findPictures,
  findPortraits,
  isOneOfParts,
  PICTURE_NAMES,
} from './videoSidecars';

const hasLetteredSeasons = folder =>
  folder.remember('lettered', () => folder.names.some(hasSeasonLetter));

function surveyFolder({ folder, folderAt }) {
  const episodes = folder
    .all('video')
    .map(({ path }) => readName('tv', path, { isShared: true }))
    .filter(name => name?.kind === 'episode');
  const titles = new Set(episodes.map(({ series }) => foldName(series)));
  const isOneSeries =
    folder.named('nfo', ['tvshow']).length > 0 ||
    episodes.some(
      name => name.episode !== null && name.seriesFolder === folder.path,
    );
  const above = folderOf(folder.path);
  return {
    isShared: titles.size > 1 && !isOneSeries,
    isCountedThrough:
      titles.size === 1 && episodes.some(name => name.isPlainCount),
    isLettered:
      hasLetteredSeasons(folder) ||
      (above !== '' && hasLetteredSeasons(folderAt(above))),
  };
}

function findSeasonPoster(season, { folder, home }) {
  const number = String(season).padStart(2, '0');
  const stem = season === 0 ? 'season-specials' : `season${number}`;
  const stems = [`${stem}-poster`, stem];
  return (
    home.picture(stems) ??
    (folder.path === home.path
      ? undefined
      : folder.picture([...stems, ...PICTURE_NAMES.primary]))
  );
}

const findSeriesSidecars = (home, folderAt) => ({
  nfos: home.named('nfo', ['tvshow']),
  pictures: findPictures(home),
  portraits: findPortraits(home, folderAt),
});

export function findEpisodeSidecars(place) {
  const { path, stem, folder, folderAt } = place;
  const context = {
    ...folder.remember('episodes', () => surveyFolder(place)),
    // With no other number, "Part 2" is the second episode.
    isInParts: isOneOfParts(path, folder) && readMarker(stem) !== null,
  };
  const { seriesFolder = null, season } = readName('tv', path, context);
  const own = {
    context,
    ...findClipSidecars(place),
    nfos: folder.named('nfo', [stem]),
  };
  if (seriesFolder === null) {
    return { ...own, series: { nfos: [], pictures: {}, portraits: [] } };
  }
  const home = folderAt(seriesFolder);
  return {
    ...own,
    series: home.remember('series', () => findSeriesSidecars(home, folderAt)),
    seasonPoster: findSeasonPoster(season, { folder, home }),
  };
}
