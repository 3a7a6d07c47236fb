import { folderOf } from '../core/paths';
import { findTakeSidecars } from './clips/takeSidecars';
import { fileTypeOf } from './fileTypes';
import { stemOf } from './paths';
import { findEpisodeSidecars } from './sidecars/episodeSidecars';
import { indexFolder } from './sidecars/folderIndex';
import { findMovieSidecars } from './sidecars/movieSidecars';
import { findTrackSidecars } from './sidecars/trackSidecars';
import { findClipSidecars } from './sidecars/videoSidecars';
import { findTakeoutFile } from './takeout';

const findShotSidecars = place => ({
  takeout: findTakeoutFile(place),
  ...(fileTypeOf(place.path) === 'video'
    ? {
        ...findClipSidecars(place),
        nfos: place.folder.named('nfo', [place.stem]),
      }
    : { companions: [] }),
});

const FINDERS = {
  movies: findMovieSidecars,
  tv: findEpisodeSidecars,
  music: findTrackSidecars,
  photos: findShotSidecars,
  homevideos: findShotSidecars,
  studio: findTakeSidecars,
};

/**
 * All that bears on a media file from outside it: NFO files, pictures, subtitles
 * and lyrics, and what its neighbours' names add. It is plain JSON for
 * `describeFile`, and changes whenever the file should be read again. It is null
 * for a file that only belongs to another's item, such as a camera's proxy.
 *
 * `listFolder(path)` gives a location's `{ files, folders }` with no I/O. Work is
 * shared between a folder's files for as long as it gives the same object.
 */
export function findSidecars(sourceType, path, listFolder) {
  const folderAt = folder => indexFolder(folder, listFolder);
  return FINDERS[sourceType]({
    path,
    stem: stemOf(path),
    folder: folderAt(folderOf(path)),
    folderAt,
  });
}
