import mapValues from 'lodash/mapValues';
import { shortHash } from '../core/shortHash';

// A picture is `{ from, path, revision, rank }`: where it can be had, and not its
// bytes. Where several files offer one for a series or album, the lowest rank wins.

export const MAX_PICTURE_PIXELS = 250_000_000;
export const MAX_PICTURE_BYTES = 200 * 1024 * 1024;
export const TOO_MANY_PIXELS = `It has more pixels than the limit of ${
  MAX_PICTURE_PIXELS / 1e6
} megapixels.`;

const EMBEDDED_RANK = 1e8;
const FRAME_RANK = 2e8;

const inFile = (from, { path, size, modifiedMs }, rank) => ({
  from,
  path,
  revision: shortHash([from, path, size, modifiedMs].join('\n')),
  rank,
});

/** A picture file, or undefined where there is no file. */
export const filePicture = (file, order = 0) =>
  file && inFile('file', file, order);

/** A good frame of a video. */
export const framePicture = (file, order = 0) =>
  inFile('frame', file, FRAME_RANK + order);

/** Keeps a tone-mapped picture apart from one that an earlier release left in a cache. */
export const markedAsHdr = name =>
  name.endsWith('-hdr') ? name : `${name}-hdr`;

/** An item's artwork, with that mark on what is made from the HDR file at `path`. */
export const withHdrMarks = (artwork, { path }) =>
  mapValues(artwork, picture =>
    picture.path === path && picture.from !== 'embedded'
      ? { ...picture, revision: markedAsHdr(picture.revision) }
      : picture,
  );

// An album's tracks come one after another, and comparing beats hashing again.
let latestCover = { bytes: Buffer.alloc(0), revision: shortHash('') };

function revisionOfCover(bytes) {
  if (Buffer.compare(bytes, latestCover.bytes) !== 0) {
    latestCover = { bytes, revision: shortHash(bytes) };
  }
  return latestCover.revision;
}

/** The cover inside a file, if any. An album's tracks share one revision of it. */
export const embeddedPicture = (file, cover, order = 0) =>
  cover && {
    from: 'embedded',
    path: file.path,
    revision: revisionOfCover(cover),
    rank: EMBEDDED_RANK + order,
  };
