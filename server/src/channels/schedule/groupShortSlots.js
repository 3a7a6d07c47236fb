// At the guide's scale, anything shorter is too narrow for a thumb.
const SHORT_UNDER_MS = 11 * 60_000;
const BLOCK_MS = 60 * 60_000;

const blockNoOf = ({ startMs, endMs }) =>
  endMs - startMs < SHORT_UNDER_MS ? Math.floor(startMs / BLOCK_MS) : null;

/**
 * Joins short slots that follow each other, such as songs, into blocks of up to
 * an hour. A block has a `count`, and the `itemId` of its last slot.
 */
export function groupShortSlots(slots) {
  const grouped = [];
  let openBlockNo = null;
  for (const slot of slots) {
    const { itemId, endMs } = slot;
    const blockNo = blockNoOf(slot);
    if (blockNo !== null && blockNo === openBlockNo) {
      const { startMs, count = 1 } = grouped.pop();
      grouped.push({ itemId, startMs, endMs, count: count + 1 });
    } else {
      grouped.push(slot);
    }
    openBlockNo = blockNo;
  }
  return grouped;
}
