/** Gives `inTurn(task)`, which runs each task once the one before has settled. */
export function createTurns() {
  let last = Promise.resolve();
  return function inTurn(task) {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
