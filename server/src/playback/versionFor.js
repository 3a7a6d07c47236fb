import sumBy from 'lodash/sumBy';
import { planOriginal } from './planOriginal';
import { rungsFor } from './ladder';

// Copies of one cut differ by a logo at most, and another cut by whole scenes.
const SAME_CUT_WITHIN_SEC = 15;

const isProbedVideo = ({ files }) => files?.every(file => file.probe?.video);
const lengthSecOf = ({ files }) => sumBy(files, 'probe.durationSec');

/**
 * Takes an item's versions, best first, and gives the first that the device
 * plays without converting. It must be the same cut as the best one, and no
 * smaller than the best one would be after converting.
 */
export function versionFor([best, ...others], device) {
  if (others.length === 0 || !isProbedVideo(best)) {
    return undefined;
  }
  const isAsGood = version =>
    Math.abs(lengthSecOf(version) - lengthSecOf(best)) <= SAME_CUT_WITHIN_SEC &&
    rungsFor(version).length >= rungsFor(best).length;
  const needsNoConverting = version =>
    planOriginal(version, { device, audioNo: 0, hasIndex: true }).plan !== null;
  return [best, ...others]
    .filter(isProbedVideo)
    .find(version => isAsGood(version) && needsNoConverting(version));
}
