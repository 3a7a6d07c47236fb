import { joinFacts } from '../../../../contract/wording/formatText';
import { comingProgrammeOf } from '../../../channels/changeover';
import {
  describeNext,
  describeOffAir,
  describeSlot,
  describeStart,
} from '../../../lib/channelSlots';

export const GONE = 'This channel was deleted or parked';

/** `{ title, caption }` for the top of the player. A bumper gives the coming programme's. */
export function titlesOf(tuned) {
  const { slot, channel } = tuned;
  const programme = slot?.isFiller ? comingProgrammeOf(tuned) : slot;
  if (!programme) {
    return { title: slot ? channel.name : channel.title };
  }
  const { title, caption } = describeSlot(programme);
  const marks = [slot.isFiller && 'Up next', programme.isNew && 'New'];
  return { title, caption: joinFacts(...marks, caption) };
}

/** The line under the channel's name, or null while it is unknown. */
export function nextLineOf(tuned, nowMs) {
  if (tuned.isGone) {
    return GONE;
  }
  // An IPTV guide has gaps, in which there is a next programme and no slot.
  const isKnown = tuned.slot || tuned.channel.isLive;
  const next = isKnown && comingProgrammeOf(tuned);
  return next ? describeNext(next, nowMs) : null;
}

/** `{ heading, hint }` for the card that shows while nothing plays. */
export function describePause(tuned, nowMs) {
  const next = comingProgrammeOf(tuned);
  if (tuned.isGone) {
    return { heading: GONE, hint: 'Choose another channel.' };
  }
  if (!next) {
    return { heading: 'Off air', hint: 'This channel has nothing to play.' };
  }
  return {
    heading: tuned.isOffAir
      ? describeOffAir(next, nowMs)
      : `Up next ${describeStart(next, nowMs)}`,
  };
}
