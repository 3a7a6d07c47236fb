/** A path's folders and file name, the last first, as every system would spell them. */
export function stepsOf(path) {
  const steps = path
    .normalize('NFC')
    .toLowerCase()
    .split(/[/\\]+/);
  // One product names a disc by a file in it, and another by its folder. A
  // camcorder's AVCHD folder looks like a disc, but holds separate clips.
  const discAt = steps.findIndex(
    (step, n) =>
      ['video_ts', 'bdmv'].includes(step) && steps[n - 1] !== 'avchd',
  );
  return steps
    .slice(0, discAt < 0 ? undefined : discAt)
    .filter(Boolean)
    .reverse();
}

function groupByStep(entries, depth) {
  const groups = new Map();
  for (const entry of entries) {
    const step = entry.steps[depth];
    if (!groups.has(step)) {
      groups.set(step, []);
    }
    groups.get(step).push(entry);
  }
  return groups;
}

/**
 * Pairs the entries of two lists whose `steps` agree for longest. It yields
 * `{ theirs, ours, depth }`: the entries of each list that have `depth` steps in
 * common, and no more with any other. Both lists share their first `depth` steps.
 */
export function* pairByEnds(theirs, ours, depth = 0) {
  const theirGroups = groupByStep(theirs, depth);
  const ourGroups = groupByStep(ours, depth);
  for (const [step, group] of theirGroups) {
    if (step !== undefined && ourGroups.has(step)) {
      yield* pairByEnds(group, ourGroups.get(step), depth + 1);
      theirGroups.delete(step);
      ourGroups.delete(step);
    }
  }
  if (depth > 0 && theirGroups.size > 0 && ourGroups.size > 0) {
    yield {
      theirs: [...theirGroups.values()].flat(),
      ours: [...ourGroups.values()].flat(),
      depth,
    };
  }
}
