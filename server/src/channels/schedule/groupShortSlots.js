// At the guide's scale, anything shorter is too narrow for a thumb.
const SHORT_UNDER_MS = 11 * 60_000;
const BLOCK_MS = 60 * 60_000;

const blockNoOf = ({ startMs, endMs }) =>
  endMs - startMs < SHORT_UNDER_MS ? Math.floor(startMs / BLOCK_MS) : null;

const joined = (block, slot, nowMs) => ({
  itemId: block.endMs > nowMs ? block.itemId : slot.itemId,
  startMs: block.startMs,
  endMs: slot.endMs,
  count: (block.count ?? 1) + 1,
});

/**
 * Joins short slots that follow each other, such as songs, into blocks of up to
 * an hour. A block has a `count`, and the `itemId` that is on or next in it.
 */
export function groupShortSlots(slots, nowMs) {
  const grouped = [];
  let openBlockNo = null;
  for (const slot of slots) {
    const blockNo = blockNoOf(slot);
    if (blockNo !== null && blockNo === openBlockNo) {
      grouped.push(joined(grouped.pop(), slot, nowMs));
    } else {
      grouped.push(slot);
    }
    openBlockNo = blockNo;
  }
  return grouped;
}
