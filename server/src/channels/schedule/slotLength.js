const SHORTEST_SLOT_MS = 1000;

/** How long an item's slot is. What is too short for a slot of its own repeats to fill one. */
export const slotMsOf = ({ lengthMs }, leastMs = SHORTEST_SLOT_MS) =>
  Math.ceil(leastMs / lengthMs) * lengthMs;
