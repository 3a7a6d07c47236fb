import path from 'node:path';
import { unescape } from 'node:querystring';
import memoize from 'lodash/memoize';
import { fileBelow } from '../fileBelow';

const WRAPPED = /^image:\/\/([^@/]+)\/?$/;
// Kodi took these out of the media file, and we do the same at a better size.
const EXTRACTED = /^image:\/\/(?:video|music)@/;

/**
 * A function that gives Kodi's own copy of the picture at a URL, or null. The URL
 * itself is never opened. Thumbnails may be a link, but nothing in it may lead out.
 */
export function readTextures(db, folder) {
  const thumbnails = path.join(folder, 'Thumbnails');
  const rows = db.all(
    "select url, cachedurl from texture where cachedurl <> ''",
  );
  const copyOf = new Map(rows.map(row => [row.url, row.cachedurl]));
  return memoize(url => {
    const copy = copyOf.get(
      url.replace(WRAPPED, (_, inner) => unescape(inner)),
    );
    return copy && !EXTRACTED.test(url) ? fileBelow(thumbnails, copy) : null;
  });
}

/** A function that gives the pictures of a row, such as "movie/3" or "actor/7". */
export function readArt(db, cachedPicture) {
  const rows = db.all(`
    select media_type || '/' || media_id || '/' || type as place, url
    from art where url <> ''`);
  const urlAt = new Map(rows.map(({ place, url }) => [place, url]));
  const pictureAt = place =>
    urlAt.has(place) ? cachedPicture(urlAt.get(place)) : null;
  return row => ({
    primary: pictureAt(`${row}/poster`) ?? pictureAt(`${row}/thumb`),
    backdrop: pictureAt(`${row}/fanart`),
    logo: pictureAt(`${row}/clearlogo`),
  });
}
