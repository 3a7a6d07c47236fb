import chunk from 'lodash/chunk';
import { JOIN_NEXT_UNDER_MS } from '../../../../contract/channels';
import { ARRANGE } from './orders';
import { lengthMsOf, slotAt, splitRuns } from './runs';

const ENTRIES_PER_RUN = 50;
const LOOP_FROM_ENTRIES = 1000;
const SHORTEST_SLOT_MS = 1000;
const LONE_CLIP_SLOT_MS = 5 * 60_000;

/** What is too short for a slot of its own repeats to fill one. */
function entryOf({ id, lengthMs }, pool) {
  const isLoneClip = pool.length === 1 && lengthMs < JOIN_NEXT_UNDER_MS;
  const leastMs = isLoneClip ? LONE_CLIP_SLOT_MS : SHORTEST_SLOT_MS;
  return { itemId: id, lengthMs: Math.ceil(leastMs / lengthMs) * lengthMs };
}

function arrange(items, lastId, { pool, order, random }) {
  const last = pool.find(item => item.id === lastId);
  return ARRANGE[order](items, { pool, last, random }).map(item =>
    entryOf(item, pool),
  );
}

/** Whole rounds: enough to last `spanMs`, or else enough to play in a loop. */
function wholeRounds(spanMs, lastId, plan) {
  let entries = [];
  const canLoop = () =>
    entries.length >= LOOP_FROM_ENTRIES &&
    (plan.pool.length === 1 || entries[0].itemId !== entries.at(-1).itemId);
  for (let filledMs = 0; filledMs < spanMs && !canLoop(); ) {
    const round = arrange(plan.pool, entries.at(-1)?.itemId ?? lastId, plan);
    entries = entries.concat(round);
    filledMs += lengthMsOf(round);
  }
  return entries;
}

function backToBack(allEntries, fromMs) {
  let endMs = fromMs;
  return chunk(allEntries, ENTRIES_PER_RUN).map(entries => {
    const startMs = endMs;
    endMs += lengthMsOf(entries);
    return { startMs, endMs, entries };
  });
}

/**
 * Runs from `fromMs` to the end of the slot that reaches `toMs`: first what has
 * not `played` in this round, then further rounds.
 */
export function layOut({ fromMs, toMs, played, lastId }, plan) {
  const unplayed = plan.pool.filter(item => !played.has(item.id));
  const hasJustStoodIn = unplayed.length === 1 && unplayed[0].id === lastId;
  const rest = hasJustStoodIn ? [] : arrange(unplayed, lastId, plan);
  const startMs = fromMs + lengthMsOf(rest);
  const spanMs = toMs - startMs;
  const entries = wholeRounds(spanMs, rest.at(-1)?.itemId ?? lastId, plan);
  const runs = backToBack(rest, fromMs).concat(
    lengthMsOf(entries) < spanMs
      ? { startMs, endMs: Infinity, entries }
      : backToBack(entries, startMs),
  );
  const [needed] = splitRuns(runs, slotAt(runs, toMs - 1).endMs);
  return needed;
}
