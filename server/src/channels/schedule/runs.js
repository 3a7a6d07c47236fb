import sumBy from 'lodash/sumBy';

// A run is `{ startMs, endMs, entries }`. The entries play back to back, and round again
// until the run ends, so a week of short clips needs no more room than a week of films.
// A slot is one airing of an entry: `{ entry, itemId, startMs, endMs }`.
//
// An entry is `{ itemId, lengthMs }`, with these where they apply:
//   blockId    the block that it plays in
//   isNew      this is the first time that a new arrival plays
//   isRerun    it has had its turn in this round, and only fills a long gap
//   inPlaceOf  the item that had the slot before it went missing
//   isFiller   it is no programme: a bumper or, with a null `itemId`, a pause
//   isOffAir   the pause is one that the owner asked for

export const lengthMsOf = entries => sumBy(entries, 'lengthMs');

export const isPause = ({ itemId }) => itemId === null;

function* slotsOfRun({ startMs, endMs, entries }, fromMs, toMs) {
  const cycleMs = lengthMsOf(entries);
  const cyclesPast = Math.max(0, Math.floor((fromMs - startMs) / cycleMs));
  let atMs = startMs + cyclesPast * cycleMs;
  for (let place = 0; atMs < Math.min(endMs, toMs); place++) {
    const entry = entries[place % entries.length];
    const { itemId, lengthMs } = entry;
    if (atMs + lengthMs > fromMs) {
      const untilMs = Math.min(atMs + lengthMs, endMs);
      yield { entry, itemId, startMs: atMs, endMs: untilMs };
    }
    atMs += lengthMs;
  }
}

/** The first `limit` slots that touch a window, unclipped, of the entries that are `wanted`. */
export function slotsOf(
  runs,
  {
    fromMs = -Infinity,
    toMs = Infinity,
    limit = Infinity,
    wanted = () => true,
  } = {},
) {
  const slots = [];
  const mayHoldSome = run => run.endMs > fromMs && run.entries.some(wanted);
  for (const run of runs.filter(mayHoldSome)) {
    for (const slot of slotsOfRun(run, fromMs, toMs)) {
      if (slots.length === limit) {
        return slots;
      }
      if (wanted(slot.entry)) {
        slots.push(slot);
      }
    }
  }
  return slots;
}

export const slotAt = (runs, atMs) =>
  slotsOf(runs, { fromMs: atMs, toMs: atMs + 1 })[0];

export const lastSlotOf = runs =>
  runs.length > 0 ? slotAt(runs, runs.at(-1).endMs - 1) : undefined;

/** The entries of `runs` as they play, but with only the first and last cycle of a loop. */
export const entriesInBrief = runs =>
  runs.flatMap(run => {
    const cycleMs = lengthMsOf(run.entries);
    const restMs = (run.endMs - run.startMs) % cycleMs;
    const toMs = run.startMs + cycleMs + restMs;
    return slotsOf([run], { toMs }).map(slot => slot.entry);
  });

function partOf(run, startMs, endMs) {
  const window = { fromMs: startMs, toMs: endMs, limit: run.entries.length };
  const entries = slotsOf([run], window).map(slot => slot.entry);
  return { startMs, endMs, entries };
}

/**
 * `[before, after]` a moment at which one slot gives way to the next. In the middle of
 * a pause, `before` ends with that pause cut short, and `after` is of no use.
 */
export function splitRuns(runs, atMs) {
  const parts = runs.flatMap(run =>
    run.startMs < atMs && atMs < run.endMs
      ? [partOf(run, run.startMs, atMs), partOf(run, atMs, run.endMs)]
      : [run],
  );
  return [
    parts.filter(run => run.startMs < atMs),
    parts.filter(run => run.startMs >= atMs),
  ];
}
