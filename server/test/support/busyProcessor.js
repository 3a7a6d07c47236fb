import { once } from 'node:events';

/**
 * Has `runner[method](args, options)` behave as on a processor with nothing to
 * spare: a run at low priority gets nowhere until it is stopped. The result counts
 * the runs that are starving.
 */
export function starveBackgroundRuns(t, runner, method) {
  const run = runner[method].bind(runner);
  const starving = new Set();
  t.mock.method(runner, method, async (args, options) => {
    if (options?.isBackground && !options.signal.aborted) {
      starving.add(options.signal);
      await once(options.signal, 'abort');
      starving.delete(options.signal);
    }
    return run(args, options);
  });
  return () => starving.size;
}
