import {
  describeEmptyBlock,
  describeOverlap,
} from '../../../../contract/channelBlocks';
import { mixesOnAir } from '../../../../contract/channelRules';
import {
  describeExcess,
  NO_BLOCKS,
  NO_FILLER,
  NO_MATCHES,
} from '../../../../contract/channels';
import { isOnAir } from './plan';

// Each of these gives the reason why a channel can't be saved, or null.

const NO_START =
  'The episode that a series starts from is not among what plays. Choose another.';

export const problemWithFields = channel =>
  describeExcess(channel) ??
  describeOverlap(channel.blocks) ??
  (mixesOnAir(channel).length === 0 ? NO_BLOCKS : null);

const lacksItsStart = ({ pool, startWithIds }) =>
  startWithIds.some(id => !pool.some(item => item.id === id));

/** A channel can be parked even if its files have gone for the season. */
export function problemWithPlan(channel, plan) {
  const mixes = channel.isParked ? [] : plan.mixes.filter(isOnAir);
  const empty = mixes.find(mix => mix.pool.length === 0);
  if (empty) {
    return empty === plan.usual ? NO_MATCHES : describeEmptyBlock(empty);
  }
  if (mixes.length > 0 && channel.filler && plan.filler.length === 0) {
    return NO_FILLER;
  }
  return mixes.some(lacksItsStart) ? NO_START : null;
}
