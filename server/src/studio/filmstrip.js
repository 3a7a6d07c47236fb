import range from 'lodash/range';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { shortHash } from '../core/shortHash';
import { pictureNameIn } from '../media/versions';
import { inPlaceOf } from './proxyFiles';

const PICTURES = 8;
// Coarser than any frame rate, so that no picture falls after the last frame.
const STEPS_A_SECOND = 4;

/** Pictures spread evenly over a version, each `{ revision, atSec }`. */
export function filmstripOf({ files }) {
  const steps = Math.floor((sumBy(files, 'durationSec') ?? 0) * STEPS_A_SECOND);
  const content = files.map(file => inPlaceOf(file).revision).join();
  const moments = range(PICTURES).map(
    n => Math.floor((steps * n) / PICTURES) / STEPS_A_SECOND,
  );
  return uniq(moments).map(atSec => ({
    revision: pictureNameIn({ files }, shortHash(`${content}@${atSec}`)),
    atSec,
  }));
}
