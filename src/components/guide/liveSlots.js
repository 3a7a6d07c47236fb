import { describeSlot, msLeftOf, slotsFrom } from '../../lib/channelSlots';
import { asListed } from './guideSlots';

/**
 * A group that is on the air, under the name of the item that is on or next. The server
 * named one until `namedUntil`, and after that it takes the group's `members` to tell.
 */
function nameGroup(group, members, nowMs) {
  const programmes = members?.filter(slot => !slot.isFiller) ?? [];
  const first = { ...group, end: group.namedUntil, count: undefined };
  const [named = programmes.at(-1)] = slotsFrom(
    members ? programmes : [first],
    nowMs,
  );
  if (!named) {
    return { ...group, title: 'Short programmes', caption: '', isNew: false };
  }
  const isLast = named === programmes.at(-1) || msLeftOf(group, named.end) <= 0;
  const { title } = describeSlot(named);
  return {
    ...group,
    title,
    caption: isLast ? '' : 'and more',
    isNew: named.isNew,
  };
}

/** A programme's cell includes a short break, which stands apart once it has begun. */
function partFromBreak(slot, nowMs) {
  const programme = { ...slot, end: slot.namedUntil };
  const gap = { start: slot.namedUntil, end: slot.end, isFiller: true };
  return msLeftOf(programme, nowMs) > 0 ? [slot] : [programme, asListed(gap)];
}

/** What stands in place of the slot on the air, if its name holds only until `namedUntil`. */
export const liveSlotsOf = (slot, members, nowMs) =>
  slot.count ? [nameGroup(slot, members, nowMs)] : partFromBreak(slot, nowMs);
