import range from 'lodash/range';
import times from 'lodash/times';
import { allEnded } from './allEnded';

/**
 * Calls `work(batch, doneCount)` for the batches of `rows` in their order, `atOnce` at a
 * time, and tells the `run` how far its `step` has come. It starts no more once the run
 * is aborted or a batch has failed, and waits for those that are under way. The rows are
 * an array, or a list that the import worker holds.
 */
export async function inBatches(rows, { run, step, size, atOnce = 1 }, work) {
  const starts = range(0, rows.length, size);
  async function workThrough() {
    while (starts.length > 0) {
      run.signal.throwIfAborted();
      const start = starts.shift();
      run.report(step, start / rows.length);
      await work(await rows.slice(start, start + size), start);
    }
  }
  const startNoMore = () => starts.splice(0);
  await allEnded(times(atOnce, () => workThrough().finally(startNoMore)));
}
