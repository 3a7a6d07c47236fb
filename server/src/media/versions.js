import { shortHash } from '../core/shortHash';
import { markedAsHdr } from '../reading/pictures';

/** Changes whenever any of a version's files does. Safe as a file name. */
export const revisionOf = ({ files }) =>
  shortHash(files.map(file => file.revision).join());

/** The name or revision under which a picture made from a version is kept. */
export const pictureNameIn = ({ files }, name) =>
  files.some(file => file.probe?.video?.hdr) ? markedAsHdr(name) : name;

/** An opened version's `{ startSec, endSec, title }`, timed from the item's start. */
export const chaptersOf = ({ files }) =>
  files.flatMap(({ probe, offsetSec }) =>
    (probe?.chapters ?? []).map(({ startSec, endSec, title }) => ({
      startSec: offsetSec + startSec,
      endSec: offsetSec + endSec,
      title,
    })),
  );

/** Whether one file holds all of a version. YouTube keeps the sound in another. */
export const isOneFile = ({ files }) =>
  files.length === 1 && !files[0].soundPath;
