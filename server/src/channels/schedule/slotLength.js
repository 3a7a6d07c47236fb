import { JOIN_NEXT_UNDER_MS } from '../../../../contract/channels';
import { MINUTE_MS } from './time';

const SHORTEST_SLOT_MS = 1000;
const LONE_CLIP_SLOT_MS = 5 * MINUTE_MS;

/** How long an item's slot is. What is too short for a slot of its own repeats to fill one. */
export const slotMsOf = ({ lengthMs }, leastMs = SHORTEST_SLOT_MS) =>
  lengthMs >= leastMs ? lengthMs : Math.ceil(leastMs / lengthMs) * lengthMs;

/** A channel that has only one clip, and no clock to keep, gives it longer slots. */
export function leastSlotMsOf({ usual, blocks, filler, startEveryMinutes }) {
  const isPlain = blocks.length + filler.length === 0 && !startEveryMinutes;
  const [clip, other] = usual?.pool ?? [];
  const isLone = isPlain && !other && clip?.lengthMs < JOIN_NEXT_UNDER_MS;
  return isLone ? LONE_CLIP_SLOT_MS : SHORTEST_SLOT_MS;
}
