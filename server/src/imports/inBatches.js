import chunk from 'lodash/chunk';

/**
 * Calls `work(batch)` for one batch of `rows` after another, and tells the `run`
 * how far its `step` has come. It stops between two batches once the run is aborted.
 */
export async function inBatches(rows, { run, step, size }, work) {
  let doneCount = 0;
  for (const batch of chunk(rows, size)) {
    run.signal.throwIfAborted();
    run.report(step, doneCount / rows.length);
    await work(batch);
    doneCount += batch.length;
  }
}
