import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import memoize from 'lodash/memoize';
import { fileBelow } from '../fileBelow';

// Each film, series, artist and album has a folder of pictures, which Plex calls a
// bundle. Seasons and episodes use their series', and tracks their album's.
const BUNDLES_OF_KIND = {
  movie: 'Movies',
  series: 'TV Shows',
  episode: 'TV Shows',
  artist: 'Artists',
  album: 'Albums',
  track: 'Albums',
};
const MOST_LINKS = 5;

/**
 * The legacy agents' pictures are links. One may give the path that the `top` folder had
 * in a container or on another computer, so only what follows its name is used.
 */
function followLinks(top, file, linksLeft = MOST_LINKS) {
  if (linksLeft === 0 || !fs.lstatSync(file).isSymbolicLink()) {
    return file;
  }
  const target = fs.readlinkSync(file).replaceAll('\\', '/');
  const pieces = target.split(`/${path.basename(top)}/`);
  const next =
    pieces.length > 1
      ? path.join(top, pieces.at(-1))
      : path.resolve(path.dirname(file), target);
  return followLinks(top, next, linksLeft - 1);
}

function linkedFileBelow(top, steps) {
  try {
    return fileBelow(top, followLinks(top, path.join(top, steps)));
  } catch {
    return null;
  }
}

/** Any other address, such as one on the web, has no file, and is never fetched. */
function fileAt(folder, bundle, address) {
  const [scheme, name] = address.split('://');
  const inBundle = inner =>
    linkedFileBelow(
      path.join(folder, 'Metadata'),
      `${bundle}/${inner}/${name}`,
    );
  switch (scheme) {
    case 'metadata':
      return inBundle('Contents/_combined') ?? inBundle('Contents/_stored');
    case 'upload':
      return inBundle('Uploads');
    case 'media':
      return linkedFileBelow(path.join(folder, 'Media'), `localhost/${name}`);
    default:
      return null;
  }
}

function bundleOf(kind, row) {
  const hash = row.hash || crypto.hash('sha1', row.guid ?? '');
  return `${BUNDLES_OF_KIND[kind]}/${hash.slice(0, 1)}/${hash.slice(1)}.bundle`;
}

/** Gives a function that finds an item's `pictures` in Plex's data folder. */
export function picturesIn(folder) {
  // Every episode of a season asks for the same poster.
  const find = memoize(
    (bundle, address) => fileAt(folder, bundle, address),
    (bundle, address) => bundle + address,
  );
  return ({ kind, row, season, parent }) => {
    const bundle = bundleOf(kind, parent ?? row);
    // A frame that Plex cut from a film is no poster, and we design a better one.
    const isWanted = address =>
      address && !(kind === 'movie' && address.startsWith('media://'));
    const at = address => (isWanted(address) ? find(bundle, address) : null);
    return {
      primary: at(row.user_thumb_url),
      backdrop: at(row.user_art_url),
      logo: at(row.user_clear_logo_url),
      season: at(season?.user_thumb_url),
    };
  };
}
