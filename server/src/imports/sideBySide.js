import { allEnded } from './allEnded';

/**
 * Does two parts of a `run` at once. The second one's progress shows once the first has
 * ended. If either fails, this still waits for the other, so that no work outlives the run.
 */
export async function sideBySide(run, [first, second]) {
  let isFirstDone = false;
  let latest = null;
  const showLatest = () => isFirstDone && latest && run.report(...latest);
  const report = (...progress) => {
    latest = progress;
    showLatest();
  };
  const parts = [
    first(run).then(() => {
      isFirstDone = true;
      showLatest();
    }),
    second({ ...run, report }),
  ];
  await allEnded(parts);
}
