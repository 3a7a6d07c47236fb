import { MINUTE_MS } from './time';

// At the guide's scale, anything shorter is too narrow for a thumb.
const SHORT_UNDER_MS = 11 * MINUTE_MS;
const TOLD_BREAK_FROM_MS = MINUTE_MS;
const GROUP_MS = 60 * MINUTE_MS;

const isShort = ({ startMs, endMs }) => endMs - startMs < SHORT_UNDER_MS;
const isOffAir = slot => slot.entry.isOffAir;
const isBreak = slot => slot.entry.isFiller && !isOffAir(slot);

/** Goes through slots, and puts `join(last, slot)` in place of both where `belong` says so. */
function joinWhere(slots, belong, join) {
  const joined = [];
  for (const slot of slots) {
    const isJoined = joined.length > 0 && belong(joined.at(-1), slot);
    joined.push(isJoined ? join(joined.pop(), slot) : slot);
  }
  return joined;
}

const lengthened = (last, { endMs }) => ({ ...last, endMs });

/** A programme's cell says when its break begins, unless that is over in a moment. */
function withBreak(last, { startMs, endMs }) {
  const isTold = !last.entry.isFiller && endMs - startMs >= TOLD_BREAK_FROM_MS;
  return { ...last, endMs, namedUntilMs: isTold ? startMs : undefined };
}

/** Bumpers have no cells. A short break counts with the programme before it. */
function withoutBumpers(slots) {
  const breaks = joinWhere(
    slots.map(slot => (isBreak(slot) ? { ...slot, itemId: null } : slot)),
    (last, slot) => [last, slot].every(isBreak) || [last, slot].every(isOffAir),
    lengthened,
  );
  return joinWhere(
    breaks,
    (last, slot) => isBreak(slot) && isShort(slot),
    withBreak,
  );
}

const groupNoOf = slot =>
  isShort(slot) && !slot.entry.isFiller
    ? Math.floor(slot.startMs / GROUP_MS)
    : null;

/**
 * The cells of a guide's row. Short slots that follow each other, such as songs, form
 * groups of up to an hour. A group has a `count`, and the `itemId` that is on or next in it,
 * which plays until `namedUntilMs`.
 */
export function guideCellsOf(slots, nowMs) {
  return joinWhere(
    withoutBumpers(slots).map(slot => ({ ...slot, groupNo: groupNoOf(slot) })),
    (last, slot) => slot.groupNo !== null && slot.groupNo === last.groupNo,
    (group, slot) => {
      const named = group.endMs > nowMs ? group : slot;
      return {
        ...named,
        namedUntilMs: named.namedUntilMs ?? named.endMs,
        startMs: group.startMs,
        endMs: slot.endMs,
        count: (group.count ?? 1) + 1,
      };
    },
  );
}
