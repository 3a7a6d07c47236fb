import { BARE_MOVIES } from '../catalogue/bareMovies';
import { MOVIES } from '../catalogue/movies';
import { movieNfo } from '../nfo';
import { dateAdded } from './dates';
import { artworkFiles, inFolder, textFile, videoFiles } from './files';

const TRAILER_SEC = 32;

function featureFiles(stem, movie) {
  if (!movie.versions) {
    return videoFiles(stem, movie);
  }
  return Object.entries(movie.versions).flatMap(([label, format]) =>
    videoFiles(`${stem} - ${label}`, { ...movie, format }),
  );
}

function planMovie(movie) {
  const stem = `${movie.title} (${movie.year})`;
  const addedAt = dateAdded(movie);
  const trailer = {
    ...movie,
    credit: 'Coming soon',
    lettering: 'plain',
    durationSec: TRAILER_SEC,
  };
  const files = [
    ...featureFiles(stem, movie),
    ...(movie.hasTrailer ? videoFiles(`${stem}-trailer`, trailer) : []),
    ...artworkFiles(movie),
    textFile('movie.nfo', movieNfo(movie, addedAt)),
  ];
  return inFolder(stem, files, addedAt);
}

const planBareMovie = movie =>
  inFolder('.', videoFiles(movie.title, movie), dateAdded(movie));

export const planMovies = () => [
  ...MOVIES.flatMap(planMovie),
  ...BARE_MOVIES.flatMap(planBareMovie),
];
