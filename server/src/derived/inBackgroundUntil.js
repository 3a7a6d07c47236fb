/**
 * Runs `work(signal, { isBackground })` at low priority, until `awaited` aborts to
 * say that a viewer is waiting. On a busy computer such work hardly moves, and a
 * program's priority can't be raised again, so it then starts afresh.
 */
export async function inBackgroundUntil(awaited, work, signal) {
  if (!awaited.aborted) {
    try {
      const either = AbortSignal.any([signal, awaited]);
      return await work(either, { isBackground: true });
    } catch (error) {
      if (signal.aborted || !awaited.aborted) {
        throw error;
      }
    }
  }
  return work(signal, { isBackground: false });
}
