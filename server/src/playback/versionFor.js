import sumBy from 'lodash/sumBy';
import { keepSource } from './keepSource';
import { rungsFor } from './ladder';

// Copies of one cut differ by a logo at most, and another cut by whole scenes.
const SAME_CUT_WITHIN_SEC = 15;

const isProbedVideo = ({ files }) => files?.every(file => file.probe?.video);
const lengthSecOf = ({ files }) => sumBy(files, 'probe.durationSec');

/**
 * Of an item's versions, best first, the first that a device plays with no
 * converting, if it is the same cut as the best and no smaller than that would
 * be once converted.
 */
export function versionFor([best, ...others], device) {
  if (others.length === 0 || !isProbedVideo(best)) {
    return undefined;
  }
  const isAsGood = version =>
    Math.abs(lengthSecOf(version) - lengthSecOf(best)) <= SAME_CUT_WITHIN_SEC &&
    rungsFor(version).length >= rungsFor(best).length;
  const needsNoConverting = version =>
    keepSource(version, { device, audioNo: 0, hasIndex: true }).plan !== null;
  return [best, ...others]
    .filter(isProbedVideo)
    .find(version => isAsGood(version) && needsNoConverting(version));
}
