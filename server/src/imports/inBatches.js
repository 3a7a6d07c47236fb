import range from 'lodash/range';

/**
 * Calls `work(batch, doneCount)` for one batch of `rows` after another, and tells the
 * `run` how far its `step` has come. It stops between two batches once the run is
 * aborted. The rows are an array, or a list that the import worker holds.
 */
export async function inBatches(rows, { run, step, size }, work) {
  for (const start of range(0, rows.length, size)) {
    run.signal.throwIfAborted();
    run.report(step, start / rows.length);
    await work(await rows.slice(start, start + size), start);
  }
}
