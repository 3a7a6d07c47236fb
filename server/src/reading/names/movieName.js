import { isSameName } from '../text';
import { findExtrasFolder, readExtraSuffix, subjectOfExtra } from './extras';
import { readMovieTitle } from './movieHabits';
import { haveOneTitle, readMovie, readMovieFolder } from './readMovie';
import { readTitle, toWords } from './titles';

const extraOfMovie = (movie, title) => ({
  kind: 'extra',
  title,
  year: null,
  extraOf: movie.title,
  owner: { kind: 'movie', matchKey: movie.matchKey, folder: movie.folder },
});

const movieOwning = (folders, { isNumbered }, stem = '') =>
  readMovie({ folders, stem }, { isNumbered });

function readSuffixedExtra({ folders, stem }, context) {
  const suffix = readExtraSuffix(stem);
  if (!suffix) {
    return null;
  }
  const { byFolder } = readMovieFolder(folders, context);
  if (isSameName(stem, byFolder?.title)) {
    return null;
  }
  const subject = readMovieTitle(suffix.subject, context);
  if (byFolder && (!suffix.subject || haveOneTitle(subject, byFolder))) {
    return extraOfMovie(
      movieOwning(folders, context, suffix.subject),
      suffix.title,
    );
  }
  if (haveOneTitle(readMovieTitle(stem, context), byFolder)) {
    return null;
  }
  const isFolders =
    byFolder?.isFormal || (byFolder && suffix.isKodiForm && !subject.year);
  if (isFolders && !context.isShared) {
    const title = toWords(
      (suffix.isKodiForm ? suffix.subject : stem).normalize('NFC'),
    );
    return extraOfMovie(movieOwning(folders, context), title);
  }
  return suffix.isKodiForm || subject.year
    ? extraOfMovie(
        readMovie({ folders, stem: suffix.subject }, context),
        suffix.title,
      )
    : null;
}

function readPrefixedExtra({ folders, stem }, context) {
  const subject = subjectOfExtra(stem);
  if (subject === undefined) {
    return null;
  }
  const { byFolder } = readMovieFolder(folders, context);
  const isAboutFilm =
    byFolder?.isFormal &&
    subjectOfExtra(byFolder.title) === undefined &&
    (!subject || haveOneTitle(readTitle(subject), byFolder));
  return isAboutFilm
    ? extraOfMovie(
        movieOwning(folders, context),
        toWords(stem.normalize('NFC')),
      )
    : null;
}

/** The movie, or the extra of a movie, that a split path names. */
export function readMovieName(parts, context) {
  const extrasAt = findExtrasFolder(
    parts.folders,
    folder => context.isBelowMovie || readTitle(folder).isFormal,
  );
  if (extrasAt >= 0) {
    const movie = movieOwning(parts.folders.slice(0, extrasAt), context);
    return extraOfMovie(movie, toWords(parts.stem.normalize('NFC')));
  }
  const name =
    readSuffixedExtra(parts, context) ??
    readPrefixedExtra(parts, context) ??
    readMovie(parts, context);
  const isSideTitle =
    context.mainTitle &&
    name.kind === 'movie' &&
    name.discTitle !== context.mainTitle;
  return isSideTitle ? extraOfMovie(name, parts.stem) : name;
}
