import { joinFacts } from '../../../contract/wording/formatText';
import {
  describeNext,
  describeOffAir,
  describeStart,
  isOffAirAt,
  isOnAir,
  msLeftOf,
  programmeAfter,
  programmeOn,
  slotsFrom,
} from '../../lib/channelSlots';
import { formatDuration } from '../../utils/formatDuration';

/**
 * What a channel's card says: a `notice`, the `slot` that it features, under a
 * `heading`, and a `footnote`. `isOn` says that this slot is playing.
 * A bumper is never named.
 */
export function describeCard(channel, nowMs) {
  const current = programmeOn(channel, nowMs);
  const next = programmeAfter(channel, nowMs);
  if (current) {
    const left = formatDuration(Math.max(60, msLeftOf(current, nowMs) / 1000));
    return {
      slot: current,
      isOn: true,
      heading: joinFacts('Now', `${left} left`),
      footnote: next && describeNext(next, nowMs),
      isNextNew: next?.isNew,
    };
  }
  if (isOffAirAt(channel, nowMs)) {
    const notice = next ? describeOffAir(next, nowMs) : 'Off air';
    return { notice, slot: next, heading: 'Up next' };
  }
  if (next) {
    return { slot: next, heading: `Up next ${describeStart(next, nowMs)}` };
  }
  // If it lists slots and none of them will do, they came from an old answer.
  return {
    footnote:
      channel.slots.length > 0
        ? 'Waiting for the schedule.'
        : 'Nothing is on right now.',
  };
}

/** Whether a card needs fresh slots. While a listed bumper plays, it knows enough. */
export const hasMovedOn = ({ slots }, nowMs) =>
  slotsFrom(slots, nowMs).length < slots.length &&
  !slots.some(slot => slot.isFiller && isOnAir(slot, nowMs));
