import { nameOf } from '../core/paths';
import { readSequenceName, readTakeName } from './clips/clipNames';
import { fileTypeOf } from './fileTypes';
import { isHidden, isIgnoredFolder } from './junkFiles';
import { readEpisodeName } from './names/episodeName';
import { isSample } from './names/extras';
import { readMovieName } from './names/movieName';
import { readHomeVideoName, readPhotoName } from './names/shotName';
import { readTrackName } from './names/trackName';
import { splitPath } from './paths';
import { isActorsFolder } from './sidecarFolders';

const DVD_MENU = /^(?:video_ts|vts_\d\d_0)$/i;

const READERS = {
  movies: { video: readMovieName },
  tv: { video: readEpisodeName },
  music: { audio: readTrackName },
  // A camera puts its clips among its photos.
  photos: { picture: readPhotoName, video: readHomeVideoName },
  homevideos: { video: readHomeVideoName },
  studio: {
    video: readTakeName,
    rawVideo: readTakeName,
    rawFrame: readSequenceName,
  },
};

/** Which of `fileTypeOf`'s types are items in a source of this type. */
export const mediaTypesOf = sourceType => Object.keys(READERS[sourceType]);

/** Whether the file is an item in a source of this type, by its path alone. */
export function isMediaPath(sourceType, path) {
  if (!READERS[sourceType]?.[fileTypeOf(path)]) {
    return false;
  }
  const parts = splitPath(path);
  const isJunk =
    isHidden(parts.stem) ||
    parts.folders.some(name => isActorsFolder(name) || isIgnoredFolder(name));
  const isRelease = sourceType === 'movies' || sourceType === 'tv';
  return (
    !isJunk && !DVD_MENU.test(parts.stem) && !(isRelease && isSample(parts))
  );
}

/**
 * What a path says: null where the file is no item, else `{ kind, title, year }`
 * and, by kind,
 * - movie: `matchKey, folder, versionKey, partNo, label, discTitle`
 * - episode: `matchKey, versionKey, partNo, label, season, episode, episodeEnd,
 *   series, seriesYear, seriesKey, seriesFolder`, and its air date as `takenAt`
 * - extra: `extraOf` (a title) and `owner: { kind, matchKey, folder }`
 * - track: `artist, album, discNo, trackNo, albumFolder, artistFolder`
 * - photo, homevideo: `takenAt`
 * - rawClip: `takenAt, matchKey, versionKey, partNo`
 *
 * `context` is what the file's neighbours add, from `findSidecars`: `isShared`
 * where its folder holds several movies or series, `isCountedThrough` where
 * episodes there are numbered without seasons, `isLettered` where seasons go by
 * letters, `isNumbered` where films' names start with a place or a year,
 * `hasNamesake` where a film needs its whole name, `isInParts` where a video
 * is one of several parts, `isTitledByYear` where a year begins an album's title,
 * and `mainTitle`, which is the `discTitle` of a disc's film.
 */
export function readName(sourceType, path, context = {}) {
  if (!isMediaPath(sourceType, path)) {
    return null;
  }
  const name = READERS[sourceType][fileTypeOf(path)](splitPath(path), context);
  return name.title.trim() ? name : { ...name, title: nameOf(path) };
}
