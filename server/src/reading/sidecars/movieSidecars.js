import { folderOf, nameOf } from '../../core/paths';
import { readDiscTitle } from '../names/discTitles';
import { hasNamesakeIn, surveyMovieNames } from '../names/movieHabits';
import { takePart } from '../names/versions';
import { stemOf } from '../paths';
import { readName } from '../readName';
import {
  findClipSidecars,
  findPictures,
  findPortraits,
  findSubtitles,
  isOneOfParts,
} from './videoSidecars';

const DISC_FILES = /(?:^|\/)(?:video_ts|bdmv\/stream)$/i;

/** Of a disc's titles, the largest is the film. */
function mainTitleOf(movies) {
  const sizes = new Map();
  for (const { discTitle, size } of movies) {
    sizes.set(discTitle, (sizes.get(discTitle) ?? 0) + size);
  }
  return [...sizes].sort((a, b) => b[1] - a[1])[0]?.[0];
}

const moviesIn = folder =>
  folder
    .all('video')
    .map(({ path, size }) => ({
      ...readName('movies', path, {
        isShared: true,
        isInParts: isOneOfParts(path, folder),
      }),
      path,
      size,
    }))
    .filter(({ kind }) => kind === 'movie');

function surveyVideos(folder) {
  // An extra with a plain name must not pass for a second film.
  const isMovie = ({ path }) => readName('movies', path).kind === 'movie';
  const movies =
    folder.all('video').length > 1 ? moviesIn(folder).filter(isMovie) : [];
  const isShared = new Set(movies.map(({ matchKey }) => matchKey)).size > 1;
  const isOneDisc =
    DISC_FILES.test(folder.path) ||
    (!isShared && movies.every(({ path }) => readDiscTitle(stemOf(path))));
  return {
    isShared,
    hasParts: movies.some(({ partNo }) => partNo > 1),
    mainTitle: isOneDisc ? mainTitleOf(movies) : undefined,
  };
}

const habitsIn = folder =>
  folder.remember('habits', () => surveyMovieNames(folder.names));

/** A film's neighbours are beside its file, or beside its folder. */
function readAmongNeighbours({ path, folder, folderAt }) {
  const above = folderAt(folderOf(folder.path));
  const videos = folder.remember('movies', () => surveyVideos(folder));
  const habits = habitsIn(videos.isShared ? folder : above);
  const context = {
    ...videos,
    isInParts: isOneOfParts(path, folder),
    isNumbered: habits.isNumbered,
    isBelowMovie: above.remember('isMovie', () =>
      moviesIn(above).some(({ hasOwnFolder }) => hasOwnFolder),
    ),
  };
  const movie = readName('movies', path, context);
  return {
    movie,
    context: { ...context, hasNamesake: hasNamesakeIn(habits, movie) },
  };
}

/** What a movie's NFO and pictures may be named after. */
function stemsOf(stem, movie, { hasParts }) {
  return [
    stem,
    hasParts && takePart(stem, { isPastTitle: true }).remainder,
    movie.year ? `${movie.title} (${movie.year})` : movie.title,
    movie.hasOwnFolder && nameOf(movie.folder),
  ].filter(Boolean);
}

/** Kodi writes VIDEO_TS/VIDEO_TS.nfo for a DVD, and BDMV/index.nfo for a Blu-ray. */
const findDiscNfos = ({ folder, folderAt }) => [
  ...folder.named('nfo', ['VIDEO_TS']),
  ...(DISC_FILES.test(folder.path)
    ? folderAt(folderOf(folder.path)).named('nfo', ['index'])
    : []),
];

export function findMovieSidecars(place) {
  const { stem, folderAt } = place;
  const { movie, context } = readAmongNeighbours(place);
  if (movie.kind === 'extra') {
    return { context, ...findClipSidecars(place) };
  }
  const home = folderAt(movie.folder);
  const stems = stemsOf(stem, movie, context);
  // "poster.jpg" and "movie.nfo" among several films are about none of them.
  const ownsHome = movie.hasOwnFolder || !context.isShared;
  const isAlone = movie.hasOwnFolder && !context.isShared && !context.hasParts;
  return {
    context,
    companions: findSubtitles(place, { isAlone }),
    nfos: [
      ...home.named('nfo', ownsHome ? [...stems, 'movie'] : stems),
      ...findDiscNfos(place),
    ],
    pictures: findPictures(home, (names, role) => [
      ...stems.flatMap(own => names.map(name => `${own}-${name}`)),
      ...(ownsHome ? names : []),
      ...(role === 'primary' ? stems : []),
    ]),
    portraits: findPortraits(home, folderAt),
  };
}
