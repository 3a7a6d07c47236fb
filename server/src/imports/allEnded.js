/** Like `Promise.all`, but after a failure it still waits for the rest to end. */
export async function allEnded(promises) {
  await Promise.allSettled(promises);
  return Promise.all(promises);
}
