import { thumbHashToApproximateAspectRatio, thumbHashToRGBA } from 'thumbhash';
import { aboutKind } from '../../../contract/kinds';

const UNNOTICED_LEVELS = 4;

const bytesOf = thumbhash => Buffer.from(thumbhash, 'base64');

export function isOneColour(thumbhash) {
  const { rgba } = thumbHashToRGBA(bytesOf(thumbhash));
  return rgba.every(
    (level, at) => Math.abs(level - rgba[at % 4]) <= UNNOTICED_LEVELS,
  );
}

/**
 * 'blank' if an item's primary picture is a frame with nothing in it, 'frame' if it
 * is a frame in a poster's place, and otherwise null.
 *
 * A poster that turns out to be wide is a frame too: one that stands in for a damaged
 * poster, that the owner chose, or that another server took.
 */
export function artworkTypeOf(item) {
  const { kind, artwork, blankFrames, thumbhash, thumbhashOf } = item;
  const { from, revision } = artwork.primary ?? {};
  if (blankFrames.includes(revision)) {
    return 'blank';
  }
  if (aboutKind(kind).shape !== 'poster') {
    return null;
  }
  const isWide =
    thumbhashOf === revision &&
    thumbHashToApproximateAspectRatio(bytesOf(thumbhash)) > 1;
  return from === 'frame' || isWide ? 'frame' : null;
}
