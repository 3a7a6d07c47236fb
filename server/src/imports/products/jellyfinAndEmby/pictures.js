import path from 'node:path';
import memoize from 'lodash/memoize';
import { fileBelow } from '../fileBelow';

// Older rows have the whole path, as the server saw it in its container or on Windows.
const METADATA_FOLDER =
  /^%MetadataPath%\/|^.*\/metadata\/(?=(?:library|people|artists|musicalbums)\/)/i;

/**
 * A function from a stored path to its file in the data folder's `metadata`. It gives
 * null for a web address, a picture beside the media, and a path that leads outside.
 */
export function pictureFinder(folder) {
  const metadata = path.join(folder, 'metadata');
  return memoize(stored => {
    const [, inside] = (stored ?? '')
      .replaceAll('\\', '/')
      .split(METADATA_FOLDER);
    return inside ? fileBelow(metadata, inside) : null;
  });
}

/**
 * A film with no poster gets a frame there, which is wider than it is high. Where no
 * size was noted, a film that was never identified is taken to have one.
 */
function isFrame({ width, height }, { providerIds }) {
  return width > 0 ? width > height : Object.keys(providerIds).length === 0;
}

const imageOf = (entry, type) => entry?.images.find(each => each.type === type);

export function picturesOf(entry, season, findPicture) {
  // A track's picture is a copy of the cover in its tags, which we read ourselves.
  if (entry.kind === 'track') {
    return {};
  }
  const primary = imageOf(entry, 'Primary');
  const hasFrame = entry.kind === 'movie' && primary && isFrame(primary, entry);
  return {
    primary: hasFrame ? null : findPicture(primary?.path),
    backdrop: findPicture(imageOf(entry, 'Backdrop')?.path),
    logo: findPicture(imageOf(entry, 'Logo')?.path),
    season: findPicture(imageOf(season, 'Primary')?.path),
  };
}
