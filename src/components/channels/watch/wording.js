import { joinFacts } from '../../../../contract/wording/formatText';
import { comingProgrammeOf } from '../../../channels/changeover';
import {
  describeNext,
  describeOffAir,
  describeSlot,
  describeStart,
} from '../../../lib/channelSlots';
import { formatTimeOfDay } from '../../../utils/formatDate';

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

/** The heading of the card in a pause. A line never breaks inside its time. */
export function headingOfPause({ isOffAir }, next, nowMs) {
  const heading = isOffAir
    ? describeOffAir(next, nowMs)
    : `Up next ${describeStart(next, nowMs)}`;
  const time = formatTimeOfDay(next.start);
  return heading.replace(time, time.replace(/ /g, '\u00a0'));
}
