import sumBy from 'lodash/sumBy';

// A run is `{ startMs, endMs, entries }`, and an entry `{ itemId, lengthMs }`.
// The entries play back to back, and round again until the run ends, so a week
// of short clips needs no more room than a week of films. A slot is one airing
// of an entry: `{ entry, itemId, startMs, endMs }`.

export const lengthMsOf = entries => sumBy(entries, 'lengthMs');

function* slotsOfRun({ startMs, endMs, entries }, fromMs, toMs) {
  const cycleMs = lengthMsOf(entries);
  const cyclesPast = Math.max(0, Math.floor((fromMs - startMs) / cycleMs));
  let atMs = startMs + cyclesPast * cycleMs;
  for (let place = 0; atMs < Math.min(endMs, toMs); place++) {
    const entry = entries[place % entries.length];
    const { itemId, lengthMs } = entry;
    if (atMs + lengthMs > fromMs) {
      yield { entry, itemId, startMs: atMs, endMs: atMs + lengthMs };
    }
    atMs += lengthMs;
  }
}

/** The first `limit` slots that touch a window, unclipped. */
export function slotsOf(
  runs,
  { fromMs = -Infinity, toMs = Infinity, limit = Infinity } = {},
) {
  const slots = [];
  for (const run of runs.filter(({ endMs }) => endMs > fromMs)) {
    for (const slot of slotsOfRun(run, fromMs, toMs)) {
      if (slots.length === limit) {
        return slots;
      }
      slots.push(slot);
    }
  }
  return slots;
}

export const slotAt = (runs, atMs) =>
  slotsOf(runs, { fromMs: atMs, toMs: atMs + 1 })[0];

function partOf(run, startMs, endMs) {
  const window = { fromMs: startMs, toMs: endMs, limit: run.entries.length };
  const entries = slotsOf([run], window).map(slot => slot.entry);
  return { startMs, endMs, entries };
}

/** `[before, after]` a moment at which one slot gives way to the next. */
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
