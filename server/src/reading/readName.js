import { nameOf } from '../locations/paths';
import { readSequenceName, readTakeName } from './clips/clipNames';
import { clockTimeIn } from './clockTimes';
import { fileTypeOf } from './fileTypes';
import { ACTORS_FOLDER, isHidden, isIgnoredFolder } from './litter';
import { readEpisodeName } from './names/episodeName';
import { isSample } from './names/extras';
import { readMovieName } from './names/movieName';
import { readTrackName } from './names/trackName';
import { splitPath } from './paths';
import { yearIn } from './text';

export { isIgnoredFolder };

const DVD_MENU = /^(?:video_ts|vts_\d\d_0)$/i;

const shotReader =
  kind =>
  ({ folders, stem }) => {
    const takenAt =
      clockTimeIn(stem) ?? folders.map(clockTimeIn).findLast(Boolean) ?? null;
    return {
      kind,
      title: stem.normalize('NFC'),
      year: yearIn(takenAt),
      takenAt,
    };
  };

const READERS = {
  movies: { video: readMovieName },
  tv: { video: readEpisodeName },
  music: { audio: readTrackName },
  // A camera puts its clips among its photos.
  photos: { picture: shotReader('photo'), video: shotReader('homevideo') },
  homevideos: { video: shotReader('homevideo') },
  studio: {
    video: readTakeName,
    rawVideo: readTakeName,
    rawFrame: readSequenceName,
  },
};

/** Whether the file is an item in a source of this type, by its path alone. */
export function isMediaPath(sourceType, path) {
  if (!READERS[sourceType]?.[fileTypeOf(path)]) {
    return false;
  }
  const parts = splitPath(path);
  const isLitter =
    isHidden(parts.stem) ||
    parts.folders.some(name => name === ACTORS_FOLDER || isIgnoredFolder(name));
  const isRelease = sourceType === 'movies' || sourceType === 'tv';
  return (
    !isLitter && !DVD_MENU.test(parts.stem) && !(isRelease && isSample(parts))
  );
}

/**
 * What a path says: null where the file is no item, else `{ kind, title, year }`
 * and, by kind,
 * - movie: `matchKey, folder, versionKey, partNo, label`
 * - episode: `matchKey, versionKey, partNo, label, season, episode, episodeEnd,
 *   series, seriesYear, seriesKey, seriesFolder`, and its air date as `takenAt`
 * - extra: `extraOf` (a title) and `owner: { kind, matchKey, folder }`
 * - track: `artist, album, discNo, trackNo, albumFolder, artistFolder`
 * - photo, homevideo: `takenAt`
 * - rawClip: `takenAt, matchKey, versionKey, partNo`
 *
 * `context` is what the file's neighbours add, from `findSidecars`: `isShared`
 * where its folder holds several movies or series, `isCountedThrough` where
 * episodes there are numbered without seasons, and the `mainTitle` of a disc.
 */
export function readName(sourceType, path, context = {}) {
  if (!isMediaPath(sourceType, path)) {
    return null;
  }
  const name = READERS[sourceType][fileTypeOf(path)](splitPath(path), context);
  return name.title.trim() ? name : { ...name, title: nameOf(path) };
}
