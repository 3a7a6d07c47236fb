import { lengthMsOf, slotsOf } from './runs';

/** A run that loops holds whole rounds, so its middle cycles change nothing. */
function withoutMiddleCycles(run) {
  const cycleMs = lengthMsOf(run.entries);
  const restMs = (run.endMs - run.startMs) % cycleMs;
  return { ...run, endMs: run.startMs + cycleMs + restMs };
}

/**
 * The ids that have had their turn in the round under way when `runs` end,
 * given those at their start. A round ends when an item comes up again. A
 * stand-in uses the turn of the item that it replaced, and keeps its own.
 */
export function playedAfter(playedIds, runs) {
  const played = new Set(playedIds);
  for (const { entry } of slotsOf(runs.map(withoutMiddleCycles))) {
    const id = entry.inPlaceOf ?? entry.itemId;
    if (played.has(id)) {
      played.clear();
    }
    played.add(id);
  }
  return played;
}
